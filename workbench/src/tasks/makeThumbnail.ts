import type { ByteSource } from "../bytes";
import { isPdfName } from "../fileKinds";
import { redraw, toDataUri } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { fitWithin } from "../image/geometry";
import { pageSize, renderPdfPage } from "../pdf/renderPdfPage";

type Input = { source: ByteSource; maxSide: number };

const drawImage = async ({ source, maxSide }: Input) => {
  const picture = await decodeImage(source);
  return redraw(picture, fitWithin(picture, maxSide));
};

const drawFirstPage = async ({ source, maxSide }: Input) => {
  const { openPdf } = await import("../pdf/openPdf");
  const pdf = await openPdf(source);
  const page = await pdf.getPage(1);
  const { width, height } = pageSize(page);
  const canvas = await renderPdfPage(page, maxSide / Math.max(width, height));
  await pdf.destroy();
  return canvas;
};

export const makeThumbnail = async (input: Input) =>
  toDataUri(
    await (isPdfName(input.source.name)
      ? drawFirstPage(input)
      : drawImage(input)),
    "image/webp",
  );
