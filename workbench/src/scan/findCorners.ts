import { best, lowest, sum } from "@right-click/common/layout/lists";
import { distance, heightOf, widthOf } from "@right-click/common/page/geometry";
import type { Point, Quad } from "@right-click/common/page/words";
import clamp from "lodash/clamp";

import { isConvex, scaleCorners, WHOLE_PHOTO } from "./corners";
import { describeSurface, type Photo } from "./paper";
import { findSides, type Side } from "./sides";

/** The longer side of the photo that the distances here are made for. */
export const SEARCH_SIDE = 320;

const LEAST_PAGE_SHARE = 0.06;
/** A side counts for a page by how far its support passes this. */
const LEAST_SUPPORT = 0.4;
/** A line with more of the page beyond it is a fold, a shadow or a picture's edge. */
const LOSS_COST = 10 * SEARCH_SIDE;

type Line = Side["ends"];

const crossing = ([[ax, ay], [bx, by]]: Line, [[cx, cy], [dx, dy]]: Line) => {
  const share =
    ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) /
    ((bx - ax) * (dy - cy) - (by - ay) * (dx - cx));
  return [ax + (bx - ax) * share, ay + (by - ay) * share] as Point;
};

/** Takes the top, right, bottom and left sides. */
const cornersOf = (lines: Line[]) =>
  lines.map((line, at) => crossing(lines[(at + 3) % 4], line)) as Quad;

const weigh = (sides: Side[], { width, height }: Photo) => {
  const corners = cornersOf(sides.map(({ ends }) => ends));
  if (
    !isConvex(scaleCorners(corners, 1 / width, 1 / height)) ||
    widthOf(corners) * heightOf(corners) < LEAST_PAGE_SHARE * width * height
  )
    return -Infinity;
  const seen = sides.flatMap((side, at) => {
    const [from, to] = [corners[at], corners[(at + 1) % 4]];
    return side.isFrame
      ? []
      : { support: side.support(from, to), length: distance(from, to) };
  });
  const weakest = lowest(seen, ({ support }) => support);
  if (weakest < LEAST_SUPPORT) return -Infinity;
  // Four clear sides make a page, whatever lies around it.
  const doubt = seen.length < 4 ? 1 : (1 - weakest) ** 2;
  return (
    sum(seen, ({ support, length }) => (support - LEAST_SUPPORT) * length) -
    doubt * LOSS_COST * sum(sides, ({ loss }) => loss)
  );
};

/**
 * The corners of the page in a photo: where the four lines meet that paper's
 * edges follow best. The photo's own border stands in for a side that is not seen.
 */
export const findCorners = (photo: Photo): Quad => {
  const surface = describeSurface(photo);
  const outlines = [0, 1, 2, 3]
    .map((border) => findSides(surface, border))
    .reduce<Side[][]>(
      (begun, choices) =>
        begun.flatMap((sides) => choices.map((side) => [...sides, side])),
      [[]],
    );
  const sides = best(outlines, (outline) => weigh(outline, photo));
  if (!sides) return WHOLE_PHOTO;
  const rough = cornersOf(sides.map(({ ends }) => ends));
  const corners = cornersOf(
    sides.map(({ widened }, at) => widened(rough[at], rough[(at + 1) % 4])),
  ).map(([x, y]) => [
    clamp(x / photo.width, 0, 1),
    clamp(y / photo.height, 0, 1),
  ]) as Quad;
  return isConvex(corners) ? corners : WHOLE_PHOTO;
};
