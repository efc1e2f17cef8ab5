import type { FileEntry } from "@/files/types";

type Request = {
  title?: string;
  /** Without it, the picker opens on the list of sources. */
  startIn?: string;
};

export type FolderRequest = Request & {
  confirmLabel?: string;
  /** Folders that can't be entered. */
  excluded?: string[];
  accepts?: (folder: string) => boolean;
};

export type FilesRequest = Request & {
  multiple?: boolean;
  accepts?: (file: FileEntry) => boolean;
};
