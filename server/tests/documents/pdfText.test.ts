import assert from "node:assert/strict";
import { test } from "node:test";
import { loadPdfPage } from "@/documents/pdf/pdfPage";
import { buildPdf } from "../support/pdfs";

const load = async (draw) => loadPdfPage({ bytes: await buildPdf(draw) }, 0);
const ownWords = async (draw) =>
  (await load(draw)).layer.trusted.flatMap(({ words }) => words);

test("tells bold and typewriter words by their fonts", async () => {
  const fonts = ["Times-Roman", "Times-Bold", "Courier", "Courier-Bold"];
  const words = await ownWords(async (page) => {
    for (const [index, name] of fonts.entries())
      page.drawText("Total", {
        x: 60 + 70 * index,
        y: 700,
        size: 12,
        font: await page.doc.embedFont(name),
      });
  });
  assert.deepEqual(
    words.map(({ isBold, isFixedWidth }) => [isBold, isFixedWidth]),
    [
      [undefined, undefined],
      [true, undefined],
      [undefined, true],
      [true, true],
    ],
  );
});
