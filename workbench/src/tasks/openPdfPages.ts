import { toDataUri } from "../image/canvas";
import { openPdf } from "../pdf/openPdf";
import { pageSize, renderPdfPage } from "../pdf/renderPdfPage";
import { type PdfSource, unlock } from "../pdf/unlock";

type Input = { source: PdfSource; password?: string };

/** Holds a PDF open for a viewer. Sizes are in points; pages count from 1. */
export const openPdfPages = async ({ source, password }: Input) => {
  const pdf = await unlock(source, (entered = password) =>
    openPdf(source, entered),
  );
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
  return {
    sizes: pages.map(pageSize),
    render: async (pageNumber: number, width: number) => {
      const page = pages[pageNumber - 1];
      const canvas = await renderPdfPage(page, width / pageSize(page).width);
      return toDataUri(canvas, "image/jpeg");
    },
  };
};
