import range from "lodash/range.js";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import { sampleRibbon } from "@/ocr/sampleRibbon";
import type { Plane } from "@/ink/inkMask";
import type { Raster } from "@/pixels/raster";

export const LINE_HEIGHT = 48;
/** Light is evened out in stretches of this many pixels. */
const STRETCH = 2 * LINE_HEIGHT;

/** The share of a stretch's pixels that are darker than its ink, and than its paper. */
const SHARE_DARKER = { ink: 0.01, paper: 0.65 };
/** Grain on blank paper has less contrast than this, and is not stretched to black. */
const LEAST_CONTRAST = 8;
const FAINT_INK = 215;
/** In pixels, on each side. */
const RULE_BLUR = 2;

const greyOf = (planes: Uint8Array, size: number) => {
  if (planes.length === size) return planes;
  const grey = new Uint8Array(size);
  for (let at = 0; at < size; at++)
    grey[at] =
      0.114 * planes[at] +
      0.587 * planes[size + at] +
      0.299 * planes[2 * size + at];
  return grey;
};

/** Gives the brightness that a share of the pixels between two columns lie below. */
const levelsOf = ({ data, width, height }: Plane, from: number, to: number) => {
  const counts = new Uint32Array(256);
  for (let y = 0; y < height; y++)
    for (let x = from; x < to; x++) counts[data[y * width + x]] += 1;
  return (share: number) => {
    let left = share * (to - from) * height;
    return counts.findIndex((count) => (left -= count) < 0);
  };
};

/** No letter is as tall as its ribbon, so what is must be a table's rule, which would be read as a mark. */
const eraseUprights = ({ data, width, height }: Plane) => {
  const isRule = (x: number) => {
    let y = 0;
    while (y < height && data[y * width + x] < FAINT_INK) y++;
    return y === height;
  };
  for (const x of range(width).filter(isRule))
    for (let row = 0; row < data.length; row += width)
      data.fill(
        255,
        row + Math.max(0, x - RULE_BLUR),
        row + Math.min(width, x + RULE_BLUR + 1),
      );
};

/** A ribbon as Tesseract was taught to expect it: straight, black on white. */
export const lineImage = (page: Raster, ribbon: Ribbon): Plane => {
  const height = LINE_HEIGHT;
  const width = Math.max(height, Math.round(aspectOf(ribbon) * height));
  const data = greyOf(
    sampleRibbon(page, ribbon, height, width),
    width * height,
  );
  const line = { data, width, height };

  const overall = levelsOf(line, 0, width);
  const isLightOnDark =
    overall(0.98) - overall(0.5) > overall(0.5) - overall(0.02);
  if (isLightOnDark) data.forEach((value, at) => (data[at] = 255 - value));

  const contrast = overall(0.98) - overall(0.02);
  const stops = Array.from(
    { length: Math.ceil(width / STRETCH) + 1 },
    (_, stop) => {
      const level = levelsOf(
        line,
        Math.max(0, (stop - 1) * STRETCH),
        Math.min(width, (stop + 1) * STRETCH),
      );
      const paper = level(SHARE_DARKER.paper);
      return {
        paper,
        ink: Math.min(
          level(SHARE_DARKER.ink),
          paper - Math.max(LEAST_CONTRAST, contrast / 2),
        ),
      };
    },
  );
  for (let x = 0; x < width; x++) {
    const [before, after] = stops.slice(Math.floor(x / STRETCH));
    const share = (x % STRETCH) / STRETCH;
    const paper = before.paper + (after.paper - before.paper) * share;
    const ink = before.ink + (after.ink - before.ink) * share;
    for (let at = x; at < data.length; at += width)
      data[at] =
        255 * Math.max(0, Math.min(1, (data[at] - ink) / (paper - ink)));
  }
  eraseUprights(line);
  return line;
};
