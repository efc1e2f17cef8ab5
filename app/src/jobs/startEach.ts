import { isLasting } from "@right-click/workbench/errors";
import { t } from "i18next";
import { showToast } from "@/common/toast/toast";
import { isFileError } from "@/files/errors";
import { nameOf } from "@/files/paths";
import { inTurn } from "@/files/task";
import type { Task } from "@/files/types";
import { messageOf } from "@/i18n/messageOf";
import { evenIfMoved } from "@/jobs/evenIfMoved";
import { type Job, type JobTask, startJob } from "@/jobs/jobs";

type Batch = Pick<Job, "kind" | "title" | "inputs"> & {
  /** All that can differ between two runs on the same inputs. */
  settings?: unknown;
  /** The inputs are one piece of work, which is done whole or not at all. */
  isCombined?: boolean;
  /** Does one piece. Gives whatever the user must be told about it. */
  work: (paths: string[], task: Task, piece: number) => Promise<string[]>;
  /** Says what became of so many pieces. */
  describe: (count: number) => string;
};

type Skipped = { name: string; cause: unknown };

const reasonOf = ({ name, cause }: Skipped) => {
  const message = messageOf(cause);
  return message.includes(name) ? message : `${name}: ${message}`;
};

/**
 * Starts a job that does every input it can, then says which it skipped and why.
 * It fails if it did none, or if a retry could do more. A retry repeats nothing.
 */
export const startEach = (batch: Batch) => {
  const { isCombined, work, describe, settings, ...job } = batch;
  const pieces = isCombined ? [0] : [...job.inputs.keys()];
  const notesOfDone = new Map<number, string[]>();

  const summarise = (skipped: Skipped[]) =>
    [
      ...(notesOfDone.size > 0 ? [describe(notesOfDone.size)] : []),
      ...[...notesOfDone.values()].flat(),
      ...(skipped.length > 0
        ? [t("jobs.skipped", { count: skipped.length })]
        : []),
      ...skipped.map(reasonOf),
    ].join("\n");

  const run = async ({ inputs, ...task }: JobTask) => {
    const skipped: Skipped[] = [];
    await inTurn(pieces, task, async (piece, part) => {
      if (notesOfDone.has(piece)) return;
      const locate = () => (isCombined ? inputs() : [inputs()[piece]]);
      try {
        const notes = await evenIfMoved(locate, (paths) =>
          work(paths, part, piece),
        );
        notesOfDone.set(piece, notes);
      } catch (cause) {
        const isCancelled =
          task.signal.aborted || isFileError(cause, "cancelled");
        if (isCancelled || pieces.length === 1) throw cause;
        skipped.push({ name: nameOf(locate()[0]), cause });
      }
    });
    const message = summarise(skipped);
    if (
      notesOfDone.size === 0 ||
      !skipped.every(({ cause }) => isLasting(cause))
    )
      throw new Error(message);
    const hasNotes = [...notesOfDone.values()].flat().length > 0;
    return { message, isPlain: skipped.length === 0 && !hasNotes };
  };

  return startJob({
    ...job,
    settings: [settings],
    run,
    report: ({ message, isPlain }) => (isPlain ? undefined : message),
    onDone: ({ message, isPlain }) => isPlain && showToast(message),
  });
};
