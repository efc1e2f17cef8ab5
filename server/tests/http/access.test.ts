import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openRequest } from "../harness/openRequest";
import { assertRefused } from "../harness/replies";
import { startServer } from "../harness/startServer";

const open = await startServer({ WORKERS: "1" });
const guarded = await startServer({ WORKERS: "1", API_TOKEN: "open-sesame" });
after(() => Promise.all([open.stop(), guarded.stop()]));

const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

const call = (server, headers, method = "GET", path = "/health") => {
  const { request, reply } = openRequest(server.url + path, method, headers);
  request.end();
  return reply;
};

test("a loopback server answers programs and its own page", async () => {
  assert.equal((await call(open, {})).status, 200);
  assert.equal((await call(open, { origin: open.url })).status, 200);
});

const outsiders = {
  "another site's page": { origin: "https://example.com" },
  "a page on another port": { origin: "http://127.0.0.1:1" },
  "a sandboxed page": { origin: "null" },
  "a rebound host name": { host: "example.com", origin: "http://example.com" },
  "a proxy that it was not told of": { "x-forwarded-for": "192.0.2.1" },
};

for (const [who, headers] of Object.entries(outsiders)) {
  test(`a loopback server refuses ${who}`, async () => {
    await assertRefused(
      call(open, headers, "POST", "/ocr"),
      403,
      "forbidden_origin",
    );
  });
}

test("with a token, every route asks for it", async () => {
  for (const [method, path] of [
    ["GET", "/health"],
    ["POST", "/ocr"],
    ["POST", "/background-removal"],
  ]) {
    await assertRefused(call(guarded, {}, method, path), 401, "unauthorized");
    await assertRefused(
      call(guarded, bearer("guess"), method, path),
      401,
      "unauthorized",
    );
  }
  const headers = { ...bearer("open-sesame"), host: "192.0.2.7:3000" };
  assert.equal((await call(guarded, headers)).status, 200);
});

test("with a token, CORS lets in pages on the caller's own machine alone", async () => {
  const allowedFor = async (origin: string) => {
    const reply = await fetch(`${guarded.url}/ocr`, {
      method: "OPTIONS",
      headers: { origin },
    });
    return reply.headers.get("access-control-allow-origin");
  };
  assert.equal(
    await allowedFor("http://localhost:8081"),
    "http://localhost:8081",
  );
  assert.equal(await allowedFor("https://localhost.example.com"), null);
});

test("right tokens are never limited, but guessing is stopped", async () => {
  const statuses = async (token: string) => {
    const calls = Array.from({ length: 30 }, () =>
      call(guarded, bearer(token)),
    );
    return new Set((await Promise.all(calls)).map(({ status }) => status));
  };
  assert.deepEqual(await statuses("open-sesame"), new Set([200]));
  assert.deepEqual(await statuses("guess"), new Set([401, 429]));
  const reply = await call(guarded, bearer("open-sesame"));
  assert.ok(Number(reply.headers.get("retry-after")) > 0);
  await assertRefused(reply, 429, "too_many_requests");
});
