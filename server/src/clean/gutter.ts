import { best, median, shareOf } from "@right-click/common/layout/lists";
import type { Quad } from "@right-click/common/page/words";
import { coloursOf, wipe } from "@right-click/common/scan/plane";
import range from "lodash/range.js";
import type { Sheet } from "@/clean/findSheet";
import { resample } from "@/clean/resample";
import { heightOf, type Rect, rectAround, widthOf } from "@/documents/rect";
import type { Raster } from "@/pixels/raster";

/** The spread is looked at in this many columns and rows. */
const VIEW = { width: 400, height: 24 };
/** In those columns: where a gutter may lie, how far its shade reaches, and half a printed rule's width. */
const [FIRST, LAST, SHADE_REACH, RULE_REACH] = [160, 240, 20, 1];
/** A gutter has at most this share of the light on both sides of it, in most rows. */
const SHADE = 0.88;

/** The sheet's area, or its two pages if it is an open book: wide, with a shaded valley that no word crosses. */
export const splitAtGutter = (
  photo: Raster,
  { area, flatten, toPhoto }: Sheet,
  words: Quad[],
): Rect[] => {
  if (widthOf(area) < heightOf(area)) return [area];
  const xOf = (column: number) =>
    area.left + (column * widthOf(area)) / VIEW.width;
  const view = resample(photo, VIEW, ([x, y]) =>
    toPhoto([xOf(x), area.top + (y * heightOf(area)) / VIEW.height]),
  );
  const light = wipe(coloursOf(view)[1], RULE_REACH).data;
  const shadesAt = (column: number) =>
    range(column, light.length, VIEW.width).map(
      (at) =>
        light[at] / Math.min(light[at - SHADE_REACH], light[at + SHADE_REACH]),
    );
  const gutter = best(
    range(FIRST, LAST),
    (column) => -median(shadesAt(column)),
  );
  if (!gutter || shareOf(shadesAt(gutter), (shade) => shade < SHADE) < 0.7)
    return [area];
  const x = xOf(gutter + 0.5);
  const spans = words.map((box) => rectAround(box.map(flatten)));
  if (!spans.length || spans.some(({ left, right }) => left < x && right > x))
    return [area];
  return [
    { ...area, right: x },
    { ...area, left: x },
  ];
};
