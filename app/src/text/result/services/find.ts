import type { PageLayout } from "@right-click/common/page/layout";
import { foldForSearch } from "@right-click/common/search/searchText";
import escapeRegExp from "lodash/escapeRegExp";
import { piecesOfPage, rangeOfText } from "@right-click/common/search/pageText";

const matchesIn = (folded: string, query: string) => {
  const phrase = escapeRegExp(foldForSearch(query.trim())).replace(
    /\s+/g,
    "\\s+",
  );
  return phrase ? [...folded.matchAll(new RegExp(phrase, "g"))] : [];
};

/** For a page's summary. It agrees with `findHits` on that page's layout. */
export const countHits = (pageText: string, query: string) =>
  matchesIn(foldForSearch(pageText), query).length;

/** Where a phrase is, ignoring case, accents and line breaks. */
export const findHits = (page: PageLayout, query: string) => {
  if (!query) return [];
  const pieces = piecesOfPage(page).map(foldForSearch);
  return matchesIn(pieces.join(""), query).map(({ index, 0: text }) =>
    rangeOfText(pieces, index, index + text.length),
  );
};
