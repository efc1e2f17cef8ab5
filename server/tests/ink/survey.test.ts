import assert from "node:assert/strict";
import { test } from "node:test";
import { wordsIn } from "@right-click/common/page/runs";
import { rectAround } from "@/documents/rect";
import { readPicture } from "@/ink/readPicture";
import { surveyInk } from "@/ink/surveyInk";
import { rasterOf } from "../support/pictures";
import { circle, frame, path, scanOf, text } from "../support/printedPages";

const EM = 26;
/** Of DejaVu Sans Mono, in ems. */
const PITCH = 0.602;

/** A word at its place, which the engine reads as `read`, or misses if that is empty. */
const word = (printed, x, y, read = printed, attributes = "") => {
  const [left, right, top, bottom] = [
    x,
    x + PITCH * printed.length,
    y - 0.9,
    y + 0.25,
  ].map((ems) => ems * EM);
  const box = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
  return {
    part: text(printed, x, y, attributes),
    words: read ? [{ text: read, box, confidence: 1 }] : [],
  };
};

const prose = [2, 3.5].flatMap((y) =>
  ["plain", "words", "stand", "here"].map((printed, i) =>
    word(printed, 2 + 3.7 * i, y),
  ),
);

/** Runs the stage behind an engine that gives these words, and can read nothing more. */
const account = async (words, parts = []) => {
  const all = [...prose, ...words];
  const page = await rasterOf(
    await scanOf([...parts, ...all.map(({ part }) => part)], {
      font: "DejaVu Sans Mono",
      em: EM,
      tilt: 0,
    }),
  );
  const runs = all
    .filter(({ words }) => words.length > 0)
    .map(({ words }) => ({ words: structuredClone(words) }));
  const engine = async () => ({ runs, lines: [], readMore: async () => [] });
  const reading = await readPicture(
    engine,
    page,
    {},
    { run: async (_, job) => surveyInk(job) },
  );
  return { ...reading.ink, words: wordsIn(reading.runs).slice(prose.length) };
};

const inEms = (points) =>
  Object.values(rectAround(points)).map((pixels) => Math.round(pixels / EM));
const textsOf = ({ words }) => words.map(({ text }) => text);

test("finds rules, fills and pictures, and takes none for print", async () => {
  const { rules, fills, pictures, unread } = await account(
    [word("shaded", 3, 7)],
    [
      path("M2 4.6L30 4.9"),
      path("M19 6V16"),
      frame(2, 5.9, 14, 2, 'fill="#ccc"'),
      circle(25, 12, 3, "#567"),
    ],
  );
  assert.deepEqual(
    rules
      .map(({ from, to }) => inEms([from, to]))
      .filter(
        ([, top, right, bottom]) => right > 18 && (top < 6 || bottom > 15),
      ),
    [
      [2, 5, 30, 5],
      [19, 6, 19, 16],
    ],
  );
  assert.deepEqual(fills.map(inEms), [[2, 6, 16, 8]]);
  assert.deepEqual(pictures.map(inEms), [[22, 9, 28, 15]]);
  assert.deepEqual(unread, []);
});

test("reports print that cannot be read, but no specks", async () => {
  const specks = Array.from({ length: 60 }, (_, i) =>
    circle(
      2 + ((i * 7.3) % 28),
      9 + ((i * 3.1) % 8),
      0.02 + (i % 4) / 50,
      "black",
    ),
  );
  const { unread, words } = await account(
    [word("forgotten", 5, 7.2, "")],
    specks,
  );
  assert.deepEqual(unread.map(inEms), [[5, 6, 10, 8]]);
  assert.deepEqual(words, []);
});

test("marks heavy words as bold", async () => {
  const { words } = await account([
    word("heavy", 2, 6, "heavy", 'font-weight="bold"'),
    word("light", 8, 6),
  ]);
  assert.deepEqual(
    words.map(({ isBold }) => isBold),
    [true, undefined],
  );
});

test("puts back a sign that the engine dropped, and adds none", async () => {
  const reading = await account([
    word("-4.3%", 2, 6, "4.3%"),
    word("44.7", 2, 8),
    word("88.10-", 2, 10, "88.10"),
    word("-7", 2, 12),
  ]);
  assert.deepEqual(textsOf(reading), ["-4.3%", "44.7", "88.10-", "-7"]);
});

test("an ideograph does not stand in for a mark", async () => {
  const reading = await account([
    word("+", 2, 6, "十"),
    word("sum", 5, 6),
    word("-", 12, 6, "一"),
  ]);
  assert.deepEqual(textsOf(reading).sort(), ["+", "-", "sum"]);
});

test("leaves words that look like Roman numerals alone", async () => {
  const reading = await account([
    word("Il", 2, 6),
    word("Ill.", 6, 6),
    word("III", 12, 6, "II"),
  ]);
  assert.deepEqual(textsOf(reading), ["Il", "Ill.", "III"]);
});

test("an amount at odds with its column is mended or marked", async () => {
  const column = (...amounts) =>
    [["10.50"], ["7.25"], ...amounts, ["3.00"]].map(([printed, read], i) =>
      word(printed, 12 - PITCH * printed.length, 6 + 1.5 * i, read),
    );
  const verdictOn = async (amount) => {
    const { text, confidence } = (await account(column(amount))).words[2];
    return [text, confidence < 0.6];
  };
  assert.deepEqual(await verdictOn(["12.80"]), ["12.80", false]);
  assert.deepEqual(await verdictOn(["12.80", "1280"]), ["1280", true]);
  assert.deepEqual(await verdictOn(["7.281.31"]), ["7,281.31", true]);
});

test("joins an amount with its cents", async () => {
  const reading = await account([
    word("RM5", 2, 6),
    word(".00", 4.1, 6),
    word("12", 2, 8),
    word("50", 3.8, 8),
  ]);
  assert.deepEqual(textsOf(reading), ["RM5.00", "12", "50"]);
});
