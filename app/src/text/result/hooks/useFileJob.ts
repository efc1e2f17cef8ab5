import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { isActive, useJobs } from "@/jobs/jobs";
import { createBatch } from "@/text/reading/batch";
import { openJobOn } from "@/text/reading/ocrJobs";
import { isFinished, type Reading } from "@/text/reading/reading";
import { useBatchJob } from "@/text/result/hooks/useBatchJob";

export type FileJob = ReturnType<typeof useFileJob>;

/** Reads what is left of a file as its screen opens, unless a job is on it already. */
export const useFileJob = (reading: Reading) => {
  const paths = useMemo(() => [reading.file.path], [reading]);
  const { job, start, problem, isStarting } = useBatchJob(paths);
  const isBeingRead = useStore(
    reading.state,
    ({ progress }) => progress !== undefined,
  );
  const resume = useCallback(
    () => start(createBatch({ paths, goal: "read" })),
    [paths, start],
  );

  useEffect(() => {
    const other = openJobOn(useJobs.getState().jobs, paths);
    const state = reading.state.getState();
    if (!isFinished(state) && !state.progress && !(other && isActive(other)))
      resume();
  }, [paths, reading, resume]);

  return {
    job,
    problem,
    resume,
    isBusy: isStarting || isBeingRead || (job !== undefined && isActive(job)),
  };
};
