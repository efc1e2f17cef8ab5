import { drawText, scanOf, textPane } from "./support/ocr";
import { expect, test } from "./support/test";

test("ocr: a document is found by a word inside it", async ({ app, page }) => {
  await app.start({
    "Papers/broken.png": "not a picture",
    "Papers/note.png": await drawText("Back at noon"),
    "Papers/scan.pdf": await scanOf([
      "Terms of the lease",
      "Rent for the Café is due",
    ]),
  });
  await app.run("Papers", "Extract Text");
  await expect(page.getByText("2 of 3 files done, 1 skipped")).toBeVisible();
  await expect(page.getByRole("button", { name: /scan\.pdf/ })).toContainText(
    "Terms of the lease",
  );
  await app.expectAccessible();

  await page.reload();
  await page.route("**/ocr", (route) => route.abort());
  await app.button("Search").click();
  await page.getByRole("searchbox").fill("CAFE");
  const match = page.getByRole("button", { name: /scan\.pdf/ });
  await expect(match).toContainText(/Rent for the Café is due\s*Page 2/);
  await app.expectAccessible();
  await match.click();

  await expect(
    textPane(page).getByText("Café", { exact: true }),
  ).toBeInViewport();
  await page.getByRole("tab", { name: "Page" }).click();
  await expect(page.getByRole("img", { name: "Page 2" })).toBeVisible();
});
