import { compareNames, splitName } from "@/files/names";
import type { FileEntry } from "@/files/types";
import type { Settings } from "@/storage/settings";

const sortKeys: Record<
  Settings["sortBy"],
  (entry: FileEntry) => string | number
> = {
  name: () => 0,
  modified: ({ modifiedAt }) => modifiedAt ?? "",
  size: ({ size }) => size ?? 0,
  kind: ({ name, isDir }) =>
    isDir ? "" : splitName(name).extension.toLowerCase(),
};

/** Folders come first either way, and ties go by name. */
export const sortEntries = (
  entries: FileEntry[],
  sortBy: Settings["sortBy"],
  isDescending: boolean,
) => {
  const direction = isDescending ? -1 : 1;
  return entries
    .map((entry) => ({ entry, key: sortKeys[sortBy](entry) }))
    .sort(
      (a, b) =>
        Number(b.entry.isDir) - Number(a.entry.isDir) ||
        direction *
          (Number(a.key > b.key) - Number(a.key < b.key) ||
            compareNames(a.entry.name, b.entry.name)),
    )
    .map(({ entry }) => entry);
};
