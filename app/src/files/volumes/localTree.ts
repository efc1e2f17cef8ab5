import { Directory, File, FileMode } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { folderGrants } from "@/files/volumes/folderGrants";
import type { Location } from "@/files/volumes/types";
import type { UriTree } from "@/files/volumes/uriVolume";
import { messageOf } from "@/i18n/messageOf";

export const toSystemPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ""));

/** iOS decomposes the accents of each name that it stores, and finds it in either form. */
const asTyped = (name: string) =>
  Platform.OS === "ios" ? name.normalize("NFC") : name;

const describe = async (path: string) => {
  const { filename, type, size, lastModified } = await BlobUtil.fs.stat(path);
  return {
    name: asTyped(filename),
    isDir: type === "directory",
    details: { size, modifiedMs: lastModified },
  };
};

const skipIfGone = (error: unknown) => {
  if (!/does not exist/.test(messageOf(error))) throw error;
  return [];
};

/** `lstat` would end the app on iOS at a broken link, or at a file that moves meanwhile. */
const list = async (folder: string) => {
  const names = await BlobUtil.fs.ls(folder);
  const items = await Promise.all(
    names.map((name) => describe(`${folder}/${name}`).catch(skipIfGone)),
  );
  // On a drive that was just unplugged, all seems gone.
  await describe(folder);
  return items.flat();
};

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
    list: (at) => list(pathOf(at)),
    setModified: (at, timeMs) => folderGrants().setModified(pathOf(at), timeMs),

    find: async (at) => {
      if (!entryAt(at, isFolder(at)).exists) return null;
      return { ...(await describe(pathOf(at))), uri: uriOf(at) };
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
