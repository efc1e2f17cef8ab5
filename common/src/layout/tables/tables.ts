import type { Box, LevelInk } from "../level/levelInk";
import {
  lastOf,
  lowest,
  takeWhile,
  median,
  pairsOf,
  shareOf,
  splitBefore,
  sum,
} from "../lists";
import {
  extentOf,
  lengthOf,
  overlapOf,
  sizeRatio,
  type Extent,
  type Piece,
} from "../piece";
import { LONGEST_CELL, type Prose } from "../prose";
import type { Row } from "../rows";
import type { Grid } from "./grid";
import { columnsUnder, findColumns } from "./tableColumns";
import { CAPTION } from "./frames";
import { isAmount, toTableLine } from "./tableLines";
import { gatherRows } from "./tableRows";
import { toOpenGrid } from "./toGrid";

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

/** The rules that run across a table, or nearly. */
const rulesAcross = (columns: Extent[], across: Box[]) => {
  const table = extentOf(columns);
  return across.filter(
    (rule) => overlapOf(rule, table) > 0.85 * lengthOf(table),
  );
};

/** How many of the lines under a table's last row are the rest of its cells. */
const countTail = (table: Row[], lines: Row[], across: Box[]) => {
  const columns = findColumns(table);
  const rules = rulesAcross(columns, across);
  const last = lastOf(table);
  const foot = lowest(
    rules.filter(({ top }) => top > last.y),
    ({ top }) => top,
  );
  const inside = takeWhile(
    lines.slice(0, LONGEST_CELL + 1),
    (row, index) =>
      !hasCells(row) &&
      row.y < foot &&
      columnsUnder(row.pieces[0], columns).length < 2 &&
      row.y - (lines[index - 1] ?? last).y < 2 * row.size,
  );
  if (inside.length && foot - lastOf(inside).y < 2 * last.size)
    return inside.length;
  const [first] = gatherRows(
    [last, ...inside].map((row) => toTableLine(row, columns)),
  );
  return first.length - 1;
};

/** How many of the lines over a table, from the nearest up, are more of its headings. */
const countHead = (table: Row[], lines: Row[], across: Box[]) => {
  const columns = findColumns(table);
  const rules = rulesAcross(columns, across);
  const width = extentOf(columns);
  const above = lines.slice(-LONGEST_CELL - 2).reverse();
  const isRuledOff = (row: Row, below: Row) =>
    rules.some(({ top }) => row.y < top && top < below.y);
  const hasHeader = !table[0].pieces.slice(1).some(isAmount);
  const near = takeWhile(above, (row, index) => {
    const below = above[index - 1] ?? table[0];
    const [first] = row.pieces;
    const isOverLabels = overlapOf(first, columns[0]) > 0;
    return (
      below.y - row.y < 2.6 * row.size &&
      sizeRatio(row, table[0]) < 1.4 &&
      !CAPTION.test(first.text) &&
      lastOf(row.pieces).right < width.right + 3 * row.size &&
      !(isOverLabels && first.right > columns[1].left + row.size) &&
      !(isRuledOff(row, below) && (hasHeader || index > 0) && !hasCells(row))
    );
  });
  const isUnderRule = (row: Row) =>
    rules.some(({ top }) => top < row.y && row.y - top < 2 * row.size);
  const ruled = near.findLastIndex(isUnderRule) + 1;
  const overColumns =
    near.findLastIndex((row) => lastOf(row.pieces).left > columns[0].right) + 1;
  return Math.max(ruled, overColumns);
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
  if (columns.length < 2) return { rows };
  const grid = toOpenGrid(rows, columns, ink.across);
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
  const isTable = (part: Row[]) =>
    part.filter(hasCells).length > 1 && findColumns(part).length > 1;
  for (const [part, next] of pairsOf(parts))
    if (part.some(hasCells))
      part.push(...next.splice(0, countTail(part, next, ink.across)));
  for (let at = parts.length - 1; at > 0; at--) {
    if (!isTable(parts[at])) continue;
    let from = at;
    while (
      from > 0 &&
      (parts[from - 1].length < 4 || !isTable(parts[from - 1])) &&
      at - from < LONGEST_CELL
    )
      from--;
    const lines = parts.slice(from, at).flat();
    for (
      let count = countHead(parts[at], lines, ink.across), source = at - 1;
      count > 0;
      source--
    ) {
      const moved = parts[source].splice(-count);
      parts[at].unshift(...moved);
      count -= moved.length;
    }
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
