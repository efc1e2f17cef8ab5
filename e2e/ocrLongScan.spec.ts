import { outputOf, pdfPages, pdfText } from "./support/media";
import { holdCallsAfter, scanOf, textPane } from "./support/ocr";
import { expect, test } from "./support/test";

const linesOf = (count: number) =>
  Array.from({ length: count }, (_, index) => `Ledger sheet ${index + 301}`);

test("ocr: a 100-page scan becomes a searchable PDF, cancelled and resumed once", async ({
  app,
  page,
}) => {
  test.slow();
  const lines = linesOf(100);
  await app.start({ "ledger.pdf": await scanOf(lines) });
  const letGo = await holdCallsAfter(page, 3);
  await app.run("ledger.pdf", "Extract Text");
  await expect(textPane(page)).toContainText(lines[2]);
  await expect(page.getByText(/of 100 pages · about .* left/)).toBeVisible();

  const hungUp = page.waitForEvent("requestfailed");
  await app.button("Cancel").click();
  await hungUp;
  await expect(page.getByText(/Only \d+ of 100 pages/)).toBeVisible();

  letGo();
  await app.button("Resume").click();
  await app.button("Save or Share").click();
  await page.getByRole("menuitem", { name: "Save as Searchable PDF" }).click();
  await page.getByText("Saved “ledger-searchable.pdf”").waitFor();
  const pdf = await app.readBytes("ledger-searchable.pdf");
  expect(pdfPages(pdf)).toHaveLength(100);
  expect(pdfText(pdf)).toBe(lines.join(" "));
});

test("a reading goes on after the app is killed, from its first unfinished page", async ({
  app,
  page,
}) => {
  const lines = linesOf(2);
  await app.start({ "ledger.pdf": await scanOf(lines) });
  const letGo = await holdCallsAfter(page, 1);
  let calls = 0;
  page.on(
    "request",
    (request) => (calls += Number(request.url().endsWith("/ocr"))),
  );
  await app.run("ledger.pdf", "Make Searchable PDF");
  await expect.poll(() => calls).toBe(2);

  letGo();
  await page.reload();
  expect(pdfText(await outputOf(app, "ledger-searchable.pdf"))).toBe(
    lines.join(" "),
  );
  expect(calls).toBe(3);
});
