import type { Selection } from "@/actions/types";
import { navigate } from "@/app/navigation";
import { kindOf } from "@/common/fileKinds";
import { createBatch } from "@/features/Ocr/services/batch";
import { startBatch } from "@/features/Ocr/services/ocrJobs";
import type { Start } from "@/features/Ocr/services/resultView";
import type { Goal } from "@/features/Ocr/services/unfinishedJobs";
import { showServerError } from "@/features/Server/services/showServerError";
import { compareNames, isHiddenName } from "@/files/names";
import { parentOf, segmentsOf } from "@/files/paths";
import { walk } from "@/files/read";
import type { FileEntry } from "@/files/types";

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
    entries: [entry],
    folder: parentOf(entry.path),
    isBackground: false,
    tab: "ocr",
    start,
  });
