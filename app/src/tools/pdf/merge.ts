import { kindOf } from "@/files/fileKinds";
import type { FileEntry } from "@/files/types";
import type { TextKey } from "@/i18n/i18n";
import { startTool } from "@/tools/startTool";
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
    run: (input, signal) => runTask("mergePdf", input, signal),
  });
