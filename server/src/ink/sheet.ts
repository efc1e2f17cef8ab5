import {
  best,
  quantile,
  sum,
  weightedQuantile,
} from "@right-click/common/layout/lists";
import {
  angleOf,
  centreOf,
  turnBy,
  heightOf,
  widthOf,
} from "@right-click/common/page/geometry";
import type {
  Point,
  Quad,
  TextRun,
  Word,
} from "@right-click/common/page/words";
import clamp from "lodash/clamp.js";
import {
  applyToPoint,
  applyToPoints,
  compose,
  inverse,
  rotate,
  scale,
  translate,
} from "transformation-matrix";
import { cornersOf, rectAround } from "@/documents/rect";
import { inkMask, type InkMask, type Plane } from "@/ink/inkMask";
import type { Box } from "@/ink/marks";
import { redraw } from "@/ink/redraw";
import { wordsIn } from "@right-click/common/page/runs";
import type { Raster } from "@/pixels/raster";

/** A page turned level, and scaled so that its text has a handy size. */
export type Sheet = {
  grey: Plane;
  mask: InkMask;
  /** The height of a word's box, by which everything else is measured. */
  unit: number;
  /** The size of one of its pixels, in those of the page. */
  pixel: number;
  toPage: (point: Point) => Point;
  quadOnPage: (box: Box) => Quad;
  boxOnSheet: (quad: Quad) => Box;
};

/** In pixels: a full stop is still a few across. */
const HANDY_UNIT = { least: 21, most: 26 };
const GREATEST_SCALE = 2.2;
const MOST_PIXELS = 12_000_000;
/** A page without words is measured as if it could hold this many lines. */
const USUAL_LINE_COUNT = 60;
/** In radians: a tilt that is not worth blurring the page for. */
const NEGLIGIBLE_TILT = 0.006;
/** Paper is judged over this many units and cells: less than a shaded row. */
const PAPER = { units: 1.75, cells: 7 };

const ROW_SAMPLES = 40;
const QUARTER_TURN = Math.PI / 2;

/** Short words seem level however their page is tilted, but the rows that they stand in do not. */
const slopeOfRows = (words: Word[], angle: number) => {
  const level = turnBy(-angle);
  const places = words.map(({ box }) => ({
    centre: level(centreOf(box)),
    height: heightOf(box),
  }));
  const step = Math.ceil(places.length / ROW_SAMPLES);
  const strides = places
    .filter((_, i) => i % step === 0)
    .flatMap(({ centre: [x, y], height }) => {
      const next = best(places, ({ centre }) =>
        centre[0] - x > 2 * height &&
        Math.abs(centre[1] - y) < Math.min(0.8 * height, 0.1 * (centre[0] - x))
          ? -centre[0]
          : -Infinity,
      );
      return next ? [[next.centre[0] - x, next.centre[1] - y]] : [];
    });
  if (strides.length <= 2) return 0;
  return (
    weightedQuantile(
      strides,
      ([run, rise]) => rise / run,
      ([run]) => run,
      0.5,
    ) ?? 0
  );
};

/** The direction that most of the text runs in. */
const angleOfText = (runs: TextRun[]) => {
  const words = runs.flatMap(({ words, isVertical }) =>
    words.map(({ box }) => ({
      angle: angleOf(box) - (isVertical ? QUARTER_TURN : 0),
      length: widthOf(box),
    })),
  );
  // At four times the angle, lines and the labels that cross them agree.
  const [sin, cos] = [Math.sin, Math.cos].map((wave) =>
    sum(words, ({ angle, length }) => length * wave(4 * angle)),
  );
  const tilt = Math.atan2(sin, cos) / 4;
  const turns = best([0, 1, 2, 3], (turn) =>
    sum(
      words,
      ({ angle, length }) =>
        length * Math.cos(angle - tilt - turn * QUARTER_TURN) ** 3,
    ),
  );
  const quarters = (turns ?? 0) * QUARTER_TURN;
  const exact = tilt + slopeOfRows(wordsIn(runs), quarters + tilt);
  return quarters + (Math.abs(exact) < NEGLIGIBLE_TILT ? 0 : exact);
};

export const sheetOf = (page: Raster, runs: TextRun[]): Sheet => {
  const pageUnit =
    quantile(
      wordsIn(runs).map(({ box }) => heightOf(box)),
      0.5,
    ) || Math.max(page.width, page.height) / USUAL_LINE_COUNT;
  const factor = Math.min(
    GREATEST_SCALE,
    clamp(pageUnit, HANDY_UNIT.least, HANDY_UNIT.most) / pageUnit,
    Math.sqrt(MOST_PIXELS / (page.width * page.height)),
  );
  const turned = compose(rotate(-angleOfText(runs)), scale(factor));
  const bounds = rectAround(
    applyToPoints(
      turned,
      cornersOf({ left: 0, top: 0, right: page.width, bottom: page.height }),
    ),
  );
  const onSheet = compose(translate(-bounds.left, -bounds.top), turned);
  const onPage = inverse(onSheet);
  const toPage = (point: Point) => applyToPoint(onPage, point);
  const grey = redraw(
    page,
    onPage,
    Math.ceil(bounds.right - bounds.left),
    Math.ceil(bounds.bottom - bounds.top),
  );
  const unit = pageUnit * factor;
  return {
    grey,
    mask: inkMask(grey, PAPER.units * unit, PAPER.cells),
    unit,
    pixel: 1 / factor,
    toPage,
    quadOnPage: (box) => cornersOf(box).map(toPage) as Quad,
    boxOnSheet: (quad) =>
      rectAround(quad.map((point) => applyToPoint(onSheet, point))),
  };
};
