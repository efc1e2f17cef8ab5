import { magick, quarters } from "./support/media";
import { expect, test } from "./support/test";

test("the picker reads the true pixel at any zoom", async ({ app, page }) => {
  // One odd pixel, in an image that the screen shows ten times smaller.
  const image = magick(
    "in ( xc:#336699 ) -geometry +1000+700 -composite -strip PNG24:-",
    quarters(4000, 3000),
  );
  await app.start({ "a.png": image });
  await app.run("a.png", "Colour Picker");
  const picture = page.getByTestId("pixels");
  await picture.tap({ position: { x: 300, y: 30 } });
  await expect(page.getByText("#00FF00")).toBeVisible();

  await page.getByLabel("Left").fill("1000");
  await page.getByLabel("Top").fill("700");
  await expect(page.getByText("rgb(51, 102, 153)")).toBeVisible();
  await expect(page.getByText("hsl(210, 50%, 40%)")).toBeVisible();
  await app.expectAccessible();

  for (let step = 0; step < 7; step++) await app.button("Zoom in").click();
  await expect(app.button("Zoom in")).toBeDisabled();
  await expect(async () => {
    await picture.tap({ position: { x: 5, y: 5 } });
    await expect(page.getByLabel("Left")).toHaveValue("985", { timeout: 500 });
  }).toPass();
  await expect(page.getByText("#FF0000")).toBeVisible();
  await picture.tap();
  await expect(page.getByText("#336699")).toBeVisible();
  await app.button("Copy HEX").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe("#336699");
  // The toast slides up to its place.
  const isToastAboveValues = async () => {
    const toast = await page.getByRole("status").boundingBox();
    const firstValue = await app.button("Copy HEX").boundingBox();
    return toast && firstValue && toast.y + toast.height <= firstValue.y;
  };
  await expect.poll(isToastAboveValues).toBe(true);
});

test("a damaged image is refused in words", async ({ app, page }) => {
  await app.start({ "a.png": "not an image" });
  await app.run("a.png", "Colour Picker");
  await expect(page.getByText(/“a.png” is damaged/)).toBeVisible();
});
