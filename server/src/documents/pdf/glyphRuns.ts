import type { Point, TextRun, Word } from "@right-click/common/page/words";
import { meetWithoutSpace } from "@right-click/common/page/scripts";
import type { Glyph, TextStyle } from "@/documents/pdf/glyphs";
import { stepBetween } from "@/documents/pdf/glyphSteps";

/** A stretch of text, measured along its direction and across it. */
type Span = { start: number; end: number; top: number; bottom: number };
/** A glyph, or a word of them. */
export type Piece = Span & {
  glyphs: Glyph[];
  text: string;
  direction: Point;
  isVertical: boolean;
  /** That of its first letter or digit. */
  style: TextStyle;
};

/** Gaps, in heights of the text, that end a word (by the space there) and a run. */
const WORD_GAP = { written: -Infinity, inferred: 0.1, none: 0.3 };
const RUN_GAP = 0.9;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const dot = (a: Point, b: Point) => a[0] * b[0] + a[1] * b[1];
const turnClockwise = ([x, y]: Point): Point => [-y, x];

/** Vertical writing sets upright Chinese or Japanese glyphs one below another. */
const isStacked = (upper?: Glyph, lower?: Glyph) => {
  if (!upper || !lower) return false;
  const { em } = upper.style;
  const [along, drop] = stepBetween(upper, lower);
  return (
    Math.abs(along) < 0.4 * em &&
    drop > 0.4 * em &&
    drop < 1.15 * em &&
    meetWithoutSpace(upper.text, lower.text)
  );
};

const toPiece = (glyph: Glyph, isVertical: boolean): Piece => {
  const { text, centre, style } = glyph;
  const direction = isVertical
    ? turnClockwise(style.direction)
    : style.direction;
  const [length, height] = isVertical
    ? [style.em, style.em]
    : [glyph.length, glyph.height];
  const along = dot(centre, direction);
  const across = dot(centre, turnClockwise(direction));
  return {
    glyphs: [glyph],
    text,
    direction,
    isVertical,
    style,
    start: along - length / 2,
    end: along + length / 2,
    top: across - height / 2,
    bottom: across + height / 2,
  };
};

/** In heights of the text, either way round; infinite off the line. */
const gapBetween = (a: Piece, b: Piece) => {
  const height = Math.min(a.bottom - a.top, b.bottom - b.top);
  const sharedHeight = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  if (dot(a.direction, b.direction) < 0.999 || sharedHeight < height / 2)
    return Infinity;
  return Math.max(b.start - a.end, a.start - b.end) / height;
};

export const linkBetween = (word: Piece, piece: Piece): Glyph["continues"] => {
  const gap = gapBetween(word, piece);
  // Hidden text over drawn text is another reading of it, not more of it.
  if (gap > RUN_GAP || word.style.isInvisible !== piece.style.isInvisible)
    return;
  return gap > WORD_GAP[piece.glyphs[0].spaceBefore ?? "none"] ? "run" : "word";
};

const extend = (word: Piece, piece: Piece) => {
  if (word.style !== piece.style && !LETTER_OR_DIGIT.test(word.text))
    word.style = piece.style;
  word.text += piece.text;
  word.glyphs.push(piece.glyphs[0]);
  word.start = Math.min(word.start, piece.start);
  word.end = Math.max(word.end, piece.end);
  word.top = Math.min(word.top, piece.top);
  word.bottom = Math.max(word.bottom, piece.bottom);
};

const toWord = ({
  text,
  direction: [x, y],
  start,
  end,
  top,
  bottom,
  style: { isInvisible, isBold, font },
}: Piece): Word => {
  const at = (along: number, across: number): Point => [
    along * x - across * y,
    along * y + across * x,
  ];
  return {
    text: text.normalize(),
    box: [at(start, top), at(end, top), at(end, bottom), at(start, bottom)],
    confidence: 1,
    isFromTextLayer: true,
    ...(isInvisible && { isInvisible }),
    ...(!isInvisible && isBold && { isBold }),
    ...(!isInvisible && font.isFixedWidth && { isFixedWidth: true }),
  };
};

/** Groups glyphs into words, and words into runs along a baseline. */
export const groupGlyphs = (glyphs: Glyph[]): Piece[][] => {
  const runs: Piece[][] = [];
  glyphs.forEach((glyph, index) => {
    const isVertical =
      isStacked(glyphs[index - 1], glyph) ||
      isStacked(glyph, glyphs[index + 1]);
    const piece = toPiece(glyph, isVertical);
    const run = runs.at(-1) ?? [];
    const word = run.at(-1);
    const continues = word && (glyph.continues ?? linkBetween(word, piece));
    if (!continues) runs.push([piece]);
    else if (continues === "run") run.push(piece);
    else extend(word, piece);
  });
  return runs;
};

export const toRun = (pieces: Piece[]): TextRun => ({
  words: pieces.map(toWord),
  ...(pieces[0].isVertical && { isVertical: true }),
});
