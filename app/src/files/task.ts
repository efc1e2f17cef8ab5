import chunk from "lodash/chunk";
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

/** After a failure it lets the rest end, so that nothing runs into the clean-up. */
export const atOnce = async <Input, Output>(
  items: Input[],
  task: Task,
  work: (item: Input, part: Task) => Promise<Output>,
) => {
  const part = items.length === 1 ? task : { signal: task.signal };
  const running = items.map((item) => work(item, part));
  await Promise.allSettled(running);
  return Promise.all(running);
};

/** For many small calls that mostly wait. */
export const inBatches = async <Input, Output>(
  items: Input[],
  size: number,
  task: Task,
  work: (item: Input, part: Task) => Promise<Output>,
) => {
  const batches = chunk(items, size);
  return (
    await inTurn(batches, task, (batch, part) => atOnce(batch, part, work))
  ).flat();
};

/** Runs work with a signal that aborts on a cancel, and also once the work ends. */
export const withLifetime = async <Result>(
  cancelled: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
) => {
  stopIfCancelled(cancelled);
  const lifetime = new AbortController();
  const end = () => lifetime.abort();
  cancelled?.addEventListener("abort", end);
  try {
    return await work(lifetime.signal);
  } finally {
    cancelled?.removeEventListener("abort", end);
    end();
  }
};
