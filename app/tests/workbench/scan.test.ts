import {
  isConvex,
  perspectiveOnto,
  WHOLE_PHOTO,
} from "@/workbench/scan/corners";
import { findCorners } from "@/workbench/scan/findCorners";

const [width, height] = [180, 240];
const PAGE = [
  [0.2, 0.1],
  [0.85, 0.15],
  [0.9, 0.9],
  [0.1, 0.8],
];

const photoOf = (brightnessAt) => ({
  width,
  height,
  data: Uint8Array.from({ length: width * height }, (_, at) =>
    brightnessAt((at % width) / width, at / width / height),
  ),
});

const isOnPage = (x, y) =>
  PAGE.every(([x0, y0], at) => {
    const [x1, y1] = PAGE[(at + 1) % 4];
    return (x1 - x0) * (y - y0) > (y1 - y0) * (x - x0);
  });

const expectNear = (found, expected, within) =>
  found
    .flat()
    .forEach((value, at) =>
      expect(Math.abs(value - expected.flat()[at])).toBeLessThan(within),
    );

test("finds a slanted page on a dark desk", () => {
  expectNear(
    findCorners(photoOf((x, y) => (isOnPage(x, y) ? 220 : 60))),
    PAGE,
    0.02,
  );
});

test.each([
  ["a page that fades into shadow", (x) => 240 - x * 180],
  [
    "a round light patch",
    (x, y) => (Math.hypot(x - 0.5, y - 0.5) < 0.4 ? 220 : 60),
  ],
  ["a blank photo", () => 200],
])("crops nothing from %s", (_photo, brightnessAt) => {
  expect(findCorners(photoOf(brightnessAt))).toEqual(WHOLE_PHOTO);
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
