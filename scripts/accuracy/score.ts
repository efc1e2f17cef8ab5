import { distance } from "fastest-levenshtein";
import countBy from "lodash/countBy.js";
import { sum } from "../../common/src/layout/lists";

/** A file whose text is known. It counts towards each of its `kinds`. */
export type Sample = {
  name: string;
  kinds: string[];
  truth: string;
  load: () => Promise<Uint8Array>;
};

export type Tally = ReturnType<typeof compare>;

/** In scripts without spaces, each letter counts as a word. */
const WORD =
  /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]|(?:(?![\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}])[\p{L}\p{M}\p{N}])+/gu;
const AMOUNT = /(?:(?<!\w)-)?\d+(?:[.,]\d+)+/g;

/** Evens out what a reader would not call an error. */
const plain = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\p{Pd}−]/gu, "-")
    .replace(/(?<=\p{L})-\n(?=\p{Ll})/gu, "");

/** The items that `others` has no partner for. */
const unmatched = (items: string[], others: string[]) => {
  const left = countBy(others);
  return items.filter((item) => !(left[item]-- > 0));
};

export const compare = (truthText: string, foundText: string) => {
  const texts = [truthText, foundText].map(plain);
  const [words, foundWords] = texts.map((text) => text.match(WORD) ?? []);
  const [amounts, foundAmounts] = texts.map((text) => text.match(AMOUNT) ?? []);
  const [letters, foundLetters] = texts.map((text) => text.replace(/\s/g, ""));
  return {
    wordCount: words.length + foundWords.length,
    missed: unmatched(words, foundWords),
    invented: unmatched(foundWords, words),
    amountCount: amounts.length,
    wrongAmounts: unmatched(amounts, foundAmounts).length,
    letterCount: letters.length,
    edits: distance(letters, foundLetters),
  };
};

/** In percent. Word error is one minus the F1 of the two bags of words; character error also counts order. */
export const errorsOf = (tallies: Tally[]) => {
  const percent = (
    wrong: (tally: Tally) => number,
    total: "wordCount" | "letterCount" | "amountCount",
  ) => {
    const count = sum(tallies, (tally) => tally[total]);
    return Number(((100 * sum(tallies, wrong)) / (count || 1)).toFixed(2));
  };
  return {
    words: percent(
      ({ missed, invented }) => missed.length + invented.length,
      "wordCount",
    ),
    characters: percent(({ edits }) => edits, "letterCount"),
    amounts: percent(({ wrongAmounts }) => wrongAmounts, "amountCount"),
  };
};
