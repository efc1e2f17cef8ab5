import { findNeighbours } from "./neighbours";
import { lengthOf, overlapOf, type Extent, type Piece } from "./piece";

/** A strip of white down the page, beside the pieces from `first` to `last`. */
export type Channel = Extent & { first: number; last: number };

/** In sizes. Boxes are loose and margins waver, so a sliver still counts. */
const NARROWEST = 0.1;

/** What is left of a strip beside a piece: by choice, the side at its margin. */
const narrow = (strip: Extent, piece: Piece): Extent | undefined =>
  overlapOf(strip, piece) <= 0
    ? strip
    : [
        { left: piece.right, right: strip.right },
        { left: strip.left, right: piece.left },
      ].find((part) => lengthOf(part) > NARROWEST * piece.size);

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
    const gap = { left: -Infinity, right: piece.left };
    for (const other of within(piece, -1, 1)) {
      if (other.right < piece.left) gap.left = Math.max(gap.left, other.right);
    }
    const isKnown = (channel: Channel) =>
      channel.first <= index &&
      index <= channel.last &&
      overlapOf(channel, gap) > 0;
    if (gap.left > -Infinity && !channels.some(isKnown))
      channels.push(trace(sorted, index, gap));
  });
  return channels;
};
