/** A row or column that shows: its number, and its place in the sheet's pixels. */
export type Band = { index: number; start: number; size: number };

export type Bands = { rows: Band[]; columns: Band[] };

export const POINTS_PER_PIXEL = 72 / 96;

export const total = (bands: Band[]) =>
  bands.reduce((sum, { size }) => sum + size, 0);

export const within = (bands: Band[], first: number, last: number) =>
  bands.filter(({ index }) => index >= first && index <= last);

/** The number of the row or column in which a pixel lies, or of the last. */
export const bandAt = (bands: Band[], pixel: number) =>
  (bands.find(({ start, size }) => start + size >= pixel) ?? bands.at(-1))
    ?.index ?? 0;
