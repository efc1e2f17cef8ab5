import type { Picture } from "@right-click/common/export/pdf/picturePage";
import { quantileWhere } from "@right-click/common/scan/plane";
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

/** Any darker grey is ink. It lies high, to keep hairlines. */
const PALEST_INK = 232;
/** Black and dark grey end at these shares of the ink, within limits. That keeps heavy type open and light type whole. */
const STEPS = [
  { share: 0.4, darkest: 60, lightest: 135 },
  { share: 0.7, darkest: 145, lightest: 195 },
];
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
  const steps = STEPS.map(({ share, darkest, lightest }) =>
    clamp(
      quantileWhere(data, share, (at) => data[at] <= PALEST_INK),
      darkest,
      lightest,
    ),
  );
  const shades = new Uint8Array(256).map(
    (_, grey) =>
      85 * [...steps, PALEST_INK].filter((step) => grey > step).length,
  );
  for (let at = 0; at < data.length; at++) data[at] = shades[data[at]];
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
