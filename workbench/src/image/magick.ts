import { initializeImageMagick } from "@imagemagick/magick-wasm";
import packed from "gzip:@imagemagick/magick-wasm/dist/x86/magick.wasm";

const wasm = new Response(
  new Blob([packed]).stream().pipeThrough(new DecompressionStream("gzip")),
);

/** ImageMagick is large, so only modules that load on demand may import this. */
export const magickLoaded = wasm
  .arrayBuffer()
  .then((bytes) => initializeImageMagick(new Uint8Array(bytes)));
