import {
  highest,
  lastOf,
  lowest,
  median,
  pairsOf,
  splitBefore,
  sum,
} from "./lists";
import { chainsOf, findNeighbours, type Neighbours } from "./neighbours";
import {
  joinPieces,
  lengthOf,
  overlapOf,
  sizeRatio,
  toPiece,
  type Extent,
  type Piece,
  type Span,
} from "./piece";
import { isFigure, startsListItem } from "./wording";

/** Gaps, in sizes. No space between words is wider, even in justified text. */
const WIDEST_SPACE = 2.5;
/** Nothing but a space is narrower. */
const NARROWEST_GUTTER = 0.3;
/** How many lines up and down are asked what a gap is. */
const LOOK = 5;

/** The mean space between a piece's words, in sizes. */
const spaceOf = (piece: Piece) =>
  (lengthOf(piece) - sum(piece.spans, lengthOf)) /
  (piece.spans.length - 1) /
  piece.size;

/** A run that bridges the same gap has white there too, and does not cross. */
const crosses = (piece: Piece, gap: Extent, slack: number) =>
  piece.left < gap.left + slack &&
  piece.right > gap.right - slack &&
  !pairsOf(piece.spans).some(
    ([a, b]) =>
      b.left - a.right > 2 * spaceOf(piece) * piece.size &&
      overlapOf({ left: a.right, right: b.left }, gap) >
        NARROWEST_GUTTER * piece.size,
  );

/**
 * Looks along a gap, up and down, until text crosses it. Counts the lines that
 * start or end at it, and the directions in which the very next line crosses.
 */
const survey = (gap: Extent, piece: Piece, { within }: Neighbours) => {
  const slack = piece.size / 2;
  let [edges, crossings] = [0, 0];
  for (const others of [
    within(piece, -LOOK, -0.5).reverse(),
    within(piece, 0.5, LOOK),
  ]) {
    const crossing = others.find((other) => crosses(other, gap, slack / 2));
    const distance = crossing ? Math.abs(crossing.y - piece.y) : Infinity;
    const open = others.filter(
      (other) => Math.abs(other.y - piece.y) < distance - slack,
    );
    const starts = open.filter(
      (other) => Math.abs(other.left - gap.right) < slack,
    ).length;
    const ends = open.filter(
      (other) => Math.abs(other.right - gap.left) < slack,
    ).length;
    edges += Math.max(starts, ends);
    if (crossing && !starts && !ends) crossings++;
  }
  return { edges, crossings };
};

const DECIMAL_AMOUNT = /^[-($€£]*\d[\d,]*\.\d+[)%]?$/;

/** Two amounts with nothing between them are two cells, however close. */
const areAmounts = (a: Span, b: Span) =>
  DECIMAL_AMOUNT.test(a.word.text) && DECIMAL_AMOUNT.test(b.word.text);

/** Cuts runs that bridge a gutter or two cells, as the lines around them show. */
const cutBridges = (pieces: Piece[]): Piece[] => {
  const neighbours = findNeighbours(pieces);
  const usualSpace = median(
    pieces.filter(({ spans }) => spans.length > 1).map(spaceOf),
  );
  const leastGap = Math.max(NARROWEST_GUTTER, Math.min(1.5 * usualSpace, 0.9));
  return pieces.flatMap((piece) => {
    const { spans, size } = piece;
    const parts = splitBefore(spans, (span, group, index) => {
      const previous = spans[index - 1];
      const isInitial = index === 1 && previous.size > 2 * span.size;
      if (isInitial || areAmounts(previous, span)) return true;
      if (span.left - previous.right < leastGap * size) return false;
      // Text of the other direction is out of order, so compare whole parts.
      const left = highest(group, (each) => each.right);
      const right = lowest(spans.slice(index), (each) => each.left);
      if (right - left > WIDEST_SPACE * size) return true;
      // In a justified line, every space is wide.
      const usual = spans.length > 4 ? spaceOf(piece) : 0;
      const isWide = right - left > 1.3 * usual * size;
      return isWide && survey({ left, right }, piece, neighbours).edges >= 2;
    });
    return parts.length === 1 ? piece : parts.map(toPiece);
  });
};

const CURRENCY_SIGN = /^[$€£¥]$/;

const belongTogether = (piece: Piece, next: Piece, neighbours: Neighbours) => {
  const gap = (next.left - piece.right) / Math.max(piece.size, next.size);
  // Accounts set the sign at the far side of the column from its amount.
  if (CURRENCY_SIGN.test(piece.text)) return isFigure(next.text);
  if (gap > 2 * WIDEST_SPACE) return false;
  if (
    piece.spans.length === 1 &&
    !isFigure(next.text) &&
    startsListItem(`${piece.text} `)
  ) {
    return !/^[-–]$/.test(piece.text) || gap < WIDEST_SPACE / 2;
  }
  // A raised or lowered sign is small, and so is a word without tall letters.
  const smaller = piece.size < next.size ? piece : next;
  const isUneven = sizeRatio(piece, next) > 1.8;
  if (isUneven) return gap < NARROWEST_GUTTER && smaller.spans.length === 1;
  if (gap > WIDEST_SPACE) return false;
  const { edges, crossings } = survey(
    { left: piece.right, right: next.left },
    piece,
    neighbours,
  );
  if (edges >= 2) return false;
  if (areAmounts(lastOf(piece.spans), next.spans[0])) return crossings === 2;
  if (isFigure(piece.text) && isFigure(next.text))
    return gap < NARROWEST_GUTTER;
  // A gap that the lines on both sides cover is a space, however wide.
  if (crossings === 2) return true;
  return gap < (crossings && !isFigure(next.text) ? 1.2 : 0.8);
};

/** Joins runs that were split within a line, and bullets to their text. */
const joinSplits = (pieces: Piece[]): Piece[] => {
  const neighbours = findNeighbours(pieces);
  return chainsOf(neighbours.sorted, (piece) => {
    const next = neighbours.after(piece);
    return next && belongTogether(piece, next, neighbours) ? next : undefined;
  }).map(joinPieces);
};

/** Recuts runs, so that each piece is one line of one column or cell. */
export const toPhrases = (runs: Span[][]): Piece[] =>
  joinSplits(cutBridges(runs.map(toPiece)));
