import { type FileChange, onFileChanges, pathsOf } from "@/files/changes";
import { kindOf } from "@/files/fileKinds";
import { WORKSPACE } from "@/files/paths";
import { listFolder, statEntry } from "@/files/read";
import type { FileEntry } from "@/files/types";
import { keptDocumentAt } from "@/text/kept/keptText";
import { isOnShow } from "@/text/kept/searchKeptText";
import { withReading } from "@/text/reading/holdReading";

/** Whatever the user has just started goes first. */
const HEAD_START_MS = 1000;

/** Files and folders that are still to be looked at. */
const waiting = new Set<string>();
let running: Promise<void> | undefined;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const mayHoldText = (entry: FileEntry) =>
  ["pdf", "text", "code"].includes(kindOf(entry)) || /\.csv$/i.test(entry.name);

const lookAt = async (path: string) => {
  if (!isOnShow(path)) return;
  const entry = await statEntry(path);
  if (entry.isDir) {
    for (const child of await listFolder(path))
      if (child.isDir || mayHoldText(child)) waiting.add(child.path);
  } else if (
    mayHoldText(entry) &&
    (await keptDocumentAt(path))?.isSearchable === undefined
  )
    await withReading(path, undefined, ({ keepOwnText }) => keepOwnText());
};

const drain = async () => {
  await pause(HEAD_START_MS);
  for (const path of waiting) {
    waiting.delete(path);
    // A file that is out of reach now is met again at the next start or search.
    await lookAt(path).catch(() => undefined);
    await pause(0);
  }
  running = undefined;
};

/** Keeps the text that PDFs and text files hold, one at a time and with no server. */
export const indexInBackground = (paths: string[]) => {
  for (const path of paths) waiting.add(path);
  return (running ??= drain());
};

const arrivalsIn = (changes: FileChange[]) =>
  changes.flatMap((change) =>
    change.kind === "removed" ? [] : pathsOf(change).slice(-1),
  );

export const startIndexing = () => {
  onFileChanges((changes) => void indexInBackground(arrivalsIn(changes)));
  void indexInBackground([WORKSPACE]);
};
