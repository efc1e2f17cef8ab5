import type { Picture } from "@right-click/common/export/pdf/picturePage";
import clamp from "lodash/clamp.js";
import { toImage } from "@/clean/pixels";
import type { Raster } from "@/pixels/raster";

const JPEG_QUALITIES = [65, 45, 30];

/** A busy page steps down in quality until it takes no more than `budget` bytes. */
export const encodeJpeg = async (
  page: Raster,
  budget: number,
): Promise<Picture> => {
  let bytes = Buffer.alloc(0);
  for (const quality of JPEG_QUALITIES) {
    bytes = await toImage(page)
      .jpeg({ quality, quantisationTable: 3 })
      .toBuffer();
    if (bytes.length <= budget) break;
  }
  return { format: "jpeg", bytes };
};

/** The greys at which print steps from one of its four shades to the next. They lie high, to keep hairlines. */
const STEPS = [125, 188, 231];
const SHADES = Uint8Array.from(
  { length: 256 },
  (_, grey) => 85 * STEPS.filter((step) => grey > step).length,
);
/** Print in four shades needs this height in pixels, and gains little past that. */
const TEXT_PIXELS = { least: 18, ample: 24 };
/** The page may have small print too, so only the budget shrinks it further. */
const LEAST_FREE_SCALE = 2 / 3;
/** Its bytes grow as this power of its resolution. */
const GROWTH = 1.35;

const inFourShades = async (page: Raster, scale: number) => {
  const { data, info } = await toImage(page)
    .resize(Math.ceil(page.width * Math.min(1, scale)))
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (let at = 0; at < data.length; at++) data[at] = SHADES[data[at]];
  return toImage({ ...info, channels: 1, data })
    .png({ colours: 4, palette: false, compressionLevel: 8 })
    .toBuffer();
};

/** Codes grey print in two bits, at the finest resolution that takes about `budget` bytes, if that leaves it legible. */
export const encodeGreyPrint = async (
  page: Raster,
  textHeight: number,
  budget: number,
) => {
  const scale = clamp(TEXT_PIXELS.ample / textHeight, LEAST_FREE_SCALE, 1);
  const ample = await inFourShades(page, scale);
  const fitting = Math.max(
    TEXT_PIXELS.least / textHeight,
    scale * (budget / ample.length) ** (1 / GROWTH),
  );
  const bytes = fitting < scale ? await inFourShades(page, fitting) : ample;
  return { format: "png" as const, bytes };
};
