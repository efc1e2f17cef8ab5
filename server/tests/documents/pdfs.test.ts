import assert from "node:assert/strict";
import { test } from "node:test";
import { wordsOf } from "@right-click/common/page/contents";
import {
  degrees,
  grayscale,
  PDFName,
  setTextRenderingMode,
  TextRenderingMode,
} from "@cantoo/pdf-lib";
import sharp from "sharp";
import { loadDrawnPage } from "../support/loadDrawnPage";
import {
  buildPdf,
  placePicture,
  scannedPage,
  typedPage,
} from "../support/pdfs";
import { drawSheet, drawText, turn } from "../support/pictures";
import { produce } from "../support/programs";
import { startReading } from "../support/reading";
import { LETTER, squeeze, textOfRuns } from "../support/texts";

const { post, read, textOf } = await startReading();

const picture = await drawText(LETTER);
const jpeg = await sharp(picture).jpeg({ quality: 90 }).toBuffer();
const letter = squeeze(LETTER);

const firstPage = async (file) => (await read(file)).layout[0];
const assertNear = ([x, y], [wantedX, wantedY]) =>
  assert.ok(Math.hypot(x - wantedX, y - wantedY) < 6, `${x}, ${y}`);

/** Writes lines just where `picture` shows its own, when that is placed at 200 dpi. */
const typeOverPicture = async (page, lines) => {
  const font = await page.doc.embedFont("Helvetica");
  lines.forEach((line, index) => {
    const size =
      (12 * font.widthOfTextAtSize(LETTER[index], 12.9)) /
      font.widthOfTextAtSize(line, 12);
    page.drawText(line, { x: 11.5, y: 842 - 20.5 - index * 17.5, size, font });
  });
};

const withHiddenLayer = (lines) =>
  buildPdf(async (page) => {
    await placePicture(page, picture);
    page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
    await typeOverPicture(page, lines);
  });

/** Real text whose font claims that each character is some other one. */
const withWrongMap = (claim: (code: number) => number) =>
  buildPdf(async (page) => {
    const font = await page.doc.embedFont("Helvetica");
    page.setFont(font);
    typedPage(LETTER)(page);
    await font.embed();
    const hex = (code, digits) =>
      `<${code.toString(16).padStart(digits, "0")}>`;
    const pairs = Array.from(
      { length: 94 },
      (_, index) => `${hex(33 + index, 2)} ${hex(claim(33 + index), 4)}`,
    );
    const map = page.doc.context.stream(
      `begincmap 94 beginbfchar ${pairs.join("\n")} endbfchar endcmap`,
    );
    page.doc.context
      .lookup(font.ref)
      .set(PDFName.of("ToUnicode"), page.doc.context.register(map));
  });

test("takes real text as it is, and renders nothing", async () => {
  const lines = [
    ...LETTER,
    "SKU-4471-XQ $12.50 8% $3.10 9% HTML CSS PDF USD GBP CHF",
  ];
  const { layer, picture } = await loadDrawnPage((page) => {
    typedPage(lines)(page);
    for (const y of [100, 120, 140]) page.drawCircle({ x: 50, y, size: 2 });
    page.drawRectangle({ x: 40, y: 40, width: 500, height: 20 });
  });
  assert.equal(textOfRuns(layer.trusted), lines.join("\n"));
  assert.equal(picture, undefined);
});

test("a blank page has no text", async () => {
  assert.equal(await textOf(await buildPdf(() => undefined)), "");
});

for (const [kind, scan] of Object.entries({ JPEG: jpeg, PNG: picture }))
  test(`reads a ${kind} scan at its own resolution, with boxes in points`, async () => {
    const draw = (page) => placePicture(page, scan, { left: 100, top: 300 });
    assert.equal(
      (await loadDrawnPage(draw)).picture.raster.width,
      (await sharp(scan).metadata()).width,
    );
    const page = await firstPage(await buildPdf(draw));
    assert.equal(squeeze(wordsOf(page).map(({ text }) => text)), letter);
    assertNear(wordsOf(page)[0].box[0], [111, 310]);
  });

