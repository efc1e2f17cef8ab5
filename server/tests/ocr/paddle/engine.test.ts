import assert from "node:assert/strict";
import { test } from "node:test";
import { wordsOf } from "@right-click/common/page/contents";
import { centreOf } from "@right-click/common/page/geometry";
import meanBy from "lodash/meanBy.js";
import partition from "lodash/partition.js";
import { drawSheet, drawText, turn } from "../../support/pictures";
import { scanOf, text as textAt } from "../../support/printedPages";
import { produce } from "../../support/programs";
import { startReading } from "../../support/reading";
import { LETTER, squeeze } from "../../support/texts";
import { testAnyEngine } from "../anyEngine";
import { testInkCases } from "../inkCases";

const reading = await startReading();
const { read, textOf } = reading;
const letter = squeeze(LETTER);

testAnyEngine(reading);
testInkCases(textOf);

/** Each text at its own place, as `[text, left, top]`. */
const drawAt = async (width, height, texts, lettering) =>
  drawSheet(
    width,
    height,
    await Promise.all(
      texts.map(async ([text, left, top]) => ({
        input: await drawText(text, { margin: 0, ...lettering }),
        left,
        top,
      })),
    ),
  );

for (const degrees of [44, -44, 125])
  test(`reads a page tilted by ${degrees}°`, async () => {
    assert.equal(
      await textOf(await turn(await drawText(LETTER), degrees)),
      letter,
    );
  });

test("reads a photo taken at an angle", async () => {
  const photo = produce(
    "convert IN -virtual-pixel gray -distort Perspective 0,0,90,10,0,230,10,225,900,0,800,45,900,230,880,200 -blur 0x0.8 -quality 60 OUT.jpg",
    await drawText(LETTER),
  );
  assert.equal(await textOf(photo), letter);
});

test("reads 10 px text, alone and on a whole screen", async () => {
  const small = await drawText(LETTER, { size: 10 });
  assert.equal(await textOf(small), letter);
  const screen = await drawSheet(1920, 1080, [
    { input: small, left: 700, top: 500 },
  ]);
  assert.equal(await textOf(screen), letter);
});

test("loses and doubles no line where a dense page is cut into tiles", async () => {
  const lines = Array.from(
    { length: 150 },
    (_, i) => `Parcel ${1000 + i * 37} left the depot`,
  );
  assert.equal(
    await textOf(await drawText(lines, { size: 16 })),
    squeeze(lines),
  );
});

test("keeps digit groups, repeated digits and currency signs", async () => {
  const lines = [
    "Call 020 7946 0018 or pay to GB29 NWBK 6016 1331 9268 19",
    "Order 000000812600 costs €1,299.00 or £1,100.50 or $1,400",
  ];
  for (const font of ["DejaVu Sans", "DejaVu Sans Condensed"])
    assert.equal(await textOf(await drawText(lines, { font })), squeeze(lines));
});

test("leaves names, codes and misspellings as they are printed", async () => {
  const lines = [
    "Teh parcel for Wolfeschlegel recieved code XK7Q2.",
    "Dobrý den, děkujeme za vaši objednávku.",
  ];
  assert.equal(await textOf(await drawText(lines)), squeeze(lines));
});

test("reads a table's tight columns of short numbers row by row", async () => {
  const rows = Array.from({ length: 24 }, (_, i) => [
    11 + i * 3,
    97 - i * 2,
    40 + i,
  ]);
  const cells = rows.flatMap((row, y) =>
    row.map((number, x) => [String(number), 80 + x * 220, 60 + y * 25]),
  );
  const table = await drawAt(700, 720, cells, {
    size: 24,
    font: "DejaVu Serif Bold",
  });
  assert.equal(await textOf(table), rows.flat().join(" "));
});

test("reads a label that runs up the side of a page", async () => {
  const label = await turn(
    await drawText("Received in March", { margin: 4 }),
    270,
  );
  const page = await drawSheet(1100, 420, [
    { input: label, left: 20, top: 40 },
    { input: await drawText(LETTER), left: 120, top: 80 },
  ]);
  const text = await textOf(page);
  assert.ok(text.includes("Received in March") && text.includes(letter), text);
});

test("a word's box lies where the word is", async () => {
  const places = [
    ["North", 400, 30],
    ["West", 40, 300],
    ["South", 600, 520],
  ];
  const { layout } = await read(await drawAt(800, 600, places, { size: 30 }));
  for (const [text, left, top] of places) {
    const [x, y] = centreOf(
      wordsOf(layout[0]).find((word) => word.text === text).box,
    );
    assert.ok(
      Math.abs(x - left - 42) < 12 && Math.abs(y - top - 12) < 8,
      `${text} at ${x}, ${y}`,
    );
  }
});

test("on a poor copy, wrong words are less sure than right ones", async () => {
  const poor = produce(
    "convert IN -seed 3 -spread 2 -resize 27% -quality 35 OUT.jpg",
    await drawText([...LETTER, ...LETTER, ...LETTER], { font: "DejaVu Serif" }),
  );
  const words = wordsOf((await read(poor, { language: "eng" })).layout[0]);
  const [right, wrong] = partition(words, ({ text }) =>
    letter.split(" ").includes(text),
  );
  assert.ok(
    right.length > 20 && wrong.length > 2,
    `${right.length} right, ${wrong.length} wrong`,
  );
  assert.ok(meanBy(wrong, "confidence") < meanBy(right, "confidence") - 0.15);
});

const chinese = [
  "本公司将于下周一上午检查大楼的供暖设备",
  "请各位住户提前打开地下室的门并移走自行车",
];
const japanese = [
  "来週の月曜日にボイラーの点検を行います",
  "地下室のドアを開けておいてください",
];
const cjk = { font: "Noto Sans CJK SC" };
const unspaced = ({ text, layout }) => [
  text.replace(/\s/g, ""),
  layout[0].rotation,
];

for (const [language, lines] of Object.entries({ chinese, japanese }))
  test(`reads ${language}, upright and sideways`, async () => {
    const page = await drawText(lines, cjk);
    for (const degrees of [0, 90, 180, 270])
      assert.deepEqual(unspaced(await read(await turn(page, degrees))), [
        lines.join(""),
        (360 - degrees) % 360,
      ]);
  });

test("reads kana and ideographs among English words", async () => {
  const lines = [...LETTER, "They said ありがとう and left for 北京"];
  assert.equal(await textOf(await drawText(lines, cjk)), squeeze(lines));
});

test("keeps the stops, brackets and small kana of vertical Japanese", async () => {
  const columns = [
    "母は﹁傘を持って行きなさい﹂と言ったが︑私は忘れた︒",
    "帰りには本屋に寄って︑新しい雑誌を買うつもりだった︒",
  ];
  const glyphs = columns.flatMap((column, x) =>
    [...column].map((glyph, y) => textAt(glyph, 4 - 1.7 * x, 2 + y)),
  );
  const page = await scanOf(glyphs, {
    font: "Noto Sans CJK JP",
    em: 32,
    width: 8,
    height: 30,
  });
  assert.deepEqual(unspaced(await read(page)), [
    columns.join("").normalize("NFKC"),
    0,
  ]);
});

test("reads vertical Japanese from the right", async () => {
  const columns = [
    "来週の月曜日に設備の点検を行います",
    "地下室の扉を開けておいてください",
  ];
  const glyphs = columns.flatMap((column, x) =>
    [...column].map((glyph, y) => [glyph, 120 - x * 60, 30 + y * 34]),
  );
  assert.deepEqual(unspaced(await read(await drawAt(220, 660, glyphs, cjk))), [
    columns.join(""),
    0,
  ]);
});
