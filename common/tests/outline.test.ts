import { isConvex, perspectiveOnto, WHOLE_PHOTO } from "../src/scan/corners";
import { findCorners } from "../src/scan/findCorners";

const [width, height] = [240, 320];
const PAGE = [
  [0.2, 0.1],
  [0.85, 0.15],
  [0.9, 0.9],
  [0.1, 0.8],
];

const PAPER = [225, 222, 215];

const grey = (level) => [level, level, level];
const shaded = (colour, light) => colour.map((level) => level * light);

/** Gives each pixel the colour at its shares of the width and height. */
const photoOf = (colourAt) => ({
  width,
  height,
  channels: 4,
  data: Uint8ClampedArray.from(
    Array.from({ length: width * height }, (_, at) => [
      ...colourAt((at % width) / width, Math.floor(at / width) / height),
      255,
    ]).flat(),
  ),
});

const isWithin = (corners, x, y, margin = 0) =>
  corners.every(([x0, y0], at) => {
    const [x1, y1] = corners[(at + 1) % 4];
    return (x1 - x0) * (y - y0) - (y1 - y0) * (x - x0) > margin;
  });

const isInk = (x, y) => (y * height) % 8 < 2 && (x * width) % 11 < 8;

const pageOn =
  (groundAt, corners = PAGE) =>
  (x, y) => {
    if (!isWithin(corners, x, y)) return groundAt(x, y);
    return isWithin(corners, x, y, 0.04) && isInk(x, y) ? grey(90) : PAPER;
  };

const fullPage = pageOn(() => PAPER, WHOLE_PHOTO);
const inShadow = (colourAt) => (x, y) =>
  shaded(colourAt(x, y), y > 0.6 + x / 10 ? 0.6 : 1);
const darkDesk = () => grey(60);

const expectNear = (found, expected, within) =>
  found
    .flat()
    .forEach((value, at) =>
      expect(Math.abs(value - expected.flat()[at])).toBeLessThan(within),
    );

test.each([
  ["on a dark desk", pageOn(darkDesk)],
  ["on a desk nearly as light", pageOn(() => grey(200))],
  ["on wood as bright as it is", pageOn(() => [240, 215, 150])],
  [
    "on a chequered cloth",
    pageOn((x, y) =>
      grey((Math.floor(x * 9) + Math.floor(y * 12)) % 2 ? 60 : 150),
    ),
  ],
  ["under a hard shadow", inShadow(pageOn(darkDesk))],
  [
    "under a thumb",
    (x, y) =>
      Math.hypot(x - 0.15, y - 0.5) < 0.08
        ? [220, 160, 130]
        : pageOn(darkDesk)(x, y),
  ],
])("finds a slanted page %s", (_scene, colourAt) => {
  expectNear(findCorners(photoOf(colourAt)), PAGE, 0.02);
});

test("ends a page that runs out of the photo at the photo's border", () => {
  const cornersDownTo = (bottom) => [
    [0.15, 0.1],
    [0.85, 0.1],
    [0.85, bottom],
    [0.15, bottom],
  ];
  const photo = photoOf(pageOn(darkDesk, cornersDownTo(1.2)));
  expectNear(findCorners(photo), cornersDownTo(1), 0.02);
});

test("cuts nothing off a page that bulges", () => {
  const bulge = (y) => 0.04 * Math.cos((y - 0.45) * 4);
  const photo = photoOf((x, y) => pageOn(darkDesk)(x + bulge(y), y));
  expect(isWithin(findCorners(photo), 0.12, 0.45)).toBe(true);
});

test.each([
  ["a page that fills the photo", fullPage],
  ["a page half in shadow", inShadow(fullPage)],
  [
    "a page with a picture across it",
    (x, y) => (Math.abs(y - 0.3) < 0.1 ? grey(70) : fullPage(x, y)),
  ],
  ["light print on a dark page", (x, y) => grey(255 - fullPage(x, y)[0])],
  ["a blank photo", () => PAPER],
])("crops nothing from %s", (_scene, colourAt) => {
  expect(findCorners(photoOf(colourAt))).toEqual(WHOLE_PHOTO);
});

test("the perspective takes each corner to the page's", () => {
  const toPhoto = perspectiveOnto(PAGE);
  expectNear(
    WHOLE_PHOTO.map(([x, y]) => toPhoto(x, y)),
    PAGE,
    1e-9,
  );
});

test("corners that cross are no page", () => {
  expect(isConvex(PAGE)).toBe(true);
  expect(isConvex([PAGE[0], PAGE[2], PAGE[1], PAGE[3]])).toBe(false);
});
