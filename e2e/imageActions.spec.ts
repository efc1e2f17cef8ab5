import { readFile } from "node:fs/promises";
import sharp from "sharp";
import {
  describeImage,
  magick,
  outputOf,
  quarterColours,
  quarters,
} from "./support/media";
import { expect, test } from "./support/test";

const pixelsOf = (image: Uint8Array) =>
  magick("in -auto-orient -format %# info:", image).toString();

test("Rotate, Flip, Greyscale and Save to Photos", async ({ app, page }) => {
  const source = magick("in JPEG:-", quarters());
  await app.start({ "a.jpg": source });
  await expect(app.row("a.jpg").locator("img")).toHaveAttribute(
    "src",
    /^data:image/,
  );

  await app.run("a.jpg", "Rotate");
  await app.button("90° Left").click();
  const rotated = await outputOf(app, "a-rotated.jpg");
  expect(describeImage(rotated)).toBe("JPEG 200x300");
  expect(quarterColours(rotated)).toBe("green white red blue");

  await app.run("a.jpg", "Flip");
  await app.button("Top to Bottom").click();
  expect(quarterColours(await outputOf(app, "a-flipped.jpg"))).toBe(
    "blue white red green",
  );

  await app.run("a.jpg", "Greyscale");
  const grey = await outputOf(app, "a-grey.jpg");
  const [red, green, blue] = quarterColours(grey)
    .split(" ")
    .map((colour) => colour.split(",").map(Number));
  for (const [r, g, b] of [red, green, blue]) expect([g, b]).toEqual([r, r]);
  expect(green[0]).toBeGreaterThan(red[0]);
  expect(red[0]).toBeGreaterThan(blue[0]);

  const download = page.waitForEvent("download");
  await app.run("a.jpg", "Save to Photos");
  expect(await readFile(await (await download).path())).toEqual(source);
});

test("Compress Image makes a smaller copy, or says that it cannot", async ({
  app,
  page,
}) => {
  const photo = magick("-seed 1 -size 400x300 plasma: -quality 98 JPEG:-");
  const sticker = magick(
    "in -alpha set -region 200x150+0+0 -alpha transparent PNG32:-",
    photo,
  );
  const tiny = magick("in -quality 5 JPEG:-", photo);
  const flat = magick("in -transparent lime -quality 1 PNG32:-", quarters());
  const images = {
    "a.jpg": photo,
    "b.png": sticker,
    "b2.png": flat,
    "c.jpg": tiny,
  };
  await app.start(images);
  await app.run(Object.keys(images), "Compress Image");
  await expect(page.getByText(/“c.jpg” is already as small/)).toBeVisible();

  const smallPhoto = await app.readBytes("a-compressed.jpg");
  const smallSticker = await app.readBytes("b-compressed.png");
  expect(describeImage(smallPhoto)).toBe("JPEG 400x300");
  expect(smallPhoto.length).toBeLessThan(photo.length / 2);
  expect(smallSticker.length).toBeLessThan(sticker.length / 2);
  expect(quarterColours(smallSticker)).toMatch(/^clear \d/);
  expect(quarterColours(await app.readBytes("b2-compressed.png"))).toBe(
    "red clear blue white",
  );
});

test("Strip Metadata leaves the same pixels, the same way up", async ({
  app,
}) => {
  const secret = "Riverside";
  const tagged = (orientation: number) =>
    sharp(quarters())
      .withMetadata({ orientation })
      .withExifMerge({ IFD0: { ImageDescription: secret } });
  const jpeg = await tagged(6).jpeg({ progressive: true }).toBuffer();
  const images = {
    "a.jpg": Buffer.concat([jpeg, Buffer.from(secret)]),
    "b.png": await tagged(1).png().toBuffer(),
    "c.webp": await tagged(1).webp().toBuffer(),
    "d.tiff": magick(`in -set comment ${secret} TIFF:-`, quarters()),
  };
  await app.start(images);
  await app.run(Object.keys(images), "Strip Metadata");
  for (const [name, image] of Object.entries(images)) {
    const clean = await outputOf(app, name.replace(".", "-clean."));
    expect(image.includes(secret), name).toBe(true);
    expect(clean.includes(secret), name).toBe(false);
    expect(pixelsOf(clean), name).toBe(pixelsOf(image));
  }
});
