import { boxAround, type Box, type LevelInk } from "../level/levelInk";
import { overlapOf, toPiece, type Span } from "../piece";
import { toRows } from "../rows";
import type { Grid } from "./grid";
import { findColumns } from "./tableColumns";
import { toGrid } from "./tableRows";

export type InkTable = Box & { grid: Grid };

const touch = (a: Box, b: Box, slack: number) =>
  overlapOf(a, b) > -slack &&
  a.top < b.bottom + slack &&
  b.top < a.bottom + slack;

/** Takes the tables that rules reveal out of a page, and leaves the other runs and ink. */
export const takeInkTables = (runs: Span[][], ink: LevelInk) => {
  const slack = runs[0][0].size / 3;
  let frames: Box[][] = ink.down.map((rule) => [rule]);
  for (const rule of ink.across) {
    const met = frames.filter((frame) =>
      frame.some((other) => touch(rule, other, slack)),
    );
    frames = [
      ...frames.filter((frame) => !met.includes(frame)),
      [rule, ...met.flat()],
    ];
  }
  const tables: InkTable[] = [];
  let rest = runs;
  for (const box of frames.filter(({ length }) => length > 6).map(boxAround)) {
    const isInside = ([{ left, leftY }]: Span[]) =>
      touch(box, { left, right: left, top: leftY, bottom: leftY }, slack);
    const rows = toRows(rest.filter(isInside).map(toPiece));
    if (rows.filter((row) => row.pieces.length > 1).length < 2) continue;
    tables.push({ ...box, grid: toGrid(rows, findColumns(rows)) });
    rest = rest.filter((run) => !isInside(run));
  }
  const isFree = (box: Box) =>
    !tables.some((table) => touch(table, box, slack));
  return {
    tables,
    runs: rest,
    ink: {
      ...ink,
      across: ink.across.filter(isFree),
      down: ink.down.filter(isFree),
    },
  };
};
