import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";

import { toSearchablePdf } from "../../src/export/searchablePdf";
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
  "a JPEG with EXIF orientation %d keeps its bytes and stands as it is shown",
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
    expect(Buffer.from(pdf).includes(bytes)).toBe(true);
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
