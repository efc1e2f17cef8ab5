import * as base64 from "base64-js";
import { startBrowserWorker } from "@/workbench/host/startBrowserWorker";
import type {
  WorkerHandle,
  PageCommand,
  PageEvent,
} from "@/workbench/host/types";
import { createTextCodec } from "@/workbench/textCodec";

declare const ReactNativeWebView: { postMessage: (text: string) => void };

const { encode, decode } = createTextCodec(base64);
const workers = new Map<number, WorkerHandle>();

const send = (event: PageEvent) =>
  ReactNativeWebView.postMessage(encode(event));

/** All that the hidden page does: it runs workers and relays their messages. */
const obey = (event: Event) => {
  const { data } = event as MessageEvent<string>;
  const command = decode(data) as PageCommand;
  const { id } = command;
  if (command.type === "start") {
    const worker = startBrowserWorker(command.code, {
      onMessage: (message) => send({ type: "message", id, message }),
      onCrash: () => send({ type: "crash", id }),
    });
    workers.set(id, worker);
  } else if (command.type === "message") {
    workers.get(id)?.post(command.message);
  } else {
    workers.get(id)?.stop();
    workers.delete(id);
  }
};

// iOS sends to the window and Android to the document; capturing hears both.
window.addEventListener("message", obey, { capture: true });
send({ type: "ready" });
