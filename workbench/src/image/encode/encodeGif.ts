import { applyPalette, GIFEncoder, quantize } from "gifenc";

import { hasTransparency, pixelsOf } from "../canvas";

const PALETTE_SIZE = 256;
/** ImageMagick dithers this many pixels in about half a second. */
const MOST_DITHERED = 2_000_000;
/** This many pixels choose a palette as well as all of a photo's do. */
const SAMPLE_SIZE = 100_000;

const sampleOf = ({ data }: ImageData) => {
  const pixels = new Uint32Array(data.buffer);
  // An odd step does not keep landing in the same columns.
  const step = Math.floor(pixels.length / SAMPLE_SIZE) | 1;
  const chosen = new Uint32Array(pixels.length / step).map(
    (_, at) => pixels[at * step],
  );
  return new Uint8ClampedArray(chosen.buffer);
};

/** gifenc is fast but merges close shades, so it serves only where it still fills the palette. */
const encodePhoto = (pixels: ImageData) => {
  if (hasTransparency(pixels)) return undefined;
  const palette = quantize(sampleOf(pixels), PALETTE_SIZE);
  if (palette.length < PALETTE_SIZE) return undefined;
  const { data, width, height } = pixels;
  const gif = GIFEncoder();
  gif.writeFrame(applyPalette(data, palette), width, height, { palette });
  gif.finish();
  return gif.bytes();
};

export const encodeGif = async (canvas: OffscreenCanvas) =>
  (canvas.width * canvas.height > MOST_DITHERED &&
    encodePhoto(pixelsOf(canvas))) ||
  (await import("./withMagick")).ditheredGif(canvas);
