import { median, sum } from "@right-click/common/layout/lists";
import type { Quad, Word } from "@right-click/common/page/words";
import { areaOf, grow } from "@/documents/rect";
import { around } from "@/ink/boxes";
import type { Entry, Ledger } from "@/ink/ledger";
import { type Box, heightOf, type Mark, widthOf } from "@/ink/marks";
import { glyphsOf, solidityOf } from "@/ink/shapes";
import type { Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** A place that is worth a second look. */
export type Doubt = {
  box: Quad;
  /** Turned text runs downwards, and may read either way. */
  line: Ribbon;
  isTurned?: boolean;
  /** What was read there at first. */
  words: Word[];
  /** A leader threw that reading off, so its boxes and confidence are worthless. */
  isShaken?: boolean;
  glyphCount: number;
  isFraction?: boolean;
  /** Whether its ink is plainly print. */
  isPrint: boolean;
  /** The print in it that no word covers, to be reported if it cannot be read. */
  uncovered?: Quad;
  /** The picture that `line` lies on, if not the page. */
  strip?: Raster;
};

/** In units. */
export const LETTER = { least: 0.3, most: 4 };
export const LONE_LETTER = { least: 0.4, most: 1.15 };
/** A line's height over that of its ink. */
export const ROOM = 1.5;

export const isLetterLike = (mark: Mark, unit: number) =>
  heightOf(mark) >= LETTER.least * unit &&
  heightOf(mark) <= LETTER.most * unit &&
  heightOf(mark) < 12 * widthOf(mark) &&
  solidityOf(mark) > 0.15;

/** The line through a box, from left to right or, if it is turned, downwards. */
export const lineThrough = (
  box: Box,
  height: number,
  isTurned: boolean,
  { toPage, pixel }: Ledger,
): Ribbon => {
  const { left, right, top, bottom } = grow(box, 0.22 * height);
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  return {
    spine: isTurned
      ? [toPage([x, top]), toPage([x, bottom])]
      : [toPage([left, y]), toPage([right, y])],
    height: height * pixel,
  };
};

/** A few letters, letters that have run together, or one that follows a word. */
const looksLikePrint = (
  box: Box,
  marks: Mark[],
  letters: Mark[],
  ledger: Ledger,
) => {
  const height = heightOf(box) / ledger.unit;
  const cover = sum(marks, ({ area }) => area) / areaOf(box);
  if (height < LONE_LETTER.least || cover < 0.15 || cover > 0.75) return false;
  if (letters.length >= 3)
    return median(letters.map(heightOf)) > 0.5 * heightOf(box);
  return (
    height < LONE_LETTER.most &&
    (widthOf(box) > 2.5 * heightOf(box) ||
      Boolean(ledger.beside(box, ledger.unit / 2)))
  );
};

/** In its own heights: no one digit or capital is wider. */
export const WIDEST_LETTER = 1.35;

const isTouchingPair = (glyph: Mark, unit: number) =>
  heightOf(glyph) > 0.6 * unit &&
  widthOf(glyph) > WIDEST_LETTER * heightOf(glyph) &&
  widthOf(glyph) < 2 * heightOf(glyph);

/** Marks in a row, with the words that some of them were read as. */
export const doubtAbout = (
  marks: Mark[],
  entries: Entry[],
  ledger: Ledger,
): Doubt => {
  const { unit } = ledger;
  const box = around(marks);
  const glyphs = glyphsOf(marks);
  const letters = glyphs.filter((glyph) => isLetterLike(glyph, unit));
  // A letter or two say little of their line's height.
  const height = Math.max(
    ROOM * heightOf(box),
    letters.length < 4 ? 1.1 * unit : 0,
  );
  return {
    box: ledger.quadOnPage(grow(box, unit / 8)),
    line: lineThrough(box, height, false, ledger),
    words: entries.map(({ word }) => word),
    glyphCount:
      glyphs.length === 1 && isTouchingPair(glyphs[0], unit)
        ? 2
        : glyphs.length,
    isPrint: looksLikePrint(box, marks, letters, ledger),
  };
};
