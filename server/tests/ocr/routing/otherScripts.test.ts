import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { spellsLatinText } from "@/ocr/latinText";
import { withAccents } from "@/ocr/routing/accents";
import { withOtherScripts } from "@/ocr/routing/otherScripts";
import { findLanguages } from "@/ocr/tesseract/languages";
import { compare, errorsOf } from "../../../../scripts/accuracy/score";
import { temporaryFolder } from "../../harness/folders";
import { assertRefused } from "../../harness/replies";
import { buildPdf, scannedPage } from "../../support/pdfs";
import { drawText, turn } from "../../support/pictures";
import { startReading } from "../../support/reading";
import { drawNotice, notices } from "../../support/scripts";
import { LETTER, shareFound, squeeze } from "../../support/texts";

const servers = {
  "PP-OCRv6": await startReading(),
  Tesseract: await startReading({ MODELS_DIR: temporaryFolder() }),
};

const accented = {
  tur: [
    "Sayın sakinler, ısıtma kazanı salı sabahı onarılacak.",
    "Bodrum kapısını açık bırakmanızı rica ediyoruz.",
    "İLGİNİZ İÇİN TEŞEKKÜRLER",
  ],
  ces: [
    "Vážení nájemníci, v pondělí opravíme vodovodní síť.",
    "Buďte doma a zajistěte přístup ke všem měřičům.",
  ],
  ron: [
    "Stimați locatari, marți dimineață reparăm țevile.",
    "Vă rugăm să lăsați ușa pivniței deschisă până la prânz.",
  ],
  slk: [
    "Vážení obyvatelia, v nedeľu opravíme vodovodnú sieť.",
    "Kľúče môžete nechať u správcu vedľa kotolne.",
  ],
  hun: [
    "Tisztelt lakók, hétfő délelőtt szünetel a fűtés.",
    "A műszaki ellenőrzés idejére hagyják nyitva a pincét.",
  ],
};

const PASSPORT = [
  "P<UTOEXAMPLE<<JANE<<<<<<<<<<<<<<<<<<<<<<<<<<",
  "L334455667UTO7408122F3204159<<<<<<<<<<<<<<08",
];

/** Both engines hand these to the same code, so the second tries only a few. */
const scriptsTried = {
  "PP-OCRv6": ["rus", "ukr", "ell", "kor", "ara", "hin", "vie", "heb"],
  Tesseract: ["ara", "vie"],
};

const assertRead = (lines: string[], text: string) =>
  assert.ok(shareFound(lines, text) >= 0.8, text);

for (const [engine, { post, textOf }] of Object.entries(servers)) {
  for (const code of scriptsTried[engine])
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

  for (const code of ["tha", "chi_sim", "jpn"])
    test(`${engine}: notices and reads ${code}, and adds no spaces`, async () => {
      const [truth, text] = [
        notices[code].join("\n"),
        await textOf(await drawNotice(notices[code])),
      ];
      assert.ok(errorsOf([compare(truth, text)]).words < 8, text);
      assert.ok(text.split(" ").length <= 6, text);
    });

  for (const [code, lines] of Object.entries(accented))
    test(`${engine}: keeps the accents of ${code}`, async () => {
      const fields =
        engine === "Tesseract" && code === "slk" ? { language: code } : {};
      assert.equal(
        await textOf(await drawNotice(lines), fields),
        squeeze(lines),
      );
    });

  test(`${engine}: reads Latin words and addresses in Russian lines`, async () => {
    const lines = [
      "Для печати нужен кабель USB и программа Word.",
      "Заявки принимаются по адресу office@example.net весь день.",
      "Пароль от сети Wi-Fi написан на двери кабинета.",
    ];
    assert.equal(await textOf(await drawNotice(lines)), squeeze(lines));
  });

  test(`${engine}: returns a passport's lines`, async () => {
    const text = await textOf(
      await drawText(PASSPORT, { font: "DejaVu Sans Mono" }),
    );
    assert.match(text, /EXAMPLE<+JANE<{20,} .*7408122F3204159<{10}/);
  });

  test(`${engine}: returns what it can of joined handwriting`, async () => {
    const written = await drawText(LETTER, {
      font: "Dancing Script",
      size: 40,
    });
    const text = await textOf(
      await sharp(await turn(written, -2))
        .blur(1.5)
        .toBuffer(),
    );
    assert.ok(shareFound(LETTER, text) >= 0.25, text);
  });

  test(`${engine}: reports Tamil as unreadable`, async () => {
    await assertRefused(
      post(await drawNotice(notices.tam)),
      422,
      "unreadable_script",
    );
  });
}

test("tells misread handwriting and passport lines from another script's junk", () => {
  const spells = (text) => spellsLatinText(text.split(" "));
  assert.ok(spells("Deor tenamt, tine boiler wi)l be sewiced on Monday"));
  assert.ok(spells("P<UTOEXAMPLE <JANE<K<KLK<KLL"));
  assert.ok(!spells("hobmdgds baby Lodydomgds. gob d3060bm mGdsamb"));
});

test("reads Russian in italics, which pass for Latin", async () => {
  const picture = await drawText(notices.rus, {
    font: "Liberation Serif Italic",
  });
  assertRead(notices.rus, await servers["PP-OCRv6"].textOf(picture));
});

test("keeps the accents of names in English text", async () => {
  const lines = [
    "The boiler will be serviced by Emőke Tűri on Monday.",
    "Please give the cellar key to Barış Yıldırım before noon.",
    "In any other matter, ask for Luděk Šťastný at the door.",
  ];
  assert.equal(
    await servers["PP-OCRv6"].textOf(await drawNotice(lines)),
    squeeze(lines),
  );
});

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

test("a page in an unreadable script spares the others", async () => {
  const pages = await Promise.all([LETTER, notices.tam].map(drawNotice));
  const { text, layout } = await servers["PP-OCRv6"].read(
    await buildPdf(...pages.map((page) => scannedPage(page))),
  );
  assert.equal(squeeze(text), squeeze(LETTER));
  assert.match(layout[1].failure.message, /Tamil|unknown script/);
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
  const languages = findLanguages();
  const workers = { run: () => assert.fail("A task was run") };
  assert.equal(
    await withOtherScripts(
      withAccents(async () => reading, languages),
      ["Latin"],
      languages,
    )({}, {}, workers),
    reading,
  );
});
