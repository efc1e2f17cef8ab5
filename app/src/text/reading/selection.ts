import { kindOf } from "@/files/fileKinds";
import { compareNames, isHiddenName } from "@/files/names";
import { segmentsOf } from "@/files/paths";
import { walk } from "@/files/read";
import { type Selection, selectionOf } from "@/files/selection";
import type { FileEntry } from "@/files/types";
import { navigate } from "@/navigation/navigate";
import type { Start } from "@/navigation/screenParams";
import { showServerError } from "@/remote/showServerError";
import type { Goal } from "@/storage/unfinishedJobs";
import { createBatch } from "@/text/reading/batch";
import { startBatch } from "@/text/reading/ocrJobs";

export const isReadable = (entry: FileEntry) =>
  ["image", "pdf"].includes(kindOf(entry));

export const mayHoldPages = ({ entries }: Selection) =>
  entries.some((entry) => entry.isDir || isReadable(entry));

const readableWithin = async (folder: string) => {
  const found: FileEntry[][] = [];
  await walk(folder, (entries) => found.push(entries.filter(isReadable)));
  return found
    .flat()
    .map(({ path }) => path)
    .filter((path) => !segmentsOf(path.slice(folder.length)).some(isHiddenName))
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

export const runOnFile = (path: string, goal: Goal) =>
  startBatch(createBatch({ paths: [path], goal })).catch(showServerError);

/** One file is done in a step. More get the screen that shows each one's state. */
export const runOnSelection = (selection: Selection, goal: Goal) => {
  const [first, ...others] = selection.entries;
  return first.isDir || others.length > 0
    ? navigate("ConvertToolkit", { ...selection, tab: "ocr", goal })
    : runOnFile(first.path, goal);
};

export const openResult = (entry: FileEntry, start?: Start) =>
  navigate("ConvertToolkit", {
    ...selectionOf([entry]),
    tab: "ocr",
    start,
  });
