import { t } from "i18next";
import { showError, showToast, showUndoToast } from "@/common/toast/toast";
import type { FileChange } from "@/files/changes";
import { FileError, type FileErrorCode, isFileError } from "@/files/errors";
import { findLeftBehind, mayHoldUnseen } from "@/files/leftBehind";
import { nameOf } from "@/files/paths";
import type { Task } from "@/files/types";
import { undoChanges } from "@/files/undo";
import type { fileActions } from "@/i18n/strings/fileActions";
import { startJob } from "@/jobs/jobs";

type Operation = keyof typeof fileActions.en.running;

/** Retrying would meet the same answer, so these are said once instead. */
const REFUSALS: FileErrorCode[] = ["locked", "intoItself", "sourceRoot"];

/** Fills a message that names one item, or counts several. */
export const subjectOf = (paths: string[]) => ({
  count: paths.length,
  name: nameOf(paths[0]),
});

const sayRefusal = (error: unknown): never => {
  if (!REFUSALS.some((code) => isFileError(error, code))) throw error;
  showError(error);
  throw new FileError("cancelled");
};

const undo = (changes: FileChange[], inputs: string[]) =>
  startJob({
    kind: "undo",
    title: t("fileActions.undoing"),
    inputs,
    run: (task) => undoChanges(changes, task).catch(sayRefusal),
    onDone: () => showToast(t("fileActions.undone")),
  });

/** Items that were skipped, or only made room for others, are not counted. */
const affectedBy = (kind: Operation, changes: FileChange[]) =>
  changes
    .filter((change) => change.kind !== "trashed" || kind === "delete")
    .map((change) => ("path" in change ? change.path : change.to));

/** Runs a file operation as a job, then says what it did, with any remarks, and offers Undo. */
export const runOperation = (
  kind: Operation,
  paths: string[],
  run: (task: Task, remark: (text: string) => void) => Promise<FileChange[]>,
) =>
  startJob({
    kind,
    title: t(`fileActions.running.${kind}`, {
      subject: t("fileActions.subject", subjectOf(paths)),
    }),
    inputs: paths,
    run: async (task) => {
      const remarks: string[] = [];
      const changes = await run(task, (text) => remarks.push(text)).catch(
        sayRefusal,
      );
      const isCopy = kind === "copy" || kind === "duplicate";
      if (isCopy && (await mayHoldUnseen(paths)))
        remarks.push(t("fileActions.mayLackItems"));
      return { changes, remarks, left: await findLeftBehind(changes) };
    },
    onDone: ({ changes, remarks, left }) => {
      const affected = affectedBy(kind, changes);
      if (affected.length === 0) return;
      const done = t(`fileActions.done.${kind}`, subjectOf(affected));
      const outcome = left
        ? t("fileActions.leftBehind", { done, name: left.name })
        : done;
      const message = [outcome, ...remarks].join("\n");
      if (kind === "forceDelete") return showToast(message);
      showUndoToast(message, () => undo(changes, affected));
    },
  });
