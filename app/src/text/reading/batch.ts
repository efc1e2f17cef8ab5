import isEqual from "lodash/isEqual";
import sumBy from "lodash/sumBy";
import { v4 as uuid } from "uuid";
import { createStore, type StoreApi } from "zustand/vanilla";
import { followPath, onFileChanges } from "@/files/changes";
import { FileError } from "@/files/errors";
import { isInTrash, nameOf } from "@/files/paths";
import { exists } from "@/files/read";
import type { Task } from "@/files/types";
import { isConnectionError } from "@/remote/errors";
import type { OcrRequest } from "@/storage/unfinishedJobs";
import { type Outcome, reachGoal, whySearchable } from "@/text/reading/goals";
import { withReading } from "@/text/reading/holdReading";
import { type ReadOptions, readPages } from "@/text/reading/readPages";
import { inLanes } from "@/text/reading/scheduler";

export interface BatchFile extends Omit<Outcome, "text"> {
  /** Follows the file through renames and moves. */
  path: string;
  status: "waiting" | "reading" | "done" | "failed";
  progress?: number;
  error?: unknown;
}

export interface BatchRequest extends OcrRequest, ReadOptions {
  /** It has a list of its own, where a file that fails is only skipped. */
  isListed?: boolean;
  /** Where a file made of them all is saved. */
  folder?: string;
}

interface BatchState {
  files: BatchFile[];
  jobId?: string;
  isStarting?: boolean;
  /** Why the last start made no job. */
  problem?: unknown;
  isOnScreen?: boolean;
}

export interface Batch extends Omit<BatchRequest, "paths"> {
  id: string;
  state: StoreApi<BatchState>;
  paths: () => string[];
  pathsLeft: () => string[];
  /** Gives the text of each file, if it is to be copied. */
  run: (
    task: Required<Task>,
    options: { isOffline: boolean; onFileEnd: () => Promise<unknown> },
  ) => Promise<(string | undefined)[]>;
}

/** A move is announced a moment after the file has left. */
const ANNOUNCEMENT_MS = 500;

const batches = new Map<string, Batch>();

export const batchById = (id = "") => batches.get(id);

export const batchesOn = (paths: string[]) =>
  [...batches.values()].filter((batch) => isEqual(batch.paths(), paths));

onFileChanges((changes) => {
  for (const { state } of batches.values())
    state.setState(({ files }) => ({
      files: files.map((file) => {
        const path = followPath(file.path, changes) ?? file.path;
        return path === file.path ? file : { ...file, path };
      }),
    }));
});

/** The work on one file or many. Running it again does only what is left. */
export const createBatch = ({
  paths: given,
  ...request
}: BatchRequest): Batch => {
  const { goal, isListed } = request;
  const id = uuid();
  const state = createStore<BatchState>(() => ({
    files: given.map((path) => ({ path, status: "waiting" })),
  }));
  const files = () => state.getState().files;
  const paths = () => files().map(({ path }) => path);
  const pathsLeft = () =>
    files().flatMap(({ path, status }) => (status === "done" ? [] : path));

  const workOn = (path: string, task: Required<Task>, isOffline: boolean) =>
    withReading(
      path,
      task.signal,
      async (reading, signal): Promise<Outcome> => {
        if (isInTrash(path)) throw new FileError("notFound", nameOf(path));
        const skipped =
          isListed && goal === "pdf" && (await whySearchable(reading));
        if (skipped) return { skipped };
        if (!isOffline) await readPages(reading, { ...task, signal }, request);
        return reachGoal(reading, goal, signal);
      },
    );

  /** A file that moves while it is read is taken up again at its new place. */
  const follow = async (
    at: number,
    task: Required<Task>,
    isOffline: boolean,
  ): Promise<Outcome> => {
    const { path } = files()[at];
    try {
      return await workOn(path, task, isOffline);
    } catch (error) {
      const isGone = !(await exists(path).catch(() => true));
      if (isGone)
        await new Promise((resolve) => setTimeout(resolve, ANNOUNCEMENT_MS));
      if (files()[at].path === path)
        throw isGone ? new FileError("notFound", nameOf(path)) : error;
      return follow(at, task, isOffline);
    }
  };

  const run: Batch["run"] = async (
    { signal, onProgress },
    { isOffline, onFileEnd },
  ) => {
    const show = (at: number, news: Omit<BatchFile, "path">) => {
      state.setState({
        files: files().map((file, place) =>
          place === at ? { path: file.path, ...news } : file,
        ),
      });
      const done = sumBy(files(), ({ status, progress = 0 }) =>
        status === "done" ? 1 : progress,
      );
      onProgress(done / files().length);
    };

    const texts = await inLanes([...files().keys()], signal, async (at) => {
      if (files()[at].status === "done" && goal !== "copy") return undefined;
      const showProgress = (progress: number) =>
        show(at, { status: "reading", progress });
      try {
        showProgress(0);
        const { text, ...outcome } = await follow(
          at,
          { signal, onProgress: showProgress },
          isOffline,
        );
        show(at, { status: "done", ...outcome });
        return text;
      } catch (error) {
        const stopsAll = signal.aborted || isConnectionError(error);
        show(
          at,
          stopsAll
            ? { status: "waiting" }
            : { status: "failed", error, progress: 1 },
        );
        if (stopsAll) throw error;
      } finally {
        await onFileEnd();
      }
    });
    if (files().every(({ status }) => status === "failed"))
      throw files()[0].error;
    return texts;
  };

  const batch = { ...request, id, state, paths, pathsLeft, run };
  batches.set(id, batch);
  return batch;
};
