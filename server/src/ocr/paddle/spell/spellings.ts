import type { Glyph, Lattice } from "@/ocr/paddle/read/lattice";

export type Spelling = { text: string; glyphs: Glyph[]; chance: number };

/** A spelling so far, by whether its last step was a blank or a glyph. */
type Prefix = {
  text: string;
  glyphs: Glyph[];
  inBlank: number;
  inGlyph: number;
};

const BEAM_WIDTH = 12;

const chanceOf = ({ inBlank, inGlyph }: Prefix) => inBlank + inGlyph;

/**
 * The likeliest ways to spell a stretch of a line, likeliest first, by CTC
 * prefix beam search. Spaces at either end, and doubled ones, count as blanks.
 */
export const spellingsOf = (lattice: Lattice): Spelling[] => {
  let beam: Prefix[] = [{ text: "", glyphs: [], inBlank: 1, inGlyph: 0 }];
  for (const { at, options } of lattice) {
    // Half of all steps are plainly blank, and change no spelling's rank.
    if (options.length === 1 && !options[0].text) {
      for (const prefix of beam) {
        prefix.inBlank = chanceOf(prefix) * options[0].chance;
        prefix.inGlyph = 0;
      }
      continue;
    }
    const next = new Map<string, Prefix>();
    const reach = (text: string, glyphs: Glyph[]) => {
      const prefix = next.get(text) ?? { text, glyphs, inBlank: 0, inGlyph: 0 };
      next.set(text, prefix);
      return prefix;
    };
    for (const prefix of beam) {
      const { glyphs } = prefix;
      const last = glyphs.at(-1);
      for (const { text, chance } of options) {
        const isRepeat = text === (last?.text ?? " ");
        if (!text || (isRepeat && text === " ")) {
          reach(prefix.text, glyphs).inBlank += chanceOf(prefix) * chance;
          continue;
        }
        if (last && isRepeat && prefix.inGlyph) {
          const held = { ...last, chance: Math.max(chance, last.chance) };
          reach(prefix.text, glyphs.with(-1, held)).inGlyph +=
            prefix.inGlyph * chance;
        }
        const before = isRepeat ? prefix.inBlank : chanceOf(prefix);
        if (before)
          reach(prefix.text + text, [
            ...glyphs,
            { text, chance, at },
          ]).inGlyph += before * chance;
      }
    }
    beam = [...next.values()]
      .sort((a, b) => chanceOf(b) - chanceOf(a))
      .slice(0, BEAM_WIDTH);
  }
  const spellings = new Map<string, Spelling>();
  for (const prefix of beam) {
    const text = prefix.text.trimEnd();
    const spelling = spellings.get(text) ?? {
      text,
      glyphs: prefix.glyphs,
      chance: 0,
    };
    spelling.chance += chanceOf(prefix);
    spellings.set(text, spelling);
  }
  return [...spellings.values()].sort((a, b) => b.chance - a.chance);
};
