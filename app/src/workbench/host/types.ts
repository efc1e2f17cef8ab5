import type { ReadChunk } from "@right-click/workbench/bridge/protocol";

export type WorkerEvents = {
  onMessage: (message: unknown) => void;
  onCrash: () => void;
};

export type WorkerHandle = {
  post: (message: unknown) => void;
  stop: () => void;
};

export type StartWorker = (code: string, events: WorkerEvents) => WorkerHandle;

export type Host = { startWorker: StartWorker; readChunk: ReadChunk };

/** What a phone's app tells its WebView. */
export type PageCommand = { id: number } & (
  | { type: "start"; code: string }
  | { type: "message"; message: unknown }
  | { type: "stop" }
);

/** What the WebView tells the app. */
export type PageEvent =
  | { type: "ready" }
  | { type: "message"; id: number; message: unknown }
  | { type: "crash"; id: number };
