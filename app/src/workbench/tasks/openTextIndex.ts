import { isUnspaced } from "@right-click/common/page/scripts";
import MiniSearch from "minisearch";

import { termsOf } from "../search/terms";

type Page = { id: string; text: string };

/** The start of a word any shorter would match nearly every page. */
const SHORTEST_PREFIX = 3;

/** An index of pages' words. A page that is given no text leaves it. */
export const openTextIndex = async () => {
  const index = new MiniSearch<Page>({
    fields: ["text"],
    tokenize: termsOf,
    processTerm: (term) => term,
    searchOptions: {
      combineWith: "AND",
      prefix: (term, at, terms) =>
        isUnspaced(term) ||
        (at === terms.length - 1 && term.length >= SHORTEST_PREFIX),
    },
  });
  return {
    update: async (pages: Page[]) => {
      index.discardAll(pages.map(({ id }) => id).filter((id) => index.has(id)));
      index.addAll(pages.filter(({ text }) => text));
    },
    /** The ids of the pages that hold every word, the best first. */
    search: async (query: string) =>
      index.search(query).map(({ id }) => id as string),
  };
};
