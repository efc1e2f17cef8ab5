import { hasErrorCode } from "@right-click/workbench/errors";
import { fileSource } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";

export const PREVIEW_BYTES = 250_000;

/** The start of a file as text, or null if it is not text. */
export const readTextHead = async (path: string, signal: AbortSignal) => {
  const source = await fileSource(path);
  try {
    const text = await runTask(
      "readPlainText",
      { source, maxBytes: PREVIEW_BYTES },
      signal,
    );
    return { text, isCut: source.size > PREVIEW_BYTES };
  } catch (error) {
    if (hasErrorCode(error, "notText")) return null;
    throw error;
  }
};
