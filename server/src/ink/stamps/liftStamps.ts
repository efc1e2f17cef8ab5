import { median, quantile, shareOf } from "@right-click/common/layout/lists";
import { heightOf as heightOfQuad } from "@right-click/common/page/geometry";
import type { Quad } from "@right-click/common/page/words";
import range from "lodash/range.js";
import {
  areaOf,
  grow,
  heightOf,
  type Rect,
  rectAround,
  shareWithin,
  widthOf,
} from "@/documents/rect";
import { around, cluster } from "@/ink/boxes";
import { createRaster, type Raster } from "@/pixels/raster";

/** In levels: between the brightest and darkest channel of coloured ink, and the brightest of black. */
const LEAST_CHROMA = 70;
const BRIGHTEST_BLACK = 90;
/** Of an area: what strokes cover. More is a fill or a photograph. */
const STROKE_SHARE = { least: 0.03, most: 0.55 };
/** In heights of a word. */
const SIDE = { least: 1.5, most: 40 };

/** Calls `visit` with each pixel's place in the data, its brightest channel and its chroma. */
const eachPixel = (
  { data, width, height }: Raster,
  { left, right, top, bottom }: Rect,
  visit: (at: number, level: number, chroma: number) => void,
) => {
  for (let y = Math.max(0, top | 0); y < Math.min(height, bottom); y++)
    for (let x = Math.max(0, left | 0); x < Math.min(width, right); x++) {
      const at = 3 * (y * width + x);
      const level = Math.max(data[at], data[at + 1], data[at + 2]);
      visit(at, level, level - Math.min(data[at], data[at + 1], data[at + 2]));
    }
};

const inksIn = (page: Raster, rect: Rect) => {
  let [coloured, black] = [0, 0];
  eachPixel(page, rect, (_, level, chroma) => {
    if (chroma > LEAST_CHROMA) coloured++;
    else if (level < BRIGHTEST_BLACK && chroma < LEAST_CHROMA / 3) black++;
  });
  return { coloured: coloured / areaOf(rect), black: black / areaOf(rect) };
};

const isStrokes = (share: number) =>
  share > STROKE_SHARE.least && share < STROKE_SHARE.most;

/** Patches of coloured strokes, taller than a line of `unit` pixels. */
const findPatches = (page: Raster, unit: number) => {
  const cells = range(0, page.height, unit)
    .flatMap((top) =>
      range(0, page.width, unit).map((left) => {
        const cell = { left, top, right: left + unit, bottom: top + unit };
        return { ...cell, ...inksIn(page, cell) };
      }),
    )
    .filter(({ coloured }) => coloured > STROKE_SHARE.least);
  return cluster(cells, unit / 2)
    .filter((patch) => shareOf(patch, (cell) => isStrokes(cell.coloured)) > 0.8)
    .map(around)
    .filter((patch) =>
      [widthOf(patch), heightOf(patch)].every(
        (side) => side > SIDE.least * unit && side < SIDE.most * unit,
      ),
    )
    .map((patch) => grow(patch, unit / 4));
};

/** In its own colour a stamp is light, and print beneath it is still dark. */
const bleach = (page: Raster, stamp: Rect) => {
  const [all, coloured]: number[][] = [[], []];
  eachPixel(page, stamp, (_, level, chroma) => {
    all.push(level);
    if (chroma > LEAST_CHROMA) coloured.push(level);
  });
  const [paper, ink] = [quantile(all, 0.7), quantile(coloured, 0.25)];
  eachPixel(page, stamp, (at, level, chroma) => {
    const grey = paper * Math.min(1, level / ink) ** 3;
    if (chroma > LEAST_CHROMA / 4) page.data.fill(grey, at, at + 3);
  });
};

/** Finds the coloured stamps that lie across black words, and copies the page without them. */
export const liftStamps = ({
  page,
  words,
}: {
  page: Raster;
  words: Quad[];
}) => {
  const crossed = words.filter((box) =>
    Object.values(inksIn(page, rectAround(box))).every(isStrokes),
  );
  if (crossed.length === 0) return;
  const unit = Math.ceil(median(crossed.map(heightOfQuad)));
  const stamps = findPatches(page, unit).filter((patch) =>
    crossed.some((box) => shareWithin(rectAround(box), patch) > 0.5),
  );
  if (stamps.length === 0) return;
  const bare = createRaster(page.width, page.height, 3);
  bare.data.set(page.data);
  for (const stamp of stamps) bleach(bare, stamp);
  return { bare, stamps };
};
