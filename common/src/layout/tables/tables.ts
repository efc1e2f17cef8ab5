import type { Box, LevelInk } from "../level/levelInk";
import { lastOf, median, pairsOf, shareOf, splitBefore } from "../lists";
import { extentOf, lengthOf, overlapOf, sizeRatio, type Piece } from "../piece";
import { LONGEST_CELL, type Prose } from "../prose";
import { toRows, type Row } from "../rows";
import type { Grid } from "./grid";
import { findSeparateLists, isOpenTable } from "./lookalikes";
import {
  areFields,
  countHead,
  countTail,
  FIELDS_SEEN,
  hasCells,
  isCaption,
  isNote,
} from "./tableEnds";
import { columnsUnder, findColumns } from "./tableColumns";
import { endsInPrice, isAmount, isValue } from "./values";
import { toOpenGrid } from "./toGrid";

/** In sizes. */
const FARTHEST_ROW = 3.8;
/** In steps between rows: the white before a new header, and after a table. */
const HEADER_STEP = 1.3;
const ENDING_STEP = 1.6;
/** The share of a cell's width, or its column's, that the two must have in common. */
const IN_COLUMN = 0.7;
/** Against its table: a wider line is text between two tables. */
const WIDEST_LABEL = 0.8;

/** A stretch of a column: a table's cells, or rows that are not one. */
export type Stretch = { grid: Grid } | { rows: Row[] };

/** The rows from `start` up to `end`. */
type Range = { start: number; end: number };

/** How many rows of each side are compared to see if two tables are one. */
const SAMPLE = 8;
/** So few rows may be the headings of the table below them. */
const DEEPEST_HEADER = 3;
const LONGEST_RIVER = 4;
const TYPED_RULE = /^[-–—_=─━\s+|]{12,}$/;

