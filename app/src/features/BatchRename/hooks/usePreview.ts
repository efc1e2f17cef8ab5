import { useEffect, useMemo, useState } from "react";
import {
  type Batch,
  previewRenames,
  renameEntry,
} from "@/features/BatchRename/services/previewRenames";
import type { Renamer } from "@/features/BatchRename/services/renameModes";

/** Checking more than this on every key would hold up a phone's keyboard. */
const CHECKED_AT_ONCE = 200;
const PAUSE_MS = 200;

/** The rows in view follow each key. A long batch is checked whole once typing pauses. */
export const usePreview = (batch: Batch | undefined, renamer: Renamer) => {
  const [paused, setPaused] = useState(() => renamer);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(() => renamer), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [renamer]);

  const entries = batch?.entries ?? [];
  const checked = entries.length > CHECKED_AT_ONCE ? paused : renamer;
  const rows = useMemo(
    () => (batch ? previewRenames(batch, checked) : []),
    [batch, checked],
  );

  return {
    rows,
    isChecked: checked === renamer,
    rowAt: (index: number) => ({
      ...rows[index],
      name: renameEntry(entries[index], index, renamer).name,
    }),
  };
};
