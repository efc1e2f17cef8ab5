import { shareOf } from "@right-click/common/layout/lists";
import partition from "lodash/partition.js";
import {
  type Direction,
  type PageTools,
  QUARTER_TURN,
} from "@/ocr/paddle/orient/findDirection";
import { joinOverlapping } from "@/ocr/paddle/orient/joinOverlapping";
import {
  evidenceOf,
  type Glyph,
  isIdeograph,
  meanChance,
} from "@/ocr/paddle/read/lattice";
import { glanceAtSets, type Reader } from "@/ocr/paddle/read/reader";
import {
  aspectOf,
  crosswise,
  heightAtShare,
  isAlong,
  pointedAt,
  reversed,
  type Ribbon,
} from "@/ocr/ribbon";

/** A place that may hold level `rows`, or else one of the lines in `wholes`. */
type Puzzle = { rows: Ribbon[]; wholes: Ribbon[] };

/** A line this much taller than usual, and this short, may be several. */
const BLOCK = { height: 1.4, aspect: 3 };

const isColumn = (glyphs: Glyph[]) =>
  glyphs.length > 1 && shareOf(glyphs, isIdeograph) > 0.5;

const solve = async ({ rows, wholes }: Puzzle, read: Reader) => {
  if (rows.length < 2 && wholes.length === 1) return wholes;
  const ways = [rows, ...wholes.map((whole) => [whole])];
  const readings = await glanceAtSets(read, ways);
  if (wholes.length > 1 && isColumn(readings[1])) return ways[1];
  const scores = readings.map(evidenceOf);
  // The readers make a fair guess at a stack of digits too, so sure rows are favoured.
  scores[0] = scores[0] * (meanChance(readings[0]) < 0.8 ? 1 : 1.3) + 0.1;
  return ways[scores.indexOf(Math.max(...scores))];
};

/**
 * Points each line the way it reads. What crosses the page's lines may be a
 * turned label, or a table's column of short numbers that was found as one line
 * and must be cut into rows; so may a block that is too tall for the page.
 */
export const faceLines = async (
  lines: Ribbon[],
  { angle, isVertical }: Direction,
  tools: PageTools,
) => {
  const [along, across] = partition(lines, (line) => isAlong(line, angle));
  const level = along.map((line) => pointedAt(line, angle));
  const down = angle + QUARTER_TURN;
  const steep = joinOverlapping(
    across.map((line) => pointedAt(line, down)),
    down,
  );
  if (isVertical) return [...joinOverlapping(level, angle), ...steep];
  const usualHeight = heightAtShare(level, 0.5) ?? 0;
  const [blocks, plain] = partition(
    level,
    (line) =>
      line.height > BLOCK.height * usualHeight && aspectOf(line) < BLOCK.aspect,
  );
  const rows = await tools.cutIntoRows([...steep, ...blocks.map(crosswise)]);
  const solved = await Promise.all(
    [
      ...steep.map((line) => [line, reversed(line)]),
      ...blocks.map((block) => [block]),
    ].map((wholes, i) => solve({ rows: rows[i], wholes }, tools.quick)),
  );
  const [newLevel, stillSteep] = partition(solved.flat(), (line) =>
    isAlong(line, angle),
  );
  return [...joinOverlapping([...plain, ...newLevel], angle), ...stillSteep];
};
