import UPNG from "@pdf-lib/upng";

import { pixelsOf } from "../canvas";

/**
 * A PNG with only the channels and depth that its pixels need, where a canvas
 * always writes 32 bits. Giving `colours` reduces it to a palette of so many.
 */
export const compactPng = (canvas: OffscreenCanvas, colours = 0) => {
  const { data, width, height } = pixelsOf(canvas);
  return new Uint8Array(UPNG.encode([data.buffer], width, height, colours));
};
