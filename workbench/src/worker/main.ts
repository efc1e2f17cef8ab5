import { connect } from "../bridge/connect";
import type { AppFunctions, WorkerFunctions } from "../bridge/protocol";
import { createChunkImporter } from "./createChunkImporter";

type Task = (input: unknown) => Promise<unknown>;
type TaskList = Record<string, () => Promise<Record<string, Task>>>;

const importChunk = createChunkImporter((name) => remote.readChunk(name));
Object.assign(globalThis, { importChunk });

const functions: WorkerFunctions = {
  run: async (name, input) => {
    const { tasks } = (await importChunk("tasks.txt")) as { tasks: TaskList };
    return (await tasks[name]())[name](input);
  },
  finish: () => forgetLent(),
};

const { remote, forgetLent } = connect<AppFunctions>(
  {
    post: (message) => postMessage(message),
    listen: (onMessage) =>
      addEventListener("message", ({ data }) => onMessage(data)),
  },
  functions,
);
