import pRetry from "p-retry";
import type { HealthReply } from "@right-click/common/api/health";
import { readDocument } from "@/documents/readDocument";
import { log } from "@/log";
import { ocrModels } from "@/models/catalogue";
import {
  explainMissing,
  type ModelSource,
  obtainModels,
} from "@/models/obtainModels";
import { whyModelsCannotRun } from "@/models/runtime";
import type { Engine } from "@/ocr/engine";
import { engines, paddleModelsIn } from "@/ocr/engines";
import samplePage from "@/startup/samplePage.png";
import type { Pool, Workers } from "@/workers/pool";

/** Changes in place, should the better engine start late. */
export type ChosenEngine = {
  name: HealthReply["engine"];
  advice?: string;
  read: Engine;
};

const models = Object.values(ocrModels);

const laterTries = {
  retries: Infinity,
  minTimeout: 2000,
  maxTimeout: 5 * 60_000,
  unref: true,
};

const onEveryThread = (
  pool: Pool,
  job: (workers: Workers) => Promise<unknown>,
) => {
  const workers = pool.share(new AbortController().signal);
  return Promise.all(Array.from({ length: pool.size }, () => job(workers)));
};

/** Reads a page, so that no request waits for a model to load. */
const warmUp = async (engine: Engine, pool: Pool) => {
  await onEveryThread(pool, (workers) =>
    readDocument(samplePage, {}, engine, workers),
  );
  return engine;
};

const startPaddle = async (source: ModelSource, pool: Pool) => {
  await obtainModels(models, source);
  // The sample page is too clean to need the careful reader.
  await onEveryThread(pool, (workers) =>
    workers.run("preloadReader", paddleModelsIn(source.folder).small_rec),
  );
  return warmUp(engines["pp-ocrv6"](source.folder), pool);
};

const switchOnceDownloaded = async (
  chosen: ChosenEngine,
  source: ModelSource,
  pool: Pool,
) => {
  await pRetry(() => obtainModels(models, source), laterTries);
  chosen.read = await startPaddle(source, pool);
  chosen.name = "pp-ocrv6";
  chosen.advice = undefined;
  log.info("the models have arrived: now reading with PP-OCRv6");
};

/** PP-OCRv6 if its models can be had and run, or else the built-in Tesseract. */
export const chooseEngine = async (
  source: ModelSource,
  pool: Pool,
): Promise<ChosenEngine> => {
  try {
    return { name: "pp-ocrv6", read: await startPaddle(source, pool) };
  } catch (error) {
    const chosen: ChosenEngine = {
      name: "tesseract",
      advice: `Reading with the built-in Tesseract, as the more accurate PP-OCRv6 could not start: ${explainMissing(models, error)}`,
      read: await warmUp(engines.tesseract(source.folder), pool),
    };
    if (source.hubUrl && !whyModelsCannotRun()) {
      switchOnceDownloaded(chosen, source, pool).catch((err: unknown) =>
        log.error({ err }, "PP-OCRv6 could not start"),
      );
    }
    return chosen;
  }
};
