import noop from "lodash/noop";
import throttle from "lodash/throttle";
import { useEffect, useState } from "react";
import { showError } from "@/common/toast/toast";
import { watchFiles } from "@/files/changes";
import { walk, withDetails } from "@/files/read";
import { lastListing, listRecent } from "@/files/recentListings";
import type { FileEntry } from "@/files/types";

const SHOW_EVERY_MS = 100;
const NOTHING = { entries: [] as FileEntry[], isComplete: false };

/** All that lies in a folder's subfolders, as it is found. One walk serves a whole search. */
export const useDescendants = (
  folder: string,
  isWanted: boolean,
  needsDetails: boolean,
) => {
  const [found, setFound] = useState(NOTHING);
  const [revision, setRevision] = useState(0);

  useEffect(
    () =>
      isWanted
        ? watchFiles(() => setRevision((count) => count + 1))
        : undefined,
    [isWanted],
  );

  useEffect(() => () => setFound(NOTHING), [folder, isWanted]);

  useEffect(() => {
    if (!isWanted) return;
    const controller = new AbortController();
    const { signal } = controller;
    const listings = new Map<string, FileEntry[]>();
    // After a change the old results stay until the new are whole, so the list keeps its place.
    const show = (isComplete: boolean) =>
      signal.aborted ||
      setFound((shown) =>
        shown.isComplete && !isComplete
          ? shown
          : { entries: [...listings.values()].flat(), isComplete },
      );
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
      collect(at, needsDetails ? await withDetails(entries, signal) : entries);
      return entries;
    };
    walk(folder, noop, signal, list)
      .catch((error: unknown) => signal.aborted || showError(error))
      .finally(() => {
        showSoFar.cancel();
        show(true);
      });
    return () => controller.abort();
  }, [folder, isWanted, needsDetails, revision]);

  return found;
};
