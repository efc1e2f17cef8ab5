import type { Quad } from "../../page/words";
import {
  boxAround,
  joinRules,
  type Box,
  type LevelInk,
} from "../level/levelInk";
import { indexBy, median, shareOf, splitBefore } from "../lists";
import { toPhrases } from "../phrases/phrases";
import {
  byY,
  extentOf,
  lengthOf,
  overlapOf,
  toPiece,
  type Piece,
  type Span,
} from "../piece";
import { findProse } from "../prose";
import { toRows } from "../rows";
import { findFrames, splitFrame } from "./frames";
import { piecesIn, type Grid } from "./grid";
import { findBarCharts, isRuledTable, LONGEST_TEXT } from "./lookalikes";
import { cutAtRules, middleOf } from "./ruling";
import { isValue } from "./values";
import { splitOffTables } from "./tables";
import { toRuledGrid } from "./toGrid";

export type InkTable = Box & { grid: Grid };

/** In sizes. */
const SHORTEST_TABLE = 8;
const SAME_MARGIN = 1.5;
const FARTHEST_RULE = 2.5;
const FARTHEST_ROW = 8;

/** Rules of one width, one below another, as over and under a table's rows. */
const findLadders = (across: Box[], size: number): Box[][] => {
  const gather = (rules: Box[], side: "left" | "right") =>
    splitBefore(
      rules.sort((a, b) => a[side] - b[side]),
      (rule, [first]) => rule[side] - first[side] > SAME_MARGIN * size,
    );
  return gather(
    across.filter((rule) => lengthOf(rule) > SHORTEST_TABLE * size),
    "left",
  )
    .flatMap((rules) => gather(rules, "right"))
    .filter((rules) => rules.length > 1)
    .sort((a, b) => lengthOf(b[0]) - lengthOf(a[0]));
};

/** The tops and bottoms of shaded rows part them as rules do. */
const edgesOf = (fills: Box[], size: number) =>
  joinRules(
    fills.flatMap((fill) => [
      { ...fill, bottom: fill.top },
      { ...fill, top: fill.bottom },
    ]),
    size,
  );

const boxOf = (pieces: Piece[]): Box =>
  boxAround(
    pieces.map(({ left, right, y, size }) => ({
      left,
      right,
      top: y - size / 2,
      bottom: y + size / 2,
    })),
  );

/** The tables among some pieces that fill a ladder's width and lie on its rungs. */
const tablesOnLadder = (
  ladder: Box[],
  pieces: Piece[],
  ink: LevelInk,
  size: number,
): InkTable[] => {
  const lane = extentOf(ladder);
  const prose = findProse(pieces);
  const isForeign = (piece: Piece) =>
    lengthOf(piece) - overlapOf(piece, lane) > SAME_MARGIN * size ||
    (prose.get(piece)?.lineCount ?? 0) > LONGEST_TEXT;
  return splitBefore(
    toRows(pieces),
    (row, [first]) =>
      row.pieces.some(isForeign) || first.pieces.some(isForeign),
  )
    .flatMap((rows) => splitOffTables(rows, prose, ink))
    .flatMap((stretch) => {
      if (!("grid" in stretch)) return [];
      const cells = piecesIn(stretch.grid);
      const box = boxOf(cells);
      const reach = FARTHEST_RULE * size;
      const rungs = ladder.filter(
        ({ top }) => top > box.top - reach && top < box.bottom + reach,
      );
      const leastRungs = shareOf(cells, isValue) > 0.3 ? 2 : 3;
      return rungs.length >= leastRungs && lengthOf(box) > 0.7 * lengthOf(lane)
        ? { ...boxAround([box, ...rungs]), grid: stretch.grid }
        : [];
    });
};

/** Takes the tables that rules and shading reveal out of a page, and leaves the other runs and ink. */
export const takeInkTables = (runs: Span[][], pageInk: LevelInk) => {
  const size = median(runs.map(([span]) => span.size));
  const ink = {
    ...pageInk,
    pictures: [...pageInk.pictures, ...findBarCharts(pageInk.fills, size)],
  };
  const runsBetween = indexBy(
    cutAtRules(runs.map(toPiece), ink.down),
    ({ y }) => y,
  );
  const taken = new Set<Quad>();
  const tables: InkTable[] = [];
  const take = (table: InkTable) => {
    tables.push(table);
    for (const { spans } of piecesIn(table.grid))
      for (const { word } of spans) taken.add(word.box);
  };
  const isFree = ({ word }: Span) => !taken.has(word.box);
  const piecesOf = (free: Piece[]) =>
    toPhrases(
      free
        .map(({ spans }) => spans.filter(isFree))
        .filter(({ length }) => length),
    );

  for (const whole of findFrames(ink, size)) {
    const inside = runsBetween(whole.top, whole.bottom).filter(
      (run) => middleOf(run) > whole.left && middleOf(run) < whole.right,
    );
    if (
      inside.length < 4 ||
      !whole.down.some(
        ({ left }) => left > whole.left + size && left < whole.right - size,
      )
    )
      continue;
    const all = cutAtRules(piecesOf(inside), whole.down).sort(byY);
    for (const { frame, pieces } of splitFrame(whole, all, size)) {
      const grid = toRuledGrid(pieces, frame, frame);
      const { left, right, top, bottom } = frame;
      if (isRuledTable(grid)) take({ left, right, top, bottom, grid });
    }
  }
  const isOutside = (box: Box) =>
    !tables.some(
      (table) =>
        overlapOf(table, box) > -size / 2 &&
        box.top < table.bottom + size / 2 &&
        box.bottom > table.top - size / 2 &&
        overlapOf(table, box) > lengthOf(box) - size,
    );
  const across = joinRules(
    [...ink.across, ...edgesOf(ink.fills, size)],
    size,
  ).filter(isOutside);
  for (const ladder of findLadders(across, size)) {
    const lane = boxAround(ladder);
    const near = runsBetween(lane.top - FARTHEST_ROW * size, Infinity).filter(
      (run) => overlapOf(run, lane) > 0,
    );
    tablesOnLadder(ladder, piecesOf(near), { ...ink, across }, size).forEach(
      take,
    );
  }
  return {
    tables,
    runs: runs.map((run) => run.filter(isFree)).filter(({ length }) => length),
    ink: {
      ...ink,
      across: ink.across.filter(isOutside),
      down: ink.down.filter(isOutside),
      fills: ink.fills.filter(isOutside),
    },
  };
};
