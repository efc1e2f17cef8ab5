import type { Page } from "@playwright/test";
import { expect, test } from "./support/test";

const dialogOf = (page: Page, name: string | RegExp) =>
  page.getByRole("dialog", { name });

test("New Folder refuses a taken name and keeps what was typed", async ({
  app,
  page,
}) => {
  await app.start({ "Taxes/": "" });
  await app.run(null, "New Folder");
  const name = page.getByRole("textbox", { name: "Name" });
  await name.fill("taxes");
  await app.button("Create").click();
  await expect(page.getByText("“taxes” already exists here")).toBeVisible();
  await expect(name).toHaveValue("taxes");

  await name.fill("Scans");
  await name.press("Enter");
  await expect(app.row("Scans")).toBeVisible();
  expect(await app.list()).toEqual(["Scans", "Taxes"]);
});

test("Copy, Paste and Duplicate leave the original", async ({ app }) => {
  await app.start({ "a.txt": "a", "X/.hidden": "h" });
  await app.run("a.txt", "Copy");
  await app.run("X", "Paste");
  await expect.poll(() => app.list("X")).toEqual([".hidden", "a.txt"]);

  await app.run(["a.txt", "X"], "Duplicate");
  await expect(app.row("X-2")).toBeVisible();
  expect(await app.list()).toEqual(["X", "X-2", "a-2.txt", "a.txt"]);
  expect(await app.readText("X-2/.hidden")).toBe("h");
  expect(await app.readText("a-2.txt")).toBe("a");
});

test("Cut and Paste ask about each conflict, and Undo takes it all back", async ({
  app,
  page,
}) => {
  const names = ["a.txt", "b.txt", "c.txt"];
  await app.start(
    Object.fromEntries(
      names.flatMap((name) => [
        [name, "new"],
        [`Y/${name}`, "old"],
      ]),
    ),
  );
  await app.run(names, "Cut");
  await app.open("Y");
  await app.button("Paste").click();
  await expect(dialogOf(page, /a\.txt/)).toBeVisible();
  await app.expectAccessible();
  for (const [index, answer] of [/^Replace/, /^Keep both/, /^Skip/].entries()) {
    await dialogOf(page, names[index])
      .getByRole("button", { name: answer })
      .click();
  }
  await expect(page.getByText("Moved 2 items")).toBeVisible();
  await app.button("Undo").waitFor();
  expect(await app.list()).toEqual(["Y", "c.txt"]);
  const read = (paths: string[]) => Promise.all(paths.map(app.readText));
  expect(await read(["Y/a.txt", "Y/b.txt", "Y/b-2.txt", "Y/c.txt"])).toEqual([
    "new",
    "old",
    "new",
    "old",
  ]);

  await app.button("Undo").click();
  await expect(page.getByText("Undone")).toBeVisible();
  expect(await app.list("Y")).toEqual(names);
  expect(await read(["a.txt", "b.txt", "Y/a.txt"])).toEqual([
    "new",
    "new",
    "old",
  ]);
});

test("one answer can settle every conflict, and Cancel keeps the clipboard", async ({
  app,
  page,
}) => {
  await app.start({ a: "new", b: "new", "Y/a": "old", "Y/b": "old" });
  await app.run(["a", "b"], "Cut");
  await app.open("Y");
  await app.button("Paste").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Cancel" })
    .click();

  await app.button("Paste").click();
  await page.getByRole("switch", { name: "Apply to all 2" }).click();
  await page.getByRole("button", { name: /^Keep both/ }).click();
  await expect.poll(() => app.list("Y")).toEqual(["a", "a-2", "b", "b-2"]);
});

test("Move To offers a new folder, but never the folder being moved", async ({
  app,
  page,
}) => {
  await app.start({ "X/Deep/a.txt": "a", "Y/": "" });
  await app.run("X", "Move To");
  const picker = dialogOf(page, "Move “X”");
  await expect(
    picker.getByRole("button", { name: "Y", exact: true }),
  ).toBeVisible();
  await expect(
    picker.getByRole("button", { name: "X", exact: true }),
  ).toBeHidden();
  await expect(app.button("Move Here")).toBeDisabled();
  await app.expectAccessible();

  await picker.getByRole("button", { name: "Y", exact: true }).click();
  await picker.getByRole("button", { name: "New Folder" }).click();
  await picker.getByRole("textbox").fill("Z");
  await app.button("Create").click();
  await expect(picker.getByText("Workspace/Y/Z")).toBeVisible();
  await app.button("Move Here").click();
  await expect(page.getByText("Moved “X”")).toBeVisible();
  expect(await app.list()).toEqual(["Y"]);
  expect(await app.readText("Y/Z/X/Deep/a.txt")).toBe("a");
});

