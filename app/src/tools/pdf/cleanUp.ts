import { saveBytes } from "@right-click/workbench/bytes";
import { t } from "i18next";
import { formatSize } from "@/common/format";
import { FileError } from "@/files/errors";
import type { Bytes, FileEntry, Task } from "@/files/types";
import { isRemoteError } from "@/remote/errors";
import { remoteTools } from "@/remote/remoteTools";
import { startTool } from "@/tools/startTool";
import { askPdfPassword } from "@/workbench/pdfSource";

/** The upload is the first and smaller part of the wait. */
const UPLOAD_SHARE = 0.3;

const cleanWithPassword = async (
  path: string,
  task: Task,
  password?: string,
): Promise<Bytes> => {
  try {
    return await remoteTools.cleanScan(path, task, { password });
  } catch (error) {
    if (!isRemoteError(error, "password_required", "wrong_password"))
      throw error;
    const answer = await askPdfPassword(path, password !== undefined);
    if (answer === null) throw new FileError("cancelled");
    return cleanWithPassword(path, task, answer);
  }
};

/** Saves a flat, white and searchable PDF beside each picture or scanned PDF. */
export const startCleanUp = (entries: FileEntry[]) => {
  const bytes = { before: 0, after: 0 };
  startTool(entries, {
    title: "scan.cleanUp",
    suffix: "-clean",
    run: async ({ path, source, save, onProgress }, signal) => {
      const pdf = await cleanWithPassword(path, {
        signal,
        onProgress: (sent) => onProgress?.(sent * UPLOAD_SHARE),
      });
      // The server returns a PDF as it is when it has nothing to do to it.
      if (pdf.length === source.size)
        throw new Error(t("scan.noScans", { name: source.name }));
      await saveBytes(save, ".pdf", pdf);
      bytes.before += source.size;
      bytes.after += pdf.length;
    },
    describe: (saved) => {
      const percent = Math.floor(100 * (1 - bytes.after / bytes.before));
      return t(percent > 0 ? "scan.smaller" : "scan.noSmaller", {
        saved,
        percent,
        size: formatSize(bytes.after),
      });
    },
  });
};
