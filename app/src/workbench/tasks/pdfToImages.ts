import type { ReportProgress, SaveOutput } from "../bytes";
import { saveImage } from "../image/encodeImage";
import { openPdf } from "../pdf/openPdf";
import { pageSize, renderPdfPage } from "../pdf/renderPdfPage";
import { type PdfSource, unlock } from "../pdf/unlock";

type Input = {
  source: PdfSource;
  save: SaveOutput;
  onProgress?: ReportProgress;
};

const PIXELS_PER_POINT = 200 / 72;
/** Keeps a poster within the largest canvas that every phone has. */
const MAX_SIDE = 4096;

/** Saves a PNG of each page, named by its number. */
export const pdfToImages = async ({ source, save, onProgress }: Input) => {
  const pdf = await unlock(source, (password) => openPdf(source, password));
  const digits = String(pdf.numPages).length;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = pageSize(page);
    const scale = Math.min(
      PIXELS_PER_POINT,
      MAX_SIDE / Math.max(width, height),
    );
    const suffix = `-${String(number).padStart(digits, "0")}`;
    await saveImage(save, suffix, await renderPdfPage(page, scale), "png");
    onProgress?.(number / pdf.numPages);
  }
  await pdf.destroy();
};
