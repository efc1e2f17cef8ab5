import { waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import range from "lodash/range";
import Toast from "react-native-toast-message";
import { statEntry } from "@/files/read";
import { renameAll } from "@/files/rename";
import { cancelJob, retryJob, useJobs } from "@/jobs/jobs";
import { RemoteError } from "@/remote/errors";
import { noteUnfinished, unfinishedJobs } from "@/storage/unfinishedJobs";
import { createBatch } from "@/text/reading/batch";
import { resumeOcrJobs, startBatch } from "@/text/reading/ocrJobs";
import { readablePaths } from "@/text/reading/selection";
import { askPdfPassword } from "@/workbench/pdfSource";
import { openTask } from "@/workbench/runTask";
import { readFiles, seedFiles } from "../support/files";
import { storedRows } from "../support/keyValueFakes";
import { tablePageOf } from "../support/pageLayouts";
import { standIn } from "../support/remoteStandIn";
import { ended, pdfOf, read, start, textsOf } from "./support";

jest.mock("@/remote/remoteTools", () =>
  jest.requireActual("../support/remoteStandIn"),
);
jest.mock("@/workbench/runTask", () =>
  jest.requireActual("../support/workbenchStandIn"),
);
jest.mock("@/workbench/pdfSource", () => ({ askPdfPassword: jest.fn() }));

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

const toasts = jest.spyOn(Toast, "show");
const lastToast = () => toasts.mock.lastCall[0].text1;
const never = new Promise(() => {});
const pagesAsked = () =>
  standIn.calls.flatMap(({ pages }) => pages).sort((a, b) => a - b);
const pageTexts = (count) =>
  range(1, count + 1).map((number) => `page ${number}`);

beforeEach(async () => {
  standIn.text = "page #";
  await seedFiles({ "book.pdf": pdfOf(12), "a.png": "a", "b.png": "b" });
});

test("reads each page once, the first alone, and keeps them in order", async () => {
  await read("book.pdf", "txt");
  expect(standIn.calls[0].pages).toEqual([1]);
  expect(pagesAsked()).toEqual(range(1, 13));
  expect((await readFiles())["book.txt"]).toBe(
    `${pageTexts(12).join("\n\n")}\n`,
  );
});

test("offline, starts no job and leaves nothing to resume", async () => {
  standIn.failure = "offline";
  await expect(start("a.png", "txt")).rejects.toThrow("Needs connection");
  expect(useJobs.getState().jobs).toEqual([]);
  expect(unfinishedJobs.get()).toEqual({});
});

test("exports kept text offline", async () => {
  await read("a.png");
  standIn.failure = "offline";
  await read("a.png", "txt");
  expect((await readFiles())["a.txt"]).toBe("page 1\n");
});

test("a failed job changes no file, and Retry finishes it", async () => {
  const before = await readFiles();
  standIn.failure = "http500";
  const job = await read("a.png", "txt");
  expect(job).toMatchObject({
    status: "failed",
    error: expect.stringContaining("server failed"),
  });
  expect(await readFiles()).toEqual(before);

  standIn.failure = undefined;
  retryJob(job.id);
  await ended(job.id);
  expect(await readFiles()).toEqual({ ...before, "a.txt": "page 1\n" });
});

test("Cancel hangs up, and the next job goes on from the first unfinished page", async () => {
  standIn.delay = (pages) => pages[0] > 1 && never;
  const id = await start("book.pdf");
  await waitFor(() => expect(standIn.calls).toHaveLength(4));
  cancelJob(id);
  expect((await ended(id)).status).toBe("cancelled");
  expect(standIn.calls.at(-1).signal.aborted).toBe(true);
  expect(unfinishedJobs.get()).toEqual({});

  Object.assign(standIn, { delay: undefined, calls: [] });
  await read("book.pdf");
  expect(pagesAsked()).toEqual(range(2, 13));
  expect(await textsOf("book.pdf")).toEqual(pageTexts(12));
});

test("a job that waits behind another on the same file cancels at once", async () => {
  standIn.delay = never;
  const first = await start("a.png");
  await waitFor(() => expect(standIn.calls).toHaveLength(1));
  const second = await start("a.png", "txt");
  await waitFor(() =>
    expect(Object.keys(unfinishedJobs.get())).toHaveLength(2),
  );
  for (const id of [second, first]) {
    cancelJob(id);
    expect((await ended(id)).status).toBe("cancelled");
  }
  expect(standIn.calls).toHaveLength(1);
});

test("a short reading does not wait for long ones", async () => {
  await seedFiles({ "1.pdf": pdfOf(9), "2.pdf": pdfOf(9), "a.png": "a" });
  standIn.delay = never;
  const long = [await start("1.pdf"), await start("2.pdf")];
  await waitFor(() => expect(standIn.calls).toHaveLength(2));
  standIn.delay = undefined;
  expect((await read("a.png")).status).toBe("done");
  long.forEach(cancelJob);
  for (const id of long) await ended(id);
});

test.each(["damaged_file", "internal_error"] as const)(
  "a page refused as %s spares the others",
  async (code) => {
    standIn.delay = (pages) =>
      pages.includes(5) && Promise.reject(new RemoteError(code, "Torn"));
    expect((await read("book.pdf")).status).toBe("done");
    expect(await textsOf("book.pdf")).toEqual(pageTexts(12).with(4, ""));
  },
);

test("pages that time out together are sent one by one", async () => {
  standIn.delay = (pages) =>
    pages.length > 1 && Promise.reject(new RemoteError("timeout"));
  await read("book.pdf");
  expect(standIn.calls.some(({ pages }) => pages.length > 1)).toBe(true);
  expect(await textsOf("book.pdf")).toEqual(pageTexts(12));
});

test("Read Again replaces only the chosen pages, and never with a failure", async () => {
  await read("book.pdf");
  standIn.text = "again";
  await read("book.pdf", "read", {
    numbers: new Set([2]),
    hints: { language: "deu" },
  });
  expect(standIn.calls.at(-1).fields).toMatchObject({
    pages: "2",
    language: "deu",
  });

  standIn.failure = "http500";
  expect(
    (await read("book.pdf", "read", { numbers: new Set([3]), hints: {} }))
      .status,
  ).toBe("failed");
  expect(await textsOf("book.pdf")).toEqual(pageTexts(12).with(1, "again"));
});

const outputs = async (ending) =>
  Object.keys(await readFiles())
    .filter((name) => name.includes(ending))
    .sort();

test("one bad file does not stop a batch, and a second try saves no file twice", async () => {
  const paths = ["a.png", "gone.png", "b.png"].map(
    (name) => `/workspace/${name}`,
  );
  const batch = createBatch({ paths, goal: "txt", isListed: true });
  for (let tries = 0; tries < 2; tries++) {
    await startBatch(batch);
    await ended(batch.state.getState().jobId);
  }
  expect(batch.state.getState().files.map(({ status }) => status)).toEqual([
    "done",
    "failed",
    "done",
  ]);
  expect(await outputs(".txt")).toEqual(["a.txt", "b.txt"]);
});

test("Copy Text copies the good files under their names, and says what it skipped", async () => {
  await read(["a.png", "gone.png", "b.png"], "copy");
  await waitFor(() => expect(lastToast()).toMatch(/Skipped “gone\.png”: ./));
  expect(setStringAsync).toHaveBeenLastCalledWith(
    "=== a.png ===\npage 1\n\n=== b.png ===\npage 1",
  );
});

test("Table to CSV says when there is no table, and saves nothing", async () => {
  await read("a.png", "csv");
  expect(lastToast()).toMatch(/No table/);
  expect(await outputs(".csv")).toEqual([]);
});

test("Table to CSV says when figures need checking, and leads to them", async () => {
  standIn.layout = tablePageOf([
    ["Tea", "2.50?"],
    ["Milk?", "1.10"],
  ]);
  await read("a.png", "csv");
  expect(lastToast()).toBe("Saved “a.csv”. 1 figure needs checking");
  expect(toasts.mock.lastCall[0].props.button.label).toBe("Check");
});

test("a page that met a passing fault is sent again by the next job", async () => {
  standIn.delay = (pages) =>
    pages.includes(5) && Promise.reject(new RemoteError("internal_error"));
  await read("book.pdf", "pdf");
  expect(lastToast()).toMatch(/1 page could not be read/);
  Object.assign(standIn, { delay: undefined, calls: [] });
  await read("book.pdf", "pdf");
  expect(pagesAsked()).toEqual([5]);
  expect((await readFiles())["book-searchable-2.pdf"]).toContain("page 5");
});

test("a file that is renamed while it is read is finished under its new name", async () => {
  standIn.delay = (pages) =>
    pages.includes(2) &&
    renameAll([{ path: "/workspace/book.pdf", name: "novel.pdf" }]).then(
      () => (standIn.delay = undefined),
    );
  expect((await read("book.pdf", "txt")).status).toBe("done");
  expect((await readFiles())["novel.txt"]).toBe(
    `${pageTexts(12).join("\n\n")}\n`,
  );
});

test("a rename while the PDF is being opened does not hang the job", async () => {
  // As pdf.js does, it never answers once a read has failed.
  jest
    .mocked(openTask)
    .mockImplementationOnce(async (_name, { source }, signal) => {
      await renameAll([{ path: "/workspace/book.pdf", name: "novel.pdf" }]);
      return new Promise((_resolve, reject) => {
        signal.addEventListener("abort", reject);
        source.read(0, 1).catch(() => {});
      });
    });
  await read("book.pdf", "txt");
  expect(await outputs(".txt")).toEqual(["novel.txt"]);
});

test("work that is started twice is done once", async () => {
  const [id] = await Promise.all([
    start(["a.png", "b.png"], "txt"),
    start(["a.png", "b.png"], "txt"),
  ]);
  await ended(id);
  expect(useJobs.getState().jobs).toHaveLength(1);
});

test("making a folder searchable skips what is, and never takes its own outputs", async () => {
  await seedFiles({
    "F/a.png": "a",
    "F/a.jpg": "a",
    "F/typed.pdf": pdfOf(1, undefined, ["Typed"]),
  });
  for (let runs = 0; runs < 2; runs++) {
    const paths = await readablePaths([await statEntry("/workspace/F")]);
    expect(paths).toHaveLength(3);
    await read(
      paths.map((path) => path.replace("/workspace/", "")),
      "pdf",
    );
    expect(await outputs("searchable")).toEqual([
      "F/a-searchable-2.pdf",
      "F/a-searchable.pdf",
    ]);
  }
});

test("a copy that was saved just before the app closed is not saved again, but a namesake is no copy", async () => {
  await seedFiles({
    "a-searchable.pdf": pdfOf(1, undefined, ["page 1"]),
    "b-searchable.pdf": pdfOf(1, undefined, ["page 7"]),
  });
  await read(["a.png", "b.png"], "pdf");
  expect(await outputs("searchable")).toEqual([
    "a-searchable.pdf",
    "b-searchable-2.pdf",
    "b-searchable.pdf",
  ]);
});

test("a PDF's own text serves offline, and the server's reading then takes its place", async () => {
  await seedFiles({ "typed.pdf": pdfOf(1, undefined, ["Typed"]) });
  standIn.failure = "offline";
  await read("typed.pdf", "txt");
  expect((await readFiles())["typed.txt"]).toBe("Typed\n");
  standIn.failure = undefined;
  await read("typed.pdf");
  expect(await textsOf("typed.pdf")).toEqual(["page 1"]);
});

test("a protected PDF is read with its password, and neither is kept", async () => {
  await seedFiles({ "secret.pdf": pdfOf(2, "sesame") });
  jest
    .mocked(askPdfPassword)
    .mockResolvedValueOnce("wrong")
    .mockResolvedValueOnce("sesame");
  await read("secret.pdf", "txt");
  expect(standIn.calls.at(-1).fields.password).toBe("sesame");
  expect((await readFiles())["secret.txt"]).toBe("page 1\n\npage 2\n");
  expect(storedRows()).toEqual([]);
  expect(await textsOf("secret.pdf")).toEqual([]);
});

describe("after the app was killed", () => {
  beforeEach(() =>
    noteUnfinished("killed", { paths: ["/workspace/a.png"], goal: "txt" }),
  );

  test("the job goes on", async () => {
    await resumeOcrJobs();
    await ended(useJobs.getState().jobs[0].id);
    expect((await readFiles())["a.txt"]).toBe("page 1\n");
  });

  test("offline, nothing stays queued", async () => {
    standIn.failure = "offline";
    await resumeOcrJobs();
    expect(useJobs.getState().jobs).toEqual([]);
    expect(unfinishedJobs.get()).toEqual({});
  });
});
