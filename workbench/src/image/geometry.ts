export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Rect = Point & Size;

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The same shape with no side over `maxSide`, and never enlarged. */
export const fitWithin = (size: Size, maxSide: number) =>
  scaleSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));

/** The largest rectangle of a ratio (width over height) in a size's middle. */
export const centredRect = (size: Size, ratio: number): Rect => {
  const width = Math.min(size.width, size.height * ratio);
  const height = Math.min(size.height, size.width / ratio);
  return {
    x: (size.width - width) / 2,
    y: (size.height - height) / 2,
    width,
    height,
  };
};

/** Whether a rectangle meets the box around some points, each `[x, y]`. */
export const overlap = ({ x, y, width, height }: Rect, points: number[][]) =>
  points.some(([u]) => u > x) &&
  points.some(([u]) => u < x + width) &&
  points.some(([, v]) => v > y) &&
  points.some(([, v]) => v < y + height);

/** The ends of a gradient as CSS lays it: 0° runs up and 90° to the right. */
export const gradientLine = ({ width, height }: Size, degrees: number) => {
  const radians = (degrees * Math.PI) / 180;
  const [across, down] = [Math.sin(radians), -Math.cos(radians)];
  const reach = (Math.abs(width * across) + Math.abs(height * down)) / 2;
  return {
    x1: width / 2 - across * reach,
    y1: height / 2 - down * reach,
    x2: width / 2 + across * reach,
    y2: height / 2 + down * reach,
  };
};

const PRINT_DPI = 200;
/** Every phone can make a canvas this large. */
const MAX_CANVAS_SIDE = 4096;

/** The scale at which a page of this size, in points, becomes a picture. */
export const pixelsPerPoint = ({ width, height }: Size) =>
  Math.min(PRINT_DPI / 72, MAX_CANVAS_SIDE / Math.max(width, height));
