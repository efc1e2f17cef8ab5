import { lastOf, splitBefore } from "@right-click/common/layout/lists";
import { isRightToLeft } from "@right-click/common/page/scripts";
import type { Glyph } from "@/documents/pdf/glyphs";
import { gapInEms, stepBetween } from "@/documents/pdf/glyphSteps";

const SAME_PLACE = 0.01;
/** In ems. Letters whose ink is this close have no space between them, whatever the file lists. */
const TOUCHING = 0.16;
/** Nothing joins on after an alef, a dal, a ra or a waw, and a mark follows its letter. */
const ENDS_A_LIGATURE = /[آأإادذرزژو\p{M}]$/u;
/** The one ligature that starts with such a letter. */
const ALLAH = "الله";

const isSameLigature = (a: Glyph, b: Glyph) =>
  a.style === b.style &&
  !b.spaceBefore &&
  isRightToLeft(a.text) &&
  isRightToLeft(b.text) &&
  Math.abs(a.length - b.length) < SAME_PLACE &&
  stepBetween(a, b)[0] > -SAME_PLACE;

/** PDFium turns a ligature's letters round, unless the font names it by one character. */
const inReadingOrder = (ligature: Glyph[]) => {
  if (ligature.length === 1) return ligature;
  const letters = ligature.map(({ text }) => text);
  const turned = [...letters].reverse();
  const isInOrder =
    letters.join("") === ALLAH ||
    (turned.join("") !== ALLAH && ENDS_A_LIGATURE.test(turned[0]));
  if (isInOrder) return ligature;
  return ligature.map((glyph, index) => ({ ...glyph, text: turned[index] }));
};

/** Word breaks a join with a space of no width, which PDFium lists a letter early. */
const withoutFalseSpace = (glyph: Glyph) => {
  if (!glyph.space || !isRightToLeft(glyph.text)) return glyph;
  const { start, before, after } = glyph.space;
  const isFalse =
    stepBetween(glyph, { centre: start })[0] < 0 &&
    gapInEms({ ...glyph, ...before }, { ...glyph, ...after }) < TOUCHING;
  return isFalse ? { ...glyph, spaceBefore: undefined } : glyph;
};

export const withRightToLeftMended = (glyphs: Glyph[]) =>
  glyphs.some(({ text }) => isRightToLeft(text))
    ? splitBefore(
        glyphs,
        (glyph, group) => !isSameLigature(lastOf(group), glyph),
      )
        .flatMap(inReadingOrder)
        .map(withoutFalseSpace)
    : glyphs;
