import type { ByteSource } from "../bytes";
import { findCodes } from "../codes/findCodes";
import { pixelsOf, redraw } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { fitWithin } from "../image/geometry";

/** At full size, a photo of a screen shows its pixels, which hide a code. */
const SEARCH_SIDE = 1600;

/** The codes in a photo. */
export const readCodes = async ({ source }: { source: ByteSource }) => {
  const photo = await decodeImage(source);
  return findCodes(
    pixelsOf(redraw(photo, fitWithin(photo, SEARCH_SIDE), "white")),
  );
};
