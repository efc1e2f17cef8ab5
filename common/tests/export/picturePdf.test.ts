import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";

import { toSearchablePdf } from "../../src/export/searchablePdf";
import { faxPagesOf } from "../../src/pictures/fax";
import { pageOf, run } from "../support/pages";
import { popplerCentre, qpdf, render } from "../support/pdfTools";

/** Four different greys, so that every turn and mirror image differs. */
const quarters = () =>
  sharp(Uint8Array.of(0, 80, 160, 240), {
    raw: { width: 2, height: 2, channels: 1 },
  }).resize(160, 80, { fit: "fill", kernel: "nearest" });

const greysOf = async (image: Buffer) => {
  const small = sharp(image)
    .autoOrient()
    .greyscale()
    .resize(2, 2, { fit: "fill", kernel: "nearest" });
  return [...(await small.raw().toBuffer())].map((grey) =>
    Math.round(grey / 80),
  );
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "a JPEG with EXIF orientation %d keeps its pixels and stands as it is shown",
  async (orientation) => {
    const bytes = await quarters()
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const [width, height] = orientation > 4 ? [80, 160] : [160, 80];
    const layout = pageOf([run("word", 20, 30, 20)], width, height);
    const pdf = await toSearchablePdf([layout], {
      pictures: [{ format: "jpeg", bytes }],
    });
    const pixels = bytes.subarray(bytes.lastIndexOf("\xff\xda", -1, "latin1"));
    expect(Buffer.from(pdf).includes(pixels)).toBe(true);
    expect(await greysOf(render(pdf))).toEqual(await greysOf(bytes));
    expect(popplerCentre(pdf, "word")).toEqual([30, 30]);
  },
);

test.each([
  ["colour", () => quarters().png()],
  ["grey", () => quarters().toColourspace("b-w").png()],
  ["16-bit", () => quarters().toColourspace("rgb16").png()],
  ["palette", () => quarters().png({ colours: 4 })],
  ["interlaced", () => quarters().png({ progressive: true })],
  ["transparent", () => quarters().ensureAlpha().png()],
])("a %s PNG looks the same", async (_, encode) => {
  const bytes = await encode().toBuffer();
  const pdf = await toSearchablePdf([pageOf([], 160, 80)], {
    pictures: [{ format: "png", bytes }],
  });
  qpdf(pdf, "--check");
  expect(await greysOf(render(pdf))).toEqual([0, 1, 2, 3]);
});

test.each([
  ["a scan has its paper's size", [2550, 3300], 300, [612, 792]],
  ["a photo is as wide as A4", [3000, 4000], 72, [595, 794]],
  [
    "a long screenshot fits PDF's limit",
    [600, 30_000],
    undefined,
    [288, 14_400],
  ],
])("%s", async (_, [width, height], dpi, expected) => {
  const bytes = await quarters().png().toBuffer();
  const pdf = await toSearchablePdf([pageOf([], width, height)], {
    pictures: [{ format: "png", bytes, dpi }],
  });
  const size = (await PDFDocument.load(pdf)).getPage(0).getSize();
  expect([size.width, size.height].map(Math.round)).toEqual(expected);
});

const pdfOf = async (picture) =>
  Buffer.from(
    await toSearchablePdf([pageOf([], 160, 80)], { pictures: [picture] }),
  );

test("a photo's place, its camera and what follows it stay out of the PDF", async () => {
  const photo = await quarters()
    .withExif({ IFD0: { Model: "Snapper" }, IFD3: { GPSMapDatum: "Home" } })
    .jpeg()
    .toBuffer();
  const bytes = Buffer.concat([photo, Buffer.from("A film")]);
  const pdf = await pdfOf({ format: "jpeg", bytes });
  for (const secret of ["Snapper", "Home", "A film"])
    expect([bytes.includes(secret), pdf.includes(secret)]).toEqual([
      true,
      false,
    ]);
});

test.each(["jpeg", "png"] as const)(
  "a Display P3 %s keeps its colours",
  async (format) => {
    const background = "#e02020";
    const bytes = await sharp({
      create: { width: 160, height: 80, channels: 3, background },
    })
      .withIccProfile("p3")
      .toFormat(format)
      .toBuffer();
    const shown = render(await pdfOf({ format, bytes }));
    const [red, green] = await sharp(shown).resize(1, 1).raw().toBuffer();
    expect(Math.abs(red - 0xe0) + Math.abs(green - 0x20)).toBeLessThan(8);
  },
);

test.each([true, false])(
  "a Group 4 TIFF keeps its data (white is zero: %s)",
  async (miniswhite) => {
    const tiff = await quarters()
      .toColourspace("b-w")
      .tiff({ compression: "ccittfax4", bitdepth: 1, miniswhite })
      .toBuffer();
    const [picture] = faxPagesOf(tiff);
    const pdf = await pdfOf(picture);
    expect(pdf.includes(Buffer.from(picture.bytes))).toBe(true);
    expect(await greysOf(render(pdf))).toEqual([0, 0, 3, 3]);
  },
);
