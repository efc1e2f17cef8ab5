import { quantile } from "../layout/lists";
import type { Point } from "../page/words";

/** One number for each pixel of a small picture, row after row. */
export type Plane = { width: number; height: number; data: Float32Array };

type Size = Pick<Plane, "width" | "height">;

/** Bytes row after row. Of four channels, the last is ignored. */
export type Pixels = Size & { channels: number; data: ArrayLike<number> };

export const planeOf = (
  { width, height }: Size,
  valueAt: (at: number) => number,
): Plane => {
  const data = new Float32Array(width * height);
  for (let at = 0; at < data.length; at++) data[at] = valueAt(at);
  return { width, height, data };
};

/** Red, green and blue, which are alike for a grey picture. */
export const coloursOf = ({ data, channels, ...size }: Pixels) =>
  [0, 1, 2].map((channel) => {
    const offset = Math.min(channel, channels - 1);
    return planeOf(size, (at) => data[at * channels + offset]);
  });

const AMPLE_SAMPLES = 20_000;

/** The quantile of an even sample of the values, at the places that pass. */
export const quantileWhere = (
  values: ArrayLike<number>,
  fraction: number,
  passes: (at: number) => unknown = () => true,
) => {
  const step = Math.max(1, values.length / AMPLE_SAMPLES);
  const sample: number[] = [];
  for (let at = 0; at < values.length; at += step)
    if (passes(Math.floor(at))) sample.push(values[Math.floor(at)]);
  return quantile(sample, fraction);
};

/** The index of the pixel that holds the point, or -1 outside. */
export const indexAt = ({ width, height }: Size, [x, y]: Point) =>
  x >= 0 && y >= 0 && x < width && y < height
    ? Math.floor(y) * width + Math.floor(x)
    : -1;

/** Masks for `pick`. */
const [HIGHER, LOWER] = [0, -1];

/** Without a branch, which noise would make a guess each time. */
const pick = (a: number, b: number, which: number) =>
  (a - ((a - b) & (((a - b) >> 31) ^ which))) | 0;

/** Picks among each pixel and its two neighbours at `step`, in each stretch of `length`. */
const widen = (
  from: Int32Array,
  to: Int32Array,
  step: number,
  length: number,
  which: number,
) => {
  for (let start = 0; start < from.length; start += length) {
    const end = start + length;
    const first = Math.min(end, start + step);
    const last = Math.max(first, end - step);
    for (let at = start; at < first; at++)
      to[at] = pick(from[at], from[at + step < end ? at + step : at], which);
    for (let at = first; at < last; at++)
      to[at] = pick(
        pick(from[at - step], from[at + step], which),
        from[at],
        which,
      );
    for (let at = last; at < end; at++)
      to[at] = pick(from[at - step], from[at], which);
  }
};

/** Each pass doubles the reach. No value may be negative: only then do floats sort as their bits do. */
const spread =
  (which: number) =>
  ({ width, height, data }: Plane, reach: number): Plane => {
    const result = data.slice();
    const [bits, spare] = [
      new Int32Array(result.buffer),
      new Int32Array(data.length),
    ];
    for (let reached = 0; reached < reach;) {
      const step = Math.min(reach - reached, reached + 1);
      widen(bits, spare, step, width, which);
      widen(spare, bits, step * width, data.length, which);
      reached += step;
    }
    return { width, height, data: result };
  };

/** Gives each pixel the highest value in the square around it. */
export const dilate = spread(HIGHER);
export const erode = spread(LOWER);

/** Wipes off dark marks up to twice `reach` across, and leaves larger shapes as they are. */
export const wipe = (plane: Plane, reach: number) =>
  erode(dilate(plane, reach), reach);

/** Keeps the sensor's noise in the dark from counting as contrast. */
const BLACK_FLOOR = 16;

/** On this scale a shadow shifts all values alike, and a difference is a ratio. */
export const logOf = ({ width, height, data }: Plane): Plane => {
  const logs = new Float32Array(data.length);
  for (let at = 0; at < logs.length; at++)
    logs[at] = Math.log(data[at] + BLACK_FLOOR);
  return { width, height, data: logs };
};

export const subtract = (
  { width, height, data }: Plane,
  other: Plane,
): Plane => {
  const rest = data.slice();
  for (let at = 0; at < rest.length; at++) rest[at] -= other.data[at];
  return { width, height, data: rest };
};

/** For each pixel, the largest change across it in any of the planes. */
export const steepnessOf = (planes: Plane[]) => {
  const { width, height } = planes[0];
  const steepness = new Float32Array(width * height);
  for (const { data } of planes)
    for (let y = 0, at = 0; y < height; y++)
      for (let x = 0; x < width; x++, at++) {
        const across =
          data[x + 1 < width ? at + 1 : at] - data[x ? at - 1 : at];
        const down =
          data[y + 1 < height ? at + width : at] - data[y ? at - width : at];
        const change = Math.sqrt(across * across + down * down);
        if (change > steepness[at]) steepness[at] = change;
      }
  return { width, height, data: steepness };
};

/** The patches of touching pixels that pass, each as its pixels' indices. */
export const patchesOf = (
  { width, height }: Size,
  passes: (at: number) => unknown,
) => {
  const isLeft = new Uint8Array(width * height);
  for (let at = 0; at < isLeft.length; at++) isLeft[at] = passes(at) ? 1 : 0;
  const patches: number[][] = [];
  const take = (patch: number[], at: number) => {
    if (at < 0 || at >= isLeft.length || !isLeft[at]) return;
    isLeft[at] = 0;
    patch.push(at);
  };
  for (let first = 0; (first = isLeft.indexOf(1, first)) >= 0;) {
    const patch: number[] = [];
    take(patch, first);
    for (const at of patch) {
      if (at % width) take(patch, at - 1);
      if ((at + 1) % width) take(patch, at + 1);
      take(patch, at - width);
      take(patch, at + width);
    }
    patches.push(patch);
  }
  return patches;
};
