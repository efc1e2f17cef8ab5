import chunk from "lodash/chunk";
import partition from "lodash/partition";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";
import { disk } from "@/files/disk";
import { isFileError } from "@/files/errors";
import { nameKey } from "@/files/names";
import { joinPath } from "@/files/paths";
import { CHUNK_BYTES, listTree, readChunks, statEntry } from "@/files/read";
import { atOnce, inBatches, inTurn } from "@/files/task";
import type { FileEntry, Move, Task } from "@/files/types";

const FILES_AT_ONCE = 16;
/** For progress: making a file costs about as much as copying this much. */
const FILE_OVERHEAD_BYTES = 64 * 1024;

/** FAT keeps times to two seconds. */
const CLOCK_STEP_MS = 2000;

const weightOf = ({ size }: FileEntry) => (size ?? 0) + FILE_OVERHEAD_BYTES;

const copyFile = ({ from, to }: Move, task: Task) =>
  disk.write(to, (write) => readChunks(from, write, task));

/** True when `whole` starts with every byte of `part`, so `part` can go. */
const covers = async (whole: string, part: string) => {
  for (let start = 0; ; start += CHUNK_BYTES) {
    const bytes = await disk.read(part, start, CHUNK_BYTES);
    const other = await disk.read(whole, start, CHUNK_BYTES);
    if (!bytes.every((byte, index) => byte === other[index])) return false;
    if (bytes.length < CHUNK_BYTES) return true;
  }
};

/** Hands over each child, then removes the folder if that left it empty. */
const drainFolder = async (
  { from, to }: Move,
  task: Task,
  handOver: (child: Move, part: Task) => Promise<void>,
) => {
  const handOverChild = ({ name }: { name: string }, part: Task) =>
    handOver({ from: joinPath(from, name), to: joinPath(to, name) }, part);
  const [folders, files] = partition(await disk.list(from), "isDir");
  const batches = [...chunk(files, FILES_AT_ONCE), ...chunk(folders, 1)];
  await inTurn(batches, task, (batch, part) =>
    atOnce(batch, part, handOverChild),
  );
  await disk.removeIfEmpty(from);
};

export const copyTree = async ({ from, to }: Move, task: Task) => {
  const { signal } = task;
  const top = await statEntry(from);
  const entries = [top, ...(top.isDir ? await listTree(from, signal) : [])];
  const targetOf = ({ path }: FileEntry) => to + path.slice(from.length);
  const [folders, files] = partition(entries, "isDir");
  await inTurn(folders, { signal }, (folder) =>
    disk.createFolder(targetOf(folder)),
  );

  // Names that the destination may take for one must meet there one by one.
  const hasTwins =
    uniqBy(files, ({ path }) => nameKey(path)).length < files.length;
  const total = sumBy(files, weightOf);
  let copied = 0;
  await inBatches(files, hasTwins ? 1 : FILES_AT_ONCE, { signal }, (file) => {
    let reported = 0;
    const onProgress = (fraction: number) => {
      copied += (fraction - reported) * weightOf(file);
      reported = fraction;
      task.onProgress?.(copied / total);
    };
    return copyFile(
      { from: file.path, to: targetOf(file) },
      { signal, onProgress },
    );
  });
};

const moveInOneStep = ({ from, to }: Move) =>
  disk.move(from, to).catch((error: unknown) => {
    if (isFileError(error, "exists") || isFileError(error, "notFound"))
      return false;
    throw error;
  });

/**
 * Moves an item, a file at a time where the volume has no single step for it.
 * It picks up wherever an earlier call stopped, in either direction, and never
 * removes a byte that the other side lacks.
 */
export const moveTree = async (move: Move, task: Task = {}): Promise<void> => {
  const { from, to } = move;
  if (await moveInOneStep(move)) return;
  const source = await disk.stat(from);
  if (!source) return;
  const target = await disk.peek(to);
  if (target && target.isDir !== source.isDir) return;

  if (source.isDir) {
    if (!target) await disk.createFolder(to);
    return drainFolder(move, task, moveTree);
  }
  if (!target) {
    await copyFile(move, task);
    return disk.remove(from);
  }
  if (await covers(to, from)) return disk.remove(from);
  if (await covers(from, to)) {
    await disk.remove(to);
    return moveTree(move, task);
  }
};

/**
 * Removes the originals of a copy, leaving any that the copy does not hold.
 * Equal size is proof enough for a file last changed before `copiedAtMs`.
 */
export const removeOriginals = async (
  move: Move,
  copiedAtMs: number,
): Promise<void> => {
  const original = await disk.stat(move.from);
  const copy = await disk.stat(move.to);
  if (!original || original.isDir !== copy?.isDir) return;
  if (original.isDir) {
    return drainFolder(move, {}, (child) => removeOriginals(child, copiedAtMs));
  }
  const { size, modifiedMs } = original.details;
  const isUntouched =
    size === copy.details.size &&
    (modifiedMs ?? Infinity) + CLOCK_STEP_MS < copiedAtMs;
  if (isUntouched || (await covers(move.to, move.from))) {
    await disk.remove(move.from);
  }
};
