import { type Plane, planeOf } from "@right-click/common/scan/plane";

/** Fills the pixels that are not known, smoothly, from those that are. */
export const fillIn = (plane: Plane, isKnown: Float32Array): Plane => {
  const { width, height, data } = plane;
  if (data.length === 1) return plane;
  const half = { width: (width + 1) >> 1, height: (height + 1) >> 1 };
  const [sums, counts] = [0, 1].map(
    () => new Float32Array(half.width * half.height),
  );
  for (let y = 0, at = 0; y < height; y++)
    for (let x = 0; x < width; x++, at++) {
      if (!isKnown[at]) continue;
      const parent = (y >> 1) * half.width + (x >> 1);
      sums[parent] += data[at];
      counts[parent]++;
    }
  const coarse = fillIn(
    planeOf(half, (at) => sums[at] / (counts[at] || 1)),
    counts,
  ).data;
  const filled = data.slice();
  const neighbour = (at: number, count: number) =>
    Math.min(Math.max((at >> 1) + (at & 1 ? 1 : -1), 0), count - 1);
  for (let y = 0, at = 0; y < height; y++) {
    const [near, far] = [
      (y >> 1) * half.width,
      neighbour(y, half.height) * half.width,
    ];
    for (let x = 0; x < width; x++, at++) {
      if (isKnown[at]) continue;
      const [own, other] = [x >> 1, neighbour(x, half.width)];
      filled[at] =
        (9 * coarse[near + own] +
          3 * (coarse[near + other] + coarse[far + own]) +
          coarse[far + other]) /
        16;
    }
  }
  return { width, height, data: filled };
};
