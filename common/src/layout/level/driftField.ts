/**
 * Evidence that the page's grain runs from one point to another. Points are
 * given along the grain and then across it.
 */
export type Stroke = {
  from: [along: number, across: number];
  to: [along: number, across: number];
  /** How much each unit of its length counts. */
  trust: number;
};

export type Bounds = [low: number, high: number];

const NODES = 28;
/** The least step of the grid, in sizes: neighbouring lines bend together. */
const FINEST = { along: 1.5, across: 3 };
/** How far a stroke is felt, in grid steps. A fold is sharp, but runs far. */
const REACH = { along: 1.1, across: 1.6 };
/** Keeps a few stray strokes from bending an otherwise empty part of a page. */
const STIFFNESS = 0.003;

/** Falls off slowly, so that empty parts take after the nearest text. */
const kernelOf = (reach: number) =>
  Float64Array.from(
    { length: 2 * NODES },
    (_, at) => (1 + ((at - NODES) / reach) ** 2) ** -2,
  );
const KERNELS = [kernelOf(REACH.along), kernelOf(REACH.across)];

/** Blurs each row and turns the grid, so two calls blur it both ways. */
const blurRows = (grid: Float64Array, kernel: Float64Array) => {
  const blurred = new Float64Array(grid.length);
  for (let row = 0; row < NODES; row++) {
    for (let from = 0; from < NODES; from++) {
      const value = grid[row * NODES + from];
      for (let to = 0; value && to < NODES; to++)
        blurred[to * NODES + row] += value * kernel[NODES + from - to];
    }
  }
  return blurred;
};

const toGrid = ([low, high]: Bounds, leastStep: number) => {
  const step = Math.max((high - low) / (NODES - 1), leastStep);
  const place = (value: number) =>
    Math.max(0, Math.min(NODES - 1.001, (value - low) / step));
  return { step, place };
};

/**
 * Averages the strokes' slopes over a grid and adds them up from the middle
 * outwards. The result says how far across the grain has drifted at a point.
 */
export const fitDrift = (
  strokes: Stroke[],
  alongBounds: Bounds,
  acrossBounds: Bounds,
  textSize: number,
) => {
  const along = toGrid(alongBounds, FINEST.along * textSize);
  const across = toGrid(acrossBounds, FINEST.across * textSize);
  const [slopes, weights] = [0, 1].map(() => new Float64Array(NODES * NODES));
  for (const { from, to, trust } of strokes) {
    if (to[0] <= from[0]) continue;
    const slope = (to[1] - from[1]) / (to[0] - from[0]);
    const [start, end] = [along.place(from[0]), along.place(to[0])];
    const row = Math.round(across.place((from[1] + to[1]) / 2));
    for (let step = Math.floor(start); step < end; step++) {
      const weight = trust * (Math.min(end, step + 1) - Math.max(start, step));
      slopes[row * NODES + step] += weight * slope;
      weights[row * NODES + step] += weight;
    }
  }
  const [slopeSums, weightSums] = [slopes, weights].map((grid) =>
    KERNELS.reduce(blurRows, grid),
  );
  const middleNode = Math.round(
    along.place((alongBounds[0] + alongBounds[1]) / 2),
  );
  const drift = new Float64Array(NODES * NODES);
  for (let start = 0; start < drift.length; start += NODES) {
    for (let at = start; at < start + NODES - 1; at++) {
      drift[at + 1] =
        drift[at] + (along.step * slopeSums[at]) / (weightSums[at] + STIFFNESS);
    }
    const middle = drift[start + middleNode];
    for (let at = start; at < start + NODES; at++) drift[at] -= middle;
  }
  return (alongValue: number, acrossValue: number): number => {
    const [x, y] = [along.place(alongValue), across.place(acrossValue)];
    const at = Math.floor(y) * NODES + Math.floor(x);
    const inRow = (node: number) =>
      drift[node] + (drift[node + 1] - drift[node]) * (x % 1);
    return inRow(at) + (inRow(at + NODES) - inRow(at)) * (y % 1);
  };
};
