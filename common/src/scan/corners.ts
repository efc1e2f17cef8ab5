import type { Point, Quad } from "../page/words";

/** Corners are shares of a photo's width and height, clockwise from the top left. */
export const WHOLE_PHOTO: Quad = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** Less than this at a corner, and the page has all but folded to a line. */
const LEAST_TURN = 0.005;

/** Whether the corners could be a flat page's: each turns clockwise. */
export const isConvex = (corners: Quad) =>
  corners.every(([x, y], at) => {
    const [[x1, y1], [x2, y2]] = [corners[(at + 1) % 4], corners[(at + 2) % 4]];
    return (x1 - x) * (y2 - y1) - (y1 - y) * (x2 - x1) > LEAST_TURN;
  });

export const scaleCorners = (corners: Quad, width: number, height: number) =>
  corners.map(([x, y]) => [x * width, y * height]) as Quad;

/** The perspective that takes the unit square to the corners (Heckbert, 1989). */
export const perspectiveOnto = ([
  [x0, y0],
  [x1, y1],
  [x2, y2],
  [x3, y3],
]: Quad) => {
  const [skewX, skewY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - (x3 - x2) * skewY) / determinant;
  const h = ((x1 - x2) * skewY - skewX * (y1 - y2)) / determinant;
  const [a, b] = [x1 - x0 + g * x1, x3 - x0 + h * x3];
  const [d, e] = [y1 - y0 + g * y1, y3 - y0 + h * y3];
  return (across: number, down: number): Point => {
    const depth = g * across + h * down + 1;
    return [
      (a * across + b * down + x0) / depth,
      (d * across + e * down + y0) / depth,
    ];
  };
};
