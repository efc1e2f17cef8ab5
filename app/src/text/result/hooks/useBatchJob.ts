import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useJobs } from "@/jobs/jobs";
import {
  dismissFailedJobOn,
  openJobOn,
  startBatch,
} from "@/text/reading/ocrJobs";

/**
 * The job on these files, whoever started it, and why the last `start` made
 * none. A running job goes on in the tray once the screen has closed.
 */
export const useBatchJob = (paths: string[]) => {
  const job = useJobs(({ jobs }) => openJobOn(jobs, paths));
  const {
    mutate: start,
    error: problem,
    isPending,
  } = useMutation({ mutationFn: startBatch, gcTime: 0 });

  useEffect(() => () => dismissFailedJobOn(paths), [paths]);

  return { job, start, problem, isStarting: isPending };
};
