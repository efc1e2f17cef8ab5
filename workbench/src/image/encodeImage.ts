import { encode as toBmp } from "fast-bmp";

import { type Bytes, saveBytes, type SaveOutput } from "../bytes";
import { encodeCanvas, fillBehind, hasTransparency, pixelsOf } from "./canvas";
import { firstChannels } from "./encode/channels";
import { encodeGif } from "./encode/encodeGif";
import { encodeTiff } from "./encode/encodeTiff";
import { EXTENSIONS, type ImageFormat } from "./formats";
import { sniffFormat } from "./sniffFormat";

type Encode = (canvas: OffscreenCanvas, quality: number) => Promise<Bytes>;

/** High enough that saving an edited photo again does not show. */
const DEFAULT_QUALITY = 92;

/** The kind of BMP that every reader knows. */
const PLAIN_RGB = { channels: 3, components: 3, bitsPerPixel: 24 };

const ENCODERS: Record<ImageFormat, Encode> = {
  png: (canvas) => encodeCanvas(canvas, { type: "image/png" }),
  jpeg: (canvas, quality) =>
    encodeCanvas(fillBehind(canvas), {
      type: "image/jpeg",
      quality: quality / 100,
    }),
  bmp: async (canvas) => {
    const { width, height } = canvas;
    const data = firstChannels(pixelsOf(fillBehind(canvas)), 3);
    return toBmp({ data, width, height, ...PLAIN_RGB }) as Bytes;
  },
  tiff: async (canvas) => encodeTiff(pixelsOf(canvas)),
  gif: encodeGif,
};

/** Where the format has no transparency, this paints the canvas's white. */
export const encodeImage = (
  canvas: OffscreenCanvas,
  format: ImageFormat,
  quality = DEFAULT_QUALITY,
) => ENCODERS[format](canvas, quality);

/** The source's own format, or the nearest where that cannot be written. */
export const formatLike = (source: Bytes, canvas: OffscreenCanvas) => {
  const format = sniffFormat(source) ?? "";
  if (format in EXTENSIONS) return format as ImageFormat;
  return hasTransparency(pixelsOf(canvas)) ? "png" : "jpeg";
};

export const saveImage = async (
  save: SaveOutput,
  suffix: string,
  canvas: OffscreenCanvas,
  format: ImageFormat,
  quality?: number,
) =>
  saveBytes(
    save,
    suffix + EXTENSIONS[format],
    await encodeImage(canvas, format, quality),
  );
