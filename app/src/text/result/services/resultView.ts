import { wordsOf } from "@right-click/common/page/contents";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import sum from "lodash/sum";
import { createStore } from "zustand/vanilla";
import { queryClient } from "@/common/queryClient";
import type { Start } from "@/navigation/screenParams";
import {
  isDoubtful,
  type WordRange,
} from "@right-click/common/search/pageText";
import type { Reading } from "@/text/reading/reading";
import { countHits, findHits } from "@/text/result/services/find";

export type Side = "page" | "text";

/** The words that both sides show. A line and a doubt open the editor. */
export interface Focus extends WordRange {
  pageNumber: number;
  kind: "line" | "doubt" | "hit" | "copied";
}

interface ViewState {
  pageNumber: number;
  /** Counts the moves that the text must scroll to follow. */
  moves: number;
  focus: Focus | null;
  /** What a phone shows, once the user has chosen. */
  side?: Side;
  /** Null while Find is closed. */
  query: string | null;
  /** The place of the hit in focus among all the document's hits. */
  hitIndex: number;
}

export type ResultView = ReturnType<typeof createResultView>;

/** Where the user is in a reading, and the ways to move through it. */
export const createResultView = (reading: Reading, side?: Side) => {
  const state = createStore<ViewState>(() => ({
    pageNumber: 1,
    moves: 0,
    focus: null,
    query: null,
    hitIndex: 0,
    side,
  }));
  const summaries = () => reading.state.getState().summaries;
  const loadPage = (number: number) =>
    queryClient.fetchQuery(reading.pageQuery(number));

  const goTo = (pageNumber: number, focus: Focus | null = null) =>
    state.setState(({ moves }) => ({ pageNumber, focus, moves: moves + 1 }));

  const focusOn = (focus: Focus) => goTo(focus.pageNumber, focus);
  const clearFocus = () => state.setState({ focus: null });

  /** Goes round the document from the focus. False if no other doubt is left. */
  const focusNextDoubt = async () => {
    const { pageNumber: start, focus } = state.getState();
    const { length } = summaries();
    for (const step of range(length + 1)) {
      const pageNumber = ((start - 1 + step) % length) + 1;
      if (!summaries()[pageNumber - 1]?.doubtCount) continue;
      const after = step === 0 && focus?.pageNumber === start ? focus.last : -1;
      const words = wordsOf(await loadPage(pageNumber));
      const index = words.findIndex(
        (word, at) => at > after && isDoubtful(word),
      );
      if (index < 0) continue;
      focusOn({ kind: "doubt", pageNumber, first: index, last: index });
      return true;
    }
    clearFocus();
    return false;
  };

  const hitCounts = (query: string) =>
    summaries().map((summary) => countHits(summary?.text ?? "", query));

  /** `choose` is given each page's count of hits, and gives a place among them all. */
  const focusHit = async (
    query: string,
    choose: (counts: number[]) => number,
  ) => {
    const counts = hitCounts(query);
    const total = sum(counts);
    if (total === 0) return clearFocus();
    const hitIndex = (choose(counts) + total) % total;
    state.setState({ hitIndex });
    let [pageNumber, onPage] = [1, hitIndex];
    while (onPage >= counts[pageNumber - 1]) onPage -= counts[pageNumber++ - 1];
    const hit = findHits(await loadPage(pageNumber), query)[onPage];
    const now = state.getState();
    if (hit && now.query === query && now.hitIndex === hitIndex)
      focusOn({ kind: "hit", pageNumber, ...hit });
  };

  /** Goes to the first hit from the page on show. */
  const find = (query: string) => {
    state.setState({ query });
    const { pageNumber } = state.getState();
    return focusHit(query, (counts) => sum(counts.slice(0, pageNumber - 1)));
  };

  const stepHits = (step: number) => {
    const { query, hitIndex } = state.getState();
    return focusHit(query ?? "", () => hitIndex + step);
  };

  /** The Browser finds words in any order and in codes, so the page may not print them as a phrase. */
  const startAt = (start: Start) => {
    if (start === "doubt") return focusNextDoubt();
    const { pageNumber, query } = start;
    goTo(pageNumber);
    const printed = [query, maxBy(query.split(/\s+/), "length") ?? ""].find(
      (words) => hitCounts(words)[pageNumber - 1] > 0,
    );
    return printed ? find(printed) : undefined;
  };

  return {
    reading,
    state,
    goTo,
    focusOn,
    clearFocus,
    focusNextDoubt,
    find,
    stepHits,
    startAt,
  };
};
