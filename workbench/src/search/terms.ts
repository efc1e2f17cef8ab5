import { isUnspaced } from "@right-click/common/page/scripts";

import { foldForSearch } from "@right-click/common/search/searchText";

/** Letters part from digits, so "RM39.00" holds "39.00". Amounts stay whole. */
const WORD = /[\p{L}\p{M}]+|\p{N}+(?:[.,]\d+)*/gu;
const BEYOND_ALPHABETS = /[\u2e80-\uffff]/;

/** With no spaces to show where words end, each pair of characters is a term. */
const splitUnspaced = (word: string) => {
  const characters = [...word.normalize()];
  const spaced = characters.map((character, at) => {
    if (!isUnspaced(character)) return character;
    const next = characters[at + 1] ?? "";
    return ` ${character}${isUnspaced(next) ? next : ""} `;
  });
  return spaced.join("").split(" ").filter(Boolean);
};

/** What a text is found by, without case or accents. */
export const termsOf = (text: string) => {
  const words = foldForSearch(text).match(WORD) ?? [];
  return BEYOND_ALPHABETS.test(text) ? words.flatMap(splitUnspaced) : words;
};
