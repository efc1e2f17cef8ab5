import type { Point } from "@right-click/common/page/words";
import { type Blob, findBlobs } from "@/ocr/paddle/detect/blobs";
import type { Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

type Shape = {
  blob: Blob;
  x: number;
  y: number;
  angle: number;
  length: number;
  elongation: number;
  score: number;
};

const shapeOf = (blob: Blob, { width, data }: Raster): Shape => {
  let [sx, sy, sxx, sxy, syy, score] = [0, 0, 0, 0, 0, 0];
  for (const pixel of blob) {
    const x = (pixel % width) + 0.5;
    const y = Math.floor(pixel / width) + 0.5;
    sx += x;
    sy += y;
    sxx += x * x;
    sxy += x * y;
    syy += y * y;
    score += data[pixel];
  }
  const n = blob.length;
  const [x, y] = [sx / n, sy / n];
  const [xx, xy, yy] = [
    sxx / n - x * x + 1 / 12,
    sxy / n - x * y,
    syy / n - y * y + 1 / 12,
  ];
  const spread = Math.hypot((xx - yy) / 2, xy);
  const [major, minor] = [(xx + yy) / 2 + spread, (xx + yy) / 2 - spread];
  return {
    blob,
    x,
    y,
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    length: Math.sqrt(12 * major),
    elongation: Math.sqrt(major / minor),
    score: score / n / 255,
  };
};

const directionOf = (shape: Shape, guides: Shape[]) => {
  if (shape.elongation >= 6) return shape.angle;
  let [cos, sin] = [1e-9, 0];
  for (const guide of guides) {
    const weight =
      guide.length / ((guide.x - shape.x) ** 2 + (guide.y - shape.y) ** 2 + 1);
    cos += weight * Math.cos(2 * guide.angle);
    sin += weight * Math.sin(2 * guide.angle);
  }
  const local = Math.atan2(sin, cos) / 2;
  const isAcross = Math.abs(Math.sin(local - shape.angle)) > 0.3;
  return isAcross && shape.elongation >= 3 ? shape.angle : local;
};

const ribbonOf = (shape: Shape, angle: number, { width }: Raster): Ribbon => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = new Float32Array(shape.blob.length);
  const across = new Float32Array(shape.blob.length);
  let [start, end] = [Infinity, -Infinity];
  shape.blob.forEach((pixel, i) => {
    const x = (pixel % width) + 0.5 - shape.x;
    const y = Math.floor(pixel / width) + 0.5 - shape.y;
    along[i] = x * cos + y * sin;
    across[i] = y * cos - x * sin;
    start = Math.min(start, along[i] - 0.5);
    end = Math.max(end, along[i] + 0.5);
  });
  const length = end - start;
  const thickness = shape.blob.length / length + 0.5;
  const margin = (1.5 * length * thickness) / (2 * (length + thickness));
  const height = thickness + 2 * margin;
  const counts = new Float64Array(Math.ceil(length) + 1);
  const sums = new Float64Array(counts.length);
  along.forEach((u, i) => {
    counts[Math.floor(u - start)] += 1;
    sums[Math.floor(u - start)] += across[i];
  });
  const reach = 2.5 * height;
  const offsetAt = (u: number) => {
    if (length < 3 * height) return 0;
    let [w, wu, wuu, wv, wuv] = [0, 0, 0, 0, 0];
    const centre = Math.max(reach / 2, Math.min(length - reach / 2, u - start));
    const last = Math.min(counts.length - 1, centre + reach);
    for (let bin = Math.max(0, Math.ceil(centre - reach)); bin <= last; bin++) {
      const nearness = 1 - ((bin - centre) / reach) ** 2;
      const d = bin + 0.5 + start - u;
      w += nearness * counts[bin];
      wu += nearness * counts[bin] * d;
      wuu += nearness * counts[bin] * d * d;
      wv += nearness * sums[bin];
      wuv += nearness * sums[bin] * d;
    }
    return (wuu * wv - wu * wuv) / (w * wuu - wu * wu);
  };
  const overhang = margin * 1;
  const steps = Math.max(1, Math.round(length / height));
  const spine = Array.from({ length: steps + 1 }, (_, step): Point => {
    const u = start - overhang + ((length + 2 * overhang) * step) / steps;
    const v = offsetAt(u);
    return [shape.x + u * cos - v * sin, shape.y + u * sin + v * cos];
  });
  return { spine, height };
};

export const traceLines = (map: Raster): Ribbon[] => {
  const shapes = findBlobs(map, 0.2 * 255)
    .filter((blob) => blob.length >= 9)
    .map((blob) => shapeOf(blob, map))
    .filter((shape) => shape.score >= 0.45);
  const guides = shapes.filter((shape) => shape.elongation >= 6);
  return shapes.map((shape) =>
    ribbonOf(shape, directionOf(shape, guides), map),
  );
};
