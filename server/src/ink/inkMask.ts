import sharp from "sharp";
import type { Raster } from "@/pixels/raster";

/** One byte a pixel. */
export type Plane = Pick<Raster, "width" | "height" | "data">;

/** Paper is the median of this many cells each way, a few lines of text in all. */
const PAPER_CELLS = 15;
/** Ink is judged against the strongest mark within this many cells. */
const INK_REACH = 2;
const MIN_CONTRAST = 24;
const INK_SHARE = 0.42;

/** The brightness behind the text in each cell, whatever light falls on it. */
const paperOf = (
  { data, width, height }: Plane,
  cell: number,
  columns: number,
  rows: number,
) => {
  const samples = new Uint8Array(columns * rows);
  for (let row = 0; row < rows; row++)
    for (let column = 0; column < columns; column++) {
      // Staggered, so that no rule or row of letters is sampled all along.
      const x = Math.min(width - 1, column * cell + (row % cell));
      const y = Math.min(height - 1, row * cell + (column % cell));
      samples[row * columns + column] = data[y * width + x];
    }
  return sharp(samples, { raw: { width: columns, height: rows, channels: 1 } })
    .median(Math.min(PAPER_CELLS, columns, rows))
    .toColourspace("b-w")
    .raw()
    .toBuffer();
};

/**
 * Marks ink with 1: dark on light paper and light on dark, side by side if the
 * page has both. `reach`, in pixels, must be well over the thickest stroke.
 */
export const inkMask = async (grey: Plane, reach: number): Promise<Plane> => {
  const { data, width, height } = grey;
  const cell = Math.max(2, Math.round(reach / PAPER_CELLS));
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  const paper = await paperOf(grey, cell, columns, rows);
  const columnOf = Uint32Array.from({ length: width }, (_, x) => x / cell);

  const darkest = new Uint8Array(paper.length).fill(255);
  const lightest = new Uint8Array(paper.length);
  for (let y = 0, pixel = 0; y < height; y++) {
    const rowStart = Math.floor(y / cell) * columns;
    for (let x = 0; x < width; x++, pixel++) {
      const at = rowStart + columnOf[x];
      if (data[pixel] < darkest[at]) darkest[at] = data[pixel];
      if (data[pixel] > lightest[at]) lightest[at] = data[pixel];
    }
  }

  const inkBelow = new Uint8Array(paper.length);
  const inkAbove = new Uint8Array(paper.length).fill(255);
  for (let row = 0, at = 0; row < rows; row++)
    for (let column = 0; column < columns; column++, at++) {
      let [dark, light] = [0, 0];
      for (
        let y = Math.max(0, row - INK_REACH);
        y <= Math.min(rows - 1, row + INK_REACH);
        y++
      )
        for (
          let x = Math.max(0, column - INK_REACH);
          x <= Math.min(columns - 1, column + INK_REACH);
          x++
        ) {
          const near = y * columns + x;
          dark = Math.max(
            dark,
            Math.min(paper[at], paper[near]) - darkest[near],
          );
          light = Math.max(
            light,
            lightest[near] - Math.max(paper[at], paper[near]),
          );
        }
      if (Math.max(dark, light) < MIN_CONTRAST) continue;
      if (dark >= light) inkBelow[at] = paper[at] - dark * INK_SHARE;
      else inkAbove[at] = paper[at] + light * INK_SHARE;
    }

  const mask = new Uint8Array(data.length);
  for (let y = 0, pixel = 0; y < height; y++) {
    const rowStart = Math.floor(y / cell) * columns;
    for (let x = 0; x < width; x++, pixel++) {
      const at = rowStart + columnOf[x];
      if (data[pixel] < inkBelow[at] || data[pixel] > inkAbove[at])
        mask[pixel] = 1;
    }
  }
  return { data: mask, width, height };
};
