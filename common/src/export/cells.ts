import { wordsOf } from "../page/contents";
import type { PageLayout, Table } from "../page/layout";
import {
  type Amount,
  amountsIn,
  type DecimalMark,
  decimalMarkOf,
} from "./amounts";
import { joinLines } from "./text";

export type TypedCell = {
  text: string;
  amount?: Amount;
  isHeader: boolean;
  rowSpan: number;
  colSpan: number;
};

export const decimalMarkOn = (pages: PageLayout[]) =>
  decimalMarkOf(pages.flatMap(wordsOf).map(({ text }) => text));

/** A table's cells with their amounts read. A place that a merged cell covers is null. */
export const typedCells = (
  { rows, headerRows = 0 }: Table,
  usual?: DecimalMark,
): (TypedCell | null)[][] => {
  const texts = rows.map((row) => row.map((cell) => joinLines(cell.lines)));
  const body = texts.slice(headerRows);
  const amounts = texts[0].map((_, column) =>
    amountsIn(
      body.map((row) => row[column]),
      usual,
    ),
  );
  /** For each column, the first row that no cell so far reaches. */
  const freeFrom = texts[0].map(() => 0);
  return rows.map((cells, row) =>
    cells.map(({ rowSpan = 1, colSpan = 1 }, column) => {
      if (freeFrom[column] > row) return null;
      freeFrom.fill(row + rowSpan, column, column + colSpan);
      return {
        text: texts[row][column],
        amount: amounts[column][row - headerRows],
        isHeader: row < headerRows,
        rowSpan,
        colSpan,
      };
    }),
  );
};
