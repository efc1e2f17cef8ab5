import { sum } from "@right-click/common/layout/lists";
import countBy from "lodash/countBy.js";
import { learnNumberHabits } from "@/ocr/numberHabits";
import { wordListsFor } from "@/ocr/paddle/spell/wordLists";

/** How unlikely a text is to be printed: 0 for the commonest words. */
export type Oddness = (text: string) => number;

/**
 * In nats. The cost of an unknown word bounds them all, so a name or a code
 * that was read clearly is never traded for a word from a list.
 */
export const UNKNOWN = 6;
const COSTS = {
  seenOnPage: 3,
  inSecondLanguage: 1.5,
  loneLetter: 2,
  number: 1,
  noWord: 2,
  letterBesideDigit: 1,
  slipOfCase: 2,
  /** Pays back part of the second word's cost, or words would run together. */
  space: -2.5,
};

const tokensOf = (text: string): string[] =>
  text.match(/[\p{Script=Latin}\d]+/gu) ?? [];
const count = (text: string, pattern: RegExp) =>
  text.match(pattern)?.length ?? 0;

/** Nearly every short string is somewhere on a long list, which says little. */
const costOfRank = (word: string, rank: number) =>
  (word.length <= 3 ? 0.8 : 0.45) * Math.log(1 + rank / 100);

/** `sureTexts` tell the page's language, and add its own names and terms. */
export const createOddness = (sureTexts: string[]): Oddness => {
  const words = sureTexts.flatMap(tokensOf).map((word) => word.toLowerCase());
  const ofNumbers = learnNumberHabits(sureTexts);
  const lists = wordListsFor(words);
  const timesOnPage = new Map(Object.entries(countBy(words)));

  const ofPart = (part: string) => {
    if (/\d/.test(part)) return COSTS.number;
    if (part.length === 1) return COSTS.loneLetter;
    const word = part.toLowerCase();
    return Math.min(
      (timesOnPage.get(word) ?? 0) >= 2 ? COSTS.seenOnPage : UNKNOWN,
      ...lists.map(
        (ranks, order) =>
          order * COSTS.inSecondLanguage +
          costOfRank(word, ranks.get(word) ?? Infinity),
      ),
    );
  };

  const ofToken = (token: string) => {
    const parts = token.match(/\d+|\D+/g) ?? [];
    return (
      Math.min(UNKNOWN, sum(parts, ofPart)) +
      COSTS.letterBesideDigit * (parts.length - 1) +
      COSTS.slipOfCase * count(token, /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/gu)
    );
  };

  return (text) => {
    const tokens = tokensOf(text);
    if (tokens.length === 0) return COSTS.noWord;
    return (
      sum(tokens, ofToken) + COSTS.space * count(text, / /g) + ofNumbers(text)
    );
  };
};
