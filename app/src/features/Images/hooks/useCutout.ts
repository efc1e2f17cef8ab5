import { bytesSource } from "@right-click/workbench/bytes";
import { t } from "i18next";
import { useEffect, useState } from "react";
import { nameOf } from "@/files/paths";
import type { Task } from "@/files/types";
import { evenIfMoved } from "@/jobs/evenIfMoved";
import { dismissJob } from "@/jobs/jobs";
import { useJobRunner } from "@/jobs/useJobRunner";
import { remoteTools } from "@/remote/remoteTools";
import { runTask } from "@/workbench/runTask";

export type Cutout = Awaited<ReturnType<typeof cutOut>>;

const cutOut = async (path: string, task: Task) => {
  const png = await remoteTools.removeBackground(path, task);
  const source = bytesSource(nameOf(path), png);
  return {
    source,
    preview: await runTask("previewImage", { source }, task.signal),
  };
};

/** Has the server remove an image's background, for as long as a screen waits. */
export const useCutout = (path: string) => {
  const { job, result, start } = useJobRunner<Cutout>();
  const [id, setId] = useState<string>();
  if (job && job.id !== id) setId(job.id);

  useEffect(() => {
    start({
      kind: "removeBackground",
      title: t("images.background.removing"),
      inputs: [path],
      run: (task) => evenIfMoved(task.inputs, ([file]) => cutOut(file, task)),
    });
  }, [path, start]);

  useEffect(() => (id ? () => dismissJob(id) : undefined), [id]);

  const isDismissed = id !== undefined && !job;
  const isAbandoned = isDismissed || job?.status === "cancelled";
  return { job, cutout: result, isAbandoned };
};
