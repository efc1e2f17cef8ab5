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

const toRaster = async ({
  image,
  isGrey,
  hasAlpha,
  ...size
}: OpenImage): Promise<Raster> => {
  const factor = shrinkFactor(size);
  const width = Math.round(size.width * factor);
  const height = Math.round(size.height * factor);
  const isHuge = size.width * size.height > AMPLE_PIXELS;
  const channels = (isGrey || isHuge) && !hasAlpha ? 1 : 3;
  const data = await image
    .resize(width, height, { fit: "fill" })
    .toColourspace(channels === 1 ? "b-w" : "srgb")
    .raw()
    .toBuffer();
  if (hasAlpha) return flatten({ width, height, channels, data });
  const raster = createRaster(width, height, channels);
  raster.data.set(data);
  return raster;
};

export const loadImagePage = (
  page: ImagePage,
): Promise<Size & { picture: Picture }> =>
  withImage(page, async (opened) => {
    const { width, height } = opened;
    const raster = await toRaster(opened);
    const toPage = scale(width / raster.width, height / raster.height);
    return { width, height, picture: { raster, toPage } };
  });
