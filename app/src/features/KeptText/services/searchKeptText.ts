import chunk from "lodash/chunk";
import uniqBy from "lodash/uniqBy";
import { showError } from "@/common/toast/toast";
import {
  currentFileOf,
  documentById,
  followFiles,
  loadCatalogue,
  summaries,
  useKeptText,
} from "@/features/KeptText/services/keptText";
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
}

type Index = TaskResult<"openTextIndex">;

const MAX_MATCHES = 30;
const PAGES_AT_ONCE = 250;

let index: Promise<Index> | undefined;

const refresh = async ({ update }: Index, keys: string[]) => {
  for (const batch of chunk(keys, PAGES_AT_ONCE)) {
    const pages = await summaries.getMany(batch);
    await update(batch.map((id, at) => ({ id, text: pages[at]?.text ?? "" })));
  }
};

const buildIndex = async () => {
  const built = await openTask(
    "openTextIndex",
    {},
    new AbortController().signal,
  );
  await refresh(built, await summaries.keys());
  return built;
};

/** An index that failed, as when the system ends its worker, is built anew. */
const withIndex = async <Result>(work: (built: Index) => Promise<Result>) => {
  try {
    return await work(await (index ??= buildIndex()));
  } catch (error) {
    index = undefined;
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

/** The files under a folder whose text holds the words, each at its best page. */
export const searchKeptText = async (
  query: string,
  folder: string,
): Promise<TextMatch[]> => {
  await loadCatalogue();
  if (useKeptText.getState().documentCount === 0) return [];
  await lastUpdate;
  const keys = await withIndex(({ search }) => search(query));
  const hits = keys.map((key) => {
    const [id, pageNumber] = key.split("/");
    return { key, document: documentById(id), pageNumber: Number(pageNumber) };
  });
  const best = uniqBy(hits, "document")
    .filter(({ document }) => document && isOnShow(document.path, folder))
    .slice(0, MAX_MATCHES);
  const pages = await summaries.getMany(best.map(({ key }) => key));
  const matches = await Promise.all(
    best.map(async ({ document, pageNumber }, at) => {
      const entry = document && (await currentFileOf(document));
      const pageText = pages[at]?.text;
      if (!entry || !pageText) return [];
      return { entry, pageNumber, pageCount: document.pageCount, pageText };
    }),
  );
  return matches.flat();
};

/** The index is built ahead, so that the first search need not wait for it. */
export const startKeptText = async () => {
  onFileChanges(followFiles);
  await loadCatalogue();
  if (useKeptText.getState().documentCount > 0) await withIndex(async () => {});
};
