import { t } from "i18next";
import isEqual from "lodash/isEqual";
import { attempt, showToast } from "@/common/toast/toast";
import { nameOf } from "@/files/paths";
import type { Task } from "@/files/types";
import { exclusively } from "@/storage/mutex";
import {
  dismissJob,
  isActive,
  isOpen,
  type Job,
  startJob,
  useJobs,
} from "@/jobs/jobs";
import { isConnectionError } from "@/remote/errors";
import { remoteTools } from "@/remote/remoteTools";
import { showServerError } from "@/remote/showServerError";
import {
  type FormatName,
  noteUnfinished,
  takeUnfinished,
  unfinishedJobs,
} from "@/storage/unfinishedJobs";
import {
  type Batch,
  batchesOn,
  type BatchRequest,
  createBatch,
} from "@/text/reading/batch";
import { reachGoal } from "@/text/reading/goals";
import { withReading } from "@/text/reading/holdReading";
import { needsServer } from "@/text/reading/readPages";
import { isFinished, type Reading } from "@/text/reading/reading";
import { openList, report } from "@/text/reading/report";

const KIND = "ocr";

/** Tells other tabs that a batch is not abandoned. The batch itself never waits for it. */
const whileHolding = <Result>(id: string, work: () => Promise<Result>) =>
  exclusively(`ocr-${id}`, work);

/** The job, running or failed, that is on exactly these files. */
export const openJobOn = (jobs: Job[], paths: string[]) =>
  jobs.find(
    (job) => job.kind === KIND && isOpen(job) && isEqual(job.inputs, paths),
  );

export const dismissFailedJobOn = (paths: string[]) => {
  const job = openJobOn(useJobs.getState().jobs, paths);
  if (job?.status === "failed") dismissJob(job.id);
};

const isUnderWay = ({ state }: Batch) => {
  const { isStarting, jobId } = state.getState();
  return (
    isStarting ||
    useJobs.getState().jobs.some((job) => job.id === jobId && isActive(job))
  );
};

/** The same work asked for twice is done once. */
export const batchFor = (request: BatchRequest) =>
  batchesOn(request.paths).find(
    (batch) =>
      batch.goal === request.goal && !request.again && isUnderWay(batch),
  ) ?? createBatch(request);

const holdsForAll = async (
  paths: string[],
  test: (reading: Reading) => Promise<boolean>,
) => {
  // The job will meet the same error, and show it beside that file.
  for (const path of paths)
    if (!(await withReading(path, undefined, test).catch(() => true)))
      return false;
  return true;
};

/** True if the server is away but the device has the text. Rejects if it has not. */
const mustWorkOffline = async (batch: Batch) => {
  const paths = batch.pathsLeft();
  if (await holdsForAll(paths, async (reading) => !needsServer(reading, batch)))
    return false;
  try {
    await remoteTools.check();
    return false;
  } catch (error) {
    const hasText = async ({ state, keepOwnText }: Reading) => {
      await keepOwnText();
      return isFinished(state.getState());
    };
    if (!batch.again && (await holdsForAll(paths, hasText))) return true;
    throw error;
  }
};

const announce = (batch: Batch, texts: (string | undefined)[]) => {
  const { files, isOnScreen } = batch.state.getState();
  if (batch.goal === "copy") return report(files, { texts });
  if (!batch.isListed) return batch.goal === "read" ? undefined : report(files);
  const button = { label: t("jobs.show"), run: () => openList(batch) };
  return isOnScreen ? undefined : report(files, { button });
};

const launch = (batch: Batch, isOffline: boolean) => {
  const { id, goal, pathsLeft } = batch;
  const paths = batch.paths();
  const noteWhatIsLeft = () => noteUnfinished(id, { goal, paths: pathsLeft() });
  const run = (task: Required<Task>) =>
    whileHolding(id, async () => {
      await noteWhatIsLeft();
      return batch
        .run(task, { isOffline, onFileEnd: noteWhatIsLeft })
        .finally(() => takeUnfinished(id));
    });
  dismissFailedJobOn(paths);
  const isExport = goal !== "read" && goal !== "copy";
  return startJob({
    kind: KIND,
    title: t(isExport ? "ocr.exporting" : "ocr.reading", {
      count: paths.length,
      name: nameOf(paths[0]),
    }),
    inputs: paths,
    startsAtOnce: true,
    run,
    show: batch.isListed ? () => openList(batch) : undefined,
    onDone: (texts) => attempt(() => announce(batch, texts)),
  });
};

/** Starts a job on the batch, or rejects with no job if it needs a server that is out of reach. */
export const startBatch = async (batch: Batch) => {
  if (isUnderWay(batch)) return;
  batch.state.setState({ isStarting: true, problem: undefined });
  try {
    const jobId = launch(batch, await mustWorkOffline(batch));
    batch.state.setState({ isStarting: false, jobId });
  } catch (problem) {
    batch.state.setState({ isStarting: false, problem });
    throw problem;
  }
};

export const runOnFile = (request: BatchRequest) =>
  startBatch(batchFor(request)).catch(showServerError);

/** Text that is all there is saved at once. Otherwise the rest is read first. */
export const saveText = (
  { file: { path, name }, state }: Reading,
  format: FormatName,
) =>
  isFinished(state.getState())
    ? startJob({
        kind: "export",
        title: t("ocr.exporting", { count: 1, name }),
        inputs: [path],
        settings: [format],
        run: (task) =>
          withReading(path, task.signal, (reading, signal) =>
            reachGoal(reading, format, signal),
          ),
        onDone: (outcome) =>
          attempt(() => report([{ path, status: "done", ...outcome }])),
      })
    : runOnFile({ paths: [path], goal: format });

const resume = async (id: string) => {
  const request = await whileHolding(id, () => takeUnfinished(id));
  if (!request?.paths.length) return;
  const { paths } = request;
  // By now the clipboard may hold something that the user wants more.
  const goal = request.goal === "copy" ? "read" : request.goal;
  try {
    await startBatch(createBatch({ paths, goal, isListed: paths.length > 1 }));
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    showToast(t("ocr.notResumed", { reason: error.message }));
  }
};

/** Goes on with the jobs that were running when the app was killed. */
export const resumeOcrJobs = () =>
  Promise.all(Object.keys(unfinishedJobs.get()).map(resume));
