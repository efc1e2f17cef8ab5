import { best, lastOf, median, splitBefore, sum } from "../lists";
import { byY, type Piece } from "../piece";
import type { Prose } from "../prose";
import { toBands } from "../rows";
import { wordCount } from "../wording";
import { findChannels, type Channel } from "./channels";
import {
  banksOf,
  formsRows,
  gutterStrength,
  cutsTable,
  isLeftOf,
} from "./gutters";

/** White across the whole width, in sizes, that can end a set of columns. */
const SECTION_GAP = 0.75;

/** The part of a band of the page that lies beside a channel. */
type Section = { pieces: Piece[]; isWholeBand: boolean; strength: number };

/**
 * A channel runs on past its columns into whatever happens to leave it free: a
 * running head, a paragraph's short last line, or a table as wide as the page.
 */
const isOutside = (
  { pieces, isWholeBand, strength }: Section,
  channel: Channel,
) => {
  if (strength) return false;
  const banks = banksOf(pieces, channel);
  const lines = Math.max(banks[0].length, banks[1].length);
  return lines <= (isWholeBand ? 1 : 3) || cutsTable(banks);
};

const weigh = (
  sorted: Piece[],
  bandOf: Map<Piece, Piece[]>,
  channel: Channel,
  prose: Prose,
) => {
  const beside = sorted.slice(channel.first, channel.last + 1);
  const sections = splitBefore(
    beside,
    (piece, [first]) => bandOf.get(piece) !== bandOf.get(first),
  ).map((pieces): Section => ({
    pieces,
    isWholeBand: pieces.length === bandOf.get(pieces[0])?.length,
    strength: gutterStrength(pieces, channel, prose),
  }));
  while (sections.length > 1 && isOutside(sections[0], channel))
    sections.shift();
  while (sections.length > 1 && isOutside(lastOf(sections), channel))
    sections.pop();
  // Only running text carries on below a gap; labels are read band by band.
  const wordyLines = beside.filter(
    (piece) => prose.get(piece)?.isCallout === false && wordCount(piece) >= 5,
  );
  const hasColumns = wordyLines.length > 3;
  const strongest = best(sections, ({ strength }) => strength);
  const kept = sections.filter((each) => hasColumns || each === strongest);
  const pieces = kept.flatMap((section) => section.pieces);
  const strength =
    sum(kept, (section) => section.strength) ||
    (kept.length > 1 ? gutterStrength(pieces, channel, prose) : 0);
  return {
    channel,
    pieces,
    strength: strength && !formsRows(pieces, channel, prose) ? strength : 0,
  };
};

/** Above, left, right and below. A passage stays whole where the gutter ends. */
const cut = (
  sorted: Piece[],
  beside: Piece[],
  channel: Channel,
  prose: Prose,
) => {
  const members = new Set(beside);
  const isLeft = isLeftOf(channel);
  const passages = new Set(beside.map((piece) => prose.get(piece)));
  const isBeside = (piece: Piece) =>
    members.has(piece) ||
    (prose.has(piece) &&
      passages.has(prose.get(piece)) &&
      (prose.get(piece)?.isCallout ||
        piece.left > channel.left ||
        piece.right < channel.right));
  const first = sorted.indexOf(beside[0]);
  const parts: Piece[][] = [[], [], [], []];
  sorted.forEach((piece, index) => {
    if (isBeside(piece)) parts[isLeft(piece) ? 1 : 2].push(piece);
    else parts[index < first ? 0 : 3].push(piece);
  });
  return parts;
};

/**
 * Cuts the page at its strongest gutter into what is above, left, right and
 * below, and so on. Each part that is left reads from top to bottom.
 */
export const splitIntoColumns = (pieces: Piece[], prose: Prose): Piece[][] => {
  if (!pieces.length) return [];
  const sorted = [...pieces].sort(byY);
  const bands = toBands(
    sorted,
    SECTION_GAP * median(sorted.map((piece) => piece.size)),
  );
  const bandOf = new Map(
    bands.flatMap((band) => band.map((piece) => [piece, band] as const)),
  );
  const gutter = best(
    findChannels(sorted).map((channel) =>
      weigh(sorted, bandOf, channel, prose),
    ),
    ({ strength }) => strength,
  );
  if (!gutter?.strength) return [sorted];
  return cut(sorted, gutter.pieces, gutter.channel, prose).flatMap((part) =>
    splitIntoColumns(part, prose),
  );
};
