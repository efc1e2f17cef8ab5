import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { obtainModels } from "@/models/obtainModels";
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
    files: () => readdirSync(join(folder, "net/onnx")),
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
  test(`names the cause and keeps nothing after ${fault}`, async () => {
    const { files, obtain } = await setUp(answer);
    await assert.rejects(obtain(), message);
    assert.deepEqual(files(), []);
  });
}

test("names the file that MODELS_DIR lacks", async () => {
  await assert.rejects(
    obtainModels([model], { folder: temporaryFolder() }),
    /MODELS_DIR has no net\/onnx\/model\.onnx/,
  );
});
