import { createHash } from "node:crypto";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/test";

const expectCopied = (page: Page, text: string) =>
  expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(text);

test("names, contents, trees and checksums reach the clipboard", async ({
  app,
  page,
}) => {
  const long = "año\n".repeat(600_000);
  await app.start({
    "Code/f10.ts": "",
    "Code/f2/in.ts": "",
    "Code/.env": "",
    "long.txt": long,
    "windows.txt": Buffer.from("\ufeffaño €", "utf16le"),
    "ansi.csv": Buffer.from("Mu\xf1oz;12 \x80", "latin1"),
  });

  await app.run("long.txt", "Copy Name");
  await expectCopied(page, "long.txt");

  await app.run("windows.txt", "Copy Contents");
  await expectCopied(page, "año €");
  await app.run("ansi.csv", "Copy Contents");
  await expectCopied(page, "Muñoz;12 €");
  await app.run("long.txt", "Copy Contents");
  await expect(page.getByText("limit of 1 MB")).toBeVisible();

  await app.run("Code", "Copy Folder Tree");
  await expectCopied(page, "Code/\n├── f2/\n│   └── in.ts\n└── f10.ts");

  await app.run("long.txt", "Checksum");
  await app.button("Copy").click();
  await expectCopied(page, createHash("sha256").update(long).digest("hex"));
});

test("Format JSON saves a tidy copy, or names the mistake", async ({
  app,
  page,
}) => {
  await app.start({
    "a.json": '{"z":1.0,"1":9007199254740993}',
    "bad.json": "{\n1}",
  });

  await app.run("a.json", "Format JSON");
  await expect(app.row("a-formatted.json")).toBeVisible();
  expect(await app.readText("a-formatted.json")).toBe(
    '{\n  "z": 1.0,\n  "1": 9007199254740993\n}\n',
  );

  await app.run("bad.json", "Format JSON");
  await expect(page.getByRole("alert")).toContainText("line 2, column 1");
  expect(await app.list()).toEqual(["a-formatted.json", "a.json", "bad.json"]);
});

test("a folder keeps its icon and its favourite when it is grouped into another", async ({
  app,
  page,
}) => {
  await app.start({ "Music/song.txt": "la", "b.txt": "b" });
  await app.run("Music", "Folder Icon");
  await app.expectAccessible();
  await page.getByRole("radio", { name: "Heart" }).click();
  await app.run("Music", "Add to Favourites");

  await app.run(["Music", "b.txt"], "Group into Folder");
  await page.getByLabel("Folder name").fill("All");
  await app.button("Create").click();
  await expect.poll(app.list).toEqual(["All"]);
  expect(await app.list("All")).toEqual(["Music", "b.txt"]);

  await app.open("All");
  await app.run("Music", "Folder Icon");
  await expect(page.getByRole("radio", { name: "Heart" })).toBeChecked();
  await page.reload();
  await app.run(null, "Music");
  await expect(app.row("song.txt")).toBeVisible();
});

test("a favourite app opens by its link from the menu", async ({
  app,
  page,
  baseURL,
}) => {
  await app.start({ "a.txt": "a" });
  await app.run(null, "Favourites");
  await app.button("Add App").click();
  await page.getByLabel("Name", { exact: true }).fill("Health");
  await page.getByLabel("Link").fill(`${baseURL}/health`);
  await app.button("Add").click();
  await expect(app.button("Remove Health")).toBeVisible();
  await app.expectAccessible();
  await app.button("Back").click();

  const opened = page.context().waitForEvent("page");
  await app.run("a.txt", "Health");
  await expect(await opened).toHaveURL(`${baseURL}/health`);
});

test("Privacy hides and locks", async ({ app, page }) => {
  await app.start({ "a.txt": "a" });
  await app.run("a.txt", "Privacy");
  await page.getByRole("button", { name: /^Lock/ }).click();
  await app.run("a.txt", "Privacy");
  await page.getByRole("button", { name: /^Unlock/ }).click();
  await app.run("a.txt", "Privacy");
  await page.getByRole("button", { name: /^Hide/ }).click();
  await expect.poll(app.list).toEqual([".a.txt"]);
});
