import { pairsOf } from "@right-click/common/layout/lists";
import { between, distance } from "@right-click/common/page/geometry";
import type { Point } from "@right-click/common/page/words";
import clamp from "lodash/clamp.js";
import type { Warp } from "@/clean/camera";
import type { Guide } from "@/clean/guides";
import { createLeastSquares, type Wish } from "@/clean/leastSquares";
import { heightOf, type Rect, widthOf } from "@/documents/rect";

/** About this many cells cover the page, for its margins and for its lines. */
export const CELLS = {
  rough: [500, 600],
  fine: [700, 2800],
};
/** A long receipt gets more cells, and not larger ones. */
const LEAST_CELLS_ACROSS = 12;
const MOST_CELLS_ALONG = 200;

/**
 * What it costs to bend a guide's line, to bend it unlike its neighbour, to
 * space lines unevenly, to space them otherwise than the photo does, and to tilt
 * one. Margins are known less exactly than baselines, so they are held stiffer.
 */
const STIFFNESS = [
  {
    bend: 1,
    twist: 0.4,
    spacing: 1,
    stretch: 0.03,
    tilt: 0.002,
  },
  {
    bend: 0.07,
    twist: 0.15,
    spacing: 0.3,
    stretch: 0.05,
    tilt: 0.001,
  },
];
/** A guide that the others leave with a slope well past this is a mistake. */
const USUAL_SLOPES = [0.12, 0.07];
const ANCHORING = 1e-6;
const INVERSION_STEPS = 6;
/** In pixels. */
const NEAR_ENOUGH = 0.05;

const createGrid = (area: Rect, cells: number) => {
  const [width, height] = [widthOf(area), heightOf(area)];
  const cell = Math.max(
    Math.min(
      Math.sqrt((width * height) / cells),
      Math.min(width, height) / LEAST_CELLS_ACROSS,
    ),
    Math.max(width, height) / MOST_CELLS_ALONG,
  );
  const counts = [width, height].map((side) => Math.ceil(side / cell) + 1);
  // Numbering along the shorter side first keeps neighbours' numbers close.
  const strides = counts[0] < counts[1] ? [1, counts[0]] : [counts[1], 1];
  /** The four nodes around a point, and each one's share in it. */
  const nodesAt = ([x, y]: Point) => {
    const across = clamp((x - area.left) / cell, 0, counts[0] - 1.001);
    const down = clamp((y - area.top) / cell, 0, counts[1] - 1.001);
    const first =
      Math.floor(across) * strides[0] + Math.floor(down) * strides[1];
    const [a, b] = [across % 1, down % 1];
    return {
      indices: [
        first,
        first + strides[0],
        first + strides[1],
        first + strides[0] + strides[1],
      ],
      factors: [(1 - a) * (1 - b), a * (1 - b), (1 - a) * b, a * b],
    };
  };
  return { cell, counts, strides, nodesAt };
};

type Grid = ReturnType<typeof createGrid>;

const total = (
  values: Float64Array,
  { indices, factors }: Omit<Wish, "target">,
) => indices.reduce((sum, index, at) => sum + values[index] * factors[at], 0);

/** A system that already wishes for a smooth shift along `axis`. */
const smoothSystem = ({ counts, strides }: Grid, axis: number) => {
  const system = createLeastSquares(
    counts[0] * counts[1],
    2 * (strides[0] + strides[1]),
  );
  const { bend, twist, spacing, stretch, tilt } = STIFFNESS[axis];
  const [along, across] = [strides[1 - axis], strides[axis]];
  for (let i = 0; i < counts[1 - axis]; i++)
    for (let j = 0; j < counts[axis]; j++) {
      const at = i * along + j * across;
      const wish = (steps: number[], factors: number[], weight: number) =>
        system.add(
          { indices: steps.map((step) => at - step), factors, target: 0 },
          weight,
        );
      wish([0], [1], ANCHORING);
      if (i > 0) wish([0, along], [1, -1], tilt);
      if (j > 0) wish([0, across], [1, -1], stretch);
      if (i > 1) wish([0, along, 2 * along], [1, -2, 1], bend);
      if (j > 1) wish([0, across, 2 * across], [1, -2, 1], spacing);
      if (i > 0 && j > 0)
        wish([0, along, across, along + across], [1, -1, -1, 1], twist);
    }
  return system;
};

/** Squeezing the whole page would make every guide look straighter, so that is undone. */
const keepingSize = (
  shift: Float64Array,
  { cell, counts, strides }: Grid,
  axis: number,
) => {
  const placeOf = (at: number) =>
    cell *
    ((Math.floor(at / strides[axis]) % counts[axis]) - (counts[axis] - 1) / 2);
  const moment = (valueAt: (at: number) => number) =>
    shift.reduce((sum, _, at) => sum + valueAt(at) * placeOf(at), 0);
  const scale = 1 + moment((at) => shift[at]) / moment(placeOf);
  return shift.map((value, at) => (placeOf(at) + value) / scale - placeOf(at));
};

/** The shift along `axis`, at each node, that straightens that axis's guides. */
const fitShift = (grid: Grid, guides: Guide[], axis: number) => {
  const pieces = guides
    .filter((guide) => guide.axis === axis)
    .flatMap(({ points, weight }) =>
      pairsOf(points).flatMap(([from, to]) => {
        const count = Math.ceil(distance(from, to) / grid.cell);
        const length = distance(from, to) / count;
        return Array.from({ length: count }, (_, step) => {
          const [a, b] = [step, step + 1].map((at) =>
            grid.nodesAt(between(from, to, at / count)),
          );
          return {
            indices: [...a.indices, ...b.indices],
            factors: [...a.factors, ...b.factors.map((factor) => -factor)],
            target: (to[axis] - from[axis]) / count,
            weight: (weight * grid.cell) / Math.max(length, grid.cell / 4),
            length,
          };
        });
      }),
    );
  const fit = (first?: Float64Array) => {
    const system = smoothSystem(grid, axis);
    for (const piece of pieces) {
      const slope = first
        ? (total(first, piece) - piece.target) / piece.length
        : 0;
      system.add(piece, piece.weight / (1 + (slope / USUAL_SLOPES[axis]) ** 2));
    }
    return system.solve();
  };
  return keepingSize(fit(fit()), grid, axis);
};

/** Adds to a view the smooth shifts that straighten the guides, over `area` of that view. */
export const unbend = (
  view: Warp,
  guides: Guide[],
  area: Rect,
  cells: number[],
): Warp => {
  const inView = guides.map((guide) => ({
    ...guide,
    points: guide.points.map(view.flatten),
  }));
  const [sideways, downwards] = cells.map((count, axis) => {
    const grid = createGrid(area, count);
    const shift = fitShift(grid, inView, axis);
    return (at: Point) => total(shift, grid.nodesAt(at));
  });
  const shifted = ([x, y]: Point, at: Point, sign: number): Point => [
    x + sign * sideways(at),
    y + sign * downwards(at),
  ];
  return {
    flatten: (point) => {
      const seen = view.flatten(point);
      return shifted(seen, seen, 1);
    },
    toPhoto: (point) => {
      let seen = point;
      for (let step = 0; step < INVERSION_STEPS; step++) {
        const before = seen;
        seen = shifted(point, seen, -1);
        if (distance(before, seen) < NEAR_ENOUGH) break;
      }
      return view.toPhoto(seen);
    },
  };
};
