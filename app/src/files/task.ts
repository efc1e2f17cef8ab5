import { FileError } from "@/files/errors";
import type { Task } from "@/files/types";

/** React Native's AbortSignal has no `throwIfAborted`. */
export const stopIfCancelled = (signal?: AbortSignal) => {
  if (signal?.aborted) throw new FileError("cancelled");
};

/** One of `count` equal parts of a task. */
export const partOf = (task: Task, index: number, count: number): Task => ({
  signal: task.signal,
  onProgress: (fraction) => task.onProgress?.((index + fraction) / count),
});

/** Works through items in turn, giving each its part of the task. */
export const inTurn = async <Input, Output>(
  items: Input[],
  task: Task,
  work: (item: Input, part: Task) => Promise<Output>,
) => {
  const results: Output[] = [];
  for (const [index, item] of items.entries()) {
    stopIfCancelled(task.signal);
    results.push(await work(item, partOf(task, index, items.length)));
    task.onProgress?.((index + 1) / items.length);
  }
  return results;
};
