import type { Raster } from "@/pixels/raster";

/** Touching pixels of a text map, as indexes into its data, and their shape. */
export type Blob = {
  pixels: Int32Array;
  x: number;
  y: number;
  /** Of its long axis. */
  angle: number;
  length: number;
  /** Length over thickness. */
  elongation: number;
  /** The mean of the map over it, from 0 to 1. */
  likelihood: number;
};

/** Smaller specks are noise at any scale that text can be found at. */
const FEWEST_PIXELS = 9;

/** The variance of a bar one pixel long. */
const PIXEL_VARIANCE = 1 / 12;

const measure = (pixels: Int32Array, { width, data }: Raster): Blob => {
  const sums = { x: 0, y: 0, xx: 0, xy: 0, yy: 0, value: 0 };
  for (let i = 0; i < pixels.length; i++) {
    const pixel = pixels[i];
    const x = (pixel % width) + 0.5;
    const y = Math.floor(pixel / width) + 0.5;
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    sums.value += data[pixel];
  }
  const count = pixels.length;
  const [x, y] = [sums.x / count, sums.y / count];
  const xx = sums.xx / count - x * x + PIXEL_VARIANCE;
  const xy = sums.xy / count - x * y;
  const yy = sums.yy / count - y * y + PIXEL_VARIANCE;
  const spread = Math.hypot((xx - yy) / 2, xy);
  const [major, minor] = [(xx + yy) / 2 + spread, (xx + yy) / 2 - spread];
  return {
    pixels,
    x,
    y,
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    length: Math.sqrt(major / PIXEL_VARIANCE),
    elongation: Math.sqrt(major / minor),
    likelihood: sums.value / count / 255,
  };
};

/** Moves the open pixels that touch `seed` into `queue`, and counts them. */
const flood = (
  isOpen: Uint8Array,
  width: number,
  seed: number,
  queue: Int32Array,
) => {
  let end = 0;
  const visit = (pixel: number) => {
    if (!isOpen[pixel]) return;
    isOpen[pixel] = 0;
    queue[end++] = pixel;
  };
  visit(seed);
  for (let next = 0; next < end; next++) {
    const pixel = queue[next];
    const x = pixel % width;
    if (x > 0) visit(pixel - 1);
    if (x < width - 1) visit(pixel + 1);
    if (pixel >= width) visit(pixel - width);
    if (pixel + width < isOpen.length) visit(pixel + width);
  }
  return end;
};

const pixelsAbove = (data: Uint8Array, threshold: number) => {
  const pixels = new Int32Array(data.length);
  let count = 0;
  for (let pixel = 0; pixel < data.length; pixel++)
    if (data[pixel] > threshold) pixels[count++] = pixel;
  return pixels.subarray(0, count);
};

/** Makes a search for the blobs above a likelihood, in a blob or the whole map. */
export const blobFinder = (map: Raster) => {
  const { data, width } = map;
  const isOpen = new Uint8Array(data.length);
  return (likelihood: number, within?: Blob): Blob[] => {
    const threshold = Math.floor(likelihood * 255);
    const seeds = within?.pixels ?? pixelsAbove(data, threshold);
    for (let i = 0; i < seeds.length; i++)
      isOpen[seeds[i]] = data[seeds[i]] > threshold ? 1 : 0;
    let queue = new Int32Array(seeds.length);
    const blobs: Blob[] = [];
    for (let i = 0; i < seeds.length; i++) {
      if (!isOpen[seeds[i]]) continue;
      const count = flood(isOpen, width, seeds[i], queue);
      if (count >= FEWEST_PIXELS)
        blobs.push(measure(queue.subarray(0, count), map));
      queue = queue.subarray(count);
    }
    return blobs;
  };
};
