import { linesOf } from "@right-click/common/page/contents";
import { centreOf, distance } from "@right-click/common/page/geometry";
import type { PageLayout } from "@right-click/common/page/layout";
import type { Quad } from "@right-click/common/page/words";
import cloneDeep from "lodash/cloneDeep";
import minBy from "lodash/minBy";
import { distanceTo } from "@/text/reading/pageGeometry";

const insert = (page: PageLayout, box: Quad) => {
  const centre = centreOf(box);
  const gap = { text: "", box, confidence: 0 };
  const places = linesOf(page).flatMap(({ words }) =>
    words.map((word, at) => ({ words, word, at })),
  );
  const nearest = minBy(places, ({ word }) => distanceTo(word.box, centre));
  if (!nearest) {
    const lines = [{ box, confidence: 0, words: [gap] }];
    return page.blocks.push({ type: "paragraph", box, lines });
  }
  const { words, word, at } = nearest;
  const [start, , end] = word.box;
  const comesFirst = distance(centre, start) < distance(centre, end);
  words.splice(comesFirst ? at : at + 1, 0, gap);
};

/**
 * Print that could not be read becomes an empty, doubtful word beside its
 * nearest neighbour. It is then counted, shown and corrected like any other.
 */
export const withUnreadAsWords = ({ unreadRegions, ...read }: PageLayout) => {
  if (!unreadRegions?.length) return read;
  const page = cloneDeep(read);
  for (const box of unreadRegions) insert(page, box);
  return page;
};
