import {
  best,
  highest,
  lastOf,
  lowest,
  pairsOf,
  shareOf,
  splitBefore,
} from "../lists";
import {
  byLeft,
  extentOf,
  lengthOf,
  overlapOf,
  toPiece,
  type Extent,
  type Piece,
} from "../piece";
import type { Row } from "../rows";
import { isFigure } from "../wording";
import { isAmount } from "./values";

type Column = Extent & { cells: Map<Row, Piece> };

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

const areOneColumn = (a: Column, b: Column, rows: Row[]) => {
  // What stands close behind a cell, just once or as a mere sign, is its tail.
  const isTail =
    (b.cells.size === 1 && a.cells.size > 5) ||
    shareOf([...b.cells.values()], ({ text }) => /^\D$/.test(text)) > 0.7;
  if (isTail && b.left - a.right < rows[0].size) return true;
  // Short cells at the left and at the right of one column look like two.
  if ([...a.cells.keys()].some((row) => b.cells.has(row))) return false;
  const top = rows.find((row) => a.cells.has(row) || b.cells.has(row));
  const isTitle = ({ cells }: Column) =>
    cells.size === 1 && top && cells.has(top);
  const bridges = (piece: Piece) => columnsUnder(piece, [a, b]).length === 2;
  return (
    [a, b].some(isTitle) ||
    rows.some((row) => row.pieces.length > 1 && row.pieces.some(bridges))
  );
};

const absorb = (column: Column, by: Column) => {
  Object.assign(column, extentOf([column, by]));
  by.cells.forEach((piece, row) => column.cells.set(row, piece));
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
    const own = {
      left: piece.left,
      right: piece.right,
      cells: new Map([[row, piece]]),
    };
    if (under.length === 0) columns.push(own);
    else if (under.length === 1 && !under[0].cells.has(row))
      absorb(under[0], own);
  }
  const merged: Column[] = [];
  for (const column of columns.sort(byLeft)) {
    const previous = merged.at(-1);
    if (previous && areOneColumn(previous, column, rows))
      absorb(previous, column);
    else merged.push(column);
  }
  return merged;
};

const countFigures = (row?: Row) =>
  row?.pieces.filter(({ text }) => isFigure(text)).length ?? 0;

/** Whether the parts lie further apart than the words of any one of them. */
const isCutAtWidest = (parts: Piece[]) => {
  const gapOf = ([a, b]: Extent[]) => b.left - a.right;
  return (
    lowest(pairsOf(parts), gapOf) >
    1.1 *
      highest(
        parts.flatMap(({ spans }) => pairsOf(spans)),
        gapOf,
      )
  );
};

/**
 * Cuts pieces at the spaces between columns, where cells are set so close that
 * they were taken for one. A title over several columns stays whole: its parts
 * would not be figures, nor keep to the columns' edges, nor name every column.
 */
export const cutAtColumns = (
  rows: Row[],
  index: number,
  columns: Extent[],
): Row => {
  const row = rows[index];
  if (
    row.pieces.length === 1 &&
    !isFigure(lastOf(row.pieces[0].spans).word.text)
  )
    return row;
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
  const next = rows.at(index + 1);
  const isLastOfHeader =
    (index < 2 || !countFigures(row)) && next?.pieces.some(isAmount);
  const fillsHeader =
    isLastOfHeader && cuts.flat().length >= Math.max(3, 0.8 * columns.length);
  const areFlush = (parts: Piece[], side: keyof Extent) =>
    parts.every((part) => {
      const column = columnOf(part) ?? part;
      return (
        column === columns[0] ||
        Math.abs(part[side] - column[side]) < 0.3 * part.size
      );
    });
  const areCells = (parts: Piece[]) =>
    (isCutAtWidest(parts) &&
      (areFlush(parts, "left") || areFlush(parts, "right"))) ||
    parts.every((part) => isFigure(part.text)) ||
    (parts.every((part) => columnsUnder(part, columns).length === 1) &&
      (fillsHeader || parts.some(isAmount)));
  return {
    ...row,
    pieces: cuts.flatMap((parts, at) =>
      areCells(parts) ? parts : row.pieces[at],
    ),
  };
};
