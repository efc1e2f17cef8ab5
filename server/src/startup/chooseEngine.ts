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
import { withOtherScripts } from "@/ocr/tesseract/otherScripts";
import samplePage from "@/startup/samplePage.png";
import type { Pool } from "@/workers/pool";

export type ChosenEngine = {
  name: HealthReply["engine"];
  advice?: string;
  read: Engine;
};

const models = Object.values(ocrModels);

/** Reads a page on every thread, so that no request waits for a model to load. */
const warmUp = async (engine: Engine, pool: Pool) => {
  const workers = pool.share(new AbortController().signal);
  const read = () => readDocument(samplePage, {}, engine, workers);
  await Promise.all(Array.from({ length: pool.size }, read));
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
  return warmUp(
    withOtherScripts(createPaddleEngine(folders), source.folder),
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
