import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { test } from "node:test";
import { PDFDocument } from "@cantoo/pdf-lib";
import { linesOf } from "@right-click/common/page/contents";
import { centreOf, distance } from "@right-click/common/page/geometry";
import sharp from "sharp";
import { temporaryFolder } from "../harness/folders";
import { assertRefused } from "../harness/replies";
import { buildPdf, scannedPage, typedPage } from "../support/pdfs";
import { drawLetter, photograph, SHEET } from "../support/photos";
import { drawText, turn } from "../support/pictures";
import { produce } from "../support/programs";
import { startReading } from "../support/reading";
import { LETTER, squeeze } from "../support/texts";

const { post, read } = await startReading({ WORKERS: "2" });
const letter = await drawLetter();
const TEXT = squeeze([...LETTER, ...LETTER, ...LETTER]);

const clean = async (file, fields = {}) => {
  const reply = await read(file, { clean: "auto", ...fields });
  const pdf = Buffer.from(reply.cleaned.pdf, "base64");
  return { ...reply, pdf };
};
const poppler = (program: string, input, ...options: string[]) =>
  execFileSync(program, options, { input, maxBuffer: 1e8 });
const render = (pdf) =>
  poppler(
    "pdftoppm",
    pdf,
    "-png",
    "-l",
    "1",
    "-scale-to",
    `${SHEET.height}`,
    "-",
  );
const textIn = (pdf, password = "") =>
  squeeze(String(poppler("pdftotext", pdf, "-upw", password, "-", "-")));
const codingsIn = (pdf) =>
  String(poppler("pdfimages", pdf, "-list", "-")).match(
    /ccitt|jpeg|(?<= 2 +)image/g,
  );
const pictureIn = (pdf) => {
  const prefix = join(temporaryFolder(), "picture");
  poppler("pdfimages", pdf, "-png", "-", prefix);
  return `${prefix}-000.png`;
};
const sizeOf = ({ width, height }) => [width, height].map(Math.round);

/** The red, green and blue of a part of a picture. */
const statsOf = async (picture, [left, top, width, height]) => {
  const part = await sharp(picture)
    .extract({ left, top, width, height })
    .toBuffer();
  return (await sharp(part).stats()).channels;
};
const spreadOf = (values) => Math.max(...values) - Math.min(...values);

for (const [scene, photo] of Object.entries({
  "on a dark desk": () => photograph(letter),
  "on a light ground, under a thumb": () =>
    photograph(letter, {
      ground: "#b8b8b8",
      over: "-fill #c08868 -draw circle\t110,1000,170,1000 ",
    }),
  "on its side and running out of the photo": async () =>
    turn(
      await sharp(photograph(letter))
        .extract({ left: 0, top: 0, width: 1300, height: 1690 })
        .toBuffer(),
      90,
    ),
}))
  test(`a bent page ${scene} comes out flat, white and small`, async () => {
    const { pdf, layout } = await clean(await photo());
    assert.deepEqual(layout.map(sizeOf), [[595, 842]]);
    assert.deepEqual(codingsIn(pdf), ["ccitt"]);
    assert.equal(textIn(pdf), TEXT);
    const picture = render(pdf);
    const [blank] = await statsOf(picture, [0, 750, 835, 430]);
    assert.ok(blank.min > 250, "white paper");

    const seen = linesOf((await read(picture)).layout[0]);
    const laid = linesOf(layout[0]);
    assert.equal(seen.length, 12);
    assert.ok(
      spreadOf(seen.map(({ box }) => box[0][0])) < 10,
      "upright margin",
    );
    seen.forEach(({ words }, row) => {
      assert.ok(spreadOf(words.map(({ box }) => box[3][1])) < 6, "level line");
      const [x, y] = centreOf(laid[row].words[0].box).map(
        (points) => (points * SHEET.height) / 842,
      );
      assert.ok(
        distance([x, y], centreOf(words[0].box)) < 10,
        "text on its print",
      );
    });
  });

test("a picture, a signature, highlighting and pencil survive", async () => {
  const sheet = await drawLetter(`
    <rect x="85" y="128" width="400" height="110" fill="#ff5"/>
    <linearGradient id="sky"><stop stop-color="#222"/><stop offset="1" stop-color="#bbb"/></linearGradient>
    <rect x="90" y="700" width="260" height="200" fill="url(#sky)"/>
    <path d="M480 760q40-90 60 0t60 0t60 0t60 0" fill="none" stroke="#23c" stroke-width="3"/>
    <path d="M480 1000q40-90 60 0t60 0t60 0t60 0" fill="none" stroke="#aaa" stroke-width="2"/>`);
  const { pdf } = await clean(photograph(sheet));
  assert.deepEqual(codingsIn(pdf), ["jpeg", "ccitt"]);
  const picture = render(pdf);
  const [[shade], [light], marker, pen, [pencil]] = await Promise.all(
    [
      [115, 770, 30, 60],
      [290, 770, 30, 60],
      [120, 135, 300, 16],
      [460, 690, 300, 140],
      [460, 930, 300, 140],
    ].map((part) => statsOf(picture, part)),
  );
  assert.ok(shade.mean < 90 && light.mean > 130 && light.mean < 210, "picture");
  assert.ok(marker[0].mean - marker[2].mean > 60, "highlighting");
  assert.ok(pen[2].mean - pen[0].mean > 2, "signature");
  assert.ok(pencil.min < 200, "pencil");
});

