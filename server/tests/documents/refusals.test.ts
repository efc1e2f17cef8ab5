import assert from "node:assert/strict";
import { test } from "node:test";
import { PDFName, PDFNumber } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { assertRefused } from "../harness/replies";
import { buildPdf, scannedPage, typedPage } from "../support/pdfs";
import { drawText } from "../support/pictures";
import { produce } from "../support/programs";
import { startReading } from "../support/reading";
import { LETTER, squeeze } from "../support/texts";

const { post, read, textOf } = await startReading();

const picture = await drawText(LETTER);
const pdf = await buildPdf(
  typedPage(LETTER),
  scannedPage(picture),
  typedPage("The end"),
);

const wholeFiles = {
  JPEG: () => sharp(picture).jpeg().toBuffer(),
  PNG: () => picture,
  WebP: () => sharp(picture).webp().toBuffer(),
  GIF: () => sharp(picture).gif().toBuffer(),
  AVIF: () => sharp(picture).avif({ effort: 0 }).toBuffer(),
  HEIC: () => produce("heif-enc IN -o OUT.heic", picture),
  BMP: () => produce("convert IN BMP3:OUT", picture),
  TIFF: () => produce("convert IN OUT.tif", picture, picture, picture),
  PDF: () => pdf,
  "linearized PDF": () => produce("qpdf --linearize IN OUT", pdf),
};

for (const [kind, make] of Object.entries(wholeFiles))
  test(`refuses a ${kind} that is cut short`, async () => {
    const file = await make();
    const message = await assertRefused(
      post(file.subarray(0, file.length * 0.7)),
      422,
      "damaged_file",
    );
    assert.match(message, new RegExp(`${kind.split(" ").at(-1)}.* cut short`));
  });

test("refuses a TIFF whose directories are whole but whose pixels are cut", async () => {
  const file = await sharp(picture).tiff({ compression: "deflate" }).toBuffer();
  const directory = file.readUInt32LE(4);
  const entries = Array.from(
    { length: file.readUInt16LE(directory) },
    (_, index) => directory + 2 + 12 * index,
  );
  const offsets = entries.find((entry) => file.readUInt16LE(entry) === 273);
  const first =
    file.readUInt32LE(offsets + 4) > 1
      ? file.readUInt32LE(offsets + 8)
      : offsets + 8;
  file.writeUInt32LE(file.length - 10, first);
  assert.match(
    await assertRefused(post(file), 422, "damaged_file"),
    /TIFF.* cut short/,
  );
});

test("refuses a HEIC that ends before its picture data does", async () => {
  const file = wholeFiles.HEIC();
  const size = file.indexOf("mdat") - 4;
  file.writeUInt32BE(file.readUInt32BE(size) + 500, size);
  await assertRefused(post(file), 422, "damaged_file");
});

test("names the type of a file that it cannot read", async () => {
  const zip = Buffer.concat([Buffer.from("PK\x03\x04"), Buffer.alloc(200)]);
  assert.match(
    await assertRefused(post(zip), 415, "unsupported_type"),
    /\.zip/,
  );
  await assertRefused(
    post(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')),
    415,
    "unsupported_type",
  );
});

test("reads a PDF with lines before it, padding after it or a wrong index", async () => {
  const plain = produce("qpdf --object-streams=disable IN OUT", pdf);
  const misindexed = Buffer.from(
    plain.toString("latin1").replace(/startxref\n\d+/, "startxref\n7"),
    "latin1",
  );
  for (const file of [
    Buffer.concat([Buffer.from("Sent by mail\n"), pdf, Buffer.alloc(9000)]),
    misindexed,
  ])
    assert.equal(await textOf(file, { pages: "3" }), "The end");
});

test("tells a missing password from a wrong one", async () => {
  const locked = produce("qpdf --encrypt señal owner 256 -- IN OUT", pdf);
  await assertRefused(post(locked), 422, "password_required");
  await assertRefused(
    post(locked, { password: "senal" }),
    422,
    "wrong_password",
  );
  assert.equal(
    await textOf(locked, { password: "señal", pages: "2" }),
    squeeze(LETTER),
  );
});

test("needs no password for a PDF that opens without one", async () => {
  const restricted = produce(
    "qpdf --encrypt  owner 256 --extract=n -- IN OUT",
    pdf,
  );
  assert.equal(await textOf(restricted, { pages: "3" }), "The end");
  assert.equal(
    await textOf(restricted, { pages: "3", password: "needless" }),
    "The end",
  );
});

test("reads chosen pages once each, in the document's order", async () => {
  const { layout } = await read(pdf, { pages: "3,1,3" });
  assert.deepEqual(
    layout.map(({ number }) => number),
    [1, 3],
  );
});

test("refuses more than 2,000 pages", async () => {
  const file = await buildPdf(
    ...Array.from({ length: 2001 }, () => () => undefined),
  );
  await assertRefused(post(file), 413, "too_many_pages");
});

test("refuses more than 250 megapixels from the header alone", async () => {
  const jpeg = await sharp(picture).jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(16_000, frame + 5);
  jpeg.writeUInt16BE(16_000, frame + 7);
  const bmp = produce("convert IN BMP3:OUT", picture);
  bmp.writeInt32LE(16_000, 18);
  bmp.writeInt32LE(-16_000, 22);
  for (const file of [jpeg, bmp, await buildPdf(scannedPage(jpeg))])
    assert.match(
      await assertRefused(post(file), 413, "page_too_large"),
      /16000 × 16000/,
    );
});

test("refuses a progressive JPEG that could not be decoded within the memory limit", async () => {
  const jpeg = await sharp(picture)
    .toColourspace("srgb")
    .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
  jpeg.writeUInt16BE(15_000, frame + 5);
  jpeg.writeUInt16BE(15_000, frame + 7);
  assert.match(
    await assertRefused(post(jpeg), 413, "page_too_large"),
    /133 megapixels.*baseline/,
  );
});

test("keeps the other pages when one cannot be read", async () => {
  const oversized = async (page) => {
    const image = page.doc.context.stream("", {
      Subtype: "Image",
      ColorSpace: "DeviceGray",
      BitsPerComponent: 1,
    });
    for (const side of ["Width", "Height"])
      image.dict.set(PDFName.of(side), PDFNumber.of(20_000));
    page.node.setXObject(PDFName.of("Huge"), page.doc.context.register(image));
    page.node.addContentStream(
      page.doc.context.register(
        page.doc.context.stream("500 0 0 500 0 0 cm /Huge Do"),
      ),
    );
  };
  const { text, layout } = await read(
    await buildPdf(typedPage("Before"), oversized, typedPage("After")),
  );
  assert.equal(squeeze(text), "Before After");
  assert.deepEqual(
    layout.map(({ failure }) => failure?.code),
    [undefined, "page_too_large", undefined],
  );
});
