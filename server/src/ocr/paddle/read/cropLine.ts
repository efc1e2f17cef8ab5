import type { Ribbon } from "@/ocr/ribbon";
import { sampleRibbon } from "@/ocr/sampleRibbon";
import type { Raster } from "@/pixels/raster";

/** The reader's input: `[3, height, width]`, from -1 to 1. */
export const cropLine = (
  page: Raster,
  ribbon: Ribbon,
  height: number,
  width: number,
) => {
  const samples = sampleRibbon(page, ribbon, height, width);
  for (let i = 0; i < samples.length; i++) samples[i] = samples[i] / 127.5 - 1;
  if (page.channels === 3) return samples;
  const crop = new Float32Array(3 * samples.length);
  for (let plane = 0; plane < 3; plane++)
    crop.set(samples, plane * samples.length);
  return crop;
};
