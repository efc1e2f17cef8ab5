import { lastOf } from "@right-click/common/layout/lists";
import { isRightToLeft } from "@right-click/common/page/scripts";
import type { Glyph } from "@/documents/pdf/glyphs";
import { gapInEms, stepBetween } from "@/documents/pdf/glyphSteps";

/** All in ems. */
const SAME_LINE = 0.25;
const SAME_PLACE = { atOnce: 0.03, later: 0.35 };
const NARROWEST_SPACE = 0.1;
const WIDEST_SPACE = 0.5;

const ACCENT = /[\u0300-\u036f]/;

const follows = (before: Glyph, glyph: Glyph) =>
  stepBetween(before, glyph)[0] > -before.length / 2 &&
  gapInEms(before, glyph) < WIDEST_SPACE;

const repeats = (earlier: Glyph, glyph: Glyph, reach = SAME_PLACE.later) =>
  earlier.text === glyph.text &&
  earlier.style !== glyph.style &&
  Math.abs(stepBetween(earlier, glyph)[0]) < reach * glyph.style.em;

const fitsBetween = (before: Glyph, glyph: Glyph, after: Glyph) =>
  stepBetween(before, glyph)[0] * stepBetween(glyph, after)[0] > 0 &&
  gapInEms(before, after) * before.style.em > 0.8 * glyph.length &&
  isRightToLeft(before.text) === isRightToLeft(after.text) &&
  !isRightToLeft(glyph.text);

const spaceByGap = (before: Glyph, glyph: Glyph) => {
  glyph.spaceBefore =
    gapInEms(before, glyph) > NARROWEST_SPACE ? "written" : undefined;
};

/** Whether a glyph that lies among a line's others has been dealt with. */
const settle = (glyph: Glyph, line: Glyph[]) => {
  if (line.some((earlier) => repeats(earlier, glyph))) return true;
  const base =
    ACCENT.test(glyph.text) &&
    line.findLast(
      (letter) => stepBetween(letter, glyph)[0] > -letter.length / 2,
    );
  if (base) {
    base.text += glyph.text;
    return true;
  }
  const at = line.findIndex(
    (after, index) => index > 0 && fitsBetween(line[index - 1], glyph, after),
  );
  if (at < 0) return false;
  spaceByGap(line[at - 1], glyph);
  spaceByGap(glyph, line[at]);
  line.splice(at, 0, glyph);
  return true;
};

/**
 * A file may go over a line again: to add the letters of another font, which
 * are put in their gaps, or to outline those that are there, which are dropped.
 */
export const inLineOrder = (glyphs: Glyph[]) => {
  const lines: Glyph[][] = [];
  let [start, end] = [0, 0];
  for (const glyph of glyphs) {
    const line = lines.at(-1);
    const [along, across] = stepBetween(line?.[0] ?? glyph, glyph);
    if (
      line?.[0].style.isInvisible !== glyph.style.isInvisible ||
      Math.abs(across) > SAME_LINE * glyph.style.em
    ) {
      lines.push([glyph]);
      start = end = 0;
      continue;
    }
    const isAmongOthers =
      along > start - glyph.length / 4 &&
      along < end + glyph.length / 4 &&
      (!follows(lastOf(line), glyph) ||
        repeats(lastOf(line), glyph, SAME_PLACE.atOnce));
    if (isAmongOthers && settle(glyph, line)) continue;
    line.push(glyph);
    start = Math.min(start, along);
    end = Math.max(end, along);
  }
  return lines.flat();
};
