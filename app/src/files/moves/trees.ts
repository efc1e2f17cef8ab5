import sumBy from "lodash/sumBy";
import { disk } from "@/files/disk";
import { joinPath } from "@/files/paths";
import { CHUNK_BYTES, listTree, readChunks, statEntry } from "@/files/read";
import { inTurn, stopIfCancelled } from "@/files/task";
import type { FileEntry, Move, Task } from "@/files/types";

/** For progress: making an item costs about as much as copying this much. */
const ITEM_OVERHEAD_BYTES = 64 * 1024;

const weightOf = ({ size }: FileEntry) => (size ?? 0) + ITEM_OVERHEAD_BYTES;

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
  await inTurn(await disk.list(from), task, ({ name }, part) =>
    handOver({ from: joinPath(from, name), to: joinPath(to, name) }, part),
  );
  if ((await disk.list(from)).length === 0) await disk.remove(from);
};

export const copyTree = async ({ from, to }: Move, task: Task) => {
  const top = await statEntry(from);
  const entries = [
    top,
    ...(top.isDir ? await listTree(from, task.signal) : []),
  ];
  const total = sumBy(entries, weightOf);
  let done = 0;
  for (const entry of entries) {
    stopIfCancelled(task.signal);
    const target = to + entry.path.slice(from.length);
    const onProgress = (fraction: number) =>
      task.onProgress?.((done + fraction * weightOf(entry)) / total);
    await (entry.isDir
      ? disk.createFolder(target)
      : copyFile({ from: entry.path, to: target }, { ...task, onProgress }));
    done += weightOf(entry);
  }
};

/**
 * Moves an item, a file at a time where the volume has no single step for it.
 * It picks up wherever an earlier call stopped, in either direction, and never
 * removes a byte that the other side lacks.
 */
export const moveTree = async (move: Move, task: Task = {}): Promise<void> => {
  const { from, to } = move;
  const source = await disk.stat(from);
  if (!source) return;
  const target = await disk.stat(to);
  if (!target && (await disk.move(from, to))) return;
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
    size === copy.details.size && (modifiedMs ?? Infinity) < copiedAtMs;
  if (isUntouched || (await covers(move.to, move.from))) {
    await disk.remove(move.from);
  }
};
