import {
  highest,
  lowest,
  quantile,
  sum,
} from "@right-click/common/layout/lists";
import sortedIndexBy from "lodash/sortedIndexBy.js";
import { heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";

/** A line's letters from their ascenders to their descenders, straight or bent. */
export type Band = {
  marks: Mark[];
  left: number;
  right: number;
  /** Of all its marks, however it bends. */
  top: number;
  bottom: number;
  height: number;
  middleAt: (x: number) => number;
};

/** The course of a line is smoothed over this many of its heights each way. */
const SMOOTHING = 5;
/** Marks further off than this many, each way, have no say in it. */
const NEIGHBOURS = 24;
/** Keeps a few letters of unequal height from passing for a slope. */
const STIFFNESS = 3;

/** The share of a line's marks that may stick out of it. */
const STRAYS = { above: 0.07, below: 0.05 };
/** In heights of a line: how far past its end, and how tall, a part of it can be. */
const PART = { gap: 0.8, height: 1.5 };
/** In the same: a lower part is an accent, or a line of smaller type if it has several marks. */
const LOW_PART = 0.4;
/** In the same: how far off its middle a part can be. */
const OFFSET = { letter: 0.5, accent: 0.75 };

/** Fits a line through the marks around `x`, and gives its height there. */
const courseOf = (marks: Mark[], size: number) => (x: number) => {
  let [total, meanX, meanY, xx, xy] = [0, 0, 0, 0, 0];
  const nearest = sortedIndexBy<Pick<Mark, "left">>(marks, { left: x }, "left");
  for (const mark of marks.slice(
    Math.max(0, nearest - NEIGHBOURS),
    nearest + NEIGHBOURS,
  )) {
    const dx = ((mark.left + mark.right) / 2 - x) / size;
    const weight =
      ((Math.exp(-((dx / SMOOTHING) ** 2) / 2) + 1e-9) * widthOf(mark)) / size;
    total += weight;
    meanX += weight * dx;
    meanY += weight * middleOf(mark);
    xx += weight * dx * dx;
    xy += weight * dx * middleOf(mark);
  }
  const slope =
    (xy - (meanX * meanY) / total) /
    (xx - meanX ** 2 / total + STIFFNESS * total);
  return (meanY - slope * meanX) / total;
};

const toBand = (marks: Mark[]): Band => {
  const size = quantile(marks.map(heightOf), 0.7);
  const course = courseOf(marks, size);
  const middles = marks.map((mark) => course((mark.left + mark.right) / 2));
  const top = quantile(
    marks.map((mark, index) => mark.top - middles[index]),
    STRAYS.above,
  );
  const bottom = quantile(
    marks.map((mark, index) => mark.bottom - middles[index]),
    1 - STRAYS.below,
  );
  return {
    marks,
    left: lowest(marks, ({ left }) => left),
    right: highest(marks, ({ right }) => right),
    top: lowest(marks, ({ top }) => top),
    bottom: highest(marks, ({ bottom }) => bottom),
    height: bottom - top,
    middleAt: (x) => course(x) + (top + bottom) / 2,
  };
};

/** Whether `part` lies within the line of `band`, or just past one of its ends. */
const belongsTo = (part: Band, band: Band) => {
  const gap = Math.max(part.left - band.right, band.left - part.right);
  if (gap > PART.gap * band.height || part.height > PART.height * band.height)
    return false;
  if (part.marks.length > 2 && part.height < LOW_PART * band.height)
    return false;
  const x = Math.max(
    part.left,
    Math.min(part.right, (band.left + band.right) / 2),
  );
  const offset = Math.abs(
    part.middleAt(x) -
      band.middleAt(Math.max(band.left, Math.min(band.right, x))),
  );
  const isAccent = part.height < LOW_PART * band.height && gap < 0;
  return offset < (isAccent ? OFFSET.accent : OFFSET.letter) * band.height;
};

const inkOf = ({ marks }: Band) => sum(marks, ({ area }) => area);

/** Turns chains into bands, with dots, accents and broken-off ends joined to their lines. */
export const toBands = (chains: Mark[][]): Band[] => {
  const bands: Band[] = [];
  const parts = chains
    .map(toBand)
    .map((band) => ({ band, ink: inkOf(band) }))
    .sort((a, b) => b.ink - a.ink);
  for (const { band: part } of parts) {
    const home = bands.findIndex(
      (band) =>
        part.top < band.bottom + band.height &&
        part.bottom > band.top - band.height &&
        band.right - band.left > 1.5 * band.height &&
        band.marks.length > 1 &&
        belongsTo(part, band),
    );
    if (home < 0) bands.push(part);
    else if (
      part.left < bands[home].left ||
      part.right > bands[home].right ||
      part.marks.length > 2
    )
      bands[home] = toBand(
        [...bands[home].marks, ...part.marks].sort((a, b) => a.left - b.left),
      );
  }
  return bands;
};
