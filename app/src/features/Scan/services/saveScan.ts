import { CancelledError } from "@tanstack/react-query";
import { t } from "i18next";
import { describeSaved } from "@/common/format";
import { queryClient } from "@/common/queryClient";
import { showToast } from "@/common/toast/toast";
import { dropPages } from "@/features/Scan/services/draft";
import {
  pageQuery,
  pdfSourceOf,
  type Prepared,
} from "@/features/Scan/services/preparePage";
import { suggestName } from "@/features/Scan/services/suggestName";
import { saveFile } from "@/files/output";
import { inTurn } from "@/files/task";
import type { Task } from "@/files/types";
import { dismissJob, isOpen, startJob, useJobs } from "@/jobs/jobs";
import { remoteTools } from "@/remote/remoteTools";
import { scanDraft, type ScanLook, type ScanPage } from "@/storage/scanDraft";
import { withReading } from "@/text/reading/holdReading";
import { runTask } from "@/workbench/runTask";

const JOB_KIND = "scan";

/** The job that is saving the scan, or has failed to. It outlives the screen. */
export const useSavingJob = () =>
  useJobs(({ jobs }) =>
    jobs.find((job) => job.kind === JOB_KIND && isOpen(job)),
  );

/** Kept like any reading, so that the Browser's search finds the scan at once. */
const keepText = async (path: string, prepared: Prepared[]) => {
  if (prepared.some(({ problem }) => problem)) return;
  const layouts = prepared
    .flatMap(({ layouts }) => layouts)
    .map((page, index) => ({ ...page, number: index + 1 }));
  const { engine } = await remoteTools.check();
  await withReading(path, undefined, ({ save }) =>
    save(layouts, { pageCount: layouts.length, engine }),
  );
};

/** Leaving the screen cancels the work that it began, so that is begun again. */
const finishPage = (page: ScanPage, look: ScanLook): Promise<Prepared> =>
  queryClient
    .fetchQuery(pageQuery(page, look))
    .catch((error: unknown) =>
      error instanceof CancelledError
        ? finishPage(page, look)
        : Promise.reject(error),
    );

const save = async (
  folder: string,
  name: string | undefined,
  task: Required<Task>,
) => {
  const { pages, look } = scanDraft.get();
  const prepared = await inTurn(pages, task, (page) => finishPage(page, look));
  const stem =
    name?.trim().replace(/\.pdf$/i, "") || suggestName(prepared[0].layouts[0]);
  const path = await saveFile(
    folder,
    `${stem}.pdf`,
    (write) =>
      runTask(
        "mergePdf",
        {
          sources: prepared.map(pdfSourceOf),
          save: (_ending, fill) => fill(write),
        },
        task.signal,
      ),
    task,
  );
  // The file is whole, so nothing from here on may have it saved again.
  await Promise.allSettled([dropPages(pages), keepText(path, prepared)]);
  return path;
};

export const forgetFailedSave = () => {
  for (const { id, kind, status } of useJobs.getState().jobs)
    if (kind === JOB_KIND && status === "failed") dismissJob(id);
};

/** Saves the pages as they are shown. Without a `name`, the first page gives one. */
export const startSaving = (
  folder: string,
  name: string | undefined,
  onSaved: () => void,
) => {
  forgetFailedSave();
  if (
    useJobs.getState().jobs.some((job) => job.kind === JOB_KIND && isOpen(job))
  )
    return;
  startJob({
    kind: JOB_KIND,
    title: t("scan.saving"),
    inputs: [],
    run: (task) => save(folder, name, task),
    onDone: (path) => {
      showToast(describeSaved([path]));
      onSaved();
    },
  });
};
