import type { Plane } from "@/ink/inkMask";

/** A box in a frame turned so that the text runs left to right. */
export type Box = { left: number; right: number; top: number; bottom: number };

/** Ink that hangs together: a letter, a few that touch, a dot or a rule. */
export type Mark = Box & { area: number };

/**
 * Unbroken stretches of ink in a row, four numbers each: the row, the first
 * column, the column after the last, and the shape that it is part of.
 */
export type Shapes = { strokes: Int32Array; count: number };

export const heightOf = ({ top, bottom }: Box) => bottom - top;
export const widthOf = ({ left, right }: Box) => right - left;
export const middleOf = ({ top, bottom }: Box) => (top + bottom) / 2;

/** Groups the pixels that hold 1 into shapes that hang together. */
export const shapesOf = ({ data, width, height }: Plane): Shapes => {
  let strokes = new Int32Array(1 << 16);
  let length = 0;
  /** Until the end, a stroke's fourth number points at an earlier one of its shape. */
  const rootOf = (at: number) => {
    while (strokes[at + 3] !== at)
      at = strokes[at + 3] = strokes[strokes[at + 3] + 3];
    return at;
  };
  for (let y = 0, above = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    const rowFirst = length;
    for (let x = row.indexOf(1); x >= 0; x = row.indexOf(1, x)) {
      if (length === strokes.length) {
        const full = strokes;
        strokes = new Int32Array(2 * length);
        strokes.set(full);
      }
      const start = x;
      while (x < width && row[x] === 1) x++;
      strokes[length] = y;
      strokes[length + 1] = start;
      strokes[length + 2] = x;
      strokes[length + 3] = length;
      while (above < rowFirst && strokes[above + 2] < start) above += 4;
      for (let at = above; at < rowFirst && strokes[at + 1] <= x; at += 4) {
        const mine = rootOf(length);
        const other = rootOf(at);
        strokes[Math.max(mine, other) + 3] = Math.min(mine, other);
      }
      length += 4;
    }
    above = rowFirst;
  }
  let count = 0;
  for (let at = 0; at < length; at += 4)
    strokes[at + 3] =
      strokes[at + 3] === at ? count++ : strokes[strokes[at + 3] + 3];
  return { strokes: strokes.subarray(0, length), count };
};

/** Measures shapes, in their order, in a frame turned clockwise by `angle` radians. */
export const marksOf = ({ strokes, count }: Shapes, angle = 0): Mark[] => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const marks = Array.from({ length: count }, () => ({
    left: Infinity,
    right: -Infinity,
    top: Infinity,
    bottom: -Infinity,
    area: 0,
  }));
  const include = (mark: Mark, x: number, y: number) => {
    const along = x * cos + y * sin;
    const across = y * cos - x * sin;
    mark.left = Math.min(mark.left, along - 0.5);
    mark.right = Math.max(mark.right, along + 0.5);
    mark.top = Math.min(mark.top, across - 0.5);
    mark.bottom = Math.max(mark.bottom, across + 0.5);
  };
  for (let at = 0; at < strokes.length; at += 4) {
    const mark = marks[strokes[at + 3]];
    include(mark, strokes[at + 1] + 0.5, strokes[at] + 0.5);
    include(mark, strokes[at + 2] - 0.5, strokes[at] + 0.5);
    mark.area += strokes[at + 2] - strokes[at + 1];
  }
  return marks;
};

/** The shape that each pixel belongs to, or -1. */
export const labelsOf = ({ strokes }: Shapes, { width, height }: Plane) => {
  const labels = new Int32Array(width * height).fill(-1);
  for (let at = 0; at < strokes.length; at += 4) {
    const row = strokes[at] * width;
    labels.fill(strokes[at + 3], row + strokes[at + 1], row + strokes[at + 2]);
  }
  return labels;
};

/** Wipes out level and upright lines of ink, so that letters come free of them. */
export const eraseRules = (
  { data, width, height }: Plane,
  minLength: number,
) => {
  const RULE = 2;
  const streaks = new Uint32Array(width);
  for (let y = 0; y <= height; y++) {
    let streak = 0;
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      if (y < height && data[pixel]) {
        streaks[x] += 1;
        streak += 1;
        continue;
      }
      if (streak >= minLength) data.fill(RULE, pixel - streak, pixel);
      if (streaks[x] >= minLength)
        for (let up = 1; up <= streaks[x]; up++)
          data[pixel - up * width] = RULE;
      streak = streaks[x] = 0;
    }
    if (streak >= minLength)
      data.fill(RULE, (y + 1) * width - streak, (y + 1) * width);
  }
  for (let pixel = 0; pixel < data.length; pixel++) data[pixel] &= 1;
};
