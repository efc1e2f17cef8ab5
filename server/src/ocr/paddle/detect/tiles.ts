export type Area = { left: number; top: number; width: number; height: number };

/** The detector's sides must be multiples of this. */
export const DETECTOR_STRIDE = 32;

/** In pixels: a larger tile costs memory, a smaller one is mostly overlap. */
const LARGEST_TILE = 520_000;
const SMALLEST_TILE = 100_000;

const split = (area: Area, parts: number): Area[] => {
  if (parts === 1) return [area];
  const firstParts = Math.floor(parts / 2);
  // A cut along the lines harms fewer of them than a cut through them.
  const [start, side] =
    2 * area.height >= area.width
      ? (["top", "height"] as const)
      : (["left", "width"] as const);
  const strides = (area[side] * firstParts) / parts / DETECTOR_STRIDE;
  const cut = Math.round(strides) * DETECTOR_STRIDE;
  return [
    ...split({ ...area, [side]: cut }, firstParts),
    ...split(
      { ...area, [start]: area[start] + cut, [side]: area[side] - cut },
      parts - firstParts,
    ),
  ];
};

/** Even tiles, as many as keep all the workers busy to the end. */
export const tilesOf = (width: number, height: number, workerCount: number) => {
  const pixels = width * height;
  const rounds = Math.ceil(pixels / LARGEST_TILE / workerCount);
  const count = Math.min(
    rounds * workerCount,
    Math.ceil(pixels / SMALLEST_TILE),
  );
  return split({ left: 0, top: 0, width, height }, count);
};
