import sharp from "sharp";
import { type Area, DETECTOR_STRIDE } from "@/ocr/paddle/detect/tiles";
import { runNetwork } from "@/ocr/paddle/network/runNetwork";
import type { Raster } from "@/pixels/raster";

/** Context around a tile, so that a line on its edge is still seen whole. */
const OVERLAP = 32;

/** ImageNet's statistics, in the blue, green, red order of the input. */
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];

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

/** `[3, height, width]`; the last row and column repeat to fill the stride. */
const toInput = (pixels: Uint8Array, area: Area) => {
  const channels = pixels.length / (area.width * area.height);
  const [width, height] = [toStride(area.width), toStride(area.height)];
  const input = new Float32Array(3 * height * width);
  for (let plane = 0; plane < 3; plane++) {
    const channel = channels === 1 ? 0 : 2 - plane;
    const gain = 1 / 255 / DEVIATION[plane];
    const offset = MEAN[plane] / DEVIATION[plane];
    for (let y = 0; y < height; y++) {
      const from =
        Math.min(y, area.height - 1) * area.width * channels + channel;
      const to = (plane * height + y) * width;
      for (let x = 0; x < area.width; x++) {
        input[to + x] = pixels[from + x * channels] * gain - offset;
      }
      input.fill(input[to + area.width - 1], to + area.width, to + width);
    }
  }
  return { input, width, height };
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
  const pixels = await sharp(page.data, { raw: page, limitInputPixels: false })
    .resize(map.width, map.height, { fit: "fill", kernel: "cubic" })
    .extract(seen)
    .toColourspace(page.channels === 1 ? "b-w" : "srgb")
    .raw()
    .toBuffer();
  const { input, width, height } = toInput(pixels, seen);
  const values = await runNetwork(
    { folder: model, kind: "detector" },
    input,
    height,
    width,
  );
  for (let y = tile.top; y < tile.top + tile.height; y++) {
    const from = (y - seen.top) * width - seen.left;
    for (let x = tile.left; x < tile.left + tile.width; x++) {
      map.data[y * map.width + x] = values[from + x] * 255;
    }
  }
};
