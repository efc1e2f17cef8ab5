/** Reads one of the files that the workbench's build makes. */
export type ReadChunk = (name: string) => Promise<string>;

/** What a worker offers the app. */
export type WorkerFunctions = {
  run: (task: string, input: unknown) => Promise<unknown>;
  finish: () => void;
};

/** What the app offers a worker. */
export type AppFunctions = { readChunk: ReadChunk };
