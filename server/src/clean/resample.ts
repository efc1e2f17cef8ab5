import { dilate, type Plane } from "@right-click/common/scan/plane";
import type { Mapping } from "@/clean/guides";
import { rescale, toGrey } from "@/clean/pixels";
import type { Size } from "@/documents/source";
import type { Raster } from "@/pixels/raster";

/** The mapping is worked out once in this many pixels, and taken as straight between. */
const MESH = 16;

/** Places are whole numbers of this many parts of a pixel, which is much the quicker. */
const PARTS = 1024;
const PART_BITS = 10;

/** Fills `data` from `at` with the photo's pixels along a straight line, each blended from the four around it. */
const drawStretch = (
  { width, height, channels, data: source }: Raster,
  data: Uint8Array,
  at: number,
  count: number,
  line: Int32Array,
) => {
  const lastX = (width - 1) * PARTS - 1;
  const lastY = (height - 1) * PARTS - 1;
  const stride = width * channels;
  for (let channel = 0; channel < channels; channel++)
    for (let step = 0; step < count; step++) {
      const x = Math.min(Math.max(line[0] + step * line[2], 0), lastX);
      const y = Math.min(Math.max(line[1] + step * line[3], 0), lastY);
      const across = x & (PARTS - 1);
      const above =
        (y >> PART_BITS) * stride + (x >> PART_BITS) * channels + channel;
      const below = above + stride;
      const upper =
        source[above] * PARTS +
        (source[above + channels] - source[above]) * across;
      const lower =
        source[below] * PARTS +
        (source[below + channels] - source[below]) * across;
      data[(at + step) * channels + channel] =
        (upper * PARTS +
          (lower - upper) * (y & (PARTS - 1)) +
          (PARTS * PARTS) / 2) >>
        (2 * PART_BITS);
    }
};

/** Draws a picture whose every pixel comes from where `toPhoto` says. Past the photo, its border repeats. What is far from `isWanted` stays black. */
export const resample = (
  photo: Raster,
  { width, height }: Size,
  toPhoto: Mapping,
  isWanted?: Plane,
): Raster => {
  const near =
    isWanted &&
    dilate(isWanted, Math.ceil((MESH * isWanted.width) / width) + 1);
  const data = new Uint8Array(width * height * photo.channels);
  const meshRow = (y: number) => {
    const places = new Float64Array(2 * Math.ceil(width / MESH) + 2);
    for (let at = 0; at < places.length; at += 2) {
      const place = toPhoto([(at / 2) * MESH + 0.5, y + 0.5]);
      places[at] = (place[0] - 0.5) * PARTS;
      places[at + 1] = (place[1] - 0.5) * PARTS;
    }
    return places;
  };
  const line = new Int32Array(4);
  let below = meshRow(0);
  const row = below.slice();
  for (let top = 0; top < height; top += MESH) {
    const above = below;
    below = meshRow(top + MESH);
    for (let y = top; y < Math.min(height, top + MESH); y++) {
      for (let at = 0; at < row.length; at++)
        row[at] = above[at] + ((below[at] - above[at]) * (y - top)) / MESH;
      for (let x = 0, at = 0; x < width; x += MESH, at += 2) {
        if (
          near &&
          !near.data[
            Math.floor((y * near.height) / height) * near.width +
              Math.floor((x * near.width) / width)
          ]
        )
          continue;
        for (let axis = 0; axis < 2; axis++) {
          line[axis] = Math.round(row[at + axis]);
          line[2 + axis] = Math.round(
            (row[at + axis + 2] - row[at + axis]) / MESH,
          );
        }
        drawStretch(
          photo,
          data,
          y * width + x,
          Math.min(MESH, width - x),
          line,
        );
      }
    }
  }
  return { width, height, channels: photo.channels, data };
};

export type FlatPage = ReturnType<typeof flatPage>;

/** A page that can be drawn from its photo at any scale. `enlargement` is its pixels to each of the photo's. */
export const flatPage = (
  photo: Raster,
  size: Size,
  toPhoto: Mapping,
  enlargement: number,
) => ({
  ...size,
  enlargement,
  draw: async (scale: number, kind: "colour" | "grey", isWanted?: Plane) => {
    const [width, height] = [size.width, size.height].map((side) =>
      Math.max(2, Math.round(side * scale)),
    );
    const whole = kind === "grey" ? toGrey(photo) : photo;
    // Sampling alone would skip the pixels of a much finer photo, and blur those of a coarser one.
    const zoom = scale * enlargement;
    const source =
      zoom < 2 / 3 || (zoom > 1.2 && kind === "grey")
        ? await rescale(whole, zoom)
        : whole;
    return resample(
      source,
      { width, height },
      ([x, y]) => {
        const [across, down] = toPhoto([
          (x * size.width) / width,
          (y * size.height) / height,
        ]);
        return [
          (across * source.width) / photo.width,
          (down * source.height) / photo.height,
        ];
      },
      isWanted,
    );
  },
});
