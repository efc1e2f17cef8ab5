import range from "lodash/range.js";
import { crossSectionAt, type Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** Places are in 256ths of a pixel, since integers are faster here. */
const BITS = 8;
const PIXEL = 1 << BITS;

/** A ribbon is as good as straight over so many columns. */
const STRAIGHT_COLUMNS = 16;

/** A column's top, from the first pixel's centre, and the way to its bottom. */
const sectionAt = (ribbon: Ribbon, share: number) => {
  const [[x, y], bottom] = crossSectionAt(ribbon, share);
  return Float64Array.of(x - 0.5, y - 0.5, bottom[0] - x, bottom[1] - y);
};

/** The four numbers of each column's section. */
const sectionsOf = (ribbon: Ribbon, columns: number) => {
  const stops = range(0, columns + STRAIGHT_COLUMNS, STRAIGHT_COLUMNS).map(
    (column) => sectionAt(ribbon, (column + 0.5) / columns),
  );
  const sections = new Float64Array(4 * columns);
  for (let at = 0; at < sections.length; at++) {
    const place = (at >> 2) / STRAIGHT_COLUMNS;
    const stop = place | 0;
    const before = stops[stop][at & 3];
    const after = stops[stop + 1][at & 3];
    sections[at] = (before + (after - before) * (place - stop)) * PIXEL;
  }
  return sections;
};

/** Three numbers a column: the pixel above and left of its sample, and how far right and down that is. */
const placeRow = (
  { width, height, channels }: Raster,
  sections: Float64Array,
  down: number,
  places: Int32Array,
) => {
  const lastX = Math.max(0, (width - 1) * PIXEL - 1);
  const lastY = Math.max(0, (height - 1) * PIXEL - 1);
  for (let from = 0, to = 0; to < places.length; from += 4, to += 3) {
    let x = (sections[from] + down * sections[from + 2]) | 0;
    let y = (sections[from + 1] + down * sections[from + 3]) | 0;
    x = x > 0 ? (x < lastX ? x : lastX) : 0;
    y = y > 0 ? (y < lastY ? y : lastY) : 0;
    places[to] = ((y >> BITS) * width + (x >> BITS)) * channels;
    places[to + 1] = x & (PIXEL - 1);
    places[to + 2] = y & (PIXEL - 1);
  }
};

/** Adds one channel's samples, each times `PIXEL` squared, to `sums`. */
const addRow = (
  { width, height, channels, data }: Raster,
  channel: number,
  places: Int32Array,
  sums: Int32Array,
) => {
  const right = width > 1 ? channels : 0;
  const below = height > 1 ? width * channels : 0;
  for (let from = 0, to = 0; to < sums.length; from += 3, to++) {
    const at = places[from] + channel;
    const across = places[from + 1];
    const topLeft = data[at];
    const bottomLeft = data[at + below];
    const top =
      (topLeft << BITS) + Math.imul(data[at + right] - topLeft, across);
    const bottom =
      (bottomLeft << BITS) +
      Math.imul(data[at + below + right] - bottomLeft, across);
    sums[to] += (top << BITS) + Math.imul(bottom - top, places[from + 2]);
  }
};

/** Flattens a ribbon into `[channels, height, width]`: blue, green and red, or grey alone. */
export const sampleRibbon = (
  page: Raster,
  ribbon: Ribbon,
  height: number,
  width: number,
) => {
  const { channels } = page;
  /** Large text is averaged over a grid of samples, or thin strokes vanish. */
  const grid = Math.max(
    1,
    Math.min(4, Math.round(ribbon.height / height + 0.1)),
  );
  const weight = 1 / (grid * PIXEL) ** 2;
  const sections = sectionsOf(ribbon, width * grid);
  const places = new Int32Array(3 * width * grid);
  const sumsByChannel = Array.from(
    { length: channels },
    () => new Int32Array(width * grid),
  );
  const crop = new Uint8Array(channels * height * width);
  for (let row = 0; row < height; row++) {
    for (let step = 0.5; step < grid; step++) {
      placeRow(page, sections, (row + step / grid) / height, places);
      sumsByChannel.forEach((sums, channel) =>
        addRow(page, channel, places, sums),
      );
    }
    sumsByChannel.forEach((sums, channel) => {
      const start = ((channels - 1 - channel) * height + row) * width;
      for (let column = 0, from = 0; column < width; column++) {
        let total = 0;
        for (let step = 0; step < grid; step++) total += sums[from++];
        crop[start + column] = total * weight + 0.5;
      }
      sums.fill(0);
    });
  }
  return crop;
};
