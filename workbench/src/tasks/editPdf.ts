import type { PageRange } from "@right-click/common/api/pageRanges";
import { degrees, PDFDocument } from "@cantoo/pdf-lib";

import { readAll, type SaveOutput } from "../bytes";
import { type AddNote, WorkbenchError } from "../errors";
import { appendPages } from "../pdf/appendPages";
import { attachmentsOf } from "../pdf/attachments";
import { dropUnusedPictures } from "../pdf/dropUnusedPictures";
import { loadPdf, savePdf } from "../pdf/loadPdf";
import type { PdfSource } from "../pdf/unlock";

type Input = { source: PdfSource; save: SaveOutput; note: AddNote };

/** Saves the pages in the order given, each once. */
export const extractPages = async (input: Input & { ranges: PageRange[] }) => {
  const { source, ranges, save, note } = input;
  const { document, cipher } = await loadPdf(
    source,
    await readAll(source),
    note,
  );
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
  if (attachmentsOf(extract).length < attachmentsOf(document).length)
    note("attachmentsLeft", source.name);
  await savePdf(save, extract, cipher);
};

export const rotatePdf = async (input: Input & { clockwise: number }) => {
  const { source, clockwise, save, note } = input;
  const { document, cipher } = await loadPdf(
    source,
    await readAll(source),
    note,
  );
  for (const page of document.getPages()) {
    page.setRotation(degrees((page.getRotation().angle + clockwise) % 360));
  }
  await savePdf(save, document, cipher);
};
