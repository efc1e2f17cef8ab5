import { best } from "@right-click/common/layout/lists";
import { between, distance, turnBy } from "@right-click/common/page/geometry";
import type { Point } from "@right-click/common/page/words";
import { aspectOf, lengthOf, type Ribbon } from "@/ocr/ribbon";

/** In line heights. Beyond this, one piece's margin reaches the other's glyphs. */
const LEAST_OVERLAP = 0.15;
const GREATEST_OFFSET = 0.3;
const SLIVER_OFFSET = 0.4;
const GREATEST_HEIGHT_RATIO = 1.7;

/** Pieces are of one height, but for a scrap of a glyph that was marked apart from its line. */
const canBeOneLine = (a: Ribbon, b: Ribbon) => {
  const [low, tall] = a.height < b.height ? [a, b] : [b, a];
  const isScrap = lengthOf(low) < tall.height && aspectOf(tall) > 2;
  return isScrap || tall.height < GREATEST_HEIGHT_RATIO * low.height;
};

/** A line, and its spine turned level. */
type Piece = { line: Ribbon; path: Point[] };

/** The tops or feet of a line's letters may be marked as a second, thin line. */
const isSliverOf = ({ line, path }: Piece, whole: Piece) => {
  const { height } = whole.line;
  if (height < GREATEST_HEIGHT_RATIO * line.height) return false;
  const isWithin = ([x, y]: Point) => {
    const next = whole.path.find((point) => point[0] >= x);
    return (
      next &&
      x >= whole.path[0][0] &&
      Math.abs(next[1] - y) < SLIVER_OFFSET * height
    );
  };
  return path.every(isWithin) && aspectOf(whole.line) > 3;
};

/** The point at `length` along a path whose points are unevenly spaced. */
const walk = (path: Point[], length: number): Point => {
  let i = 0;
  while (i < path.length - 2 && length > distance(path[i], path[i + 1])) {
    length -= distance(path[i], path[i + 1]);
    i += 1;
  }
  return between(path[i], path[i + 1], length / distance(path[i], path[i + 1]));
};

const evenlySpaced = (uneven: Ribbon): Ribbon => {
  const steps = Math.max(1, Math.floor(aspectOf(uneven) / 1.5));
  const stride = lengthOf(uneven) / steps;
  const spine = Array.from({ length: steps + 1 }, (_, step) =>
    walk(uneven.spine, step * stride),
  );
  return { ...uneven, spine };
};

/**
 * Makes one line of pieces that share glyphs, which would be read twice or in
 * halves. All the lines must run at about `angle`.
 */
export const joinOverlapping = (lines: Ribbon[], angle: number): Ribbon[] => {
  const level = turnBy(-angle);
  const pieces = lines
    .map((line) => ({ line, path: line.spine.map(level) }))
    .sort((a, b) => a.path[0][0] - b.path[0][0]);
  const joined: Piece[] = [];
  for (const piece of pieces) {
    if (pieces.some((whole) => isSliverOf(piece, whole))) continue;
    const [startX, startY] = piece.path[0];
    const earlier = joined.find(({ line, path }) => {
      const height = Math.min(line.height, piece.line.height);
      if (path[path.length - 1][0] - startX < LEAST_OVERLAP * height)
        return false;
      const [, y] = path.find(([x]) => x >= startX) ?? path[0];
      return (
        Math.abs(y - startY) < GREATEST_OFFSET * height &&
        canBeOneLine(line, piece.line)
      );
    });
    if (!earlier) {
      joined.push(piece);
      continue;
    }
    const [endX] = earlier.path[earlier.path.length - 1];
    const beyond = piece.line.spine.filter((_, i) => piece.path[i][0] > endX);
    if (beyond.length === 0) continue;
    const { height } = best([earlier.line, piece.line], lengthOf) ?? piece.line;
    const spine = [...earlier.line.spine.slice(0, -1), ...beyond];
    earlier.line = evenlySpaced({ spine, height });
    earlier.path = earlier.line.spine.map(level);
  }
  return joined.map(({ line }) => line);
};
