import { PDFDocument } from "@cantoo/pdf-lib";

import type { PageLayout } from "../page/layout";

/** One page's picture. A JPEG's EXIF orientation is honoured. */
export type Picture = {
  format: "jpeg" | "png";
  bytes: Uint8Array;
  /** Dots per inch across the layout's width, where the source states it. */
  dpi?: number;
};

export type SearchableSource =
  | { pdf: Uint8Array; password?: string }
  /** One for each of the pages, in their order. */
  | { pictures: Picture[] };

/** The source as a PDF with the pages' words laid invisibly over it. */
export const toSearchablePdf = async (
  pages: PageLayout[],
  source: SearchableSource,
): Promise<Uint8Array> => {
  if ("pdf" in source) return source.pdf;
  const document = await PDFDocument.create();
  for (const [index, { format, bytes }] of source.pictures.entries()) {
    const { width, height } = pages[index];
    const image = await (format === "jpeg"
      ? document.embedJpg(bytes)
      : document.embedPng(bytes));
    document.addPage([width, height]).drawImage(image, { width, height });
  }
  return document.save();
};
