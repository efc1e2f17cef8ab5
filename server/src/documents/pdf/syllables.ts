import type { Glyph } from "@/documents/pdf/glyphs";
import { gapInEms, stepBetween } from "@/documents/pdf/glyphSteps";

/** The scripts of India, Thai and Lao. */
const isSyllabic = ({ text }: Glyph) => text >= "\u0900" && text < "\u0f00";
/** In ems. */
const WIDEST_FALSE_GAP = 0.7;

/** PDFium misplaces a syllable that is named as a whole, and infers a space after it. A file that writes its spaces needs none inferred. */
export const closeUpSyllables = (glyphs: Glyph[]) => {
  if (!glyphs.some(isSyllabic)) return;
  const pairs = glyphs.flatMap((glyph, at) =>
    at > 0 && isSyllabic(glyph) && isSyllabic(glyphs[at - 1])
      ? [[glyphs[at - 1], glyph]]
      : [],
  );
  if (!glyphs.some(({ spaceBefore }) => spaceBefore === "written")) return;
  for (const [before, glyph] of pairs)
    if (
      glyph.spaceBefore !== "written" &&
      // A true space can be lost under a mark of no width.
      !/\p{Mn}/u.test(before.text) &&
      gapInEms(before, glyph) < WIDEST_FALSE_GAP &&
      Math.abs(stepBetween(before, glyph)[1]) < 0.8 * glyph.style.em
    )
      glyph.continues = "word";
};
