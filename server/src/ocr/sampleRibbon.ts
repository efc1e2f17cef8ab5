import { crossSectionAt, type Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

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
  for (let column = 0; column < width * grid; column++) {
    const [[topX, topY], [bottomX, bottomY]] = crossSectionAt(
      ribbon,
      (column + 0.5) / (width * grid),
    );
    const stepX = (bottomX - topX) / (height * grid);
    const stepY = (bottomY - topY) / (height * grid);
    for (let row = 0; row < height * grid; row++) {
      const x = Math.max(0, Math.min(lastX, topX + (row + 0.5) * stepX - 0.5));
      const y = Math.max(0, Math.min(lastY, topY + (row + 0.5) * stepY - 0.5));
      const left = x | 0;
      const top = y | 0;
      const right = left < lastX ? channels : 0;
      const below = top < lastY ? stride : 0;
      const to = ((row / grid) | 0) * width + ((column / grid) | 0);
      for (let channel = 0; channel < channels; channel++) {
        const at = top * stride + left * channels + channel;
        const upper = data[at] + (data[at + right] - data[at]) * (x - left);
        const lower =
          data[at + below] +
          (data[at + below + right] - data[at + below]) * (x - left);
        crop[(channels - 1 - channel) * plane + to] +=
          (upper + (lower - upper) * (y - top)) * weight;
      }
    }
  }
  return crop;
};
