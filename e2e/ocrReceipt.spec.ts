import { clipboardOf, drawGrid, textPane } from "./support/ocr";
import { expect, test } from "./support/test";
import { touch } from "./support/touch";

const RECEIPT = [
  ["Coffee", "3.20"],
  ["Sandwich", "6.75"],
  ["Orange juice", "2.90"],
  ["Total", "12.85"],
];

test("ocr: a receipt's total goes to the clipboard", async ({ app, page }) => {
  await app.start({ "receipt.png": await drawGrid(RECEIPT) });
  await app.run("receipt.png", "Extract Text");
  await expect(textPane(page)).toContainText("12.85");
  await page.getByRole("tab", { name: "Page" }).click();
  await expect(page.getByText("Drag over the page")).toBeVisible();
  await app.expectAccessible();

  const sheet = await page.getByRole("img", { name: "Page 1" }).boundingBox();
  if (!sheet) throw new Error("The page is not shown");
  const at = (across: number, down: number) => ({
    x: sheet.x + sheet.width * across,
    y: sheet.y + sheet.height * down,
  });
  await touch(page, [at(0.45, 0.75)], async (moveTo) => {
    for (const across of [0.55, 0.7, 0.9]) await moveTo(at(across, 0.99));
  });
  await expect.poll(() => clipboardOf(page)).toBe("12.85");

  await touch(page, [at(0.1, 0.37)]);
  await expect(page.getByRole("textbox", { name: "Line" })).toHaveValue(
    "Sandwich",
  );

  await app.button("Back").click();
  await app.run("receipt.png", "Copy Text");
  await expect
    .poll(() => clipboardOf(page))
    .toMatch(/^Coffee\s+3\.20[^]*Total\s+12\.85$/);
});
