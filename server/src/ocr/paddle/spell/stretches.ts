import {
  isSpace,
  type Lattice,
  likeliestGlyphs,
} from "@/ocr/paddle/read/lattice";
import { spellingsOf } from "@/ocr/paddle/spell/spellings";

/** Part of a line, in line heights along it. Its ends are spaces, or infinite. */
export type Stretch = { from: number; to: number };

export const WHOLE_LINE: Stretch = { from: -Infinity, to: Infinity };

/** A less likely space stays inside its stretch, for the word lists to judge. */
const SURE_SPACE = 0.8;

export const within = (lattice: Lattice, { from, to }: Stretch) =>
  lattice.filter(({ at }) => at > from && at < to);

export const spellingsWithin = (lattice: Lattice, stretch: Stretch) =>
  spellingsOf(within(lattice, stretch));

export const spacesOf = (lattice: Lattice, leastChance = SURE_SPACE) =>
  likeliestGlyphs(lattice)
    .filter((glyph) => isSpace(glyph) && glyph.chance > leastChance)
    .map(({ at }) => at);

export const splitAt = ({ from, to }: Stretch, places: number[]): Stretch[] =>
  [from, ...places.filter((at) => at > from && at < to)].map(
    (start, i, starts) => ({
      from: start,
      to: starts[i + 1] ?? to,
    }),
  );
