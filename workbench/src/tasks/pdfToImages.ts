import type { ReportProgress, SaveOutput } from "../bytes";
import { saveImage } from "../image/encodeImage";
import { pixelsPerPoint } from "../image/geometry";
import { openPdf } from "../pdf/openPdf";
import { pageSize, renderPdfPage } from "../pdf/renderPdfPage";
import { type PdfSource, unlock } from "../pdf/unlock";

type Input = {
  source: PdfSource;
  save: SaveOutput;
  onProgress?: ReportProgress;
};

/** Saves a PNG of each page, named by its number. */
export const pdfToImages = async ({ source, save, onProgress }: Input) => {
  const pdf = await unlock(source, (password) => openPdf(source, password));
  const digits = String(pdf.numPages).length;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const scale = pixelsPerPoint(pageSize(page));
    const name = `page-${String(number).padStart(digits, "0")}`;
    await saveImage(save, name, await renderPdfPage(page, scale), "png");
    onProgress?.(number / pdf.numPages);
  }
  await pdf.destroy();
};
