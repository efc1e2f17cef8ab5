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
  let password: string | null = null;
  let opening: Promise<TaskResult<"openPagedFile">> | undefined;

  const openPages = async () => {
    let typed: string | null = null;
    const askPassword = async (wasWrong: boolean) =>
      (typed = await askPdfPassword(file.name, wasWrong));
    const source = { ...(await sourceOf(file)), askPassword };
    const pages = await openTask("openPagedFile", { source }, lifetime);
    password = typed;
    if (password !== null) onUnlock(password);
    return pages;
  };

  return {
    /** Opens it once for drawing and cutting, asking for the password if it has one. */
    open: () =>
      (opening ??= openPages().catch((error: unknown) => {
        opening = undefined;
        throw error;
      })),
    /** For other tasks. It knows the password once `open` has succeeded. */
    source: async () => ({
      ...(await sourceOf(file)),
      askPassword: async (wasWrong: boolean) => (wasWrong ? null : password),
    }),
  };
};
