import { lastOf, median, splitBefore } from "@right-click/common/layout/lists";
import type { Glyph } from "@/documents/pdf/glyphs";
import { gapInEms, stepBetween } from "@/documents/pdf/glyphSteps";

/** Gaps, in ems: between ordinary letters, the widest letter spacing, and its widest space. */
const GAP = { tight: 0.03, spaced: 0.8, betweenWords: 2 };
/** A gap this many ems wider than the letter spacing parts two words. */
const WORD_SPACE = 0.17;
const MIN_LETTERS = 4;
const LETTER = /[\p{Lu}\p{Ll}]/gu;
const VOWEL_OR_NOT_LATIN = /[aeiou]|[\p{Script=Greek}\p{Script=Cyrillic}]/iu;

const isOnLine = (a: Glyph, b: Glyph) =>
  Math.abs(stepBetween(a, b)[1]) < 0.1 * a.style.em;

const isTight = (a?: Glyph, b?: Glyph) =>
  a && b && isOnLine(a, b) && gapInEms(a, b) < GAP.tight;

const standsApart = (a: Glyph, b: Glyph) =>
  a.style.font === b.style.font &&
  isOnLine(a, b) &&
  gapInEms(a, b) < GAP.betweenWords;

/** Not so a row of digits, of weekdays' initials, or of answers from A to D. */
const spellsWords = (glyphs: Glyph[]) => {
  const text = glyphs.map((glyph) => glyph.text).join("");
  const letters = text.match(LETTER) ?? [];
  return (
    letters.length >= Math.max(MIN_LETTERS, glyphs.length / 2) &&
    VOWEL_OR_NOT_LATIN.test(text.normalize("NFD")) &&
    letters.some(
      (letter, at) =>
        at > 0 && letter.charCodeAt(0) !== letters[at - 1].charCodeAt(0) + 1,
    )
  );
};

const closeUp = (glyphs: Glyph[]) => {
  const gaps = glyphs.slice(1).map((glyph, at) => gapInEms(glyphs[at], glyph));
  const spacing = median(gaps);
  if (spacing > GAP.spaced) return;
  gaps.forEach((gap, at) => {
    const glyph = glyphs[at + 1];
    const isNewWord =
      glyph.spaceBefore === "written" || gap > spacing + WORD_SPACE;
    glyph.continues = isNewWord ? "run" : "word";
  });
};

/** Finds words that are set with room between their letters, and marks where they go on. */
export const markLetterSpacing = (glyphs: Glyph[]) => {
  const tight = glyphs.map((glyph, at) => isTight(glyphs[at - 1], glyph));
  // The letters of a ligature share one place, but stand apart from the rest.
  const isLigature = (at: number) =>
    tight[at] && stepBetween(glyphs[at - 1], glyphs[at])[0] === 0;
  const touches = (at: number) => tight[at] && !isLigature(at);
  const lone = [...glyphs.keys()].filter(
    (at) => !touches(at) && !touches(at + 1),
  );
  splitBefore(
    lone,
    (at, group) =>
      lastOf(group) !== at - 1 || !standsApart(glyphs[at - 1], glyphs[at]),
  )
    .map((stretch) => stretch.map((at) => glyphs[at]))
    .filter(spellsWords)
    .forEach(closeUp);
};
