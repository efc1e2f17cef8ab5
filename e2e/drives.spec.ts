import type { Page } from "@playwright/test";
import { diskOf } from "./support/disk";
import type { App } from "./support/driver";
import { expect, test } from "./support/test";

const FILES = { "X/a.txt": "a", "X/Y/.b": "b", "X/Y/c.txt": "c" };

/** Makes the page hang at a file's move, so that a reload kills it midway. */
const hangAtMoveOf = (page: Page, fileName: string) =>
  page.evaluate((fileName) => {
    const { prototype } = FileSystemFileHandle;
    const move = Reflect.get(prototype, "move");
    Reflect.set(
      prototype,
      "move",
      function (this: FileSystemFileHandle, ...to: unknown[]) {
        if (this.name !== fileName) return move.apply(this, to);
        document.title = "hung";
        return new Promise(() => {});
      },
    );
  }, fileName);

const moveToDrive = async (app: App, page: Page, name: string) => {
  const drive = diskOf(page, "Stick");
  // No test can work the system's folder picker, so this answers in its place.
  await (
    await drive.folderAt("", true)
  ).evaluate((folder) => {
    Object.assign(window, { showDirectoryPicker: async () => folder });
  });
  await app.run(name, "Move To");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Up one folder" })
    .click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^External storage/ })
    .click();
  await app.button("Move Here").click();
  return drive;
};

test("a rename killed midway is finished at the next start", async ({
  app,
  page,
}) => {
  await app.start(FILES);
  await hangAtMoveOf(page, "c.txt");
  await app.run("X", "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("Z");
  await page.keyboard.press("Enter");
  await expect(page).toHaveTitle("hung");
  expect(await app.list()).toEqual(["X", "Z"]);

  await page.reload();
  await expect.poll(() => app.list()).toEqual(["Z"]);
  expect(await app.list("Z/Y")).toEqual([".b", "c.txt"]);
  expect(await app.readText("Z/a.txt")).toBe("a");
});

test("a move to a drive that fills changes nothing, and Retry finishes it", async ({
  app,
  page,
}) => {
  await app.start(FILES);
  await page.evaluate(() => {
    const { prototype } = FileSystemWritableFileStream;
    const { write } = prototype;
    prototype.write = () => {
      prototype.write = write;
      return Promise.reject(new DOMException("", "QuotaExceededError"));
    };
  });
  const drive = await moveToDrive(app, page, "X");
  await expect(page.getByText(/not enough space/)).toBeVisible();
  await app.expectAccessible();
  expect([await app.list(), await drive.list()]).toEqual([["X"], []]);

  await app.button("Retry").click();
  await expect(page.getByText("Moved “X”")).toBeVisible();
  expect(await app.list()).toEqual([]);
  expect(await drive.readText("X/Y/.b")).toBe("b");
});

test("a move to a drive killed midway is finished at the next start", async ({
  app,
  page,
}) => {
  await app.start(FILES);
  await hangAtMoveOf(page, "c.txt");
  const drive = await moveToDrive(app, page, "X");
  await expect(page).toHaveTitle("hung");

  await page.reload();
  await expect.poll(() => app.list()).toEqual([]);
  expect(await drive.list("X/Y")).toEqual([".b", "c.txt"]);
});
