import { create } from "zustand";
import { followPath, watchFiles } from "@/files/changes";
import { isInTrash, parentOf } from "@/files/paths";

const CLIPBOARD_LIFETIME_MS = 30 * 60 * 1000;

type ClipboardState = {
  mode: "cut" | "copy" | "none";
  paths: string[];
  sourceDir: string;
};

const EMPTY: ClipboardState = { mode: "none", paths: [], sourceDir: "" };

export const useClipboard = create<ClipboardState>(() => EMPTY);

let expiresAtMs = 0;
let expiry: ReturnType<typeof setTimeout> | undefined;

export const clearClipboard = () => {
  clearTimeout(expiry);
  useClipboard.setState(EMPTY);
};

export const holdItems = (mode: "cut" | "copy", paths: string[]) => {
  clearTimeout(expiry);
  expiresAtMs = Date.now() + CLIPBOARD_LIFETIME_MS;
  expiry = setTimeout(clearClipboard, CLIPBOARD_LIFETIME_MS);
  useClipboard.setState({ mode, paths, sourceDir: parentOf(paths[0]) });
};

/** Checks the clock too, since timers stand still while a phone sleeps. */
export const readClipboard = () => {
  if (Date.now() >= expiresAtMs) clearClipboard();
  return useClipboard.getState();
};

watchFiles((changes) => {
  const paths = useClipboard
    .getState()
    .paths.flatMap((path) => followPath(path, changes) ?? [])
    .filter((path) => !isInTrash(path));
  if (paths.length === 0) return clearClipboard();
  useClipboard.setState({ paths, sourceDir: parentOf(paths[0]) });
});
