import { outputOf, pdfText } from "./support/media";
import { scanOf, textPane } from "./support/ocr";
import { expect, test } from "./support/test";

test("ocr: a corrected word is in the searchable PDF and the text file", async ({
  app,
  page,
}) => {
  await app.start({ "letter.pdf": await scanOf(["Dear Mister Smith"]) });
  await app.run("letter.pdf", "Extract Text");
  await app.button("Copy All").waitFor();
  await page.route("**/ocr", (route) => route.abort());

  await textPane(page).getByText("Dear Mister Smith").click();
  await page.getByRole("textbox", { name: "Line" }).fill("Dear Mister Smyth");
  await app.expectAccessible();
  await app.button("Save").click();
  for (const format of ["Searchable PDF", ".txt"]) {
    await app.button("Save or Share").click();
    await page.getByRole("menuitem", { name: `Save as ${format}` }).click();
  }

  expect(pdfText(await outputOf(app, "letter-searchable.pdf"))).toBe(
    "Dear Mister Smyth",
  );
  expect(String(await outputOf(app, "letter.txt"))).toBe("Dear Mister Smyth\n");
});
