import type { SaveOutput } from "@right-click/workbench/bytes";
import type { AddNote } from "@right-click/workbench/errors";
import type { PdfSource } from "@right-click/workbench/pdf/unlock";
import { t } from "i18next";
import { describeSaved } from "@/common/format";
import { splitName } from "@/files/names";
import { saveFile, saveFolder } from "@/files/output";
import { nameOf, parentOf, pathsOfEntries } from "@/files/paths";
import type { FileEntry, Task } from "@/files/types";
import type { TextKey } from "@/i18n/i18n";
import { startEach } from "@/jobs/startEach";
import { pdfSource } from "@/workbench/pdfSource";

/** What a task needs to make something of one file, or of all `sources`. */
type ToolInput = {
  path: string;
  source: PdfSource;
  sources: PdfSource[];
  save: SaveOutput;
  note: AddNote;
  onProgress: Task["onProgress"];
};

type Tool = {
  title: TextKey;
  /** Follows the source's name in its outputs' names, as in "photo-cropped". */
  suffix?: string;
  /** Its outputs go in one new folder, named as they would be. */
  isFolder?: boolean;
  /** It makes one output of all the files, named after the first. */
  isCombined?: boolean;
  /** What the user chose. The same work is not started twice at once. */
  settings?: unknown;
  /** What becomes of a source's password, if the output does not keep it. */
  passwordNote?: TextKey;
  /** Says more of the outputs than that they were saved. */
  describe?: (saved: string) => string;
  run: (input: ToolInput, signal?: AbortSignal) => Promise<unknown>;
};

/** Adds each output's path to `saved`, and passes over those that an earlier try left there. */
const runOn = async (
  paths: string[],
  tool: Tool,
  task: Task,
  saved: string[],
) => {
  const passwordNote = t(tool.passwordNote ?? "workbench.password.copyKeepsIt");
  const sources = await Promise.all(
    paths.map((path) => pdfSource(path, passwordNote)),
  );
  const [[path], [source]] = [paths, sources];
  const folder = parentOf(path);
  const stem = splitName(nameOf(path)).stem + (tool.suffix ?? "");
  const notes = new Set<string>();
  const note: AddNote = (code, name) =>
    void notes.add(t(`workbench.notes.${code}`, { name }));
  const { onProgress, signal } = task;
  const run = (save: SaveOutput) =>
    tool.run({ path, source, sources, save, note, onProgress }, signal);

  if (tool.isFolder) {
    saved.push(
      await saveFolder(folder, stem, ({ addFile }) => run(addFile), task),
    );
  } else {
    let count = 0;
    await run(async (ending, fill) => {
      saved[count++] ??= await saveFile(folder, stem + ending, fill, task);
    });
  }
  return [...notes];
};

/** Starts a job that saves a tool's outputs next to each of their sources. */
export const startTool = (entries: FileEntry[], tool: Tool) => {
  const saved = entries.map((): string[] => []);
  startEach({
    kind: tool.title,
    title: t(tool.title),
    inputs: pathsOfEntries(entries),
    settings: tool.settings,
    isCombined: tool.isCombined,
    work: (paths, task, piece) => runOn(paths, tool, task, saved[piece]),
    describe: () => {
      const message = describeSaved(saved.flat());
      return tool.describe?.(message) ?? message;
    },
  });
};
