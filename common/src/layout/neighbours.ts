import { best, countBelow, highest, lastOf, splitBefore } from "./lists";
import {
  areLevel,
  byLeft,
  byY,
  lengthOf,
  overlapOf,
  sizeRatio,
  type Extent,
  type Piece,
} from "./piece";

/** How many times larger the next line of a text may measure. */
const LIKE_SIZE = 1.5;

/** Double-spaced lines are a little over two sizes apart. */
export const FARTHEST_NEXT_LINE = 2.8;

const EVERYWHERE = { left: -Infinity, right: Infinity };

export type Neighbours = ReturnType<typeof findNeighbours>;

/** Strips about a line deep, each sorted across, so that a search reads only what is near. */
const toShelves = (sorted: Piece[]) =>
  splitBefore(sorted, (piece, [first]) => piece.y - first.y > first.size).map(
    (pieces) => ({
      top: pieces[0].y,
      bottom: lastOf(pieces).y,
      longest: highest(pieces, lengthOf),
      pieces: pieces.sort(byLeft),
    }),
  );

const leftOf = (piece: Piece) => piece.left;

export const findNeighbours = (pieces: Piece[]) => {
  const sorted = [...pieces].sort(byY);
  const shelves = toShelves(sorted);
  const shelvesBetween = (top: number, bottom: number) =>
    shelves.slice(
      countBelow(shelves, top, (shelf) => shelf.bottom),
      countBelow(shelves, bottom, (shelf) => shelf.top),
    );

  /** The pieces between two heights that reach into an extent, from the top down. */
  const between = (top: number, bottom: number, { left, right }: Extent) => {
    const found: Piece[] = [];
    for (const { pieces, longest } of shelvesBetween(top, bottom)) {
      let at = countBelow(pieces, left - longest, leftOf);
      for (; at < pieces.length && pieces[at].left < right; at++) {
        const piece = pieces[at];
        if (piece.right > left && piece.y >= top && piece.y < bottom)
          found.push(piece);
      }
    }
    return found.sort(byY);
  };

  /** The same, from `from` to `to` sizes below a piece. */
  const within = (
    { y, size }: Piece,
    from: number,
    to: number,
    extent: Extent = EVERYWHERE,
  ) => between(y + from * size, y + to * size, extent);

  return {
    sorted,
    between,
    within,
    /** The next piece on the same baseline, however far off. */
    after: (piece: Piece) => {
      const { left, right, y, size } = piece;
      let next: Piece | undefined;
      for (const { pieces } of shelvesBetween(y - size / 2, y + size / 2)) {
        for (
          let at = countBelow(pieces, left, leftOf);
          at < pieces.length;
          at++
        ) {
          const other = pieces[at];
          if (next && other.left >= next.left) break;
          const slack = Math.min(size / 2, (size + other.size) / 4);
          if (
            other.left > left &&
            other.right > right &&
            Math.abs(other.y - y) < slack
          )
            next = other;
        }
      }
      return next;
    },
    /** The piece of like size on the next line that shares most of its width. */
    under: (piece: Piece) => {
      const below = within(piece, 0.5, FARTHEST_NEXT_LINE, piece);
      const next = best(
        below.filter((other) => areLevel(other, below[0])),
        (other) => overlapOf(piece, other),
      );
      return next && sizeRatio(piece, next) < LIKE_SIZE ? next : undefined;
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
