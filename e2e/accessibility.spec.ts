import { readdirSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";
import type { App } from "./support/driver";
import { quarters } from "./support/media";
import { expect, test } from "./support/test";

const files = { "Folder/": "", "a.txt": "alpha", "b.png": quarters() };

const pressing =
  (...buttons: string[]) =>
  async (app: App) => {
    for (const name of buttons) await app.button(name).click();
  };

const running =
  (target: string | null, action: string, ...buttons: string[]) =>
  async (app: App) => {
    await app.run(target, action);
    await pressing(...buttons)(app);
  };

/** The way to each screen from the Browser. */
const routes: Record<string, (app: App, page: Page) => Promise<unknown>> = {
  AppCleanup: running(null, "App Cleanup"),
  Background: running("b.png", "Remove Background"),
  BatchRename: running("a.txt", "Batch Rename"),
  Browser: pressing(),
  ColourPicker: running("b.png", "Colour Picker"),
  ConvertToolkit: running("b.png", "Merge into PDF"),
  Crop: running("b.png", "Crop"),
  EncryptedZip: running("a.txt", "Encrypted ZIP", "Create"),
  FavouriteApp: running(null, "Favourites", "Add App"),
  Favourites: running(null, "Favourites"),
  FolderIcon: running("Folder", "Folder Icon"),
  IconSet: running("b.png", "Icon Set"),
  ImageConvert: running("b.png", "Convert Image"),
  LinkedApp: running(null, "App Cleanup", "Link an App"),
  MenuEditor: pressing("Menu Editor"),
  NewFile: running(null, "New File"),
  Preview: (app) => app.open("b.png"),
  Privacy: running("a.txt", "Privacy"),
  Resize: running("b.png", "Resize"),
  Scan: running(null, "Scan"),
  ScriptEditor: running(null, "Scripts", "New Script"),
  ScriptLog: running(null, "Count Lines and Words"),
  Scripts: running(null, "Scripts"),
  Server: async (app, page) => {
    await app.goTo("Settings");
    await page.getByText("Server settings").click();
  },
  Settings: pressing("Settings"),
  SizeTemplate: running("b.png", "Resize", "New Template"),
  TemplateEditor: pressing("Templates", "Add Template", "Save"),
  Templates: pressing("Templates"),
  Trash: running("a.txt", "Delete", "Trash"),
};

test.describe("axe: every screen", () => {
  test.use({ viewport: { width: 1280, height: 800 } });
  const screens = readdirSync(new URL("../app/src/features", import.meta.url), {
    recursive: true,
  }).flatMap(
    (path) => /screens.(\w+)Screen\.tsx$/.exec(String(path))?.[1] ?? [],
  );

  for (const screen of screens) {
    test(screen, async ({ app, page }) => {
      expect(routes).toHaveProperty(screen);
      await app.start(files);
      await app.row("a.txt").waitFor();
      await routes[screen](app, page);
      await expect(
        page.getByRole("progressbar", { name: "Loading" }),
      ).toBeHidden();
      await app.expectAccessible();
    });
  }
});

test("axe: the Browser and its sheets", async ({ app, page }) => {
  await app.start();
  await app.button("Import").waitFor();
  await app.expectAccessible();

  await app.start(files);
  await app.run("a.txt", "Cut");
  await app.expectAccessible();
  for (const sheet of ["Actions for b.png", "View options", "Add", "Places"]) {
    await app.button(sheet).click();
    await app.expectAccessible();
    await page.keyboard.press("Escape");
  }

  await app.button("Show as grid").click();
  await app.select(["a.txt"]);
  await app.expectAccessible();
  await app.button("Stop selecting").click();
  await app.button("Search").click();
  await page.keyboard.type("a");
  await app.expectAccessible();
  await app.button("Stop searching").click();
  await app.goTo("External storage");
  await app.expectAccessible();
});

test("a dialog and the menu hold the focus, and give it back", async ({
  app,
  page,
}) => {
  const expectFocusStaysIn = async (layer: Locator) => {
    for (let presses = 0; presses < 4; presses++) {
      await page.keyboard.press("Tab");
      await expect(layer.locator(":focus")).toHaveCount(1);
    }
  };
  await app.start(files);
  const opener = app.button("Actions for a.txt");
  await opener.press("Enter");
  await expect(app.menu).toBeFocused();
  await expectFocusStaysIn(app.menu);
  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();

  await app.row("a.txt").press("F2");
  await expect(app.field("Name")).toBeFocused();
  await expectFocusStaysIn(page.getByRole("dialog", { name: "Rename" }));
  await app.expectAccessible();
  await page.keyboard.press("Escape");
  await expect(app.row("a.txt")).toBeFocused();
});
