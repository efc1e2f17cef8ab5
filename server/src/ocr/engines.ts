import { join } from "node:path";
import type { HealthReply } from "@right-click/common/api/health";
import mapValues from "lodash/mapValues.js";
import { ocrModels } from "@/models/catalogue";
import type { Engine } from "@/ocr/engine";
import { createPaddleEngine } from "@/ocr/paddle/engine";
import { withAccents } from "@/ocr/routing/accents";
import { withOtherScripts } from "@/ocr/routing/otherScripts";
import { withVietnamese } from "@/ocr/routing/vietnamese";
import { createTesseractEngine } from "@/ocr/tesseract/engine";
import { CJK_SCRIPTS, findLanguages } from "@/ocr/tesseract/languages";

export const paddleModelsIn = (folder: string) =>
  mapValues(ocrModels, ({ name }) => join(folder, name));

/** Each engine as the server runs it, on a folder of models and .traineddata files. */
export const engines = {
  "pp-ocrv6": (folder) => {
    const languages = findLanguages(folder);
    const paddle = createPaddleEngine(paddleModelsIn(folder));
    return withOtherScripts(
      withAccents(withVietnamese(paddle, languages), languages),
      ["Latin", ...CJK_SCRIPTS],
      languages,
    );
  },
  tesseract: (folder) => {
    const languages = findLanguages(folder);
    return withOtherScripts(
      createTesseractEngine(languages),
      ["Latin"],
      languages,
    );
  },
} satisfies Record<HealthReply["engine"], (folder: string) => Engine>;
