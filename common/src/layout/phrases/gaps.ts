import { depthOf, type Box } from "../level/levelInk";
import { indexBy } from "../lists";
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
/** How far a gutter is followed, and in what steps, in sizes. */
const GUTTER_LOOK = { farthest: 30, step: 3 };

/**
 * Whether a gap is part of a gutter as narrow as a space: white that runs past
 * many lines, some of which start at it while others end at it.
 */
export const isInGutter = (
  gap: Extent,
  piece: Piece,
  { within }: Neighbours,
): boolean => {
  const slack = piece.size / 2;
  const middle = (gap.left + gap.right) / 2;
  const closes = ({ left, right }: Extent) =>
    left < middle - slack / 2 && right > middle + slack / 2;
  let [lines, starts, ends, nearest] = [0, 0, 0, Infinity];
  const follow = (way: number) => {
    for (
      let from = 0.5;
      from < GUTTER_LOOK.farthest;
      from += GUTTER_LOOK.step
    ) {
      const [near, far] = [way * from, way * (from + GUTTER_LOOK.step)];
      const found = within(
        piece,
        Math.min(near, far),
        Math.max(near, far),
        widen(gap, slack),
      );
      if (!found.length) return;
      for (const line of way < 0 ? found.reverse() : found) {
        if (line.spans.some(closes)) return;
        if (line.size < piece.size / 1.4) continue;
        nearest = Math.min(nearest, Math.abs(line.y - piece.y));
        lines += Number(line.right > gap.right + slack);
        starts += Number(Math.abs(line.left - gap.right) < slack);
        ends += Number(Math.abs(line.right - gap.left) < slack);
      }
    }
  };
  follow(-1);
  follow(1);
  // A caption or a title stands off from the columns that it lies over.
  return (
    nearest < 1.8 * piece.size &&
    lines >= LONGEST_RIVER &&
    Math.min(starts, ends) >= 2
  );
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
