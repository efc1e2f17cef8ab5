import type { ReadChunk } from "@right-click/workbench/bridge/protocol";
import { WorkbenchError } from "@right-click/workbench/errors";
import pLimit from "p-limit";
import { useEffect } from "react";
import { chunkAsset, chunkNames } from "@/workbench/host/chunkAssets";

export { startBrowserWorker as startWorker } from "@/workbench/host/startBrowserWorker";

/** Half of a browser's connections stay free for what is needed right now. */
const inBackground = pLimit(3);

const downloads = new Map<string, Promise<Blob>>();

const download = async (name: string) => {
  const response = await fetch(chunkAsset(name).uri);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return response.blob();
};

const downloadOnce = (name: string) => {
  const blob =
    downloads.get(name) ??
    download(name).catch(() => {
      downloads.delete(name);
      throw new WorkbenchError("notDownloaded");
    });
  downloads.set(name, blob);
  return blob;
};

export const readChunk: ReadChunk = async (name) =>
  (await downloadOnce(name)).text();

/**
 * A browser runs workers itself, so this draws nothing. It fetches every tool
 * ahead of need, so that they all work once the connection is gone. One that
 * fails now is fetched again when it is used.
 */
export const WorkbenchHost = () => {
  useEffect(() => {
    const fetching = chunkNames().map((name) =>
      inBackground(downloadOnce, name),
    );
    void Promise.allSettled(fetching);
  }, []);
  return null;
};
