import { lastOf, splitBefore } from "@right-click/common/layout/lists";
import { isRightToLeft } from "@right-click/common/page/scripts";
import { linkBetween, type Piece } from "@/documents/pdf/glyphRuns";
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
  return ligature.map((glyph, index) => ({
    ...glyph,
    text: turned[index],
    centre: ligature[ligature.length - 1 - index].centre,
  }));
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

const [OPENING, CLOSING] = ["([{", ")]}"];

/** Files differ in whether they name a mirrored bracket by its look, so its place in the word decides. */
const withBracketsFacingIn = (text: string) =>
  text
    .replace(/^[)\]}]/, (bracket) => OPENING[CLOSING.indexOf(bracket)])
    .replace(
      /[([{](?=\p{Po}*$)/u,
      (bracket) => CLOSING[OPENING.indexOf(bracket)],
    );

const isLeftward = ({ text }: Piece) => isRightToLeft(text);

/** A Latin word starts at its far end, which breaks a right-to-left run. Latin words in a row read rightwards. */
export const joinMixedRuns = (runs: Piece[][]) => {
  if (!runs.some((run) => run.some(isLeftward))) return runs;
  const goesOn = (run: Piece[], earlier: Piece[][]) =>
    [run, ...earlier].some((words) => words.some(isLeftward)) &&
    lastOf(earlier).some((word) => run.some((next) => linkBetween(word, next)));
  return splitBefore(runs, (run, earlier) => !goesOn(run, earlier)).map(
    (line) =>
      splitBefore(
        line.flat(),
        (word, [first]) => isLeftward(word) !== isLeftward(first),
      ).flatMap((words) => {
        if (isLeftward(words[0]))
          return words.map((word) => ({
            ...word,
            text: withBracketsFacingIn(word.text),
          }));
        return words.some(({ text }) => /\p{L}/u.test(text))
          ? words.toSorted((a, b) => a.start - b.start)
          : words;
      }),
  );
};
