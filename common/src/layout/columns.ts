import { findChannels, type Channel } from "./channels";
import { banksOf, gutterStrength, isLeftOf, type Prose } from "./gutters";
import { best, median, shareOf, sum } from "./lists";
import { byY, type Piece } from "./piece";
import { toBands, toRows } from "./rows";
import { isFigure } from "./wording";

/** White across the whole width, in sizes, that can end a set of columns. */
const SECTION_GAP = 1;

/**
 * A channel runs on past its columns into whatever happens to leave it free: a
 * running head, a page number, or a table as wide as the page.
 */
const isOutside = (band: Piece[], channel: Channel, prose: Prose) => {
  if (toRows(band).length === 1)
    return !band.some((piece) => (prose.get(piece) ?? 0) > 0);
  const [left, right] = banksOf(band, channel);
  return (
    left.length > 1 &&
    shareOf(right, (piece) => isFigure(piece.text)) > 0.5 &&
    !gutterStrength(band, channel, prose)
  );
};

const weigh = (sorted: Piece[], channel: Channel, prose: Prose) => {
  const beside = sorted.slice(channel.first, channel.last + 1);
  const bands = toBands(
    beside,
    SECTION_GAP * median(beside.map((piece) => piece.size)),
  );
  let { first, last } = channel;
  while (bands.length > 1 && isOutside(bands[0], channel, prose)) {
    first += sum(bands.splice(0, 1), (band) => band.length);
  }
  while (
    bands.length > 1 &&
    isOutside(bands[bands.length - 1], channel, prose)
  ) {
    last -= sum(bands.splice(-1), (band) => band.length);
  }
  return {
    ...channel,
    first,
    last,
    strength: gutterStrength(bands.flat(), channel, prose),
  };
};

/**
 * Cuts the page at its strongest gutter into what is above, left, right and
 * below, and so on. Each part that is left reads from top to bottom.
 */
export const splitIntoColumns = (pieces: Piece[], prose: Prose): Piece[][] => {
  if (!pieces.length) return [];
  const sorted = [...pieces].sort(byY);
  const gutter = best(
    findChannels(sorted).map((channel) => weigh(sorted, channel, prose)),
    ({ strength }) => strength,
  );
  if (!gutter?.strength) return [sorted];
  const beside = sorted.slice(gutter.first, gutter.last + 1);
  const isLeft = isLeftOf(gutter);
  return [
    sorted.slice(0, gutter.first),
    beside.filter(isLeft),
    beside.filter((piece) => !isLeft(piece)),
    sorted.slice(gutter.last + 1),
  ].flatMap((part) => splitIntoColumns(part, prose));
};
