/** What a worker offers the app. */
export type WorkerFunctions = {
  run: (task: string, input: unknown) => Promise<unknown>;
  finish: () => void;
};

/** What the app offers a worker. */
export type AppFunctions = { readChunk: (name: string) => Promise<string> };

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
