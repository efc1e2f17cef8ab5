import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { explainMissing, obtainModels } from "@/models/obtainModels";
import { temporaryFolder } from "../harness/folders";
import { startHub } from "../harness/hub";

const weights = "weights";
const sha256 = createHash("sha256").update(weights).digest("hex");
const model = {
  owner: "maker",
  name: "net",
  revision: "abc123",
  files: [{ path: "onnx/model.onnx", bytes: weights.length, sha256 }],
};

const setUp = async (answer) => {
  const hub = await startHub(answer);
  const folder = temporaryFolder();
  return {
    hub,
    target: join(folder, "net/onnx/model.onnx"),
    obtain: () => obtainModels([model], { folder, hubUrl: hub.url }),
  };
};

test("downloads the pinned revision once, through the hub's redirect", async () => {
  const { hub, target, obtain } = await setUp(({ url }, response) =>
    url === "/cdn"
      ? response.end(weights)
      : response.writeHead(302, { location: "/cdn" }).end(),
  );
  await obtain();
  await obtain();
  assert.equal(readFileSync(target, "utf8"), weights);
  assert.deepEqual(hub.asked, [
    "/maker/net/resolve/abc123/onnx/model.onnx",
    "/cdn",
  ]);
});

test("replaces a cached file that has been damaged", async () => {
  const { target, obtain } = await setUp((_, response) =>
    response.end(weights),
  );
  await obtain();
  writeFileSync(target, "damaged");
  await obtain();
  assert.equal(readFileSync(target, "utf8"), weights);
});

test("goes on from where each broken connection stopped", async () => {
  const starts = [];
  const { target, obtain } = await setUp(({ headers }, response) => {
    const start = Number(/\d+/.exec(headers.range) ?? 0);
    starts.push(start);
    response.statusCode = start > 0 ? 206 : 200;
    response.write(weights[start], () =>
      setTimeout(() => response.destroy(), 30),
    );
  });
  await obtain();
  assert.equal(readFileSync(target, "utf8"), weights);
  assert.deepEqual(starts, [0, 1, 2, 3, 4, 5, 6]);
});

test("outlasts a 503, and a mirror that ignores ranges", async () => {
  const answers = [
    (response) => response.write("wei", () => response.destroy()),
    (response) => response.writeHead(503).end(),
    (response) => response.end(weights),
  ];
  const { target, obtain } = await setUp((_, response) =>
    answers.shift()(response),
  );
  await obtain();
  assert.equal(readFileSync(target, "utf8"), weights);
});

test("two servers that share a cache both get the model", async () => {
  const { target, obtain } = await setUp((_, response) =>
    response.end(weights),
  );
  await Promise.all([obtain(), obtain()]);
  assert.equal(readFileSync(target, "utf8"), weights);
});

test("on an Intel Mac, downloads nothing and does not blame the hub", async (t) => {
  const { hub, obtain } = await setUp((_, response) => response.end(weights));
  const { platform, arch } = process;
  const pretend = (platform, arch) =>
    Object.defineProperties(process, {
      platform: { value: platform },
      arch: { value: arch },
    });
  pretend("darwin", "x64");
  t.after(() => pretend(platform, arch));
  const advice = await obtain().catch((error) =>
    explainMissing([model], error),
  );
  assert.match(advice, /Intel Mac/);
  assert.doesNotMatch(advice, /huggingface|MODELS_DIR/);
  assert.deepEqual(hub.asked, []);
});

const faults = {
  "a wrong hash": [(_, response) => response.end("tampered"), /SHA-256/],
  "a refusal": [(_, response) => response.writeHead(403).end(), /answered 403/],
  "a broken connection": [
    (_, response) => response.write("wei", () => response.destroy()),
    /could not be reached/,
  ],
  silence: [() => undefined, /could not be reached/],
};

for (const [fault, [answer, message]] of Object.entries(faults)) {
  test(`names the cause and leaves no model after ${fault}`, async () => {
    const { target, obtain } = await setUp(answer);
    await assert.rejects(obtain(), message);
    assert.equal(existsSync(target), false);
  });
}

test("names the file that MODELS_DIR lacks", async () => {
  await assert.rejects(
    obtainModels([model], { folder: temporaryFolder() }),
    /MODELS_DIR has no net\/onnx\/model\.onnx/,
  );
});
