import type { Rotation } from "@right-click/common/page/words";

import type { Bytes } from "../bytes";
import { toDataUri } from "../image/canvas";
import { encodeImage } from "../image/encodeImage";
import { formatOfSource } from "../image/formatOfSource";
import { orient } from "../image/orient";
import { imagePages } from "../pages/imagePages";
import type { PdfSource } from "../pdf/unlock";

/** More than an A4 page holds at 350 dpi. */
const READING_PIXELS = 12_000_000;
const READING_QUALITY = 85;
const EXIF_ORIENTATIONS = { 0: 1, 90: 6, 180: 3, 270: 8 };

/** Holds a PDF or an image open, to show its pages or send them to be read. */
export const openPagedFile = async ({ source }: { source: PdfSource }) => {
  const { pageCount, draw, cut, markOwnText } =
    (await formatOfSource(source)) === "pdf"
      ? await (await import("../pages/pdfPages")).pdfPages(source)
      : await imagePages(source);

  const shrink = async (
    number: number,
    maxBytes: number,
    pixels = READING_PIXELS,
  ): Promise<Bytes> => {
    const jpeg = await encodeImage(
      await draw(number, pixels),
      "jpeg",
      READING_QUALITY,
    );
    return jpeg.length <= maxBytes
      ? jpeg
      : shrink(number, maxBytes, pixels / 2);
  };

  return {
    pageCount,
    shrink,
    markOwnText,
    cut: async (numbers: number[], maxBytes: number) => {
      const part = await cut(numbers);
      return part && part.length <= maxBytes ? part : null;
    },
    show: async (number: number, pixels: number, rotation: Rotation) => {
      const page = await draw(number, pixels);
      const upright = rotation
        ? orient(page, EXIF_ORIENTATIONS[rotation])
        : page;
      const { width, height } = upright;
      return { uri: await toDataUri(upright, "image/jpeg"), width, height };
    },
  };
};
