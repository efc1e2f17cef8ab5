import { useMutation } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { kindOf } from "@/files/fileKinds";
import { isActive, useJobs } from "@/jobs/jobs";
import {
  batchFor,
  dismissFailedJobOn,
  openJobOn,
  startBatch,
} from "@/text/reading/ocrJobs";
import { isFinished, type Reading } from "@/text/reading/reading";

/** What a screen sends as it opens: all pages, those with no text of their own, or none. */
export type Sending = "all" | "unread" | "none";

export type FileJob = ReturnType<typeof useFileJob>;

const readOnOpening = async (reading: Reading, sending: Sending) => {
  if (sending === "unread" && kindOf(reading.file) === "pdf") {
    await reading.open();
    await reading.keepOwnText();
  }
  const state = reading.state.getState();
  const mayImprove =
    sending === "all" && state.summaries.some((page) => page?.isOwnText);
  if (!state.progress && (mayImprove || !isFinished(state)))
    await readRest(reading, sending);
};

const readRest = ({ file }: Reading, sending: Sending) =>
  startBatch(
    batchFor({
      paths: [file.path],
      goal: "read",
      trustsOwnText: sending !== "all",
    }),
  );

/**
 * The job on a file, whoever started it, and why the last start made none.
 * A running job goes on in the tray once the screen has closed.
 */
export const useFileJob = (reading: Reading, sending: Sending) => {
  const paths = useMemo(() => [reading.file.path], [reading]);
  const job = useJobs(({ jobs }) => openJobOn(jobs, paths));
  const isBeingRead = useStore(
    reading.state,
    ({ progress }) => progress !== undefined,
  );
  const {
    mutate,
    error: problem,
    isPending,
  } = useMutation({
    mutationFn: (read: typeof readRest) => read(reading, sending),
    gcTime: 0,
  });

  useEffect(() => {
    if (sending !== "none") mutate(readOnOpening);
    return () => dismissFailedJobOn(paths);
  }, [paths, sending, mutate]);

  return {
    job,
    problem,
    resume: () => mutate(readRest),
    isBusy: isPending || isBeingRead || (job !== undefined && isActive(job)),
  };
};
