import { once } from "node:events";
import { readFileSync } from "node:fs";
import type { AddressInfo } from "node:net";
import type { Page } from "@playwright/test";
import express from "express";
import { inProject } from "../scripts/paths";
import { quarters } from "./support/media";
import { install, untilControlled } from "./support/offline";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

const built = (path: string) =>
  readFileSync(inProject("app/dist", path), "utf8");

/** Serves the build from an origin of its own, and after `release` a version with another title. */
const serveBuild = async () => {
  let isNew = false;
  const server = express()
    .get("/serviceWorker.js", (_request, response) =>
      response
        .type("js")
        .send(
          built("serviceWorker.js").replaceAll(
            'revision:"',
            `revision:"${isNew}`,
          ),
        ),
    )
    .get(["/", "/index.html"], (_request, response) =>
      response.send(
        built("index.html").replace(
          "<title>",
          isNew ? "<title>New " : "<title>",
        ),
      ),
    )
    .use(express.static(inProject("app/dist")))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    release: () => (isNew = true),
    stop: () => server.close().closeAllConnections(),
  };
};

const comeBackTo = (page: Page) =>
  page.evaluate(() => dispatchEvent(new Event("focus")));

test("a first visit takes under 3 MB, and no tool", async ({ app, page }) => {
  await page.goto("/");
  await app.button("Import").waitFor();
  await untilControlled(page);
  const loaded = await page.evaluate(() =>
    (
      performance.getEntriesByType("resource") as PerformanceResourceTiming[]
    ).map(({ name, transferSize }) => ({ name, transferSize })),
  );
  const bytes = loaded.reduce((sum, { transferSize }) => sum + transferSize, 0);
  expect(bytes).toBeGreaterThan(5e5);
  expect(bytes).toBeLessThan(3e6);
  expect(loaded.filter(({ name }) => name.endsWith(".txt"))).toEqual([]);
});

test("an update waits for the user, and then works offline", async ({
  app,
  page,
}) => {
  const site = await serveBuild();
  await page.goto(site.url);
  await untilControlled(page);
  await install(page);
  await app.write({ "a.png": quarters(40, 40) });
  await page.reload();
  await app.run("a.png", "Rename");
  await page.getByRole("textbox").fill("half typed.png");

  // The new version has a tool that this device lacks.
  await page.evaluate(async () => {
    const tools = await caches.open("tools");
    const keys = await tools.keys();
    await tools.delete(keys.filter(({ url }) => url.includes("/tasks."))[0]);
  });
  site.release();
  await comeBackTo(page);
  await expect(page.getByText("A new version is ready")).toBeAttached();
  await expect(page.getByRole("textbox")).toHaveValue("half typed.png");
  await page.keyboard.press("Enter");
  await app.row("half typed.png").waitFor();

  site.stop();
  await app.button("Update").click();
  await expect(page).toHaveTitle(/^New /);
  await app.run("half typed.png", "Image to PDF");
  await expect(app.row("half typed.pdf")).toBeVisible();
});

test("an update that comes before the first touch is taken unasked", async ({
  page,
  context,
}) => {
  const site = await serveBuild();
  await page.goto(site.url);
  await untilControlled(page);
  await page.close();
  site.release();
  // Playwright's look at a page counts as a touch, so only its loads are watched.
  const untouched = await context.newPage();
  await untouched.goto(site.url);
  await untouched.waitForEvent("load");
  await expect(untouched).toHaveTitle(/^New /);
  site.stop();
});

test("files that are shared to the app land in its workspace, once", async ({
  app,
  page,
}) => {
  await app.start();
  await untilControlled(page);
  await page.evaluate(async () => {
    const { share_target } = await (
      await fetch("/manifest.webmanifest")
    ).json();
    const body = new FormData();
    for (const name of ["año #1.pdf", "b.png"])
      body.append(share_target.params.files[0].name, new File([name], name));
    await fetch(share_target.action, { method: share_target.method, body });
  });
  await page.reload();
  await expect(page.getByText("Imported 2")).toBeVisible();
  await page.reload();
  await app.row("b.png").waitFor();
  expect(await app.list()).toEqual(["año #1.pdf", "b.png"]);
  expect(await app.readText("año #1.pdf")).toBe("año #1.pdf");
});

test("files are saved without createWritable, as in Safari before 26", async ({
  app,
  page,
}) => {
  const large = Buffer.alloc(5 * 2 ** 20, "several chunks ");
  await app.start({ "folder/large.bin": large });
  await page.evaluate("delete FileSystemFileHandle.prototype.createWritable");
  await app.run("folder", "Duplicate");
  await expect.poll(() => app.list()).toHaveLength(2);
  const [, copy] = await app.list();
  expect((await app.readBytes(`${copy}/large.bin`)).equals(large)).toBe(true);
});

test("files, locks and settings move to another address", async ({
  app,
  page,
}) => {
  await app.start({ "a.txt": "first", "X/Y/.b.txt": "second", "X/empty/": "" });
  await app.run("a.txt", "Lock");
  await app.goTo("Settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  const downloading = page.waitForEvent("download");
  await page.getByText("Pack files and settings", { exact: true }).click();
  const archive = await (await downloading).path();

  const site = await serveBuild();
  await page.goto(site.url);
  await app.write({ "a.txt": "already here" });
  await app.goTo("Settings");
  const choosing = page.waitForEvent("filechooser");
  await page.getByText("Unpack files and settings").click();
  await (await choosing).setFiles(archive);
  await expect(
    page.getByText("Your files and settings are here"),
  ).toBeVisible();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  expect(await app.readText("a.txt")).toBe("already here");
  expect(await app.readText("X/Y/.b.txt")).toBe("second");
  expect(await app.list("X")).toEqual(["Y", "empty"]);
  await app.button("Back").click();
  await expect(app.row("a-2.txt")).toHaveAccessibleName(/locked/i);
  site.stop();
});
