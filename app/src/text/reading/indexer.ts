import { type FileChange, onFileChanges, pathsOf } from "@/files/changes";
import { kindOf } from "@/files/fileKinds";
import { WORKSPACE } from "@/files/paths";
import { listFolder, statEntry } from "@/files/read";
import type { FileEntry } from "@/files/types";
import { documentAt, keptDocumentAt } from "@/text/kept/keptText";
import { isOnShow } from "@/text/kept/searchKeptText";
import { keepCodes } from "@/text/reading/codes";
import { withReading } from "@/text/reading/holdReading";

/** Whatever the user has just started goes first. */
const HEAD_START_MS = 1000;

/** Files and folders that are still to be looked at. */
const waiting = new Set<string>();
let running: Promise<void> | undefined;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const mayHoldText = (entry: FileEntry) =>
  ["pdf", "text", "code"].includes(kindOf(entry)) || /\.csv$/i.test(entry.name);

/** Drawing every PDF would drain a battery, so codes are sought only in what OCR has read. */
const lacksCodes = (path: string) => {
  const { engine, originalId, isPartial, areCodesKept } =
    documentAt(path) ?? {};
  return Boolean(engine ?? originalId) && !isPartial && !areCodesKept;
};

const lookAt = async (path: string) => {
  if (!isOnShow(path)) return;
  const entry = await statEntry(path);
  if (entry.isDir) {
    for (const child of await listFolder(path))
      if (child.isDir || mayHoldText(child) || lacksCodes(child.path))
        waiting.add(child.path);
    return;
  }
  const document = await keptDocumentAt(path);
  if (mayHoldText(entry) && document?.isSearchable === undefined)
    await withReading(path, undefined, ({ keepOwnText }) => keepOwnText());
  if (lacksCodes(path)) await withReading(path, undefined, keepCodes);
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

/** Keeps the text and the codes that files hold, one at a time and with no server. */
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
