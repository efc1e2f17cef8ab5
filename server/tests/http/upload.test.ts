import assert from "node:assert/strict";
import { after, test } from "node:test";
import { limits } from "@right-click/common/api/limits";
import { watchPace } from "@/http/upload";
import { holdUpload, openRequest } from "../harness/openRequest";
import { assertRefused } from "../harness/replies";
import { startServer, toForm } from "../harness/startServer";
import { buildPdf, typedPage } from "../support/pdfs";

const server = await startServer({ WORKERS: "1" });
after(() => server.stop());

const pdf = await buildPdf(typedPage("A private sentence"));
const multipart = { "content-type": "multipart/form-data; boundary=b" };
const post = (body, headers?) =>
  fetch(`${server.url}/ocr`, { method: "POST", body, headers });

test("takes an upload of unstated length", async () => {
  const upload = await holdUpload(`${server.url}/ocr`, pdf);
  assert.deepEqual(await (await upload.finish()).json(), {
    text: "A private sentence",
    pages: 1,
  });
});

test("refuses a request with no file in the field `file`", async () => {
  const misnamed = new FormData();
  misnamed.set("image", new Blob([pdf]));
  for (const body of [
    undefined,
    "{}",
    new URLSearchParams("a=b"),
    new FormData(),
    misnamed,
  ]) {
    await assertRefused(post(body), 400, "missing_file");
  }
});

test("refuses an empty file, two files and a cut-short form", async () => {
  await assertRefused(server.post("/ocr", new Uint8Array()), 400, "empty_file");
  const twoFiles = toForm(pdf);
  twoFiles.append("file", new Blob([pdf]));
  await assertRefused(post(twoFiles), 400, "malformed_upload");
  const cut =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF';
  await assertRefused(post(cut, multipart), 400, "malformed_upload");
});

test("refuses a stated size past the limit before any of it arrives", async () => {
  const headers = { ...multipart, "content-length": limits.fileBytes * 2 };
  const { request, reply } = openRequest(`${server.url}/ocr`, "POST", headers);
  request.flushHeaders();
  assert.match(await assertRefused(reply, 413, "file_too_large"), /200 MB/);
  request.destroy();
});

test("refuses an unstated size as it passes the limit", async () => {
  const upload = await holdUpload(
    `${server.url}/ocr`,
    new Uint8Array(limits.fileBytes + 1),
  );
  await assertRefused(upload.finish(), 413, "file_too_large");
});

test("waits for a slow upload, until it only trickles", async () => {
  // What had arrived at the start and the end of each period.
  const counts = [0, 100, 100, 200, 200, 299];
  const socket = {
    get bytesRead() {
      return counts.shift();
    },
  };
  await assert.rejects(
    watchPace(socket, AbortSignal.timeout(10_000), { bytes: 100, ms: 1 }),
    { code: "upload_stalled" },
  );
  assert.deepEqual(counts, []);
});

test("names the field that is wrong, and passes over blank ones", async () => {
  const wrong = {
    pages: "3-1",
    rotation: "45",
    format: "odt",
    language: "../eng",
    lang: "deu",
  };
  for (const [field, value] of Object.entries(wrong)) {
    const reply = server.post("/ocr", pdf, { [field]: value });
    assert.ok(
      (await assertRefused(reply, 400, "invalid_field")).includes(`"${field}"`),
    );
  }
  assert.equal(
    (await server.post("/ocr", pdf, { pages: "", format: "" })).status,
    200,
  );
});

test("answers an unknown path in the same shape", async () => {
  await assertRefused(fetch(`${server.url}/ocr`), 404, "not_found");
});

test("logs no text, file name or password", async () => {
  const form = toForm(pdf, { password: "private-password" });
  form.set("file", new Blob([pdf]), "private-name.pdf");
  assert.equal((await post(form)).status, 200);
  await server.stop();
  assert.match(server.output(), /"path":"\/ocr","status":200/);
  assert.doesNotMatch(server.output(), /private/);
});
