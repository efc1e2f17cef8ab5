import { median, shareOf, sum } from "../layout/lists";
import { enclose } from "../page/geometry";
import type { Point, Quad } from "../page/words";
import {
  coloursOf,
  dilate,
  erode,
  indexAt,
  logOf,
  patchesOf,
  type Pixels,
  type Plane,
  planeOf,
  steepnessOf,
  wipe,
} from "./plane";

export type Surface = ReturnType<typeof describeSurface>;

/** Marks up to twice this many pixels across are print. */
const PRINT_REACH = 3;
/** How much darker than its paper print is, once it has blurred into it, and how much of a printed patch it covers. */
const PRINT_DEPTH = 0.2;
const LEAST_PRINT_SHARE = 0.005;
/** As a share of the photo: a smaller patch is a part of a pattern on the ground. */
const LEAST_PRINTED_AREA = 0.03;
/** Light changes by less than this share from one side of a pixel to the other. */
const GENTLE_CHANGE = 0.03;
/** Paper in shadow is at most this much darker, and this much off its tint, as logarithms. */
const DEEPEST_SHADE = 0.7;
const TINT_LEEWAY = 0.15;

/** Whether, among the seeds, thin marks are lighter than what they stand on. */
const isLightOnDark = (light: Plane, seeds: Point[]) => {
  const [[left, top], , [right, bottom]] = enclose(
    seeds.map((seed): Quad => [seed, seed, seed, seed]),
    0,
  );
  const [lightest, darkest] = [dilate, erode].map(
    (spread) => spread(light, PRINT_REACH).data,
  );
  const among: number[] = [];
  for (let y = top; y <= bottom; y += 2)
    for (let x = left; x <= right; x += 2) among.push(indexAt(light, [x, y]));
  const inPhoto = among.filter((at) => at >= 0);
  return (
    sum(inPhoto, (at) => lightest[at] - light.data[at]) >
    1.5 * sum(inPhoto, (at) => light.data[at] - darkest[at])
  );
};

/**
 * A small photo's colours with the print wiped off. `isGround` marks what has
 * another colour than the paper at the seeds. `isPaper` marks what can be reached
 * from them without crossing an edge, and printed paper beyond a shadow or a picture.
 */
export const describeSurface = (
  photo: Pixels,
  seeds: Point[],
  isRead: boolean,
) => {
  const { width, height } = photo;
  const given = coloursOf(photo);
  const planes = isLightOnDark(given[1], seeds)
    ? given.map((plane) => planeOf(plane, (at) => 255 - plane.data[at]))
    : given;
  const wiped = planes.map((plane) => wipe(plane, PRINT_REACH));
  const colours = wiped.map(logOf);
  const seeded = new Set(seeds.map((seed) => indexAt(photo, seed)));
  seeded.delete(-1);

  const [red, green, blue] = colours.map(({ data }) => {
    const paper = median([...seeded].map((at) => data[at]));
    return planeOf(photo, (at) => data[at] - paper).data;
  });
  const isGround = planeOf(photo, (at) =>
    Number(
      green[at] < -DEEPEST_SHADE ||
        Math.abs(red[at] - green[at]) + Math.abs(blue[at] - green[at]) >
          TINT_LEEWAY,
    ),
  ).data;

  const isPrint = (at: number) =>
    !isGround[at] && planes[1].data[at] < (1 - PRINT_DEPTH) * wiped[1].data[at];
  const isAtFrame = (at: number) =>
    at < width || at >= width * (height - 1) || (at + 1) % width < 2;
  // Once the page is read, marks out to the photo's border are the grain of a desk, or they would be text.
  const isPrinted = (patch: number[]) =>
    shareOf(patch, isPrint) > LEAST_PRINT_SHARE &&
    patch.length > LEAST_PRINTED_AREA * width * height &&
    !(isRead && patch.some(isAtFrame));
  // Widening the edges closes the gaps where paper and ground are alike.
  const steepness = dilate(steepnessOf(colours), 1).data;
  const isPaper = new Uint8Array(steepness.length);
  for (const patch of patchesOf(photo, (at) => steepness[at] < GENTLE_CHANGE))
    if (patch.some((at) => seeded.has(at)) || isPrinted(patch))
      for (const at of patch) isPaper[at] = 1;
  return { width, height, colours, isPaper, isGround };
};
