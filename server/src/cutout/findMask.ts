import { fork } from "node:child_process";
import { fileURLToPath } from "node:url";
import type { MaskRequest } from "@/cutout/mask";

const processFile = fileURLToPath(new URL("maskProcess.js", import.meta.url));
const hungAfterMs = 120_000;

/** Makes glibc return each tensor's memory as soon as it is freed. */
const leanMalloc = { MALLOC_MMAP_THRESHOLD_: String(2 ** 20) };

/**
 * IS-Net takes most of a gigabyte, so it runs in a process of its own, which
 * gives all of it back and can be stopped in mid-run.
 */
export const findMask = (request: MaskRequest, signal: AbortSignal) =>
  new Promise<Uint8Array>((resolve, reject) => {
    let mask: Uint8Array | undefined;
    fork(processFile, {
      // Out of reach of the Ctrl-C that tells the server to finish its work.
      detached: process.platform !== "win32",
      env: { ...process.env, ...leanMalloc },
      serialization: "advanced",
      signal,
      timeout: hungAfterMs,
    })
      .on("message", (reply: Uint8Array) => (mask = reply))
      .on("error", reject)
      .on("close", (code, killedBy) =>
        mask
          ? resolve(mask)
          : reject(new Error(`IS-Net stopped early (${killedBy ?? code})`)),
      )
      .send(request);
  });
