import memoize from "lodash/memoize.js";
import sharp from "sharp";
import { type Area, DETECTOR_STRIDE } from "@/ocr/paddle/detect/tiles";
import { adaptDetector } from "@/ocr/paddle/network/adaptDetector";
import { openNetwork } from "@/ocr/paddle/network/openNetwork";
import type { Raster } from "@/pixels/raster";

/** Context around a tile, so that a line on its edge is still seen whole. */
const OVERLAP = 32;

const detectorIn = memoize((folder: string) =>
  openNetwork<Uint8Array>(folder, adaptDetector, { hasArena: true }),
);

const toStride = (side: number) =>
  Math.ceil(side / DETECTOR_STRIDE) * DETECTOR_STRIDE;

const withOverlap = (tile: Area, map: Raster): Area => {
  const left = Math.max(0, tile.left - OVERLAP);
  const top = Math.max(0, tile.top - OVERLAP);
  return {
    left,
    top,
    width: Math.min(map.width, tile.left + tile.width + OVERLAP) - left,
    height: Math.min(map.height, tile.top + tile.height + OVERLAP) - top,
  };
};

/**
 * Fills one tile of `map`, a scaled copy of the page, with how likely (0 to
 * 255) each pixel is to lie on the spine of a line of text.
 */
export const markText = async (job: {
  model: string;
  page: Raster;
  map: Raster;
  tile: Area;
}) => {
  const { model, page, map, tile } = job;
  const seen = withOverlap(tile, map);
  const [width, height] = [toStride(seen.width), toStride(seen.height)];
  const pixels = await sharp(page.data, { raw: page, limitInputPixels: false })
    .resize(map.width, map.height, { fit: "fill", kernel: "cubic" })
    .extract(seen)
    .extend({
      right: width - seen.width,
      bottom: height - seen.height,
      extendWith: "copy",
    })
    .toColourspace(page.channels === 1 ? "b-w" : "srgb")
    .raw()
    .toBuffer();
  const detect = await detectorIn(model);
  const marks = await detect(pixels, [height, width, page.channels]);
  for (let y = tile.top; y < tile.top + tile.height; y++) {
    const from = (y - seen.top) * width + tile.left - seen.left;
    map.data.set(
      marks.subarray(from, from + tile.width),
      y * map.width + tile.left,
    );
  }
};
