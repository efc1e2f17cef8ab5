import UTIF, { type IFD } from "utif2";

import { hasTransparency } from "../canvas";
import { TAGS } from "../decode/tiffPixels";

/** Room for the tags, which come first. */
const PIXELS_OFFSET = 512;

/** Baseline and uncompressed, with an alpha channel only if one is needed. */
export const encodeTiff = (pixels: ImageData) => {
  const { data, width, height } = pixels;
  const samples = hasTransparency(pixels) ? 4 : 3;
  const length = width * height * samples;
  const tags = {
    [TAGS.width]: [width],
    [TAGS.height]: [height],
    [TAGS.bitsPerSample]: Array<number>(samples).fill(8),
    [TAGS.compression]: [1],
    [TAGS.photometric]: [2],
    [TAGS.stripOffsets]: [PIXELS_OFFSET],
    [TAGS.samplesPerPixel]: [samples],
    [TAGS.rowsPerStrip]: [height],
    [TAGS.stripByteCounts]: [length],
    ...(samples === 4 && { [TAGS.extraSamples]: [2] }),
  };
  const bytes = new Uint8Array(PIXELS_OFFSET + length);
  bytes.set(new Uint8Array(UTIF.encode([tags as IFD])));
  for (let from = 0, to = PIXELS_OFFSET; from < data.length; from += 4) {
    for (let at = from; at < from + samples; at++) bytes[to++] = data[at];
  }
  return bytes;
};
