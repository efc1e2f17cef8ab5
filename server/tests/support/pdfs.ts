import { PDFDocument, type PDFPage } from "@cantoo/pdf-lib";

type Draw = (page: PDFPage) => unknown;

export const A4: [number, number] = [595, 842];

/** A PDF with one A4 page for each function, which draws on it. */
export const buildPdf = async (...pages: Draw[]) => {
  const document = await PDFDocument.create();
  for (const draw of pages) await draw(document.addPage(A4));
  return Buffer.from(await document.save());
};

/** Draws a PNG or a JPEG with its top left corner `left` and `top` points in. */
export const placePicture = async (
  page: PDFPage,
  picture: Buffer,
  { left = 0, top = 0, dpi = 200 } = {},
) => {
  const bytes = new Uint8Array(picture);
  const isJpeg = bytes[0] === 0xff;
  const image = await (isJpeg
    ? page.doc.embedJpg(bytes)
    : page.doc.embedPng(bytes));
  const { width, height } = image.scale(72 / dpi);
  page.drawImage(image, {
    x: left,
    y: page.getHeight() - top - height,
    width,
    height,
  });
  return { width, height };
};

/** A page that is one picture and nothing else, as a scanner makes it. */
export const scannedPage =
  (picture: Buffer, dpi = 200): Draw =>
  async (page) => {
    const { width, height } = await placePicture(page, picture, { dpi });
    page.setMediaBox(0, page.getHeight() - height, width, height);
  };

/** A page of real text in Helvetica. */
export const typedPage =
  (lines: string | string[]): Draw =>
  (page) =>
    page.drawText([lines].flat().join("\n"), {
      x: 60,
      y: 760,
      size: 12,
      lineHeight: 16,
    });
