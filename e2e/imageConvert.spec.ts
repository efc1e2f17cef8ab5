import sharp from "sharp";
import {
  describeImage,
  magick,
  outputOf,
  pdfPicture,
  quarterColours,
  quarters,
  runOn,
} from "./support/media";
import { expect, test } from "./support/test";

/** The same picture, as people's cameras, scanners and editors store it. */
const storedInEveryWay = async () => {
  const png = quarters();
  const turned = () => sharp(png).rotate(-90).withMetadata({ orientation: 6 });
  const wideGamut = () => sharp(png).withIccProfile("p3");
  const tiff = (options: string) =>
    magick(`in -type TrueColor ${options} TIFF:-`, png);
  const mirrored = sharp(png)
    .flip()
    .rotate(90)
    .withMetadata({ orientation: 5 });
  return {
    "avif.avif": await sharp(png).avif({ lossless: true }).toBuffer(),
    "big.tif": magick("in -type TrueColor TIFF64:-", png),
    "bmp.bmp": magick("in BMP:-", png),
    "cmyk-jpeg.jpg": magick("in -colorspace CMYK JPEG:-", png),
    "cmyk-tiff.tif": magick("in -colorspace CMYK TIFF:-", png),
    "deep.tif": tiff("-depth 16 -compress Zip -define tiff:endian=msb"),
    "float.tif": tiff(
      "-depth 32 -define quantum:format=floating-point -compress Zip",
    ),
    "gif.gif": magick("in GIF:-", png),
    "misnamed.jpg": png,
    "mirrored.jpg": await mirrored.jpeg().toBuffer(),
    "p3-heic.heic": runOn(
      await wideGamut().jpeg({ quality: 98 }).toBuffer(),
      "heif-enc in -o out",
      "out",
    ),
    "p3-tiff.tif": await wideGamut().tiff({ compression: "lzw" }).toBuffer(),
    "planar.tif": tiff("-depth 8 -interlace plane"),
    "turned-jpeg.jpg": await turned().jpeg().toBuffer(),
    "turned-tiff.tif": await turned().tiff().toBuffer(),
    "turned-webp.webp": await turned().webp({ lossless: true }).toBuffer(),
  };
};

test("every kind of image is read upright and in its true colours", async ({
  app,
  page,
}) => {
  const images = await storedInEveryWay();
  const names = Object.keys(images);
  await page.setViewportSize({ width: 390, height: 1600 });
  await app.start({ "a.png": "not an image", ...images });
  await app.run(["a.png", ...names], "Convert Image");
  await app.button("Convert 17 Images").click();
  await expect(page.getByRole("alert")).toContainText(
    /Saved 16 .*Skipped 1 file:\s+“a.png” is damaged/s,
  );
  await expect(app.button("Retry")).toBeHidden();

  for (const name of names) {
    const converted = await app.readBytes(name.replace(/\.\w+$/, ".png"));
    expect.soft(describeImage(converted), name).toBe("PNG 300x200");
    expect.soft(quarterColours(converted), name).toBe("red green blue white");
  }
  expect(await app.list()).toHaveLength(33);
});

test("TIFFs from print and photo editors keep their colours", async ({
  app,
}) => {
  const blue = magick("-size 32x32 xc:#4682b4 PNG24:-");
  const press = sharp(blue).withIccProfile("cmyk").toColourspace("cmyk");
  const tiffs = {
    cmyk: await press.tiff({ compression: "jpeg" }).toBuffer(),
    lab: magick("in -colorspace Lab -depth 16 TIFF:-", blue),
  };
  await app.start({ "cmyk.tif": tiffs.cmyk, "lab.tif": tiffs.lab });
  await app.run(["cmyk.tif", "lab.tif"], "Convert Image");
  await app.button("Convert 2 Images").click();
  for (const [name, tiff] of Object.entries(tiffs)) {
    const png = await outputOf(app, `${name}.png`);
    const [ours, libvips] = await Promise.all(
      [png, tiff].map((image) => sharp(image).raw().toBuffer()),
    );
    // Without its profile, the CMYK one is 30 away.
    for (const channel of [0, 1, 2]) {
      expect(Math.abs(ours[channel] - libvips[channel]), name).toBeLessThan(15);
    }
  }
});

test("each format is written, with white where it has no transparency", async ({
  app,
  page,
}) => {
  await app.start({
    "a.png": magick("in -transparent red PNG32:-", quarters(301, 200)),
  });
  const convert = async (format: string, name: string, quality?: string) => {
    await app.run("a.png", "Convert Image");
    await page.getByRole("radio", { name: format }).click();
    if (quality) {
      await page.getByRole("textbox", { name: "Quality" }).fill(quality);
      await app.expectAccessible();
    }
    await app.button("Convert").click();
    return outputOf(app, name);
  };

  const jpeg = await convert("JPEG", "a.jpg", "63");
  expect(String(magick("in -format %m%Q info:", jpeg))).toBe("JPEG63");
  expect(quarterColours(jpeg)).toBe("white green blue white");
  for (const [format, name, corner] of [
    ["PNG", "a-2.png", "clear"],
    ["BMP", "a.bmp", "white"],
    ["TIFF", "a.tiff", "clear"],
    ["GIF", "a.gif", "clear"],
  ]) {
    const converted = await convert(format, name);
    expect(describeImage(converted)).toMatch(
      new RegExp(`^${format}3? 301x200`),
    );
    expect(quarterColours(converted)).toBe(`${corner} green blue white`);
  }
  const pdf = await convert("PDF", "a.pdf");
  expect(quarterColours(pdfPicture(pdf))).toBe("white green blue white");
});
