import { sum } from "@right-click/common/layout/lists";
import { isUnspaced } from "@right-click/common/page/scripts";

/** What may stand at one place on a line: "" is nothing. */
export type Option = { text: string; chance: number };

/** `at` is the distance along the line, in line heights. Likeliest option first. */
export type Step = { at: number; options: Option[] };

/** All that a reader saw along a line, before any choice is made. */
export type Lattice = Step[];

export type Glyph = Option & { at: number };

/** The likeliest option at each step, less blanks and repeats. */
export const likeliestGlyphs = (lattice: Lattice): Glyph[] =>
  lattice
    .filter(
      ({ options: [{ text }] }, i) =>
        text && text !== lattice[i - 1]?.options[0].text,
    )
    .map(({ at, options: [{ text, chance }] }) => ({ text, chance, at }));

export const isSpace = ({ text }: Option) => text === " ";

/** A Chinese or Japanese character, not their punctuation. */
export const isIdeograph = ({ text }: Pick<Option, "text">) =>
  isUnspaced(text) && /\p{L}/u.test(text);

/** The quick reader has no kana, so its opinion of Japanese is worthless. */
export const isKana = ({ text }: Option) =>
  /[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text);

export const inkedGlyphs = (lattices: Lattice[]) =>
  lattices.flatMap(likeliestGlyphs).filter((glyph) => !isSpace(glyph));

export const meanChance = (glyphs: Glyph[]) =>
  sum(glyphs, ({ chance }) => chance) / (glyphs.length || 1);

/**
 * Grows with each glyph that is sure and shrinks with each that is a guess, so
 * it compares readings of one place that differ in length.
 */
export const evidenceOf = (glyphs: Glyph[]) =>
  sum(glyphs, ({ chance }) => chance ** 4 - 0.25);
