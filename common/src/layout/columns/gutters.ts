import { BULLET } from "../../page/listMarkers";
import {
  countBelow,
  highest,
  median,
  pairsOf,
  quantile,
  shareOf,
} from "../lists";
import {
  areLevel,
  lengthOf,
  overlapOf,
  type Extent,
  type Piece,
} from "../piece";
import { LONGEST_CELL, type Prose } from "../prose";
import type { Setting } from "../setting";
import { isFigure, startsInLowerCase } from "../wording";
import type { Channel } from "./channels";
import { toBands } from "./units";

/** In sizes. */
const SAME_BASELINE = 0.28;
const BLANK_LINE = 1.8;
/** Against its column's width. */
const FULL_LINE = 0.85;
/** The share of openings, or of bands, that must line up to make rows. */
const MOST_ROWS = 0.7;

/** The pieces that border on a channel, from the top down. */
type Banks = [left: Piece[], right: Piece[]];

export const isLeftOf = (channel: Extent) => (piece: Extent) =>
  piece.left + piece.right < channel.left + channel.right;

/** Takes the pieces from the top down. */
export const banksOf = (pieces: Piece[], channel: Channel): Banks => {
  const isLeft = isLeftOf(channel);
  const banks: Banks = [[], []];
  for (const piece of pieces) {
    const bank = banks[isLeft(piece) ? 0 : 1];
    const rival = bank.at(-1);
    if (!rival || !areLevel(rival, piece, 0.6)) bank.push(piece);
    else if (overlapOf(piece, channel) > overlapOf(rival, channel))
      bank[bank.length - 1] = piece;
  }
  return banks;
};

/** A box to tick is no such bullet: it answers the question beside it. */
const isBulleted = (bank: Piece[]) =>
  shareOf(bank, ({ text }) => BULLET.test(text) && !text.startsWith("☐")) > 0.4;

const holdsFigures = (bank: Piece[]): boolean =>
  shareOf(bank, (piece) => isFigure(piece.text)) > 0.4;

const yOf = (piece: Piece) => piece.y;

/** The lines of a bank within `reach` sizes of a piece's height. */
const near = (bank: Piece[], { y, size }: Piece, reach: number) =>
  bank.slice(
    countBelow(bank, y - reach * size, yOf),
    countBelow(bank, y + reach * size, yOf),
  );

/** The part of a bank that has the other bank across from it. */
const facing = (bank: Piece[], other: Piece[]) => {
  return bank.filter((piece) => near(other, piece, 1.5).length);
};

/** The share of the shorter bank's lines that have a partner on their baseline. */
const alignment = ([left, right]: Banks) => {
  const [few, many] =
    left.length < right.length ? [left, right] : [right, left];

  return shareOf(few, (piece) =>
    near(many, piece, 1).some((other) => areLevel(piece, other, SAME_BASELINE)),
  );
};

/** A table starts with labels, so figures beside rows are more of those rows. */
export const cutsTable = (banks: Banks): boolean =>
  banks[0].length > 1 && holdsFigures(banks[1]) && alignment(banks) > 0.6;

/** The lines that follow a short line or an empty one, as a cell's first does. */
const openingsOf = (bank: Piece[]) => {
  const width = highest(bank, lengthOf);
  return bank.filter((line, index) => {
    const previous = bank[index - 1];
    if (startsInLowerCase(line.text)) return false;
    return (
      !previous ||
      line.y - previous.y > BLANK_LINE * line.size ||
      lengthOf(previous) < FULL_LINE * width
    );
  });
};

/** Paragraphs of two columns seldom start on one baseline; cells always do. */
const openTogether = (banks: Banks, prose: Prose) => {
  const [left, right] = banks.map(openingsOf);
  const isShared = (line: Piece) =>
    [left, right].every((openings) =>
      near(openings, line, 1).some((other) =>
        areLevel(line, other, SAME_BASELINE),
      ),
    );
  const ofProse = [...left, ...right].filter((line) => prose.has(line));
  return (
    left.filter(isShared).length >=
      Math.max(3, banks[0].length / LONGEST_CELL) &&
    shareOf(ofProse, isShared) >= MOST_ROWS
  );
};

/** Cells of wrapped text start together, row after row, under a thin strip of white. */
export const formsRows = (
  pieces: Piece[],
  channel: Channel,
  prose: Prose,
): boolean => {
  if (
    pieces.some(
      (piece) => (prose.get(piece)?.lineCount ?? 0) > 2 * LONGEST_CELL,
    )
  )
    return false;
  const banks = banksOf(pieces, channel);
  if (openTogether(banks, prose) && !isBulleted(banks[1])) return true;
  const spaces = banks.flatMap(pairsOf).map(([a, b]) => b.y - a.y - b.size);
  const leading = quantile(spaces, 0.25);
  const bands = toBands(
    pieces.map((piece) => ({
      ...piece,
      top: piece.y - piece.size / 2,
      bottom: piece.y + piece.size / 2,
    })),
    leading + median(pieces.map((piece) => piece.size)) / 4,
  );
  const isRow = (band: Piece[]) => {
    const [left, right] = banksOf(band, channel);
    if (
      !left.length ||
      !right.length ||
      Math.max(left.length, right.length) > LONGEST_CELL
    )
      return false;
    const middles = [left, right].map((bank) =>
      median(bank.map((piece) => piece.y)),
    );
    return (
      areLevel(left[0], right[0]) ||
      Math.abs(middles[0] - middles[1]) < left[0].size
    );
  };
  return bands.length >= 3 && shareOf(bands, isRow) > MOST_ROWS;
};

/**
 * How strongly a channel parts columns that are read one after the other; 0
 * when it lies between the cells of rows.
 */
export const gutterStrength = (
  pieces: Piece[],
  channel: Channel,
  { prose }: Setting,
): number => {
  if (pieces.length < 4) return 0;
  const whole = banksOf(pieces, channel);
  const banks: Banks = [facing(whole[0], whole[1]), facing(whole[1], whole[0])];
  const [left, right] = banks;
  const lines = Math.min(left.length, right.length);
  if (lines < 2) return 0;
  const shares = banks.map((bank) =>
    shareOf(bank, (piece) => prose.has(piece)),
  );
  const [least, most] = [Math.min(...shares), Math.max(...shares)];
  if (least > 0.4) return 2 * lines;
  const isCallout = (bank: Piece[]) =>
    bank.every((piece) => prose.get(piece)?.isCallout);
  if (isBulleted(right) || banks.some(isCallout)) return lines;
  // What stands beside prose belongs to it only if it keeps to its baselines.
  const longest = highest(
    banks.flat(),
    (piece) => prose.get(piece)?.lineCount ?? 0,
  );
  const aligned = alignment(banks);
  if (most > 0.6 && aligned < (longest > LONGEST_CELL ? 0.8 : 0.6))
    return lines;
  // Two lines are too few to tell: they may be titles, centred in their cells.
  return lines > 2 && aligned < 0.5 && !banks.some(holdsFigures)
    ? lines / 2
    : 0;
};
