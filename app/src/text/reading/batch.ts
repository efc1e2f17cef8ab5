import { t } from "i18next";
import sumBy from "lodash/sumBy";
import { v4 as uuid } from "uuid";
import { createStore } from "zustand/vanilla";
import type { Task } from "@/files/types";
import { exclusively } from "@/files/volumes/mutex";
import { messageOf } from "@/i18n/messageOf";
import { isConnectionError } from "@/remote/errors";
import {
  noteUnfinished,
  type OcrRequest,
  takeUnfinished,
} from "@/storage/unfinishedJobs";
import { withReading } from "@/text/reading/holdReading";
import { drainInLanes } from "@/text/reading/lanes";
import { plainText, saveAs } from "@/text/reading/outputs";
import { readPages, type Rereading } from "@/text/reading/readPages";

export interface FileOutcome {
  pageCount: number;
  unreadCount: number;
  /** The text, when it is to be copied, or else the path of what was saved. */
  output?: string;
}

export type FileState =
  | { status: "waiting" }
  | { status: "reading"; progress: number }
  | { status: "done"; outcome: FileOutcome }
  | { status: "failed"; error: unknown };

export type Batch = ReturnType<typeof createBatch>;

const WAITING: FileState = { status: "waiting" };

const shareDone = (state: FileState) => {
  if (state.status === "reading") return state.progress;
  return state.status === "waiting" ? 0 : 1;
};

/** Held while a batch runs, so that another tab does not take it for abandoned. */
export const whileHolding = <Result>(
  key: string,
  work: () => Promise<Result>,
) => exclusively(`ocr-${key}`, work);

/** The work on one file or many. Running it again does only what is left. */
export const createBatch = (request: OcrRequest, again?: Rereading) => {
  const { paths, goal } = request;
  const key = uuid();
  const files = createStore<Record<string, FileState>>(() =>
    Object.fromEntries(paths.map((path) => [path, WAITING])),
  );
  const states = () => Object.values(files.getState());
  const pathsLeft = () =>
    paths.filter((path) => files.getState()[path].status !== "done");
  const noteWhatIsLeft = () =>
    noteUnfinished(key, { goal, paths: pathsLeft() });

  const reachGoal = (
    path: string,
    { signal: cancelled, onProgress }: Required<Task>,
  ) =>
    withReading(
      path,
      cancelled,
      async (reading, signal): Promise<FileOutcome> => {
        await readPages(reading, { signal, onProgress }, again);
        const { summaries } = reading.state.getState();
        const counts = {
          pageCount: summaries.length,
          unreadCount: summaries.filter((page) => page?.hasFailed).length,
        };
        if (goal === "read") return counts;
        const output =
          goal === "copy"
            ? plainText(await reading.loadPages())
            : await saveAs(reading, goal, signal);
        return { ...counts, output };
      },
    );

  const runFile = async (
    path: string,
    { signal, onProgress }: Required<Task>,
  ) => {
    const show = (state: FileState) => {
      files.setState({ [path]: state });
      onProgress(sumBy(states(), shareDone) / paths.length);
    };
    const showProgress = (progress: number) =>
      show({ status: "reading", progress });
    try {
      showProgress(0);
      show({
        status: "done",
        outcome: await reachGoal(path, { signal, onProgress: showProgress }),
      });
    } catch (error) {
      const stopsAll = signal.aborted || isConnectionError(error);
      show(stopsAll ? WAITING : { status: "failed", error });
      if (stopsAll) throw error;
    }
    await noteWhatIsLeft();
  };

  const outcomes = () => {
    const errors = states().flatMap((state) =>
      state.status === "failed" ? [state.error] : [],
    );
    if (errors.length === 0)
      return states().flatMap((state) =>
        state.status === "done" ? state.outcome : [],
      );
    if (paths.length === 1) throw errors[0];
    throw new Error(
      t("ocr.batch.failed", {
        count: errors.length,
        reason: messageOf(errors[0]),
      }),
    );
  };

  const run = (task: Required<Task>) =>
    whileHolding(key, async () => {
      const queue = pathsLeft();
      await noteWhatIsLeft();
      try {
        await drainInLanes(queue, () => runFile(queue.splice(0, 1)[0], task));
      } finally {
        await takeUnfinished(key);
      }
      return outcomes();
    });

  return { ...request, files, pathsLeft, run };
};
