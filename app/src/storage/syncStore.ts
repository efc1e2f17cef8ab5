import { replaceFile } from "@/files/output";
import { joinPath, isInTrash, nameOf } from "@/files/paths";
import { FileError } from "@/files/errors";
import { exists, readText } from "@/files/read";

/** Where the settings file is kept. Both calls throw if that is out of reach. */
export interface SyncStore {
  /** Null until a device has written the file. */
  read: () => Promise<string | null>;
  /** Writes it whole or not at all. */
  write: (json: string) => Promise<void>;
}

export const SYNC_FILE_NAME = "right-click-settings.json";

/** Any folder of any source, such as one that a cloud drive keeps in step. */
export const folderSyncStore = (folder: string): SyncStore => {
  const path = joinPath(folder, SYNC_FILE_NAME);
  return {
    read: async () => {
      if (isInTrash(folder) || !(await exists(folder))) {
        throw new FileError("notFound", nameOf(folder));
      }
      return (await exists(path)) ? readText(path) : null;
    },
    write: (json) => replaceFile(path, json, { keepOld: false }),
  };
};
