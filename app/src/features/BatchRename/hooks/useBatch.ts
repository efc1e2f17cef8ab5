import { useQuery } from "@tanstack/react-query";
import uniq from "lodash/uniq";
import { useId } from "react";
import type { Batch } from "@/features/BatchRename/services/previewRenames";
import { parentOf, pathsOfEntries } from "@/files/paths";
import { listFolder, withDetails } from "@/files/read";
import type { FileEntry } from "@/files/types";

const loadBatch = async (entries: FileEntry[]): Promise<Batch> => {
  const selected = new Set(pathsOfEntries(entries));
  const folders = uniq([...selected].map(parentOf));
  const listed = (await Promise.all(folders.map(listFolder))).flat();
  return {
    entries: await withDetails(entries),
    siblingPaths: listed
      .map(({ path }) => path)
      .filter((path) => !selected.has(path)),
  };
};

/** The selection with its dates, and the names that it must not take. */
export const useBatch = (entries: FileEntry[]) =>
  useQuery({
    queryKey: ["renameBatch", useId()],
    queryFn: () => loadBatch(entries),
    gcTime: 0,
  });
