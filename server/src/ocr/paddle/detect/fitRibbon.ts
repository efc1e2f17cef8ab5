import type { Point } from "@right-click/common/page/words";
import type { Blob } from "@/ocr/paddle/detect/blobs";
import type { Ribbon } from "@/ocr/ribbon";

/** The detector marks a line's core; this much area over perimeter regrows it. */
const REGROWTH = 1.6;

/** In line heights: bends are followed, the ups and downs of letters are not. */
const SMOOTHING = 2.5;

/** For each pixel's width along a blob: how many pixels, and their summed offsets. */
type Profile = {
  start: number;
  length: number;
  counts: Float64Array;
  offsets: Float64Array;
};

const profileOf = (
  blob: Blob,
  cos: number,
  sin: number,
  mapWidth: number,
): Profile => {
  const { pixels } = blob;
  const along = new Float32Array(pixels.length);
  const across = new Float32Array(pixels.length);
  let start = Infinity;
  let end = -Infinity;
  for (let i = 0; i < pixels.length; i++) {
    const row = (pixels[i] / mapWidth) | 0;
    const x = pixels[i] - row * mapWidth + 0.5 - blob.x;
    const y = row + 0.5 - blob.y;
    along[i] = x * cos + y * sin;
    across[i] = y * cos - x * sin;
    start = Math.min(start, along[i] - 0.5);
    end = Math.max(end, along[i] + 0.5);
  }
  const counts = new Float64Array(Math.ceil(end - start));
  const offsets = new Float64Array(counts.length);
  for (let i = 0; i < pixels.length; i++) {
    const bin = (along[i] - start) | 0;
    counts[bin] += 1;
    offsets[bin] += across[i];
  }
  return { start, length: end - start, counts, offsets };
};

/** How far the blob's middle lies off its axis at `place`, by a local straight fit. */
const offsetAt = (
  { length, counts, offsets }: Profile,
  place: number,
  reach: number,
) => {
  const centre = Math.max(reach / 2, Math.min(length - reach / 2, place));
  const last = Math.min(counts.length - 1, centre + reach);
  const sums = { n: 0, x: 0, xx: 0, y: 0, xy: 0 };
  for (let bin = Math.max(0, Math.ceil(centre - reach)); bin <= last; bin++) {
    const nearness = 1 - ((bin - centre) / reach) ** 2;
    const x = bin + 0.5 - place;
    sums.n += nearness * counts[bin];
    sums.x += nearness * counts[bin] * x;
    sums.xx += nearness * counts[bin] * x * x;
    sums.y += nearness * offsets[bin];
    sums.xy += nearness * offsets[bin] * x;
  }
  return (
    (sums.xx * sums.y - sums.x * sums.xy) / (sums.n * sums.xx - sums.x ** 2)
  );
};

/** The line of text whose core is `blob` and which runs at about `angle`. */
export const fitRibbon = (
  blob: Blob,
  angle: number,
  mapWidth: number,
): Ribbon => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const profile = profileOf(blob, cos, sin, mapWidth);
  const { start, length } = profile;
  const thickness = blob.pixels.length / length + 0.5;
  const margin = (REGROWTH * length * thickness) / (2 * (length + thickness));
  const height = thickness + 2 * margin;
  const canBend = length >= 3 * height;
  const steps = Math.max(1, Math.round(length / height));
  const spine = Array.from({ length: steps + 1 }, (_, step): Point => {
    const place = ((length + 2 * margin) * step) / steps - margin;
    const across = canBend ? offsetAt(profile, place, SMOOTHING * height) : 0;
    const along = start + place;
    return [
      blob.x + along * cos - across * sin,
      blob.y + along * sin + across * cos,
    ];
  });
  return { spine, height };
};
