import type { Glyph } from "@/documents/pdf/glyphs";
import { stepBetween } from "@/documents/pdf/glyphSteps";

/** Accents that stand alone, and the marks that they are on a letter. */
const MARKS = new Map(
  Object.entries({
    "`": "\u0300",
    "´": "\u0301",
    ˆ: "\u0302",
    "^": "\u0302",
    "˜": "\u0303",
    "~": "\u0303",
    "¯": "\u0304",
    ˉ: "\u0304",
    "˘": "\u0306",
    "˙": "\u0307",
    "¨": "\u0308",
    "˚": "\u030a",
    "˝": "\u030b",
    ˇ: "\u030c",
    "¸": "\u0327",
    "˛": "\u0328",
  }),
);
const LETTER = /^[\p{Lu}\p{Ll}]/u;
/** How far off a letter's centre its accent may be: in its widths, and in ems up or down. */
const REACH = { along: 0.45, across: 0.5 };

const isOn = (accent: Glyph, letter: Glyph) => {
  const [along, across] = stepBetween(letter, accent);
  return (
    Math.abs(along) < REACH.along * letter.length &&
    Math.abs(across) < REACH.across * letter.style.em &&
    LETTER.test(letter.text)
  );
};

/** TeX draws an accent as a glyph of its own, which PDFium may list far from its letter. */
export const withAccentsOnLetters = (glyphs: Glyph[]) =>
  glyphs.filter((accent, index) => {
    const mark = MARKS.get(accent.text);
    const letter = mark && glyphs.find((other) => isOn(accent, other));
    if (!letter) return true;
    letter.text = (letter.text.replace("ı", "i") + mark).normalize();
    const next = glyphs.at(index + 1);
    if (next) next.spaceBefore ??= accent.spaceBefore;
    return false;
  });
