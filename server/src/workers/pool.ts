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
};
