import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { v4 as uuid } from "uuid";
import { mimeTypeOf } from "@/files/names";
import { CHUNK_BYTES } from "@/files/read";
import type { PlatformFile } from "@/files/types";
import { toSystemPath } from "@/files/volumes/localTree";
import type { PlatformFiles } from "@/files/volumes/types";
import { readRange } from "@/files/volumes/uriVolume";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Copies another app's `content://` file to the cache, which the system clears. */
const toLocalFile = async ({ name, data }: PlatformFile) => {
  const file = new File(data as string);
  if (file.uri.startsWith("file://")) return { file, copyFolder: null };
  const copyFolder = new Directory(Paths.cache, uuid());
  copyFolder.create();
  const copy = new File(copyFolder.uri + encodeURIComponent(name));
  await file.copy(copy);
  return { file: copy, copyFolder };
};

const share = async (shared: PlatformFile) => {
  const { file } = await toLocalFile(shared);
  await shareAsync(file.uri, { mimeType: mimeTypeOf(shared.name) });
};

export const platformFiles: PlatformFiles = {
  share,
  download: share,
  toUri: ({ data }) => ({ uri: data as string, release: () => {} }),

  discardPicked: async (data) => {
    const file = new File(data as string);
    if (file.uri.startsWith(Paths.cache.uri)) file.delete();
  },

  // React Native's FormData streams a part that is described like this.
  toFormPart: ({ name, data }) =>
    ({ uri: data, name, type: mimeTypeOf(name) }) as unknown as Blob,

  stream:
    (source, { onProgress }) =>
    async (write) => {
      const { file, copyFolder } = await toLocalFile(source);
      try {
        const { size } = await BlobUtil.fs.stat(toSystemPath(file.uri));
        for (let start = 0; start < size; start += CHUNK_BYTES) {
          onProgress?.(start / size);
          await write(readRange(file.uri, start, CHUNK_BYTES));
        }
      } finally {
        copyFolder?.delete();
      }
    },

  // On iOS the share sheet is where apps offer to open a file.
  openWith: async (file) => {
    if (Platform.OS !== "android") return share(file);
    await startActivityAsync("android.intent.action.VIEW", {
      data: new File(file.data as string).contentUri,
      type: mimeTypeOf(file.name),
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
