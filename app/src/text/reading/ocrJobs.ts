import { t } from "i18next";
import isEqual from "lodash/isEqual";
import sumBy from "lodash/sumBy";
import { describeSaved } from "@/common/format";
import { attempt, showToast } from "@/common/toast/toast";
import { nameOf } from "@/files/paths";
import { shareFiles } from "@/files/share";
import { dismissJob, isOpen, type Job, startJob, useJobs } from "@/jobs/jobs";
import { isConnectionError } from "@/remote/errors";
import { remoteTools } from "@/remote/remoteTools";
import {
  type Goal,
  takeUnfinished,
  unfinishedJobs,
} from "@/storage/unfinishedJobs";
import {
  type Batch,
  createBatch,
  type FileOutcome,
  whileHolding,
} from "@/text/reading/batch";
import { copyAndQuote } from "@/text/reading/clipboard";
import { withReading } from "@/text/reading/holdReading";
import { isFinished } from "@/text/reading/reading";

const KIND = "ocr";

const announce = async (goal: Goal, outcomes: FileOutcome[]) => {
  const outputs = outcomes.flatMap(({ output }) => output || []);
  const count = sumBy(outcomes, "unreadCount");
  const warn = (message: string) =>
    count ? t("ocr.butUnread", { message, count }) : message;
  if (goal === "read") return;
  if (goal === "copy")
    return copyAndQuote(
      outputs.join("\n\n"),
      count ? warn(t("common.copied")) : undefined,
    );
  const share = { label: t("ocr.share"), run: () => shareFiles([outputs[0]]) };
  showToast(
    warn(describeSaved(outputs)),
    outputs.length === 1 ? share : undefined,
  );
};

/** The job, running or failed, that is on exactly these files. */
export const openJobOn = (jobs: Job[], paths: string[]) =>
  jobs.find(
    (job) => job.kind === KIND && isOpen(job) && isEqual(job.inputs, paths),
  );

export const dismissFailedJobOn = (paths: string[]) => {
  const job = openJobOn(useJobs.getState().jobs, paths);
  if (job?.status === "failed") dismissJob(job.id);
};

const needsServer = async (paths: string[]) => {
  for (const path of paths) {
    const isDone = withReading(path, undefined, async ({ state }) =>
      isFinished(state.getState()),
    );
    // The job will meet the same error, and show it beside that file.
    if (!(await isDone.catch(() => true))) return true;
  }
  return false;
};

/** Starts a job on the batch, or rejects with no job if it needs a server that is out of reach. */
export const startBatch = async ({ paths, goal, pathsLeft, run }: Batch) => {
  if (await needsServer(pathsLeft())) await remoteTools.check();
  dismissFailedJobOn(paths);
  const isExport = goal !== "read" && goal !== "copy";
  return startJob({
    kind: KIND,
    title: t(isExport ? "ocr.exporting" : "ocr.reading", {
      count: paths.length,
      name: nameOf(paths[0]),
    }),
    inputs: paths,
    run,
    onDone: (outcomes) => attempt(() => announce(goal, outcomes)),
  });
};

const resume = async (key: string) => {
  const request = await whileHolding(key, () => takeUnfinished(key));
  if (!request?.paths.length) return;
  // By now the clipboard may hold something that the user wants more.
  const goal = request.goal === "copy" ? "read" : request.goal;
  try {
    await startBatch(createBatch({ ...request, goal }));
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    showToast(t("ocr.notResumed", { reason: error.message }));
  }
};

/** Goes on with the jobs that were running when the app was killed. */
export const resumeOcrJobs = () =>
  Promise.all(Object.keys(unfinishedJobs.get()).map(resume));
