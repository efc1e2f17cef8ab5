import assert from "node:assert/strict";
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

test("a full server says so, and a caller that hangs up frees its place", async () => {
  const held = await Promise.all(
    Array.from({ length: capacity.requests }, hold),
  );
  await assertBusy(await server.post("/ocr", page));
  await Promise.all(held.map(({ hangUp }) => hangUp()));
  await server.printed(/"hung up"/);
  assert.equal((await server.post("/ocr", page)).status, 200);
});

test("uploads together stay within the memory set aside for them", () => {
  const admit = createAdmission();
  const first = new AbortController();
  admit(first.signal)(capacity.uploadBytes);
  const holdForSecond = admit(new AbortController().signal);
  assert.throws(() => holdForSecond(1), { code: "busy" });
  first.abort();
  holdForSecond(capacity.uploadBytes);
});

test("SIGTERM lets a running request finish, and takes no new one", async () => {
  const running = await hold();
  const exitCode = server.stop("SIGTERM");
  await server.printed(/stopping/);
  await assert.rejects(fetch(`${server.url}/health`));
  assert.equal((await (await running.finish()).json()).text, ticket(0));
  assert.equal(await exitCode, 0);
});
