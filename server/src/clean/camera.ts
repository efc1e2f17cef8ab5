import { lastOf, sum } from "@right-click/common/layout/lists";
import { distance, turnBy } from "@right-click/common/page/geometry";
import type { Guide, Mapping } from "@/clean/guides";
import type { Size } from "@/documents/source";

/** From the photo to the flat page, and back. */
export type Warp = { flatten: Mapping; toPhoto: Mapping };

/** How the camera was held against the page, in radians. */
export type Pose = [roll: number, pitch: number, yaw: number];

/** A phone's main lens, as a share of the photo's diagonal. */
const FOCAL_LENGTH = 0.65;
const STEEPEST_TILT = 0.7;
/** With nothing to say otherwise, the camera faced the page. */
const TILT_COST = 0.004;
/** In radians: a slant well past this is an outlier, and counts for less. */
const USUAL_SLANT = 0.01;

/** The view that a camera straight above the page would have had. */
export const viewFromAbove = (
  { width, height }: Size,
  [roll, pitch, yaw]: Pose,
): Warp => {
  const focus = FOCAL_LENGTH * Math.hypot(width, height);
  const [level, unlevel] = [turnBy(-roll), turnBy(roll)];
  // What a step right and a step down the page do to x, y and the distance.
  const right = [
    Math.cos(yaw),
    Math.sin(pitch) * Math.sin(yaw),
    (-Math.cos(pitch) * Math.sin(yaw)) / focus,
  ];
  const down = [0, Math.cos(pitch), Math.sin(pitch) / focus];
  return {
    toPhoto: ([u, v]) => {
      const depth = 1 + u * right[2] + v * down[2];
      const [x, y] = unlevel([
        (u * right[0]) / depth,
        (u * right[1] + v * down[1]) / depth,
      ]);
      return [x + width / 2, y + height / 2];
    },
    flatten: (point) => {
      const [x, y] = level([point[0] - width / 2, point[1] - height / 2]);
      const [a, b] = [right[0] - x * right[2], -x * down[2]];
      const [c, d] = [right[1] - y * right[2], down[1] - y * down[2]];
      const determinant = a * d - b * c;
      return [(x * d - b * y) / determinant, (a * y - x * c) / determinant];
    },
  };
};

/** The pose that best sets the guides level and upright. With `freedoms` 1, it only rolls. */
export const findPose = (
  photo: Size,
  guides: Guide[],
  roll: number,
  freedoms = 3,
): Pose => {
  const chords = guides.map(({ points, axis, weight }) => {
    const [from, to] = [points[0], lastOf(points)];
    return { from, to, axis, weight: weight * distance(from, to) };
  });
  // The few upright guides have as much to tell as the many level ones.
  const totals = [0, 1].map(
    (wanted) =>
      photo.width +
      sum(chords, ({ axis, weight }) => (axis === wanted ? weight : 0)),
  );
  const costOf = (pose: Pose) => {
    const tilt = Math.hypot(pose[1], pose[2]);
    if (tilt > STEEPEST_TILT) return Infinity;
    const { flatten } = viewFromAbove(photo, pose);
    const slants = sum(chords, ({ from, to, axis, weight }) => {
      const [a, b] = [flatten(from), flatten(to)];
      const slant = (b[axis] - a[axis]) / distance(a, b);
      return (weight / totals[axis]) * Math.sqrt(slant ** 2 + USUAL_SLANT ** 2);
    });
    return slants + TILT_COST * tilt ** 2;
  };

  let pose: Pose = [roll, 0, 0];
  let cost = costOf(pose);
  for (let step = 0.1; step > 1e-4;) {
    const before = cost;
    for (let angle = 0; angle < freedoms; angle++)
      for (const change of [step, -step]) {
        const tried = pose.with(angle, pose[angle] + change) as Pose;
        const triedCost = costOf(tried);
        if (triedCost < cost) [pose, cost] = [tried, triedCost];
      }
    if (before - cost < 1e-7) step /= 2;
  }
  return pose;
};
