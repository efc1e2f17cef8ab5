import {
  mkdir,
  readdir,
  readFile,
  rm,
  symlink,
  writeFile,
} from "node:fs/promises";
import { dirname, join } from "node:path";
import { findBrowser } from "../scripts/systemPrograms";
import { dropOn } from "./support/touch";
import { test as base, expect } from "./support/test";

const FILES = { "X/a.txt": "a", "X/Y/.b": "b", "notes.txt": "notes" };
const ALLOW = 1;

/** A folder on the computer's own disk, open in the app as external storage. */
const test = base.extend<{ drive: string }>({
  // No test can answer the browser's question about editing files, so the profile has.
  context: async ({ playwright, baseURL }, use, testInfo) => {
    const profile = testInfo.outputPath("profile");
    const allowed = { [`${baseURL},*`]: { setting: ALLOW } };
    const exceptions = {
      file_system_read_guard: allowed,
      file_system_write_guard: allowed,
    };
    await mkdir(join(profile, "Default"), { recursive: true });
    await writeFile(
      join(profile, "Default/Preferences"),
      JSON.stringify({ profile: { content_settings: { exceptions } } }),
    );
    const context = await playwright.chromium.launchPersistentContext(profile, {
      executablePath: findBrowser(),
    });
    await use(context);
    await context.close();
  },

  drive: async ({ app, page }, use, testInfo) => {
    const drive = testInfo.outputPath("Stick");
    for (const [path, text] of Object.entries(FILES)) {
      await mkdir(dirname(join(drive, path)), { recursive: true });
      await writeFile(join(drive, path), text);
    }
    await app.start({ "mine.txt": "mine", "12:30.txt": "lunch" });
    await app.goTo("External storage");
    // Nor can it work the system's picker, but a drop gives the same kind of handle.
    await page.evaluate(() => {
      const takeHandle = (event: DragEvent) => {
        event.stopImmediatePropagation();
        event.preventDefault();
        if (event.type !== "drop") return;
        const item = event.dataTransfer?.items[0] as DataTransferItem & {
          getAsFileSystemHandle: () => unknown;
        };
        const handle = item.getAsFileSystemHandle();
        Object.assign(window, { showDirectoryPicker: () => handle });
      };
      addEventListener("dragover", takeHandle, true);
      addEventListener("drop", takeHandle, true);
    });
    await dropOn(page, [drive]);
    await app.button("Grant Access").click();
    await app.row("notes.txt").waitFor();
    await use(drive);
  },
});

const contentsOf = async (folder: string) =>
  (await readdir(folder, { recursive: true }))
    .filter((path) => !path.startsWith(".right-click-trash"))
    .sort();

test("a real folder is changed in place, and opens again after a restart", async ({
  app,
  page,
  drive,
}) => {
  for (const [from, to] of [
    ["X", "Z"],
    ["notes.txt", "Notes.txt"],
  ]) {
    await app.run(from, "Rename");
    await app.field("Name").fill(to);
    await page.keyboard.press("Enter");
    await expect(page.getByText(`Renamed to “${to}”`)).toBeVisible();
  }
  await app.run("Notes.txt", "Duplicate");
  await app.row("Notes-2.txt").waitFor();
  await app.run("Z", "Delete");
  await expect(page.getByText("Moved “Z” to the trash")).toBeVisible();
  expect(await contentsOf(drive)).toEqual(["Notes-2.txt", "Notes.txt"]);

  await page.reload();
  await app.goTo("Trash");
  await app.button("Restore Z").click();
  await expect(page.getByText("Restored “Z”")).toBeVisible();
  expect(await readFile(join(drive, "Z/Y/.b"), "utf8")).toBe("b");

  await app.button("Back").click();
  await app.goTo("Stick");
  await app.row("Z").waitFor();
  await writeFile(join(drive, "new.txt"), "from another app");
  await page.evaluate(() => dispatchEvent(new Event("focus")));
  await expect(app.row("new.txt")).toBeVisible();
});

test("a name that the browser forbids there stops the whole move", async ({
  app,
  page,
  drive,
}) => {
  const before = await contentsOf(drive);
  await app.goTo("Workspace");
  await app.run(["12:30.txt", "mine.txt"], "Cut");
  await app.goTo("Stick");
  await app.button("Paste").click();
  await expect(page.getByText("not allow the name “12:30.txt”")).toBeVisible();
  expect(await contentsOf(drive)).toEqual(before);
  expect(await app.list()).toEqual(["12:30.txt", "mine.txt"]);
});

test("what the browser hides stays in its folder, and the app says so", async ({
  app,
  page,
  drive,
}) => {
  await symlink(join(drive, "notes.txt"), join(drive, "X/link"));
  await app.run("X", "Cut");
  await app.goTo("Workspace");
  await app.button("Paste").click();
  await expect(page.getByText("Moved “X”, but “X” stays")).toBeVisible();
  expect(await contentsOf(drive)).toEqual(["X", "X/link", "notes.txt"]);
  expect(await app.readText("X/Y/.b")).toBe("b");
});

for (const action of ["Duplicate", "Compress"])
  test(`${action} of a real folder does not pass as complete`, async ({
    app,
    page,
    drive,
  }) => {
    await symlink(join(drive, "notes.txt"), join(drive, "X/link"));
    await app.run("X", action);
    await expect(page.getByText("The copy may be incomplete")).toBeVisible();
  });

test("the Trash lists the other sources while a drive is away", async ({
  app,
  page,
  drive,
}) => {
  await app.goTo("Workspace");
  await app.run("mine.txt", "Delete");
  await rm(drive, { recursive: true });
  await app.goTo("Trash");
  await expect(app.button("Restore mine.txt")).toBeVisible();
  await expect(page.getByText("deleted in “Stick” shows once")).toBeVisible();
});
