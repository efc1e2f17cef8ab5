import { kindOf } from "@/files/fileKinds";
import type { FileEntry } from "@/files/types";
import type { TextKey } from "@/i18n/i18n";
import { startTool, toolSource } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

export const canMerge = (entry: FileEntry) =>
  ["image", "pdf"].includes(kindOf(entry));

/** Makes one PDF of all the files, next to the first and named after it. */
export const startMerge = (
  entries: FileEntry[],
  tool: { title: TextKey; suffix?: string },
) =>
  startTool(entries, {
    ...tool,
    isCombined: true,
    run: async ({ save, onProgress }, signal) => {
      const sources = await Promise.all(
        entries.map(({ path }) => toolSource(path)),
      );
      await runTask("mergePdf", { sources, save, onProgress }, signal);
    },
  });
