import { best, pairsOf, quantile } from "@right-click/common/layout/lists";
import range from "lodash/range.js";
import type { Plane } from "@/ink/inkMask";
import { tonesOf } from "@/ocr/paddle/tones";

type Span = [from: number, to: number];

/** In widths of a character: newspapers flatten their type, and books space it out. */
const PITCHES = range(0.75, 1.35, 0.05);
/** What a cell costs for being a whole pitch too long, beside a cut through the usual amount of ink. */
const STIFFNESS = 4;
/** Shares of a cell. */
const SMALL = 0.45;
const THIN = 0.22;
const OFF_CENTRE = 0.17;

/** From 0 for paper to 1 for ink, whichever is the darker. */
const inkOf = (levels: Uint8Array) => {
  const { paper, ink } = tonesOf(levels);
  return Float32Array.from(levels).map((level) =>
    Math.max(0, (level - paper) / (ink - paper || 1)),
  );
};

/** The cuts that part even cells, through the least ink. */
const cutsAt = (pitch: number, profile: Float32Array) => {
  const costs = new Float32Array(profile.length).fill(Infinity);
  const previous = new Int32Array(profile.length).fill(-1);
  profile.forEach((ink, x) => {
    if (x < pitch) costs[x] = ink;
    for (
      let from = Math.max(0, Math.ceil(x - 1.5 * pitch));
      from < x - pitch / 2;
      from++
    ) {
      const cost =
        costs[from] + ink + STIFFNESS * ((x - from) / pitch - 1) ** 2;
      if (cost < costs[x]) [costs[x], previous[x]] = [cost, from];
    }
  });
  const ends = range(
    Math.max(0, Math.ceil(profile.length - pitch)),
    profile.length,
  );
  const end = best(ends, (x) => -costs[x]) ?? 0;
  const cuts = [];
  for (let x = end; x >= 0; x = previous[x]) cuts.unshift(x);
  return { cuts, cost: costs[end] / cuts.length };
};

const spanOf = (
  places: number[],
  isInked: (place: number) => boolean,
): Span => [
  places.findIndex(isInked) / places.length,
  (places.findLastIndex(isInked) + 1) / places.length,
];

/** Where a cell's new pixels come from. Brackets and long vowels are printed turned, and so lie right already. */
const moveFor = (along: Span, across: Span) => {
  const [length, breadth] = [along, across].map(([from, to]) => to - from);
  const isOffCentre = Math.abs((along[0] + along[1]) / 2 - 0.5) > OFF_CENTRE;
  if (length < SMALL && breadth < SMALL)
    return (x: number, y: number) => [x, 1 - y];
  if (breadth < THIN || (length < SMALL && isOffCentre)) return;
  return (x: number, y: number) => [y, 1 - x];
};

/**
 * A column of Japanese, laid on its side, loses its stops and small kana in
 * reading. This turns each character upright where it lies, in every plane.
 */
export const setUpright = ({ data, width, height }: Plane, stretch: number) => {
  const size = width * height;
  const ink = inkOf(data.subarray(0, size));
  const [byRow, byColumn] = [height, width].map(
    (count) => new Float32Array(count),
  );
  ink.forEach((value, at) => {
    byRow[(at / width) | 0] += value;
    byColumn[at % width] += value;
  });
  const faint = 0.15 * quantile(byRow, 0.7);
  let [top, bottom] = [height >> 1, height >> 1];
  while (top > 0 && byRow[top] > faint) top--;
  while (bottom < height - 2 && byRow[bottom] > faint) bottom++;
  if (bottom - top < height / 3) return data;

  const usual = quantile(byColumn, 0.7) || 1;
  const profile = byColumn.map((value) => value / usual);
  const { cuts = [] } =
    best(
      PITCHES.map((pitch) => cutsAt(pitch * (bottom - top) * stretch, profile)),
      ({ cost }) => -cost,
    ) ?? {};
  const upright = data.slice();
  const rows = range(top, bottom + 1);
  for (const [left, right] of pairsOf(cuts)) {
    const columns = range(left, right);
    const isInk = (x: number, y: number) => ink[y * width + x] > 0.4;
    const move = moveFor(
      spanOf(columns, (x) => rows.some((y) => isInk(x, y))),
      spanOf(rows, (y) => columns.some((x) => isInk(x, y))),
    );
    if (!move) continue;
    for (const y of rows)
      for (const x of columns) {
        const [u, v] = move(
          (x - left) / (right - left),
          (y - top) / (bottom - top),
        );
        const [fromX, fromY] = [
          left + u * (right - left),
          top + v * (bottom - top),
        ];
        const between = (at: number) =>
          data[at] + (data[at + 1] - data[at]) * (fromX % 1);
        for (let plane = 0; plane < data.length; plane += size) {
          const at = plane + (fromY | 0) * width + (fromX | 0);
          upright[plane + y * width + x] =
            between(at) + (between(at + width) - between(at)) * (fromY % 1);
        }
      }
  }
  return upright;
};
