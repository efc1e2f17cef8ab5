import { depthOf, type Box } from "../level/levelInk";
import { indexBy, sum, takeWhile } from "../lists";
import { FARTHEST_NEXT_LINE, type Neighbours } from "../neighbours";
import {
  byLeft,
  extentOf,
  lengthOf,
  overlapOf,
  sizeRatio,
  widen,
  type Extent,
  type Piece,
} from "../piece";
import { isFigure, startsInLowerCase } from "../wording";

/** What the lines above and below say about a gap in a line. */
export type Survey = {
  /** Lines that start where the gap ends, as at a column's left margin. */
  starts: number;
  /** Lines that end where the gap starts. */
  ends: number;
  /** In how many of the two directions the very next line runs across it. */
  crossings: number;
};

/** How far up and down to look, in sizes. */
const LOOK = 6;

/** Looks along a gap in a piece's line, up and down, until a word closes it. */
export const surveyGap = (
  gap: Extent,
  piece: Piece,
  { within }: Neighbours,
): Survey => {
  const slack = piece.size / 2;
  const survey = { starts: 0, ends: 0, crossings: 0 };
  for (const lines of [
    within(piece, -LOOK, -0.5, widen(gap, slack)).reverse(),
    within(piece, 0.5, LOOK, widen(gap, slack)),
  ]) {
    let [hasEdges, isCrossed] = [false, false];
    for (const line of lines) {
      if (
        line.left < gap.left + slack / 2 &&
        line.right > gap.right - slack / 2
      ) {
        isCrossed ||=
          Math.abs(line.y - piece.y) < FARTHEST_NEXT_LINE * piece.size;
        // A run that bridges the same gap has white there, and closes nothing.
        if (line.spans.some((span) => overlapOf(span, gap) > lengthOf(gap) / 2))
          break;
        continue;
      }
      const starts = Math.abs(line.left - gap.right) < slack;
      const ends = Math.abs(line.right - gap.left) < slack;
      survey.starts += Number(starts);
      survey.ends += Number(ends);
      hasEdges ||= starts || ends;
    }
    if (isCrossed && !hasEdges) survey.crossings++;
  }
  return survey;
};

/** No river in justified text runs past this many lines. */
const LONGEST_RIVER = 8;
/** A gutter is followed in this many steps, each of this many sizes. */
const GUTTER_STEPS = 10;
const GUTTER_STEP = 3;

const hasWordOver = ({ spans }: Piece, left: number, right: number) =>
  spans.some((span) => span.left < left && span.right > right);

/**
 * Makes a test of whether a gap in a piece is part of a gutter as narrow as a
 * space: white that runs past many lines, of which some start at it and some end.
 */
export const createGutterTest = ({ sorted, within }: Neighbours) => {
  const startingIn = indexBy(sorted, ({ left }) => left);
  const endingIn = indexBy(sorted, ({ right }) => right);
  return (gap: Extent, piece: Piece): boolean => {
    const { left, right } = gap;
    const slack = piece.size / 2;
    const starts = startingIn(right - slack, right + slack);
    if (starts.length < 2) return false;
    const ends = endingIn(left - slack, left + slack);
    if (ends.length < 2) return false;
    const middle = (left + right) / 2;
    const beside: Piece[] = [];
    for (const way of [-1, 1])
      for (let at = 0, isOpen = true; isOpen && at < GUTTER_STEPS; at++) {
        const depth = way * (0.5 + (at + 0.5) * GUTTER_STEP);
        const found = within(
          piece,
          depth - GUTTER_STEP / 2,
          depth + GUTTER_STEP / 2,
          widen(gap, slack),
        );
        isOpen = false;
        for (const line of way < 0 ? found.reverse() : found) {
          isOpen = !hasWordOver(line, middle - slack / 2, middle + slack / 2);
          if (!isOpen) break;
          if (line.size >= piece.size / 1.4) beside.push(line);
        }
      }
    const count = (passes: (line: Piece) => boolean) =>
      beside.filter(passes).length;
    return (
      // A caption or a title stands off from the columns that it lies over.
      beside.some(({ y }) => Math.abs(y - piece.y) < 1.8 * piece.size) &&
      count((line) => line.right > right + slack) >= LONGEST_RIVER &&
      count((line) => starts.includes(line)) >= 2 &&
      count((line) => ends.includes(line)) >= 2
    );
  };
};

/** In sizes: the boxes of unspaced letters lie closer than this. */
const NARROWEST_BREAK = 0.2;
const FEWEST_TIER_LINES = 4;

/** Unspaced text has no rivers, so a break that runs on through the lines beside it parts two tiers. */
export const partsTiers = (
  gap: Extent,
  piece: Piece,
  { within }: Neighbours,
): boolean => {
  const { size } = piece;
  const isSetSolid = (line: Piece) =>
    sum(line.spans, lengthOf) > 0.85 * lengthOf(line);
  if (lengthOf(gap) < NARROWEST_BREAK * size || !isSetSolid(piece))
    return false;
  const isBroken = ({ spans }: Piece) =>
    lengthOf(gap) - sum(spans, (span) => Math.max(0, overlapOf(span, gap))) >
    (NARROWEST_BREAK * size) / 2;
  const near = widen(gap, size);
  const lines = [
    within(piece, -2 * LOOK, -0.5, near).reverse(),
    within(piece, 0.5, 2 * LOOK, near),
  ].flatMap((side) => takeWhile(side, isBroken));
  return [
    lines.filter(({ left }) => left < near.left),
    lines.filter(({ right }) => right > near.right),
  ].every(({ length }) => length >= FEWEST_TIER_LINES);
};

/** In sizes: a shorter rule may be the stem of a letter, or a box to tick. */
const SHORTEST_DIVIDER = 3;

/** Makes a test of whether one of the rules runs down through a gap in a piece's line. */
export const createRuleTest = (rules: Box[]) => {
  const rulesIn = indexBy(rules, (rule) => rule.left);
  return ({ y, size }: Piece, { left, right }: Extent): boolean =>
    rulesIn(left - size / 3, right + size / 3).some(
      (rule) =>
        rule.top < y &&
        rule.bottom > y &&
        depthOf(rule) > SHORTEST_DIVIDER * size,
    );
};

/** In sizes: only a column narrower than this needs spaces as wide as a table's. */
const NARROW_COLUMN = 22;

/** Whether a gap is a stretched space: its row of words fills a narrow column, like the lines near it. */
export const isStretchedSpace = (
  gap: Extent,
  piece: Piece,
  { within }: Neighbours,
): boolean =>
  within(piece, -LOOK, LOOK, gap).some((line) => {
    const isFullLine =
      line.left < gap.left &&
      line.right > gap.right &&
      line.spans.length > 2 &&
      lengthOf(line) < NARROW_COLUMN * piece.size &&
      sizeRatio(line, piece) < 1.25;
    if (!isFullLine) return false;
    const row = within(piece, -0.4, 0.4, widen(line, -piece.size / 2)).sort(
      byLeft,
    );
    const { left, right } = extentOf(row);
    return (
      Math.abs(left - line.left) < 1.5 * piece.size &&
      Math.abs(right - line.right) < 0.4 * piece.size &&
      row.slice(1).some(({ text }) => startsInLowerCase(text)) &&
      !row.some(({ text }) => isFigure(text))
    );
  });
