import type { Mapping } from "@/clean/guides";
import { rescale, toGrey } from "@/clean/pixels";
import type { Size } from "@/documents/source";
import type { Raster } from "@/pixels/raster";

/** The mapping is worked out once in this many pixels, and taken as straight between. */
const MESH = 16;

/** Draws a picture whose every pixel comes from where `toPhoto` says. Past the photo, its border repeats. */
export const resample = (
  photo: Raster,
  { width, height }: Size,
  toPhoto: Mapping,
): Raster => {
  const { channels, data: source } = photo;
  const data = new Uint8Array(width * height * channels);
  const [lastX, lastY] = [photo.width - 1.001, photo.height - 1.001];
  const stride = photo.width * channels;
  const meshRow = (y: number) =>
    Array.from({ length: Math.ceil(width / MESH) + 1 }, (_, column) =>
      toPhoto([column * MESH + 0.5, y + 0.5]),
    );

  const drawStretch = (
    to: number,
    count: number,
    x: number,
    y: number,
    stepX: number,
    stepY: number,
  ) => {
    for (let step = 0; step < count; step++, x += stepX, y += stepY) {
      const left = (x > 0 ? (x < lastX ? x : lastX) : 0) * 256;
      const top = (y > 0 ? (y < lastY ? y : lastY) : 0) * 256;
      const across = left & 255;
      const down = top & 255;
      let at = (top >> 8) * stride + (left >> 8) * channels;
      for (let channel = 0; channel < channels; channel++, at++) {
        const upper =
          source[at] * (256 - across) + source[at + channels] * across;
        const lower =
          source[at + stride] * (256 - across) +
          source[at + stride + channels] * across;
        data[to++] = (upper * (256 - down) + lower * down + 32_768) >> 16;
      }
    }
  };

  let below = meshRow(0);
  for (let top = 0; top < height; top += MESH) {
    const above = below;
    below = meshRow(top + MESH);
    for (let y = top; y < Math.min(height, top + MESH); y++) {
      const share = (y - top) / MESH;
      const at = (column: number, axis: number) =>
        above[column][axis] +
        (below[column][axis] - above[column][axis]) * share -
        0.5;
      for (let x = 0, column = 0; x < width; x += MESH, column++)
        drawStretch(
          (y * width + x) * channels,
          Math.min(MESH, width - x),
          at(column, 0),
          at(column, 1),
          (at(column + 1, 0) - at(column, 0)) / MESH,
          (at(column + 1, 1) - at(column, 1)) / MESH,
        );
    }
  }
  return { width, height, channels, data };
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
  draw: async (scale: number, kind: "colour" | "grey") => {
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
    return resample(source, { width, height }, ([x, y]) => {
      const [across, down] = toPhoto([
        (x * size.width) / width,
        (y * size.height) / height,
      ]);
      return [
        (across * source.width) / photo.width,
        (down * source.height) / photo.height,
      ];
    });
  },
});
