import { t } from "i18next";
import { showDialog } from "@/common/dialogs/showDialog";
import { FilesPicker } from "@/features/FilePicker/components/FilesPicker";
import { FolderPicker } from "@/features/FilePicker/components/FolderPicker";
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

/** Asks for a folder inside the app's sources. Null if the user cancels. */
export const pickFolder = (request: FolderRequest = {}) =>
  showDialog<string | null>((close) => (
    <FolderPicker
      title={t("picker.folderTitle")}
      {...request}
      onClose={close}
    />
  ));

/** Asks for files inside the app's sources. Empty if the user cancels. */
export const pickFiles = (request: FilesRequest = {}) =>
  showDialog<FileEntry[]>((close) => (
    <FilesPicker title={t("picker.filesTitle")} {...request} onClose={close} />
  ));
