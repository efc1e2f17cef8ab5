import type { Cell, Line, Table } from "../../page/layout";
import { boxAround, type Box } from "../level/levelInk";
import { groupBy, takeWhile } from "../lists";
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

/** A table that ink revealed, and the box that it fills. */
export type InkTable = Box & { grid: Grid };

export const boxOf = (pieces: Piece[]): Box =>
  boxAround(
    pieces.map(({ left, right, y, size }) => ({
      left,
      right,
      top: y - size / 2,
      bottom: y + size / 2,
    })),
  );

export const rowsOf = ({ cells }: Pick<Grid, "cells">): GridCell[][] => [
  ...groupBy(cells, (cell) => cell.row).values(),
];

export const columnsOf = ({ cells }: Grid): GridCell[][] => [
  ...groupBy(cells, (cell) => cell.column).values(),
];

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
  const placed = cells.map((cell) => ({
    cell,
    row: rowsBefore(cell.row),
    column: columnsBefore(cell.column),
  }));
  for (const { cell, row, column } of placed)
    rows[row][column].lines.push(...toLines(cell.lines));
  // A merged cell stops short of any other, however odd the rules were.
  const covered = new Set<Cell>();
  const isFree = (place: Cell) => !place.lines.length && !covered.has(place);
  for (const { cell, row, column } of placed) {
    const [own, ...after] = rows[row].slice(
      column,
      columnsBefore(cell.lastColumn + 1),
    );
    if (own.colSpan || own.rowSpan) continue;
    const right = takeWhile(after, isFree);
    const below = takeWhile(
      rows
        .slice(row + 1, rowsBefore(cell.lastRow + 1))
        .map((places) => places.slice(column, column + 1 + right.length)),
      (places) => places.every(isFree),
    );
    for (const place of [...right, ...below.flat()]) covered.add(place);
    if (below.length) own.rowSpan = below.length + 1;
    if (right.length) own.colSpan = right.length + 1;
  }
  return { rows, headerRows: rowsBefore(headerRows) };
};
