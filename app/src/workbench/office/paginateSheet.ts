import type { Size } from "../image/geometry";

/** A row or column: its number, and its size in the sheet's pixels. */
export type Band = { index: number; size: number };

/** The rows or columns of one page, and the pixels that they take. */
export type Span = { first: number; last: number; size: number };

const A4: Size = { width: 595.28, height: 841.89 };
export const MARGIN = 36;
const POINTS_PER_PIXEL = 72 / 96;
/** Shrunk any further to fit its width, a sheet could not be read. */
const LEAST_ZOOM = 0.5;

const total = (bands: Band[]) => bands.reduce((sum, { size }) => sum + size, 0);

const split = (bands: Band[], room: number) => {
  const spans: Span[] = [];
  for (const { index, size } of bands) {
    const span = spans.at(-1);
    // Half a pixel of grace, since the zoom is chosen to fit exactly.
    if (span && span.size + size <= room + 0.5) {
      span.last = index;
      span.size += size;
    } else {
      spans.push({ first: index, last: index, size });
    }
  }
  return spans;
};

/** Cuts a sheet into A4 pages between cells: down first, then across. */
export const paginateSheet = (rows: Band[], columns: Band[]) => {
  const width = total(columns) * POINTS_PER_PIXEL;
  const isWide = width > A4.width - 2 * MARGIN;
  const paper = isWide ? { width: A4.height, height: A4.width } : A4;
  const [across, down] = [paper.width, paper.height].map(
    (side) => side - 2 * MARGIN,
  );
  const zoom = Math.min(1, Math.max(LEAST_ZOOM, across / width));
  const pointsPerPixel = zoom * POINTS_PER_PIXEL;
  const rowSpans = split(rows, down / pointsPerPixel);
  const parts = split(columns, across / pointsPerPixel).flatMap((columns) =>
    rowSpans.map((rows) => ({ rows, columns })),
  );
  return { paper, pointsPerPixel, parts };
};
