import type { Ribbon } from "@/ocr/ribbon";
import { sampleRibbon } from "@/ocr/sampleRibbon";
import type { Raster } from "@/pixels/raster";

/** In grey levels: stretching less than this would only amplify noise. */
const LEAST_CONTRAST = 25;

/** A reader's input: `[3, height, width]`, stretched to run from -1 to 1. */
export const cropLine = (
  page: Raster,
  ribbon: Ribbon,
  height: number,
  width: number,
) => {
  const samples = sampleRibbon(page, ribbon, height, width);
  let darkest = 255;
  let lightest = 0;
  for (let i = 0; i < samples.length; i++) {
    if (samples[i] < darkest) darkest = samples[i];
    if (samples[i] > lightest) lightest = samples[i];
  }
  const gain = 2 / Math.max(LEAST_CONTRAST, lightest - darkest);
  for (let i = 0; i < samples.length; i++)
    samples[i] = (samples[i] - darkest) * gain - 1;
  if (page.channels === 3) return samples;
  const crop = new Float32Array(3 * samples.length);
  for (let plane = 0; plane < 3; plane++)
    crop.set(samples, plane * samples.length);
  return crop;
};
