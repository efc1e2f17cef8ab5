import { createBirpc } from "birpc";

/** Adds to a file of the origin's own. Gives the name of the error, if any. */
const append = async (path: string[], chunk: Uint8Array) => {
  try {
    let folder = await navigator.storage.getDirectory();
    for (const name of path.slice(0, -1))
      folder = await folder.getDirectoryHandle(name);
    const file = await folder.getFileHandle(path[path.length - 1]);
    const access = await file.createSyncAccessHandle();
    try {
      const written = access.write(chunk, { at: access.getSize() });
      access.flush();
      return written < chunk.length ? "QuotaExceededError" : undefined;
    } finally {
      access.close();
    }
  } catch (error) {
    return (error as Error).name;
  }
};

export type FileWriter = { append: typeof append };

createBirpc(
  { append },
  {
    post: (message) => postMessage(message),
    on: (listener) => addEventListener("message", ({ data }) => listener(data)),
  },
);
