import { useEffect, useState } from "react";
import { attempt } from "@/common/toast/toast";
import { followPath, onFileChanges } from "@/files/changes";
import { marksOf, useMarks } from "@/files/marks";
import { isInTrash } from "@/files/paths";
import { statEntry } from "@/files/read";
import type { FileEntry } from "@/files/types";

/** An entry as it is now, through renames and moves. Null once it has been deleted. */
export const useFollowedEntry = (first: FileEntry) => {
  const [entry, setEntry] = useState<FileEntry | null>(first);
  const marks = useMarks();
  const path = entry?.path;

  useEffect(() => {
    if (!path) return;
    return onFileChanges((changes) => {
      const now = followPath(path, changes);
      if (now === null || isInTrash(now)) return setEntry(null);
      if (now !== path) attempt(async () => setEntry(await statEntry(now)));
    });
  }, [path]);

  return entry && { ...entry, ...marksOf(entry.path, marks) };
};
