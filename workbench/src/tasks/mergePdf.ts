import { PDFDocument } from "@cantoo/pdf-lib";

import {
  readAll,
  type ReportProgress,
  saveBytes,
  type SaveOutput,
} from "../bytes";
import { isPdfName } from "../fileKinds";
import { sniffFormat } from "../image/sniffFormat";
import { appendPages } from "../pdf/appendPages";
import { loadPdf, savePdf } from "../pdf/loadPdf";
import type { PdfSource } from "../pdf/unlock";

type Input = {
  /** PDFs and images, in the order of their pages. */
  sources: PdfSource[];
  save: SaveOutput;
  onProgress?: ReportProgress;
};

const readAsPdf = async (source: PdfSource) => {
  const bytes = await readAll(source);

  const format =
    sniffFormat(bytes) ?? (isPdfName(source.name) ? "pdf" : undefined);
  if (format === "pdf") return loadPdf(source, bytes);
  const { imageAsPdf } = await import("../pdf/imageAsPdf");
  return loadPdf(source, await imageAsPdf(source.name, bytes));
};

export const mergePdf = async ({ sources, save, onProgress }: Input) => {
  const merged = await PDFDocument.create({ updateMetadata: false });
  for (const [index, source] of sources.entries()) {
    appendPages(merged, await readAsPdf(source));
    onProgress?.((index + 1) / (sources.length + 1));
  }
  await saveBytes(save, ".pdf", await savePdf(merged));
};
