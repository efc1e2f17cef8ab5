import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import range from "lodash/range.js";
import sharp from "sharp";
import {
  findLanguages,
  languageNamed,
  readLanguageData,
} from "@/ocr/tesseract/languages";
import { mendWords } from "@/ocr/tesseract/mendWords";
import { joinSplitNumbers } from "@/ocr/tesseract/read/splitNumbers";
import { DOUBTFUL } from "@/ocr/wellRead";
import { compare, errorsOf } from "../../../../scripts/accuracy/score";
import { temporaryFolder } from "../../harness/folders";
import { assertRefused } from "../../harness/replies";
import { drawSheet, drawText } from "../../support/pictures";
import { startReading } from "../../support/reading";
import { drawNotice, notices } from "../../support/scripts";
import { testAnyEngine } from "../anyEngine";
import { testInkCases } from "../inkCases";

const folder = temporaryFolder();
writeFileSync(
  join(folder, "grc.traineddata"),
  readLanguageData(languageNamed("ell", findLanguages()).file),
);
const reading = await startReading({ MODELS_DIR: folder });
const { post, textOf } = reading;

testAnyEngine(reading);
testInkCases(reading.textOf, [
  "entries with dot leaders",
  "one letter a box",
  "check boxes",
  "rupees",
  "a table turned under upright text",
]);

test("reads every cell of a ruled table in small type on a large page", async () => {
  const cells = range(120).map((index) =>
    ((index * 7919) / 100 + 1000).toFixed(2),
  );
  const shapes = cells.map((text, index) => {
    const [x, y] = [50 + 104 * (index % 8), 50 + 29 * Math.floor(index / 8)];
    return `<rect x="${x}" y="${y}" width="104" height="29" fill="none" stroke="black" stroke-width="0.7"/><text x="${x + 5}" y="${y + 20}">${text}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="3300" height="3300" font-family="Liberation Sans" font-size="16">${shapes.join("")}</svg>`;
  const page = await sharp(Buffer.from(svg))
    .flatten({ background: "white" })
    .png()
    .toBuffer();
  assert.deepEqual((await textOf(page)).split(" "), cells);
});

for (const [printed, pieces, expected] of [
  ["6724.10", ["6724", "10"], ["6724.10"]],
  ["6724,50", ["6724", "50"], ["6724,50"]],
  ["6724.50", ["6724.", "50"], ["6724.50"]],
  ["6724. 50", ["6724.", "50"], ["6724.", "50"]],
  ["672.4 50", ["672.4", "50"], ["672.4", "50"]],
  ["6724 50", ["6724", "50"], ["6724", "50"]],
])
  test(`"${printed}" read in two pieces gives ${expected.length}`, async () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="48" font-family="Liberation Sans" font-size="38"><text x="200" y="38" text-anchor="end">${printed}</text></svg>`;
    const data = await sharp(Buffer.from(svg))
      .flatten({ background: "white" })
      .greyscale()
      .raw()
      .toBuffer();
    const words = pieces.map((text, index) => ({ text, from: 0.66 * index }));
    assert.deepEqual(
      joinSplitNumbers(words, { data, width: 240, height: 48 }).map(
        ({ text }) => text,
      ),
      expected,
    );
  });

test("reads Japanese in columns, from the right", async () => {
  const columns = notices.jpn.map((line) =>
    line.replace(/[、。]/g, "").replace("ー", ""),
  );
  const pictures = await Promise.all(
    columns.flatMap((column, across) =>
      [...column].map(async (letter, down) => ({
        input: await drawText(letter, {
          font: "Noto Sans CJK JP",
          size: 30,
          margin: 0,
          paper: "transparent",
        }),
        left: 200 - 56 * across,
        top: 40 + 33 * down,
      })),
    ),
  );
  const text = await textOf(await drawSheet(300, 1000, pictures));
  assert.ok(errorsOf([compare(columns.join(""), text)]).characters < 10, text);
});

test("mends an unsure slip and marks it, but leaves a sure one and a code", () => {
  const words = [
    ["beeause", 0.7],
    ["beeause", 0.95],
    ["T0T4L", 0.4],
  ].map(([text, confidence]) => ({ text, confidence }));
  assert.deepEqual(mendWords([{ words }])[0].words, [
    { text: "because", confidence: DOUBTFUL },
    ...words.slice(1),
  ]);
});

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
