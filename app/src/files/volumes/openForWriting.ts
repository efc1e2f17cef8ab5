import { createBirpc } from "birpc";
import once from "lodash/once";
import type { Bytes } from "@/files/types";
import type { FileWriter } from "../../../workers/fileWriter";

const startWriter = once(() => {
  const worker = new Worker("/fileWriter.js");
  const writer = createBirpc<FileWriter>(
    {},
    {
      post: (message) => worker.postMessage(message),
      on: (listener) => void (worker.onmessage = ({ data }) => listener(data)),
      timeout: -1,
    },
  );
  worker.onerror = () => writer.$close();
  return writer;
});

/** Safari before 26 writes a file only from a worker. */
export const openForWriting = async (file: FileSystemFileHandle) => {
  if (typeof file.createWritable === "function") return file.createWritable();
  const path = await (await navigator.storage.getDirectory()).resolve(file);
  return {
    write: async (chunk: Bytes) => {
      const failure = await startWriter().append(path ?? [], chunk);
      if (failure) throw new DOMException(failure, failure);
    },
    close: async () => {},
    abort: async () => {},
  };
};
