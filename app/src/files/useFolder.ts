import { useCallback, useEffect, useMemo, useState } from "react";
import { type FileChange, onFileChanges, pathsOf } from "@/files/changes";
import { type Marks, marksOf, useMarks } from "@/files/marks";
import { isWithin, parentOf } from "@/files/paths";
import { listFolder, withDetails } from "@/files/read";
import { recheckAccess, useSource } from "@/files/sources";
import type { FileEntry } from "@/files/types";

type Listing = {
  folder: string;
  entries: FileEntry[] | null;
  error: Error | null;
};

const touches = (folder: string) => (change: FileChange) =>
  pathsOf(change).some(
    (path) => parentOf(path) === folder || isWithin(folder, path),
  );

/** Shows the details last known until the new ones arrive, so none blink. */
const keepDetails = (entries: FileEntry[], shown: FileEntry[]) => {
  const known = new Map(shown.map((entry) => [entry.path, entry]));
  return entries.map((entry) =>
    entry.size === null && known.get(entry.path)?.isDir === entry.isDir
      ? (known.get(entry.path) ?? entry)
      : entry,
  );
};

const withMarks = (entry: FileEntry, all: Marks) => {
  const marks = marksOf(entry.path, all);
  const isSame = marks.locked === entry.locked && marks.iconId === entry.iconId;
  return isSame ? entry : { ...entry, ...marks };
};

/** A folder's entries, kept current: names at once, details when known. */
export const useFolder = (folder: string) => {
  const [listing, setListing] = useState<Listing>();
  const [revision, setRevision] = useState(0);
  const access = useSource(folder)?.access;
  const marks = useMarks();
  const refresh = useCallback(() => setRevision((count) => count + 1), []);

  useEffect(
    () =>
      onFileChanges((changes) => changes.some(touches(folder)) && refresh()),
    [folder, refresh],
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const load = async () => {
      const named = await listFolder(folder);
      if (signal.aborted) return;
      setListing((shown) => ({
        folder,
        entries: keepDetails(named, shown?.entries ?? []),
        error: null,
      }));
      const entries = await withDetails(named, signal);
      if (!signal.aborted) setListing({ folder, entries, error: null });
    };
    load().catch((error: Error) => {
      if (signal.aborted) return;
      setListing({ folder, entries: null, error });
      void recheckAccess(folder);
    });
    return () => controller.abort();
  }, [folder, revision, access]);

  const current = listing?.folder === folder ? listing : undefined;
  const entries = useMemo(
    () => current?.entries?.map((entry) => withMarks(entry, marks)) ?? null,
    [current, marks],
  );
  return { entries, error: current?.error ?? null, refresh };
};
