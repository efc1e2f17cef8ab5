import { emptyPage } from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import {
  type PageSummary,
  summarise,
} from "@right-click/common/search/pageText";
import { hasErrorCode } from "@right-click/workbench/errors";
import { queryOptions } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { t } from "i18next";
import sumBy from "lodash/sumBy";
import { v4 as uuid } from "uuid";
import { createStore } from "zustand/vanilla";
import { queryClient } from "@/common/queryClient";
import { followPath, onFileChanges } from "@/files/changes";
import { kindOf } from "@/files/fileKinds";
import { statEntry } from "@/files/read";
import { inParallel } from "@/files/task";
import {
  documentById,
  keepDocument,
  keepPages,
  keptDocumentAt,
  keptPage,
  pagesOf,
  summariesOf,
} from "@/text/kept/keptText";
import type { KeptDocument, KeptPage } from "@/text/kept/types";
import { openSource } from "@/text/reading/source";
import { withUnreadAsWords } from "@/text/reading/unreadRegions";
import { runTask } from "@/workbench/runTask";

export interface ReadingState {
  /** One place for each page, empty until it is read. None until the file is opened. */
  summaries: (PageSummary | undefined)[];
  engine?: KeptDocument["engine"];
  /** A PDF whose own text covers every page. Unknown until that has been looked at. */
  isSearchable?: boolean;
  areCodesKept?: boolean;
  /** Held only while the file is in use. With one, no text is stored either. */
  password?: string;
  /** A protected file has corrections that no saved file holds. */
  hasUnsavedEdits?: boolean;
  /** Set while pages are being read. */
  progress?: { done: number; total: number; secondsLeft?: number };
}

export type Reading = Awaited<ReturnType<typeof openReading>>;

const LOADS_AT_ONCE = 4;

// Only the pages on screen keep their layouts in memory.
queryClient.setQueryDefaults(["ocrPage"], {
  gcTime: 3000,
  staleTime: Infinity,
  structuralSharing: false,
});

export const isRead = (summary?: PageSummary | null) =>
  Boolean(summary && !summary.hasFailed && !summary.needsReading);

/** Every page has been tried, and not all in vain. */
export const isFinished = ({ summaries }: ReadingState) =>
  summaries.every((summary) => summary && !summary.needsReading) &&
  summaries.some(isRead);

export const hasText = ({ summaries }: ReadingState) =>
  summaries.some((summary) => summary?.text);

export const countDoubts = ({ summaries }: ReadingState) =>
  sumBy(summaries, (summary) => summary?.doubtCount ?? 0);

