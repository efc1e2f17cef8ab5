import { isUnspaced } from "../page/scripts";
import type { Word } from "../page/words";
import { highest, lowest } from "./lists";

/** A word on the levelled page, where text reads towards greater x. */
export type Span = {
  word: Word;
  left: number;
  right: number;
  /** The height of the word's middle at each of its ends. */
  leftY: number;
  rightY: number;
  size: number;
};

export type Extent = { left: number; right: number };

/** Words that stand together on a baseline: a line of a column, or a cell. */
export type Piece = Extent & {
  spans: Span[];
  text: string;
  y: number;
  /** The height of its boxes. Every distance is measured in these. */
  size: number;
};

export const lengthOf = ({ left, right }: Extent): number => right - left;

export const middleOf = ({ left, right }: Extent): number => (left + right) / 2;

/** Negative when the two lie apart. */
export const overlapOf = (a: Extent, b: Extent): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const widen = ({ left, right }: Extent, margin: number): Extent => ({
  left: left - margin,
  right: right + margin,
});

export const extentOf = (parts: Extent[]): Extent => ({
  left: lowest(parts, (part) => part.left),
  right: highest(parts, (part) => part.right),
});

export const toPiece = (spans: Span[]): Piece => {
  let [left, right] = [Infinity, -Infinity];
  let text = "";
  let letters = 0;
  let ys = 0;
  let sizes = 0;
  for (const span of spans) {
    const { length } = span.word.text;
    left = Math.min(left, span.left);
    right = Math.max(right, span.right);
    text += letters ? ` ${span.word.text}` : span.word.text;
    letters += length;
    ys += length * (span.leftY + span.rightY);
    sizes += length * span.size;
  }
  return {
    left,
    right,
    spans,
    text,
    y: ys / letters / 2,
    size: sizes / letters,
  };
};

/** Chinese and Japanese need no space where a line was cut in two. */
const closeUp = (piece: Piece, before: Piece | undefined): Span[] => {
  const isClosedUp =
    before &&
    piece.left - before.right < piece.size &&
    isUnspaced(before.text.slice(-1)) &&
    isUnspaced(piece.text[0]);
  if (!isClosedUp) return piece.spans;
  const [first, ...rest] = piece.spans;
  return [
    { ...first, word: { ...first.word, isJoinedToPrevious: true } },
    ...rest,
  ];
};

export const joinPieces = (pieces: Piece[]): Piece =>
  pieces.length === 1
    ? pieces[0]
    : toPiece(
        pieces.flatMap((piece, index) => closeUp(piece, pieces[index - 1])),
      );

export const byY = (a: Piece, b: Piece): number => a.y - b.y || a.left - b.left;
export const byLeft = (a: Extent, b: Extent): number => a.left - b.left;

export const ratioOf = (a: number, b: number): number => Math.max(a / b, b / a);

/** How many times larger the larger one's letters are. */
export const sizeRatio = (a: { size: number }, b: { size: number }): number =>
  ratioOf(a.size, b.size);

export const areLevel = (a: Piece, b: Piece, tolerance = 0.5): boolean =>
  Math.abs(a.y - b.y) < tolerance * Math.min(a.size, b.size);

export const areCentred = (a: Piece, b: Piece): boolean =>
  Math.abs(a.left + a.right - b.left - b.right) < a.size + b.size;
