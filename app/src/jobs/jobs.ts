import { t } from "i18next";
import isEqual from "lodash/isEqual";
import { v4 as uuid } from "uuid";
import { create } from "zustand";
import { showToast } from "@/common/toast/toast";
import { followPath, onFileChanges } from "@/files/changes";
import { isFileError } from "@/files/errors";
import type { Task } from "@/files/types";
import { messageOf } from "@/i18n/messageOf";

/** Kinds queue apart, so that a delete never waits for a long OCR. */
const MAX_RUNNING_OF_A_KIND = 2;
/** Finer steps of progress would only cost renders. */
const PROGRESS_STEP = 0.01;

export type Job = {
  id: string;
  kind: string;
  title: string;
  /** They follow a rename or a move while the job is open. */
  inputs: string[];
  status: "queued" | "running" | "done" | "failed" | "cancelled";
  progress: number;
  error: string | null;
  /** What was thrown, for a screen that can offer a remedy. */
  cause: unknown;
  /** Its work has a scheduler of its own, so it does not queue here too. */
  startsAtOnce?: boolean;
  /** Opens the screen that tells more about it. */
  show?: () => void;
  /** What a job that is done still has to tell. It shows until it is dismissed. */
  report?: string;
};

export type JobTask = Required<Task> & { inputs: () => string[] };

export type JobRequest<Result> = Pick<
  Job,
  "kind" | "title" | "inputs" | "show" | "startsAtOnce"
> & {
  /** Given these, a job does not start beside an open one with the same settings and inputs. */
  settings?: unknown[];
  run: (task: JobTask) => Promise<Result>;
  report?: (result: Result) => Job["report"];
  /** Called after whichever attempt succeeds. */
  onDone?: (result: Result) => void;
};

type Work = {
  attempt: (
    task: Required<Task>,
  ) => Promise<Pick<Job, "report"> & { announce: () => void }>;
  settings?: unknown[];
  controller: AbortController;
};

const QUEUED = {
  status: "queued",
  progress: 0,
  error: null,
  cause: null,
} as const;

export const useJobs = create<{ jobs: Job[] }>(() => ({ jobs: [] }));

const works = new Map<string, Work>();

const allJobs = () => useJobs.getState().jobs;

const findJob = (id: string) => allJobs().find((job) => job.id === id);

const update = (id: string, patch: Partial<Job>) =>
  useJobs.setState({
    jobs: allJobs().map((job) => (job.id === id ? { ...job, ...patch } : job)),
  });

export const isActive = ({ status }: Job) =>
  status === "queued" || status === "running";

/** Under way, or waiting for the user with a failure or a report. */
export const isOpen = (job: Job) =>
  isActive(job) || job.status === "failed" || job.report !== undefined;

onFileChanges((changes) => {
  const moves = changes.filter(({ kind }) => kind === "moved");
  if (moves.length === 0) return;
  for (const { id, inputs } of allJobs().filter(isOpen)) {
    update(id, {
      inputs: inputs.map((path) => followPath(path, moves) ?? path),
    });
  }
});

/** Only a failed job can run again, so the others let go of their work. */
const end = (id: string, patch: Partial<Job>) => {
  if (patch.status !== "failed") works.delete(id);
  update(id, patch);
  startNext();
};

const execute = async (id: string, { attempt, controller }: Work) => {
  const { signal } = controller;
  let shown = 0;
  const onProgress = (progress: number) => {
    if (signal.aborted || Math.abs(progress - shown) < PROGRESS_STEP) return;
    shown = progress;
    update(id, { progress });
  };

  update(id, { status: "running" });
  let outcome;
  try {
    outcome = await attempt({ signal, onProgress });
  } catch (cause) {
    if (signal.aborted || isFileError(cause, "cancelled"))
      return end(id, { status: "cancelled" });
    return end(id, { status: "failed", error: messageOf(cause), cause });
  }
  end(id, { status: "done", progress: 1, report: outcome.report });
  outcome.announce();
};

const hasRoom = ({ kind, startsAtOnce }: Job) =>
  startsAtOnce ||
  allJobs().filter((job) => job.kind === kind && job.status === "running")
    .length < MAX_RUNNING_OF_A_KIND;

const startNext = () => {
  const next = allJobs().find((job) => job.status === "queued" && hasRoom(job));
  const work = next && works.get(next.id);
  if (work) void execute(next.id, work);
};

export const retryJob = (id: string) => {
  if (findJob(id)?.status !== "failed") return;
  update(id, QUEUED);
  startNext();
};

const findTwin = (wanted: Pick<Job, "kind" | "inputs">, settings: unknown[]) =>
  allJobs().find(({ id, kind, inputs }) => {
    const work = works.get(id);
    return (
      !work?.controller.signal.aborted &&
      isEqual(
        [kind, inputs, work?.settings],
        [wanted.kind, wanted.inputs, settings],
      )
    );
  });

export const startJob = <Result>({
  run,
  report,
  onDone,
  settings,
  ...details
}: JobRequest<Result>) => {
  const twin = settings && findTwin(details, settings);
  if (twin) {
    if (isActive(twin)) showToast(t("jobs.alreadyRunning"));
    retryJob(twin.id);
    return twin.id;
  }
  const id = uuid();
  const inputs = () => (findJob(id) ?? details).inputs;
  const attempt = async (task: Required<Task>) => {
    const result = await run({ ...task, inputs });
    return { report: report?.(result), announce: () => onDone?.(result) };
  };
  works.set(id, { attempt, settings, controller: new AbortController() });
  useJobs.setState({ jobs: [...allJobs(), { id, ...details, ...QUEUED }] });
  startNext();
  return id;
};

/** A running job counts as cancelled once its work has wound down. */
export const cancelJob = (id: string) => {
  works.get(id)?.controller.abort();
  if (findJob(id)?.status === "queued") end(id, { status: "cancelled" });
};

/** Forgets a job, cancelling it if it is under way. */
export const dismissJob = (id: string) => {
  cancelJob(id);
  works.delete(id);
  useJobs.setState({ jobs: allJobs().filter((job) => job.id !== id) });
};

export const useJob = (id: string | null) =>
  useJobs(({ jobs }) => jobs.find((job) => job.id === id));
