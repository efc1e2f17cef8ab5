export type WorkerEvents = {
  onMessage: (message: unknown) => void;
  onCrash: () => void;
};

export type WorkerHandle = {
  post: (message: unknown) => void;
  stop: () => void;
};

export type StartWorker = (code: string, events: WorkerEvents) => WorkerHandle;

/** Reads one of the files that the workbench's build makes. */
export type ReadChunk = (name: string) => Promise<string>;

export type Host = { startWorker: StartWorker; readChunk: ReadChunk };
