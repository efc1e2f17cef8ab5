import { expect } from "@playwright/test";
import sharp from "sharp";
import {
  magick,
  pdfPicture,
  quarterColours,
  quarters,
  runOn,
} from "./support/media";
import { sourceOf, test } from "./support/workbench";

const RED = [224, 32, 32];
const HALF_TURN = { edit: { type: "orient", exifOrientation: 3 } };

const heic = (picture: Uint8Array) =>
  runOn(picture, "heif-enc -q 95 -o out in", "out");

test("wide-gamut pictures keep their colours in every format", async ({
  run,
}) => {
  const red = magick(`-size 64x64 xc:rgb(${RED}) PNG24:-`);
  const inP3 = await sharp(red)
    .withIccProfile("p3")
    .jpeg({ quality: 100 })
    .toBuffer();
  // The code points of P3, sRGB's curve, BT.601 and full range take the profile's place.
  const byCodePoints = heic(inP3);
  byCodePoints.write(
    "nclx\0\x0c\0\x0d\0\x06\x80",
    byCodePoints.indexOf("colrprof") + 4,
    "latin1",
  );
  const pictures = {
    "profile.jpg": inP3,
    "profile.png": await sharp(red).withIccProfile("p3").png().toBuffer(),
    "profile.heic": heic(inP3),
    "nclx.heic": byCodePoints,
  };
  for (const [name, bytes] of Object.entries(pictures)) {
    for (const format of ["png", "jpeg", "bmp", "tiff", "gif", "pdf"]) {
      const task = format === "pdf" ? "mergePdf" : "editImage";
      const [copy] = (await run(task, { [name]: bytes }, { format })).saved;
      const shown = format === "pdf" ? pdfPicture(copy) : copy;
      const colour = magick("in -sample 1x1! -depth 8 rgb:-", shown);
      const error = Math.max(
        ...RED.map((value, at) => Math.abs(value - colour[at])),
      );
      expect.soft(error, `${name} as ${format}`).toBeLessThan(6);
    }
  }
});

test("a HEIC's primary picture is the one converted", async ({ run }) => {
  const file = runOn(
    magick("in JPEG:-", quarters()),
    "heif-enc -o out in in",
    "out",
  );
  // The second becomes the primary one, and the first is spoilt.
  file.writeUInt16BE(
    file.readUInt16BE(file.indexOf("pitm") + 8) + 1,
    file.indexOf("pitm") + 8,
  );
  file.fill(0, file.indexOf("mdat") + 4, file.indexOf("mdat") + 64);
  const { saved } = await run(
    "editImage",
    { "a.heic": file },
    { format: "png" },
  );
  expect(quarterColours(saved[0])).toBe("red green blue white");
});

test("a gradient stays smooth as a GIF", async ({ run }) => {
  const rows = (image: Uint8Array) =>
    magick("in -scale 1x256! -depth 8 rgb:-", image);
  for (const [height, colours, tolerance] of [
    [256, "red-blue", 0],
    [1024, "navy-gold", 3],
  ] as const) {
    const png = magick(
      `-size 256x${height} gradient:${colours} -strip -depth 8 PNG24:-`,
    );
    const [gif] = (await run("editImage", { "a.png": png }, { format: "gif" }))
      .saved;
    const wanted = rows(png);
    const errors = rows(gif).map((value, at) => Math.abs(value - wanted[at]));
    expect(Math.max(...errors), colours).toBeLessThanOrEqual(tolerance);
  }
});

test("a large photo stays close to its colours as a GIF", async ({ run }) => {
  const photo = magick("-seed 1 -size 100x100 plasma: -scale 1500x1500 JPEG:-");
  const [gif] = (await run("editImage", { "a.jpg": photo }, { format: "gif" }))
    .saved;
  const [wanted, got] = [photo, gif].map((image) =>
    magick("in -scale 4x4 -depth 8 rgb:-", image),
  );
  const errors = got.map((value, at) => Math.abs(value - wanted[at]));
  expect(Math.max(...errors)).toBeLessThan(6);
});

test("Icon Set and Remove Background say that they took the first frame", async ({
  run,
}) => {
  const files = { "a.gif": magick("-size 1024x1024 xc:red xc:blue GIF:-") };
  for (const [task, input] of Object.entries({
    makeIconSet: { platforms: ["windows"] },
    fillBackground: {
      cutout: sourceOf("a", quarters()),
      fill: { type: "none" },
    },
  }))
    expect((await run(task, files, input)).notes, task).toEqual(["firstFrame"]);
});

test("an animation keeps moving, or the tool says that it cannot", async ({
  run,
}) => {
  const gif = magick(
    "-delay 7 in ( in -flop -set delay 30 ) -loop 3 GIF:-",
    quarters(),
  );
  const webp = await sharp(gif, { animated: true })
    .webp({ lossless: true })
    .toBuffer();
  for (const [name, bytes] of Object.entries({
    "a.gif": gif,
    "a.webp": webp,
  })) {
    const { saved, notes } = await run(
      "editImage",
      { [name]: bytes },
      HALF_TURN,
    );
    expect(await sharp(saved[0]).metadata(), name).toMatchObject({
      format: name.slice(2),
      delay: [70, 300],
      loop: 3,
    });
    const second = await sharp(saved[0], { page: 1 }).png().toBuffer();
    expect([quarterColours(second), notes]).toEqual([
      "blue white red green",
      [],
    ]);

    const still = await run("editImage", { [name]: bytes }, { format: "png" });
    expect(still.notes).toEqual(["firstFrame"]);
    await expect(run("compressImage", { [name]: bytes })).rejects.toThrow(
      "animated",
    );
  }
  const oneFrame = await run(
    "editImage",
    { "b.gif": magick("in GIF:-", quarters()) },
    { format: "png" },
  );
  expect(oneFrame.notes).toEqual([]);
});

test("an image that is cut short is refused, but not a JPEG that lacks only its end marker", async ({
  run,
}) => {
  const photo = magick("-seed 1 -size 256x256 plasma: JPEG:-");
  const whole = {
    "a.jpg": photo,
    "progressive.jpg": magick("in -interlace Plane JPEG:-", photo),
    "a.png": magick("in PNG24:-", photo),
    "a.gif": magick("in GIF:-", photo),
    "a.webp": magick("in WEBP:-", photo),
    "a.bmp": magick("in BMP:-", photo),
    "a.heic": heic(photo),
  };
  for (const task of ["editImage", "mergePdf"]) {
    for (const [name, bytes] of Object.entries(whole)) {
      const cut = bytes.subarray(0, bytes.length * 0.7);
      await expect
        .soft(run(task, { [name]: cut }), `${task} ${name}`)
        .rejects.toThrow(/cutShort|unreadableImage/);
    }
    const { saved } = await run(task, { "a.jpg": photo.subarray(0, -2) });
    expect(saved).toHaveLength(1);
  }
});
