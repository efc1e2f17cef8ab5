import { fileSource } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";
import type * as Native from "./sha256";

export const sha256Of: typeof Native.sha256Of = async (
  path,
  { signal, onProgress },
) => runTask("sha256", { source: await fileSource(path), onProgress }, signal);
