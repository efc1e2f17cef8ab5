import { best, splitBefore } from "./lists";
import {
  byLeft,
  extentOf,
  lengthOf,
  overlapOf,
  toPiece,
  type Extent,
  type Piece,
} from "./piece";
import type { Row } from "./rows";
import { isFigure } from "./wording";

type Column = Extent & { rows: Set<Row> };

/** Loose boxes touch the next column without being in it. */
export const columnsUnder = <Found extends Extent>(
  piece: Piece,
  columns: Found[],
): Found[] =>
  columns.filter(
    (column) =>
      overlapOf(piece, column) >
      Math.min(0.3 * piece.size, lengthOf(column) / 2, lengthOf(piece) / 2),
  );

/**
 * Short cells at the left and at the right of one column look like two. They
 * are one if no row has both, and a cell reaches over both or one is a title.
 */
const areOneColumn = (a: Column, b: Column, rows: Row[]) => {
  const isStray =
    b.rows.size === 1 && a.rows.size > 5 && b.left - a.right < rows[0].size;
  if (isStray) return true;
  if ([...a.rows].some((row) => b.rows.has(row))) return false;
  const isTitleOf = (title: Column, body: Column) =>
    title.rows.size === 1 &&
    !rows
      .slice(
        0,
        rows.findIndex((row) => title.rows.has(row)),
      )
      .some((row) => body.rows.has(row));
  const bridges = (piece: Piece) => columnsUnder(piece, [a, b]).length === 2;
  return (
    isTitleOf(a, b) ||
    isTitleOf(b, a) ||
    rows.some((row) => row.pieces.length > 1 && row.pieces.some(bridges))
  );
};

const widen = (column: Column, over: Extent, rows: Iterable<Row>) => {
  Object.assign(column, extentOf([column, over]));
  for (const row of rows) column.rows.add(row);
};

/** Grows columns from the narrowest cells up, so that spanning titles join none. */
export const findColumns = (rows: Row[]): Extent[] => {
  const cells = rows
    .filter((row) => row.pieces.length > 1)
    .flatMap((row) => row.pieces.map((piece) => ({ piece, row })))
    .sort((a, b) => lengthOf(a.piece) - lengthOf(b.piece));
  const columns: Column[] = [];
  for (const { piece, row } of cells) {
    const under = columnsUnder(piece, columns);
    if (under.length === 0) {
      columns.push({ ...extentOf([piece]), rows: new Set([row]) });
    } else if (under.length === 1 && !under[0].rows.has(row)) {
      widen(under[0], piece, [row]);
    }
  }
  const merged: Column[] = [];
  for (const column of columns.sort(byLeft)) {
    const previous = merged.at(-1);
    if (previous && areOneColumn(previous, column, rows))
      widen(previous, column, column.rows);
    else merged.push(column);
  }
  return merged;
};

/**
 * Cuts pieces at the spaces between columns, where cells are set so close that
 * they were taken for one. A title over several columns stays whole: its parts
 * would neither be figures nor name every column.
 */
export const cutAtColumns = (
  row: Row,
  columns: Extent[],
  isHeader: boolean,
): Row => {
  if (row.pieces.length === 1) return row;
  const columnOf = (span: Extent) =>
    best(columns, (column) => overlapOf(span, column));
  const cuts = row.pieces.map((piece) =>
    columnsUnder(piece, columns).length > 1
      ? splitBefore(
          piece.spans,
          (span, part) =>
            columns.some((column) => overlapOf(span, column) > 0) &&
            columnOf(span) !== columnOf(part[0]),
        ).map(toPiece)
      : [piece],
  );
  const fillsHeader =
    isHeader && cuts.flat().length >= Math.max(3, 0.8 * columns.length);
  const areCells = (parts: Piece[]) =>
    parts.every((part) => columnsUnder(part, columns).length === 1) &&
    (fillsHeader || parts.some((part) => isFigure(part.text)));
  return {
    ...row,
    pieces: cuts.flatMap((parts, index) =>
      areCells(parts) ? parts : row.pieces[index],
    ),
  };
};

/** A row's pieces by column. One that spans several stands in the first. */
export const toCells = (row: Row, columns: Extent[]): Piece[][] => {
  const cells = columns.map((): Piece[] => []);
  let least = 0;
  for (const piece of row.pieces) {
    const under = columnsUnder(piece, columns);
    const column =
      under.find((each) => !cells[columns.indexOf(each)].length) ??
      best(columns, (each) => overlapOf(piece, each));
    least = Math.max(least, columns.indexOf(column ?? columns[0]));
    cells[least].push(piece);
  }
  return cells;
};
