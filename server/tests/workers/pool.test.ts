import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { ApiError } from "@/apiError";
import { createPool } from "@/workers/pool";
import { buildServer } from "../../../scripts/buildServer";
import { inProject } from "../../../scripts/paths";

const startPool = (options) => {
  const workerFile = inProject("server/.cache/faultyWorker.js");
  const pool = createPool({ workerFile, size: 1, ...options });
  after(pool.close);
  return (caller = new AbortController()) => pool.share(caller.signal);
};

const createLatch = () => {
  const flags = new Int32Array(new SharedArrayBuffer(8));
  const open = () => {
    Atomics.store(flags, 1, 1);
    Atomics.notify(flags, 1);
  };
  return { flags, reached: Atomics.waitAsync(flags, 0, 0).value, open };
};

before(() =>
  buildServer({
    entryPoints: ["tests/workers/faultyWorker.ts"],
    outdir: ".cache",
  }),
);

test("an ApiError keeps its class, code and message across threads", async () => {
  const error = await startPool()()
    .run("refuse")
    .catch((reason) => reason);
  assert.ok(error instanceof ApiError);
  assert.deepEqual(
    [error.code, error.status, error.message],
    ["wrong_password", 422, "That is not the password."],
  );
});

for (const fault of ["exit", "crash"]) {
  test(`a worker's ${fault} costs only the request that it served`, async () => {
    const share = startPool({ size: 2 });
    const latch = createLatch();
    const running = share().run("wait", latch.flags);
    const faulty = share().run(fault);
    const queued = share().run("identify");
    await assert.rejects(faulty);
    assert.ok(await queued);
    latch.open();
    assert.ok(await running);
  });
}

test("a hung worker is replaced, and the next request is served", async () => {
  const share = startPool({ taskTimeoutMs: 15_000 });
  const first = await share().run("identify");
  const hung = share().run("hang");
  const queued = share().run("identify");
  await assert.rejects(hung);
  assert.notEqual(await queued, first);
});

test("a hang-up drops queued tasks and keeps the worker", async () => {
  const share = startPool();
  const caller = new AbortController();
  const workers = share(caller);
  const latch = createLatch();
  const running = workers.run("wait", latch.flags);
  const queued = workers.run("exit");
  await latch.reached;
  caller.abort();
  await assert.rejects(queued, { name: "AbortError" });
  latch.open();
  assert.equal(await running, await share().run("identify"));
});

test("a swollen thread serves usual pages, and makes way for a huge one", async () => {
  const workers = startPool()();
  const identify = () => workers.run("identify");
  const first = await identify();
  await workers.run("swell");
  assert.equal(await workers.withPageRoom(identify), first);
  assert.notEqual(await workers.withAllRoom(identify), first);
});
