import { kindOf } from "@/files/fileKinds";
import { compareNames, isHiddenName } from "@/files/names";
import { segmentsOf } from "@/files/paths";
import { listDescendants } from "@/files/read";
import type { Selection } from "@/files/selection";
import type { FileEntry } from "@/files/types";
import { navigate } from "@/navigation/navigate";
import type { Goal } from "@/storage/unfinishedJobs";
import { documentAt, loadCatalogue, useKeptText } from "@/text/kept/keptText";
import { runOnFile } from "@/text/reading/ocrJobs";

export const isReadable = (entry: FileEntry) =>
  ["image", "pdf"].includes(kindOf(entry));

/** Whether the text of every page is kept. */
export const hasBeenRead = (path: string) => {
  const document = documentAt(path);
  return document !== undefined && !document.isPartial;
};

export const useHasBeenRead = (entry?: FileEntry) =>
  useKeptText(
    () => entry !== undefined && hasBeenRead(entry.path) && isReadable(entry),
  );

export const mayHoldPages = ({ entries }: Selection) =>
  entries.some((entry) => entry.isDir || isReadable(entry));

/** What a folder holds at any depth, less what is hidden. */
export const filesWithin = async (folder: string, signal?: AbortSignal) =>
  (await listDescendants(folder, signal)).filter(
    ({ path, isDir }) =>
      !isDir && !segmentsOf(path.slice(folder.length)).some(isHiddenName),
  );

/** A searchable copy is left out where its original stands beside it. */
const readableWithin = async (folder: string) => {
  await loadCatalogue();
  const paths = (await filesWithin(folder))
    .filter(isReadable)
    .map(({ path }) => path);
  const ids = new Set(paths.map((path) => documentAt(path)?.id));
  return paths
    .filter((path) => !ids.has(documentAt(path)?.originalId ?? ""))
    .sort(compareNames);
};

/** The PDFs and images among the entries, and at any depth in their folders. */
export const readablePaths = async (entries: FileEntry[]) => {
  const lists = entries.map(async (entry) => {
    if (entry.isDir) return readableWithin(entry.path);
    return isReadable(entry) ? [entry.path] : [];
  });
  return [...new Set((await Promise.all(lists)).flat())];
};

/** One file is done in a step. More get the screen that shows each one's state. */
export const runOnSelection = (selection: Selection, goal: Goal) => {
  const [first, ...others] = selection.entries;
  return first.isDir || others.length > 0
    ? navigate("ConvertToolkit", { ...selection, tab: "ocr", goal })
    : runOnFile({ paths: [first.path], goal });
};
