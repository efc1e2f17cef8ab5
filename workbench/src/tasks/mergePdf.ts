import { PDFDocument } from "@cantoo/pdf-lib";

import { readAll, type ReportProgress, type SaveOutput } from "../bytes";
import type { AddNote } from "../errors";
import { isPdfName } from "../fileKinds";
import { assertWhole } from "../image/assertWhole";
import { isAnimated } from "../image/isAnimated";
import { sniffFormat } from "../image/sniffFormat";
import { appendPages } from "../pdf/appendPages";
import { loadPdf, savePdf } from "../pdf/loadPdf";
import type { PdfSource } from "../pdf/unlock";

type Input = {
  /** PDFs and images, in the order of their pages. */
  sources: PdfSource[];
  save: SaveOutput;
  note?: AddNote;
  onProgress?: ReportProgress;
};

const readAsPdf = async (source: PdfSource, note?: AddNote) => {
  const bytes = await readAll(source);
  const format =
    sniffFormat(bytes) ?? (isPdfName(source.name) ? "pdf" : undefined);
  if (format === "pdf") return loadPdf(source, bytes, note);
  const { imageAsPdf } = await import("../pdf/imageAsPdf");
  await assertWhole(source.name, bytes);
  const pdf = await imageAsPdf(source.name, bytes);
  if (isAnimated(bytes)) note?.("firstFrame", source.name);
  return loadPdf(source, pdf, note);
};

/** The result is protected as the first source with a password is, or else as the first with restrictions. */
export const mergePdf = async ({ sources, save, note, onProgress }: Input) => {
  const merged = await PDFDocument.create({ updateMetadata: false });
  const protections = [];
  for (const [index, source] of sources.entries()) {
    const { document, cipher, password } = await readAsPdf(source, note);
    appendPages(merged, document);
    if (cipher) protections.push({ cipher, password, name: source.name });
    onProgress?.((index + 1) / (sources.length + 1));
  }
  const locked = protections.find(({ password }) => password);
  if (locked) note?.("passwordOf", locked.name);
  await savePdf(save, merged, (locked ?? protections.at(0))?.cipher);
};
