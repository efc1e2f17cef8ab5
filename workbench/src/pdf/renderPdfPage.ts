import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { createPen } from "../image/canvas";
import { scaleSize, type Size } from "../image/geometry";

/** In points, as a viewer shows the page. */
export const pageSize = (page: PDFPageProxy): Size => {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
};

/** Draws a page on white as a viewer shows it, at `scale` pixels a point. */
export const renderPdfPage = async (page: PDFPageProxy, scale: number) => {
  const { canvas } = createPen(scaleSize(pageSize(page), scale));
  await page.render({ canvas, viewport: page.getViewport({ scale }) }).promise;
  page.cleanup();
  return canvas;
};
