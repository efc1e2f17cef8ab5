import chunk from "lodash/chunk";
import partition from "lodash/partition";
import { disk, volumeOf } from "@/files/disk";
import { isFileError } from "@/files/errors";
import { hasLookalikes } from "@/files/names";
import { joinPath, pathsOfEntries } from "@/files/paths";
import {
  CALLS_AT_ONCE,
  CHUNK_BYTES,
  listDescendants,
  readChunks,
  statEntry,
} from "@/files/read";
import { inParallel, inTurn } from "@/files/task";
import type { FileEntry, Move, Task } from "@/files/types";

/** Each holds a chunk in memory. */
export const COPIES_AT_ONCE = 16;
/** For progress: making a file costs about as much as copying this much. */
const FILE_OVERHEAD_BYTES = 64 * 1024;

/** FAT keeps times to two seconds. */
const CLOCK_STEP_MS = 2000;

const weightOf = ({ size }: FileEntry) => (size ?? 0) + FILE_OVERHEAD_BYTES;

const copyFile = async ({ from, to }: Move, task: Task) => {
  const original = volumeOf(to)?.setModified && (await disk.peek(from));
  await disk.write(
    to,
    (write) => readChunks(from, write, task),
    original?.details.modifiedMs,
  );
};

/** True when `whole` starts with every byte of `part`, so `part` can go. */
const covers = async (whole: string, part: string) => {
  for (let start = 0; ; start += CHUNK_BYTES) {
    const bytes = await disk.read(part, start, CHUNK_BYTES);
    const other = await disk.read(whole, start, CHUNK_BYTES);
    if (!bytes.every((byte, index) => byte === other[index])) return false;
    if (bytes.length < CHUNK_BYTES) return true;
  }
};

const childMoves = async ({ from, to }: Move) =>
  (await disk.list(from)).map(({ name }) => ({
    from: joinPath(from, name),
    to: joinPath(to, name),
  }));

export const copyTree = async ({ from, to }: Move, task: Task) => {
  const { signal } = task;
  const top = await statEntry(from);
  const inside = top.isDir ? await listDescendants(from, signal) : [];
  const targetOf = ({ path }: FileEntry) => to + path.slice(from.length);
  const [folders, files] = partition([top, ...inside], "isDir");
  await inTurn(folders, { signal }, (folder) =>
    disk.createFolder(targetOf(folder)),
  );

  // Names that the destination may take for one must meet there one by one.
  await inParallel(
    files,
    hasLookalikes(pathsOfEntries(files)) ? 1 : COPIES_AT_ONCE,
    task,
    (file, part) => copyFile({ from: file.path, to: targetOf(file) }, part),
    weightOf,
  );
};

const moveInOneStep = ({ from, to }: Move) =>
  disk.move(from, to).catch((error: unknown) => {
    if (isFileError(error, "exists") || isFileError(error, "notFound"))
      return false;
    throw error;
  });

/**
 * Works on the items that are still there: files several at a time, then
 * folders one by one, so that nesting never multiplies the width.
 */
const forEachItem = async <Output>(
  moves: Move[],
  task: Task,
  work: (move: Move & { isDir: boolean }, part: Task) => Promise<Output>,
) => {
  const { signal } = task;
  const found = await inParallel(
    moves,
    CALLS_AT_ONCE,
    { signal },
    async (move) => {
      const item = await disk.stat(move.from);
      return item ? { ...move, isDir: item.isDir } : [];
    },
  );
  const [folders, files] = partition(found.flat(), "isDir");
  const results = await inParallel(
    [files, ...chunk(folders, 1)],
    1,
    task,
    (group, part) => inParallel(group, COPIES_AT_ONCE, part, work),
    ({ length }) => length,
  );
  return results.flat();
};

/** Gives the moves, of this item or of what it holds, that something else blocks. */
const moveInParts = async (
  move: Move & { isDir: boolean },
  task: Task,
): Promise<Move[]> => {
  const { from, to, isDir } = move;
  const target = await disk.peek(to);
  if (target && target.isDir !== isDir) return [move];

  if (isDir) {
    if (!target) await disk.createFolder(to);
    const blocked = await moveTrees(await childMoves(move), task);
    await disk.removeIfEmpty(from);
    return blocked;
  }
  if (!target) {
    await copyFile(move, task);
  } else if (!(await covers(to, from))) {
    if (!(await covers(from, to))) return [move];
    await disk.remove(to);
    return moveTrees([move], task);
  }
  await disk.remove(from);
  return [];
};

/**
 * Moves items that have no bearing on each other, a file at a time where the
 * volume has no single step for it, and gives the moves that were blocked.
 * It picks up wherever an earlier call stopped, in either direction, and never
 * removes a byte that the other side lacks.
 */
export const moveTrees = async (moves: Move[], task: Task = {}) => {
  const { signal, onProgress } = task;
  let moved = 0;
  const isMoved = await inParallel(
    moves,
    CALLS_AT_ONCE,
    { signal },
    async (move) => {
      const isDone = await moveInOneStep(move);
      if (isDone) onProgress?.(++moved / moves.length);
      return isDone;
    },
  );
  const rest = moves.filter((_, index) => !isMoved[index]);
  const reportRest = (fraction: number) =>
    onProgress?.((moved + fraction * rest.length) / moves.length);
  return (
    await forEachItem(rest, { signal, onProgress: reportRest }, moveInParts)
  ).flat();
};

/**
 * Removes the originals of copies, leaving any that its copy does not hold.
 * Equal size is proof enough for a file last changed before `copiedAtMs`.
 */
export const removeOriginals = (
  moves: Move[],
  copiedAtMs: number,
): Promise<unknown> =>
  forEachItem(moves, {}, async (move) => {
    const original = await disk.stat(move.from);
    const copy = await disk.stat(move.to);
    if (!original || original.isDir !== copy?.isDir) return;
    if (original.isDir) {
      await removeOriginals(await childMoves(move), copiedAtMs);
      return disk.removeIfEmpty(move.from);
    }
    const { size, modifiedMs } = original.details;
    const isUntouched =
      size === copy.details.size &&
      (modifiedMs ?? Infinity) + CLOCK_STEP_MS < copiedAtMs;
    if (isUntouched || (await covers(move.to, move.from))) {
      await disk.remove(move.from);
    }
  });
