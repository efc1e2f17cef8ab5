import type {
  StartWorker,
  WorkerEvents,
  PageCommand,
  PageEvent,
} from "@/workbench/host/types";
import { type Base64Coder, createTextCodec } from "@/workbench/textCodec";

type PostText = (text: string) => void;

/** The app's end of the line to the WebView that runs a phone's workers. */
export const createPageLink = (base64: Base64Coder) => {
  const { encode, decode } = createTextCodec(base64);
  const workers = new Map<number, WorkerEvents>();
  const waiting: string[] = [];
  let postToPage: PostText | undefined;
  let lastId = 0;

  const send = (command: PageCommand) => {
    const text = encode(command);
    if (postToPage) postToPage(text);
    else waiting.push(text);
  };

  const startWorker: StartWorker = (code, events) => {
    const id = ++lastId;
    workers.set(id, events);
    send({ type: "start", id, code });
    return {
      post: (message) => send({ type: "message", id, message }),
      stop: () => {
        workers.delete(id);
        send({ type: "stop", id });
      },
    };
  };

  const receive = (text: string, reply: PostText) => {
    const event = decode(text) as PageEvent;
    if (event.type === "ready") {
      postToPage = reply;
      for (const command of waiting.splice(0)) reply(command);
    } else if (event.type === "message") {
      workers.get(event.id)?.onMessage(event.message);
    } else {
      workers.get(event.id)?.onCrash();
    }
  };

  /** The system ended the page, usually for memory, and its workers with it. */
  const losePage = () => {
    postToPage = undefined;
    for (const { onCrash } of [...workers.values()]) onCrash();
    waiting.length = 0;
  };

  return { startWorker, receive, losePage };
};
