import { WorkbenchError } from "@right-click/workbench/errors";
import type { tasks } from "@right-click/workbench/tasks/tasks";
import { t } from "i18next";
import { createWorkerPool } from "@/workbench/createWorkerPool";
import { readChunk, startWorker } from "@/workbench/host/platform";

export type TaskName = keyof typeof tasks;

type Task<Name extends TaskName> =
  Awaited<ReturnType<(typeof tasks)[Name]>> extends Record<
    Name,
    (input: infer Input) => infer Result
  >
    ? { input: Input; result: Awaited<Result> }
    : never;

export type TaskInput<Name extends TaskName> = Task<Name>["input"];
export type TaskResult<Name extends TaskName> = Task<Name>["result"];

WorkbenchError.describe = (code, replace) =>
  t(`workbench.errors.${code}`, { replace });

const { start, open } = createWorkerPool({ startWorker, readChunk });

/** Runs a task off the UI thread. Aborting ends it, even in an endless loop. */
export const runTask = async <Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
  signal?: AbortSignal,
) => {
  const { result, finish } = await start(name, input, signal);
  finish();
  return result as TaskResult<Name>;
};

/**
 * Opens something to read from, such as a document. The functions in its result
 * can be called until the signal aborts, and outlive a worker that is ended.
 */
export const openTask = async <Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
  signal: AbortSignal,
) => (await open(name, input, signal)) as TaskResult<Name>;

/** The same for what its calls change, which only the caller can make again. */
export const openChangingTask = async <Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
  signal: AbortSignal,
) => {
  const { result, hasEnded } = await start(name, input, signal);
  return { result: result as TaskResult<Name>, hasEnded };
};
