import * as base64 from "base64-js";
import { connect } from "@right-click/workbench/bridge/connect";
import { WorkbenchError } from "@right-click/workbench/errors";
import { createWorkerPool, IDLE_LIFE_MS } from "@/workbench/createWorkerPool";
import { createPageLink } from "@/workbench/host/pageLink";
import { createTextCodec } from "@/workbench/textCodec";

const { encode, decode } = createTextCodec(base64);

/** The real pool and link, to a page whose workers are these functions. */
const startPhone = (tasks) => {
  const link = createPageLink(base64);
  const workers = new Map();
  const toApp = (event) => link.receive(encode(event), toPage);
  const toPage = (text) => {
    const { type, id, message } = decode(text);
    if (type === "stop") return workers.delete(id);
    if (type === "message") return workers.get(id)?.(message);
    const { forgetLent } = connect(
      {
        post: (message) =>
          workers.has(id) && toApp({ type: "message", id, message }),
        listen: (onMessage) => workers.set(id, onMessage),
      },
      { run: (name, input) => tasks[name](input), finish: () => forgetLent() },
    );
  };
  const pool = createWorkerPool({ ...link, readChunk: async () => "" });
  const run = async (name, input?, signal?) => {
    const { result, finish } = await pool.start(name, input, signal);
    finish();
    return result;
  };
  const loadPage = () => toApp({ type: "ready" });
  return { run, open: pool.open, loadPage, workers, losePage: link.losePage };
};

const startReadyPhone = (tasks) => {
  const phone = startPhone(tasks);
  phone.loadPage();
  return phone;
};

const hang = ({ onStart }) => onStart().then(() => new Promise(() => {}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("bytes and nested callbacks cross both ways", async () => {
  const { run } = startReadyPhone({
    reverse: async ({ source, save }) => {
      const bytes = await source.read(1, 3);
      return save((write) => write(bytes.reverse()));
    },
  });
  const file = Uint8Array.of(9, 0, 128, 255, 9);
  const written = jest.fn();
  const result = await run("reverse", {
    source: {
      read: (offset, length) => file.subarray(offset, offset + length),
    },
    save: (fill) => fill(written).then(() => "saved"),
  });
  expect(result).toBe("saved");
  expect(written).toHaveBeenCalledWith(Uint8Array.of(255, 128, 0));
});

test("long texts and several runs of bytes cross whole", () => {
  const long = 'a "quoted"\nline, año 😀 '.repeat(500);
  const message = [Uint8Array.of(1), long, { empty: new Uint8Array(), long }];
  expect(decode(encode(message))).toEqual(message);
});

test("an open document is opened again, once, after the system ends the page", async () => {
  const openPdf = jest.fn(() => ({ pageCount: 2, show: (page) => page }));
  const { open, losePage, loadPage } = startReadyPhone({ openPdf });
  const controller = new AbortController();
  const pdf = await open("openPdf", null, controller.signal);
  losePage();
  loadPage();
  expect(await Promise.all([pdf.show(1), pdf.show(2)])).toEqual([1, 2]);
  expect(openPdf).toHaveBeenCalledTimes(2);

  controller.abort();
  await expect(pdf.show(1)).rejects.toMatchObject({ code: "cancelled" });
});

test("a task's error keeps its type, and the app's own comes back as it was", async () => {
  const { run } = startReadyPhone({
    refuse: () => Promise.reject(new WorkbenchError("noSuchPage", { page: 4 })),
    callBack: (callback) => callback(),
  });
  const error = await run("refuse").catch((error) => error);
  expect(error).toBeInstanceOf(WorkbenchError);
  expect(error).toMatchObject({ code: "noSuchPage", details: { page: 4 } });

  const own = new RangeError("The drive is full");
  await expect(run("callBack", () => Promise.reject(own))).rejects.toBe(own);
});

test("aborting ends that task's worker and no other", async () => {
  const { run, workers } = startReadyPhone({
    hang,
    callBack: (callback) => callback(),
  });
  const controller = new AbortController();
  const other = run("callBack", async () => {
    const doomed = run(
      "hang",
      { onStart: () => controller.abort() },
      controller.signal,
    );
    await expect(doomed).rejects.toMatchObject({ code: "cancelled" });
    return "survived";
  });
  await expect(other).resolves.toBe("survived");
  expect(workers.size).toBe(1);
});

test("a worker is used again, and ended once it has been idle", async () => {
  const { run, workers } = startReadyPhone({ echo: (input) => input });
  await run("echo", 1);
  await run("echo", 2);
  expect([...workers.keys()]).toEqual([1]);
  jest.advanceTimersByTime(IDLE_LIFE_MS);
  expect(workers.size).toBe(0);
});

test("work waits for the page, and fails if the system ends the page", async () => {
  const { run, loadPage, losePage } = startPhone({
    hang,
    echo: (input) => input,
  });
  const early = run("hang", { onStart: losePage });
  await jest.advanceTimersByTimeAsync(0);
  loadPage();
  await expect(early).rejects.toMatchObject({ code: "crashed" });

  const later = run("echo", "again");
  loadPage();
  await expect(later).resolves.toBe("again");
});
