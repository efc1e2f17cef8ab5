import type { PageLayout } from "../page/layout";
import type { Quad } from "../page/words";
import { coverOf } from "./columns/units";
import { uprightBounds } from "./document/placed";
import { boxOfPoints } from "./level/levelInk";
import { best } from "./lists";
import { overlapOf } from "./piece";

/** What lies behind this many lines of text is their ground, and no picture. */
const LONG_PARAGRAPH = 5;

/** A chart takes the place of its curves and bars, unless it is a part of a larger picture. */
export const withCharts = (pictures: Quad[], charts: Quad[]) => {
  const isOutside = (others: Quad[]) => (box: Quad) =>
    others.every(
      (other) => coverOf(boxOfPoints(box), boxOfPoints(other)) < 0.85,
    );
  const whole = charts.filter(isOutside(pictures));
  return [...pictures.filter(isOutside(whole)), ...whole];
};

/**
 * Gives each picture its place among a page's blocks: before its caption, or
 * else after the text that is nearest above it.
 */
export const placePictures = (pictures: Quad[], page: PageLayout) => {
  const blocks = page.blocks.map((block, index) => ({
    index,
    isCaption: block.type !== "table" && block.role === "caption",
    // A paragraph may go on in another column, so only its start says where it is.
    ...uprightBounds(
      block.type === "table" ? block.box : block.lines[0].box,
      page,
    ),
  }));
  const paragraphs = page.blocks
    .filter(
      (block) =>
        block.type === "paragraph" && block.lines.length >= LONG_PARAGRAPH,
    )
    .map((block) => uprightBounds(block.box, page));
  const isBackground = (box: Quad) =>
    paragraphs.some(
      (paragraph) => coverOf(paragraph, uprightBounds(box, page)) > 0.9,
    );
  return pictures
    .filter((box) => !isBackground(box))
    .map((box) => {
      const picture = uprightBounds(box, page);
      const column = blocks.filter((block) => overlapOf(block, picture) > 0);
      const below = best(
        column.filter(({ top }) => top > picture.top),
        ({ top }) => -top,
      );
      const above = best(
        column.filter(({ top }) => top <= picture.top),
        ({ top }) => top,
      );
      const beside = blocks.findLast(({ top }) => top <= picture.top);
      const beforeBlock =
        below && (below.isCaption || !above)
          ? below.index
          : ((above ?? beside)?.index ?? -1) + 1;
      return { box, beforeBlock, top: picture.top };
    })
    .sort((a, b) => a.beforeBlock - b.beforeBlock || a.top - b.top)
    .map(({ box, beforeBlock }) => ({ box, beforeBlock }));
};
