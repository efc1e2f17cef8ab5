import { findNeighbours } from "../neighbours";
import { lengthOf, overlapOf, type Extent, type Piece } from "../piece";

/** A strip of white down the page, beside the pieces from `first` to `last`. */
export type Channel = Extent & { first: number; last: number };

/** Boxes are loose and margins waver, so a piece's very ends block nothing. */
const coreOf = (piece: Piece): Extent => {
  const slack = Math.min(0.4 * piece.size, lengthOf(piece) / 4);
  return { left: piece.left + slack, right: piece.right - slack };
};

/** What is left of a strip beside a piece: by choice, the side at its margin. */
const narrow = (strip: Extent, piece: Piece): Extent | undefined => {
  if (overlapOf(strip, piece) <= 0) return strip;
  const core = coreOf(piece);
  return [
    { left: Math.max(strip.left, core.right), right: strip.right },
    { left: strip.left, right: Math.min(strip.right, core.left) },
  ].find((part) => lengthOf(part) > piece.size / 4);
};

const trace = (sorted: Piece[], start: number, gap: Extent): Channel => {
  let strip = gap;
  const reach = (step: number) => {
    for (let at = start + step; ; at += step) {
      const rest = sorted[at] && narrow(strip, sorted[at]);
      if (!rest) return at - step;
      strip = rest;
    }
  };
  const [last, first] = [reach(1), reach(-1)];
  return { left: strip.left, right: strip.right, first, last };
};

/** Follows each gap between two pieces, given from the top, until text ends it. */
export const findChannels = (sorted: Piece[]): Channel[] => {
  const { within } = findNeighbours(sorted);
  const channels: Channel[] = [];
  sorted.forEach((piece, index) => {
    const gap = { left: -Infinity, right: coreOf(piece).left };
    for (const other of within(piece, -1, 1)) {
      if (other.left < piece.left && other.right < gap.right) {
        gap.left = Math.max(gap.left, coreOf(other).right);
      }
    }
    const isKnown = (channel: Channel) =>
      channel.first <= index &&
      index <= channel.last &&
      overlapOf(channel, gap) > 0 &&
      channel.right > piece.left - 3 * piece.size;
    if (gap.left > -Infinity && !channels.some(isKnown))
      channels.push(trace(sorted, index, gap));
  });
  return channels;
};
