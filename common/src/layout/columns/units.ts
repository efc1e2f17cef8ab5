import { boxAround, depthOf, type Box } from "../level/levelInk";
import { groupBy, lastOf, quantile, splitBefore } from "../lists";
import { byY, lengthOf, overlapOf, widen, type Piece } from "../piece";
import type { Prose } from "../prose";
import type { InkTable } from "../tables/grid";

/** What no cut between columns goes through. A rule is a unit that holds nothing. */
export type Unit = Box & {
  /** A passage of prose, or a lone piece. */
  pieces: Piece[];
  isProse?: boolean;
  table?: InkTable;
  /** What a frame or a shaded panel holds. */
  contents?: Unit[];
  /** What was lifted out of the way of the columns, and follows this unit. */
  asides?: Unit[];
};

/** Boxes are loose and margins waver, so a piece's very edges block nothing. */
const coreOf = (piece: Piece): Box => ({
  ...widen(piece, -Math.min(0.4 * piece.size, lengthOf(piece) / 4)),
  top: piece.y - 0.35 * piece.size,
  bottom: piece.y + 0.35 * piece.size,
});

/** The share of a passage's lines that may stick out of it at either side. */
const STRAYS = 0.08;

const toPassage = (pieces: Piece[]): Unit => {
  const cores = pieces.sort(byY).map(coreOf);
  return {
    ...boxAround(cores),
    left: quantile(
      cores.map(({ left }) => left),
      STRAYS,
    ),
    right: -quantile(
      cores.map(({ right }) => -right),
      STRAYS,
    ),
    pieces,
    isProse: true,
  };
};

export const toUnits = (
  pieces: Piece[],
  tables: InkTable[],
  prose: Prose,
): Unit[] => [
  ...[...groupBy(pieces, (piece) => prose.get(piece))].flatMap(
    ([passage, lines]) =>
      passage
        ? toPassage(lines)
        : lines.map((line) => ({ ...coreOf(line), pieces: [line] })),
  ),
  ...tables.map((table) => ({ ...shrink(table), pieces: [], table })),
];

/** Ink reaches further into a gutter than text does. */
export const shrink = (box: Box): Box => {
  const [across, down] = [lengthOf(box) / 40, depthOf(box) / 40];
  return {
    ...widen(box, -across),
    top: box.top + down,
    bottom: box.bottom - down,
  };
};

/** The pieces of units, those within frames included. */
export const piecesOf = (units: Unit[]): Piece[] => {
  const pieces: Piece[] = [];
  for (const unit of units)
    for (const piece of unit.contents ? piecesOf(unit.contents) : unit.pieces)
      pieces.push(piece);
  return pieces;
};

export const isRule = (unit: Unit): boolean =>
  !unit.pieces.length && !unit.table && !unit.contents;

export const byTop = (a: Box, b: Box): number => a.top - b.top;

/** How far two boxes stand side by side; negative when one is under the other. */
export const sharedDepth = (a: Box, b: Box): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const areaOf = (box: Box): number => lengthOf(box) * depthOf(box);

/** The share of `box` that `other` covers. */
export const coverOf = (box: Box, other: Box): number =>
  (Math.max(0, overlapOf(box, other)) * Math.max(0, sharedDepth(box, other))) /
  (areaOf(box) || 1);

/** Parts boxes, given from the top down, where white runs right across them. */
export const toBands = <Item extends Box>(
  boxes: Item[],
  leastGap = 0,
): Item[][] => {
  let bottom = -Infinity;
  return splitBefore(boxes, (box, band) => {
    bottom = Math.max(bottom, lastOf(band).bottom);
    return box.top - bottom > leastGap;
  });
};
