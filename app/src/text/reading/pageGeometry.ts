import { linesOf, mapWords, wordsOf } from "@right-click/common/page/contents";
import {
  angleOf,
  centreOf,
  enclose,
  heightOf,
  turnBy,
} from "@right-click/common/page/geometry";
import type { Block, Cell, PageLayout } from "@right-click/common/page/layout";
import type { Point, Quad } from "@right-click/common/page/words";
import clamp from "lodash/clamp";
import cloneDeepWith from "lodash/cloneDeepWith";
import minBy from "lodash/minBy";
import { isInRange, type WordRange } from "@right-click/common/search/pageText";

/** Two opposite corners. */
export type Region = [Point, Point];

/** The page turned so that its text stands up. */
export const standUpright = (page: PageLayout): PageLayout => {
  const { width, height, rotation } = page;
  if (rotation === 0) return page;
  const turn = ([x, y]: Point): Point => {
    if (rotation === 180) return [width - x, height - y];
    return rotation === 90 ? [height - y, x] : [y, width - x];
  };
  return {
    ...(cloneDeepWith(page, (value: Quad, key) =>
      key === "box" ? value.map(turn) : undefined,
    ) as PageLayout),
    unreadRegions: page.unreadRegions?.map((box) => box.map(turn) as Quad),
    rotation: 0,
    ...(rotation !== 180 && { width: height, height: width }),
  };
};

const lineRanges = (page: PageLayout): WordRange[] => {
  let next = 0;
  return linesOf(page).map(({ words }) => ({
    first: next,
    last: (next += words.length) - 1,
  }));
};

/** One box for each line that the range reaches. */
export const outlinesOf = (page: PageLayout, range: WordRange) => {
  const boxes = wordsOf(page).map(({ box }) => box);
  return lineRanges(page)
    .map(({ first, last }) =>
      boxes.slice(Math.max(first, range.first), Math.min(last, range.last) + 1),
    )
    .filter((inLine) => inLine.length > 0)
    .map((inLine) => enclose(inLine, angleOf(inLine[0])));
};

export const distanceTo = (box: Quad, point: Point) => {
  const level = turnBy(-angleOf(box));
  const [[left, top], [right, bottom], [x, y]] = [box[0], box[2], point].map(
    level,
  );
  return Math.hypot(x - clamp(x, left, right), y - clamp(y, top, bottom));
};

/** The line at a point, or the nearest within `reach` of it. */
export const lineAt = (page: PageLayout, point: Point, reach: number) => {
  const distances = wordsOf(page).map(({ box }, index) => ({
    index,
    distance: distanceTo(box, point),
  }));
  const nearest = minBy(distances, "distance");
  if (!nearest || nearest.distance > reach) return undefined;
  return lineRanges(page).find((line) => isInRange(nearest.index, line));
};

export const isInRegion = (box: Quad, [from, to]: Region) =>
  centreOf(box).every((at, axis) => (at - from[axis]) * (at - to[axis]) <= 0);

const hasText = ({ lines }: Cell) =>
  lines.some(({ words }) => words.some(({ text }) => text));

const withoutEmptyCells = (block: Block): Block => {
  if (block.type !== "table") return block;
  const rows = block.rows.filter((row) => row.some(hasText));
  const isUsed = (_cell: Cell, column: number) =>
    rows.some((row) => hasText(row[column]));
  return { ...block, rows: rows.map((row) => row.filter(isUsed)) };
};

/** The page with just the words in a region. Part of a table stays a table. */
export const cropToRegion = (page: PageLayout, region: Region): PageLayout => {
  const part = mapWords(page, (word) =>
    isInRegion(word.box, region) ? word : { ...word, text: "" },
  );
  return { ...part, blocks: part.blocks.map(withoutEmptyCells) };
};

export const cornersOf = ([[left, top], [right, bottom]]: Region): Quad => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

/** An SVG view box on the boxes, with a little of the page around them. */
export const viewBoxAround = (boxes: Quad[]) => {
  const [[left, top], , [right, bottom]] = enclose(boxes, 0);
  const margin = heightOf(boxes[0]) / 2;
  return [
    left - margin,
    top - margin,
    right - left + margin * 2,
    bottom - top + margin * 2,
  ].join(" ");
};
