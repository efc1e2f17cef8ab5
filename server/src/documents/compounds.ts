import type { CompoundTest } from "@right-click/common/layout/blocks/hyphens";
import type { TextRun } from "@right-click/common/page/words";
import once from "lodash/once.js";
import { wordListsFor } from "@/ocr/paddle/spell/wordLists";

/** Further down the lists come syllables and names, such as "tion" and "ness". */
const COMMON_WORDS = 8000;
/** These are words too, but far more often a part of one. */
const AFFIX =
  /^(?:con|pro|per|for|dis|mis|sub|out|over|under|inter|super|counter)-|-(?:able|less|ness|ship|hood|ally|ages?|ants?|ward|wise|some|ting|ring|king|sing|ping|ties|ions?)$/;

/** In English, two common words that make no word together keep the hyphen between them. */
export const createCompoundTest = (runs: TextRun[]): CompoundTest => {
  const listsOfPage = once(() =>
    wordListsFor(
      runs.flatMap(({ words }) => words.map(({ text }) => text.toLowerCase())),
    ),
  );
  return (head, tail) => {
    if (Math.min(head.length, tail.length) < 3 || AFFIX.test(`${head}-${tail}`))
      return false;
    const [ranks, ...foreign] = listsOfPage();
    const isCommon = (word: string) =>
      (ranks.get(word) ?? Infinity) < COMMON_WORDS;
    const whole = head + tail;
    return (
      !foreign.length &&
      isCommon(head) &&
      isCommon(tail) &&
      !ranks.has(whole) &&
      !ranks.has(whole.replace(/s$/, ""))
    );
  };
};
