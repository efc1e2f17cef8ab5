import sharp, { type Metadata } from "sharp";
import { ApiError } from "@/apiError";

/** Several pictures this large, decoded at once, would pass the memory limit. */
const HUGE_PIXELS = 64_000_000;
/** A progressive JPEG is held whole while it decodes, at two bytes a sample. */
const MAX_PROGRESSIVE_SAMPLES = 400_000_000;

/** Whether an image must have the server's memory to itself. A BMP that large is past the file limit. */
export const isHugeImage = async (bytes: Uint8Array) => {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    // Its damage is named when its page is loaded.
    .catch(() => ({ width: 0, height: 0 }));
  return width * height > HUGE_PIXELS;
};

export const checkProgressiveSize = (image: Metadata) => {
  if (image.format !== "jpeg" || !image.isProgressive) return;
  const isColourHalved = image.chromaSubsampling === "4:2:0";
  const samples = image.channels / (isColourHalved ? 2 : 1);
  const mostPixels = MAX_PROGRESSIVE_SAMPLES / samples;
  if (image.width * image.height <= mostPixels) return;
  throw new ApiError(
    "page_too_large",
    `A progressive JPEG with full-resolution colour may have ${Math.floor(mostPixels / 1e6)} megapixels, and this one is ${image.width} × ${image.height}. Save it as a baseline JPEG.`,
  );
};
