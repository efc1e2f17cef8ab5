import { type Glyph, MIDDLE_ABOVE_BASELINE } from "@/documents/pdf/glyphs";
import { gapInEms, stepBetween } from "@/documents/pdf/glyphSteps";

const PLAIN = "0123456789+-−–()";
const RAISED = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁽⁾";
const LOWERED = "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₍₎";
const NUMBER = /^[-+−–(]*\d[\d,+−–()-]*$/;
const MAX_SIZE = 0.87;
/** In ems of the line's text: how far off its baseline a script is, and how near to it. */
const SHIFT = { up: 0.18, down: 0.1, most: 0.7 };
const MAX_GAP = 0.15;

/** How far a smaller glyph's baseline is above that of a glyph beside it; 0 if it is not one. */
const riseOver = (base: Glyph | undefined, glyph: Glyph) => {
  if (!base || glyph.style.em > MAX_SIZE * base.style.em) return 0;
  const rise =
    -stepBetween(base, glyph)[1] / base.style.em +
    MIDDLE_ABOVE_BASELINE * (1 - glyph.style.em / base.style.em);
  const isBeside =
    Math.abs(rise) < SHIFT.most && gapInEms(base, glyph) < MAX_GAP;
  return isBeside ? rise : 0;
};

const carriesOn = (previous: Glyph, glyph: Glyph) =>
  Math.abs(previous.style.em - glyph.style.em) < 0.05 * glyph.style.em &&
  Math.abs(stepBetween(previous, glyph)[1]) < 0.2 * glyph.style.em &&
  gapInEms(previous, glyph) < 2 * MAX_GAP;

const formsFor = (script: Glyph[], before?: Glyph, after?: Glyph) => {
  const rise = riseOver(before, script[0]);
  if (rise > SHIFT.up) return RAISED;
  // H2O is searched for as that, so only a number keeps its subscript apart.
  if (rise < -SHIFT.down && /\d/.test(before?.text ?? "")) return LOWERED;
  const last = script[script.length - 1];
  const isPrefix = after && stepBetween(last, after)[0] > 0;
  return isPrefix && riseOver(after, last) > SHIFT.up ? RAISED : "";
};

/** Writes raised numbers as raised characters, so that 10⁴ does not read as 104. */
export const markSuperscripts = (glyphs: Glyph[]) => {
  for (let start = 0, end = 1; start < glyphs.length; start = end++) {
    while (end < glyphs.length && carriesOn(glyphs[end - 1], glyphs[end]))
      end++;
    const script = glyphs.slice(start, end);
    const forms = formsFor(script, glyphs[start - 1], glyphs[end]);
    if (!forms || !NUMBER.test(script.map(({ text }) => text).join("")))
      continue;
    for (const glyph of script)
      glyph.text = forms[PLAIN.indexOf(glyph.text)] ?? glyph.text;
  }
};
