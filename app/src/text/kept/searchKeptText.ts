import { textAndCodes } from "@right-click/common/search/pageText";
import { termsOf } from "@right-click/workbench/search/terms";
import debounce from "lodash/debounce";
import { onFileChanges } from "@/files/changes";
import { isHiddenName } from "@/files/names";
import { isInTrash, isWithin, segmentsOf } from "@/files/paths";
import type { FileEntry } from "@/files/types";
import {
  currentFileOf,
  documentAt,
  documentById,
  followFiles,
  keptDocuments,
  loadCatalogue,
  summariesOf,
  useKeptText,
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
/** The index follows the text once that has been still for this long. */
const SETTLE_MS = 2000;

const hasKeptText = async () => {
  await loadCatalogue();
  return keptDocuments().length > 0;
};

/** Neither in the trash nor hidden. */
export const isOnShow = (path: string) =>
  !isInTrash(path) && !segmentsOf(path).some(isHiddenName);

const bestPages = async (query: string, folder: string, isLoose: boolean) => {
  const { words, hits } = await searchIndex(query, isLoose);
  const best = [];
  for (const [id, number] of hits) {
    const document = documentById(id);
    if (!document || documentAt(document.path) !== document) continue;
    if (isWithin(document.path, folder) && isOnShow(document.path))
      best.push({ id, number, document });
    if (best.length === MAX_MATCHES) break;
  }
  return { words, best };
};

/** The query as the page spells it. */
const spellingOn = (pageText: string, words: string[][]) => {
  const terms = words.some(({ length }) => length > 1) ? termsOf(pageText) : [];
  return words
    .map(
      (spellings) =>
        spellings.find((word) => terms.includes(word)) ?? spellings[0],
    )
    .join(" ");
};

/** The files under a folder whose text holds the words, each at its best page. */
export const searchKeptText = async (
  query: string,
  folder: string,
): Promise<TextMatch[]> => {
  if (!(await hasKeptText())) return [];
  const exact = await bestPages(query, folder, false);
  const { words, best } =
    exact.best.length > 0 ? exact : await bestPages(query, folder, true);
  const [pages, entries] = await Promise.all([
    summariesOf(best),
    Promise.all(best.map(({ document }) => currentFileOf(document))),
  ]);
  return best.flatMap(({ document: { pageCount }, number }, at) => {
    const [entry, pageText] = [entries[at], textAndCodes(pages[at])];
    if (!entry || !pageText) return [];
    return {
      entry,
      pageNumber: number,
      pageCount,
      pageText,
      query: spellingOn(pageText, words),
    };
  });
};

/** The index is opened ahead, so that the first search need not wait for it. */
export const startKeptText = async () => {
  onFileChanges(followFiles);
  // An index that fails here is built anew by the next search, which shows any error.
  const refresh = async () => {
    if (await hasKeptText()) await refreshIndex().catch(() => undefined);
  };
  useKeptText.subscribe(debounce(() => void refresh(), SETTLE_MS));
  await refresh();
};
