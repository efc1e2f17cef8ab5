import { FileError } from "@/files/errors";
import { replaceFile } from "@/files/output";
import { isInTrash, joinPath, nameOf } from "@/files/paths";
import { exists } from "@/files/read";
import { fileSource } from "@/workbench/fileSource";

/** Where the settings file is kept. Both calls throw if that is out of reach. */
export interface SyncStore {
  /** Null until a device has written the file. */
  read: () => Promise<string | null>;
  /** Writes it whole or not at all. */
  write: (json: string) => Promise<void>;
}

const SYNC_FILE_NAME = "right-click-settings.json";

/** Any folder of any source, such as one that a cloud drive keeps in step. */
export const folderSyncStore = (folder: string): SyncStore => {
  const path = joinPath(folder, SYNC_FILE_NAME);
  return {
    read: async () => {
      if (isInTrash(folder) || !(await exists(folder))) {
        throw new FileError("notFound", nameOf(folder));
      }
      if (!(await exists(path))) return null;
      // A cloud provider may report no size, which `fileSource` makes up for.
      const { size, read } = await fileSource(path);
      return new TextDecoder().decode(await read(0, size));
    },
    write: (json) => replaceFile(path, json, { keepOld: false }),
  };
};
