import type { Rotation } from "@right-click/common/page/words";

import type { Bytes } from "../bytes";
import { pixelsOf, toDataUri } from "../image/canvas";
import { encodeImage } from "../image/encodeImage";
import { openPages, turned } from "../pages/openPages";
import type { PdfSource } from "../pdf/unlock";

/** More than an A4 page holds at 350 dpi. */
const READING_PIXELS = 12_000_000;
const READING_QUALITY = 85;
/** Enough for a barcode's bars on an A4 page. */
const CODE_PIXELS = 5_000_000;

/** Holds a PDF or an image open, to show its pages or send them to be read. */
export const openPagedFile = async ({ source }: { source: PdfSource }) => {
  const { draw, cut, ...pages } = await openPages(source);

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
    ...pages,
    shrink,
    findCodes: async (number: number) => {
      const { findCodes } = await import("../codes/findCodes");
      return findCodes(pixelsOf(await draw(number, CODE_PIXELS)));
    },
    cut: async (numbers: number[], maxBytes: number) => {
      const part = await cut(numbers);
      return part && part.length <= maxBytes ? part : null;
    },
    show: async (number: number, pixels: number, rotation: Rotation) => {
      const upright = turned(await draw(number, pixels), rotation);
      const { width, height } = upright;
      return { uri: await toDataUri(upright, "image/jpeg"), width, height };
    },
  };
};
