import type { Line, Table } from "../../page/layout";
import type { Piece } from "../piece";

/** A cell's lines, and the places that it covers: `last` ones included. */
export type GridCell = {
  lines: Piece[];
  row: number;
  lastRow: number;
  column: number;
  lastColumn: number;
};

/** A table on the levelled page. Only cells with text are listed. */
export type Grid = { cells: GridCell[]; headerRows: number };

export const piecesIn = (grid: Grid): Piece[] =>
  grid.cells.flatMap((cell) => cell.lines);

/** Counts the places before a given one in which some cell starts. */
const toCounter = (starts: number[]) => {
  const sorted = [...new Set(starts)].sort((a, b) => a - b);
  const counts: number[] = [];
  sorted.forEach((start, index) => {
    while (counts.length <= start) counts.push(index);
  });
  return (place: number) => counts[place] ?? sorted.length;
};

/** Rows of one length, without the rows and columns that hold nothing. */
export const toTable = (
  { cells, headerRows }: Grid,
  toLines: (pieces: Piece[]) => Line[],
): Pick<Table, "rows" | "headerRows"> => {
  const rowsBefore = toCounter(cells.map((cell) => cell.row));
  const columnsBefore = toCounter(cells.map((cell) => cell.column));
  const rows: Table["rows"] = Array.from({ length: rowsBefore(Infinity) }, () =>
    Array.from({ length: columnsBefore(Infinity) }, () => ({ lines: [] })),
  );
  for (const cell of cells) {
    const [row, column] = [rowsBefore(cell.row), columnsBefore(cell.column)];
    const rowSpan = rowsBefore(cell.lastRow + 1) - row;
    const colSpan = columnsBefore(cell.lastColumn + 1) - column;
    rows[row][column] = {
      lines: [...rows[row][column].lines, ...toLines(cell.lines)],
      ...(rowSpan > 1 && { rowSpan }),
      ...(colSpan > 1 && { colSpan }),
    };
  }
  return { rows, headerRows: rowsBefore(headerRows) };
};
