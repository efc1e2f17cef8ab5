import sumBy from "lodash/sumBy";
import { FileError } from "@/files/errors";
import type { Task } from "@/files/types";

/** React Native's AbortSignal has no `throwIfAborted`. */
export const stopIfCancelled = (signal?: AbortSignal) => {
  if (signal?.aborted) throw new FileError("cancelled");
};

type Work<Input, Output> = (item: Input, part: Task) => Promise<Output>;

/**
 * Works on `width` items at a time, giving each its part of the task. After a
 * failure it lets those under way end, so that nothing runs into the clean-up.
 */
export const inParallel = async <Input, Output>(
  items: Input[],
  width: number,
  { signal, onProgress }: Task,
  work: Work<Input, Output>,
  weightOf: (item: Input) => number = () => 1,
) => {
  const total = sumBy(items, weightOf);
  const waiting = items.entries();
  const results: Output[] = [];
  const failures: unknown[] = [];
  let done = 0;

  const workOn = async (item: Input) => {
    stopIfCancelled(signal);
    let reported = 0;
    const report = (fraction: number) => {
      done += (fraction - reported) * weightOf(item);
      reported = fraction;
      if (total > 0) onProgress?.(done / total);
    };
    const result = await work(item, { signal, onProgress: report });
    report(1);
    return result;
  };

  const takeNext = async () => {
    for (const [index, item] of waiting) {
      if (failures.length > 0) return;
      results[index] = await workOn(item);
    }
  };

  await Promise.all(
    items
      .slice(0, width)
      .map(() => takeNext().catch((error: unknown) => failures.push(error))),
  );
  if (failures.length > 0) throw failures[0];
  return results;
};

export const inTurn = <Input, Output>(
  items: Input[],
  task: Task,
  work: Work<Input, Output>,
) => inParallel(items, 1, task, work);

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
