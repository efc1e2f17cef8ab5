import { best, lastOf, median } from "../lists";
import { findNeighbours } from "../neighbours";
import { toPiece, type Piece } from "../piece";

/** A line of a column has this many words, and a cell seldom. */
const FEWEST_WORDS = 4;
/** In sizes: how far up and down to look, and the widest gutter that a smudge can fill. */
const LOOK = 5;
const WIDEST_GUTTER = 1.5;
/** This many lines must show the gutter, some above and some below. */
const FEWEST_LINES = 3;

/** Cuts each line that a speck or a faint rule carried over a narrow gutter, which the lines above and below keep to. */
export const cutAtSmudges = (pieces: Piece[]): Piece[] => {
  const { within } = findNeighbours(
    pieces.filter(({ spans }) => spans.length >= FEWEST_WORDS),
  );
  const cut = (piece: Piece): Piece[] => {
    const { spans, size } = piece;
    if (spans.length < 2 * FEWEST_WORDS) return [piece];
    const inner = { left: spans[1].right, right: lastOf(spans).left };
    const startsOf = (lines: Piece[]) =>
      lines
        .filter(
          ({ left, y }) =>
            left > inner.left &&
            lines.some(
              (other) =>
                Math.abs(other.y - y) < size &&
                Math.abs(left - other.right) < WIDEST_GUTTER * size &&
                other.left < left,
            ),
        )
        .map(({ left }) => left);
    const sides = [
      within(piece, -LOOK, -0.5, inner),
      within(piece, 0.5, LOOK, inner),
    ].map(startsOf);
    const margin = median(sides.flat());
    const [above, below] = sides.map(
      (starts) =>
        starts.filter((start) => Math.abs(start - margin) < size / 2).length,
    );
    if (!above || !below || above + below < FEWEST_LINES) return [piece];
    const first = best(spans.slice(1), ({ left }) => -Math.abs(left - margin));
    if (!first || Math.abs(first.left - margin) > WIDEST_GUTTER * size)
      return [piece];
    const at = spans.indexOf(first);
    return [spans.slice(0, at), spans.slice(at)].map(toPiece).flatMap(cut);
  };
  return pieces.flatMap(cut);
};
