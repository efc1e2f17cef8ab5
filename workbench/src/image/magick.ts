import {
  type IMagickImage,
  initializeImageMagick,
} from "@imagemagick/magick-wasm";
import packed from "gzip:@imagemagick/magick-wasm/dist/x86/magick.wasm";

import type { Bytes } from "../bytes";

const wasm = new Response(
  new Blob([packed]).stream().pipeThrough(new DecompressionStream("gzip")),
);

/** ImageMagick is large, so only modules that load on demand may import this. */
export const magickLoaded = wasm
  .arrayBuffer()
  .then((bytes) => initializeImageMagick(new Uint8Array(bytes)));

export const pixelsOfImage = (image: IMagickImage) => {
  const { width, height } = image;
  const { buffer } = image.getPixels((pixels) =>
    pixels.toByteArray(0, 0, width, height, "RGBA"),
  ) as Bytes;
  return new ImageData(new Uint8ClampedArray(buffer), width, height);
};
