import type { PageInk, Rule } from "@right-click/common/page/ink";
import type { OpenPage } from "@/documents/pdf/openPage";
import {
  boundsOf,
  type PageObject,
  placementOf,
} from "@/documents/pdf/pageObjects";
import { type Shape, shapesOf } from "@/documents/pdf/pathShapes";
import type { Pdfium } from "@/documents/pdf/pdfium";
import {
  areaOf,
  cornersOf,
  grow,
  heightOf,
  intersect,
  type Rect,
  rectAround,
  shareWithin,
  widthOf,
} from "@/documents/rect";

/** One thing that is printed. A `figure` is part of a picture. */
type Mark = { kind: "rule" | "fill" | "figure"; rect: Rect; isWhite?: boolean };

/** In points. */
const THICKEST_RULE = 3.5;
const FIGURE_GAP = 6;
const SMALLEST_PICTURE = 24;
/** What covers this much of a page is its paper, or a scan of it. */
const BACKGROUND_SHARE = 0.8;
/** No grid has more segments in one path, and a map has too many to read. */
const MAX_SEGMENTS = 20_000;
const WHITE = 252;

const thicknessOf = (rect: Rect) => Math.min(widthOf(rect), heightOf(rect));
const isThin = (rect: Rect) => thicknessOf(rect) <= THICKEST_RULE;
const unite = (rects: Rect[]) => rectAround(rects.flatMap(cornersOf));
const meet = (a: Rect, b: Rect) => areaOf(intersect(a, b)) > 0;

/** Nothing if the paint is clear. */
const paintOf = (
  pdfium: Pdfium,
  handle: number,
  read: "FPDFPageObj_GetFillColor" | "FPDFPageObj_GetStrokeColor",
) => {
  const [red, green, blue, alpha] = pdfium.integers(4, (at) =>
    pdfium[read](handle, at, at + 4, at + 8, at + 12),
  );
  return alpha ? { isWhite: Math.min(red, green, blue) >= WHITE } : undefined;
};

const filledMarks = (shapes: Shape[]): Mark[] =>
  shapes.flatMap(({ bounds, sides, isBoxy }, index): Mark[] => {
    if (isThin(bounds)) return [{ kind: "rule", rect: bounds }];
    if (!isBoxy) return [{ kind: "figure", rect: bounds }];
    // A box with a hole, drawn just before or after it, is a frame.
    const isFrame = [shapes[index - 1], shapes[index + 1]].some(
      (other) =>
        other && !isThin(other.bounds) && meet(grow(bounds, -1), other.bounds),
    );
    return isFrame
      ? sides.map((rect) => ({ kind: "rule", rect }))
      : [{ kind: "fill", rect: bounds }];
  });

const strokedMarks = (shapes: Shape[], width: number): Mark[] =>
  shapes.flatMap(({ bounds, sides, isBoxy }): Mark[] => {
    if (!isBoxy) return [{ kind: "figure", rect: grow(bounds, width / 2) }];
    return sides.map(({ left, top, right, bottom }) => {
      const [x, y] = right - left > bottom - top ? [0, width] : [width, 0];
      const rect = {
        left: left - x / 2,
        top: top - y / 2,
        right: right + x / 2,
        bottom: bottom + y / 2,
      };
      return { kind: isThin(rect) ? "rule" : "fill", rect };
    });
  });

const pathMarks = (pdfium: Pdfium, object: PageObject): Mark[] => {
  const { handle } = object;
  const count = pdfium.FPDFPath_CountSegments(handle);
  if (count > MAX_SEGMENTS)
    return [{ kind: "figure", rect: boundsOf(pdfium, object) }];
  const placement = placementOf(pdfium, object);
  const shapes = shapesOf(
    pdfium,
    count,
    (index) => pdfium.FPDFPath_GetPathSegment(handle, index),
    placement,
  );
  const [isFilled, isStroked] = pdfium.integers(2, (at) =>
    pdfium.FPDFPath_GetDrawMode(handle, at, at + 4),
  );
  const fill = isFilled && paintOf(pdfium, handle, "FPDFPageObj_GetFillColor");
  const stroke =
    isStroked && paintOf(pdfium, handle, "FPDFPageObj_GetStrokeColor");
  const [width] = pdfium.floats(1, (at) =>
    pdfium.FPDFPageObj_GetStrokeWidth(handle, at),
  );
  const shownWidth = Math.max(
    0.1,
    width * Math.hypot(placement.a, placement.b),
  );
  return [
    ...(fill ? filledMarks(shapes).map((mark) => ({ ...mark, ...fill })) : []),
    ...(stroke
      ? strokedMarks(shapes, shownWidth).map((mark) => ({ ...mark, ...stroke }))
      : []),
  ];
};

