import {
  boxAround,
  depthOf,
  joinRules,
  type Box,
  type LevelInk,
} from "../level/levelInk";
import {
  best,
  groupBy,
  highest,
  lastOf,
  pairsOf,
  shareOf,
  sum,
} from "../lists";
import { findNeighbours, type Neighbours } from "../neighbours";
import { extentOf, lengthOf, widen, type Piece } from "../piece";
import { boxOf, columnsOf, rowsOf, type Grid, type GridCell } from "./grid";
import { isValue } from "./values";

/** The share of a grid's places that hold text. */
const DENSEST_CHART = 0.6;
const SPARSEST_LABELLED_TABLE = 0.4;

const FEWEST_TICKS = 4;
const FEWEST_BARS = 3;

/** Numbers that fall in equal steps, as up the side of a chart. Years do so in tables too. */
const isAxis = (labels: Piece[]) => {
  const ticks = labels
    .filter(isValue)
    .map(({ text }) => Number(text.replace(/[^\d.-]/g, "")));
  const steps = pairsOf(ticks).map(([a, b]) => a - b);
  const isStep = (step: number, at: number) =>
    step > 0 && Math.abs(step - steps[at + 1]) < step / 100;
  return (
    ticks.length >= FEWEST_TICKS &&
    shareOf(steps.slice(0, -1), isStep) > 0.6 &&
    !ticks.every((tick) => tick > 1800 && tick < 2200)
  );
};

/** The share of a grid's places that hold text. */
export const densityOf = (cells: GridCell[], rowCount: number) =>
  sum(
    cells,
    (cell) =>
      (cell.lastRow - cell.row + 1) * (cell.lastColumn - cell.column + 1),
  ) /
  (rowCount *
    new Set(cells.flatMap((cell) => [cell.column, cell.lastColumn])).size || 1);

/** A chart has little beside its axes; a sparse table still has a row of headings and a column of labels. */
export const isChart = (grid: Grid) => {
  const [rows, columns] = [rowsOf(grid), columnsOf(grid)];
  const plotted = columns.filter(
    (column) => !isAxis(column.flatMap((cell) => cell.lines)),
  );
  if (densityOf(plotted.flat(), rows.length) > DENSEST_CHART) return false;
  const hasHeadings = rows
    .slice(0, grid.headerRows + 1)
    .some((row) => row.length > 0.6 * columns.length);
  const hasLabels =
    highest(columns.slice(0, 2), ({ length }) => length) > 0.5 * rows.length;
  return (
    plotted.length < columns.length ||
    !(
      hasHeadings ||
      (hasLabels &&
        densityOf(grid.cells, rows.length) > SPARSEST_LABELLED_TABLE)
    )
  );
};

/** The places of shaded bars that stand on one line, equally wide but not equally high. */
export const findBarCharts = (fills: Box[], size: number): Box[] => {
  const inSteps = (length: number) => Math.round((2 * length) / size);
  const bars = fills.filter((fill) => depthOf(fill) > size / 4);
  return [
    ...groupBy(
      bars,
      (bar) => `${inSteps(bar.bottom)} ${inSteps(lengthOf(bar))}`,
    ).values(),
  ]
    .filter(
      (row) =>
        new Set(row.map(({ top }) => inSteps(top))).size >= FEWEST_BARS &&
        new Set(row.map(({ left }) => inSteps(left))).size >= FEWEST_BARS,
    )
    .map(boxAround)
    .map((box) => ({
      ...box,
      top: box.top - 2 * size,
      bottom: box.bottom + 2 * size,
    }));
};

/** In sizes. */
const AXIS = {
  shortest: 8,
  widestBar: 3,
  farthestTick: 4.5,
  widestStep: 9,
  labelsDepth: 2.5,
};

/** The places of charts, known by a scale of numbers that stands at the start of a rule, beside little other text. */
const findScaledCharts = (
  { between }: Neighbours,
  { across }: LevelInk,
  size: number,
): Box[] => {
  // In a scan, bars hide the axis where they stand on it.
  const stretched = (by: number) => (rule: Box) => ({
    ...rule,
    right: rule.right + by * size,
  });
  const axes = joinRules(across.map(stretched(AXIS.widestBar)), size)
    .map(stretched(-AXIS.widestBar))
    .filter((rule) => lengthOf(rule) > AXIS.shortest * size);
  const used = new Set<Piece>();
  return axes
    .sort((a, b) => b.top - a.top)
    .flatMap((axis) => {
      const margin = {
        left: axis.left - AXIS.farthestTick * size,
        right: axis.left,
      };
      const ticks: Piece[] = [];
      let tick = best(
        between(axis.top - size, axis.top + size, margin).filter(isValue),
        ({ right }) => right,
      );
      while (tick && isValue(tick) && !used.has(tick)) {
        used.add(tick);
        ticks.unshift(tick);
        tick = between(
          tick.y - AXIS.widestStep * size,
          tick.y - size / 2,
          tick,
        ).at(-1);
      }
      if (!isAxis(ticks)) return [];
      const top = ticks[0].y - size / 2;
      const isRow = ({ y }: Piece) =>
        between(y - size / 4, y + size / 4, axis).length > 1;
      if (shareOf(ticks, isRow) > 0.5) return [];
      return {
        ...extentOf([axis, ...ticks]),
        top,
        bottom: axis.top + AXIS.labelsDepth * lastOf(ticks).size,
      };
    });
};

/** In sizes. */
const FARTHEST_LABEL = 1.5;

const percentIn = ({ text }: Piece) =>
  Number(/(\d+(?:[.,]\d+)?) ?%/.exec(text)?.[1].replace(",", ".") ?? 0);

/** The places of pictures whose labels add up to 100 %, give or take their rounding. */
const findPies = (
  { between }: Neighbours,
  { pictures }: LevelInk,
  size: number,
): Box[] =>
  pictures.flatMap((picture) => {
    const reach = FARTHEST_LABEL * size;
    const near = between(
      picture.top - reach,
      picture.bottom + reach,
      widen(picture, reach),
    );
    const labels = near.filter(percentIn);
    const isPie =
      labels.length > 1 &&
      near.length <= 3 * labels.length &&
      Math.abs(sum(labels, percentIn) - 100) < 3;
    return isPie ? boxAround([picture, boxOf(labels)]) : [];
  });

/** The places of a page's charts, with their labels. */
export const findPlots = (
  pieces: Piece[],
  ink: LevelInk,
  size: number,
): Box[] => {
  const neighbours = findNeighbours(pieces);
  return [findScaledCharts, findPies].flatMap((find) =>
    find(neighbours, ink, size),
  );
};
