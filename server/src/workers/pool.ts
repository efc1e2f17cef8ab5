import { Piscina } from "piscina";
import { log } from "@/log";
import { createFairQueue } from "@/workers/fairQueue";
import {
  type TaskMessage,
  type TaskReply,
  unwrapReply,
} from "@/workers/protocol";
import type { TaskInput, TaskName, TaskOutput } from "@/workers/tasks";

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

type PoolOptions = {
  workerFile: string;
  size: number;
  /** A task that runs for longer has hung, and its thread is replaced. */
  taskTimeoutMs?: number;
};

// ONNX Runtime reports to Microsoft unless told not to. It reads the process's
// own environment, which only the main thread can change.
process.env.ORT_DISABLE_TELEMETRY = "1";

export const createPool = ({
  workerFile,
  size,
  taskTimeoutMs = 120_000,
}: PoolOptions): Pool => {
  const pagesInMemory = size + 2;
  const threadQueue = createFairQueue(size);
  const memoryQueue = createFairQueue(pagesInMemory);
  const threads = new Piscina<TaskMessage, TaskReply>({
    filename: workerFile,
    minThreads: size,
    maxThreads: size,
    recordTiming: false,
    // An idle thread must still turn its event loop, to free native memory.
    atomics: "disabled",
  });
  // A thread that fails between tasks is replaced, and must not end the server.
  threads.on("error", (err: unknown) => log.error({ err }, "worker failed"));

  const runOnThread = async (message: TaskMessage) => {
    const signal = AbortSignal.timeout(taskTimeoutMs);
    return unwrapReply(await threads.run(message, { signal }));
  };

  const share = (signal: AbortSignal): Workers => {
    const inTurn = threadQueue.openLane(signal);
    const withRoom = memoryQueue.openLane(signal);
    return {
      size,
      run: <Name extends TaskName>(name: Name, input: TaskInput<Name>) =>
        inTurn(() => runOnThread({ name, input })) as Promise<TaskOutput<Name>>,
      withPageRoom: (job) => withRoom(job),
      withAllRoom: (job) => withRoom(job, pagesInMemory),
    };
  };

  // Closing waits for running tasks: ONNX Runtime aborts if it is interrupted.
  return { size, share, close: () => threads.close() };
};
