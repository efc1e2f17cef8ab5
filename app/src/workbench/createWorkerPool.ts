import { connect } from "@right-click/workbench/bridge/connect";
import type {
  AppFunctions,
  WorkerFunctions,
} from "@right-click/workbench/bridge/protocol";
import { WorkbenchError } from "@right-click/workbench/errors";
import { Mutex } from "async-mutex";
import mapValues from "lodash/mapValues";
import type { Host } from "@/workbench/host/types";

type PooledWorker = {
  run: WorkerFunctions["run"];
  /** Keeps the worker, and the libraries it has loaded, for the next task. */
  release: () => void;
  hasEnded: () => boolean;
  /** Ends it at once, whatever it is doing, and fails its calls. */
  kill: (reason?: Error) => void;
};

type Calls = Record<string, (...args: unknown[]) => unknown>;

/** WebAssembly never gives memory back, so an unused worker is ended. */
export const IDLE_LIFE_MS = 30_000;

/** Gives each task a worker to itself, so that ending one harms no other. */
export const createWorkerPool = ({ startWorker, readChunk }: Host) => {
  const idleTimers = new Map<PooledWorker, ReturnType<typeof setTimeout>>();

  const leaveIdle = (worker: PooledWorker) => {
    clearTimeout(idleTimers.get(worker));
    idleTimers.delete(worker);
  };

  const createWorker = (code: string) => {
    let deliver: (message: unknown) => void;
    const { post, stop } = startWorker(code, {
      onMessage: (message) => deliver(message),
      onCrash: () => worker.kill(new WorkbenchError("crashed")),
    });
    const { remote, forgetLent } = connect<WorkerFunctions>(
      { post, listen: (onMessage) => void (deliver = onMessage) },
      { readChunk } satisfies AppFunctions,
    );

    const worker: PooledWorker = {
      run: (task, input) => remote.run(task, input),
      release: () => {
        if (remote.$closed) return;
        forgetLent();
        void remote.finish.asEvent();
        const timer = setTimeout(() => worker.kill(), IDLE_LIFE_MS);
        idleTimers.set(worker, timer);
      },
      hasEnded: () => remote.$closed,
      kill: (reason) => {
        leaveIdle(worker);
        stop();
        remote.$close(reason);
      },
    };
    return worker;
  };

  const takeWorker = async () => {
    const lastUsed = [...idleTimers.keys()].pop();
    if (!lastUsed) return createWorker(await readChunk("worker.txt"));
    leaveIdle(lastUsed);
    return lastUsed;
  };

  /** The worker stays with the task until `finish`, or until the abort. */
  const start = async (task: string, input: unknown, signal?: AbortSignal) => {
    const worker = await takeWorker();
    if (signal?.aborted) {
      worker.release();
      throw new WorkbenchError("cancelled");
    }
    const cancel = () => worker.kill(new WorkbenchError("cancelled"));
    const finish = () => {
      signal?.removeEventListener("abort", cancel);
      worker.release();
    };
    signal?.addEventListener("abort", cancel);
    try {
      const result = await worker.run(task, input);
      return { result, finish, hasEnded: worker.hasEnded };
    } catch (error) {
      // A task that failed may have left work running or a library broken.
      worker.kill();
      throw error;
    }
  };

  /** A task that only reads is opened again if the system has ended its worker. */
  const open = async (task: string, input: unknown, signal: AbortSignal) => {
    let current = await start(task, input, signal);
    const reopening = new Mutex();
    const reopenIfEnded = async () => {
      if (current.hasEnded()) current = await start(task, input, signal);
    };
    return mapValues(current.result as object, (value: unknown, key) => {
      if (typeof value !== "function") return value;
      return async (...args: unknown[]) => {
        await reopening.runExclusive(reopenIfEnded);
        return (current.result as Calls)[key](...args);
      };
    });
  };

  return { start, open };
};
