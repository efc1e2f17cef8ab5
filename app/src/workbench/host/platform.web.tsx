import { useEffect } from "react";

import { chunkAsset, chunkNames } from "./chunkAssets";
import type { ReadChunk } from "./types";

export { startBrowserWorker as startWorker } from "./startBrowserWorker";

const downloads = new Map<string, Promise<Blob>>();

const download = async (name: string, priority: RequestPriority) => {
  const response = await fetch(chunkAsset(name).uri, { priority });
  if (!response.ok) throw new Error(`${name}: HTTP ${response.status}`);
  return response.blob();
};

const downloadOnce = (name: string, priority: RequestPriority) => {
  const known = downloads.get(name);
  if (known) return known;
  const started = download(name, priority);
  downloads.set(name, started);
  started.catch(() => downloads.delete(name));
  return started;
};

export const readChunk: ReadChunk = async (name) =>
  (await downloadOnce(name, "high")).text();

/**
 * A browser runs workers itself, so this draws nothing. It fetches every tool
 * ahead of need, so that they all work once the connection is gone.
 */
export const WorkbenchHost = () => {
  useEffect(() => {
    for (const name of chunkNames()) void downloadOnce(name, "low");
  }, []);
  return null;
};
