import assert from "node:assert/strict";
import { test } from "node:test";
import { degrees, grayscale } from "@cantoo/pdf-lib";
import { identity } from "transformation-matrix";
import { withInk } from "@/documents/pageWords";
import { loadDrawnPage } from "../support/loadDrawnPage";
import { placePicture, scannedPage } from "../support/pdfs";
import { drawText } from "../support/pictures";

const inkOf = async (draw) => (await loadDrawnPage(draw)).ink;
const rounded = (points) => points.flat().map(Math.round);
const endsOf = ({ rules }) =>
  rules
    .map(({ from, to }) => rounded([from, to]))
    .sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2]);

test("lines, thin bars and the sides of frames are rules", async () => {
  const ink = await inkOf((page) => {
    page.drawLine({ start: { x: 50, y: 742 }, end: { x: 250, y: 742 } });
    page.drawRectangle({ x: 99.6, y: 542, width: 0.8, height: 100 });
    page.drawRectangle({
      ...{ x: 300, y: 42, width: 100, height: 50 },
      ...{ borderWidth: 1, borderColor: grayscale(0) },
    });
  });
  assert.deepEqual(endsOf(ink), [
    [50, 100, 250, 100],
    [100, 200, 100, 300],
    [300, 750, 300, 800],
    [300, 750, 400, 750],
    [300, 800, 400, 800],
    [400, 750, 400, 800],
  ]);
  assert.deepEqual([ink.fills, ink.pictures], [[], []]);
});

test("shading is a fill, where a turned page shows it, and white is no ink", async () => {
  const ink = await inkOf((page) => {
    page.setRotation(degrees(90));
    const box = { x: 100, y: 200, width: 30, height: 300 };
    page.drawRectangle({ ...box, color: grayscale(0.9) });
    page.drawRectangle({ ...box, x: 300, color: grayscale(1) });
  });
  assert.deepEqual(ink.fills.map(rounded), [
    [200, 100, 500, 100, 500, 130, 200, 130],
  ]);
});

test("an image and a drawing are a picture each, but a scan is none", async () => {
  const photo = await drawText(["One", "Two", "Three"]);
  const { pictures } = await inkOf(async (page) => {
    await placePicture(page, photo, { left: 40, top: 50, dpi: 72 });
    for (const x of [100, 140, 180]) page.drawCircle({ x, y: 142, size: 20 });
  });
  assert.deepEqual(rounded([pictures[0][0]]), [40, 50]);
  assert.deepEqual(pictures.slice(1).map(rounded), [
    [80, 680, 200, 680, 200, 720, 80, 720],
  ]);
  assert.deepEqual((await inkOf(scannedPage(photo))).pictures, []);
});

test("the edge of a page's picture is no rule", () => {
  const rule = (x) => ({ from: [x, 0], to: [x, 200], thickness: 1 });
  const seen = {
    rules: [0.5, 150, 299].map(rule),
    fills: [],
    pictures: [],
    unread: [],
  };
  const page = { picture: { raster: { width: 300, height: 200 } } };
  assert.deepEqual(endsOf(withInk(page, seen, identity()).ink), [
    [150, 0, 150, 200],
  ]);
});
