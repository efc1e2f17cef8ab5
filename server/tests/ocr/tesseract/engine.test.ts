import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import {
  findLanguages,
  languageNamed,
  readLanguageData,
} from "@/ocr/tesseract/languages";
import { temporaryFolder } from "../../harness/folders";
import { assertRefused } from "../../harness/replies";
import { startReading } from "../../support/reading";
import { drawNotice, notices } from "../../support/scripts";
import { testAnyEngine } from "../anyEngine";

const folder = temporaryFolder();
writeFileSync(
  join(folder, "grc.traineddata"),
  readLanguageData(languageNamed("ell", findLanguages()).file),
);
const reading = await startReading({ MODELS_DIR: folder });
const { post, textOf } = reading;

testAnyEngine(reading);

test("a .traineddata file in MODELS_DIR adds a language", async () => {
  const greek = await drawNotice(notices.ell);
  assert.match(await textOf(greek, { language: "grc" }), /Αγαπητοί/);
  assert.match(
    await assertRefused(
      post(greek, { language: "ita" }),
      400,
      "unknown_language",
    ),
    /grc/,
  );
});
