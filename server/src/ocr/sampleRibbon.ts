import { crossSectionAt, type Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** Four numbers a column: its top, from the first pixel's centre, and the way to its bottom. */
const sectionsOf = (ribbon: Ribbon, columns: number) => {
  const sections = new Float64Array(4 * columns);
  for (let column = 0; column < columns; column++) {
    const [top, bottom] = crossSectionAt(ribbon, (column + 0.5) / columns);
    sections[4 * column] = top[0] - 0.5;
    sections[4 * column + 1] = top[1] - 0.5;
    sections[4 * column + 2] = bottom[0] - top[0];
    sections[4 * column + 3] = bottom[1] - top[1];
  }
  return sections;
};

/**
 * Flattens a ribbon into `[channels, height, width]`, from 0 to 255: blue, green
 * and red, or grey alone.
 */
export const sampleRibbon = (
  page: Raster,
  ribbon: Ribbon,
  height: number,
  width: number,
) => {
  const { data, channels } = page;
  const plane = height * width;
  const crop = new Float32Array(channels * plane);
  /** Large text is averaged over a grid of samples, or thin strokes vanish. */
  const grid = Math.max(
    1,
    Math.min(4, Math.round(ribbon.height / height + 0.1)),
  );
  const weight = 1 / (grid * grid);
  const [lastX, lastY] = [page.width - 1, page.height - 1];
  const stride = page.width * channels;
  const columns = width * grid;
  const sections = sectionsOf(ribbon, columns);
  for (let row = 0; row < height * grid; row++) {
    const down = (row + 0.5) / (height * grid);
    let to = Math.floor(row / grid) * width;
    for (let column = 0, filled = 0; column < columns; column++) {
      const section = 4 * column;
      let x = sections[section] + down * sections[section + 2];
      let y = sections[section + 1] + down * sections[section + 3];
      x = x > 0 ? (x < lastX ? x : lastX) : 0;
      y = y > 0 ? (y < lastY ? y : lastY) : 0;
      const left = x | 0;
      const top = y | 0;
      const right = left < lastX ? channels : 0;
      const below = top < lastY ? stride : 0;
      let at = top * stride + left * channels;
      for (
        let into = to + (channels - 1) * plane;
        into >= 0;
        into -= plane, at++
      ) {
        const upper = data[at] + (data[at + right] - data[at]) * (x - left);
        const lower =
          data[at + below] +
          (data[at + below + right] - data[at + below]) * (x - left);
        crop[into] += (upper + (lower - upper) * (y - top)) * weight;
      }
      if (++filled < grid) continue;
      filled = 0;
      to += 1;
    }
  }
  return crop;
};
