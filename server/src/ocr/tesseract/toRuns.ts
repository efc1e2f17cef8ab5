import { sum } from "@right-click/common/layout/lists";
import type { TextRun, Word } from "@right-click/common/page/words";
import { aspectOf, boxBetween, type Ribbon } from "@/ocr/ribbon";
import type { LineWord } from "@/ocr/tesseract/read/readWithTesseract";

/** In heights of the ribbon. */
const RUN_GAP = 1;
const LETTERS_SHARE_OF_HEIGHT = 0.8;

export const letterCount = ({ text }: LineWord) =>
  text.match(/[\p{L}\p{M}\p{N}]/gu)?.length ?? 0;

/** The mean confidence of the letters; 0 if there are none. */
const confidenceOf = (words: LineWord[]) =>
  sum(words, (word) => word.confidence * letterCount(word)) /
    sum(words, letterCount) || 0;

/** Tesseract reads something into any smudge; the less it reads, the surer it must be. */
const isText = (words: LineWord[]) =>
  confidenceOf(words) > 0.3 + 0.55 / sum(words, letterCount);

/** What table rules and specks are read as. */
const isStray = (word: LineWord) =>
  /^[|_]+$/.test(word.text) || (word.confidence < 0.3 && letterCount(word) < 3);

export const toRuns = (ribbon: Ribbon, words: LineWord[]): TextRun[] => {
  const tight = { ...ribbon, height: ribbon.height * LETTERS_SHARE_OF_HEIGHT };
  const groups: LineWord[][] = [];
  words
    .filter((word) => !isStray(word))
    .forEach((word, index, kept) => {
      const previous = kept[index - 1];
      const gap = previous
        ? Math.max(word.from - previous.to, previous.from - word.to)
        : Infinity;
      if (gap * aspectOf(ribbon) > RUN_GAP) groups.push([]);
      groups[groups.length - 1].push(word);
    });
  const toWord = ({ text, from, to, confidence }: LineWord): Word => ({
    // The Greek data writes the micro sign for its own letter mu.
    text: /\p{Script=Greek}/u.test(text)
      ? text.replaceAll("\u00b5", "\u03bc")
      : text,
    confidence,
    box: boxBetween(tight, from, to),
  });
  return isText(words)
    ? groups.map((group) => ({ words: group.map(toWord) }))
    : [];
};