const shareColumns = (above: Row[], below: Row[]) => {
  const sides = [above, below];
  const counts = sides.map((rows) => findColumns(rows).length);
  const [few, many] = counts[0] < counts[1] ? sides : [sides[1], sides[0]];
  const columns = findColumns(many);
  const fits = (piece: Piece) => {
    const [column, ...others] = columnsUnder(piece, columns);
    return (
      column &&
      !others.length &&
      overlapOf(piece, column) >
        IN_COLUMN * Math.min(lengthOf(piece), lengthOf(column))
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
    lines.length <= 2 * LONGEST_CELL &&
    !lines.some(isCaption) &&
    spanning.length <= 1 &&
    spanning.every(
      ({ pieces: [piece] }) => lengthOf(piece) < WIDEST_LABEL * lengthOf(table),
    )
  );
};

const continuesTable = (rows: Row[], table: Range, next: Range) => {
  const above = rows
    .slice(Math.max(table.start, table.end - 3 * SAMPLE), table.end)
    .filter(hasCells)
    .slice(-SAMPLE);
  const between = rows.slice(table.end, next.start);
  const below = rows.slice(next.start, Math.min(next.end, next.start + SAMPLE));
  return (
    sizeRatio(lastOf(above), below[0]) < 2 &&
    pairsOf([lastOf(above), ...between, below[0]]).every(
      ([a, b]) => b.y - a.y < FARTHEST_ROW * b.size,
    ) &&
    areInside(between, [...above, ...below]) &&
    shareColumns(above, below)
  );
};

/** Whether a row of headings follows rows of figures, and so starts a table that touches theirs. */
const isNewHeader = (rows: Row[], index: number) => {
  const row = rows[index];
  if (
    row.pieces
      .slice(1)
      .some(
        (piece) => isValue(piece) && (isAmount(piece) || row.pieces.length < 3),
      )
  )
    return false;
  const below = rows.slice(index + 1, index + 1 + DEEPEST_HEADER);
  if (areFields(rows.slice(Math.max(0, index - FIELDS_SEEN), index), row))
    return below.some(({ pieces }) => pieces.some(endsInPrice));
  const [before, last] = rows
    .slice(Math.max(0, index - 5), index)
    .filter(hasCells)
    .slice(-2);
  if (!last) return false;
  const amountsOf = ({ pieces }: Row) => pieces.slice(1).filter(isAmount);
  const isHeaded = (amount: Piece) =>
    row.pieces.some((piece) => overlapOf(piece, amount) > 0);
  const isSetOff =
    row.y - last.y > HEADER_STEP * (last.y - before.y) ||
    row.pieces.every(({ spans }) => spans[0].word.isBold);
  return (
    isSetOff &&
    [before, last].every(
      (record) => shareOf(amountsOf(record), isHeaded) > 0.6,
    ) &&
    below.some((next) => amountsOf(next).some(isHeaded))
  );
};

/** The runs of rows whose cells line up. */
const findBodies = (rows: Row[]): Range[] => {
  const pitch = median(
    pairsOf(rows)
      .filter((pair) => pair.every(hasCells))
      .map(([a, b]) => b.y - a.y),
  );
  const runs = splitBefore(
    [...rows.keys()].filter((index) => hasCells(rows[index])),
    (index, run) =>
      index > lastOf(run) + 1 ||
      rows[index].y - rows[index - 1].y > ENDING_STEP * pitch ||
      isNewHeader(rows, index),
  );
  const bodies: Range[] = [];
  for (const run of runs) {
    const [table, next] = [
      bodies.at(-1),
      { start: run[0], end: lastOf(run) + 1 },
    ];
    if (
      table &&
      !isNewHeader(rows, next.start) &&
      continuesTable(rows, table, next)
    )
      table.end = next.end;
    else bodies.push(next);
  }
  return bodies;
};

const mayBeHeader = (rows: Row[]) =>
  rows.length <=
  (rows.filter(({ pieces }) => pieces.some(isAmount)).length > 1 ? 1 : 2) *
    DEEPEST_HEADER;

/** Wide spaces in justified text line up by chance, but not for long, and its full lines adjoin them. */
const isRiver = (all: Row[], { start, end }: Range, prose: Prose) => {
  const rows = all.slice(start, end);
  const parted = rows.filter(hasCells);
  if (parted.length > LONGEST_RIVER) return false;
  const table = extentOf(rows.flatMap((row) => row.pieces));
  const adjoins = (row: Row, line?: Row) =>
    line?.pieces.length === 1 &&
    Math.abs(line.y - row.y) < 1.5 * row.size &&
    overlapOf(line.pieces[0], table) >
      lengthOf(extentOf([line.pieces[0], table])) - 2 * row.size;
  const isInPassage = (row: Row) =>
    row.pieces.some(
      (piece) => (prose.get(piece)?.lineCount ?? 0) > LONGEST_CELL,
    );
  return (
    rows.every(isInPassage) ||
    (shareOf(parted, ({ pieces }) => isValue(lastOf(pieces))) < 0.5 &&
      (adjoins(rows[0], all[start - 1]) || adjoins(lastOf(rows), all[end])))
  );
};

const toStretches = (rows: Row[], ink: LevelInk): Stretch[] => {
  if (rows.filter(hasCells).length < 2) return [];
  const columns = findColumns(rows);
  if (columns.length < 2) return [];
  const lists = findSeparateLists(rows, columns);
  if (lists) return lists.map((pieces) => ({ rows: toRows(pieces) }));
  const grid = toOpenGrid(rows, columns, ink.across);
  return isOpenTable(grid, ink.pictures) ? [{ grid }] : [];
};

/** A dash in each cell is no rule: it says that the cell has no value. */
const isTypedRule = ({ pieces }: Row) =>
  TYPED_RULE.test(pieces.map(({ text }) => text).join("")) &&
  shareOf(pieces, isValue) < 0.5;

const toRule = ({ pieces, y }: Row): Box => ({
  ...extentOf(pieces),
  top: y,
  bottom: y,
});

/** Finds the tables among a column's rows. Within one, a row of dashes is a rule. */
export const splitOffTables = (
  all: Row[],
  prose: Prose,
  pageInk: LevelInk,
): Stretch[] => {
  const rows = all.filter((row) => !isTypedRule(row));
  const across = [...pageInk.across, ...all.filter(isTypedRule).map(toRule)];
  const bodies = findBodies(rows);
  const found: Stretch[][] = [];
  let [limit, rest] = [rows.length, all.length];
  // From the bottom up, so that a table claims its headings before they pass for one.
  for (let body = bodies.pop(); body; body = bodies.pop()) {
    const own = rows.slice(body.start, Math.min(body.end, limit));
    const columns = findColumns(own);
    own.splice(
      own.findLastIndex((row) => hasCells(row) && !isNote(row, columns)) + 1,
    );
    if (findColumns(own).length < 2) continue;
    const floor = bodies.findLast(
      (other) => !mayBeHeader(rows.slice(other.start, other.end)),
    )?.end;
    const start =
      body.start - countHead(own, rows.slice(floor, body.start), across);
    const end =
      body.start +
      own.length +
      countTail(own, rows.slice(body.start + own.length, limit), across);
    if (isRiver(rows, { start, end }, prose)) continue;
    const stretches = toStretches(rows.slice(start, end), {
      ...pageInk,
      across,
    });
    if (!stretches.length) continue;
    found.push([
      ...stretches,
      { rows: all.slice(all.indexOf(rows[end - 1]) + 1, rest) },
    ]);
    [limit, rest] = [start, all.indexOf(rows[start])];
  }
  return [{ rows: all.slice(0, rest) }, ...found.reverse().flat()].filter(
    (stretch) => "grid" in stretch || stretch.rows.length,
  );
};
