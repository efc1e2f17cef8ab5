import { createFairQueue } from "@/workers/fairQueue";
import { collectGarbage } from "@/workers/sharedMemory";
import type { TaskInput, TaskName, TaskOutput } from "@/workers/tasks";
import { startThreads, type ThreadOptions } from "@/workers/threads";

/** One request's share of the worker threads. */
export type Workers = {
  /** How many tasks can run at once. */
  size: number;
  /** Rejects without starting the task once the caller has hung up. */
  run: <Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ) => Promise<TaskOutput<Name>>;
  /** Only so many decoded pages are in memory at once, whoever sent them. */
  withPageRoom: <Result>(job: () => Promise<Result>) => Promise<Result>;
  /** For a job that needs the memory of all those pages together. */
  withAllRoom: Workers["withPageRoom"];
};

export type Pool = {
  size: number;
  /** Aborting drops the share's queued tasks and lets its running ones end. */
  share: (signal: AbortSignal) => Workers;
  close: () => Promise<void>;
};

const MB = 2 ** 20;
/** What the process may hold when a page starts, and when a huge one does. */
const usualBytes = { server: 250 * MB, perThread: 500 * MB };
const leanBytes = { server: 250 * MB, perThread: 125 * MB };

export const createPool = (options: ThreadOptions): Pool => {
  const { size } = options;
  const pagesInMemory = size + 2;
  const threadQueue = createFairQueue(size);
  const memoryQueue = createFairQueue(pagesInMemory);
  let threads = startThreads(options);

  const share = (signal: AbortSignal): Workers => {
    const inTurn = threadQueue.openLane(signal);
    const withRoom = memoryQueue.openLane(signal);
    /** What was left when the threads last ended, and so is not theirs. */
    let ownBytes = 0;

    /** Models and WebAssembly give their memory back only when a thread ends. */
    const shrinkTo = async ({ server, perThread }: typeof usualBytes) => {
      const isSwollen = () =>
        process.memoryUsage.rss() >
        Math.max(server, ownBytes) + size * perThread;
      if (!isSwollen()) return;
      await inTurn(async () => {
        collectGarbage();
        if (!isSwollen()) return;
        await threads.close();
        ownBytes = process.memoryUsage.rss();
        threads = startThreads(options);
      }, size);
    };

    return {
      size,
      run: <Name extends TaskName>(name: Name, input: TaskInput<Name>) =>
        inTurn(() => threads.run({ name, input })) as Promise<TaskOutput<Name>>,
      withPageRoom: (job) => withRoom(() => shrinkTo(usualBytes).then(job)),
      withAllRoom: (job) =>
        withRoom(() => shrinkTo(leanBytes).then(job), pagesInMemory),
    };
  };

  return { size, share, close: () => threads.close() };
};
