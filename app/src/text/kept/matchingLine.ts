import { termsOf } from "@right-click/workbench/search/terms";
import maxBy from "lodash/maxBy";

/** Keeps the first match within a phone's width. */
const WORDS_BEFORE_MATCH = 3;

/** The line that holds most of a query, as words that each end in their space. */
export const matchingLine = (pageText: string, query: string) => {
  const terms = termsOf(query);
  const countIn = (text: string) => {
    const own = termsOf(text);
    return terms.filter((term) => own.some((word) => word.startsWith(term)))
      .length;
  };
  const line = maxBy(pageText.split("\n"), countIn) ?? "";
  const words = (line.match(/\S+\s*/g) ?? []).map((text) => ({
    text,
    isMatch: countIn(text) > 0,
  }));
  const start = words.findIndex(({ isMatch }) => isMatch) - WORDS_BEFORE_MATCH;
  return start > 0
    ? [{ text: "…", isMatch: false }, ...words.slice(start)]
    : words;
};
