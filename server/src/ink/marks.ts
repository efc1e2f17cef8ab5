import type { Plane } from "@/ink/inkMask";

/** A box in a frame turned so that the text runs left to right. */
export type Box = { left: number; right: number; top: number; bottom: number };

/** Ink that hangs together: a letter, a few that touch, a dot or a rule. */
export type Mark = Box & { area: number };

/** An unbroken stretch of ink in row `y`, from `start` up to `end`. */
type Stroke = { y: number; start: number; end: number };

export const heightOf = ({ top, bottom }: Box) => bottom - top;
export const widthOf = ({ left, right }: Box) => right - left;
export const middleOf = ({ top, bottom }: Box) => (top + bottom) / 2;

/** Groups the ink into shapes, each a list of strokes that touch. */
export const shapesOf = ({ data, width, height }: Plane): Stroke[][] => {
  const strokes: Stroke[] = [];
  const parents: number[] = [];
  const rootOf = (index: number) => {
    while (parents[index] !== index)
      index = parents[index] = parents[parents[index]];
    return index;
  };
  let above = 0;
  for (let y = 0; y < height; y++) {
    const rowFirst = strokes.length;
    for (let x = 0; x < width; x++) {
      if (!data[y * width + x]) continue;
      const start = x;
      while (x < width && data[y * width + x]) x++;
      const index = strokes.push({ y, start, end: x }) - 1;
      parents.push(index);
      while (above < rowFirst && strokes[above].end < start) above++;
      for (
        let other = above;
        other < rowFirst && strokes[other].start <= x;
        other++
      )
        parents[rootOf(index)] = rootOf(other);
    }
    above = rowFirst;
  }
  const shapes = new Map<number, Stroke[]>();
  strokes.forEach((stroke, index) => {
    const root = rootOf(index);
    if (!shapes.get(root)?.push(stroke)) shapes.set(root, [stroke]);
  });
  return [...shapes.values()];
};

/** Measures shapes in a frame turned clockwise by `angle` radians. */
export const marksOf = (shapes: Stroke[][], angle: number): Mark[] => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return shapes.map((strokes) => {
    const mark = {
      left: Infinity,
      right: -Infinity,
      top: Infinity,
      bottom: -Infinity,
      area: 0,
    };
    const include = (x: number, y: number) => {
      const along = x * cos + y * sin;
      const across = y * cos - x * sin;
      mark.left = Math.min(mark.left, along - 0.5);
      mark.right = Math.max(mark.right, along + 0.5);
      mark.top = Math.min(mark.top, across - 0.5);
      mark.bottom = Math.max(mark.bottom, across + 0.5);
    };
    for (const { y, start, end } of strokes) {
      include(start + 0.5, y + 0.5);
      include(end - 0.5, y + 0.5);
      mark.area += end - start;
    }
    return mark;
  });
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
