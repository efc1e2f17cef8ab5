import { highest, lastOf, median, splitBefore, sum } from "./lists";
import { byLeft, byY, lengthOf, overlapOf, type Piece } from "./piece";

/** In sizes, from the highest piece to the lowest. */
const SURELY_ONE_ROW = 0.3;
const DEEPEST_ROW = 0.8;

/** Pieces on one baseline, in reading order. */
export type Row = { pieces: Piece[]; y: number; size: number };

const meanY = (pieces: Piece[]) =>
  sum(pieces, (piece) => piece.y) / pieces.length;

const isStacked = (a: Piece, b: Piece) =>
  overlapOf(a, b) > Math.min(lengthOf(a), lengthOf(b)) / 2;

/** Parts the pieces at their widest step down, until each part is one row. */
const separate = (pieces: Piece[]): Piece[][] => {
  const size = median(pieces.map((piece) => piece.size));
  const depth = lastOf(pieces).y - pieces[0].y;
  const isRow =
    depth <= SURELY_ONE_ROW * size ||
    (depth < DEEPEST_ROW * size &&
      !pieces.some((a, at) =>
        pieces.slice(0, at).some((b) => isStacked(a, b)),
      ));
  if (isRow) return [pieces];
  const steps = pieces.map((piece, at) =>
    at ? piece.y - pieces[at - 1].y : 0,
  );
  const cut = steps.indexOf(highest(steps, (step) => step));
  return [...separate(pieces.slice(0, cut)), ...separate(pieces.slice(cut))];
};

export const toRows = (pieces: Piece[]): Row[] =>
  splitBefore([...pieces].sort(byY), (piece, group) => {
    const previous = lastOf(group);
    return piece.y - previous.y > (piece.size + previous.size) / 4;
  })
    .flatMap(separate)
    .map((row) => ({
      pieces: row.sort(byLeft),
      y: meanY(row),
      size: median(row.map((piece) => piece.size)),
    }));
