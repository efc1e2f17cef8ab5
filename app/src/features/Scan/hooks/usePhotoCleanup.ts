import { useEffect, useEffectEvent } from "react";
import { discardPhotos } from "@/files/camera";
import { dismissJob, isActive, isOpen, useJobs } from "@/jobs/jobs";

/** Clears the photos from the cache once the screen has closed and no job can need them. */
export const usePhotoCleanup = (uris: string[], jobId?: string) => {
  const onClose = useEffectEvent(() => {
    const findJob = () =>
      useJobs.getState().jobs.find(({ id }) => id === jobId);
    const job = findJob();
    if (!job || !isActive(job)) {
      // The user has agreed to discard the pages that Retry would save.
      if (job) dismissJob(job.id);
      return void discardPhotos(uris);
    }
    const stopWatching = useJobs.subscribe(() => {
      const now = findJob();
      if (now && isOpen(now)) return;
      stopWatching();
      void discardPhotos(uris);
    });
  });

  useEffect(() => () => onClose(), []);
};
