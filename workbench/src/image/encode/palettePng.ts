import {
  DitherMethod,
  ImageMagick,
  MagickFormat,
  MagickReadSettings,
  QuantizeSettings,
} from "@imagemagick/magick-wasm";

import { pixelsOf } from "../canvas";
import { magickLoaded } from "../magick";

/** A PNG of at most 256 colours, which may be partly transparent. */
export const palettePng = async (canvas: OffscreenCanvas) => {
  await magickLoaded;
  const { data, width, height } = pixelsOf(canvas);
  const format = MagickFormat.Rgba;
  const raw = new MagickReadSettings({ format, width, height, depth: 8 });
  return ImageMagick.read(new Uint8Array(data.buffer), raw, (image) => {
    // Dithering would make the file larger again.
    const palette = { colors: 256, ditherMethod: DitherMethod.No };
    image.quantize(Object.assign(new QuantizeSettings(), palette));
    image.strip();
    return image.write(MagickFormat.Png, (bytes) => bytes.slice());
  });
};
