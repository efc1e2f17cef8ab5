import { makePdf } from "./support/documents";
import { outputOf, pdfText, runOn } from "./support/media";
import { clipboardOf, drawGrid, drawText, textPane } from "./support/ocr";
import { expect, test } from "./support/test";

test("ocr: a PDF is found by a word inside it with the server stopped", async ({
  app,
  page,
}) => {
  await page.route(/\/ocr$/, (route) => route.abort());
  await app.start({
    "Papers/lease.pdf": await makePdf([
      "Terms of the lease",
      "Deposit RM39.00 paid",
    ]),
    "Papers/notes.txt": "Ask about the deposit",
    "Papers/photo.png": await drawText("Unread"),
  });
  await page.route(/\/health$/, (route) => route.abort());

  await app.button("Search").click();
  await page.getByRole("searchbox").fill("deposet");
  await expect(page.getByRole("button", { name: /notes\.txt/ })).toBeVisible();
  await page.getByRole("searchbox").fill("39.00");
  const match = page.getByRole("button", { name: /lease\.pdf/ });
  await expect(match).toContainText(/Deposit RM39\.00 paid\s*Page 2/);
  await expect(page.getByText("1 file here has not been read")).toBeVisible();
  await app.expectAccessible();

  await match.click();
  await expect(
    textPane(page).getByText("RM39.00", { exact: true }),
  ).toBeVisible();
  await app.button("Copy All").click();
  await expect
    .poll(() => clipboardOf(page))
    .toBe("Terms of the lease\n\nDeposit RM39.00 paid");
});

const receipts = async () => ({
  "Receipts/bakery.png": await drawGrid([
    ["Bread", "3.20"],
    ["Scones", "6.75"],
    ["Total", "9.95"],
  ]),
  "Receipts/May/garage.png": await drawGrid([
    ["Petrol", "41.10"],
    ["Wash", "8.00"],
    ["Total", "49.10"],
  ]),
});

test("ocr: a folder of receipts becomes one workbook", async ({
  app,
  page,
}) => {
  await app.start(await receipts());
  await app.run("Receipts", "Extract Text");
  for (const format of ["Excel", "Word", "Searchable PDF"]) {
    await app.button("Save All as One").click();
    await page.getByRole("menuitem", { name: `Save as ${format}` }).click();
  }

  const script =
    'print({s.title:list(s.values)[-1]for(s)in(__import__("openpyxl").load_workbook(open("in","rb")))})';
  expect(
    String(
      runOn(
        await outputOf(app, "Receipts.xlsx"),
        `/usr/bin/python3 -c ${script}`,
      ),
    ),
  ).toBe(
    "{'bakery.png': ('Total', 9.95), 'May_garage.png': ('Total', 49.1)}\n",
  );
  expect(
    String(
      runOn(
        await outputOf(app, "Receipts.docx"),
        "7z e -so in word/document.xml",
      ),
    ),
  ).toMatch(/bakery\.png.*Scones.*May\/garage\.png.*Petrol/);
  const pdf = await outputOf(app, "Receipts-searchable.pdf");
  expect(pdfText(pdf)).toMatch(/Scones.*Petrol/);
  expect(String(runOn(pdf, "qpdf --json --json-key=outlines in"))).toContain(
    "May/garage.png",
  );

  await page.getByRole("button", { name: /bakery\.png.*Bread/ }).click();
  await app.button("Next file").click();
  await expect(textPane(page)).toContainText("Petrol");
});

test("ocr: searchable copies are found once their originals are in the Trash", async ({
  app,
  page,
}) => {
  await app.start(await receipts());
  let letGo = () => {};
  const held = new Promise<void>((resolve) => (letGo = resolve));
  await page.route("**/ocr", (route) => held.then(() => route.continue()));
  await app.run("Receipts", "Make Searchable PDF");
  await app.button("Cancel").waitFor();
  await app.button("Back").click();
  // The job's card leads back to its list.
  await app.button("Show").click();
  letGo();
  await app.button("Move 2 Originals to the Trash").click();
  await expect(page.getByText("In the Trash", { exact: true })).toHaveCount(2);
  await app.button("Back").click();
  await app.button("Search").click();
  await page.getByRole("searchbox").fill("petrol");
  await expect(page.getByRole("button", { name: /garage/ })).toContainText(
    "garage-searchable.pdf",
  );
});
