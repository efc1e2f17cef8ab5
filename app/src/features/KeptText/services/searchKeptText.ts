import chunk from "lodash/chunk";
import { showError } from "@/common/toast/toast";
import {
  currentFileOf,
  documentById,
  followFiles,
  loadCatalogue,
  summaries,
  useKeptText,
} from "@/features/KeptText/services/keptText";
import type { KeptDocument } from "@/features/KeptText/services/types";
import { onFileChanges } from "@/files/changes";
import { isHiddenName } from "@/files/names";
import { isInTrash, isWithin, segmentsOf } from "@/files/paths";
import type { FileEntry } from "@/files/types";
import { openTask, type TaskResult } from "@/workbench/runTask";

export interface TextMatch {
  entry: FileEntry;
  pageNumber: number;
  pageCount: number;
  pageText: string;
  query: string;
}

type Index = TaskResult<"openTextIndex">;

const MAX_MATCHES = 30;
const PAGES_AT_ONCE = 250;

let index: { ready: Promise<Index>; life: AbortController } | undefined;

const refresh = async ({ update }: Index, keys: string[]) => {
  for (const batch of chunk(keys, PAGES_AT_ONCE)) {
    const pages = await summaries.getMany(batch);
    await update(batch.map((id, at) => ({ id, text: pages[at]?.text ?? "" })));
  }
};

const buildIndex = async (signal: AbortSignal) => {
  const built = await openTask("openTextIndex", {}, signal);
  await refresh(built, await summaries.keys());
  return built;
};

const startIndex = () => {
  const life = new AbortController();
  return { ready: buildIndex(life.signal), life };
};

/** An index that failed gives up its worker, and the next search builds another. */
const withIndex = async <Result>(work: (built: Index) => Promise<Result>) => {
  const used = (index ??= startIndex());
  try {
    return await work(await used.ready);
  } catch (error) {
    used.life.abort();
    if (index === used) index = undefined;
    throw error;
  }
};

let lastUpdate: Promise<unknown> = Promise.resolve();

useKeptText.subscribe(({ changedKeys }) => {
  if (!index) return;
  lastUpdate = lastUpdate.then(() =>
    withIndex((built) => refresh(built, changedKeys)).catch(showError),
  );
});

const isOnShow = (path: string, folder: string) =>
  isWithin(path, folder) &&
  !isInTrash(path) &&
  !segmentsOf(path).some(isHiddenName);

/** Each file's first page among the ranked keys, which may be thousands. */
const bestPages = (keys: string[], folder: string) => {
  const best = new Map<KeptDocument, { key: string; pageNumber: number }>();
  for (const key of keys) {
    const [id, pageNumber] = key.split("/");
    const document = documentById(id);
    if (!document || best.has(document) || !isOnShow(document.path, folder))
      continue;
    best.set(document, { key, pageNumber: Number(pageNumber) });
    if (best.size === MAX_MATCHES) break;
  }
  return [...best].map(([document, page]) => ({ document, ...page }));
};

/** The files under a folder whose text holds the words, each at its best page. */
export const searchKeptText = async (
  query: string,
  folder: string,
): Promise<TextMatch[]> => {
  await loadCatalogue();
  if (useKeptText.getState().documentCount === 0) return [];
  await lastUpdate;
  const keys = await withIndex(({ search }) => search(query));
  const best = bestPages(keys, folder);
  const [pages, entries] = await Promise.all([
    summaries.getMany(best.map(({ key }) => key)),
    Promise.all(best.map(({ document }) => currentFileOf(document))),
  ]);
  return best.flatMap(({ document: { pageCount }, pageNumber }, at) => {
    const [entry, pageText] = [entries[at], pages[at]?.text];
    if (!entry || !pageText) return [];
    return { entry, pageNumber, pageCount, pageText, query };
  });
};

/** The index is built ahead, so that the first search need not wait for it. */
export const startKeptText = async () => {
  onFileChanges(followFiles);
  await loadCatalogue();
  if (useKeptText.getState().documentCount > 0) await withIndex(async () => {});
};
