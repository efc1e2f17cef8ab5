import { WorkbenchError } from "@right-click/workbench/errors";
import { inParallel } from "@/files/task";
import type { Task } from "@/files/types";
import { chunkAsset, chunkNames } from "@/workbench/host/chunkAssets";
import { TOOLS_CACHE } from "../../../workers/cacheNames";

/** Half of a browser's connections stay free for what is needed right now. */
const DOWNLOADS_AT_ONCE = 3;

const findKept = (name: string) =>
  caches.match(chunkAsset(name).uri, { cacheName: TOOLS_CACHE });

const download = async (name: string) => {
  const { uri } = chunkAsset(name);
  const response = await fetch(uri).catch(() => undefined);
  if (!response?.ok) throw new WorkbenchError("notDownloaded");
  return response;
};

const keep = async (name: string, response: Response) =>
  (await caches.open(TOOLS_CACHE)).put(chunkAsset(name).uri, response);

/** A browser's copy of the workbench's code, kept for use without the server. */
export const readTool = async (name: string) => {
  if (__DEV__) return (await download(name)).text();
  return ((await findKept(name)) ?? (await download(name))).text();
};

export const missingTools = async () => {
  if (__DEV__) return [];
  const names = chunkNames();
  const kept = await Promise.all(names.map(findKept));
  return names.filter((_, index) => !kept[index]);
};

export const keepAllTools = async (task: Task = {}) =>
  inParallel(await missingTools(), DOWNLOADS_AT_ONCE, task, async (name) =>
    keep(name, await download(name)),
  );
