import type { Point, Quad } from "@right-click/common/page/words";

export type Rect = { left: number; top: number; right: number; bottom: number };

export const rectAround = (points: Point[]): Rect => {
  const rect = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const [x, y] of points) {
    rect.left = Math.min(rect.left, x);
    rect.top = Math.min(rect.top, y);
    rect.right = Math.max(rect.right, x);
    rect.bottom = Math.max(rect.bottom, y);
  }
  return rect;
};

export const cornersOf = ({ left, top, right, bottom }: Rect): Quad => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export const intersect = (a: Rect, b: Rect): Rect => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

export const grow = (rect: Rect, margin: number): Rect => ({
  left: rect.left - margin,
  top: rect.top - margin,
  right: rect.right + margin,
  bottom: rect.bottom + margin,
});

export const widthOf = ({ left, right }: Rect) => Math.max(0, right - left);
export const heightOf = ({ top, bottom }: Rect) => Math.max(0, bottom - top);
export const areaOf = (rect: Rect) => widthOf(rect) * heightOf(rect);

/** How much of `rect`, from 0 to 1, lies within `other`. */
export const shareWithin = (rect: Rect, other: Rect) =>
  areaOf(intersect(rect, other)) / areaOf(rect) || 0;
