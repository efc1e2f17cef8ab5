import encode, { init } from "@jsquash/png/encode";
import files from "folder:@jsquash/png/codec/pkg?wasm$";

/** For a photo, as small as a browser's PNG and much sooner done. */
export const hastyPng = async (pixels: ImageData) => {
  await init(files["squoosh_png_bg.wasm"]);
  return new Uint8Array(await encode(pixels));
};
