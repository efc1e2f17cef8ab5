import noop from "lodash/noop";
import throttle from "lodash/throttle";
import { useEffect, useState } from "react";
import { showError } from "@/common/toast/toast";
import { onFileChanges } from "@/files/changes";
import { walk } from "@/files/read";
import { lastListing, listRecent } from "@/files/recentListings";
import type { FileEntry } from "@/files/types";

const SHOW_EVERY_MS = 100;
const NOTHING = { entries: [] as FileEntry[], isComplete: false };

/** All that lies in a folder's subfolders, as it is found. One walk serves a whole search. */
export const useDescendants = (folder: string, isWanted: boolean) => {
  const [found, setFound] = useState(NOTHING);
  const [revision, setRevision] = useState(0);

  useEffect(
    () =>
      isWanted
        ? onFileChanges(() => setRevision((count) => count + 1))
        : undefined,
    [isWanted],
  );

  useEffect(() => {
    if (!isWanted) return;
    const controller = new AbortController();
    const { signal } = controller;
    const listings = new Map<string, FileEntry[]>();
    const show = (isComplete: boolean) =>
      signal.aborted ||
      setFound({ entries: [...listings.values()].flat(), isComplete });
    const showSoFar = throttle(() => show(false), SHOW_EVERY_MS);
    const collect = (subfolder: string, entries?: FileEntry[]) => {
      if (!entries) return;
      listings.set(subfolder, entries);
      showSoFar();
    };
    /** What a subfolder last held shows while it is listed afresh. */
    const list = async (at: string) => {
      if (at === folder) return listRecent(at);
      collect(at, lastListing(at));
      const entries = await listRecent(at, 0);
      collect(at, entries);
      return entries;
    };
    walk(folder, noop, signal, list)
      .catch((error: unknown) => signal.aborted || showError(error))
      .finally(() => {
        showSoFar.cancel();
        show(true);
      });
    return () => {
      controller.abort();
      setFound(NOTHING);
    };
  }, [folder, isWanted, revision]);

  return found;
};