test("Rename can change only the case, and can be undone", async ({
  app,
  page,
}) => {
  await app.start({ "notes/a.txt": "a", "b.txt": "b" });
  await app.run("notes", "Rename");
  const name = page.getByRole("textbox", { name: "Name" });
  await name.fill("B.TXT");
  await name.press("Enter");
  await expect(page.getByText("“B.TXT” already exists here")).toBeVisible();

  await name.fill("Notes");
  await name.press("Enter");
  await expect(app.row("Notes")).toBeVisible();
  expect(await app.readText("Notes/a.txt")).toBe("a");
  await app.button("Undo").click();
  await expect.poll(() => app.list()).toEqual(["b.txt", "notes"]);
});

test("Hide and Show add and drop the leading dot", async ({ app, page }) => {
  await app.start({ "a.txt": "a", "b.txt": "b" });
  await app.run("a.txt", "Hide");
  await expect(app.row("a.txt")).toBeHidden();
  await expect.poll(() => app.list()).toEqual([".a.txt", "b.txt"]);

  await app.button("View options").click();
  await page.getByRole("switch", { name: "Show Hidden" }).click();
  await page.keyboard.press("Escape");
  await app.run(".a.txt", "Show");
  await expect(app.row("a.txt")).toBeVisible();
  expect(await app.readText("a.txt")).toBe("a");
});

test("a lock outlasts a restart and guards its folder, until Unlock", async ({
  app,
  page,
}) => {
  await app.start({ "X/a.txt": "a" });
  await app.open("X");
  await app.run("a.txt", "Lock");
  await expect(page.getByText("Locked “a.txt”")).toBeVisible();
  await app.start();
  await app.run("X", "Cut");
  await expect(page.getByText("File is locked")).toBeVisible();

  await app.open("X");
  await app.run("a.txt", "Unlock");
  await app.run("a.txt", "Delete");
  await expect.poll(() => app.list("X")).toEqual([]);
});

test("Force Delete of a locked file asks twice and skips the trash", async ({
  app,
  page,
}) => {
  await app.start({ "a.txt": "a" });
  await app.run("a.txt", "Lock");
  await app.run("a.txt", "Force Delete");
  await app.button("Delete Permanently").click();
  await dialogOf(page, "File is locked")
    .getByRole("button", { name: "Cancel" })
    .click();
  expect(await app.list()).toEqual(["a.txt"]);

  await app.run("a.txt", "Force Delete");
  await app.button("Delete Permanently").click();
  await app.button("Delete Anyway").click();
  await expect.poll(() => app.list()).toEqual([]);
  await app.goTo("Trash");
  await expect(page.getByText("The trash is empty")).toBeVisible();
});

test("Properties adds up a folder, and Copy Path copies where it is", async ({
  app,
  page,
}) => {
  await app.start({ "X/a.txt": "a".repeat(1500), "X/Y/.b": "bbb" });
  await app.run("X", "Properties");
  await expect(dialogOf(page, "X")).toContainText("1,503 bytes");
  await expect(dialogOf(page, "X")).toContainText("3 items");
  await app.expectAccessible();
  await app.button("Close").click();

  await app.open("X");
  await app.run("a.txt", "Copy Path");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe("Workspace/X/a.txt");
});

test("Share hands the file to the system's share sheet", async ({
  app,
  page,
}) => {
  const shared: string[] = [];
  await page.exposeFunction("noteShared", (text: string) => shared.push(text));
  await page.addInitScript(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ files: [file] }: { files: File[] }) =>
        Reflect.get(
          window,
          "noteShared",
        )(`${file.name} ${file.type} ${await file.text()}`),
    }),
  );
  await app.start({ "a.txt": "hello" });
  await app.run("a.txt", "Share");
  await expect.poll(() => shared).toEqual(["a.txt text/plain hello"]);
});

test("Open With shows a web page as text, so that it can't run as the app", async ({
  app,
  context,
}) => {
  const source = "<script>document.title = 'ran'</script>";
  await app.start({ "page.html": source });
  const opening = context.waitForEvent("page");
  await app.run("page.html", "Open With");
  await expect((await opening).locator("body")).toHaveText(source);
});
