import {
  boxAround,
  joinRules,
  type Box,
  type LevelInk,
} from "../level/levelInk";
import { shareOf, splitBefore } from "../lists";
import { toPhrases } from "../phrases/phrases";
import { lengthOf, overlapOf, type Piece } from "../piece";
import { findProse } from "../prose";
import { toRows } from "../rows";
import { boxOf, piecesIn, type InkTable } from "./grid";
import { LONGEST_TEXT } from "./lookalikes";
import { goesOnSideways, type RunsBetween } from "./surroundings";
import { splitOffTables } from "./tables";
import { isValue } from "./values";

/** In sizes. */
const SHORTEST_TABLE = 8;
const SAME_MARGIN = 1.5;
const FARTHEST_RULE = 2.5;
const FARTHEST_ROW = 8;

/** Rules of one width, one below another, as over and under a table's rows. */
export const findLadders = (across: Box[], size: number): Box[][] => {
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
export const edgesOf = (fills: Box[], size: number) =>
  joinRules(
    fills.flatMap((fill) => [
      { ...fill, bottom: fill.top },
      { ...fill, top: fill.bottom },
    ]),
    size,
  );

/** The tables that fill a ladder's width and lie on its rungs. */
export const tablesOnLadder = (
  ladder: Box[],
  runsBetween: RunsBetween,
  ink: LevelInk,
  size: number,
): InkTable[] => {
  const lane = boxAround(ladder);
  const pieces = toPhrases(
    runsBetween(lane.top - FARTHEST_ROW * size, Infinity)
      .filter((run) => overlapOf(run, lane) > 0)
      .map((run) => run.spans),
  );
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
      return rungs.length >= leastRungs &&
        lengthOf(box) > 0.7 * lengthOf(lane) &&
        !goesOnSideways(stretch.grid, lane, runsBetween)
        ? { ...boxAround([box, ...rungs]), grid: stretch.grid }
        : [];
    });
};
