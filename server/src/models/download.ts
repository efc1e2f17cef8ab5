import { createHash } from "node:crypto";
import { constants, createReadStream, existsSync, statSync } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import pRetry, { AbortError } from "p-retry";

export type Download = {
  url: string;
  target: string;
  bytes: number;
  sha256: string;
};

/** Silence for this long ends a try, so a dead hub cannot delay a start. */
const silenceMs = 8000;
/** Only the tries that bring nothing count. */
const patience = { retries: 2, minTimeout: 250 };

const partOf = (target: string) => `${target}.part`;

const sizeOf = (path: string) =>
  statSync(path, { throwIfNoEntry: false })?.size ?? 0;

export const bytesObtained = ({ target, bytes }: Download) =>
  sizeOf(partOf(target)) || Math.min(sizeOf(target), bytes);

export const hasHash = async (path: string, sha256: string) => {
  if (!existsSync(path)) return false;
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("hex") === sha256;
};

/** Writes by position, so that servers which share a cache write the same bytes. */
const fetchRest = async (url: string, part: string, onBytes: () => void) => {
  const { host } = new URL(url);
  const start = sizeOf(part);
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), silenceMs);
  const file = await open(part, constants.O_WRONLY | constants.O_CREAT);
  try {
    const { ok, status, body } = await fetch(url, {
      signal: stop.signal,
      headers: start > 0 ? { range: `bytes=${start}-` } : {},
    });
    if (!ok) {
      const refusal = new Error(`${host} answered ${status}`);
      throw status >= 500 || status === 429 ? refusal : new AbortError(refusal);
    }
    let position = status === 206 ? start : 0;
    for await (const chunk of body as AsyncIterable<Uint8Array>) {
      timer.refresh();
      await file.write(chunk, 0, chunk.length, position);
      position += chunk.length;
      onBytes();
    }
  } catch (error) {
    if (!stop.signal.aborted && !(error instanceof TypeError)) throw error;
    const fault = new Error(`${host} could not be reached`);
    const isDead = stop.signal.aborted && sizeOf(part) === start;
    throw isDead ? new AbortError(fault) : fault;
  } finally {
    clearTimeout(timer);
    await file.close();
  }
};

/**
 * The target appears whole and checked, or not at all. What has arrived is kept
 * beside it, and the next try, or the next start, goes on from there.
 */
export const download = async (
  { url, target, bytes, sha256 }: Download,
  onBytes: () => void,
) => {
  const part = partOf(target);
  await mkdir(dirname(target), { recursive: true });
  let sizeBefore = 0;
  await pRetry(
    async () => {
      // Another server that shares the cache may have finished it.
      if (await hasHash(target, sha256)) return;
      sizeBefore = sizeOf(part);
      if (sizeBefore < bytes) await fetchRest(url, part, onBytes);
      if (await hasHash(part, sha256)) return rename(part, target);
      await rm(part, { force: true });
      throw new Error(`${url} failed its SHA-256 check`);
    },
    { ...patience, shouldConsumeRetry: () => sizeOf(part) <= sizeBefore },
  );
};
