import type { TypedCell } from "@right-click/common/export/cells";
import max from "lodash/max";
import sumBy from "lodash/sumBy";

/** Cells wrap to fit the screen, but never within a word nor below this width. */
const LEAST_WRAP = 84;
const CELL_PADDING = 14;

/** No less than a character takes at 14 points, in Inter's semibold. */
const widthOfLetter = (letter: string) => {
  if (/[mwMW@%—&]|[^\0-\u036f\p{Sc}]/u.test(letter))
    return letter > "\u2e7f" ? 14.5 : 14;
  if (/[.,:;'|!iIjl ]/.test(letter)) return 4.8;
  return /\p{Lu}/u.test(letter) ? 11 : 9.3;
};

const widthOf = (text: string) => sumBy([...text], widthOfLetter);

/** An amount stays on one line, and Chinese or Japanese may break anywhere. */
const leastWidthOf = ({ text, amount }: TypedCell) => {
  const words = amount ? [text] : text.split(/ |(?=[\u2e80-\u9fff])/);
  return Math.max(
    max(words.map(widthOf)) ?? 0,
    Math.min(widthOf(text), LEAST_WRAP),
  );
};

/**
 * Each column's least width and its share of the room that is left over, and
 * each row's boxes. A cell merged downwards has a box in each of its rows.
 */
export const shapeTable = (
  cells: (TypedCell | null)[][],
  fontScale: number,
) => {
  const columns = cells[0].map(() => ({ width: CELL_PADDING, growth: 1 }));
  const rows: { column: number; cell: TypedCell; goesOn: boolean }[][] =
    cells.map(() => []);
  for (const [row, line] of cells.entries())
    for (const [column, cell] of line.entries()) {
      if (!cell) continue;
      for (const [below, boxes] of rows
        .slice(row, row + cell.rowSpan)
        .entries())
        boxes.push({ column, cell, goesOn: below > 0 });
      const least = leastWidthOf(cell);
      for (const spanned of columns.slice(column, column + cell.colSpan)) {
        const width = (least * fontScale + CELL_PADDING) / cell.colSpan;
        spanned.width = Math.max(spanned.width, width);
        spanned.growth = Math.max(
          spanned.growth,
          (widthOf(cell.text) - least) / cell.colSpan,
        );
      }
    }
  return {
    columns,
    rows: rows.map((boxes) => boxes.sort((a, b) => a.column - b.column)),
  };
};
