import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { assertRefused } from "../harness/replies";
import { startServer } from "../harness/startServer";
import { buildPdf, typedPage } from "../support/pdfs";
import { produce } from "../support/programs";

const server = await startServer();
after(() => server.stop());

const ballOnGrass = Buffer.from(`<svg width="900" height="600">
  <rect width="900" height="600" fill="#9c9"/>
  <circle cx="300" cy="250" r="170" fill="#d22"/>
</svg>`);

test("cuts out the subject, upright and at the source's size", async () => {
  const sideways = await sharp(ballOnGrass)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .png()
    .toBuffer();
  const reply = await server.post("/background-removal", sideways);
  assert.equal(reply.headers.get("content-type"), "image/png");
  const { data, info } = await sharp(await reply.arrayBuffer())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixelAt = (x, y) => [
    ...data.subarray((y * 900 + x) * 4).subarray(0, 4),
  ];

  assert.deepEqual([info.width, info.height, info.channels], [900, 600, 4]);
  const [red, green, blue, opacity] = pixelAt(300, 250);
  assert.ok(opacity > 245);
  assert.ok(Math.hypot(red - 0xdd, green - 0x22, blue - 0x22) < 2);
  assert.deepEqual(pixelAt(750, 450), [0, 0, 0, 0]);
});

test("keeps the colours of a Display P3 HEIC", async () => {
  const jpeg = await sharp(ballOnGrass)
    .withIccProfile("p3")
    .jpeg({ quality: 98 })
    .toBuffer();
  const reply = await server.post(
    "/background-removal",
    produce("heif-enc -q 95 IN -o OUT.heic", jpeg),
  );
  const [red, green, blue] = await sharp(await reply.arrayBuffer())
    .extract({ left: 300, top: 250, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(Math.hypot(red - 0xdd, green - 0x22, blue - 0x22) < 6);
});

test("refuses a PDF and a cut-short image", async () => {
  const pdf = await buildPdf(typedPage("Alpha"));
  await assertRefused(
    server.post("/background-removal", pdf),
    415,
    "unsupported_type",
  );
  const jpeg = await sharp(ballOnGrass).jpeg().toBuffer();
  await assertRefused(
    server.post("/background-removal", jpeg.subarray(0, jpeg.length / 2)),
    422,
    "damaged_file",
  );
});