for (const [look, codings] of Object.entries({
  colour: ["jpeg"],
  grey: ["jpeg"],
  bw: ["ccitt"],
}))
  test(`clean=${look} with format=pdf gives that look`, async () => {
    const stamp = await drawText("PAID IN FULL", { ink: "red" });
    const reply = await post(stamp, { clean: look, format: "pdf" });
    const pdf = Buffer.from(await reply.arrayBuffer());
    assert.deepEqual(codingsIn(pdf), codings);
    const [red, green] = (await sharp(render(pdf)).stats()).channels;
    assert.equal(red.mean - green.mean > 5, look === "colour");
  });

test("print that is too coarse for one bit gets two, and hides no picture", async () => {
  const plain = await clean(photograph(letter, { size: 70 }));
  assert.deepEqual(codingsIn(plain.pdf), ["image"]);
  assert.ok(plain.pdf.length < 30_000);
  assert.equal(squeeze((await read(render(plain.pdf))).text), TEXT);

  const sheet = await drawLetter(
    `<rect x="300" y="750" width="240" height="200" fill="#c22"/>`,
  );
  const { pdf } = await clean(photograph(sheet, { size: 70 }));
  assert.deepEqual(codingsIn(pdf), ["jpeg", "image"]);
  const [red, green] = await statsOf(render(pdf), [380, 820, 80, 60]);
  assert.ok(red.mean - green.mean > 100);
  assert.equal(squeeze((await read(pdf)).text), TEXT);
});

test("a crease's shadow over the print is removed", async () => {
  const creased = produce(
    "convert IN ( -size 840x1188 xc:white -stroke gray72 -strokewidth 14 -draw line\t200,150,260,580 -blur 0x4 ) -compose Multiply -composite OUT.png",
    letter,
  );
  const [plain, ironed] = await Promise.all(
    [letter, creased].map(async (sheet) => {
      const { pdf } = await clean(photograph(sheet), { clean: "grey" });
      return (await statsOf(render(pdf), [190, 150, 80, 430]))[0].mean;
    }),
  );
  assert.ok(plain - ironed < 3, `${plain}, ${ironed}`);
});

test("a clean scan keeps its size and every pixel", async () => {
  const tiff = produce(
    "convert IN -threshold 50% -density 100 -units PixelsPerInch -compress Group4 OUT.tiff",
    letter,
  );
  const { pdf, layout } = await clean(tiff);
  assert.deepEqual(layout.map(sizeOf), [[605, 855]]);
  const bitsOf = (image) => sharp(image).greyscale().raw().toBuffer();
  const [before, after] = await Promise.all([tiff, pictureIn(pdf)].map(bitsOf));
  assert.ok(before.equals(after));
});

test("an open book is split at its gutter, and a wide sheet is not", async () => {
  const wide = produce("convert IN +append OUT.png", letter, letter);
  const book = produce(
    "convert IN ( -size 1680x1188 xc:white -fill gray45 -draw rectangle\t830,0,850,1188 -blur 0x14 ) -compose Multiply -composite OUT.png",
    wide,
  );
  const opened = await clean(photograph(book, { bend: 0, size: 80 }), {
    paper: "letter",
  });
  assert.deepEqual(opened.layout.map(sizeOf), [
    [612, 792],
    [612, 792],
  ]);
  assert.equal(textIn(opened.pdf), `${TEXT} ${TEXT}`);
  assert.equal((await clean(photograph(wide, { bend: 0, size: 80 }))).pages, 1);
});

test("`corners` choose the page, and a receipt keeps its shape", async () => {
  const { layout, text } = await clean(letter, {
    corners: "0,0,0.305,0,0.305,1,0,1",
  });
  assert.equal(Math.round(layout[0].width), 227);
  assert.ok(Math.abs(layout[0].height / layout[0].width - 4.6) < 0.2);
  assert.ok(text.includes("Dear") && !text.includes("building"));
});

test("a PDF keeps its typed pages and its password, and loses its old pictures", async () => {
  const photo = photograph(letter);
  const document = await PDFDocument.load(
    await buildPdf(scannedPage(photo), typedPage("Typed")),
  );
  document.encrypt({ userPassword: "secret", ownerPassword: "owner" });
  const { pdf, cleaned } = await clean(await document.save(), {
    password: "secret",
  });
  assert.deepEqual(cleaned.corners.map(Boolean), [true, false]);
  assert.equal(textIn(pdf, "secret"), `${TEXT} Typed`);
  assert.equal(
    textIn(produce("qpdf --password=owner --decrypt IN OUT.pdf", pdf)),
    `${TEXT} Typed`,
  );
  await assertRefused(post(pdf), 422, "password_required");
  assert.ok(pdf.length < photo.length / 2);
});

test("a picture with words on it and no sheet stays whole", async () => {
  const picture = produce(
    "convert -seed 1 -size 600x400 plasma:navy-sienna -fill white -font DejaVu-Sans -pointsize 40 -gravity North -annotate 0 North -gravity South -annotate 0 South -gravity West -annotate 0 West -gravity East -annotate 0 East OUT.png",
  );
  const { pdf } = await clean(picture);
  const [, green] = (await sharp(render(pdf)).stats()).channels;
  assert.ok(green.mean < 150);
});

test("a blank page and a single pixel are cleaned like any other", async () => {
  for (const size of ["600x800", "1x1"])
    assert.equal(
      (await clean(produce(`convert -size ${size} xc:gray80 OUT.png`))).pages,
      1,
    );
});

test("refuses fields that do not go together, and corners that cross", async () => {
  for (const fields of [
    { clean: "auto", format: "csv" },
    { paper: "a4" },
    { clean: "auto", corners: "0,0,1,1,1,0,0,1" },
    { clean: "auto", corners: "0,0,1,0" },
  ])
    await assertRefused(post(letter, fields), 400, "invalid_field");
});
