import { sum } from "@right-click/common/layout/lists";
import { isUnspaced } from "@right-click/common/page/scripts";
import type { TextRun, Word } from "@right-click/common/page/words";
import { aspectOf, boxBetween, type Ribbon } from "@/ocr/ribbon";
import type { LineWord } from "@/ocr/tesseract/read/readWithTesseract";

/** In heights of the ribbon. */
const RUN_GAP = 1;
export const LETTERS_SHARE_OF_HEIGHT = 0.8;
const LEAST_CONFIDENCE = 0.3;
const LONE_LETTER_DOUBT = 0.55;
const MAX_STRAY_LETTERS = 2;
/** Their data spells a Latin word mostly in signs. It is kept, to be read again as English. */
const CYRILLIC_OR_GREEK = /[\p{Script=Cyrillic}\p{Script=Greek}]{3}/u;

export const letterCount = ({ text }: LineWord) =>
  text.match(/[\p{L}\p{M}\p{N}]/gu)?.length ?? 0;

/** The mean confidence of the letters; 0 if there are none. */
const confidenceOf = (words: LineWord[]) =>
  sum(words, (word) => word.confidence * letterCount(word)) /
    sum(words, letterCount) || 0;

/** Tesseract reads something into any smudge; the less it reads, the surer it must be. */
const isText = (words: LineWord[]) =>
  confidenceOf(words) >
  LEAST_CONFIDENCE + LONE_LETTER_DOUBT / sum(words, letterCount);

/** What table rules and specks are read as. */
const isStray = (word: LineWord, line: LineWord[]) =>
  /^[|_]+$/.test(word.text) ||
  (word.confidence < LEAST_CONFIDENCE &&
    letterCount(word) <= MAX_STRAY_LETTERS &&
    !isUnspaced(word.text) &&
    (word.text.length < 2 ||
      !line.some(({ text }) => CYRILLIC_OR_GREEK.test(text))));

export const toRuns = (ribbon: Ribbon, words: LineWord[]): TextRun[] => {
  const tight = { ...ribbon, height: ribbon.height * LETTERS_SHARE_OF_HEIGHT };
  const groups: LineWord[][] = [];
  words
    .filter((word) => !isStray(word, words))
    .forEach((word, index, kept) => {
      const previous = kept[index - 1];
      const gap = previous
        ? Math.max(word.from - previous.to, previous.from - word.to)
        : Infinity;
      if (gap * aspectOf(ribbon) > RUN_GAP) groups.push([]);
      groups[groups.length - 1].push(word);
    });
  const toWord = (
    { text, from, to, confidence, isJoined }: LineWord,
    index: number,
  ): Word => ({
    text,
    confidence,
    box: boxBetween(tight, from, to),
    ...(isJoined && index > 0 && { isJoinedToPrevious: true }),
  });
  return isText(words)
    ? groups.map((group) => ({ words: group.map(toWord) }))
    : [];
};
