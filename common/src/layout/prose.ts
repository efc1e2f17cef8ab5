import { highest, pairsOf, shareOf, splitBefore, lastOf, sum } from "./lists";
import { chainsOf, findNeighbours } from "./neighbours";
import { lengthOf, overlapOf, type Piece } from "./piece";
import {
  endsSentence,
  hasLowerCase,
  isFigure,
  startsInLowerCase,
  wordCount,
} from "./wording";

/** Whether the sentence on one line seems to go on in the next. */
const runsOn = (line: Piece, next: Piece, width: number) => {
  if (isFigure(line.text) || lengthOf(line) < 0.7 * width) return false;
  if (hasLowerCase(next.text)) return startsInLowerCase(next.text);
  // Without letter case to go by, the sign is a full line of several words.
  return (
    !endsSentence(line.text) &&
    lengthOf(line) > 0.85 * width &&
    wordCount(line) >= 3
  );
};

const isProse = (lines: Piece[]) => {
  const width = highest(lines, lengthOf);
  return (
    sum(lines, wordCount) >= Math.max(7, 2.3 * lines.length) &&
    shareOf(pairsOf(lines), ([line, next]) => runsOn(line, next, width)) >= 0.3
  );
};

/**
 * The pieces that are lines of running text, as against cells and labels, each
 * with the number of lines in its passage.
 */
export const findProse = (pieces: Piece[]): Map<Piece, number> => {
  const { sorted, under } = findNeighbours(pieces);
  const stacks = chainsOf(sorted, (piece) => {
    const next = under(piece);
    return next &&
      overlapOf(piece, next) > Math.min(lengthOf(piece), lengthOf(next)) / 2
      ? next
      : undefined;
  });
  const passages = stacks.flatMap((stack) =>
    splitBefore(stack, (line, group) => {
      const previous = lastOf(group);
      const pitch =
        group.length > 1 ? previous.y - group[group.length - 2].y : Infinity;
      return (
        line.y - previous.y > 1.4 * pitch ||
        lengthOf(line) > 1.5 * highest(group, lengthOf) ||
        Math.abs(line.left - previous.left) > 5 * line.size
      );
    }),
  );
  return new Map(
    passages
      .filter(isProse)
      .flatMap((lines) => lines.map((line) => [line, lines.length] as const)),
  );
};
