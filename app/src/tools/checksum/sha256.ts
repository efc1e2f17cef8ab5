import BlobUtil from "react-native-blob-util";
import { exposeFile } from "@/files/expose";
import { stopIfCancelled } from "@/files/task";
import type { Task } from "@/files/types";
import { toSystemPath } from "@/files/volumes/localTree";

/** Streams the file through the system's own hash, so none of it crosses to the workbench. */
export const sha256Of = async (path: string, { signal }: Required<Task>) => {
  const uri = (await exposeFile(path)).data as string;
  const file = uri.startsWith("file:") ? toSystemPath(uri) : uri;
  const hash = await BlobUtil.fs.hash(file, "sha256");
  stopIfCancelled(signal);
  return hash;
};
