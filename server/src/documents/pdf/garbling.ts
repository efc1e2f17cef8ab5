import type { Glyph } from "@/documents/pdf/glyphs";

const NO_CHARACTER = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/u;
const IDEOGRAPH = /[\u3400-\u9fff\uac00-\ud7a3]/;
/** Fewer letters than this say nothing about how they are distributed. */
const MIN_SAMPLE = 16;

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
    if (!isBad || (glyph.followsSpace && previous?.style !== glyph.style))
      streak.clear();
    if (isBad) streak.add(glyph.text);
    return streak.size >= 3;
  });
};

const count = (text: string, pattern: RegExp) =>
  text.match(pattern)?.length ?? 0;

/**
 * Languages in the Latin script all favour the same few letters. A wrong
 * encoding shuffles them, turns them into signs or accents every one.
 */
const isUnlikeLanguage = (text: string) => {
  const signs = count(text, /[!#$%&*+;<=>?@[\\\]^{|}~]/g);
  const letters = count(text, /\p{Script=Latin}/gu);
  if (letters + signs < MIN_SAMPLE) return false;
  const plain = text.normalize("NFD");
  return (
    count(text, /[a-z]/gi) < 0.4 * letters ||
    count(plain, /[aeiouy]/gi) < 0.24 * (letters + signs / 2) ||
    count(plain, /[aeilnorstu]/gi) < 0.45 * (letters + signs / 2)
  );
};

/** The fonts whose characters may not be the ones that their glyphs show. */
export const suspectFonts = (glyphs: Glyph[]): Set<number> => {
  const glyphsByFont = new Map<number, Glyph[]>();
  for (const glyph of glyphs) {
    const ofFont = glyphsByFont.get(glyph.style.font);
    if (ofFont) ofFont.push(glyph);
    else glyphsByFont.set(glyph.style.font, [glyph]);
  }
  const suspects = [...glyphsByFont].filter(
    ([, ofFont]) =>
      hasMisnamedWord(ofFont) ||
      isUnlikeLanguage(ofFont.map(({ text }) => text).join("")),
  );
  return new Set(suspects.map(([font]) => font));
};
