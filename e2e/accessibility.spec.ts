import sharp from "sharp";
import { expect, test } from "./support/test";

const picture = await sharp({
  create: { width: 64, height: 64, channels: 3, background: "teal" },
})
  .png()
  .toBuffer();
const files = { "Folder/": "", "a.txt": "alpha", "b.png": picture };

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

test("axe: previews, New File and Templates", async ({ app, page }) => {
  await app.start(files);
  for (const name of ["a.txt", "b.png"]) {
    await app.open(name);
    await expect(page.getByRole("progressbar")).toBeHidden();
    await app.expectAccessible();
    await app.button("Back").click();
  }

  await app.run(null, "New File");
  await app.expectAccessible();
  for (const step of ["Templates", "Add Template", "Save"]) {
    await app.button(step).click();
    await app.expectAccessible();
  }
});

test("axe: the sidebar, Settings and the Menu Editor", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.start(files);
  await app.row("a.txt").waitFor();
  await app.expectAccessible();
  await app.goTo("Settings");
  await app.expectAccessible();
  for (const step of ["Menu Editor", "Edit Cut"]) {
    await app.button(step).click();
    await app.expectAccessible();
  }
});
