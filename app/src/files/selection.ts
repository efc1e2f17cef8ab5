import { parentOf } from "@/files/paths";
import type { FileEntry } from "@/files/types";

/** What the menu was opened on. */
export interface Selection {
  /** Never empty: on empty space it holds the open folder itself. */
  entries: FileEntry[];
  /** The folder that holds the first entry, or the open folder on empty space. */
  folder: string;
  isBackground: boolean;
}

export const selectionOf = (entries: FileEntry[]): Selection => ({
  entries,
  folder: parentOf(entries[0].path),
  isBackground: false,
});
