import type { PageLayout } from "@right-click/common/page/layout";
import { queryOptions } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { t } from "i18next";
import sumBy from "lodash/sumBy";
import { v4 as uuid } from "uuid";
import { createStore } from "zustand/vanilla";
import { queryClient } from "@/common/queryClient";
import { statEntry } from "@/files/read";
import {
  documentById,
  keepDocument,
  keepPage,
  keptDocumentAt,
  keptPage,
  pagesOf,
  summariesOf,
} from "@/text/kept/keptText";
import type { KeptDocument, PageSummary } from "@/text/kept/types";
import { summarise } from "@/text/reading/pageText";

export interface ReadingState {
  /** One place for each page, empty until it is read. None until the file is opened. */
  summaries: (PageSummary | undefined)[];
  engine?: KeptDocument["engine"];
  /** Held only while the file is in use. With one, no text is stored either. */
  password?: string;
  /** Set while pages are being read. */
  progress?: { done: number; total: number; secondsLeft?: number };
}

export type Reading = Awaited<ReturnType<typeof openReading>>;

// Only the pages on screen keep their layouts in memory.
queryClient.setQueryDefaults(["ocrPage"], {
  gcTime: 3000,
  staleTime: Infinity,
  structuralSharing: false,
});

/** A file's text so far: what was kept of it, and what is read or corrected now. */
export const openReading = async (path: string) => {
  const [file, kept] = await Promise.all([
    statEntry(path),
    keptDocumentAt(path),
  ]);
  const id = kept?.id ?? uuid();
  const keptSoFar = kept ? await summariesOf(pagesOf(kept)) : [];
  const state = createStore<ReadingState>(() => ({
    summaries: keptSoFar,
    engine: kept?.engine,
  }));
  const secretPages = new Map<number, PageLayout>();
  const edits = new Mutex();
  let isKept = kept !== undefined;

  /** False once the file has moved or changed, or its text was cleared. */
  const isCurrent = () => !isKept || documentById(id)?.path === path;

  const assertCurrent = () => {
    if (!isCurrent()) throw new Error(t("keptText.outdated"));
  };

  const loadPage = async (number: number) =>
    secretPages.get(number) ?? keptPage(id, number);

  const pageQuery = (number: number) =>
    queryOptions({
      queryKey: ["ocrPage", id, number],
      queryFn: () => loadPage(number),
    });

  const begin = async (pageCount: number, engine: KeptDocument["engine"]) => {
    assertCurrent();
    const { summaries, password } = state.getState();
    state.setState({
      engine,
      summaries: Array.from(
        { length: pageCount },
        (_, index) => summaries[index],
      ),
    });
    if (password !== undefined) return;
    const { size, modifiedAt } = file;
    const document = { id, path, size, modifiedAt, pageCount, engine };
    await keepDocument({ ...documentById(id), ...document });
    isKept = true;
  };

  const savePage = async (page: PageLayout) => {
    assertCurrent();
    const summary = summarise(page);
    if (isKept) await keepPage(id, page, summary);
    else secretPages.set(page.number, page);
    queryClient.setQueryData(pageQuery(page.number).queryKey, page);
    state.setState(({ summaries }) => ({
      summaries: summaries.map((old, index) =>
        index === page.number - 1 ? summary : old,
      ),
    }));
  };

  const editPage = (number: number, edit: (page: PageLayout) => PageLayout) =>
    edits.runExclusive(async () => savePage(edit(await loadPage(number))));

  /** The pages that have been read, with every correction made so far. */
  const loadPages = () =>
    edits.runExclusive(() =>
      Promise.all(
        state
          .getState()
          .summaries.flatMap((summary, index) =>
            summary ? loadPage(index + 1) : [],
          ),
      ),
    );

  return {
    id,
    file,
    state,
    /** Taken by whichever job is reading the file. */
    turn: new Mutex(),
    isCurrent,
    pageQuery,
    begin,
    savePage,
    editPage,
    loadPages,
  };
};

export const isRead = (summary?: PageSummary) =>
  summary !== undefined && !summary.hasFailed;

/** Every page has been tried, and not all in vain. */
export const isFinished = ({ summaries }: ReadingState) =>
  summaries.every(Boolean) && summaries.some(isRead);

export const hasText = ({ summaries }: ReadingState) =>
  summaries.some((summary) => summary?.text);

export const countDoubts = ({ summaries }: ReadingState) =>
  sumBy(summaries, (summary) => summary?.doubtCount ?? 0);
