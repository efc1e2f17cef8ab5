import type { Raster } from "@/pixels/raster";

/** Connected pixels of a map, as indexes into its data. */
export type Blob = Int32Array;

/** Groups the pixels that are `isOpen` (and closes them) by touching sides. */
const flood = (
  isOpen: Uint8Array,
  width: number,
  seeds: Iterable<number>,
  queue: Int32Array,
) => {
  const blobs: Blob[] = [];
  let end = 0;
  const visit = (pixel: number) => {
    if (!isOpen[pixel]) return;
    isOpen[pixel] = 0;
    queue[end++] = pixel;
  };
  for (const seed of seeds) {
    const start = end;
    visit(seed);
    for (let next = start; next < end; next++) {
      const pixel = queue[next];
      const x = pixel % width;
      if (x > 0) visit(pixel - 1);
      if (x < width - 1) visit(pixel + 1);
      if (pixel >= width) visit(pixel - width);
      if (pixel + width < isOpen.length) visit(pixel + width);
    }
    if (end > start) blobs.push(queue.subarray(start, end));
  }
  return blobs;
};

export const findBlobs = ({ data, width }: Raster, threshold: number) => {
  const isOpen = new Uint8Array(data.length);
  const seeds: number[] = [];
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (data[pixel] <= threshold) continue;
    isOpen[pixel] = 1;
    seeds.push(pixel);
  }
  return flood(isOpen, width, seeds, new Int32Array(seeds.length));
};
