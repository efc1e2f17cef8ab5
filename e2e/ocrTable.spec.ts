import { outputOf } from "./support/media";
import { clipboardOf, drawGrid } from "./support/ocr";
import { expect, test } from "./support/test";

const ROWS = [
  ["Account", "2025", "2026"],
  ["Revenue", "1,204.50", "1,388.00"],
  ["Cost of sales", "640.25", "702.10"],
  ["Net income", "564.25", "685.90"],
];

test.use({ viewport: { width: 1280, height: 800 } });

test("ocr: a financial table pastes into a spreadsheet as cells", async ({
  app,
  page,
}) => {
  await app.start({ "accounts.png": await drawGrid(ROWS) });
  await app.run("accounts.png", "Extract Text");
  await expect(
    page.getByRole("cell").or(page.getByRole("columnheader")),
  ).toHaveText(ROWS.flat());
  await app.expectAccessible();
  await app.button("Copy Table").click();
  await expect
    .poll(() => clipboardOf(page))
    .toContain("\nRevenue\t1204.50\t1388.00\nCost of sales\t640.25\t702.10\n");

  await app.button("Back").click();
  await app.run("accounts.png", "Table to CSV");
  expect(String(await outputOf(app, "accounts.csv"))).toContain(
    'Revenue,"1,204.50","1,388.00"\r\n',
  );
});
