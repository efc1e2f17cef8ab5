import { sum } from "@right-click/common/layout/lists";
import { type Blob, blobFinder } from "@/ocr/paddle/detect/blobs";
import { fitRibbon } from "@/ocr/paddle/detect/fitRibbon";
import type { Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** Likelihoods: of a pixel at a line's edge, and on average over a line. */
const EDGE = 0.2;
const LEAST_LIKELIHOOD = 0.45;

/** Where lines run together, the bridge between them is fainter than this. */
const BRIDGE = 0.65;

/** Elongations from which a blob's own axis is trusted, fully and roughly. */
const LONG = 6;
const OBLONG = 3;

const CROSSING_SINE = 0.3;

/** Pieces that are together this much longer than their blob lie side by side. */
const SIDE_BY_SIDE = 1.25;

const unbridged = (blob: Blob, pieces: Blob[]) =>
  pieces.length > 1 &&
  sum(pieces, ({ length }) => length) > SIDE_BY_SIDE * blob.length
    ? pieces
    : [blob];

/** A short word runs the way the long lines near it do, unless it clearly crosses them. */
const directionOf = (blob: Blob, longBlobs: Blob[]) => {
  if (blob.elongation >= LONG) return blob.angle;
  let [cos, sin] = [Number.EPSILON, 0];
  for (const { x, y, length, angle } of longBlobs) {
    const weight = length / ((x - blob.x) ** 2 + (y - blob.y) ** 2 + 1);
    cos += weight * Math.cos(2 * angle);
    sin += weight * Math.sin(2 * angle);
  }
  const local = Math.atan2(sin, cos) / 2;
  const isCrossing = Math.abs(Math.sin(local - blob.angle)) > CROSSING_SINE;
  return isCrossing && blob.elongation >= OBLONG ? blob.angle : local;
};

/** The lines in a text map, in its pixels, pointing either way. */
export const traceLines = (map: Raster): Ribbon[] => {
  const findBlobs = blobFinder(map);
  const blobs = findBlobs(EDGE)
    .filter(({ likelihood }) => likelihood >= LEAST_LIKELIHOOD)
    .flatMap((blob) => unbridged(blob, findBlobs(BRIDGE, blob)));
  const longBlobs = blobs.filter(({ elongation }) => elongation >= LONG);
  return blobs.map((blob) =>
    fitRibbon(blob, directionOf(blob, longBlobs), map.width),
  );
};
