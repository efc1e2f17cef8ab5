import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

const allowedGrowthBytes = 96 * 2 ** 20;
const checkEveryMs = 100;

setFlagsFromString("--expose-gc");
export const collectGarbage = runInNewContext("gc") as () => void;

/**
 * A shared buffer is freed only once every thread that saw it has collected its
 * garbage, and V8 does not count such buffers when it decides to. So each
 * thread collects whenever the process has grown.
 */
export const keepFreeingSharedMemory = () => {
  let leastBytes = process.memoryUsage.rss();
  setInterval(() => {
    const bytes = process.memoryUsage.rss();
    leastBytes = Math.min(leastBytes, bytes);
    if (bytes - leastBytes < allowedGrowthBytes) return;
    collectGarbage();
    leastBytes = process.memoryUsage.rss();
  }, checkEveryMs).unref();
};
