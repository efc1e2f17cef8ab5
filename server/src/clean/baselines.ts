import { lastOf, median, sum } from "@right-click/common/layout/lists";
import {
  angleOf,
  between,
  distance,
  heightOf,
  widthOf,
} from "@right-click/common/page/geometry";
import type { Point, Quad, TextRun } from "@right-click/common/page/words";
import type { Raster } from "@/pixels/raster";

/** Words that follow one another closely, and the line that their letters stand on. */
export type Phrase = {
  baseline: Point[];
  start: Point;
  end: Point;
  height: number;
};

/** In line heights: the stretch of text that gives one point of its baseline. */
const STRETCH = 2;
const SAMPLES_ALONG = 24;
/** The baseline is sought in this many steps, from a word's middle to below its box. */
const STEPS_DOWN = 12;
const DEEPEST_BASELINE = 0.6;

const greenAt = (
  { width, height, channels, data }: Raster,
  x: number,
  y: number,
) => {
  const left = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const top = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const at =
    (Math.floor(top) * width + Math.floor(left)) * channels + (channels >> 1);
  const below = at + width * channels;
  const upper = data[at] + (data[at + channels] - data[at]) * (left % 1);
  const lower =
    data[below] + (data[below + channels] - data[below]) * (left % 1);
  return upper + (lower - upper) * (top % 1);
};

/** The point on a path at a distance from its start. */
const walk = (path: Point[], length: number): Point => {
  let left = length;
  for (let at = 1; at < path.length; at++) {
    const step = distance(path[at - 1], path[at]);
    if (left < step) return between(path[at - 1], path[at], left / step);
    left -= step;
  }
  return lastOf(path);
};

/** Below the middle of a stretch of text, the place where its ink most suddenly ends. */
const findFoot = (
  photo: Raster,
  from: Point,
  to: Point,
  height: number,
): Point => {
  const step = (DEEPEST_BASELINE * height) / STEPS_DOWN / distance(from, to);
  const [downX, downY] = [(from[1] - to[1]) * step, (to[0] - from[0]) * step];
  const light = new Float64Array(STEPS_DOWN + 3);
  for (let along = 0.5; along < SAMPLES_ALONG; along++) {
    const [x, y] = between(from, to, along / SAMPLES_ALONG);
    for (let down = 0; down < light.length; down++)
      light[down] += greenAt(
        photo,
        x + downX * (down - 1),
        y + downY * (down - 1),
      );
  }
  // A high power makes the mean a maximum that lies between the steps.
  const rises = [...light.subarray(2)].map(
    (below, down) => Math.max(1, below - light[down]) ** 6,
  );
  const down =
    sum([...rises.entries()], ([at, rise]) => at * rise) / sum(rises, Number);
  const [x, y] = between(from, to, 0.5);
  return [x + downX * down, y + downY * down];
};

const toPhrase = (photo: Raster, boxes: Quad[]): Phrase => {
  const spine = boxes.flatMap((box) => [
    between(box[0], box[3], 0.5),
    between(box[1], box[2], 0.5),
  ]);
  const height = median(boxes.map(heightOf));
  const length = sum([...spine.keys()].slice(1), (at) =>
    distance(spine[at - 1], spine[at]),
  );
  const stretch = Math.min(length, STRETCH * height);
  const steps = Math.round((length - stretch) / height);
  const baseline = Array.from({ length: steps + 1 }, (_, step) => {
    const from = ((length - stretch) * step) / (steps || 1);
    return findFoot(
      photo,
      walk(spine, from),
      walk(spine, from + stretch),
      height,
    );
  });
  return { baseline, start: spine[0], end: lastOf(spine), height };
};

/** A word's box shows a line's course only roughly, so its baseline is taken from the pixels. */
export const findPhrases = (photo: Raster, runs: TextRun[]): Phrase[] =>
  runs
    .map(({ words }) =>
      words
        .map(({ box }) => box)
        .filter((box) => widthOf(box) * heightOf(box) > 0),
    )
    .filter((boxes) => boxes.length > 0)
    .map((boxes) => toPhrase(photo, boxes));

/** The direction in which the page's rows run, given roughly. Columns of upright writing count too. */
export const meanAngle = (boxes: Quad[], rough: number) => {
  const turn = (part: (angle: number) => number) =>
    sum(boxes, (box) => widthOf(box) * part(4 * (angleOf(box) - rough)));
  return rough + Math.atan2(turn(Math.sin), turn(Math.cos)) / 4;
};
