import type { Glyph } from "@/ocr/paddle/read/lattice";
import type { Spelling } from "@/ocr/paddle/spell/spellings";

/**
 * In line heights a glyph. A reader needs a blank step between two equal glyphs,
 * so in narrower type it gives "000" for "0000", and is sure of it.
 */
const ROOMY_PITCH = 0.33;
export const ROOMY_DIGIT_PITCH = 0.52;

const RISKY_CROWDING = 1.25;

const hasTwinDigits = (glyphs: Glyph[]) =>
  glyphs.some(({ text }, i) => /\d/.test(text) && text === glyphs[i - 1]?.text);

/** How many times wider the glyphs must be shown for each to have room. */
export const crowdingOf = (glyphs: Glyph[]) => {
  if (glyphs.length < 2) return 1;
  const pitch =
    (glyphs[glyphs.length - 1].at - glyphs[0].at) / (glyphs.length - 1);
  return (hasTwinDigits(glyphs) ? ROOMY_DIGIT_PITCH : ROOMY_PITCH) / pitch;
};

export const mayHaveLostDigit = ({ glyphs }: Spelling) =>
  hasTwinDigits(glyphs) && crowdingOf(glyphs) > RISKY_CROWDING;
