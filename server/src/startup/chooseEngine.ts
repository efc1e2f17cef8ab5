import { join } from "node:path";
import type { HealthReply } from "@right-click/common/api/health";
import { readDocument } from "@/documents/readDocument";
import { ocrModels } from "@/models/catalogue";
import {
  explainMissing,
  type ModelSource,
  obtainModels,
} from "@/models/obtainModels";
import type { Engine } from "@/ocr/engine";
import { createPaddleEngine } from "@/ocr/paddle/engine";
import { createTesseractEngine } from "@/ocr/tesseract/engine";
import { withOtherScripts } from "@/ocr/routing/otherScripts";
import { withVietnamese } from "@/ocr/routing/vietnamese";
import samplePage from "@/startup/samplePage.png";
import type { Pool, Workers } from "@/workers/pool";

export type ChosenEngine = {
  name: HealthReply["engine"];
  advice?: string;
  read: Engine;
};

const models = Object.values(ocrModels);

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
  const folders = Object.fromEntries(
    Object.entries(ocrModels).map(([key, { name }]) => [
      key,
      join(source.folder, name),
    ]),
  ) as Record<keyof typeof ocrModels, string>;
  // The sample page is too clean to need the careful reader.
  await onEveryThread(pool, (workers) =>
    workers.run("preloadReader", folders.small_rec),
  );
  return warmUp(
    withOtherScripts(
      withVietnamese(createPaddleEngine(folders), source.folder),
      source.folder,
    ),
    pool,
  );
};

/** PP-OCRv6 if its models can be had and run, or else the built-in Tesseract. */
export const chooseEngine = async (
  source: ModelSource,
  pool: Pool,
): Promise<ChosenEngine> => {
  try {
    return { name: "pp-ocrv6", read: await startPaddle(source, pool) };
  } catch (error) {
    return {
      name: "tesseract",
      advice: `Reading with the built-in Tesseract, as the more accurate PP-OCRv6 could not start: ${explainMissing(models, error)}`,
      read: await warmUp(createTesseractEngine(source.folder), pool),
    };
  }
};
