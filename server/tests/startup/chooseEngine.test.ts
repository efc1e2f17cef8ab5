import assert from "node:assert/strict";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, test } from "node:test";
import { ocrModels } from "@/models/catalogue";
import { testModelsDir } from "../../../scripts/paths";
import { emptyHome, temporaryFolder } from "../harness/folders";
import { startHub } from "../harness/hub";
import { assertRefused } from "../harness/replies";
import { startServer } from "../harness/startServer";
import { drawText } from "../support/pictures";

const page = await drawText("The boiler is serviced on Monday");

/** Starts a server, checks that it reads, and returns it with its health. */
const startAndRead = async (env) => {
  const server = await startServer({ WORKERS: "1", ...env });
  after(() => server.stop());
  const { text } = await (await server.post("/ocr", page)).json();
  assert.equal(text, "The boiler is serviced on Monday");
  return { server, ...(await (await fetch(`${server.url}/health`)).json()) };
};

const sendModel = ({ url }, response) => {
  const [, , name, , , file] = url.split("/");
  const bytes = readFileSync(join(testModelsDir, name, file));
  // A copy made on Windows has other line ends than the hub's file.
  response.end(
    file.endsWith(".yml") ? String(bytes).replaceAll("\r", "") : bytes,
  );
};

test("downloads PP-OCRv6 at the first start, and not at the second", async () => {
  const hub = await startHub(sendModel);
  const env = { ...emptyHome(), MODELS_DIR: "", HF_ENDPOINT: hub.url };
  const first = await startAndRead(env);
  assert.equal(first.engine, "pp-ocrv6");
  assert.match(first.server.output(), /Downloading models =+ /);
  hub.asked.length = 0;
  assert.equal((await startAndRead(env)).engine, "pp-ocrv6");
  assert.deepEqual(hub.asked, []);
});

test("without the hub, reads with Tesseract and says why, until the hub is back", async () => {
  let isBack = false;
  const hub = await startHub((request, response) =>
    isBack ? sendModel(request, response) : response.writeHead(403).end(),
  );
  const env = { ...emptyHome(), MODELS_DIR: "", HF_ENDPOINT: hub.url };
  const { server, engine, advice } = await startAndRead(env);
  assert.equal(engine, "tesseract");
  assert.match(advice, /answered 403.*MODELS_DIR.*PP-OCRv6_small_rec_onnx/);
  assert.ok(server.output().includes(advice));

  const cutout = server.post("/background-removal", page);
  assert.match(
    await assertRefused(cutout, 503, "model_unavailable"),
    /MODELS_DIR.*isnet-general-onnx/,
  );

  isBack = true;
  await server.printed(/now reading with PP-OCRv6/);
  const health = await (await fetch(`${server.url}/health`)).json();
  assert.deepEqual([health.engine, health.advice], ["pp-ocrv6", undefined]);
});

test("with damaged models in MODELS_DIR, falls back and downloads nothing", async () => {
  const hub = await startHub((_, response) => response.end());
  const folder = temporaryFolder();
  for (const { name } of Object.values(ocrModels)) {
    cpSync(join(testModelsDir, name), join(folder, name), { recursive: true });
    writeFileSync(join(folder, name, "inference.onnx"), "not a model");
  }
  const { engine } = await startAndRead({
    MODELS_DIR: folder,
    HF_ENDPOINT: hub.url,
  });
  assert.equal(engine, "tesseract");
  assert.deepEqual(hub.asked, []);
});
