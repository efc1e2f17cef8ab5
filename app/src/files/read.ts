import { disk } from "@/files/disk";
import { FileError, isFileError } from "@/files/errors";
import { marksOf } from "@/files/marks";
import { isHiddenName, nameKey } from "@/files/names";
import { isReserved, isRoot, joinPath, nameOf } from "@/files/paths";
import { inParallel, stopIfCancelled } from "@/files/task";
import type { Bytes, FileEntry, Task } from "@/files/types";
import type { Item } from "@/files/volumes/types";

export const CHUNK_BYTES = 4 * 1024 * 1024;
/** For calls that carry no file's bytes, and so mostly wait. */
export const CALLS_AT_ONCE = 64;

const toEntry = (path: string, { name, isDir, details }: Item): FileEntry => ({
  path,
  name,
  isDir,
  size: details && !isDir ? details.size : null,
  modifiedAt: details?.modifiedMs
    ? new Date(details.modifiedMs).toISOString()
    : null,
  hidden: isHiddenName(name),
  ...marksOf(path),
});

/** Unsorted, hidden items included. Details may wait for `withDetails`. */
export const listFolder = async (folder: string) => {
  const entries = (await disk.list(folder)).map((item) =>
    toEntry(joinPath(folder, item.name), item),
  );
  return isRoot(folder)
    ? entries.filter(({ path }) => !isReserved(path))
    : entries;
};

/** The names in a folder, for finding what a new name would collide with. */
export const occupantsOf = async (folder: string) => {
  const names = new Set((await disk.list(folder)).map(({ name }) => name));
  const byKey = new Map([...names].map((name) => [nameKey(name), name]));
  return {
    names,
    /** The path that holds this name, or one equal but for case or form. */
    find: (name: string) => {
      const held = names.has(name) ? name : byKey.get(nameKey(name));
      return held && joinPath(folder, held);
    },
  };
};

export const exists = async (path: string) => (await disk.stat(path)) !== null;

export const statEntry = async (path: string) => {
  const name = nameOf(path);
  const item = await disk.stat(path);
  if (!item) throw new FileError("notFound", name);
  return { ...toEntry(path, { ...item, name }), size: item.details.size };
};

/** An entry that has vanished since it was listed stays as it was. */
export const fillDetails = async (entry: FileEntry) => {
  if (entry.isDir || entry.size !== null) return entry;
  return statEntry(entry.path).catch((error: unknown) => {
    if (isFileError(error, "notFound")) return entry;
    throw error;
  });
};

export const withDetails = (entries: FileEntry[], signal?: AbortSignal) =>
  inParallel(entries, CALLS_AT_ONCE, { signal }, fillDetails);

/** Reports each folder's entries, the nearest folders first. */
export const walk = async (
  folder: string,
  onEntries: (entries: FileEntry[]) => void,
  signal?: AbortSignal,
  list = listFolder,
) => {
  const folders = [folder];
  for (const next of folders) {
    const entries = await list(next);
    stopIfCancelled(signal);
    onEntries(entries);
    for (const { isDir, path } of entries) if (isDir) folders.push(path);
  }
};

/** All that a folder holds, each folder before its contents. */
export const listDescendants = async (folder: string, signal?: AbortSignal) => {
  const listings: FileEntry[][] = [];
  await walk(folder, (entries) => listings.push(entries), signal);
  return listings.flat();
};

/** The same, with details. */
export const listTree = async (folder: string, signal?: AbortSignal) =>
  withDetails(await listDescendants(folder, signal), signal);

export const readBytes = async (path: string, start = 0, length?: number) =>
  disk.read(path, start, length ?? (await statEntry(path)).size - start);

export const readText = async (path: string) =>
  new TextDecoder().decode(await readBytes(path));

/** Reads a file of any size with one chunk in memory. */
export const readChunks = async (
  path: string,
  onChunk: (bytes: Bytes) => unknown,
  { signal, onProgress }: Task = {},
) => {
  let size;
  // A short chunk marks the end: some providers report no size at all.
  for (let start = 0; ; start += CHUNK_BYTES) {
    stopIfCancelled(signal);
    const bytes = await disk.read(path, start, CHUNK_BYTES);
    if (bytes.length > 0) await onChunk(bytes);
    if (bytes.length < CHUNK_BYTES) return onProgress?.(1);
    size ??= (await statEntry(path)).size;
    onProgress?.(Math.min(1, (start + CHUNK_BYTES) / size));
  }
};
