import { del, get, set } from "idb-keyval";
import { v4 as uuid } from "uuid";
import { createHandleVolume, isPresent } from "@/files/volumes/handleVolume";
import { type Grants, WORKSPACE_TOKEN } from "@/files/volumes/types";

const READ_WRITE = { mode: "readwrite" } as const;

const handleOf = async (token: string) => {
  if (token !== WORKSPACE_TOKEN) return get<FileSystemDirectoryHandle>(token);
  const privateRoot = await navigator.storage.getDirectory();
  return privateRoot.getDirectoryHandle(WORKSPACE_TOKEN, { create: true });
};

const isUsable = async (handle: FileSystemDirectoryHandle, mayAsk: boolean) => {
  const state = await (mayAsk
    ? handle.requestPermission(READ_WRITE)
    : handle.queryPermission(READ_WRITE));
  return state === "granted" && isPresent(handle);
};

/** Handles are kept in IndexedDB, each under its token. */
export const grants: Grants = {
  canPick: "showDirectoryPicker" in window,

  pick: async () => {
    const handle = await window
      .showDirectoryPicker?.(READ_WRITE)
      .catch((error: Error) => {
        if (error.name !== "AbortError") throw error;
      });
    if (!handle) return null;
    const token = uuid();
    await set(token, handle);
    return { token, name: handle.name };
  },

  open: async (token, { mayAsk } = { mayAsk: false }) => {
    const handle = await handleOf(token);
    if (!handle) return null;
    // Otherwise the browser may clear the workspace when its disk runs low.
    if (token === WORKSPACE_TOKEN) void navigator.storage.persist();
    else if (!(await isUsable(handle, mayAsk))) return null;
    return {
      ...createHandleVolume(handle),
      hidesSomeItems: token !== WORKSPACE_TOKEN,
    };
  },

  locate: async (inner, outer) => {
    const [child, parent] = await Promise.all([inner, outer].map(handleOf));
    return child && parent ? parent.resolve(child) : null;
  },

  release: del,
};
