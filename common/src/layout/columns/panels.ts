import partition from "lodash/partition.js";

import { depthOf, type Box, type LevelInk } from "../level/levelInk";
import { best, indexBy } from "../lists";
import { overlapOf, widen } from "../piece";
import type { Setting } from "../setting";
import {
  areaOf,
  coverOf,
  piecesOf,
  sharedDepth,
  shrink,
  type Unit,
} from "./units";

/** The share of a passage that its panel must cover. */
const WITHIN = 0.9;

/** In sizes: anything shallower is a highlight, or a row of a table. */
const SHALLOWEST_PANEL = 3;
/** A frame around more of the page's lines than this is its border. */
const MOST_OF_PAGE = 0.8;

/** The rectangles that four rules close. */
const findFrames = ({ across, down }: LevelInk, size: number): Box[] => {
  const acrossAt = indexBy(across, (rule) => rule.top);
  const sides = down.filter((rule) => depthOf(rule) > SHALLOWEST_PANEL * size);
  const sidesFrom = indexBy(sides, (rule) => rule.top);
  return sides.flatMap((side) => {
    const opposite = best(
      sidesFrom(side.top - size, side.top + size).filter(
        ({ left, bottom }) =>
          left > side.left + size && Math.abs(bottom - side.bottom) < size,
      ),
      ({ left }) => -left,
    );
    if (!opposite) return [];
    const frame = { ...side, right: opposite.right };
    const isClosedAt = (y: number) =>
      acrossAt(y - size, y + size).some(
        ({ left, right }) =>
          left < frame.left + size && right > frame.right - size,
      );
    return isClosedAt(frame.top) && isClosedAt(frame.bottom) ? frame : [];
  });
};

const gatherIn = (box: Box, units: Unit[]) => {
  const [contents, others] = partition(
    units,
    (unit) => coverOf(unit, box) > 0.5,
  );
  return {
    contents,
    units: [...others, { ...shrink(box), pieces: [], contents }],
  };
};

/** Makes one unit of each chart's labels, so that they join no rows beside it. */
export const gatherPlots = (all: Unit[], plots: Box[]): Unit[] =>
  plots.reduce((rest, plot) => {
    const { contents, units } = gatherIn(plot, rest);
    return contents.length ? units : rest;
  }, all);

/** Makes one unit of the text in each frame or shaded panel, such as a sidebar. */
export const gatherPanels = (units: Unit[], { ink, size }: Setting): Unit[] => {
  const lineCount = piecesOf(units).length;
  const passages = units.filter((unit) => unit.isProse);
  const boxes = [...findFrames(ink, size), ...ink.fills]
    .filter((box) => depthOf(box) > SHALLOWEST_PANEL * size)
    .filter((box) => passages.some((unit) => coverOf(unit, box) > WITHIN));
  // Shaded cells and rows touch others of their kind, or all but.
  const isCell = (box: Box) =>
    ink.fills.some(
      (other) =>
        coverOf(box, other) < 0.5 &&
        coverOf(other, box) < 0.5 &&
        overlapOf(widen(box, size / 4), other) > 0 &&
        sharedDepth(box, other) > depthOf(box) - size / 4,
    );
  let rest = units;
  for (const box of boxes.sort((a, b) => areaOf(b) - areaOf(a))) {
    const { contents, units: gathered } = gatherIn(box, rest);
    if (
      !contents.some((unit) => unit.isProse) ||
      piecesOf(contents).length > MOST_OF_PAGE * lineCount ||
      isCell(box)
    )
      continue;
    rest = gathered;
  }
  return rest;
};
