import { shareOf, sum } from "@right-click/common/layout/lists";
import { widthOf } from "@right-click/common/page/geometry";
import type { TextRun, Word } from "@right-click/common/page/words";
import partition from "lodash/partition.js";
import type { Reading } from "@/ocr/engine";
import { aspectOf, boxBetween, lengthOf, type Ribbon } from "@/ocr/ribbon";
import {
  keepWords,
  searchByPlace,
  wordsIn,
} from "@right-click/common/page/runs";
import { isMostlyWellRead, isWellRead, LOOK_ALIKE } from "@/ocr/wellRead";

/** In heights: a shorter line may be an icon, a stamp or a smudge. */
const MIN_LENGTH = 3.5;
/** The same for a picture that holds only a word or two. */
const MIN_LONE_LENGTH = 2;
const MAX_LONE_LINES = 3;
/** In heights: a bent line is straight enough over this length. */
const STRAIGHT_LENGTH = 8;
const MIN_SHARE_READ = 0.3;
/** Any page has a few lines of handwriting or damage. */
const FEW_SHARE = 0.15;
/** In heights: among so few, only a line this long can show what script it is in. */
const TELLING_LENGTH = 8;
/** On a page that is read less well than this, a few poor lines are only worn. */
const CLEAN_SHARE_READ = 0.85;

/** With this share of words that look like misread Cyrillic, every line is suspect. */
const DISGUISED_SHARE = 0.12;

/** How much of the length of some lines is taken up by words. */
export const shareCovered = (lines: Ribbon[], words: Word[]) =>
  sum(words, ({ box }) => widthOf(box)) /
  sum(lines, (line) => lengthOf(line) - line.height);

export const shareRead = (lines: Ribbon[], words: Word[]) =>
  shareCovered(lines, words.filter(isWellRead));

/** Makes a search for the words on a line. A bent one is searched in straight pieces. */
export const searchByLine = (runs: TextRun[]) => {
  const wordsAt = searchByPlace(runs);
  return (line: Ribbon) => {
    const pieces = Math.ceil(aspectOf(line) / STRAIGHT_LENGTH);
    const boxes = Array.from({ length: pieces }, (_, piece) =>
      boxBetween(line, piece / pieces, (piece + 1) / pieces),
    );
    return [...new Set(boxes.flatMap((box) => wordsAt({ box })))];
  };
};

/** Lines that may be in another script. If they are few, the rest of the page stands. */
export type Suspects = { lines: Ribbon[]; areFew: boolean };

/** The lines that a first reading made little of, if they are enough to matter. */
export const findSuspects = ({ lines, runs }: Reading): Suspects => {
  const minLength =
    lines.length <= MAX_LONE_LINES ? MIN_LONE_LENGTH : MIN_LENGTH;
  const long = lines.filter((line) => aspectOf(line) >= minLength);
  const isDisguised = (word: Word) =>
    LOOK_ALIKE.test(word.text) && !isWellRead(word);
  const wordsOn = searchByLine(runs);
  const [poor, fair] = partition(
    long,
    (line) => shareRead([line], wordsOn(line)) < MIN_SHARE_READ,
  );
  const areFew = sum(poor, aspectOf) < FEW_SHARE * sum(long, aspectOf);
  if (!areFew) return { lines: poor, areFew };
  if (shareOf(wordsIn(runs), isDisguised) >= DISGUISED_SHARE)
    return { lines: long, areFew: false };
  const standOut =
    poor.some((line) => aspectOf(line) >= TELLING_LENGTH) &&
    shareRead(fair, fair.flatMap(wordsOn)) >= CLEAN_SHARE_READ;
  return { lines: standOut ? poor : [], areFew };
};

/** The words that lie on some lines, and the others. */
export const splitByLines = (runs: TextRun[], lines: Ribbon[]) => {
  const words = new Set(lines.flatMap(searchByLine(runs)));
  return {
    on: keepWords(runs, (word) => words.has(word)),
    off: keepWords(runs, (word) => !words.has(word)),
  };
};

/** What is left of a reading beside lines in a script that cannot be read. */
export const withoutJunk = ({ runs }: Reading, unread: Ribbon[]) => {
  const sound = splitByLines(runs, unread).off.filter(isMostlyWellRead);
  // Page numbers and stray digits alone would pass for the page's text.
  return wordsIn(sound).some(({ text }) => /\p{L}{4}/u.test(text)) ? sound : [];
};
