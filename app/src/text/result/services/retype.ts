import {
  correctWord,
  mapWords,
  wordsOf,
} from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import {
  isInRange,
  piecesOfWords,
  type WordRange,
} from "@right-click/common/search/pageText";

const wordsIn = (page: PageLayout, { first, last }: WordRange) =>
  wordsOf(page).slice(first, last + 1);

export const textIn = (page: PageLayout, range: WordRange) =>
  piecesOfWords(wordsIn(page, range)).join("");

/** Takes off both ends of `typed` the pieces that it still has there. */
const narrowToChange = (pieces: string[], typed: string) => {
  let [first, last, changed] = [0, pieces.length - 1, typed];
  while (first < last && changed.startsWith(pieces[first]))
    changed = changed.slice(pieces[first++].length);
  while (last > first && changed.endsWith(pieces[last])) {
    const rest = changed.slice(0, changed.length - pieces[last].length);
    // The space before a piece that stays is not typed again, so it must be there still.
    if (rest && rest.endsWith(" ") !== pieces[last - 1].endsWith(" ")) break;
    changed = rest;
    last--;
  }
  return { first, last, changed: changed.trim() };
};

/** The page with some words retyped. The words that did not change keep their boxes. */
export const retype = (page: PageLayout, range: WordRange, typed: string) => {
  const words = wordsIn(page, range);
  const change = narrowToChange(
    piecesOfWords(words),
    typed.trim().replace(/\s+/g, " "),
  );
  const { first, last, changed } = change;
  const isUnspaced = words
    .slice(first + 1, last + 1)
    .some((word) => word.isJoinedToPrevious);
  const parts = isUnspaced ? [changed] : changed.split(" ");

  return words.reduce((edited, word, at) => {
    if (!isInRange(at, change)) return edited;
    const text =
      at === last
        ? parts.slice(at - first).join(" ")
        : (parts[at - first] ?? "");
    // Saving one word as it is says that it has been checked.
    if (text === word.text && words.length > 1) return edited;
    return correctWord(edited, range.first + at, text);
  }, page);
};

/** The page with some of its words as they were `before`. */
export const restoreWords = (
  page: PageLayout,
  before: PageLayout,
  range: WordRange,
) => {
  const words = wordsOf(before);
  return mapWords(page, (word, at) =>
    isInRange(at, range) ? words[at] : word,
  );
};
