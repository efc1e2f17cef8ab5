import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { drawSheet, drawText, rasterOf } from "../support/pictures";
import { produce } from "../support/programs";
import { startReading } from "../support/reading";

const { read, textOf } = await startReading();

const LINE = "Invoice 4471 is due on Friday";
const picture = await drawText(LINE);
const size = await sharp(picture).metadata();
const convert = (options: string, ...inputs: Buffer[]) =>
  produce(`convert IN ${options}`, ...(inputs.length ? inputs : [picture]));

const files = {
  JPEG: () => sharp(picture).jpeg().toBuffer(),
  "progressive grey JPEG": () =>
    convert("-colorspace Gray -interlace Plane OUT.jpg"),
  "CMYK JPEG": () => sharp(picture).toColourspace("cmyk").jpeg().toBuffer(),
  "CMYK JPEG without a profile": () => convert("-colorspace CMYK OUT.jpg"),
  "JPEG with bytes after its end": async () =>
    Buffer.concat([await sharp(picture).jpeg().toBuffer(), picture]),
  "16-bit PNG": () => sharp(picture).toColourspace("rgb16").png().toBuffer(),
  "16-bit grey PNG with alpha": async () =>
    sharp(await drawText(LINE, { paper: "transparent" }))
      .toColourspace("grey16")
      .png()
      .toBuffer(),
  "palette PNG": () => sharp(picture).png({ colours: 16 }).toBuffer(),
  WebP: () => sharp(picture).webp().toBuffer(),
  AVIF: () => sharp(picture).avif({ effort: 0 }).toBuffer(),
  HEIC: () => produce("heif-enc IN -o OUT.heic", picture),
  GIF: () => sharp(picture).gif().toBuffer(),
  "24-bit BMP": () => convert("-type TrueColor BMP3:OUT"),
  "32-bit BMP": () => convert("-type TrueColorAlpha BMP:OUT"),
  "16-bit BMP": () =>
    convert("-type TrueColor -define bmp:subtype=RGB565 BMP:OUT"),
  "run-length BMP": () => convert("-type Palette -compress RLE BMP3:OUT"),
  "1-bit BMP": () => convert("-threshold 50% -type Bilevel BMP3:OUT"),
  "OS/2 BMP": () => convert("-type TrueColor BMP2:OUT"),
  "CMYK TIFF": () => convert("-colorspace CMYK OUT.tif"),
  "16-bit big-endian TIFF": () =>
    convert("-depth 16 -define tiff:endian=msb OUT.tif"),
  BigTIFF: () => convert("TIFF64:OUT"),
  "Group 4 TIFF": () => convert("-threshold 50% -compress Group4 OUT.tif"),
};

for (const [kind, make] of Object.entries(files))
  test(`reads a ${kind}, known by its content`, async () => {
    assert.equal(await textOf(await make()), LINE);
  });

test("reads each page of a TIFF, whatever its size", async () => {
  const pages = [
    picture,
    await drawText("The second sheet", { size: 48 }),
    picture,
  ];
  const file = convert("OUT.tif", ...pages);
  assert.equal((await read(file)).pages, 3);
  assert.equal(
    await textOf(file, { pages: "2-3" }),
    `The second sheet ${LINE}`,
  );
});

for (const ink of ["black", "white"])
  test(`reads ${ink} text on transparency`, async () => {
    assert.equal(
      await textOf(await drawText(LINE, { ink, paper: "transparent" })),
      LINE,
    );
  });

test("reads black and white text side by side on transparency", async () => {
  const parts = await Promise.all(
    ["black", "white"].map((ink) =>
      drawText(`Written in ${ink}`, { ink, paper: "transparent" }),
    ),
  );
  assert.equal(
    await textOf(convert("-background none -append OUT.png", ...parts)),
    "Written in black Written in white",
  );
});

const storedAs = [
  "",
  "-flop",
  "-rotate 180",
  "-flip",
  "-transpose",
  "-rotate 270",
  "-transverse",
  "-rotate 90",
];
storedAs.forEach((change, index) =>
  test(`follows EXIF orientation ${index + 1}`, async () => {
    const stored = convert(`${change} OUT.png`.trim());
    const { text, layout } = await read(
      await sharp(stored)
        .withMetadata({ orientation: index + 1 })
        .jpeg()
        .toBuffer(),
    );
    assert.deepEqual(
      [text, layout[0].width, layout[0].rotation],
      [LINE, size.width, 0],
    );
  }),
);

for (const output of [
  "-threshold 60% -compress Fax OUT.tif",
  "OUT.png",
  "OUT.jpg",
  "BMP3:OUT",
])
  test(`makes pixels square: ${output}`, async () => {
    const file = convert(
      `-resize 200%x100% -units PixelsPerInch -density 200x100 ${output}`,
    );
    const { text, layout } = await read(file);
    assert.equal(text, LINE);
    assert.ok(Math.abs(layout[0].height - 2 * size.height) <= 3);
  });

test("gives one channel for a grey picture", async () => {
  assert.equal(
    (await rasterOf(convert("-colorspace Gray OUT.jpg"))).channels,
    1,
  );
});

test("shrinks a huge page, and gives boxes in its own pixels", async () => {
  const input = await drawText(LINE, { size: 120 });
  const file = await sharp(
    await drawSheet(6000, 6000, [{ input, left: 3000, top: 5000 }]),
  )
    .jpeg()
    .toBuffer();
  assert.ok((await rasterOf(file)).width < 5000);
  const { text, layout } = await read(file);
  const [left, top] = layout[0].blocks[0].box[0];
  assert.equal(text, LINE);
  assert.ok(
    Math.abs(left - 3120) < 60 && Math.abs(top - 5120) < 60,
    `${left}, ${top}`,
  );
});

test("never shrinks a long screenshot", async () => {
  const { width, height } = await rasterOf(await drawSheet(1200, 30_000));
  assert.deepEqual([width, height], [1200, 30_000]);
});
