import { BULLET } from "../page/listMarkers";
import type { Channel } from "./channels";
import { best, highest, median, pairsOf, shareOf } from "./lists";
import { findNeighbours } from "./neighbours";
import { areLevel, type Piece } from "./piece";
import { toBands, toRows } from "./rows";
import { isFigure } from "./wording";

export type Prose = Map<Piece, number>;

/** A passage with more lines than this is no cell of a table. */
const LONGEST_CELL = 6;

export const isLeftOf = (channel: Channel) => (piece: Piece) =>
  piece.left + piece.right < channel.left + channel.right;

/** The pieces that border on the channel, on its left and on its right. */
export const banksOf = (
  pieces: Piece[],
  channel: Channel,
): [Piece[], Piece[]] => {
  const isLeft = isLeftOf(channel);
  const bank = (side: Piece[], nearness: (piece: Piece) => number) =>
    toRows(side).flatMap((row) => best(row.pieces, nearness) ?? []);
  return [
    bank(pieces.filter(isLeft), (piece) => piece.right),
    bank(
      pieces.filter((piece) => !isLeft(piece)),
      (piece) => -piece.left,
    ),
  ];
};

/** The part of a bank that has the other bank across from it. */
const facing = (bank: Piece[], other: Piece[]) => {
  const { within } = findNeighbours(other);
  return bank.filter((piece) => within(piece, -1.2, 1.2).length);
};

/** The share of the shorter bank's lines that have a partner on their baseline. */
const alignment = (left: Piece[], right: Piece[]) => {
  const [few, many] =
    left.length < right.length ? [left, right] : [right, left];
  const { within } = findNeighbours(many);
  return shareOf(few, (piece) =>
    within(piece, -1, 1).some((other) => areLevel(piece, other, 0.28)),
  );
};

/** Cells of wrapped text start together, again and again, after white across. */
const startTogether = (left: Piece[], right: Piece[], pieces: Piece[]) => {
  const spaces = [left, right]
    .flatMap(pairsOf)
    .map(([a, b]) => b.y - a.y - b.size);
  const usual = Math.min(
    ...spaces
      .sort((a, b) => a - b)
      .slice(spaces.length / 4, spaces.length / 4 + 1),
  );
  const bands = toBands(
    pieces,
    usual + 0.25 * median(pieces.map((piece) => piece.size)),
  );
  return (
    bands.length >= 3 &&
    bands.every((band) => toRows(band).length <= 2 * LONGEST_CELL)
  );
};

const isLineNumbering = (bank: Piece[]) =>
  bank.length >= 5 &&
  shareOf(pairsOf(bank), ([a, b]) => Number(b.text) - Number(a.text) === 1) >
    0.6;

/**
 * How strongly a channel parts columns that are read one after the other; 0
 * when it lies between the cells of rows.
 */
export const gutterStrength = (
  pieces: Piece[],
  channel: Channel,
  prose: Prose,
): number => {
  const banks = banksOf(pieces, channel);
  const [left, right] = [
    facing(banks[0], banks[1]),
    facing(banks[1], banks[0]),
  ];
  const lines = Math.min(left.length, right.length);
  if (lines < 2) return 0;
  const [leftProse, rightProse] = [left, right].map((bank) =>
    shareOf(bank, (piece) => prose.has(piece)),
  );
  const longest = highest(
    [...left, ...right],
    (piece) => prose.get(piece) ?? 0,
  );
  if (longest <= LONGEST_CELL && startTogether(left, right, pieces)) return 0;
  const proseLines = lines * Math.min(leftProse, rightProse);
  if (Math.min(leftProse, rightProse) > 0.4 || proseLines > LONGEST_CELL)
    return 2 * lines;
  if (shareOf(right, (piece) => BULLET.test(piece.text)) > 0.5) return lines;
  if (rightProse > 0.5 && isLineNumbering(left)) return 1;
  const aligned = alignment(left, right);
  const isMostlyProse = Math.max(leftProse, rightProse) > 0.6;
  if (isMostlyProse && longest > LONGEST_CELL && aligned < 0.8) return lines;
  const hasFigures = [left, right].some(
    (bank) => shareOf(bank, (piece) => isFigure(piece.text)) > 0.4,
  );
  return aligned < 0.5 && (isMostlyProse || !hasFigures) ? lines / 2 : 0;
};
