import { type Area, DETECTOR_STRIDE } from "@/ocr/paddle/detect/markText";
import { aspectOf, type Ribbon, scaled } from "@/ocr/ribbon";
import { createRaster, type Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

const TILE_PIXELS = 700_000;

const tilesOf = ({ width, height }: Raster, workerCount: number): Area[] => {
  const pixels = width * height;
  const rounds = Math.ceil(pixels / TILE_PIXELS / workerCount);
  const count = Math.min(rounds * workerCount, Math.ceil(pixels / 150_000));
  const split = (area: Area, parts: number): Area[] => {
    if (parts === 1) return [area];
    const first = Math.floor(parts / 2);
    const [start, side] =
      area.height >= area.width
        ? (["top", "height"] as const)
        : (["left", "width"] as const);
    const cut =
      Math.round((area[side] * first) / parts / DETECTOR_STRIDE) *
      DETECTOR_STRIDE;
    return [
      ...split({ ...area, [side]: cut }, first),
      ...split(
        { ...area, [start]: area[start] + cut, [side]: area[side] - cut },
        parts - first,
      ),
    ];
  };
  return split({ left: 0, top: 0, width, height }, count);
};

export const findLinesAt = async (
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
    tilesOf(map, workers.size).map((tile) =>
      workers.run("markText", { model, page, map, tile }),
    ),
  );
  const ribbons = await workers.run("traceLines", map);
  return ribbons.map((ribbon) => scaled(ribbon, 1 / scale));
};

export const heightAtShare = (ribbons: Ribbon[], share: number) => {
  let left = share * ribbons.reduce((sum, ribbon) => sum + aspectOf(ribbon), 0);
  return [...ribbons]
    .sort((a, b) => a.height - b.height)
    .find((ribbon) => (left -= aspectOf(ribbon)) <= 0)?.height;
};

export const findLines = async (
  models: Record<string, string>,
  page: Raster,
  workers: Workers,
) => {
  const area = page.width * page.height;
  const firstScale = Math.min(2, Math.sqrt(0.5e6 / area));
  const first = await findLinesAt(models.tiny_det, page, firstScale, workers);
  const height = heightAtShare(first, 0.25) ?? 0;
  const scale = Math.min(
    3,
    Math.sqrt(5e6 / area),
    Math.max(Math.min(2, Math.sqrt(1e6 / area)), 20 / height),
  );
  return findLinesAt(models.tiny_det, page, scale, workers);
};
