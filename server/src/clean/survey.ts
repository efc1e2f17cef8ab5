import { pairsOf } from "@right-click/common/layout/lists";
import { heightOf } from "@right-click/common/page/geometry";
import type { Point, Quad } from "@right-click/common/page/words";
import {
  dilate,
  erode,
  type Plane,
  planeOf,
} from "@right-click/common/scan/plane";
import clamp from "lodash/clamp.js";
import type { FlatPage } from "@/clean/resample";
import type { Raster } from "@/pixels/raster";

/** A small copy of a flat page, with what is known of each of its pixels. */
export type Survey = {
  small: Raster;
  isText: Plane;
  isLargeText: Plane;
  /** What was taken for a picture when the page was read. */
  isPicture: Plane;
  isOnPaper: Plane;
  /** In these pixels. */
  textHeight: number;
  isScan: boolean;
};

/** Light is judged on a copy whose text is this many pixels high, within these sizes. */
const TEXT_PIXELS = 5;
const [LEAST_PIXELS, MOST_PIXELS] = [120_000, 400_000];
/** In those pixels: taken off a photographed sheet all round, so that no sliver of the ground is left. */
const TRIM = 4;
/** In text heights. */
const LARGE_TEXT = 1.4;

const fillPolygon = ({ width, height, data }: Plane, points: Point[]) => {
  const crossings = new Map<number, number[]>();
  for (const [[x0, y0], [x1, y1]] of pairsOf([...points, points[0]])) {
    const [first, end] = [Math.min(y0, y1), Math.max(y0, y1)].map((y) =>
      clamp(Math.round(y), 0, height),
    );
    for (let y = first; y < end; y++) {
      const x = x0 + ((x1 - x0) * (y + 0.5 - y0)) / (y1 - y0);
      crossings.set(y, [
        ...(crossings.get(y) ?? []),
        clamp(Math.round(x), 0, width),
      ]);
    }
  }
  for (const [y, xs] of crossings) {
    xs.sort((a, b) => a - b);
    for (let at = 1; at < xs.length; at += 2)
      data.fill(1, y * width + xs[at - 1], y * width + xs[at]);
  }
};

/** The words, the pictures and the paper's border are in the page's pixels. */
export const surveyPage = async (
  page: FlatPage,
  {
    words,
    pictures,
    border,
    textHeight,
    isScan,
  }: {
    words: Quad[];
    pictures: Quad[];
    border: Point[];
    textHeight: number;
    isScan: boolean;
  },
): Promise<Survey> => {
  const scaleFor = (pixels: number) =>
    Math.sqrt(pixels / (page.width * page.height));
  const scale = Math.min(
    1,
    clamp(
      TEXT_PIXELS / textHeight,
      scaleFor(LEAST_PIXELS),
      scaleFor(MOST_PIXELS),
    ),
  );
  const small = await page.draw(scale, "colour");
  const maskOf = (polygons: Point[][]) => {
    const mask = planeOf(small, () => 0);
    for (const points of polygons)
      fillPolygon(
        mask,
        points.map(([x, y]) => [
          (x * small.width) / page.width,
          (y * small.height) / page.height,
        ]),
      );
    return mask;
  };
  const isText = maskOf(words);
  const isNearText = dilate(isText, 2).data;
  const within = maskOf([border]);
  const isTrimmed = (at: number) => {
    const [x, y] = [at % small.width, Math.floor(at / small.width)];
    return Math.min(x, y, small.width - 1 - x, small.height - 1 - y) < TRIM;
  };
  const inner = isScan ? within : erode(within, TRIM);
  const isOnPaper = planeOf(
    small,
    (at) =>
      isNearText[at] || Number(inner.data[at] && (isScan || !isTrimmed(at))),
  );
  const isLargeText = maskOf(
    words.filter((box) => heightOf(box) > LARGE_TEXT * textHeight),
  );
  return {
    small,
    isText,
    isLargeText,
    isPicture: maskOf(pictures),
    isOnPaper,
    textHeight: textHeight * scale,
    isScan,
  };
};
