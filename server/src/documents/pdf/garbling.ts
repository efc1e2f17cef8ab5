import { groupBy, sum } from "@right-click/common/layout/lists";
import { NO_CHARACTER } from "@right-click/common/page/mergeText";
import type { Font } from "@/documents/pdf/fonts";
import type { Glyph } from "@/documents/pdf/glyphs";

const IDEOGRAPH = /[\u3400-\u9fff\uac00-\ud7a3]/;
/** Acronyms, units and part numbers follow no language. */
const CODE = /^\P{L}*(\p{Lu}{1,4}|\p{L}{1,2})\P{L}*$|\d.*\d/u;
/** Fewer letters than this say nothing about how they are distributed. */
const MIN_SAMPLE = 16;
/** A font that sets this many glyphs and still looks like language is sound. */
const PROVEN_SAMPLE = 100;

export const isNoCharacter = ({ text }: Glyph) => NO_CHARACTER.test(text);

/** An ideograph is square, so a narrow one is some other glyph misnamed. */
const isMisnamed = (glyph: Glyph) =>
  glyph.isUnmapped ||
  isNoCharacter(glyph) ||
  (IDEOGRAPH.test(glyph.text) && glyph.length < 0.7 * glyph.style.em);

/** Bullets and mathematical signs often have no name either, but spell nothing. */
const hasMisnamedWord = (glyphs: Glyph[]) => {
  const streak = new Set<string>();
  return glyphs.some((glyph, index) => {
    const isBad = isMisnamed(glyph);
    const previous = glyphs[index - 1];
    if (!isBad || (glyph.spaceBefore && previous?.style !== glyph.style))
      streak.clear();
    if (isBad) streak.add(glyph.text);
    return streak.size >= 3;
  });
};

const count = (text: string, pattern: RegExp) =>
  text.match(pattern)?.length ?? 0;

/**
 * Languages in the Latin script all favour the same few letters. A wrong
 * encoding shuffles them, or accents every one.
 */
const isUnlikeLanguage = (glyphs: Glyph[]) => {
  const words = glyphs
    .map(({ text, spaceBefore }) => (spaceBefore ? ` ${text}` : text))
    .join("")
    .split(" ");
  const text = [...new Set(words)].filter((word) => !CODE.test(word)).join("");
  const letters = count(text, /\p{Script=Latin}/gu);
  if (letters < MIN_SAMPLE) return false;
  const plain = text.normalize("NFD");
  return (
    count(text, /[a-z]/gi) < 0.4 * letters ||
    count(plain, /[aeiouy]/gi) < 0.24 * letters ||
    count(plain, /[aeilnorstu]/gi) < 0.45 * letters
  );
};

/**
 * The fonts whose characters may not be the ones that their glyphs show. Where
 * those set most of the page, the fonts with too few letters to judge are no better.
 */
export const suspectFonts = (glyphs: Glyph[]): Set<Font> => {
  const drawn = glyphs.filter(
    ({ style }) => style.object && !style.isInvisible,
  );
  const fonts = [...groupBy(drawn, ({ style }) => style.font)];
  const garbled = fonts.filter(
    ([, ofFont]) => hasMisnamedWord(ofFont) || isUnlikeLanguage(ofFont),
  );
  const isMostOfPage =
    2 * sum(garbled, ([, ofFont]) => ofFont.length) > drawn.length;
  const unproven = fonts.filter(
    ([, ofFont]) => isMostOfPage && ofFont.length < PROVEN_SAMPLE,
  );
  return new Set([...garbled, ...unproven].map(([font]) => font));
};
