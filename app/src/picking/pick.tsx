import { t } from "i18next";
import { showDialog } from "@/common/dialogs/showDialog";
import type { FileEntry } from "@/files/types";
import { FilesPicker } from "@/picking/components/FilesPicker";
import { FolderPicker } from "@/picking/components/FolderPicker";
import type { FilesRequest, FolderRequest } from "@/picking/requests";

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
