import { Semaphore } from "async-mutex";
import { useEffect, useState } from "react";
import type { DescribedEntry } from "@/common/format";
import { fillDetails } from "@/files/read";
import { lastListing, listRecent } from "@/files/recentListings";
import type { FileEntry } from "@/files/types";
import { useFolderRevision } from "@/files/useFolderRevision";
import { settings } from "@/storage/settings";

/** A screenful of large folders must not hold up the one that is opened. */
const turns = new Semaphore(2);

/** A row's entry with its size, or a folder's count, ahead of the rows out of sight. */
export const useDetails = (entry: FileEntry): DescribedEntry => {
  const showHidden = settings.use((all) => all.showHidden);
  const { revision } = useFolderRevision(entry.path);
  const [found, setFound] = useState<FileEntry & { held?: FileEntry[] }>();

  useEffect(() => {
    if (entry.size !== null) return;
    let isWanted = true;
    const count = async () =>
      isWanted ? { ...entry, held: await listRecent(entry.path) } : entry;
    void (entry.isDir ? turns.runExclusive(count) : fillDetails(entry))
      // The row does without, and opening it tells what is wrong.
      .catch(() => entry)
      .then((details) => isWanted && setFound(details));
    return () => void (isWanted = false);
  }, [entry, revision]);

  const own = found?.path === entry.path ? found : undefined;
  if (!entry.isDir) {
    return own && entry.size === null
      ? { ...entry, size: own.size, modifiedAt: own.modifiedAt }
      : entry;
  }
  const held = own?.held ?? lastListing(entry.path);
  const shown = held?.filter(({ hidden }) => showHidden || !hidden);
  return { ...entry, itemCount: shown?.length };
};
