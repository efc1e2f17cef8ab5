import { useCallback, useRef, useState } from "react";
import {
  dismissJob,
  isActive,
  type JobRequest,
  startJob,
  useJob,
} from "@/jobs/jobs";

/**
 * One job at a time for a tool's screen: a new one takes the last one's place.
 * A job goes on, in the tray, after its screen has closed.
 */
export const useJobRunner = <Result>() => {
  const [id, setId] = useState<string | null>(null);
  const [result, setResult] = useState<Result>();
  const latestId = useRef(id);
  const job = useJob(id);

  const start = useCallback((request: JobRequest<Result>) => {
    if (latestId.current) dismissJob(latestId.current);
    setResult(undefined);
    const startedId = startJob({
      ...request,
      onDone: (outcome) => {
        if (latestId.current !== startedId) return;
        setResult(() => outcome);
        request.onDone?.(outcome);
      },
    });
    latestId.current = startedId;
    setId(startedId);
  }, []);

  return { job, result, isBusy: job !== undefined && isActive(job), start };
};
