import { linesOf, wordsOf } from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import type { Word } from "@right-click/common/page/words";
import { isDoubtful, isInRange } from "@right-click/common/search/pageText";
import { findHits } from "@/text/result/services/find";
import { findLinks } from "@/text/result/services/links";

export interface WordMarks {
  /** Its place in `wordsOf`. */
  index: number;
  isDoubt: boolean;
  isHit: boolean;
  href?: string;
}

/** Gives a function that tells how any word of the page is to be shown. */
export const markWords = (page: PageLayout, query: string) => {
  const hits = findHits(page, query);
  const hrefs = linesOf(page).flatMap(({ words }) => {
    const links = findLinks(words);
    return words.map(
      (_word, at) => links.find((link) => isInRange(at, link))?.href,
    );
  });
  const indexes = new Map(wordsOf(page).map((word, index) => [word, index]));

  return (word: Word): WordMarks => {
    const index = indexes.get(word) ?? -1;
    const isHit = hits.some((hit) => isInRange(index, hit));
    // Doubts would pass for hits, so they make way while Find is on.
    const isDoubt = !query && isDoubtful(word);
    return { index, isHit, isDoubt, href: hrefs[index] };
  };
};
