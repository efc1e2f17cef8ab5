import { createHash, randomUUID } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";

export type Download = { url: string; target: string; sha256: string };

/** Silence for this long ends a download, so a dead hub cannot delay a start. */
const silenceMs = 8000;

export const hasHash = async (path: string, sha256: string) => {
  if (!existsSync(path)) return false;
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("hex") === sha256;
};

const fetchChunks = async function* (
  url: string,
  onBytes: (count: number) => void,
) {
  const { host } = new URL(url);
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), silenceMs);
  try {
    const response = await fetch(url, { signal: stop.signal });
    if (!response.ok) throw new Error(`${host} answered ${response.status}`);
    for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
      timer.refresh();
      onBytes(chunk.length);
      yield chunk;
    }
  } catch (error) {
    const isNetworkFault = stop.signal.aborted || error instanceof TypeError;
    throw isNetworkFault ? new Error(`${host} could not be reached`) : error;
  } finally {
    clearTimeout(timer);
  }
};

/** The target appears whole and checked, or not at all. */
export const download = async (
  { url, target, sha256 }: Download,
  onBytes: (count: number) => void,
) => {
  const partial = `${target}.${randomUUID()}.part`;
  await mkdir(dirname(target), { recursive: true });
  try {
    await writeFile(partial, fetchChunks(url, onBytes));
    if (!(await hasHash(partial, sha256))) {
      throw new Error(`${url} failed its SHA-256 check`);
    }
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
};
