import type { Matrix } from "transformation-matrix";
import type { OpenPage } from "@/documents/pdf/openPage";
import {
  boundsOf,
  type PageObject,
  placementOf,
} from "@/documents/pdf/pageObjects";
import type { Pdfium } from "@/documents/pdf/pdfium";
import type { Rect } from "@/documents/rect";
import { checkPixelCount } from "@/documents/refusals";
import type { Size } from "@/documents/source";

export type PlacedImage = Size & {
  handle: number;
  bounds: Rect;
  /** From the unit square, with y running up, to the page as shown. */
  placement: Matrix;
  /** Pixels a point, in its finer direction. */
  resolution: number;
  /** Its place in the order of drawing. */
  order: number;
};

/** A word in outlines takes more points than any disc or rounded box. */
const WORD_POINTS = 60;
const RECTANGLE_POINTS = 5;
const MOVE_SEGMENT = 2;

export const imagesOf = (
  { pdfium }: OpenPage,
  objects: PageObject[],
): PlacedImage[] =>
  objects.flatMap((object, order) => {
    if (object.kind !== "image") return [];
    const { handle } = object;
    const [width, height] = pdfium.integers(2, (at) =>
      pdfium.FPDFImageObj_GetImagePixelSize(handle, at, at + 4),
    );
    checkPixelCount({ width, height });
    const placement = placementOf(pdfium, object);
    const { a, b, c, d } = placement;
    const resolution = Math.max(
      width / Math.hypot(a, b),
      height / Math.hypot(c, d),
    );
    return {
      handle,
      width,
      height,
      bounds: boundsOf(pdfium, object),
      placement,
      resolution,
      order,
    };
  });

/** Whether a path is only rules and boxes, as a table's grid is. */
const isRectilinear = (pdfium: Pdfium, path: number, points: number) => {
  let previous: number[] = [];
  for (let index = 0; index < points; index++) {
    const segment = pdfium.FPDFPath_GetPathSegment(path, index);
    const point = pdfium.floats(2, (at) =>
      pdfium.FPDFPathSegment_GetPoint(segment, at, at + 4),
    );
    const isMove = pdfium.FPDFPathSegment_GetType(segment) === MOVE_SEGMENT;
    if (!isMove && point[0] !== previous[0] && point[1] !== previous[1])
      return false;
    previous = point;
  }
  return true;
};

/** Where text may be drawn as outlines: nowhere, unless some shapes are like letters. */
export const outlinesOf = (
  { pdfium }: OpenPage,
  objects: PageObject[],
): Rect[] => {
  const shapes = objects
    .filter(({ kind }) => kind === "path")
    .map((object) => ({
      object,
      points: pdfium.FPDFPath_CountSegments(object.handle),
    }))
    .filter(({ points }) => points > RECTANGLE_POINTS);
  // Bullets and boxes repeat one shape; letters differ, or share one long path.
  const intricacies = new Set<number>();
  const hasLetters = shapes.some(({ object, points }) => {
    if (intricacies.has(points) || isRectilinear(pdfium, object.handle, points))
      return false;
    return intricacies.add(points).size >= 4 || points >= WORD_POINTS;
  });
  return hasLetters ? shapes.map(({ object }) => boundsOf(pdfium, object)) : [];
};
