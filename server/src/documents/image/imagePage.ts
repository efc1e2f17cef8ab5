import type { Sharp } from "sharp";
import { scale } from "transformation-matrix";
import { flatten } from "@/documents/image/flatten";
import {
  type ImagePage,
  type OpenImage,
  withImage,
} from "@/documents/image/openImage";
import {
  AMPLE_PIXELS,
  type Picture,
  shrinkFactor,
  type Size,
} from "@/documents/source";
import { createRaster, type Raster } from "@/pixels/raster";

const pixelsOf = (
  image: Sharp,
  { width, height, channels }: Omit<Raster, "data">,
) =>
  image
    .resize(width, height, { fit: "fill" })
    .toColourspace(channels === 1 ? "b-w" : "srgb")
    .raw()
    .toBuffer();

/** Decodes an opaque image to the given size. */
export const toRaster = async (image: Sharp, shape: Omit<Raster, "data">) => {
  const raster = createRaster(shape.width, shape.height, shape.channels);
  raster.data.set(await pixelsOf(image, shape));
  return raster;
};

const decode = async ({
  image,
  isGrey,
  hasAlpha,
  ...size
}: OpenImage): Promise<Raster> => {
  const factor = shrinkFactor(size);
  const width = Math.round(size.width * factor);
  const height = Math.round(size.height * factor);
  const isHuge = size.width * size.height > AMPLE_PIXELS;
  if (!hasAlpha)
    return toRaster(image, {
      width,
      height,
      channels: isGrey || isHuge ? 1 : 3,
    });
  return flatten(await pixelsOf(image, { width, height, channels: 3 }), {
    width,
    height,
  });
};

export const loadImagePage = (
  page: ImagePage,
): Promise<Size & { picture: Picture }> =>
  withImage(page, async (opened) => {
    const { width, height } = opened;
    const raster = await decode(opened);
    const toPage = scale(width / raster.width, height / raster.height);
    return { width, height, picture: { raster, toPage } };
  });
