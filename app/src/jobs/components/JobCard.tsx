import { type PropsWithChildren, useLayoutEffect } from "react";
import { useJobsOnScreen } from "@/jobs/components/JobTray";
import { JobView } from "@/jobs/components/JobView";
import { isOpen, type Job } from "@/jobs/jobs";

/** Shows a job inside a screen, and keeps it out of the tray meanwhile. */
export const JobCard = ({
  job,
  children,
}: PropsWithChildren<{ job: Job | undefined }>) => {
  const id = job?.id;

  useLayoutEffect(() => {
    if (!id) return;
    useJobsOnScreen.setState({ [id]: true });
    return () => useJobsOnScreen.setState({ [id]: false });
  }, [id]);

  if (!job || !isOpen(job)) return null;
  return <JobView job={{ ...job, show: undefined }}>{children}</JobView>;
};
