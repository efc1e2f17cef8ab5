import type { SaveOutput } from "@right-click/workbench/bytes";
import type { PdfSource } from "@right-click/workbench/pdf/unlock";
import { t } from "i18next";
import { describeSaved } from "@/common/format";
import { showToast } from "@/common/toast/toast";
import { splitName } from "@/files/names";
import { saveFile, saveFolder } from "@/files/output";
import { parentOf, pathsOfEntries } from "@/files/paths";
import { inTurn } from "@/files/task";
import type { FileEntry, Task } from "@/files/types";
import type { TextKey } from "@/i18n/i18n";
import { startJob } from "@/jobs/jobs";
import { pdfSource } from "@/workbench/pdfSource";

/** What a task needs to make something of one file. */
type ToolInput = {
  path: string;
  source: PdfSource;
  save: SaveOutput;
  onProgress: Task["onProgress"];
};

type Tool = {
  title: TextKey;
  /** Follows the source's name in its outputs' names, as in "photo-cropped". */
  suffix?: string;
  /** Its outputs go in one new folder, named as they would be. */
  isFolder?: boolean;
  /** It makes one output of all the files, so it runs only for the first. */
  isCombined?: boolean;
  /** Says more of the outputs than that they were saved. */
  describe?: (saved: string) => string;
  run: (input: ToolInput, signal?: AbortSignal) => Promise<unknown>;
};

/** A file whose copy, unlike itself, will have no password. */
export const toolSource = (path: string) =>
  pdfSource(path, t("workbench.password.copyIsOpen"));

const runOn = async ({ path, name }: FileEntry, tool: Tool, task: Task) => {
  const source = await toolSource(path);
  const folder = parentOf(path);
  const stem = splitName(name).stem + (tool.suffix ?? "");
  const run = (save: SaveOutput) =>
    tool.run({ path, source, save, onProgress: task.onProgress }, task.signal);

  if (tool.isFolder) {
    return [
      await saveFolder(folder, stem, ({ addFile }) => run(addFile), task),
    ];
  }
  const paths: string[] = [];
  await run(async (ending, fill) => {
    paths.push(await saveFile(folder, stem + ending, fill, task));
  });
  return paths;
};

/** Starts a job that saves a tool's outputs next to each of their sources. */
export const startTool = (entries: FileEntry[], tool: Tool) => {
  const targets = tool.isCombined ? entries.slice(0, 1) : entries;
  // A retry goes on from the file that failed.
  const saved = new Map<FileEntry, string[]>();
  startJob({
    kind: tool.title,
    title: t(tool.title),
    inputs: pathsOfEntries(entries),
    run: (task) =>
      inTurn(targets, task, async (entry, part) => {
        if (!saved.has(entry)) saved.set(entry, await runOn(entry, tool, part));
      }),
    onDone: () => {
      const message = describeSaved([...saved.values()].flat());
      showToast(tool.describe?.(message) ?? message);
    },
  });
};
