import { createFairQueue } from "@/workers/fairQueue";
import type { TaskMessage } from "@/workers/protocol";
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

/** Threads that hold more than this each are keeping what large pages took. */
const leanBytesPerThread = 350 * 2 ** 20;
/** Between requests more is let be, since new threads must load the models again. */
const idleBytes = { server: 200 * 2 ** 20, perThread: 500 * 2 ** 20 };

export const createPool = (options: ThreadOptions): Pool => {
  const { size } = options;
  const pagesInMemory = size + 2;
  const threadQueue = createFairQueue(size);
  const memoryQueue = createFairQueue(pagesInMemory);
  let threads = startThreads(options);
  let runningTasks = 0;

  /** Models and WebAssembly give their memory back only when a thread ends. */
  const replaceSwollenThreads = async (allowedBytes: number) => {
    if (process.memoryUsage.rss() <= allowedBytes) return;
    const swollen = threads;
    threads = startThreads(options);
    await swollen.close();
  };

  const runTask = (message: TaskMessage) => {
    runningTasks += 1;
    return threads.run(message).finally(() => (runningTasks -= 1));
  };

  const share = (signal: AbortSignal): Workers => {
    signal.addEventListener("abort", () => {
      if (runningTasks > 0) return;
      void replaceSwollenThreads(idleBytes.server + size * idleBytes.perThread);
    });
    const inTurn = threadQueue.openLane(signal);
    const withRoom = memoryQueue.openLane(signal);
    return {
      size,
      run: <Name extends TaskName>(name: Name, input: TaskInput<Name>) =>
        inTurn(() => runTask({ name, input })) as Promise<TaskOutput<Name>>,
      withPageRoom: (job) => withRoom(job),
      withAllRoom: (job) =>
        withRoom(
          () => replaceSwollenThreads(size * leanBytesPerThread).then(job),
          pagesInMemory,
        ),
    };
  };

  return { size, share, close: () => threads.close() };
};
