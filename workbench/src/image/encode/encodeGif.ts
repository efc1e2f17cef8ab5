import { applyPalette, GIFEncoder, quantize } from "gifenc";

import { fillBehind, hasTransparency, pixelsOf } from "../canvas";

/** This many pixels choose a palette as well as all of a photo's do. */
const SAMPLE_SIZE = 250_000;

const sample = ({ data }: ImageData) => {
  const pixels = new Uint32Array(data.buffer);
  // An odd step does not keep landing in the same columns.
  const step = Math.floor(pixels.length / SAMPLE_SIZE) | 1;
  const chosen = Uint32Array.from(
    { length: Math.ceil(pixels.length / step) },
    (_, index) => pixels[index * step],
  );
  return new Uint8ClampedArray(chosen.buffer);
};

/** A GIF's pixel is clear or solid, so one that is in between lies on white. */
export const encodeGif = (canvas: OffscreenCanvas) => {
  const original = pixelsOf(canvas);
  const transparent = hasTransparency(original);
  const solid = transparent ? pixelsOf(fillBehind(canvas)) : original;
  const palette = quantize(sample(solid), transparent ? 255 : 256);
  const indexes = applyPalette(solid.data, palette);
  const transparentIndex = palette.length;
  if (transparent) {
    palette.push([255, 255, 255]);
    for (let at = 0; at < indexes.length; at++) {
      if (original.data[at * 4 + 3] < 128) indexes[at] = transparentIndex;
    }
  }
  const gif = GIFEncoder();
  gif.writeFrame(indexes, canvas.width, canvas.height, {
    palette,
    ...(transparent && { transparent, transparentIndex }),
  });
  gif.finish();
  return gif.bytes();
};
