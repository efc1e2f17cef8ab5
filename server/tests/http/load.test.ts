import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { after, test } from "node:test";
import { capacity, createAdmission } from "@/http/admission";
import { temporaryFolder } from "../harness/folders";
import { holdUpload } from "../harness/openRequest";
import { assertRefused } from "../harness/replies";
import { startServer } from "../harness/startServer";
import { drawText } from "../support/pictures";

const TMPDIR = temporaryFolder();
// With CI set, ONNX Runtime would leave out its telemetry's files by itself.
const server = await startServer({ WORKERS: "2", TMPDIR, CI: undefined });
after(() => server.stop());

const ticket = (number: number) => `Ticket number ${1000 + number}`;
const page = await drawText(ticket(0));
const hold = () => holdUpload(`${server.url}/ocr`, page);

const assertBusy = (reply: Response) => {
  assert.ok(Number(reply.headers.get("retry-after")) > 0);
  return assertRefused(reply, 503, "busy");
};

test("each of 50 clients gets its own text, or is told when to retry", async () => {
  const pages = await Promise.all(
    Array.from({ length: 50 }, (_, number) => drawText(ticket(number))),
  );
  const replies = await Promise.all(
    pages.map((file) => server.post("/ocr", file)),
  );
  assert.ok(replies.filter(({ ok }) => ok).length >= capacity.requests);
  for (const [number, reply] of replies.entries()) {
    if (reply.ok) assert.equal((await reply.json()).text, ticket(number));
    else await assertBusy(reply);
  }
  assert.deepEqual(readdirSync(TMPDIR), []);
});

test("uploads that are still arriving keep nobody out", async () => {
  const held = await Promise.all(
    Array.from({ length: capacity.requests + 1 }, hold),
  );
  assert.equal((await server.post("/ocr", page)).status, 200);
  await Promise.all(held.map(({ hangUp }) => hangUp()));
  await server.printed(/"hung up"/);
});

test("a full server says so, and a request that ends frees its place", () => {
  const admit = createAdmission();
  const latecomer = admit(new AbortController().signal);
  const running = Array.from(
    { length: capacity.requests },
    () => new AbortController(),
  );
  for (const { signal } of running) admit(signal).takePlace();
  assert.throws(() => admit(new AbortController().signal), { code: "busy" });
  assert.throws(latecomer.takePlace, { code: "busy" });
  running[0].abort();
  assert.doesNotThrow(latecomer.takePlace);
});

test("uploads together stay within the memory set aside for them", () => {
  const admit = createAdmission();
  const first = new AbortController();
  admit(first.signal).holdBytes(capacity.uploadBytes);
  const holdForSecond = admit(new AbortController().signal).holdBytes;
  assert.throws(() => holdForSecond(1), { code: "busy" });
  first.abort();
  holdForSecond(capacity.uploadBytes);
});

test("after a crash in native code, it serves again on the same port", async () => {
  const child = execFileSync("pgrep", ["-P", String(server.pid)]);
  process.kill(Number(child), "SIGSEGV");
  await server.printed(/crashed \(SIGSEGV\)[^]*Ready at/);
  assert.equal(
    (await (await server.post("/ocr", page)).json()).text,
    ticket(0),
  );
});

test("SIGTERM lets a running request finish, and takes no new one", async () => {
  const running = await hold();
  const exitCode = server.stop("SIGTERM");
  await server.printed(/stopping/);
  await assert.rejects(fetch(`${server.url}/health`));
  assert.equal((await (await running.finish()).json()).text, ticket(0));
  assert.equal(await exitCode, 0);
});
