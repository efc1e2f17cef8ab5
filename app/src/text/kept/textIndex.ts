import { textAndCodes } from "@right-click/common/search/pageText";
import { WorkbenchError } from "@right-click/workbench/errors";
import { Mutex } from "async-mutex";
import chunk from "lodash/chunk";
import {
  forgetIndex,
  hasKeptIndex,
  keepIndex,
  keptDocuments,
  keptIndex,
  pagesOf,
  summariesOf,
} from "@/text/kept/keptText";
import { openChangingTask } from "@/workbench/runTask";

const PAGES_AT_ONCE = 250;
/** A start indexes this many pages sooner than a large index is stored. */
const MOST_UNSTORED_PAGES = 200;

/** Opens the stored index in a worker. It may lag behind the text until `catchUp`. */
const openIndex = async (signal: AbortSignal) => {
  const stored = await keptIndex();
  const { result, hasEnded } = await openChangingTask(
    "openTextIndex",
    { saved: stored?.saved },
    signal,
  );
  const { add, remove, purge, save, ...lookUp } = result;
  let indexed = new Map(stored?.revisions);
  let unstoredPages = 0;

  /** Indexes afresh each document whose text has changed. */
  const catchUp = async () => {
    const documents = keptDocuments();
    const current = new Map(
      documents.map(({ id, revision = "" }) => [id, revision]),
    );
    const differs = (id: string) => indexed.get(id) !== current.get(id);
    const outdated = [...indexed.keys()].filter(differs);
    const missing = documents.filter(({ id }) => differs(id)).flatMap(pagesOf);
    if (outdated.length > 0) await remove(outdated);
    for (const pages of chunk(missing, PAGES_AT_ONCE)) {
      const summaries = await summariesOf(pages);
      await add(
        pages.map((page, at) => ({
          ...page,
          text: textAndCodes(summaries[at]),
        })),
      );
    }
    indexed = current;
    unstoredPages += missing.length;
  };

  /** Dropping a text removes the stored copy, and this one takes its place. */
  const store = async () => {
    if (unstoredPages < MOST_UNSTORED_PAGES && (await hasKeptIndex())) return;
    if (indexed.size === 0) return;
    unstoredPages = 0;
    await purge();
    await keepIndex({ saved: await save(), revisions: [...indexed] });
  };

  return { ...lookUp, catchUp, store, hasEnded };
};

type Index = Awaited<ReturnType<typeof openIndex>>;

const turn = new Mutex();
let open: { index: Promise<Index>; life: AbortController } | undefined;

const start = (life: AbortController) => ({
  index: openIndex(life.signal),
  life,
});

const close = () => {
  open?.life.abort();
  open = undefined;
};

/**
 * An index that failed is given up, stored copy and all, and the next use builds
 * another. One whose worker the system ended is opened again from that copy.
 */
const withIndex = <Result>(work: (index: Index) => Promise<Result>) =>
  turn.runExclusive(async () => {
    if ((await open?.index)?.hasEnded()) close();
    const { index } = (open ??= start(new AbortController()));
    try {
      return await work(await index);
    } catch (error) {
      close();
      const isCrash =
        error instanceof WorkbenchError && error.code === "crashed";
      if (!isCrash) await forgetIndex();
      throw error;
    }
  });

/** Brings the stored index up to date, so that the next start has less to do. */
export const refreshIndex = () =>
  withIndex(async ({ catchUp, store }) => {
    await catchUp();
    await store();
  });

/**
 * Each document with every word on one page, and that page, the best first.
 * `words` are the spellings that were looked for, which `isLoose` widens.
 */
export const searchIndex = (query: string, isLoose = false) =>
  withIndex(async ({ catchUp, spellings, search }) => {
    await catchUp();
    const words = isLoose
      ? await spellings(query)
      : query.split(/\s+/).map((word) => [word]);
    const hits = JSON.parse(await search(words)) as [
      id: string,
      number: number,
    ][];
    return { words, hits };
  });
