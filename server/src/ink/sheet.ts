import { best, quantile, sum } from "@right-click/common/layout/lists";
import { angleOf, heightOf, widthOf } from "@right-click/common/page/geometry";
import type { Point, Quad, TextRun } from "@right-click/common/page/words";
import sharp from "sharp";
import {
  applyToPoint,
  compose,
  inverse,
  rotate,
  scale,
  translate,
} from "transformation-matrix";
import { cornersOf, rectAround } from "@/documents/rect";
import { inkMask, type InkMask, type Plane } from "@/ink/inkMask";
import type { Box } from "@/ink/marks";
import { wordsIn } from "@right-click/common/page/runs";
import type { Raster } from "@/pixels/raster";

/** A page turned level, and scaled so that its text has a handy size. */
export type Sheet = {
  grey: Plane;
  mask: InkMask;
  /** The height of a word's box, by which everything else is measured. */
  unit: number;
  toPage: (point: Point) => Point;
  quadOnPage: (box: Box) => Quad;
  boxOnSheet: (quad: Quad) => Box;
};

/** In pixels: a full stop is still a few across. */
const HANDY_UNIT = 26;
const GREATEST_SCALE = 2.2;
const MOST_PIXELS = 6_000_000;
/** A page without words is measured as if it could hold this many lines. */
const USUAL_LINE_COUNT = 60;
/** In radians: a tilt that is not worth blurring the page for. */
const NEGLIGIBLE_TILT = 0.006;
/** Paper is judged over this many units and cells: less than a shaded row. */
const PAPER = { units: 1.75, cells: 7 };

const QUARTER_TURN = Math.PI / 2;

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
  return (
    (turns ?? 0) * QUARTER_TURN + (Math.abs(tilt) < NEGLIGIBLE_TILT ? 0 : tilt)
  );
};

/** Green is most of a colour's brightness, and one channel is scaled in a third of the time. */
const greenOf = ({ data, channels }: Raster) => {
  if (channels === 1) return data;
  const green = new Uint8Array(data.length / 3);
  for (let pixel = 0; pixel < green.length; pixel++)
    green[pixel] = data[3 * pixel + 1];
  return green;
};

/** What fills the corners that turning a page leaves. */
const usualToneOf = (pixels: Uint8Array, count = 499) =>
  quantile(
    Array.from(
      { length: count },
      (_, i) => pixels[Math.floor((i * pixels.length) / count)],
    ),
    0.5,
  );

export const sheetOf = async (
  page: Raster,
  runs: TextRun[],
): Promise<Sheet> => {
  const pageUnit =
    quantile(
      wordsIn(runs).map(({ box }) => heightOf(box)),
      0.5,
    ) || Math.max(page.width, page.height) / USUAL_LINE_COUNT;
  const factor = Math.min(
    GREATEST_SCALE,
    HANDY_UNIT / pageUnit,
    Math.sqrt(MOST_PIXELS / (page.width * page.height)),
  );
  const [width, height] = [page.width, page.height].map((side) =>
    Math.max(1, Math.round(side * factor)),
  );
  const angle = angleOfText(runs);
  const green = greenOf(page);
  const tone = usualToneOf(green);
  const { data, info } = await sharp(green, {
    raw: { width: page.width, height: page.height, channels: 1 },
    limitInputPixels: false,
  })
    .resize(width, height, { fit: "fill", kernel: "cubic" })
    .rotate((-angle * 180) / Math.PI, {
      background: { r: tone, g: tone, b: tone },
    })
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const grey = { data, width: info.width, height: info.height };
  const onSheet = compose(
    translate(grey.width / 2, grey.height / 2),
    rotate(-angle),
    translate(-width / 2, -height / 2),
    scale(width / page.width, height / page.height),
  );
  const onPage = inverse(onSheet);
  const toPage = (point: Point) => applyToPoint(onPage, point);
  const unit = pageUnit * factor;
  return {
    grey,
    mask: await inkMask(grey, PAPER.units * unit, PAPER.cells),
    unit,
    toPage,
    quadOnPage: (box) => cornersOf(box).map(toPage) as Quad,
    boxOnSheet: (quad) =>
      rectAround(quad.map((point) => applyToPoint(onSheet, point))),
  };
};
