import type { Box } from "../level/levelInk";
import { best, highest, lastOf, median, shareOf, takeWhile } from "../lists";
import { areLevel, overlapOf, type Piece } from "../piece";
import { toRows } from "../rows";
import { wordCount } from "../wording";
import { LONGEST_HEADING } from "./frames";
import { piecesIn, rowsOf, type Grid } from "./grid";
import { isAmount } from "./values";

/** The runs that no table has taken, from one height down to another. */
export type RunsBetween = (top: number, bottom: number) => Piece[];

/** In sizes. */
const FARTHEST_HEADING = 2.2;
const DEEPEST_HEADER = 3;

/** For each row of a grid, the nearest run on its baseline beyond one side of its box. */
const runsBeside = (
  grid: Grid,
  box: Box,
  side: "left" | "right",
  runsBetween: RunsBetween,
) =>
  rowsOf(grid).map(
    ([
      {
        lines: [line],
      },
    ]) =>
      best(
        runsBetween(line.y - line.size, line.y + line.size).filter(
          (run) =>
            areLevel(run, line) &&
            (side === "left"
              ? run.right < box.left + run.size
              : run.left > box.right - run.size),
        ),
        (run) => overlapOf(run, box),
      ),
  );

/** The labels to the left of a grid of figures that has none of its own. */
export const findOuterLabels = (
  grid: Grid,
  box: Box,
  runsBetween: RunsBetween,
): Piece[] => {
  if (shareOf(rowsOf(grid), ([first]) => isAmount(first.lines[0])) < 0.5)
    return [];
  const beside = runsBeside(grid, box, "left", runsBetween);
  const labels = beside.filter((run) => run !== undefined);
  return labels.length > 0.6 * beside.length &&
    median(labels.map(wordCount)) < LONGEST_HEADING
    ? labels
    : [];
};

/** Whether a grid's rows go on beyond its box, so that it is only some columns of a table. */
export const goesOnSideways = (
  grid: Grid,
  box: Box,
  runsBetween: RunsBetween,
): boolean =>
  findOuterLabels(grid, box, runsBetween).length > 0 ||
  shareOf(
    runsBeside(grid, box, "right", runsBetween),
    (run) => run && isAmount(run),
  ) > 0.6;

/** The headings that stand over a grid which starts with its figures. */
export const findOuterHeadings = (
  grid: Grid,
  box: Box,
  runsBetween: RunsBetween,
): Piece[] => {
  if (grid.headerRows) return [];
  const { size } = grid.cells[0].lines[0];
  const above = toRows(
    runsBetween(
      box.top - DEEPEST_HEADER * FARTHEST_HEADING * size,
      box.top,
    ).filter((run) => overlapOf(run, box) > 0),
  ).reverse();
  return takeWhile(
    above,
    ({ pieces, y }, index) =>
      (above[index - 1]?.y ?? box.top) - y < FARTHEST_HEADING * size &&
      pieces.length > 1 &&
      wordCount(lastOf(pieces)) < LONGEST_HEADING &&
      !pieces.some(isAmount),
  ).flatMap((row) => row.pieces);
};

/** Whether a grid is only the boxed headings of a table whose rows follow below it. */
export const goesOnBelow = (
  grid: Grid,
  box: Box,
  runsBetween: RunsBetween,
): boolean => {
  const rows = rowsOf(grid);
  if (rows.length > DEEPEST_HEADER || piecesIn(grid).some(isAmount))
    return false;
  const { size } = grid.cells[0].lines[0];
  const below = runsBetween(
    box.bottom,
    box.bottom + FARTHEST_HEADING * size,
  ).filter((run) => overlapOf(run, box) > 0);
  return (
    below.length > Math.max(1, highest(rows, ({ length }) => length) / 2) &&
    below.some(isAmount)
  );
};

/** Whether a side of a box runs through lines of text, where rules merely happen to end. */
export const cutsThroughText = (
  grid: Grid,
  box: Box,
  runsBetween: RunsBetween,
): boolean => {
  const isCut = ({ left, right, size }: Piece) =>
    [box.left, box.right].some(
      (side) => left < side - size / 2 && right > side + size / 2,
    );
  return (
    runsBetween(box.top, box.bottom).filter(isCut).length >
    Math.max(2, rowsOf(grid).length / 2)
  );
};
