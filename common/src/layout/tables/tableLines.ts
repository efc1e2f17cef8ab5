import { best, lastOf, splitBefore } from "../lists";
import { joinPieces, overlapOf, type Extent, type Piece } from "../piece";
import type { Row } from "../rows";
import { columnsUnder } from "./tableColumns";
import { isValue } from "./values";

/** A line of a cell, with the columns that it stands in. */
export type Entry = { piece: Piece; column: number; lastColumn: number };

/** One baseline of a table. */
export type TableLine = { y: number; size: number; entries: Entry[] };

export const labelOf = ({ entries: [first] }: TableLine): Piece | undefined =>
  first.column === 0 ? first.piece : undefined;

export const valuesOf = ({ entries }: TableLine): Entry[] =>
  entries.filter(({ piece, column }) => column > 0 && isValue(piece));

export const toEntry = (piece: Piece, columns: Extent[]): Entry => {
  const under = columnsUnder(piece, columns);
  const nearest = under[0] ?? best(columns, (each) => overlapOf(piece, each));
  const column = columns.indexOf(nearest);
  return { piece, column, lastColumn: column + Math.max(0, under.length - 1) };
};

/** Sets a row's pieces in their columns. Those of one column become one. */
export const toTableLine = (
  { pieces, y, size }: Row,
  columns: Extent[],
): TableLine => {
  const entries = pieces.map((piece) => toEntry(piece, columns));
  // A long cell may reach into a column that its neighbour stands in.
  entries.forEach((entry, index) => {
    const [before, next] = [entries[index - 1], entries[index + 1]];
    if (before)
      entry.column = Math.max(
        entry.column,
        Math.min(before.lastColumn + 1, entry.lastColumn),
        before.column,
      );
    if (next && next.lastColumn === entry.lastColumn) entry.lastColumn--;
    entry.lastColumn = Math.max(entry.column, entry.lastColumn);
  });
  return {
    y,
    size,
    entries: splitBefore(
      entries,
      (entry, [first]) => entry.column > first.lastColumn,
    ).map((group) => ({
      piece: joinPieces(group.map(({ piece }) => piece)),
      column: group[0].column,
      lastColumn: lastOf(group).lastColumn,
    })),
  };
};
