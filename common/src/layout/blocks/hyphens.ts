import type { TextRun } from "../../page/words";
import { hasLowerCase, startsInLowerCase } from "../wording";

/** Words that English joins to the next with a hyphen wherever they stand. */
const HYPHENATED_STEMS = new Set(["self", "well", "half", "ill", "cross"]);
const LINKING_WORD = /-(?:of|the|to|in|and|by|a)-/;
const FRENCH_PRONOUN =
  /\p{L}{2}[tdzs]-(?:t-)?(?:ils?|elles?|nous|vous|mêmes?)$/u;
const PUNCTUATION_AROUND = /^[!-@“‘«¿¡[]+|[!-@”’»\]…]+$/g;

const bare = (text: string) =>
  text.toLowerCase().replace(PUNCTUATION_AROUND, "");

const countWords = (runs: TextRun[]) => {
  const counts = new Map<string, number>();
  for (const { words } of runs) {
    for (const word of words.map(({ text }) => bare(text))) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  return counts;
};

/** Whether a dictionary takes two halves, in lower case, for words joined by a hyphen. */
export type CompoundTest = (head: string, tail: string) => boolean;

export type BreakTest = (before: string, after: string) => boolean;

/**
 * Makes a test of whether two words at a line break are the halves of one. How
 * the page spells the word elsewhere decides, where it does.
 */
export const createBreakTest = (
  runs: TextRun[],
  isCompound?: CompoundTest,
): BreakTest => {
  let counts: Map<string, number> | undefined;
  const timesSeen = (text: string) =>
    (counts ??= countWords(runs)).get(text) ?? 0;
  return (before, after) => {
    if (/.[¬\u00ad]$/.test(before)) return true;
    if (!/[^\d\s!-/][-‐]$/.test(before) || /^[\d!-/]/.test(after)) return false;
    const [head, tail] = [bare(before.slice(0, -1)), bare(after)];
    if (timesSeen(head + tail)) return true;
    if (timesSeen(`${head}-${tail}`) || HYPHENATED_STEMS.has(head))
      return false;
    if (
      !startsInLowerCase(after) &&
      (hasLowerCase(before) || hasLowerCase(after))
    )
      return false;
    if (FRENCH_PRONOUN.test(`${head}-${tail}`) || isCompound?.(head, tail))
      return false;
    const isWordOfItsOwn = (half: string) =>
      half.length > 3 && timesSeen(half) > 1;
    return (
      !(isWordOfItsOwn(head) && isWordOfItsOwn(tail)) &&
      !LINKING_WORD.test(`${head}-${tail}`)
    );
  };
};
