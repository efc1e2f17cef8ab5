import type { FileEntry } from "@/files/types";
import { sourceOf } from "@/workbench/fileSource";
import { askPdfPassword } from "@/workbench/pdfSource";
import { openTask, type TaskResult } from "@/workbench/runTask";

/** A file as the workbench reads it, with one question for its password. */
export const openSource = (
  file: FileEntry,
  lifetime: AbortSignal,
  onUnlock: (password: string) => void,
) => {
  const life = new AbortController();
  lifetime.addEventListener("abort", () => life.abort());
  let password: string | null = null;
  let opening: Promise<TaskResult<"openPagedFile">> | undefined;

  /** pdf.js would wait for ever on a read that fails, as after a move, so that ends its tasks. */
  const bytes = async () => {
    const source = await sourceOf(file);
    const read: typeof source.read = (...range) =>
      source.read(...range).catch((error: unknown) => {
        life.abort();
        throw error;
      });
    return { ...source, read };
  };

  const openPages = async () => {
    let typed: string | null = null;
    const askPassword = async (wasWrong: boolean) =>
      (typed = await askPdfPassword(file.path, wasWrong));
    const source = { ...(await bytes()), askPassword };
    const pages = await openTask("openPagedFile", { source }, life.signal);
    password = typed;
    if (password !== null) onUnlock(password);
    return pages;
  };

  return {
    /** Aborts once the file is closed, or cannot be read. */
    signal: life.signal,
    /** Opens it once for drawing and cutting, asking for the password if it has one. */
    open: () =>
      (opening ??= openPages().catch((error: unknown) => {
        opening = undefined;
        throw error;
      })),
    /** For other tasks. It knows the password once `open` has succeeded. */
    source: async () => ({
      ...(await bytes()),
      askPassword: async (wasWrong: boolean) => (wasWrong ? null : password),
    }),
  };
};
