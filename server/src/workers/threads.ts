import { Piscina } from "piscina";
import { log } from "@/log";
import {
  type TaskMessage,
  type TaskReply,
  unwrapReply,
} from "@/workers/protocol";

export type ThreadOptions = {
  workerFile: string;
  size: number;
  /** A task that runs for longer has hung, and its thread is replaced. */
  taskTimeoutMs?: number;
};

// ONNX Runtime reports to Microsoft unless told not to. It reads the process's
// own environment, which only the main thread can change.
process.env.ORT_DISABLE_TELEMETRY = "1";

export const startThreads = ({
  workerFile,
  size,
  taskTimeoutMs = 120_000,
}: ThreadOptions) => {
  const piscina = new Piscina<TaskMessage, TaskReply>({
    filename: workerFile,
    minThreads: size,
    maxThreads: size,
    recordTiming: false,
    // An idle thread must still run its timers, to free shared memory.
    atomics: "disabled",
  });
  // A thread that fails between tasks is replaced, and must not end the server.
  piscina.on("error", (err: unknown) => log.error({ err }, "worker failed"));

  return {
    run: async (message: TaskMessage) => {
      const signal = AbortSignal.timeout(taskTimeoutMs);
      return unwrapReply(await piscina.run(message, { signal }));
    },
    /** Waits for running tasks, as ONNX Runtime aborts if it is interrupted. */
    close: () => piscina.close(),
  };
};
