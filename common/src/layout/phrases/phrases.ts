import { isUnspaced } from "../../page/scripts";
import type { Box } from "../level/levelInk";
import { highest, lastOf, lowest, median, splitBefore, sum } from "../lists";
import { chainsOf, findNeighbours, type Neighbours } from "../neighbours";
import {
  joinPieces,
  lengthOf,
  sizeRatio,
  toPiece,
  type Piece,
  type Span,
} from "../piece";
import { isFigure, startsInLowerCase, startsListItem } from "../wording";
import {
  createGutterTest,
  createRuleTest,
  isStretchedSpace,
  partsTiers,
  surveyGap,
  type Survey,
} from "./gaps";
import { cutAtSmudges } from "./smudges";

/** How many times larger than its neighbour a word of another line is. */
const OTHER_TYPE = 1.8;
/** Against its line's other spaces. */
const STANDS_OUT = 1.3;

/** Gaps, in sizes: nothing but a space is narrower than the first. */
const NARROWEST_GUTTER = 0.4;
const PLAIN_SPACE = 0.8;
const JUSTIFIED_SPACE = 2.5;
const WIDEST_SPACE = 10;

const DECIMAL_AMOUNT = /^[-($€£]*\d[\d,]*\.\d+[)%]?$/;
const CURRENCY_SIGN = /^[$€£¥]$/;

/** The mean space between a piece's words, in sizes. */
const spaceOf = (piece: Piece) =>
  (lengthOf(piece) - sum(piece.spans, lengthOf)) /
  (piece.spans.length - 1) /
  piece.size;

/** Two amounts with nothing between them are two cells, however close. */
const areAmounts = (a: Span, b: Span) =>
  DECIMAL_AMOUNT.test(a.word.text) && DECIMAL_AMOUNT.test(b.word.text);

/** Ragged words often end near one another, so there only starts count. */
const isAtMargin = ({ starts, ends }: Survey, before: Span, width: number) =>
  starts >= 2 ||
  (ends >= 2 && (width > PLAIN_SPACE || isFigure(before.word.text)));

/** Cuts runs that bridge a gutter or two cells, as the lines around them show. */
const cutBridges = (pieces: Piece[], rules: Box[]): Piece[] => {
  const neighbours = findNeighbours(pieces);
  const isRuled = createRuleTest(rules);
  const isInGutter = createGutterTest(neighbours);
  const usualSpace = median(
    pieces.filter(({ spans }) => spans.length > 1).map(spaceOf),
  );
  const widestUsual = Math.max(
    NARROWEST_GUTTER,
    Math.min(1.5 * usualSpace, PLAIN_SPACE),
  );
  return pieces.flatMap((piece) => {
    const { spans, size } = piece;
    const hasNoSpaces = isUnspaced(piece.text);
    const leastWidth = hasNoSpaces ? NARROWEST_GUTTER / 2 : widestUsual;
    const parts = splitBefore(spans, (span, part, index) => {
      const before = spans[index - 1];
      const isInitial = index === 1 && before.size > 2 * span.size;
      if (isInitial || areAmounts(before, span)) return true;
      const space = { left: before.right, right: span.left };
      if (isRuled(piece, space)) return true;
      const isSpaced = !span.word.isJoinedToPrevious && lengthOf(space) > 0;
      if (isSpaced && isInGutter(space, piece)) return true;
      if (hasNoSpaces && partsTiers(space, piece, neighbours)) return true;
      if (lengthOf(space) < leastWidth * size) return false;
      // Text of the other direction is out of order, so compare whole parts.
      const left = highest(part, (each) => each.right);
      const right = lowest(spans.slice(index), (each) => each.left);
      const width = (right - left) / size;
      if (width < leastWidth || width > JUSTIFIED_SPACE)
        return width > JUSTIFIED_SPACE;
      const survey = surveyGap({ left, right }, piece, neighbours);
      const isMidSentence =
        startsInLowerCase(span.word.text) && width < PLAIN_SPACE;
      if (isMidSentence && survey.crossings && !survey.ends) return false;
      // In a justified line every space is wide, so it takes both margins to tell.
      const standsOut = spans.length < 5 || width > STANDS_OUT * spaceOf(piece);
      return standsOut
        ? isAtMargin(survey, before, width)
        : Math.min(survey.starts, survey.ends) >= 2;
    });
    return parts.length === 1 ? piece : parts.map(toPiece);
  });
};

const belongTogether = (piece: Piece, next: Piece, neighbours: Neighbours) => {
  const width = (next.left - piece.right) / Math.max(piece.size, next.size);
  // Accounts set the sign at the far side of the column from its amount.
  if (CURRENCY_SIGN.test(piece.text)) return isFigure(next.text);
  if (
    piece.spans.length === 1 &&
    startsListItem(`${piece.text} `) &&
    !isFigure(next.text)
  ) {
    // A dash may be an empty cell instead of a bullet.
    return width < (/^[-–]$/.test(piece.text) ? 0.5 : 2) * JUSTIFIED_SPACE;
  }
  const gap = { left: piece.right, right: next.left };
  if (width > WIDEST_SPACE) return false;
  const survey = surveyGap(gap, piece, neighbours);
  if (
    Math.min(survey.starts, survey.ends) < 2 &&
    isStretchedSpace(gap, piece, neighbours)
  )
    return true;
  if (width > JUSTIFIED_SPACE) return false;
  if (sizeRatio(piece, next) > OTHER_TYPE) {
    // A raised sign is small, and so is a word without tall letters.
    const smaller = piece.size < next.size ? piece : next;
    return width < NARROWEST_GUTTER && smaller.spans.length === 1;
  }
  if (Math.max(survey.starts, survey.ends) >= 2) return false;
  if (
    survey.starts &&
    survey.ends &&
    survey.crossings < 2 &&
    width > NARROWEST_GUTTER
  )
    return false;
  if (areAmounts(lastOf(piece.spans), next.spans[0])) return false;
  if (survey.crossings === 2) return true;
  if (isFigure(next.text))
    return width < (isFigure(piece.text) ? NARROWEST_GUTTER : PLAIN_SPACE);
  return width < (survey.crossings ? 1.5 : 1) * PLAIN_SPACE;
};

/** Joins runs that were split within a line, and bullets to their text. */
const joinSplits = (pieces: Piece[], rules: Box[]): Piece[] => {
  const neighbours = findNeighbours(pieces);
  const isRuled = createRuleTest(rules);
  return chainsOf(neighbours.sorted, (piece) => {
    const next = neighbours.after(piece);
    if (!next || isRuled(piece, { left: piece.right, right: next.left }))
      return undefined;
    return belongTogether(piece, next, neighbours) ? next : undefined;
  }).map(joinPieces);
};

/** Recuts runs, so that each piece is one line of one column or cell. `rules` run down. */
export const toPhrases = (runs: Span[][], rules: Box[] = []): Piece[] =>
  cutAtSmudges(joinSplits(cutBridges(runs.map(toPiece), rules), rules));
