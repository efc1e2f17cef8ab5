import { tilesOf } from "@/ocr/paddle/detect/tiles";
import { heightAtShare, type Ribbon, scaled } from "@/ocr/ribbon";
import { createRaster, type Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

/** Line heights in the detector's pixels: its best for the cost, and its limit. */
const BEST_HEIGHT = 19;
const GREATEST_HEIGHT = 96;

/** The detector marks lines this many of its pixels too tall, at any scale. */
const BLUR = 4;

/** What the detector is shown of one page, in pixels. */
const GLANCE = 300_000;
const LEAST = 1_000_000;
const MOST = 4_500_000;

/** Enlarging further adds no detail; shrinking further may hide small print. */
const GREATEST_SCALE = 2.5;
const LEAST_SCALE = 0.27;

/** The share of the text that may be smaller than the search is scaled for. */
const SMALLER_LINES = 0.25;
const WORTH_ANOTHER_SEARCH = 1.4;

const findAtScale = async (
  model: string,
  page: Raster,
  scale: number,
  workers: Workers,
) => {
  const [width, height] = [page.width, page.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const map = createRaster(width, height, 1);
  await Promise.all(
    tilesOf(width, height, workers.size).map((tile) =>
      workers.run("markText", { model, page, map, tile }),
    ),
  );
  const ribbons = await workers.run("traceLines", map);
  const toPage = Math.max(page.width, page.height) / Math.max(width, height);
  return ribbons.map((ribbon) => scaled(ribbon, toPage));
};

/**
 * Finds the lines of text, pointing either way. A cheap glance tells how large
 * the text is, and the real search is scaled to suit its smaller lines.
 */
export const findLines = async (
  model: string,
  page: Raster,
  workers: Workers,
): Promise<Ribbon[]> => {
  const short = Math.min(page.width, page.height);
  // A long screenshot counts as many pages, so its text is not squeezed.
  const pagePixels = Math.min(page.width * page.height, 2 * short * short);
  const scaleFor = (pixels: number) =>
    Math.min(GREATEST_SCALE, Math.sqrt(pixels / pagePixels));
  const least = Math.max(LEAST_SCALE, scaleFor(LEAST));
  const scaleToSuit = (lines: Ribbon[], foundAt: number) => {
    const marked = heightAtShare(lines, SMALLER_LINES);
    if (!marked) return Math.max(least, scaleFor(2 * LEAST));
    const height = Math.max(marked / 2, marked - BLUR / foundAt);
    const wanted = Math.max(
      least,
      Math.min(scaleFor(MOST), BEST_HEIGHT / height),
    );
    const mostEnlarged = Math.max(1, (2 * BEST_HEIGHT) / height);
    return Math.min(wanted, mostEnlarged, GREATEST_HEIGHT / height);
  };
  const glance = Math.min(1, scaleFor(GLANCE));
  const scale = scaleToSuit(
    await findAtScale(model, page, glance, workers),
    glance,
  );
  const lines = await findAtScale(model, page, scale, workers);
  // Text too small for the glance to measure shows its true size only now.
  const closer = lines.length ? scaleToSuit(lines, scale) : scale;
  return closer > WORTH_ANOTHER_SEARCH * scale
    ? findAtScale(model, page, closer, workers)
    : lines;
};