/** The part of the page that an object's clip lets it print on. */
const windowOf = (pdfium: Pdfium, object: PageObject, page: Rect) => {
  const clip = pdfium.FPDFPageObj_GetClipPath(object.handle);
  let window = page;
  for (let path = 0; path < pdfium.FPDFClipPath_CountPaths(clip); path++) {
    const shapes = shapesOf(
      pdfium,
      pdfium.FPDFClipPath_CountPathSegments(clip, path),
      (index) => pdfium.FPDFClipPath_GetPathSegment(clip, path, index),
      object.toShown,
    );
    window = intersect(window, unite(shapes.map(({ bounds }) => bounds)));
  }
  return window;
};

const marksOf = (pdfium: Pdfium, object: PageObject, page: Rect): Mark[] => {
  if (object.kind === "path")
    return pathMarks(pdfium, object).map((mark) => ({
      ...mark,
      rect: intersect(mark.rect, page),
    }));
  if (object.kind !== "image" && object.kind !== "shading") return [];
  const rect = intersect(
    boundsOf(pdfium, object),
    windowOf(pdfium, object, page),
  );
  if (isThin(rect)) return [{ kind: "rule", rect }];
  return [{ kind: object.kind === "image" ? "figure" : "fill", rect }];
};

/** Gathers the strokes of a drawing, and the strips of a photograph. */
const gather = (parts: Rect[]): Rect[] => {
  const done: Rect[] = [];
  let open: Rect[] = [];
  for (const part of [...parts].sort((a, b) => a.top - b.top)) {
    const reach = grow(part, FIGURE_GAP);
    done.push(...open.filter(({ bottom }) => bottom < reach.top));
    const near = open.filter((other) => meet(reach, other));
    open = open.filter(
      (other) => other.bottom >= reach.top && !near.includes(other),
    );
    open.push(unite([part, ...near]));
  }
  const all = [...done, ...open].filter(
    (rect) => thicknessOf(rect) >= SMALLEST_PICTURE,
  );
  return all.filter(
    (rect) =>
      !all.some(
        (other) =>
          areaOf(other) > areaOf(rect) && shareWithin(rect, other) > 0.9,
      ),
  );
};

const toRule = (rect: Rect): Rule => {
  const { left, top, right, bottom } = rect;
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  const thickness = thicknessOf(rect);
  return widthOf(rect) > heightOf(rect)
    ? { from: [left, y], to: [right, y], thickness }
    : { from: [x, top], to: [x, bottom], thickness };
};

/** The rules, shading and pictures that a page draws, and the place of each mark, without rendering it. */
export const inkOf = (
  { pdfium, width, height }: OpenPage,
  objects: PageObject[],
) => {
  const page = { left: 0, top: 0, right: width, bottom: height };
  const isForeground = (rect: Rect) =>
    areaOf(rect) < BACKGROUND_SHARE * areaOf(page);
  const marks = objects
    .flatMap((object) => marksOf(pdfium, object, page))
    .filter(({ rect }) => rect.left <= rect.right && rect.top <= rect.bottom)
    .filter(({ rect }) => isForeground(rect));
  const rectsOf = (kind: Mark["kind"], isWhite = false) =>
    marks
      .filter((mark) => mark.kind === kind && !mark.isWhite === !isWhite)
      .map(({ rect }) => rect);
  const fills = rectsOf("fill");
  // A white rule shows only against shading.
  const shaded = grow(unite(fills), THICKEST_RULE);
  const whiteRules = rectsOf("rule", true).filter((rect) => meet(rect, shaded));
  const ink: PageInk = {
    rules: [...rectsOf("rule"), ...whiteRules].map(toRule),
    fills: fills.map(cornersOf),
    pictures: gather(rectsOf("figure")).filter(isForeground).map(cornersOf),
    unread: [],
  };
  return {
    ink,
    marks: marks.filter(({ isWhite }) => !isWhite).map(({ rect }) => rect),
  };
};
