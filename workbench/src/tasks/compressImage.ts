import { type ByteSource, saveBytes, type SaveOutput } from "../bytes";
import { WorkbenchError } from "../errors";
import { readWhole } from "../image/assertWhole";
import { hasTransparency, pixelsOf, redraw } from "../image/canvas";
import { decodePages } from "../image/decodeImage";
import { encodeImage } from "../image/encodeImage";
import { EXTENSIONS } from "../image/formats";
import { isAnimated } from "../image/isAnimated";
import { sniffFormat } from "../image/sniffFormat";

type Input = { source: ByteSource; save: SaveOutput };

const JPEG_QUALITY = 70;

/** A photo becomes a JPEG; flat or see-through art, a PNG with a palette. */
const shrink = async (canvas: OffscreenCanvas, source: Uint8Array) => {
  if (!hasTransparency(pixelsOf(canvas))) {
    const bytes = await encodeImage(canvas, "jpeg", JPEG_QUALITY);
    const isFlatArt =
      bytes.length >= source.length && sniffFormat(source) === "png";
    if (!isFlatArt) return { bytes, extension: EXTENSIONS.jpeg };
  }
  const { palettePng } = await import("../image/encode/withMagick");
  return { bytes: await palettePng(canvas), extension: EXTENSIONS.png };
};

export const compressImage = async ({ source, save }: Input) => {
  const original = await readWhole(source);
  if (isAnimated(original))
    throw new WorkbenchError("animated", { name: source.name });
  const pages = [];
  for await (const page of decodePages(source.name, original)) {
    pages.push(await shrink(redraw(page), original));
  }
  const size = pages.reduce((sum, { bytes }) => sum + bytes.length, 0);
  if (size >= original.length) {
    throw new WorkbenchError("alreadySmall", { name: source.name });
  }
  for (const { bytes, extension } of pages) {
    await saveBytes(save, extension, bytes);
  }
};
