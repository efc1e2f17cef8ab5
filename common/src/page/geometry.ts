import type { Point, Quad } from "./words";

export const distance = (a: Point, b: Point): number =>
  Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);

/** The point `share` of the way from `a` to `b`. */
export const between = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export const centreOf = (box: Quad): Point => [
  (box[0][0] + box[1][0] + box[2][0] + box[3][0]) / 4,
  (box[0][1] + box[1][1] + box[2][1] + box[3][1]) / 4,
];

/** Along the text, however the box is turned. */
export const widthOf = (box: Quad): number =>
  (distance(box[0], box[1]) + distance(box[3], box[2])) / 2;

export const heightOf = (box: Quad): number =>
  (distance(box[0], box[3]) + distance(box[1], box[2])) / 2;

/** The direction of the box's top edge, in radians clockwise from the right. */
export const angleOf = (box: Quad): number =>
  Math.atan2(box[1][1] - box[0][1], box[1][0] - box[0][0]);

/** Turns a point clockwise about the origin. */
export const turnBy = (angle: number): ((point: Point) => Point) => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return ({ 0: x, 1: y }) => [x * cos - y * sin, x * sin + y * cos];
};

/** The smallest rectangle at `angle` that holds all the boxes. */
export const enclose = (boxes: Quad[], angle: number): Quad => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const box of boxes) {
    for (const corner of box) {
      const along = corner[0] * cos + corner[1] * sin;
      const across = corner[1] * cos - corner[0] * sin;
      left = Math.min(left, along);
      right = Math.max(right, along);
      top = Math.min(top, across);
      bottom = Math.max(bottom, across);
    }
  }
  const restore = turnBy(angle);
  return [
    restore([left, top]),
    restore([right, top]),
    restore([right, bottom]),
    restore([left, bottom]),
  ];
};
