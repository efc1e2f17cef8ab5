import {
  highest,
  lastOf,
  pairsOf,
  quantile,
  shareOf,
  splitBefore,
  sum,
} from "./lists";
import { chainsOf, findNeighbours } from "./neighbours";
import { areCentred, lengthOf, overlapOf, type Piece } from "./piece";
import {
  endsSentence,
  hasLowerCase,
  isFigure,
  startsInLowerCase,
  wordCount,
} from "./wording";

/** Against a passage's width: a line that a sentence may go on from, and a full one. */
const RAGGED_LINE = 0.7;
const FULL_LINE = 0.92;
/** Running text has this many words, and this share of its lines run on. */
const FEWEST_WORDS = 7;
const FEWEST_WORDS_A_LINE = 2.3;
const LEAST_RUNNING_ON = 0.3;
/** Against the steps before and after it. */
const PASSAGE_STEP = 1.4;
/** In sizes. */
const FARTHEST_INDENT = 5;

/** Lines of running text. A callout is centred, as in a speech balloon. */
export type Passage = { lineCount: number; isCallout: boolean };

/** The pieces that are running text, as against cells and labels. */
export type Prose = Map<Piece, Passage>;

/** A passage with more lines than this is seldom the cell of a table. */
export const LONGEST_CELL = 6;

/** Whether the sentence on one line seems to go on in the next. */
const runsOn = (line: Piece, next: Piece, width: number) => {
  if (isFigure(line.text) || lengthOf(line) < RAGGED_LINE * width) return false;
  if (startsInLowerCase(next.text)) return true;
  // A capital may be a name's or a noun's, so the sign is a full, wordy line.
  const leastWords = hasLowerCase(next.text) ? 7 : 3;
  return (
    !endsSentence(line.text) &&
    lengthOf(line) > FULL_LINE * width &&
    wordCount(line) >= leastWords
  );
};

const isRunningText = (lines: Piece[]) => {
  const width =
    lines.length > 4
      ? quantile(lines.map(lengthOf), 0.7)
      : highest(lines, lengthOf);
  return (
    sum(lines, wordCount) >=
      Math.max(FEWEST_WORDS, FEWEST_WORDS_A_LINE * lines.length) &&
    shareOf(pairsOf(lines), ([line, next]) => runsOn(line, next, width)) >=
      LEAST_RUNNING_ON
  );
};

/** Unlike a centred column of cells, it is one text that ends with its last line. */
const isCallout = (lines: Piece[]) =>
  lines.length > 1 &&
  endsSentence(lastOf(lines).text) &&
  shareOf(lines.slice(0, -1), ({ text }) => /[^.]\.$/.test(text)) < 0.4 &&
  !lines.some((line) => isFigure(line.text)) &&
  shareOf(pairsOf(lines), ([a, b]) => areCentred(a, b)) > 0.6 &&
  shareOf(pairsOf(lines), ([a, b]) => Math.abs(a.left - b.left) > a.size / 4) >=
    0.5;

const startsPassage = (stack: Piece[], index: number) => {
  const stepTo = (at: number) =>
    at > 0 && at < stack.length ? stack[at].y - stack[at - 1].y : Infinity;
  const [previous, line] = [stack[index - 1], stack[index]];
  return (
    stepTo(index) >
      PASSAGE_STEP * Math.min(stepTo(index - 1), stepTo(index + 1)) ||
    (Math.abs(line.left - previous.left) > FARTHEST_INDENT * line.size &&
      !areCentred(line, previous) &&
      !startsInLowerCase(line.text))
  );
};

export const findProse = (pieces: Piece[]): Prose => {
  const { sorted, under } = findNeighbours(pieces);
  const stacks = chainsOf(sorted, (piece) => {
    const next = under(piece);
    return next &&
      overlapOf(piece, next) > Math.min(lengthOf(piece), lengthOf(next)) / 2
      ? next
      : undefined;
  });
  const prose: Prose = new Map();
  for (const lines of stacks.flatMap((stack) =>
    splitBefore(stack, (_line, _passage, index) => startsPassage(stack, index)),
  )) {
    const passage = { lineCount: lines.length, isCallout: isCallout(lines) };
    if (!passage.isCallout && !isRunningText(lines)) continue;
    for (const line of lines) prose.set(line, passage);
  }
  return prose;
};
