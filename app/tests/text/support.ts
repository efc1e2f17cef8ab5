import { summarise } from "@right-click/common/search/pageText";
import { readAll } from "@right-click/workbench/bytes";
import { WorkbenchError } from "@right-click/workbench/errors";
import { readOwnText } from "@right-click/workbench/tasks/readOwnText";
import { unlock } from "@right-click/workbench/pdf/unlock";
import { openTextIndex } from "@right-click/workbench/tasks/openTextIndex";
import { waitFor } from "@testing-library/react-native";
import { queryClient } from "@/common/queryClient";
import { onFileChanges } from "@/files/changes";
import { isActive, useJobs } from "@/jobs/jobs";
import { clearKeptText, followFiles } from "@/text/kept/keptText";
import { withReading } from "@/text/reading/holdReading";
import { batchFor, startBatch } from "@/text/reading/ocrJobs";
import { openTask, runTask } from "@/workbench/runTask";
import { pageOf } from "../support/pageLayouts";

// Its library needs a browser.
jest.mock("@right-click/workbench/decodeText", () => ({
  decodeText: (bytes) => Buffer.from(bytes).toString(),
}));

/** What the stand-in for the workbench takes for a PDF. `own` is the text that its pages hold. */
export const pdfOf = (pageCount: number, password?: string, own = []) =>
  `%PDF-${JSON.stringify({ pageCount, password, own })}`;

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
    own: file.own,
    ownText: async (number) => pageOf(file.own[number - 1], number),
    findCodes: async () => [],
    cut: async () => null,
    show: async () => ({ uri: "data:,", width: 1000, height: 1400 }),
  };
};

const tasks = {
  openPagedFile,
  openTextIndex,
  readOwnText: async ({ source, keep }) => {
    if (!source.name.endsWith(".pdf")) return readOwnText({ source, keep });
    const { pageCount, own } = await openPagedFile({ source });
    const pages = Array.from({ length: pageCount }, (_, at) =>
      own[at] ? { ...summarise(pageOf(own[at])), isOwnText: true } : null,
    );
    await keep(pageCount, 0, pages);
  },
  makeSearchablePdf: ({ pages, write }) => {
    const own = pages.map((page) => summarise(page).text.trim());
    return write(new TextEncoder().encode(pdfOf(pages.length, undefined, own)));
  },
};

onFileChanges(followFiles);

beforeEach(async () => {
  for (const start of [openTask, runTask])
    jest.mocked(start).mockImplementation((name, input) => tasks[name](input));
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

export const start = async (
  names: string | string[],
  goal = "read",
  again?,
) => {
  const paths = [names].flat().map((name) => `/workspace/${name}`);
  const batch = batchFor({ paths, goal, again, isListed: paths.length > 1 });
  await startBatch(batch);
  return batch.state.getState().jobId;
};

export const read = async (...request: Parameters<typeof start>) =>
  ended(await start(...request));

/** Each page's text as it would open now; undefined for a page not read. */
export const textsOf = (name: string) =>
  withReading(`/workspace/${name}`, undefined, async ({ state }) =>
    state.getState().summaries.map((summary) => summary?.text.trim()),
  );
