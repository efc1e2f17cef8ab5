import { sum } from "@right-click/common/layout/lists";
import type { TextRun, Word } from "@right-click/common/page/words";

/** Low enough for the app to mark a word for checking. */
export const DOUBTFUL = 0.55;
const SURE = 0.75;
const CERTAIN = 0.97;

/** Cyrillic read as Latin gives words such as "npnBeT" and "pa6oTa". */
export const LOOK_ALIKE = /\p{Ll}\p{Lu}|\p{L}[036]\p{Ll}/u;
/** An engine that knows Greek letters as symbols spells words with them badly. */
const GREEK_WORD = /\p{Script=Greek}\p{L}\p{L}|\p{L}\p{Script=Greek}/u;

/** No reader is sure of a passport's padded lines, yet they are in no other script. */
export const isPadded = (text: string) => /^([^<>]*<){3}[^>]*$/.test(text);

export const isWellRead = ({ text, confidence }: Word) =>
  isPadded(text) ||
  (confidence >= (LOOK_ALIKE.test(text) ? CERTAIN : SURE) &&
    !GREEK_WORD.test(text));

export const sizeOf = (words: Word[]) => sum(words, ({ text }) => text.length);

export const isMostlyWellRead = ({ words }: TextRun) =>
  sizeOf(
    words.filter((word) => isWellRead(word) && /[\p{L}\p{N}]/u.test(word.text)),
  ) >=
  sizeOf(words) / 2;
