import type { LevelInk } from "../level/levelInk";
import { lastOf, median, pairsOf, shareOf, splitBefore, sum } from "../lists";
import { extentOf, lengthOf, overlapOf, sizeRatio, type Piece } from "../piece";
import { LONGEST_CELL, type Prose } from "../prose";
import type { Row } from "../rows";
import type { Grid } from "./grid";
import { columnsUnder, findColumns } from "./tableColumns";
import { toGrid } from "./tableRows";

/** A stretch of a column: a table's cells, or rows that are not one. */
export type Stretch = { grid: Grid } | { rows: Row[] };

const hasCells = (row: Row) => row.pieces.length > 1;

/** How many rows of each side are compared to see if two tables are one. */
const SAMPLE = 8;

const shareColumns = (above: Row[], below: Row[]) => {
  const sides = [
    above.filter(hasCells).slice(-SAMPLE),
    below.filter(hasCells).slice(0, SAMPLE),
  ];
  const counts = sides.map((rows) => findColumns(rows).length);
  const [few, many] = counts[0] < counts[1] ? sides : [sides[1], sides[0]];
  const columns = findColumns(many);
  const fits = (piece: Piece) => {
    const [column, ...others] = columnsUnder(piece, columns);
    return (
      column &&
      !others.length &&
      overlapOf(piece, column) >
        0.7 * Math.min(lengthOf(piece), lengthOf(column))
    );
  };
  const pieces = few.flatMap((row) => row.pieces);
  // A few cells are often titles, which are set more freely than the rest.
  const leastShare = Math.min(0.9, 0.45 + 0.02 * pieces.length);
  const added = findColumns(sides.flat()).length - columns.length;
  return shareOf(pieces, fits) >= leastShare && added <= 1;
};

/** Whether the plain lines between two runs of rows are part of their table. */
const areInside = (lines: Row[], around: Row[]) => {
  const columns = findColumns(around);
  const table = extentOf(columns);
  const spanning = lines.filter(
    ({ pieces: [piece] }) => columnsUnder(piece, columns).length > 1,
  );
  return (
    lines.length <= 6 &&
    spanning.length <= 1 &&
    spanning.every(
      ({ pieces: [piece] }) => lengthOf(piece) < 0.8 * lengthOf(table),
    )
  );
};

const continuesTable = (table: Row[], between: Row[], next: Row[]) => {
  const steps = pairsOf([lastOf(table), ...between, next[0]]).map(
    ([a, b]) => (b.y - a.y) / b.size,
  );
  return (
    sizeRatio(lastOf(table), next[0]) < 2 &&
    steps.every((step) => step < 3.8) &&
    areInside(between, [...table.slice(-SAMPLE), ...next.slice(0, SAMPLE)]) &&
    shareColumns(table, next)
  );
};

/** The lines under a table's last row that are the rest of its cells. */
const wrappedTail = (table: Row[], lines: Row[]) => {
  const columns = findColumns(table);
  const last = table.slice(-1);
  const end = lines.findIndex(
    (row, index) =>
      hasCells(row) ||
      toGrid([...last, ...lines.slice(0, index + 1)], columns).cells.some(
        (cell) => cell.row > 0,
      ),
  );
  return end < 0 ? lines.length : end;
};

/** Wide spaces in justified text line up by chance, but not for long. */
const isRiver = (rows: Row[], prose: Prose) =>
  rows.filter(hasCells).length <= 3 &&
  rows.every((row) =>
    row.pieces.some(
      (piece) => (prose.get(piece)?.lineCount ?? 0) > LONGEST_CELL,
    ),
  );

const toStretch = (rows: Row[], prose: Prose, ink: LevelInk): Stretch => {
  const pieces = rows.flatMap((row) => row.pieces);
  const isOnPicture = (piece: Piece) =>
    ink.pictures.some(
      (box) =>
        overlapOf(box, piece) > 0 && piece.y > box.top && piece.y < box.bottom,
    );
  if (shareOf(pieces, isOnPicture) > 0.5 && rows.length < 4) return { rows };
  if (rows.filter(hasCells).length < 2 || isRiver(rows, prose)) return { rows };
  const columns = findColumns(rows);
  const grid = toGrid(rows, columns);
  const counts = splitBefore(
    grid.cells,
    (cell, [first]) => cell.row !== first.row,
  )
    .map((cells) => cells.length)
    .filter((count) => count > 1);
  // Cells that line up with nothing are a form's scattered fields.
  const isTable =
    counts.length > 1 && sum(counts, (count) => count) >= 1.6 * columns.length;
  return isTable ? { grid } : { rows };
};

/** Finds the tables among a column's rows. */
export const splitOffTables = (
  rows: Row[],
  prose: Prose,
  ink: LevelInk,
): Stretch[] => {
  const pitch = median(
    pairsOf(rows)
      .filter((pair) => pair.every(hasCells))
      .map(([a, b]) => b.y - a.y),
  );
  const runs = splitBefore(
    rows,
    (row, run) =>
      hasCells(row) !== hasCells(run[0]) ||
      (hasCells(row) && row.y - lastOf(run).y > 1.6 * pitch),
  );
  const parts: Row[][] = [];
  for (const run of runs) {
    const at = parts.findLastIndex((part) => hasCells(part[0]));
    if (
      at >= 0 &&
      hasCells(run[0]) &&
      continuesTable(parts[at], parts.slice(at + 1).flat(), run)
    ) {
      parts.push([...parts.splice(at).flat(), ...run]);
    } else parts.push(run);
  }
  for (const [part, next] of pairsOf(parts)) {
    if (part.some(hasCells))
      part.push(...next.splice(0, wrappedTail(part, next)));
  }
  return splitBefore(
    parts.map((part) => toStretch(part, prose, ink)),
    (stretch, [first]) => "grid" in stretch || "grid" in first,
  ).map((group) =>
    "grid" in group[0]
      ? group[0]
      : { rows: group.flatMap((each) => ("rows" in each ? each.rows : [])) },
  );
};