test("does not read the part of a scan that is painted over", async () => {
  const file = await buildPdf(async (page) => {
    await scannedPage(jpeg)(page);
    page.drawRectangle({ x: 0, y: 700, width: 595, height: 116 });
  });
  assert.equal(await textOf(file), LETTER[0]);
});

test("reads pictures of text beside real text, each word once", async () => {
  const file = await buildPdf(async (page) => {
    typedPage("Notice to all residents")(page);
    await placePicture(page, picture, { left: 48, top: 120 });
  });
  assert.equal(await textOf(file), `Notice to all residents ${letter}`);
});

test("gives each word once where real text lies on a picture of itself", async () => {
  const file = await buildPdf(async (page) => {
    await placePicture(page, picture);
    await typeOverPicture(page, LETTER);
  });
  assert.equal(await textOf(file), letter);
});

test("reads a scan whose only real text is a stamp", async () => {
  const file = await buildPdf(async (page) => {
    await placePicture(
      page,
      await drawSheet(1653, 2339, [{ input: picture, left: 100, top: 100 }]),
    );
    page.drawText("000017", { x: 500, y: 30, size: 10 });
  });
  assert.equal(await textOf(file), `${letter} 000017`);
});

test("keeps a hidden text layer that the scan bears out", async () => {
  const words = wordsOf(await firstPage(await withHiddenLayer(LETTER)));
  assert.equal(squeeze(words.map(({ text }) => text)), letter);
  assert.ok(words.every((word) => word.isFromTextLayer && word.isInvisible));
});

test("does not believe a hidden text layer that is wrong", async () => {
  const misread = LETTER.map((line) =>
    line.replaceAll("m", "rn").replaceAll("b", "h"),
  );
  for (const lines of [misread, LETTER.toReversed()])
    assert.equal(await textOf(await withHiddenLayer(lines)), letter);
});

test("does not believe wrong text that lies under the scan", async () => {
  const file = await buildPdf(async (page) => {
    await typeOverPicture(page, LETTER.toReversed());
    await placePicture(page, picture);
  });
  assert.equal(await textOf(file), letter);
});

const wrongMaps = {
  "private characters": (code) => 0xe000 + code,
  ideographs: (code) => 0x4e00 + code,
  "shifted letters": (code) => code + 3,
  "accented letters": (code) => code + 0x80,
};
for (const [kind, claim] of Object.entries(wrongMaps))
  test(`does not believe a font that maps its glyphs to ${kind}`, async () => {
    assert.equal(await textOf(await withWrongMap(claim)), letter);
  });

test("reads a misnamed ligature from the page, also in its searchable copy", async () => {
  const file = await buildPdf(async (page) => {
    await placePicture(page, await drawSheet(100, 100), { top: 700 });
    const font = await page.doc.embedFont("Helvetica");
    page.setFont(font);
    typedPage(["Please con}rm the booking", ...LETTER])(page);
    await font.embed();
    const { context } = page.doc;
    const map = "begincmap 1 beginbfchar <7D> <0040> endbfchar endcmap";
    const dict = context.lookup(font.ref);
    dict.set(
      PDFName.of("Encoding"),
      context.obj({
        BaseEncoding: "WinAnsiEncoding",
        Differences: [0x7d, "fi"],
      }),
    );
    dict.set(PDFName.of("ToUnicode"), context.register(context.stream(map)));
  });
  const wanted = `Please confirm the booking ${letter}`;
  assert.equal(await textOf(file), wanted);
  const copy = Buffer.from(
    await (await post(file, { format: "pdf" })).arrayBuffer(),
  );
  assert.equal(squeeze(produce("pdftotext IN OUT", copy).toString()), wanted);
  assert.equal(await textOf(copy), wanted);
});

test("reads text drawn as outlines beside real text", async () => {
  // Poppler's SVG output holds each glyph as a path.
  const svg = produce(
    "pdftocairo -svg IN OUT",
    await buildPdf((page) => page.drawText("Grand opening", { size: 30 })),
  ).toString();
  const paths = new Map(
    [...svg.matchAll(/id="(glyph[\d-]+)">\s*<path[^>]* d="([^"]+)"/g)].map(
      ([, id, path]) => [id, path],
    ),
  );
  const file = await buildPdf((page) => {
    typedPage("Real text")(page);
    for (const [, id, x] of svg.matchAll(/href="#(glyph[\d-]+)" x="([\d.]+)"/g))
      if (paths.has(id))
        page.drawSvgPath(paths.get(id), {
          x: 60 + Number(x),
          y: 600,
          color: grayscale(0),
        });
  });
  assert.equal(await textOf(file), "Real text Grand opening");
});

