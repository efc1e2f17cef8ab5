import type { Point } from "@right-click/common/page/words";
import type { Glyph } from "@/documents/pdf/glyphs";

/** From one glyph's centre to another's: along the first one's line, and down from it. */
export const stepBetween = (from: Glyph, to: Pick<Glyph, "centre">): Point => {
  const [cos, sin] = from.style.direction;
  const x = to.centre[0] - from.centre[0];
  const y = to.centre[1] - from.centre[1];
  return [x * cos + y * sin, y * cos - x * sin];
};

/** The room between two glyphs along their line, in ems of the first. */
export const gapInEms = (from: Glyph, to: Glyph) =>
  (Math.abs(stepBetween(from, to)[0]) - (from.length + to.length) / 2) /
  from.style.em;
