import type { ZipItem } from "@right-click/workbench/tasks/writeZip";
import { t } from "i18next";
import { describeSaved } from "@/common/format";
import { showToast } from "@/common/toast/toast";
import { mayHoldUnseen } from "@/files/leftBehind";
import { claimName, splitName } from "@/files/names";
import { saveFile } from "@/files/output";
import { outermost, pathsOfEntries } from "@/files/paths";
import { CALLS_AT_ONCE, listTree, statEntry } from "@/files/read";
import type { Selection } from "@/files/selection";
import { inParallel } from "@/files/task";
import type { FileEntry, Task } from "@/files/types";
import { evenIfMoved } from "@/jobs/evenIfMoved";
import { startJob } from "@/jobs/jobs";
import { sourceOf } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";

/** Search results come from many folders, so two may share a name. */
export const listItems = async (paths: string[], signal: AbortSignal) => {
  const trees: ZipItem[][] = [];
  const taken = new Set<string>();
  for (const path of outermost(paths)) {
    const top = await statEntry(path);
    const name = claimName(top.name, taken, top.isDir);
    const inside = top.isDir ? await listTree(path, signal) : [];
    const describe = async (entry: FileEntry) => ({
      path: name + entry.path.slice(path.length),
      modifiedAt: entry.modifiedAt,
      source: entry.isDir ? null : await sourceOf(entry),
    });
    trees.push(
      await inParallel([top, ...inside], CALLS_AT_ONCE, { signal }, describe),
    );
  }
  return trees.flat();
};

const archiveName = ({ entries }: Selection) => {
  if (entries.length > 1) return `${t("archive.defaultName")}.zip`;
  const [{ name, isDir }] = entries;
  return `${isDir ? name : splitName(name).stem}.zip`;
};

/** Saves a ZIP of the selection beside it, as a job. */
export const compressItems = (selection: Selection, password?: string) => {
  const name = archiveName(selection);

  const run = async (
    [folder, ...paths]: string[],
    { signal, onProgress }: Required<Task>,
  ) => {
    const items = await listItems(paths, signal);
    const path = await saveFile(
      folder,
      name,
      (write) =>
        runTask("writeZip", { items, password, write, onProgress }, signal),
      { signal },
    );
    return {
      saved: describeSaved([path]),
      isSure: !(await mayHoldUnseen(paths)),
    };
  };

  startJob({
    kind: "compress",
    title: t("archive.compressing", { name }),
    inputs: [selection.folder, ...pathsOfEntries(selection.entries)],
    settings: [password],
    run: (task) => evenIfMoved(task.inputs, (paths) => run(paths, task)),
    report: ({ saved, isSure }) =>
      isSure ? undefined : `${saved}\n${t("fileActions.mayLackItems")}`,
    onDone: ({ saved, isSure }) => isSure && showToast(saved),
  });
};
