import type { StartWorker } from "@/workbench/host/types";

/** Runs in a browser's page and in a phone's WebView alike. */
export const startBrowserWorker: StartWorker = (code, events) => {
  const script = new Blob([code], { type: "text/javascript" });
  const url = URL.createObjectURL(script);
  const worker = new Worker(url, { type: "module" });
  worker.onmessage = ({ data }) => events.onMessage(data);
  worker.onerror = events.onCrash;
  return {
    post: (message) => worker.postMessage(message),
    stop: () => {
      worker.terminate();
      URL.revokeObjectURL(url);
    },
  };
};
