import { readAll } from "@right-click/workbench/bytes";
import { WorkbenchError } from "@right-click/workbench/errors";
import { unlock } from "@right-click/workbench/pdf/unlock";
import { openTextIndex } from "@right-click/workbench/tasks/openTextIndex";
import { waitFor } from "@testing-library/react-native";
import { queryClient } from "@/common/queryClient";
import { onFileChanges } from "@/files/changes";
import { isActive, useJobs } from "@/jobs/jobs";
import { clearKeptText, followFiles } from "@/text/kept/keptText";
import { createBatch } from "@/text/reading/batch";
import { withReading } from "@/text/reading/holdReading";
import { startBatch } from "@/text/reading/ocrJobs";
import { openTask } from "@/workbench/runTask";

/** What the stand-in for the workbench takes for a PDF. */
export const pdfOf = (pageCount: number, password?: string) =>
  `%PDF-${JSON.stringify({ pageCount, password })}`;

const openPagedFile = async ({ source }) => {
  const text = new TextDecoder().decode(await readAll(source));
  const file = text.startsWith("%PDF-")
    ? JSON.parse(text.slice(5))
    : { pageCount: 1 };
  await unlock(source, async (password) => {
    if (password !== file.password)
      throw new WorkbenchError("passwordNeeded", { name: source.name });
  });
  return {
    pageCount: file.pageCount,
    cut: async () => null,
    show: async () => ({ uri: "data:,", width: 1000, height: 1400 }),
  };
};

onFileChanges(followFiles);

beforeEach(async () => {
  jest
    .mocked(openTask)
    .mockImplementation((name, input) =>
      ({ openPagedFile, openTextIndex })[name](input),
    );
  useJobs.setState({ jobs: [] });
  await clearKeptText();
});

afterEach(() => queryClient.clear());

const jobOf = (id: string) =>
  useJobs.getState().jobs.find((job) => job.id === id);

export const ended = async (id: string) => {
  await waitFor(() => expect(isActive(jobOf(id))).toBe(false), {
    timeout: 30_000,
    interval: 5,
  });
  return jobOf(id);
};

export const start = (names: string | string[], goal = "read", again?) =>
  startBatch(
    createBatch(
      { paths: [names].flat().map((name) => `/workspace/${name}`), goal },
      again,
    ),
  );

export const read = async (...request: Parameters<typeof start>) =>
  ended(await start(...request));

/** Each page's text as it would open now; undefined for a page not read. */
export const textsOf = (name: string) =>
  withReading(`/workspace/${name}`, undefined, async ({ state }) =>
    state.getState().summaries.map((summary) => summary?.text.trim()),
  );
