import { useEffect, useMemo, useState } from "react";
import { useMarks, withMarks } from "@/files/marks";
import { withDetails } from "@/files/read";
import {
  forgetListings,
  lastListing,
  listRecent,
} from "@/files/recentListings";
import { recheckAccess, useSource } from "@/files/sources";
import { dropStaleMarks } from "@/files/staleMarks";
import type { FileEntry } from "@/files/types";
import { useFolderRevision } from "@/files/useFolderRevision";

type Listing = {
  folder: string;
  entries: FileEntry[] | null;
  error: Error | null;
};

const lastSeen = (folder: string): Listing => ({
  folder,
  entries: lastListing(folder) ?? null,
  error: null,
});

/** Shows the details last known until the new ones arrive, so none blink. */
const keepDetails = (entries: FileEntry[], shown: FileEntry[]) => {
  const known = new Map(shown.map((entry) => [entry.path, entry]));
  return entries.map((entry) =>
    entry.size === null && known.get(entry.path)?.isDir === entry.isDir
      ? (known.get(entry.path) ?? entry)
      : entry,
  );
};

/** A folder's entries, kept current: names at once, details when known. */
export const useFolder = (folder: string) => {
  const [listing, setListing] = useState(() => lastSeen(folder));
  if (listing.folder !== folder) setListing(lastSeen(folder));
  const { revision, advance } = useFolderRevision(folder);
  const refresh = () => {
    forgetListings();
    advance();
  };
  const access = useSource(folder)?.access;
  const marks = useMarks();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const load = async () => {
      const named = await listRecent(folder, 0);
      if (signal.aborted) return;
      setListing((shown) => ({
        folder,
        entries: keepDetails(named, shown.entries ?? []),
        error: null,
      }));
      // A mark that can't be checked stays.
      void Promise.allSettled([dropStaleMarks(folder)]);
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

  const entries = useMemo(
    () => listing.entries?.map((entry) => withMarks(entry, marks)) ?? null,
    [listing, marks],
  );
  return { entries, error: listing.error, refresh };
};
