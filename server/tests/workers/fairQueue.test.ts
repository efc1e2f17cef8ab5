import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import { createFairQueue } from "@/workers/fairQueue";

const forever = () => new AbortController().signal;

const recorder = () => {
  const started: string[] = [];
  const job = (name: string) => async () => {
    started.push(name);
    await nextTurn();
  };
  return { started, job };
};

test("a short request does not wait behind a long one", async () => {
  const queue = createFairQueue(2);
  const { started, job } = recorder();
  const [long, short] = [queue.openLane(forever()), queue.openLane(forever())];
  const jobs = Array.from({ length: 50 }, () => long(job("long")));
  await Promise.all([...jobs, short(job("short"))]);
  assert.equal(started.indexOf("short"), 2);
});

test("a hang-up drops waiting jobs and lets the running one end", async () => {
  const caller = new AbortController();
  const lane = createFairQueue(1).openLane(caller.signal);
  const { started, job } = recorder();
  const jobs = [lane(job("running")), lane(job("waiting"))];
  caller.abort();
  const results = await Promise.allSettled([...jobs, lane(job("late"))]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ["fulfilled", "rejected", "rejected"],
  );
  assert.deepEqual(started, ["running"]);
});

test("a job that needs every slot is not starved", async () => {
  const queue = createFairQueue(3);
  const { started, job } = recorder();
  const pages = queue.openLane(forever());
  const jobs = Array.from({ length: 50 }, () => pages(job("page")));
  await Promise.all([...jobs, queue.openLane(forever())(job("cutout"), 3)]);
  assert.ok(started.indexOf("cutout") <= 4, started.join());
});

test("every job ends, and the slots in use never pass their number", async () => {
  const jobs = fc.array(
    fc.record({
      lane: fc.nat(3),
      slots: fc.integer({ min: 1, max: 3 }),
      fails: fc.boolean(),
    }),
  );
  const property = fc.asyncProperty(jobs, async (planned) => {
    const queue = createFairQueue(3);
    const lanes = Array.from({ length: 4 }, () => queue.openLane(forever()));
    let inUse = 0;
    let peak = 0;
    const results = await Promise.allSettled(
      planned.map(({ lane, slots, fails }) =>
        lanes[lane](async () => {
          peak = Math.max(peak, (inUse += slots));
          await nextTurn();
          inUse -= slots;
          if (fails) throw new Error("planned");
        }, slots),
      ),
    );
    assert.ok(peak <= 3);
    assert.deepEqual(
      results.map(({ status }) => status === "rejected"),
      planned.map(({ fails }) => fails),
    );
  });
  await fc.assert(property, { seed: 1 });
});
