import { depthOf, transpose, type Box, type LevelInk } from "../level/levelInk";
import {
  countBelow,
  groupBy,
  indexBy,
  lastOf,
  splitBefore,
  sum,
} from "../lists";
import {
  extentOf,
  lengthOf,
  middleOf,
  overlapOf,
  toPiece,
  widen,
  type Extent,
  type Piece,
  type Span,
} from "../piece";

/** The share of a table's width. */
const NEARLY_ACROSS = 0.85;

export type Rules = Pick<LevelInk, "across" | "down">;

/** The rules that lie on one line, turned to run across. */
export type Border = { at: number; rules: Box[] };

/** In sizes: no text fits between rules as close as this, so they are one border. */
const NARROWEST_CELL = 0.55;

export const toBorders = (rules: Box[], size: number): Border[] =>
  splitBefore(
    [...rules].sort((a, b) => a.top - b.top),
    (rule, [first]) => rule.top - first.top > NARROWEST_CELL * size,
  ).map((group) => ({
    at: (group[0].top + lastOf(group).top) / 2,
    rules: group,
  }));

export const isDrawnAt = ({ rules }: Border, place: number): boolean =>
  rules.some(({ left, right }) => left <= place && place <= right);

/** How much of an extent, from 0 to 1, a border's rules run along. */
export const drawnShareOf = ({ rules }: Border, extent: Extent): number =>
  sum(rules, (rule) => Math.max(0, overlapOf(rule, extent))) / lengthOf(extent);

/** The number of the strip between borders that a place lies in. */
export const stripOf = (borders: Border[], place: number): number =>
  countBelow(borders, place, ({ at }) => at);

/** The items in each strip that has any, after its number, from the top down. */
export const toStrips = <Item extends { y: number }>(
  items: Item[],
  borders: Border[],
) =>
  [...groupBy(items, ({ y }) => stripOf(borders, y))].sort(([a], [b]) => a - b);

/** In sizes. */
const TALLEST_LETTER = 1.3;

/** A letter that touches a rule leaves its stem as a short rule within its word. */
export const withoutStems = (
  down: Box[],
  runs: Span[][],
  size: number,
): Box[] => {
  const wordsBetween = indexBy(runs.flat(), ({ leftY }) => leftY);
  return down.filter(
    (rule) =>
      depthOf(rule) > TALLEST_LETTER * size ||
      !wordsBetween(rule.top, rule.bottom).some(
        (word) => overlapOf(rule, widen(word, -size / 2)) >= 0,
      ),
  );
};

/** Cuts each piece where a rule runs down between its words. */
export const cutAtRules = (pieces: Piece[], down: Box[]): Piece[] => {
  const between = indexBy(down.map(transpose), ({ top }) => top);
  return pieces.flatMap((piece) => {
    const parts = splitBefore(piece.spans, (span, part) => {
      const ends = [middleOf(lastOf(part)), middleOf(span)];
      return between(Math.min(...ends), Math.max(...ends)).some(
        ({ left, right }) => left < piece.y && piece.y < right,
      );
    });
    return parts.length === 1 ? piece : parts.map(toPiece);
  });
};

/** The rules that run across all of a table's columns, or nearly. */
export const rulesAcross = (columns: Extent[], across: Box[]): Box[] => {
  const table = extentOf(columns);
  return across.filter(
    (rule) => overlapOf(rule, table) > NEARLY_ACROSS * lengthOf(table),
  );
};
