import {
  describeImage,
  outputOf,
  quarterColours,
  quarters,
} from "./support/media";
import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

test("acceptance 6: a crop keeps the chosen ratio", async ({ app, page }) => {
  const source = quarters(3000, 2000);
  await app.start({ "photo.png": source });
  await app.run("photo.png", "Crop");
  await page.getByRole("radio", { name: "16:9" }).click();
  await app.expectAccessible();
  await app.button("Save a Copy").click();

  const cropped = await outputOf(app, "photo-cropped.png");
  const [width, height] =
    describeImage(cropped).match(/\d+/g)?.map(Number) ?? [];
  expect(width).toBe(3000);
  expect(Math.abs(width - (height * 16) / 9)).toBeLessThanOrEqual(1);
  expect(quarterColours(cropped)).toBe("red green blue white");
  expect(await app.readBytes("photo.png")).toEqual(source);
});

test("a corner and the box are dragged freely", async ({ app, page }) => {
  await app.start({ "photo.png": quarters() });
  await app.run("photo.png", "Crop");
  const drag = async (id: string, x: number, y: number) => {
    const from = await centreOf(page.getByTestId(id));
    await touch(page, [from], async (moveTo) => {
      await moveTo({ x: from.x + x / 2, y: from.y + y / 2 });
      await moveTo({ x: from.x + x, y: from.y + y });
    });
  };
  await page.getByTestId("crop-top-left").click({ trial: true });
  await drag("crop-top-left", 220, 150);
  await expect(page.getByLabel("Left")).not.toHaveValue("0");
  await drag("crop-box", 0, -200);
  await expect(page.getByLabel("Top")).toHaveValue("0");
  await page.getByLabel("Height").fill("40");
  const width = await page.getByLabel("Width").inputValue();
  await app.button("Save a Copy").click();

  const cropped = await outputOf(app, "photo-cropped.png");
  expect(describeImage(cropped)).toBe(`PNG ${width}x40`);
  expect(quarterColours(cropped)).toBe("green green green green");
});

test("a box is cut exactly where it was typed", async ({ app, page }) => {
  await app.start({ "photo.png": quarters(1400, 1000) });
  await app.run("photo.png", "Crop");
  const typed = { Left: "720", Top: "520", Width: "600", Height: "400" };
  for (const [label, value] of Object.entries(typed)) {
    await page.getByLabel(label).selectText();
    // On focus the field selects its text too, from a timer.
    await page.evaluate(() => new Promise((done) => setTimeout(done)));
    await page.keyboard.type(value);
  }
  await app.button("Save a Copy").click();

  const cropped = await outputOf(app, "photo-cropped.png");
  expect(describeImage(cropped)).toBe("PNG 600x400");
  expect(quarterColours(cropped)).toBe("white white white white");
});
