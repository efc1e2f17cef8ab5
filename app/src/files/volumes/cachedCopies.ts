import { Directory, File, Paths } from "expo-file-system";
import { v4 as uuid } from "uuid";
import type { PlatformFile } from "@/files/types";

const OWN_FOLDER = "Copies";
/** Ours, then those of Expo's pickers and of Android's incoming shares. */
const FOLDERS = [OWN_FOLDER, "DocumentPicker", "ImagePicker", "expo-sharing"];

export const copyToCache = async ({ name, data }: PlatformFile) => {
  const folder = new Directory(Paths.cache, OWN_FOLDER, uuid());
  folder.create({ intermediates: true });
  const copy = new File(folder.uri + encodeURIComponent(name));
  await new File(data as string).copy(copy);
  return copy.uri;
};

/** For what takes only `file://`: a `content://` file is copied to the cache, under its name. */
export const toLocalUri = async (file: PlatformFile) => {
  const { uri } = new File(file.data as string);
  return uri.startsWith("file://") ? uri : copyToCache(file);
};

export const discardCopy = async (data: PlatformFile["data"]) => {
  const file = new File(data as string);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
};

export const discardAllCopies = async () => {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
};
