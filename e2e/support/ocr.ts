import type { Page } from "@playwright/test";
import { drawSheet, drawText } from "../../server/tests/support/pictures";
import { buildPdf, scannedPage } from "../../server/tests/support/pdfs";

export { drawText };

const CELL = { width: 260, height: 64 };

/** A picture of words set out in a grid of cells. */
export const drawGrid = async (rows: string[][]) => {
  const cells = rows.flatMap((texts, row) =>
    texts.map(async (text, column) => ({
      input: await drawText(text, { size: 26, margin: 14 }),
      left: column * CELL.width,
      top: row * CELL.height,
    })),
  );
  return drawSheet(
    rows[0].length * CELL.width,
    rows.length * CELL.height,
    await Promise.all(cells),
  );
};

/** A PDF of pictures alone, with one short line on each so that it reads quickly. */
export const scanOf = async (lines: string[]) => {
  const pictures = await Promise.all(lines.map((line) => drawText(line)));
  return buildPdf(...pictures.map((picture) => scannedPage(picture)));
};

export const textPane = (page: Page) =>
  page.getByRole("region", { name: "Text" });

export const clipboardOf = (page: Page) =>
  page.evaluate(() => navigator.clipboard.readText());

/** Lets `count` calls to /ocr through and holds the rest, until they are let go. */
export const holdCallsAfter = async (page: Page, count: number) => {
  let passed = 0;
  await page.route("**/ocr", (route) =>
    passed++ < count ? route.continue() : undefined,
  );
  return () => void (passed = -Infinity);
};
