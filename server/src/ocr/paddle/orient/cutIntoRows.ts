import { quantile } from "@right-click/common/layout/lists";
import { tonesOf } from "@/ocr/paddle/tones";
import { aspectOf, crossSectionAt, lengthOf, type Ribbon } from "@/ocr/ribbon";
import { sampleRibbon } from "@/ocr/sampleRibbon";
import type { Raster } from "@/pixels/raster";

const SAMPLES_ACROSS = 32;

/** A line's band is about this much taller than its ink. */
const BAND_PER_INK = 1.6;

/** How dark the darkest ink is at each step down a ribbon, rules along it aside. */
const inkDown = (page: Raster, ribbon: Ribbon, steps: number) => {
  const samples = sampleRibbon(page, ribbon, SAMPLES_ACROSS, steps).subarray(
    0,
    SAMPLES_ACROSS * steps,
  );
  const { isDarkInk } = tonesOf(samples);
  const ink = new Float32Array(steps);
  for (let across = 3; across < SAMPLES_ACROSS - 3; across++) {
    const lane = samples.subarray(across * steps, (across + 1) * steps);
    const paper = quantile(lane, isDarkInk ? 0.85 : 0.15);
    lane.forEach((value, step) => {
      ink[step] = Math.max(
        ink[step],
        isDarkInk ? paper - value : value - paper,
      );
    });
  }
  return ink;
};

const rowsOf = (page: Raster, stack: Ribbon): Ribbon[] => {
  const steps = Math.max(2, Math.round(aspectOf(stack) * SAMPLES_ACROSS));
  const ink = inkDown(page, stack, steps);
  const threshold = quantile(ink, 0.8) * 0.5;
  const bands: { start: number; end: number }[] = [];
  ink.forEach((value, step) => {
    if (value <= threshold) return;
    const last = bands.at(-1);
    if (last?.end === step) last.end += 1;
    else bands.push({ start: step, end: step + 1 });
  });
  const tallest = Math.max(...bands.map(({ start, end }) => end - start));
  return bands
    .filter(
      ({ start, end }) =>
        end - start > Math.min(tallest, SAMPLES_ACROSS / 2) * 0.45,
    )
    .map(({ start, end }) => {
      const height = ((end - start) / steps) * lengthOf(stack) * BAND_PER_INK;
      const wide = { ...stack, height: stack.height + height * 0.15 };
      const [right, left] = crossSectionAt(wide, (start + end) / 2 / steps);
      return { spine: [left, right], height };
    });
};

/**
 * Cuts each ribbon, which runs down the page, at the gaps in its ink, into
 * short lines that run across it.
 */
export const cutIntoRows = (job: { page: Raster; stacks: Ribbon[] }) =>
  job.stacks.map((stack) => rowsOf(job.page, stack));
