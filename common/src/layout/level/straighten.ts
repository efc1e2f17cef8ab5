import type { Point } from "../../page/words";
import { highest, lastOf, lowest, median, pairsOf } from "../lists";
import { chainsOf, findNeighbours } from "../neighbours";
import {
  extentOf,
  lengthOf,
  sizeRatio,
  toPiece,
  type Piece,
  type Span,
} from "../piece";
import { fitDrift, type Bounds, type Stroke } from "./driftField";

/** Across for each unit down. */
const STEEPEST_MARGIN = 0.35;

/**
 * The widest gap, in sizes, that each pass trusts a row to cross. Each pass
 * leaves the page flatter, so that the next can look further for the right row.
 */
const REACHES = [0, 0, 2.5, 4, 7, 12, 30];

const middleOf = (span: Span): Stroke["from"] => [
  (span.left + span.right) / 2,
  (span.leftY + span.rightY) / 2,
];

/** A short box says little about direction: a detector draws it level. */
const strokesWithin = (piece: Piece): Stroke[] => {
  const trust = Math.min(1, lengthOf(piece) / piece.size / 6) ** 3;
  return piece.spans.map(({ left, leftY, right, rightY }) => ({
    from: [left, leftY],
    to: [right, rightY],
    trust,
  }));
};

const strokesAlongRows = (pieces: Piece[], reach: number): Stroke[] => {
  const { after } = findNeighbours(pieces);
  return pieces.flatMap((piece) => {
    const next = reach ? after(piece) : undefined;
    const strokes = strokesWithin(piece);
    if (
      next &&
      next.left - piece.right < reach * piece.size &&
      sizeRatio(piece, next) < 1.5
    ) {
      strokes.push({
        from: middleOf(lastOf(piece.spans)),
        to: middleOf(next.spans[0]),
        trust: 0.5,
      });
    }
    return strokes;
  });
};

const EDGES = [(piece: Piece) => piece.left, (piece: Piece) => piece.right];

/** Lines that must start or end on one straight edge to show a margin. */
const MARGIN_LINES = 4;

const strokesDownMargins = (pieces: Piece[]): Stroke[] => {
  const { sorted, under } = findNeighbours(pieces);
  return chainsOf(sorted, under).flatMap((stack) =>
    stack.slice(MARGIN_LINES - 1).flatMap((bottom, index) => {
      const lines = stack.slice(index, index + MARGIN_LINES);
      const [top] = lines;
      return EDGES.flatMap((edge): Stroke[] => {
        const slope = (edge(bottom) - edge(top)) / (bottom.y - top.y);
        const isOnEdge = (line: Piece) =>
          Math.abs(edge(top) + slope * (line.y - top.y) - edge(line)) <
          line.size / 6;
        if (Math.abs(slope) > STEEPEST_MARGIN || !lines.every(isOnEdge))
          return [];
        return [
          {
            from: [top.y, edge(top)],
            to: [bottom.y, edge(bottom)],
            trust: 0.02,
          },
        ];
      });
    }),
  );
};

/** In sizes: about as long as a stroke down a margin. */
const RULE_STROKE = 4;
/** In sizes: a shorter line may be part of a drawing, or a poor measure of its slope. */
const SHORTEST_UPRIGHT = 30;

/** A long rule down the page is surer to be upright than any margin. */
const strokesDownRules = (rules: Point[][], size: number): Stroke[] =>
  rules.flatMap(([[x, y], [endX, endY]]) => {
    const [across, down] = [endX - x, endY - y];
    if (
      Math.abs(down) < SHORTEST_UPRIGHT * size ||
      Math.abs(across / down) > STEEPEST_MARGIN
    )
      return [];
    const count = Math.ceil(Math.abs(down) / size / RULE_STROKE);
    const stops = Array.from({ length: count + 1 }, (_, at): Point => [
      y + (down * at) / count,
      x + (across * at) / count,
    ]);
    return pairsOf(stops).map(([from, to]) => ({ from, to, trust: 1 }));
  });

/**
 * Moves the words of a photographed page to where they would lie if it were
 * flat. Only their places in the layout move, not their boxes. The result
 * moves any other point in the same way.
 */
export const straighten = (
  runs: Span[][],
  rules: Point[][],
): ((point: Point) => Point) => {
  const moves: ((point: Point) => Point)[] = [];
  const flatten = (point: Point) => moves.reduce((at, move) => move(at), point);
  if (runs.every(([{ word }]) => word.isFromTextLayer && !word.isInvisible))
    return flatten;
  const spans = runs.flat();
  const { left, right } = extentOf(spans);
  const xs: Bounds = [left, right];
  const ys: Bounds = [
    lowest(spans, (span) => span.leftY),
    highest(spans, (span) => span.leftY),
  ];
  const size = median(spans.map((span) => span.size));
  for (const reach of REACHES) {
    const sag = fitDrift(
      strokesAlongRows(runs.map(toPiece), reach),
      xs,
      ys,
      size,
    );
    moves.push(([x, y]) => [x, y - sag(x, y)]);
    for (const span of spans) {
      span.leftY -= sag(span.left, span.leftY);
      span.rightY -= sag(span.right, span.rightY);
    }
  }
  // Ends of lines are rough evidence, so margins are fitted more coarsely.
  for (let pass = 0; pass < 2; pass++) {
    const lean = fitDrift(
      [
        ...strokesDownMargins(runs.map(toPiece)),
        ...strokesDownRules(
          rules.map((ends) => ends.map(flatten)),
          size,
        ),
      ],
      ys,
      xs,
      3 * size,
    );
    moves.push(([x, y]) => [x - lean(y, x), y]);
    for (const span of spans) {
      span.left -= lean(span.leftY, span.left);
      span.right -= lean(span.rightY, span.right);
    }
  }
  return flatten;
};
