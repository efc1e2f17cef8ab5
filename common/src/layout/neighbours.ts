import { best } from "./lists";
import { areLevel, byY, overlapOf, sizeRatio, type Piece } from "./piece";

/** Double-spaced lines are a little over two sizes apart. */
export const FARTHEST_NEXT_LINE = 2.8;

export type Neighbours = ReturnType<typeof findNeighbours>;

export const findNeighbours = (pieces: Piece[]) => {
  const sorted = [...pieces].sort(byY);
  const firstBelow = (y: number) => {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (sorted[middle].y < y) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  /** The pieces from `from` to `to` sizes below one, from the top down. */
  const within = ({ y, size }: Piece, from: number, to: number) =>
    sorted.slice(firstBelow(y + from * size), firstBelow(y + to * size));

  return {
    sorted,
    within,
    /** The next piece on the same baseline, however far off. */
    after: (piece: Piece) =>
      best(
        within(piece, -0.5, 0.5).filter(
          (other) =>
            other.left > piece.left &&
            other.right > piece.right &&
            Math.abs(other.y - piece.y) < (piece.size + other.size) / 4,
        ),
        (other) => -other.left,
      ),
    /** The piece of like size on the next line that shares most of its width. */
    under: (piece: Piece) => {
      const below = within(piece, 0.5, FARTHEST_NEXT_LINE).filter(
        (other) => overlapOf(piece, other) > 0,
      );
      const next = best(
        below.filter((other) => areLevel(other, below[0])),
        (other) => overlapOf(piece, other),
      );
      return next && sizeRatio(piece, next) < 1.5 ? next : undefined;
    },
  };
};

/** Follows links into chains. Of two links to one piece, the first holds. */
export const chainsOf = (
  pieces: Piece[],
  nextOf: (piece: Piece) => Piece | undefined,
): Piece[][] => {
  const links = new Map<Piece, Piece>();
  const linked = new Set<Piece>();
  for (const piece of pieces) {
    const next = nextOf(piece);
    if (!next || linked.has(next)) continue;
    links.set(piece, next);
    linked.add(next);
  }
  return pieces
    .filter((piece) => !linked.has(piece))
    .map((first) => {
      const chain = [first];
      for (let next = links.get(first); next; next = links.get(next))
        chain.push(next);
      return chain;
    });
};
