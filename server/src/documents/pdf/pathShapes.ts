import type { Point } from "@right-click/common/page/words";
import { applyToPoint, type Matrix } from "transformation-matrix";
import type { Pdfium } from "@/documents/pdf/pdfium";
import { type Rect, rectAround } from "@/documents/rect";

/** What a pen draws without lifting, on the page as shown. */
export type Shape = {
  bounds: Rect;
  /** Its straight sides that run across or down the page. */
  sides: Rect[];
  /** It is made of such sides, but for rounded corners. */
  isBoxy: boolean;
};

const SEGMENT = { line: 0, move: 2 };
/** In points: a side that strays no further than this is level or upright. */
const MAX_STRAY = 0.7;
const MIN_BOXY_SHARE = 0.7;

type Step = { point: Point; type: number };

const toShape = (steps: Step[]): Shape => {
  const sides: Rect[] = [];
  let [straight, all] = [0, 0];
  steps.slice(1).forEach(({ point, type }, index) => {
    const from = steps[index].point;
    const [wide, tall] = [point[0] - from[0], point[1] - from[1]].map(Math.abs);
    all += wide + tall;
    if (type !== SEGMENT.line || Math.min(wide, tall) > MAX_STRAY) return;
    straight += wide + tall;
    sides.push(rectAround([from, point]));
  });
  return {
    bounds: rectAround(steps.map(({ point }) => point)),
    sides,
    isBoxy: straight >= MIN_BOXY_SHARE * all,
  };
};

/** Reads a path, or a clip, from its `count` segments. */
export const shapesOf = (
  pdfium: Pdfium,
  count: number,
  segmentAt: (index: number) => number,
  toShown: Matrix,
): Shape[] => {
  const strokes: Step[][] = [];
  for (let index = 0; index < count; index++) {
    const segment = segmentAt(index);
    const [x, y] = pdfium.floats(2, (at) =>
      pdfium.FPDFPathSegment_GetPoint(segment, at, at + 4),
    );
    const type = pdfium.FPDFPathSegment_GetType(segment);
    if (type === SEGMENT.move || index === 0) strokes.push([]);
    strokes[strokes.length - 1].push({
      point: applyToPoint(toShown, [x, y]),
      type,
    });
  }
  return strokes.filter((steps) => steps.length > 1).map(toShape);
};
