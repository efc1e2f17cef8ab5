import type { Raster } from "@/pixels/raster";

/** One byte a pixel. */
export type Plane = Pick<Raster, "width" | "height" | "data">;

/** `paper` is the brightness behind the ink, in squares of `cell` pixels. */
export type InkMask = Plane & { paper: Plane; cell: number };

/** Paper is the median of this many cells each way, a few lines of text in all. */
const PAPER_CELLS = 15;
/** Ink is judged against the strongest mark within this many cells. */
const INK_REACH = 2;
const MIN_CONTRAST = 24;
const INK_SHARE = 0.42;

/** The median within `reach` of each pixel, by a histogram that slides along each row. */
const medianOf = ({ data, width, height }: Plane, reach: number) => {
  const medians = new Uint8Array(data.length);
  const counts = new Int32Array(256);
  for (let y = 0; y < height; y++) {
    const first = Math.max(0, y - reach) * width;
    const end = Math.min(height, y + reach + 1) * width;
    let [median, below, total] = [0, 0, 0];
    counts.fill(0);
    for (let x = -reach; x < width; x++) {
      if (x + reach < width)
        for (let at = first + x + reach; at < end; at += width, total++) {
          counts[data[at]]++;
          below += (data[at] - median) >>> 31;
        }
      if (x > reach)
        for (let at = first + x - reach - 1; at < end; at += width, total--) {
          counts[data[at]]--;
          below -= (data[at] - median) >>> 31;
        }
      while (below > total >> 1) below -= counts[--median];
      while (below + counts[median] <= total >> 1) below += counts[median++];
      if (x >= 0) medians[y * width + x] = median;
    }
  }
  return medians;
};

/** The brightness behind the text in each cell, whatever light falls on it. */
const paperOf = (
  { data, width, height }: Plane,
  cell: number,
  columns: number,
  rows: number,
  paperCells: number,
) => {
  const samples = new Uint8Array(columns * rows);
  for (let row = 0; row < rows; row++)
    for (let column = 0; column < columns; column++) {
      // Staggered, so that no rule or row of letters is sampled all along.
      const x = Math.min(width - 1, column * cell + (row % cell));
      const y = Math.min(height - 1, row * cell + (column % cell));
      samples[row * columns + column] = data[y * width + x];
    }
  return medianOf(
    { data: samples, width: columns, height: rows },
    paperCells >> 1,
  );
};

const extremesOf = (
  { data, width, height }: Plane,
  cell: number,
  columns: number,
  rows: number,
) => {
  const darkest = new Uint8Array(columns * rows).fill(255);
  const lightest = new Uint8Array(columns * rows);
  for (let y = 0, pixel = 0; y < height; y++) {
    const rowEnd = pixel + width;
    for (let at = Math.floor(y / cell) * columns; pixel < rowEnd; at++) {
      let dark = darkest[at];
      let light = lightest[at];
      for (const end = Math.min(rowEnd, pixel + cell); pixel < end; pixel++) {
        const value = data[pixel];
        if (value < dark) dark = value;
        if (value > light) light = value;
      }
      darkest[at] = dark;
      lightest[at] = light;
    }
  }
  return { darkest, lightest };
};

const markCell = (
  grey: Uint8Array,
  mask: Uint8Array,
  start: number,
  end: number,
  width: number,
  span: number,
  below: number,
  above: number,
) => {
  for (let first = start; first < end; first += width)
    for (let pixel = first; pixel < first + span; pixel++)
      mask[pixel] = ((grey[pixel] - below) | (above - grey[pixel])) >>> 31;
};

/**
 * Marks ink with 1: dark on light paper and light on dark, side by side if the
 * page has both. `reach`, in pixels, must be well over the thickest stroke.
 */
export const inkMask = (
  grey: Plane,
  reach: number,
  paperCells = PAPER_CELLS,
): InkMask => {
  const { data, width, height } = grey;
  const cell = Math.max(2, Math.round(reach / paperCells)) | 0;
  const columns = Math.ceil(width / cell) | 0;
  const rows = Math.ceil(height / cell) | 0;
  const paper = paperOf(grey, cell, columns, rows, paperCells);
  const { darkest, lightest } = extremesOf(grey, cell, columns, rows);

  const mask = new Uint8Array(data.length);
  for (let row = 0, at = 0; row < rows; row++)
    for (let column = 0; column < columns; column++, at++) {
      const tone = paper[at];
      const ownContrast = Math.max(tone - darkest[at], lightest[at] - tone);
      if (ownContrast < MIN_CONTRAST * INK_SHARE) continue;
      let dark = 0;
      let light = 0;
      const lastRow = Math.min(rows - 1, row + INK_REACH);
      const lastColumn = Math.min(columns - 1, column + INK_REACH);
      for (let y = Math.max(0, row - INK_REACH); y <= lastRow; y++)
        for (let x = Math.max(0, column - INK_REACH); x <= lastColumn; x++) {
          const near = y * columns + x;
          dark = Math.max(dark, Math.min(tone, paper[near]) - darkest[near]);
          light = Math.max(light, lightest[near] - Math.max(tone, paper[near]));
        }
      if (Math.max(dark, light) < MIN_CONTRAST) continue;
      const below = dark >= light ? (tone - dark * INK_SHARE) | 0 : 0;
      const above = dark >= light ? 255 : (tone + light * INK_SHARE) | 0;
      const span = Math.min(cell, width - column * cell) | 0;
      const end = Math.min(height, (row + 1) * cell) * width;
      markCell(
        data,
        mask,
        (row * cell * width + column * cell) | 0,
        end | 0,
        width | 0,
        span,
        below,
        above,
      );
    }
  return {
    data: mask,
    width,
    height,
    cell,
    paper: { data: paper, width: columns, height: rows },
  };
};
