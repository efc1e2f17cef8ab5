import { lastOf, quantile, shareOf } from "../layout/lists";
import { distance } from "../page/geometry";
import type { Point, Quad } from "../page/words";
import { isConvex, scaleCorners, WHOLE_PHOTO } from "./corners";
import { type BorderPoint, findOutline, isSeen } from "./outline";
import type { Pixels } from "./plane";

type Line = [Point, Point];

/** A side's line passes outside this share of it, so that a bulge is not cut off. */
const HELD_SHARE = 0.95;

/** The line through two points near a side's ends, moved outwards to hold the side. */
const lineAlong = (side: BorderPoint[]): Line => {
  const points = side.map(({ point }) => point);
  const [from, to] = [
    points[points.length >> 3],
    lastOf(points.slice(0, points.length - (points.length >> 3))),
  ];
  const [outX, outY] = [to[1] - from[1], from[0] - to[0]].map(
    (part) => part / distance(from, to),
  );
  const bulge = quantile(
    points.map(([x, y]) => (x - from[0]) * outX + (y - from[1]) * outY),
    HELD_SHARE,
  );
  return [from, to].map(([x, y]) => [
    x + bulge * outX,
    y + bulge * outY,
  ]) as Line;
};

const crossing = (
  [[ax, ay], [bx, by]]: Line,
  [[cx, cy], [dx, dy]]: Line,
): Point => {
  const share =
    ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) /
    ((bx - ax) * (dy - cy) - (by - ay) * (dx - cx));
  return [ax + (bx - ax) * share, ay + (by - ay) * share];
};

/** Four corners to crop a small photo by, without having read it. The photo's border stands in for a side that is not seen. */
export const findCorners = (photo: Pixels): Quad => {
  const frame = scaleCorners(WHOLE_PHOTO, photo.width, photo.height);
  const lines = findOutline(photo).sides.map((side, at): Line =>
    shareOf(side, isSeen) > 0.5
      ? lineAlong(side)
      : [frame[at], frame[(at + 1) % 4]],
  );
  const share = (value: number, whole: number) =>
    Math.min(1, Math.max(0, value / whole));
  const corners = lines
    .map((line, at) => crossing(lines[(at + 3) % 4], line))
    .map(([x, y]) => [share(x, photo.width), share(y, photo.height)]) as Quad;
  return isConvex(corners) ? corners : WHOLE_PHOTO;
};
