import { randomBytes } from "node:crypto";
import {
  PDFName,
  setTextRenderingMode,
  TextRenderingMode,
} from "@cantoo/pdf-lib";
import { buildPdf, placePicture } from "../server/tests/support/pdfs";
import { outputOf, runOn } from "./support/media";
import { drawText } from "./support/ocr";
import { expect, test } from "./support/test";

test("a page too heavy to send whole keeps its exact text, and holds each word once", async ({
  app,
  page,
}) => {
  const picture = await drawText("Total received with thanks");
  const heavy = await buildPdf(async (sheet) => {
    const { context } = sheet.doc;
    const ballast = context.register(context.stream(randomBytes(6_500_000)));
    sheet.node.setXObject(PDFName.of("Ballast"), ballast);
    sheet.setCropBox(20, 500, 500, 320);
    sheet.drawText("Total due on Friday", { x: 60, y: 760, size: 14 });
    await placePicture(sheet, picture, { left: 60, top: 200 });
    sheet.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
    sheet.drawText("Total received with thanks", { x: 70, y: 620, size: 12 });
  });
  await app.start({ "heavy.pdf": heavy });
  const replied = page.waitForResponse("**/ocr");
  await app.run("heavy.pdf", "Make Searchable PDF");
  expect(await (await replied).text()).not.toContain("isFromTextLayer");

  const copy = await outputOf(app, "heavy-searchable.pdf");
  // Without -raw, Poppler hides words that lie on their twins.
  const words = String(runOn(copy, "pdftotext -raw in -")).match(/\w+/g);
  expect(words?.sort()).toEqual(
    "Total due on Friday Total received with thanks".split(" ").sort(),
  );
});
