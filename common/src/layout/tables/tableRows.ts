import {
  groupBy,
  lastOf,
  lowest,
  median,
  pairsOf,
  quantile,
  shareOf,
  splitBefore,
} from "../lists";
import type { Piece } from "../piece";
import { startsInLowerCase, wordCount } from "../wording";
import { labelOf, valuesOf, type TableLine } from "./tableLines";
import { endsInPrice, isValue } from "./values";

/** Against the usual step between rows: a step within a cell, one within a label, and one that surely ends a row. */
const TIGHT = 0.85;
const TIGHT_LABEL = 0.78;
const LOOSE = 1.2;
/** In sizes. */
const WIDEST_LEADING = 2.2;

/** In sizes: baselines nearer than this belong to cells centred beside each other. */
export const HALF_LINE = 0.72;
const BLANK_LINE = 1.8;
/** In steps from one line of a cell to the next. */
const LEAST_PADDING = 1.25;

export const carriesOn = (above: Piece, below: Piece): boolean =>
  startsInLowerCase(below.text) ||
  /^[(&]/.test(below.text) ||
  /[a-z]-$|[,&/]$| (?:and|or|of|for|to|in|the|with|by)$/i.test(above.text);

/** Whether a label is too far under another, or set too differently, to be its next line. */
const startsAfresh = (above: Piece, below: Piece) =>
  !startsInLowerCase(below.text) &&
  (below.y - above.y > BLANK_LINE * below.size ||
    (above.left - below.left > below.size / 2 &&
      below.right - above.right > above.left - below.left + below.size));

const isPhrase = ([top, below]: Piece[]) =>
  wordCount(top) > 1 && carriesOn(top, below);

const isSpanning = ({ entries }: TableLine) =>
  entries.some(({ column, lastColumn }) => column > 0 && lastColumn > column);

/** Lines that end in a price, at one margin, are items of a bill however the rest is set. */
const holdsPrices = (lines: TableLine[]) => {
  const prices = lines
    .map(({ entries }) => lastOf(entries))
    .filter(({ piece, lastColumn }) => lastColumn > 0 && endsInPrice(piece));
  return pairsOf(prices).some(([a, b]) => a.lastColumn === b.lastColumn);
};

/** Each of a line's pieces that has one above it in its column, after that one. */
const stacksOf = ({ entries }: TableLine, tops: Map<number, Piece>) =>
  entries.flatMap(({ column, piece }) => {
    const top = tops.get(column);
    return top ? [[top, piece]] : [];
  });

/**
 * Whether a line holds the rest of the cells above it. `tightness` is its
 * distance from the last line against the usual distance between rows.
 */
const isWrapped = (
  line: TableLine,
  above: TableLine[],
  tightness: number,
): boolean => {
  const tops = new Map(
    above.flatMap(({ entries }) =>
      entries.map(({ column, piece }) => [column, piece]),
    ),
  );
  const stacks = stacksOf(line, tops);
  if (
    stacks.some((stack) => stack.every(isValue)) ||
    holdsPrices([...above, line])
  )
    return false;
  if (line.y - lastOf(above).y < HALF_LINE * line.size) return true;
  if (isSpanning(line) || isSpanning(lastOf(above))) return false;
  const [filled, filledAbove] = [line.entries.length, tops.size];
  const goesOn =
    stacks.length > 0 && stacks.every(([top, below]) => carriesOn(top, below));
  const oneGoesOn = stacks.some(([top, below]) => carriesOn(top, below));
  const isNewLabel =
    labelOf(line) &&
    tops.has(0) &&
    (stacks.length > 1 || tightness > TIGHT_LABEL);
  const [label, labelAbove] = [labelOf(line), tops.get(0)];
  if (label && labelAbove && startsAfresh(labelAbove, label)) return false;

  if (isNewLabel && stacks.length > 1 && !stacks.some(isPhrase)) return false;
  if (tightness < TIGHT)
    return (
      oneGoesOn ||
      (!isNewLabel && stacks.length < Math.max(filled, filledAbove))
    );
  // A label that wraps has its figures on its last line.
  if (stacks.length < filled) return goesOn && filledAbove === 1;
  if (filled < filledAbove)
    return goesOn || (!labelOf(line) && filled <= filledAbove / 2);
  // Every cell wraps, if each is a phrase that began with a capital.
  return (
    oneGoesOn &&
    stacks.every(([top]) => wordCount(top) > 1) &&
    above[0].entries.every(({ piece }) => !startsInLowerCase(piece.text)) &&
    stacks.some(([top]) => wordCount(top) > 3)
  );
};

/** Whether a line starts a cell of the next line's row, which is centred or set at its foot. */
export const leadsInto = (
  line: TableLine,
  next: TableLine,
  pitchAbove: number,
) =>
  line.entries.length < next.entries.length &&
  pitchAbove > HALF_LINE * line.size &&
  pitchAbove > 1.15 * (next.y - line.y) &&
  !line.entries.some(({ piece }) => startsInLowerCase(piece.text));

/** Lines with figures start rows; without any, the wider steps do. */
const measureRowPitch = (lines: TableLine[]) => {
  const steps = pairsOf(lines).filter(
    ([a, b]) => b.y - a.y > HALF_LINE * b.size,
  );
  const pitchOf = ([a, b]: TableLine[]) => b.y - a.y;
  const toFigures = steps.filter(([, line]) => valuesOf(line).length);
  return toFigures.length > 1
    ? median(toFigures.map(pitchOf))
    : quantile(steps.map(pitchOf), 0.8);
};

/** Whether lines can be one row: no figure under another, and no second line of cells that all start afresh. */
const mayBeOneRow = (lines: TableLine[]) => {
  const tops = new Map<number, Piece>();
  return (
    !holdsPrices(lines) &&
    lines.every((line) => {
      const stacks = stacksOf(line, tops);
      if (
        labelOf(line) &&
        tops.has(0) &&
        startsAfresh(stacks[0][0], stacks[0][1])
      )
        return false;
      for (const { column, piece } of line.entries) tops.set(column, piece);
      return (
        !stacks.some((stack) => stack.every(isValue)) &&
        (stacks.length < 2 || stacks.some(isPhrase))
      );
    })
  );
};

/** The rows of a table whose cells are padded, so that more white lies between rows than within them. */
const splitAtPadding = (lines: TableLine[]) => {
  const columns = groupBy(
    lines.flatMap(({ entries }) => entries),
    ({ column }) => column,
  );
  const leading = lowest(
    [...columns.values()].flatMap(pairsOf),
    ([a, b]) => b.piece.y - a.piece.y,
  );
  const rows = splitBefore(
    lines,
    (line, above) => line.y - lastOf(above).y > LEAST_PADDING * leading,
  );
  return rows.length > 2 &&
    rows.every(mayBeOneRow) &&
    shareOf(rows, (row) => row.some(labelOf)) > 0.7
    ? rows
    : undefined;
};

/** Gathers lines that no rule parts into rows, by their spacing and wording. */
export const gatherRows = (lines: TableLine[]): TableLine[][] => {
  const padded = splitAtPadding(lines);
  if (padded) return padded;
  const rowPitch = measureRowPitch(lines) || Infinity;
  return splitBefore(lines, (line, above, index) => {
    const pitch = line.y - lastOf(above).y;
    if (pitch > Math.min(LOOSE * rowPitch, WIDEST_LEADING * line.size))
      return true;
    const next = lines.at(index + 1);
    if (next && leadsInto(line, next, pitch)) return true;
    return !isWrapped(line, above, pitch / rowPitch);
  });
};

/** Whether lines between two rules are several rows, each a label with its figures. */
const holdsRecords = (band: TableLine[]) => {
  const [first, ...others] = band.filter(
    (line) =>
      labelOf(line) &&
      valuesOf(line).length >= Math.max(1, (line.entries.length - 1) / 2),
  );
  // A wrapped label may have a second figure beside it, such as a share in brackets.
  const startsLikeFirst = ({ entries }: TableLine) =>
    startsInLowerCase(entries[0].piece.text) ===
    startsInLowerCase(first.entries[0].piece.text);
  return (
    holdsPrices(band) ||
    others.some(
      (line) =>
        startsLikeFirst(line) &&
        !valuesOf(line).every(({ piece }) => piece.text.startsWith("(")),
    )
  );
};

/** After white across a whole row, a new label with more beside it starts another. */
const splitAtBlankLines = (band: TableLine[]) =>
  splitBefore(band, (line, above) => {
    const label = labelOf(line);
    return (
      label !== undefined &&
      !startsInLowerCase(label.text) &&
      line.entries.length > 1 &&
      labelOf(above[0]) !== undefined &&
      line.y - lastOf(above).y > BLANK_LINE * line.size
    );
  });

/** A band with more lines than this, and most of its table's, is no single row. */
const DEEPEST_LONE_ROW = 4;

/** Takes the body's lines as its rules part them. Rules may stand at every row, or at few. */
export const findRows = (bands: TableLine[][]): TableLine[][] => {
  const lineCount = bands.flat().length;
  const records = bands.filter(holdsRecords);
  return bands.flatMap((band, index) => {
    if (
      index < bands.indexOf(records[0]) &&
      band.length <= DEEPEST_LONE_ROW &&
      band[0].entries.length > 1
    )
      return [band];
    const isMostOfTable =
      bands.length === 1 ||
      (band.length > DEEPEST_LONE_ROW && band.length > 0.6 * lineCount);
    const isFewRules = records.length > 0 && records.length >= bands.length / 3;
    return isMostOfTable || isFewRules || records.includes(band)
      ? gatherRows(band)
      : splitAtBlankLines(band);
  });
};
