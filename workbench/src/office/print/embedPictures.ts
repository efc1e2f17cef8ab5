import type { PDFDocument, PDFImage } from "@cantoo/pdf-lib";

import { drawRegion, hasTransparency, pixelsOf } from "../../image/canvas";
import { encodeImage } from "../../image/encodeImage";
import { type Rect, scaleSize, type Size } from "../../image/geometry";

/** A picture keeps up to this many pixels for each of the page's: 300 dpi. */
const DETAIL = 1.5;

/** Gives a function that embeds part of a picture, once however often it shows. */
export const embedPictures = (document: PDFDocument) => {
  const embedded = new WeakMap<
    ImageBitmap,
    Record<string, Promise<PDFImage>>
  >();

  const embed = async (canvas: OffscreenCanvas) =>
    hasTransparency(pixelsOf(canvas))
      ? document.embedPng(await encodeImage(canvas, "png"))
      : document.embedJpg(await encodeImage(canvas, "jpeg"));

  return (picture: ImageBitmap, part: Rect, shown: Size) => {
    const needed = Math.max(
      shown.width / part.width,
      shown.height / part.height,
    );
    const size = scaleSize(part, Math.min(1, needed * DETAIL));
    const parts = embedded.get(picture) ?? {};
    embedded.set(picture, parts);
    const key = JSON.stringify([part, size]);
    return (parts[key] ??= embed(drawRegion(picture, part, size)));
  };
};

export type EmbedPicture = ReturnType<typeof embedPictures>;
