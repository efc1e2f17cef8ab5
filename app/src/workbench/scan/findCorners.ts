import { between, distance } from "@right-click/common/page/geometry";
import type { Point, Quad } from "@right-click/common/page/words";

import { isConvex, scaleCorners, WHOLE_PHOTO } from "./corners";

/** A small copy of a photo, one brightness from 0 to 255 a pixel. */
export type Grey = { data: Uint8Array; width: number; height: number };

const LEAST_PAGE_SHARE = 0.2;
const EDGE_SAMPLES = 20;
/** In pixels to each side of an edge. */
const EDGE_REACH = 5;
const EDGE_CONTRAST = 25;
const CORNER_DIRECTIONS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

const mean = (values: Uint8Array) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Halfway between the mean of the darker pixels and that of the lighter. */
const thresholdOf = ({ data }: Grey) => {
  const middle = mean(data);
  return (
    (mean(data.filter((value) => value <= middle)) +
      mean(data.filter((value) => value > middle))) /
    2
  );
};

const largestLightPatch = (grey: Grey) => {
  const { data, width } = grey;
  const threshold = thresholdOf(grey);
  const isFree = data.map((value) => Number(value > threshold));
  let largest: number[] = [];
  for (
    let seed = isFree.indexOf(1);
    seed >= 0;
    seed = isFree.indexOf(1, seed)
  ) {
    const patch = [seed];
    isFree[seed] = 0;
    for (const at of patch) {
      const beside = [
        at % width > 0 ? at - 1 : -1,
        at % width < width - 1 ? at + 1 : -1,
      ];
      for (const next of [...beside, at - width, at + width]) {
        if (!isFree[next]) continue;
        isFree[next] = 0;
        patch.push(next);
      }
    }
    if (patch.length > largest.length) largest = patch;
  }
  return largest.map((at): Point => [
    (at % width) + 0.5,
    Math.floor(at / width) + 0.5,
  ]);
};

/** Whether paper meets something darker, or the photo's own edge, all along a side. */
const isPaperEdge = ({ data, width, height }: Grey, from: Point, to: Point) => {
  const reach = EDGE_REACH / distance(from, to);
  const [inX, inY] = [(from[1] - to[1]) * reach, (to[0] - from[0]) * reach];
  const brightnessAt = (x: number, y: number) =>
    x < 0 || y < 0 || x >= width || y >= height
      ? 0
      : data[Math.floor(y) * width + Math.floor(x)];
  const sharp = Array.from({ length: EDGE_SAMPLES }, (_, step) =>
    between(from, to, (step + 0.5) / EDGE_SAMPLES),
  ).filter(
    ([x, y]) =>
      brightnessAt(x + inX, y + inY) - brightnessAt(x - inX, y - inY) >
      EDGE_CONTRAST,
  );
  return sharp.length >= EDGE_SAMPLES * 0.85;
};

/** The corners of a light page on a darker ground. In any doubt, the whole photo's. */
export const findCorners = (grey: Grey): Quad => {
  const patch = largestLightPatch(grey);
  if (patch.length < grey.data.length * LEAST_PAGE_SHARE) return WHOLE_PHOTO;
  const found = CORNER_DIRECTIONS.map(([right, down]) => {
    const reach = ([x, y]: Point) => x * right + y * down;
    return patch.reduce((best, point) =>
      reach(point) > reach(best) ? point : best,
    );
  }) as Quad;
  const corners = scaleCorners(found, 1 / grey.width, 1 / grey.height);
  const isPage =
    isConvex(corners) &&
    found.every((corner, at) => isPaperEdge(grey, corner, found[(at + 1) % 4]));
  return isPage ? corners : WHOLE_PHOTO;
};