for (const hasAppearance of [true, false])
  test(`reads a form's value ${hasAppearance ? "from its" : "that has no"} appearance`, async () => {
    const file = await buildPdf((page) => {
      typedPage("Name:")(page);
      const field = page.doc.getForm().createTextField("name");
      field.setText("Zoë Marín");
      field.addToPage(page, { x: 100, y: 754, width: 200, height: 18 });
      field.setFontSize(12);
      page.doc.getForm().updateFieldAppearances();
      if (hasAppearance) return;
      field.acroField.getWidgets()[0].dict.delete(PDFName.of("AP"));
      field.needsAppearancesUpdate = () => false;
    });
    const page = await firstPage(file);
    assert.deepEqual(
      wordsOf(page).map(({ text, isFromTextLayer }) => isFromTextLayer && text),
      ["Name:", "Zoë", "Marín"],
    );
    assert.deepEqual([page.width, page.height], [595, 842]);
  });

for (const [angle, corner] of [
  [90, [770, 60]],
  [180, [535, 770]],
  [270, [72, 535]],
])
  test(`measures text and scans as /Rotate ${angle} shows them`, async () => {
    const file = await buildPdf(async (page) => {
      typedPage("Notice")(page);
      await placePicture(page, jpeg, { left: 48, top: 120 });
      page.setRotation(degrees(angle));
    });
    const { text, layout } = await read(file);
    assert.deepEqual(
      [squeeze(text), layout[0].rotation],
      [`Notice ${letter}`, 360 - angle],
    );
    assertNear(wordsOf(layout[0])[0].box[0], corner);
  });

test("turns each scanned page upright on its own", async () => {
  const scans = await Promise.all(
    [0, 90, 180].map((angle) => turn(picture, angle)),
  );
  const { text, layout } = await read(
    await buildPdf(...scans.map((scan) => scannedPage(scan))),
  );
  assert.deepEqual(
    layout.map(({ rotation }) => rotation),
    [0, 270, 180],
  );
  assert.equal(squeeze(text), squeeze([letter, letter, letter]));
});

test("reads only what the crop box shows", async () => {
  const file = await buildPdf(async (page) => {
    typedPage("Printer's marks")(page);
    await placePicture(page, jpeg, { left: 50, top: 300 });
    page.drawText("Kept", { x: 62, y: 560, size: 12 });
    page.setCropBox(40, 516, 400, 84);
  });
  const { text, layout } = await read(file);
  assert.deepEqual(
    [squeeze(text), layout[0].width],
    [`Kept ${LETTER[0]}`, 400],
  );
  assertNear(wordsOf(layout[0])[0].box[0], [22, 30]);
});

test("keeps a poster's picture within bounds", async () => {
  const { picture } = await loadDrawnPage((page) => {
    page.setSize(14_000, 10_000);
    page.drawCircle({ x: 7000, y: 5000, size: 900 });
  });
  assert.ok(picture.raster.width * picture.raster.height < 25e6);
});

test("a tiny, very sharp logo does not raise the page's resolution", async () => {
  const { picture: rendered } = await loadDrawnPage(async (page) => {
    await placePicture(page, await drawSheet(1653, 2339));
    await placePicture(page, picture, { left: 500, top: 20, dpi: 4800 });
  });
  assert.ok(rendered.raster.width < 2100);
});

test("PDFs that are read at the same time each give their own pages", async () => {
  const names = ["Amber", "Birch", "Cedar"];
  const linesOf = (name) => [..."ABCDEF"].map((part) => `${name} part ${part}`);
  const files = await Promise.all(
    names.map((name) =>
      buildPdf(...linesOf(name).map((line) => typedPage(line))),
    ),
  );
  const replies = await Promise.all(files.map((file) => read(file)));
  assert.deepEqual(
    replies.map(({ text }) => squeeze(text)),
    names.map((name) => linesOf(name).join(" ")),
  );
});
