import sharp from "sharp";
import { ApiError } from "@/apiError";
import { maskSide } from "@/cutout/mask";
import { formatOf } from "@/documents/format";
import { type OpenImage, withImage } from "@/documents/image/openImage";
import type { Size } from "@/documents/source";

const withFirstImage = async <Result>(
  bytes: Uint8Array,
  use: (opened: OpenImage) => Promise<Result>,
) => {
  const format = await formatOf(bytes);
  if (format === "PDF") {
    throw new ApiError(
      "unsupported_type",
      "This is a PDF. A background can be removed only from an image.",
    );
  }
  return withImage({ bytes, format, index: 0 }, use);
};

const squeezeForMask = (bytes: Uint8Array) =>
  withFirstImage(bytes, ({ image }) =>
    image
      .flatten({ background: "white" })
      .resize(maskSide, maskSide, { fit: "fill" })
      .toColourspace("srgb")
      .raw()
      .toBuffer(),
  );

/** The mask as a picture's transparency. As a PNG it is small at any size. */
const toStencil = (mask: Uint8Array, { width, height }: Size) => {
  const greyAndAlpha = new Uint8Array(mask.length * 2);
  mask.forEach((opacity, pixel) => (greyAndAlpha[pixel * 2 + 1] = opacity));
  const raw = { width: maskSide, height: maskSide, channels: 2 } as const;
  return sharp(greyAndAlpha, { raw })
    .resize(width, height, { fit: "fill", kernel: "linear" })
    .toColourspace("b-w")
    .png({ compressionLevel: 1 })
    .toBuffer();
};

/** Compositing keeps the source's own transparency, and blanks what it hides. */
const applyMask = ({ bytes, mask }: { bytes: Uint8Array; mask: Uint8Array }) =>
  withFirstImage(bytes, async ({ image, width, height }) => {
    const input = await toStencil(mask, { width, height });
    return image
      .resize(width, height, { fit: "fill" })
      .toColourspace("srgb")
      .composite([{ input, blend: "dest-in", limitInputPixels: false }])
      .png({ compressionLevel: 3, adaptiveFiltering: true })
      .toBuffer();
  });

export const cutoutTasks = { squeezeForMask, applyMask };
