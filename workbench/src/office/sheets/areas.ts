import type { Cell, Worksheet } from "@silurus/ooxml/xlsx";

/** A cell range, from 1, both ends included. */
export type Area = { top: number; left: number; bottom: number; right: number };

export const [LAST_ROW, LAST_COLUMN] = [1_048_576, 16_384];

const RANGE = /!(?=[$\w])\$?([A-Z]*)\$?(\d*)(?::\$?([A-Z]*)\$?(\d*))?(?=,|$)/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The ranges in a formula such as `'Q1'!$A$1:$C$9,'Q1'!$E:$F`. */
export const parseAreas = (formula = "") =>
  Array.from(
    formula.matchAll(RANGE),
    ([, left, top, right = left, bottom = top]): Area => ({
      top: Number(top) || 1,
      left: columnNumber(left) || 1,
      bottom: Number(bottom) || LAST_ROW,
      right: columnNumber(right) || LAST_COLUMN,
    }),
  );

export const intersect = (one: Area, other: Area) =>
  one.top <= other.bottom &&
  one.bottom >= other.top &&
  one.left <= other.right &&
  one.right >= other.left;

/** From the first cell to the last that any of the areas reaches. */
export const reachOf = (areas: Area[]): Area => ({
  top: 1,
  left: 1,
  bottom: areas.reduce((last, { bottom }) => Math.max(last, bottom), 1),
  right: areas.reduce((last, { right }) => Math.max(last, right), 1),
});

/** For each row, the stretch between its first and last cell of some kind. */
export const stretchesOf = (
  { rows }: Worksheet,
  isCounted: (cell: Cell) => boolean,
) =>
  rows.flatMap(({ index, cells }): Area[] => {
    const columns = cells.filter(isCounted).map(({ col }) => col);
    if (columns.length === 0) return [];
    const [left, right] = [Math.min(...columns), Math.max(...columns)];
    return [{ top: index, bottom: index, left, right }];
  });

/** The cells of a sheet that show something. */
export const filledAreasOf = (sheet: Worksheet): Area[] => [
  ...stretchesOf(sheet, ({ value }) => value.type !== "empty"),
  ...sheet.mergeCells,
  ...(sheet.sparklineGroups ?? [])
    .flatMap(({ sparklines }) => sparklines)
    .map(({ row, col }) => ({ top: row, bottom: row, left: col, right: col })),
];
