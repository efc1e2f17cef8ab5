import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import Share from "react-native-share";
import { mimeTypeOf } from "@/files/names";
import { CHUNK_BYTES } from "@/files/read";
import { inTurn } from "@/files/task";
import type { PlatformFile } from "@/files/types";
import {
  copyToCache,
  discardAllCopies,
  discardCopy,
  toLocalUri,
} from "@/files/volumes/cachedCopies";
import { folderGrants } from "@/files/volumes/folderGrants";
import { toSystemPath } from "@/files/volumes/localTree";
import type { PlatformFiles } from "@/files/volumes/types";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The other app may read a copy long after the sheet has closed, so it stays until the next start. */
const shareOne = async (file: PlatformFile) =>
  shareAsync(await toLocalUri(file), { mimeType: mimeTypeOf(file.name) });

/** Expo shares one file only. On Android this library can serve only the cache. */
const shareSeveral = async (shared: PlatformFile[]) => {
  const prepare = Platform.OS === "android" ? copyToCache : toLocalUri;
  const urls = await inTurn(shared, {}, prepare);
  await Share.open({ urls, failOnCancel: false });
};

export const platformFiles: PlatformFiles = {
  share: (files) =>
    files.length > 1 ? shareSeveral(files) : shareOne(files[0]),
  download: shareOne,
  toUri: ({ data }) => ({ uri: data as string, release: () => {} }),
  discardPicked: discardCopy,
  discardLeftovers: discardAllCopies,

  // React Native's FormData streams a part that is described like this.
  toFormPart: ({ name, data }) =>
    ({ uri: data, name, type: mimeTypeOf(name) }) as unknown as Blob,

  stream:
    (source, { onProgress }) =>
    async (write) => {
      const uri = await toLocalUri(source);
      try {
        const { size } = await BlobUtil.fs.stat(toSystemPath(uri));
        for (let start = 0; start < size; start += CHUNK_BYTES) {
          onProgress?.(start / size);
          await write(await folderGrants().read(uri, start, CHUNK_BYTES));
        }
      } finally {
        if (uri !== new File(source.data as string).uri) await discardCopy(uri);
      }
    },

  // On iOS the share sheet is where apps offer to open a file.
  openWith: async (file) => {
    if (Platform.OS !== "android") return shareOne(file);
    await startActivityAsync("android.intent.action.VIEW", {
      data: new File(file.data as string).contentUri,
      type: mimeTypeOf(file.name),
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