/** A file's text so far: what was kept of it, and what is read or corrected now. */
export const openReading = async (path: string, lifetime: AbortSignal) => {
  const [file, kept] = await Promise.all([
    statEntry(path),
    keptDocumentAt(path),
  ]);
  const id = kept?.id ?? uuid();
  const keptSoFar = kept ? await summariesOf(pagesOf(kept)) : [];
  const state = createStore<ReadingState>(() => ({
    summaries: keptSoFar,
    engine: kept?.engine,
    isSearchable: kept?.isSearchable,
    areCodesKept: kept?.areCodesKept,
  }));
  const { source, open, signal } = openSource(file, lifetime, (password) =>
    state.setState({ password }),
  );
  const secretPages = new Map<number, PageLayout>();
  const writes = new Mutex();
  let isKept = kept !== undefined;
  let hasLeft = false;
  let ownText: Promise<void> | undefined;

  const summaries = () => state.getState().summaries;
  const isSecret = () => state.getState().password !== undefined;

  /** False once the file has moved or changed, or its text was cleared. */
  const isCurrent = () =>
    !hasLeft &&
    (lifetime.aborted || !signal.aborted) &&
    (!isKept || documentById(id)?.path === path);

  lifetime.addEventListener(
    "abort",
    onFileChanges(
      (changes) => (hasLeft ||= followPath(path, changes) !== path),
    ),
  );

  /** A PDF's own text is quick to lay out again, so only its summary is stored. */
  const loadPage = async (number: number) =>
    summaries()[number - 1]?.isOwnText
      ? (await open()).ownText(number)
      : (secretPages.get(number) ?? keptPage(id, number));

  const pageQuery = (number: number) =>
    queryOptions({
      queryKey: ["ocrPage", id, number],
      queryFn: () => loadPage(number),
    });

  /** Every change goes through here, with `writes` held. */
  const store = async (
    pages: KeptPage[],
    facts: Partial<KeptDocument> = {},
  ) => {
    if (!isCurrent()) throw new Error(t("keptText.outdated"));
    const { pageCount = summaries().length } = facts;
    const all = Array.from({ length: pageCount }, (_, at) => summaries()[at]);
    for (const { number, summary } of pages) all[number - 1] = summary;
    if (!isSecret()) {
      const { size, modifiedAt } = file;
      const isPartial = pageCount === 0 || !all.every(isRead);
      const document = { id, path, size, modifiedAt, pageCount, isPartial };
      // The document goes first, so that no page is stored without it.
      if (!isKept || pages.length === 0)
        await keepDocument({ ...documentById(id), ...document, ...facts });
      isKept = true;
      if (pages.length > 0) await keepPages({ ...document, ...facts }, pages);
    }
    for (const { number, layout } of pages) {
      if (!layout) continue;
      if (isSecret()) secretPages.set(number, layout);
      queryClient.setQueryData(pageQuery(number).queryKey, layout);
    }
    const { engine, isSearchable, areCodesKept } = {
      ...state.getState(),
      ...facts,
    };
    state.setState({ summaries: all, engine, isSearchable, areCodesKept });
  };

  const storeLayouts = (layouts: PageLayout[], facts?: Partial<KeptDocument>) =>
    store(
      layouts.map(withUnreadAsWords).map((layout) => ({
        number: layout.number,
        layout,
        summary: {
          ...summarise(layout),
          codes: summaries()[layout.number - 1]?.codes,
        },
      })),
      facts,
    );

  const save: typeof storeLayouts = (...change) =>
    writes.runExclusive(() => storeLayouts(...change));

  const noteCodes = (number: number, codes: string[]) =>
    writes.runExclusive(async () => {
      const summary = summaries()[number - 1];
      if (summary && !summary.codes)
        await store([{ number, summary: { ...summary, codes } }]);
    });

  const noteEdit = () => state.setState({ hasUnsavedEdits: isSecret() });

  const editPage = (number: number, edit: (page: PageLayout) => PageLayout) =>
    writes.runExclusive(async () => {
      // The page on screen is at hand even if the file has just been closed.
      const shown = queryClient.getQueryData(pageQuery(number).queryKey);
      await storeLayouts([edit(shown ?? (await loadPage(number)))]);
      noteEdit();
    });

  /** Every page, with the corrections made so far. One that is not read is empty. */
  const loadPages = () =>
    writes.runExclusive(() =>
      inParallel(
        [...summaries().entries()],
        LOADS_AT_ONCE,
        {},
        async ([at, summary]) =>
          summary ? loadPage(at + 1) : emptyPage(at + 1),
      ),
    );

  const readOwnText = async () => {
    let isSearchable = true;
    const keep = (
      pageCount: number,
      first: number,
      found: (PageSummary | null)[],
    ) =>
      writes.runExclusive(() => {
        isSearchable &&= found.every(isRead);
        const fresh = found.flatMap((summary, at) =>
          summary && !summaries()[first + at]
            ? { number: first + at + 1, summary }
            : [],
        );
        return store(fresh, { pageCount });
      });
    try {
      await runTask("readOwnText", { source: await source(), keep }, signal);
    } catch (error) {
      // That a file has no text to give is kept too, so that it is not tried at every start.
      if (!hasErrorCode(error, "passwordNeeded", "unreadablePdf", "notText"))
        throw error;
      isSearchable = false;
    }
    await save([], { isSearchable });
  };

  /** Fills the pages not yet read with the text that the file holds. It asks for no password. */
  const keepOwnText = async () => {
    if (kindOf(file) === "image") return;
    const isNewlyUnlocked = isSecret() && summaries().length === 0;
    if (state.getState().isSearchable === undefined || isNewlyUnlocked)
      await (ownText ??= readOwnText().finally(() => (ownText = undefined)));
  };

  return {
    id,
    file,
    state,
    source,
    open,
    isCurrent,
    pageQuery,
    save,
    noteCodes,
    noteEdit,
    editPage,
    loadPages,
    keepOwnText,
  };
};
