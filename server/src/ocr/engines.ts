import { join } from "node:path";
import type { HealthReply } from "@right-click/common/api/health";
import mapValues from "lodash/mapValues.js";
import { ocrModels } from "@/models/catalogue";
import type { Engine } from "@/ocr/engine";
import { createPaddleEngine } from "@/ocr/paddle/engine";
import { withOtherScripts } from "@/ocr/routing/otherScripts";
import { withVietnamese } from "@/ocr/routing/vietnamese";
import { createTesseractEngine } from "@/ocr/tesseract/engine";

export const paddleModelsIn = (folder: string) =>
  mapValues(ocrModels, ({ name }) => join(folder, name));

/** Each engine as the server runs it, on a folder of models and .traineddata files. */
export const engines = {
  "pp-ocrv6": (folder) =>
    withOtherScripts(
      withVietnamese(createPaddleEngine(paddleModelsIn(folder)), folder),
      folder,
    ),
  tesseract: (folder) => createTesseractEngine(folder),
} satisfies Record<HealthReply["engine"], (folder: string) => Engine>;
