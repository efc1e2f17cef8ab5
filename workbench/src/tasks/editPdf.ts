import type { PageRange } from "@right-click/common/api/pageRanges";
import { degrees, PDFDocument } from "@cantoo/pdf-lib";

import { readAll, saveBytes, type SaveOutput } from "../bytes";
import { WorkbenchError } from "../errors";
import { appendPages } from "../pdf/appendPages";
import { dropUnusedPictures } from "../pdf/dropUnusedPictures";
import { loadPdf, savePdf } from "../pdf/loadPdf";
import type { PdfSource } from "../pdf/unlock";

type Input = { source: PdfSource; save: SaveOutput };

/** Saves the pages in the order given, each once. */
export const extractPages = async (input: Input & { ranges: PageRange[] }) => {
  const { source, ranges, save } = input;
  const document = await loadPdf(source, await readAll(source));
  const pages = document.getPages();
  const missing = ranges.find(({ last }) => last > pages.length);
  if (missing) {
    const details = { page: missing.last, pages: pages.length };
    throw new WorkbenchError("noSuchPage", details);
  }
  const chosen = ranges.flatMap(({ first, last }) =>
    pages.slice(first - 1, last),
  );
  chosen.forEach(dropUnusedPictures);
  const extract = await PDFDocument.create({ updateMetadata: false });
  appendPages(extract, document, [...new Set(chosen)]);
  await saveBytes(save, ".pdf", await savePdf(extract));
};

export const rotatePdf = async (input: Input & { clockwise: number }) => {
  const { source, clockwise, save } = input;
  const document = await loadPdf(source, await readAll(source));
  for (const page of document.getPages()) {
    page.setRotation(degrees((page.getRotation().angle + clockwise) % 360));
  }
  await saveBytes(save, ".pdf", await savePdf(document));
};
