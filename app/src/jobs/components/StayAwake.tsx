import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useCloseWarning } from "@/hooks/useCloseWarning";
import { useOnForeground } from "@/hooks/useOnForeground";
import { isActive, useJobs } from "@/jobs/jobs";

/** A browser may refuse, as it does to save power. The job goes on regardless. */
const tryTo = (call: () => Promise<void>) => void Promise.allSettled([call()]);

/** Keeps the tab open and the screen on while a job runs, since a locked phone suspends the app. */
export const StayAwake = () => {
  const isWorking = useJobs(({ jobs }) => jobs.some(isActive));
  useCloseWarning(isWorking);

  useEffect(() => {
    if (!isWorking) return;
    const held = Promise.allSettled([activateKeepAwakeAsync()]);
    return () => tryTo(() => held.then(() => deactivateKeepAwake()));
  }, [isWorking]);

  // A browser lets go whenever its page is hidden.
  useOnForeground(() => isWorking && tryTo(activateKeepAwakeAsync));
  return null;
};
