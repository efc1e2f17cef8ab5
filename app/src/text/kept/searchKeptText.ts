import { onFileChanges } from "@/files/changes";
import { isHiddenName } from "@/files/names";
import { isInTrash, isWithin, segmentsOf } from "@/files/paths";
import type { FileEntry } from "@/files/types";
import {
  currentFileOf,
  documentById,
  followFiles,
  keptDocuments,
  loadCatalogue,
  summariesOf,
} from "@/text/kept/keptText";
import { refreshIndex, searchIndex } from "@/text/kept/textIndex";

export interface TextMatch {
  entry: FileEntry;
  pageNumber: number;
  pageCount: number;
  pageText: string;
  query: string;
}

const MAX_MATCHES = 30;

const hasKeptText = async () => {
  await loadCatalogue();
  return keptDocuments().length > 0;
};

const isOnShow = (path: string, folder: string) =>
  isWithin(path, folder) &&
  !isInTrash(path) &&
  !segmentsOf(path).some(isHiddenName);

const bestPages = async (query: string, folder: string) => {
  const best = [];
  for (const [id, number] of await searchIndex(query)) {
    const document = documentById(id);
    if (document && isOnShow(document.path, folder))
      best.push({ id, number, document });
    if (best.length === MAX_MATCHES) break;
  }
  return best;
};

/** The files under a folder whose text holds the words, each at its best page. */
export const searchKeptText = async (
  query: string,
  folder: string,
): Promise<TextMatch[]> => {
  if (!(await hasKeptText())) return [];
  const best = await bestPages(query, folder);
  const [pages, entries] = await Promise.all([
    summariesOf(best),
    Promise.all(best.map(({ document }) => currentFileOf(document))),
  ]);
  return best.flatMap(({ document: { pageCount }, number }, at) => {
    const [entry, pageText] = [entries[at], pages[at]?.text];
    if (!entry || !pageText) return [];
    return { entry, pageNumber: number, pageCount, pageText, query };
  });
};

/** The index is opened ahead, so that the first search need not wait for it. */
export const startKeptText = async () => {
  onFileChanges(followFiles);
  if (await hasKeptText()) await refreshIndex();
};
