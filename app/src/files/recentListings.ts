import { type FileChange, watchFiles, pathsOf } from "@/files/changes";
import { isWithin, parentOf } from "@/files/paths";
import { listFolder } from "@/files/read";
import type { FileEntry } from "@/files/types";

/*
 * For showing only: a folder that was counted, searched or left a moment ago
 * opens at once. What changes files must list the folder itself.
 */

const MAX_FOLDERS = 200;
/** How long another app's change may go unseen by a count. */
const FRESH_MS = 60_000;

type Recent = {
  listing: Promise<FileEntry[]>;
  done?: { entries: FileEntry[]; atMs: number };
};

const recent = new Map<string, Recent>();

export const affects = (changes: FileChange[], folder: string) =>
  changes.some((change) =>
    pathsOf(change).some(
      (path) => parentOf(path) === folder || isWithin(folder, path),
    ),
  );

watchFiles((changes) => {
  for (const folder of recent.keys()) {
    if (affects(changes, folder)) recent.delete(folder);
  }
});

/** For when other apps may have changed anything. */
export const forgetListings = () => recent.clear();

export const lastListing = (folder: string) =>
  recent.get(folder)?.done?.entries;

/** Lists a folder, unless that is under way or was done within `maxAgeMs`. */
export const listRecent = (folder: string, maxAgeMs = FRESH_MS) => {
  const known = recent.get(folder);
  const ageMs = known?.done ? Date.now() - known.done.atMs : -1;
  if (known && ageMs < maxAgeMs) return known.listing;

  const next: Recent = { listing: listFolder(folder) };
  next.listing.then(
    (entries) => (next.done = { entries, atMs: Date.now() }),
    () => recent.delete(folder),
  );
  recent.delete(folder);
  recent.set(folder, next);
  const [oldest] = recent.keys();
  if (recent.size > MAX_FOLDERS) recent.delete(oldest);
  return next.listing;
};
