import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import { FileError, type FileErrorCode, isFileError } from "@/files/errors";
import { folderGrants } from "@/files/volumes/folderGrants";
import type { Item, Location, Volume } from "@/files/volumes/types";
import { messageOf } from "@/i18n/messageOf";

export type Found = Required<Item> & { uri: string };

/** What differs between `file://` and `content://` folders. */
export type UriTree = Pick<
  Volume,
  "list" | "move" | "setModified" | "systemPath"
> & {
  /** Always waits on a native thread, which lets the screen draw meanwhile. */
  find(at: Location): Promise<Found | null>;
  isPresent(): Promise<boolean>;
  create(at: Location, isDir: boolean): Promise<void>;
  append(uri: string, chunk: Uint8Array, isFirst: boolean): void;
  onRemoved?(at: Location): Promise<void>;
};

/** Native errors carry their cause only in words. */
const CAUSES: [RegExp, FileErrorCode][] = [
  [/ENOSPC|no space left|enough space|out of space/i, "full"],
  [/EROFS|read.only/i, "readOnly"],
  [/EINVAL|ENAMETOOLONG|name.* is invalid/i, "forbiddenName"],
];

export const createUriVolume = (tree: UriTree): Volume => {
  const assertPresent = async () => {
    if (!(await tree.isPresent())) throw new FileError("noAccess");
  };

  const explained = async <T>(at: Location, call: () => T | Promise<T>) => {
    try {
      return await call();
    } catch (cause) {
      await assertPresent();
      if (isFileError(cause)) throw cause;
      const known = CAUSES.find(([words]) => words.test(messageOf(cause)));
      throw new FileError(known?.[1] ?? "failed", at.at(-1), cause);
    }
  };

  const get = async (at: Location) => {
    const found = await tree.find(at);
    if (!found) throw new FileError("notFound", at.at(-1));
    return found;
  };

  /** A folder moved onto another would nest in it, so each creation looks first. */
  const assertVacant = async (at: Location) => {
    if (await tree.find(at)) throw new FileError("exists", at.at(-1));
    await get(at.slice(0, -1));
  };

  const create = (at: Location, isDir: boolean) =>
    explained(at, async () => {
      await assertVacant(at);
      return tree.create(at, isDir);
    });

  const remove = async (at: Location) => {
    const { uri, isDir } = await get(at);
    (isDir ? new Directory(uri) : new File(uri)).delete();
    await tree.onRemoved?.(at);
  };

  return {
    systemPath: tree.systemPath,
    setModified: tree.setModified,
    assertPresent,
    createFolder: (at) => create(at, true),

    expose: (at) =>
      explained(at, async () => {
        const { uri, isDir } = await get(at);
        // Whoever gets the URI would not wait for a cloud file's download.
        if (Platform.OS === "ios" && !isDir)
          await folderGrants().read(uri, 0, 0);
        return uri;
      }),

    list: (at) =>
      explained(at, async () => {
        await get(at);
        return tree.list(at);
      }),

    stat: (at) => explained(at, () => tree.find(at)),

    read: (at, start, length) =>
      explained(at, async () => {
        const { uri, details } = await get(at);
        const bytes = await folderGrants().read(uri, start, length);
        // A document that its provider only streams reads as empty.
        if (bytes.length < Math.min(length, details.size - start)) {
          throw new FileError("failed", at.at(-1));
        }
        return bytes;
      }),

    write: async (at, stream) => {
      await create(at, false);
      let written = 0;
      await stream((chunk) =>
        explained(at, async () => {
          const isFirst = written === 0;
          tree.append((await get(at)).uri, chunk, isFirst);
          written += chunk.length;
          // Some providers start the file afresh when asked to append.
          if (!isFirst && (await get(at)).details.size !== written) {
            throw new FileError("failed", at.at(-1));
          }
        }),
      );
    },

    move: (from, to) =>
      explained(to, async () => {
        await get(from);
        await assertVacant(to);
        return tree.move(from, to);
      }),

    remove: (at) => explained(at, () => remove(at)),

    removeIfEmpty: (at) =>
      explained(at, async () => {
        if ((await tree.list(at)).length === 0) await remove(at);
      }),
  };
};
