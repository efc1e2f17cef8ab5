import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, test } from "node:test";
import { PDFDocument } from "@cantoo/pdf-lib";
import { ocrReplySchema } from "@right-click/common/api/ocr";
import { wordsOf } from "@right-click/common/page/contents";
import { TextWriter, ZipReader } from "@zip.js/zip.js";
import sharp from "sharp";
import { assertRefused } from "../harness/replies";
import { startServer } from "../harness/startServer";
import {
  buildPdf,
  placePicture,
  scannedPage,
  typedPage,
} from "../support/pdfs";
import { drawText, turn } from "../support/pictures";
import { LETTER, squeeze } from "../support/texts";

const server = await startServer({ WORKERS: "2" });
after(() => server.stop());

const letter = await drawText(LETTER);
const read = async (file, fields?) =>
  (await server.post("/ocr", file, fields)).json();

test("replies with the text and the number of pages, and no more", async () => {
  assert.deepEqual(await read(letter), { text: squeeze(LETTER), pages: 1 });
});

test("layout=true adds each page's size, rotation and words", async () => {
  const sideways = await turn(letter, 90);
  const [page] = ocrReplySchema.parse(
    await read(sideways, { layout: "true" }),
  ).layout;
  const { width, height } = await sharp(sideways).metadata();
  assert.deepEqual(
    [page.width, page.height, page.rotation],
    [width, height, 270],
  );
  assert.equal(squeeze(wordsOf(page).map(({ text }) => text)), squeeze(LETTER));
});

test("`pages` chooses pages, which must be there", async () => {
  const pdf = await buildPdf(...["Alpha", "Bravo", "Charlie"].map(typedPage));
  const { text, pages } = await read(pdf, { pages: "1,3" });
  assert.deepEqual([squeeze(text), pages], ["Alpha Charlie", 2]);
  await assertRefused(
    server.post("/ocr", pdf, { pages: "2-4" }),
    400,
    "page_out_of_range",
  );
});

test("`password` opens an encrypted PDF", async () => {
  const document = await PDFDocument.load(await buildPdf(typedPage("Alpha")));
  document.encrypt({ userPassword: "señal", ownerPassword: "owner" });
  const pdf = await document.save();
  await assertRefused(server.post("/ocr", pdf), 422, "password_required");
  await assertRefused(
    server.post("/ocr", pdf, { password: "no" }),
    422,
    "wrong_password",
  );
  assert.equal((await read(pdf, { password: "señal" })).text, "Alpha");
});

test("refuses an unknown language and a file of another type", async () => {
  await assertRefused(
    server.post("/ocr", letter, { language: "xyz" }),
    400,
    "unknown_language",
  );
  await assertRefused(
    server.post("/ocr", Buffer.from("Only text")),
    415,
    "unsupported_type",
  );
});

for (const [format, type] of Object.entries({
  text: "text/plain",
  markdown: "text/markdown",
  csv: "text/csv",
})) {
  test(`format=${format} returns that file`, async () => {
    const reply = await server.post("/ocr", letter, { format });
    assert.equal(reply.headers.get("content-type"), `${type}; charset=utf-8`);
    assert.ok((await reply.text()).includes(LETTER[0]));
  });
}

for (const format of ["docx", "xlsx"]) {
  test(`format=${format} returns that file`, async () => {
    const reply = await server.post("/ocr", letter, { format });
    assert.match(reply.headers.get("content-type"), /officedocument/);
    const entries = await new ZipReader(reply.body).getEntries();
    const xml = await entries
      .find(({ filename }) => /(document|sharedStrings)\.xml$/.test(filename))
      .getData(new TextWriter());
    assert.ok(xml.includes(LETTER[0]));
  });
}

test("format=docx holds the page's picture, in its colours", async () => {
  const create = {
    width: 500,
    height: 300,
    channels: 3,
    background: "red",
  } as const;
  const pdf = await buildPdf(async (page) => {
    await typedPage(LETTER)(page);
    await placePicture(page, await sharp({ create }).png().toBuffer(), {
      left: 60,
      top: 300,
    });
  });
  const reply = await server.post("/ocr", pdf, { format: "docx" });
  const jpeg = await (
    await new ZipReader(reply.body).getEntries()
  )
    .find(({ filename }) => filename.endsWith(".jpg"))
    .arrayBuffer();
  const { r, g } = (await sharp(jpeg).stats()).dominant;
  assert.ok(r > 240 && g < 16);
});

const sources = {
  "a scanned PDF": buildPdf(scannedPage(letter)),
  "a PNG": letter,
  "a JPEG stored on its side": sharp(await turn(letter, 270))
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer(),
  "an AVIF": sharp(letter).avif({ effort: 0, quality: 80 }).toBuffer(),
  "a fax TIFF": sharp(letter)
    .toColourspace("b-w")
    .tiff({ compression: "ccittfax4", bitdepth: 1, xres: 8, yres: 8 })
    .toBuffer(),
};

for (const [source, file] of Object.entries(sources)) {
  test(`format=pdf makes ${source} searchable`, async () => {
    const reply = await server.post("/ocr", await file, { format: "pdf" });
    assert.equal(reply.headers.get("content-type"), "application/pdf");
    const input = Buffer.from(await reply.arrayBuffer());
    const text = execFileSync("pdftotext", ["-", "-"], {
      input,
      encoding: "utf8",
    });
    assert.equal(squeeze(text), squeeze(LETTER));
  });
}
