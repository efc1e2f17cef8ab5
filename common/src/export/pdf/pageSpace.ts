import type { PDFPage } from "@cantoo/pdf-lib";

import type { Point } from "../../page/words";

export type Size = { width: number; height: number };

/** A box's extent along one axis; PDF lets its corners come in any order. */
const span = (start: number, length: number) => [
  Math.min(start, start + length),
  Math.max(start, start + length),
];

/** Viewers show the part of the crop box that lies on the paper. */
const shownSpan = (crop: number[], media: number[]) => {
  const [low, high] = [
    Math.max(crop[0], media[0]),
    Math.min(crop[1], media[1]),
  ];
  return low < high ? [low, high] : media;
};

/**
 * Maps a point on the page as a viewer shows it at `size`, y down, into the
 * page's own space, before its crop and its rotation.
 */
export const toPageSpace = (page: PDFPage, size: Size) => {
  const [crop, media] = [page.getCropBox(), page.getMediaBox()];
  const [left, right] = shownSpan(
    span(crop.x, crop.width),
    span(media.x, media.width),
  );
  const [bottom, top] = shownSpan(
    span(crop.y, crop.height),
    span(media.y, media.height),
  );
  const quarterTurns = (page.getRotation().angle / 90) & 3;
  return ([x, y]: Point): Point => {
    let [across, down] = [x / size.width, y / size.height];
    for (let turn = 0; turn < quarterTurns; turn++) {
      [across, down] = [down, 1 - across];
    }
    return [left + across * (right - left), top - down * (top - bottom)];
  };
};
