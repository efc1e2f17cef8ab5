import { sum } from "@right-click/common/layout/lists";
import { wordListsFor } from "@/ocr/paddle/spell/wordLists";
import { isPadded } from "@/ocr/wellRead";

/** Another script, read as Latin, spells shorter or rarer words by chance. */
const LEAST_LENGTH = 4;
const RAREST_RANK = 20_000;
const LEAST_WORD_COUNT = 2;
/** Of all that was read. */
const LEAST_SHARE = 0.2;

/** Whether a reading, however unsure, spells too many real words to be of another script. */
export const spellsLatinText = (texts: string[]) => {
  const words = texts.map((text) =>
    text.toLowerCase().replace(/^\P{L}|\P{L}$/gu, ""),
  );
  const lists = wordListsFor(words);
  const isCommon = (word: string) =>
    word.length >= LEAST_LENGTH &&
    lists.some((ranks) => (ranks.get(word) ?? Infinity) < RAREST_RANK);
  const common = words.filter(isCommon);
  const lengthOf = (items: string[]) => sum(items, ({ length }) => length);
  const telling = [
    ...(common.length >= LEAST_WORD_COUNT ? common : []),
    ...texts.filter(isPadded),
  ];
  return lengthOf(telling) > LEAST_SHARE * lengthOf(texts);
};
