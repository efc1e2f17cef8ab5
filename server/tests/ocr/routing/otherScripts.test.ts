import assert from "node:assert/strict";
import { test } from "node:test";
import { withOtherScripts } from "@/ocr/routing/otherScripts";
import { temporaryFolder } from "../../harness/folders";
import { assertRefused } from "../../harness/replies";
import { buildPdf, scannedPage } from "../../support/pdfs";
import { turn } from "../../support/pictures";
import { startReading } from "../../support/reading";
import { drawNotice, notices } from "../../support/scripts";
import { LETTER, shareFound, squeeze } from "../../support/texts";

const servers = {
  "PP-OCRv6": await startReading(),
  Tesseract: await startReading({ MODELS_DIR: temporaryFolder() }),
};

const assertRead = (lines: string[], text: string) =>
  assert.ok(shareFound(lines, text) >= 0.8, text);

for (const [engine, { post, textOf }] of Object.entries(servers)) {
  for (const code of ["rus", "ukr", "ell", "kor", "ara", "hin", "vie"])
    test(`${engine}: notices and reads ${code}`, async () => {
      assertRead(notices[code], await textOf(await drawNotice(notices[code])));
    });

  test(`${engine}: reads Russian on its side, with the letters that Ukrainian lacks`, async () => {
    const text = await textOf(await turn(await drawNotice(notices.rus), 90));
    assert.match(text, /Уважаемые жильцы.* Эти .*подъезде/);
  });

  test(`${engine}: reads both halves of a page in two scripts`, async () => {
    const text = await textOf(await drawNotice([...LETTER, ...notices.rus]));
    assertRead(LETTER, text);
    assertRead(notices.rus, text);
  });

  for (const code of ["heb", "tha"])
    test(`${engine}: reports ${code} as unreadable`, async () => {
      await assertRefused(
        post(await drawNotice(notices[code])),
        422,
        "unreadable_script",
      );
    });
}

for (const code of ["rus", "kor", "hin"])
  test(`reads a single line of ${code} on an English page`, async () => {
    const english = [...LETTER, ...LETTER, ...LETTER];
    const line = notices[code][1];
    const text = await servers["PP-OCRv6"].textOf(
      await drawNotice([...english, line]),
    );
    assert.ok(text.startsWith(squeeze(english)), text);
    assertRead([line], text);
  });

test("`language` overrides the guess", async () => {
  const text = await servers["PP-OCRv6"].textOf(await drawNotice(notices.ukr), {
    language: "rus",
  });
  assert.match(text, /гарячу воду/);
  assert.doesNotMatch(text, /[ієї]/);
});

test("Chinese needs the models", async () => {
  const picture = await drawNotice(notices.chi_sim);
  assert.match(await servers["PP-OCRv6"].textOf(picture), /各位住户请注意/);
  assert.match(
    await assertRefused(
      servers.Tesseract.post(picture),
      422,
      "unreadable_script",
    ),
    /Chinese/,
  );
});

test("a page in an unreadable script spares the others", async () => {
  const pages = await Promise.all([LETTER, notices.heb].map(drawNotice));
  const { text, layout } = await servers["PP-OCRv6"].read(
    await buildPdf(...pages.map((page) => scannedPage(page))),
  );
  assert.equal(squeeze(text), squeeze(LETTER));
  assert.match(layout[1].failure.message, /Hebrew/);
});

test("a page that is read well costs no further work", async () => {
  const box = [
    [0, 0],
    [200, 0],
    [200, 20],
    [0, 20],
  ];
  const reading = {
    runs: [{ words: [{ text: "Congratulations", box, confidence: 0.9 }] }],
    lines: [
      {
        spine: [
          [0, 10],
          [200, 10],
        ],
        height: 24,
      },
    ],
  };
  const workers = { run: () => assert.fail("A task was run") };
  assert.equal(
    await withOtherScripts(async () => reading)({}, {}, workers),
    reading,
  );
});
