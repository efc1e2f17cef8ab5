import { saveBytes } from "@right-click/workbench/bytes";
import { WorkbenchError } from "@right-click/workbench/errors";
import { waitFor } from "@testing-library/react-native";
import { statEntry } from "@/files/read";
import { renameAll } from "@/files/rename";
import { isActive, retryJob, useJobs } from "@/jobs/jobs";
import { startTool } from "@/tools/startTool";
import { readFiles, seedFiles } from "../support/files";

jest.mock("@/common/toast/toast");

const FILES = { "a.txt": "a", "b.txt": "b", "c.txt": "c" };
const COPIES = { "a-copy.txt": "a", "b-copy.txt": "b", "c-copy.txt": "c" };

/** Copies each file, after `before` has had its turn. */
const startCopying = async (before, settings = 1) =>
  startTool(
    await Promise.all(
      Object.keys(FILES).map((name) => statEntry(`/workspace/${name}`)),
    ),
    {
      title: "images.compress",
      suffix: "-copy",
      settings,
      run: async (input) => {
        await before(input.source.name, input);
        await saveBytes(input.save, ".txt", await input.source.read(0, 1));
      },
    },
  );

const ended = async () => {
  await waitFor(() =>
    expect(useJobs.getState().jobs.some(isActive)).toBe(false),
  );
  return useJobs.getState().jobs;
};

beforeEach(async () => {
  useJobs.setState({ jobs: [] });
  await seedFiles(FILES);
});

test("a bad file is skipped and named, and the rest are done", async () => {
  await startCopying((name) => {
    if (name === "a.txt") throw new WorkbenchError("alreadySmall", { name });
  });
  const [{ status, report }] = await ended();
  expect(status).toBe("done");
  expect(report).toMatch(/^Saved 2 .*\nSkipped 1 file:\n.*a\.txt/);
  expect(await readFiles()).toEqual({
    ...FILES,
    "b-copy.txt": "b",
    "c-copy.txt": "c",
  });
});

test("a retry does only what is missing", async () => {
  let isFull = true;
  await startCopying(async (name, { save }) => {
    if (name !== "b.txt") return;
    await saveBytes(save, ".first", Buffer.from("1"));
    if (isFull) throw new Error("No room");
  });
  const [job] = await ended();
  expect(job).toMatchObject({
    status: "failed",
    error: expect.stringContaining("b.txt: No room"),
  });
  isFull = false;
  retryJob(job.id);
  await ended();
  expect(await readFiles()).toEqual({
    ...FILES,
    ...COPIES,
    "b-copy.first": "1",
  });
});

test("a job follows files that are renamed while it runs", async () => {
  await startCopying(async (name) => {
    if (name !== "a.txt") return;
    await renameAll([
      { path: "/workspace/a.txt", name: "x.txt" },
      { path: "/workspace/c.txt", name: "z.txt" },
    ]);
  });
  expect(await ended()).toMatchObject([{ status: "done", report: undefined }]);
  expect(await readFiles()).toMatchObject({
    "x-copy.txt": "a",
    "b-copy.txt": "b",
    "z-copy.txt": "c",
  });
});

test("the same job does not run twice at once, but one with other settings does", async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  for (const settings of [1, 1, 2]) await startCopying(() => held, settings);
  release();
  expect(await ended()).toHaveLength(2);
});
