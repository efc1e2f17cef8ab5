import { Directory, File, FileMode } from "expo-file-system";
import BlobUtil, { type ReactNativeBlobUtilStat } from "react-native-blob-util";
import type { Location } from "@/files/volumes/types";
import type { UriTree } from "@/files/volumes/uriVolume";

export const toSystemPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ""));

/** Listings give their numbers as text. */
const toItem = (stat: ReactNativeBlobUtilStat) => ({
  name: stat.filename,
  isDir: stat.type === "directory",
  details: { size: Number(stat.size), modifiedMs: Number(stat.lastModified) },
});

/**
 * A `file://` folder. Listings and details come from blob-util, because
 * expo-file-system's hold up the JS thread with a call for each entry.
 */
export const createLocalTree = (rootUri: string): UriTree => {
  const systemPath = toSystemPath(rootUri);
  const pathOf = (at: Location) => [systemPath, ...at].join("/");

  // Expo's own joining leaves "[", "]" and "|" raw, and Android rejects them.
  const uriOf = (at: Location) =>
    [rootUri.replace(/\/$/, ""), ...at.map(encodeURIComponent)].join("/");

  const isFolder = (at: Location) => new Directory(uriOf(at)).exists;

  const entryAt = (at: Location, isDir: boolean) =>
    isDir ? new Directory(uriOf(at)) : new File(uriOf(at));

  return {
    systemPath,
    isPresent: async () => isFolder([]),
    list: async (at) => (await BlobUtil.fs.lstat(pathOf(at))).map(toItem),

    find: async (at) => {
      if (!entryAt(at, isFolder(at)).exists) return null;
      return { ...toItem(await BlobUtil.fs.stat(pathOf(at))), uri: uriOf(at) };
    },

    create: async (at, isDir) => entryAt(at, isDir).create(),

    // On iOS, `File.write` with `append` raises an uncaught exception when the drive fills.
    append: (uri, chunk) => {
      const handle = new File(uri).open(FileMode.Append);
      try {
        handle.writeBytes(chunk);
      } finally {
        handle.close();
      }
    },

    move: async (from, to) => {
      const isDir = isFolder(from);
      await entryAt(from, isDir).move(entryAt(to, isDir));
      return true;
    },
  };
};
