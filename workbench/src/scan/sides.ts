import { quantile, sum } from "@right-click/common/layout/lists";
import type { Point } from "@right-click/common/page/words";
import sortedIndex from "lodash/sortedIndex";

import type { Surface } from "./paper";

/** A straight line that may be one side of the page. */
export interface Side {
  ends: [Point, Point];
  isFrame: boolean;
  /** The shares of the photo's print and of its lit paper that lie beyond it, added up. */
  loss: number;
  /** How closely a paper's edge follows it between two of its points, from 0 to 1. */
  support: (from: Point, to: Point) => number;
  /** The line moved outwards, so that between the points it cuts no bulge off. */
  widened: (from: Point, to: Point) => [Point, Point];
}

/** In pixels: how far to each side an edge's contrast is taken. */
const EDGE_REACH = 2;
const LEAST_CONTRAST = 14;
/** A shorter edge is the grain of the ground. */
const SHORTEST_EDGE = 14;
/** How far a bent or creased edge may stray from its line. */
const BEND = 13;
/** Tilts up to 40°, as pixels across for each pixel along. */
const STEEPEST = 0.85;
/** Taken off each side, so that no sliver of the ground is left. */
const TRIM = 1.5;
const CANDIDATES = 8;

/**
 * The photo as seen from one of its borders, the top, right, bottom or left:
 * `along` runs beside that border, and `depth` away from it.
 */
const viewFrom = ({ width, height }: Surface, border: number) => {
  const isLevel = border % 2 === 0;
  const [length, breadth] = isLevel ? [width, height] : [height, width];
  const isFar = border === 1 || border === 2;
  const toPhoto = (along: number, depth: number): Point => {
    const across = isFar ? breadth - depth : depth;
    return isLevel ? [along, across] : [across, along];
  };
  /** A plane of the photo as one row for each place along the border. */
  const rowsOf = (plane: Uint8Array) =>
    Array.from({ length }, (_, along) => {
      const [first, step] = isLevel ? [along, width] : [along * width, 1];
      const row = new Uint8Array(breadth);
      for (let at = 0; at < breadth; at++) row[at] = plane[first + at * step];
      return isFar ? row.reverse() : row;
    });
  const alongOf = (point: Point) => Math.round(point[isLevel ? 0 : 1]);
  return { length, breadth, toPhoto, rowsOf, alongOf };
};

type View = ReturnType<typeof viewFrom>;

/** The depths in a row at which ground gives way to paper, which outshines it in some colour. */
const risesIn = (colours: Uint8Array[], isPaper: Uint8Array) => {
  const contrast = new Float32Array(isPaper.length);
  for (const row of colours)
    for (let at = EDGE_REACH; at <= row.length - EDGE_REACH; at++) {
      const wide = row[at + EDGE_REACH - 1] - row[at - EDGE_REACH];
      contrast[at] = Math.max(contrast[at], wide + row[at] - row[at - 1]);
    }
  return [...contrast.keys()].filter(
    (at) =>
      contrast[at] >= LEAST_CONTRAST &&
      contrast[at] > contrast[at - 1] &&
      contrast[at] >= contrast[at + 1] &&
      isPaper[at + EDGE_REACH],
  );
};

/** For each rise, the length of the unbroken edge that leads up to it. */
const runLengths = (rises: number[][]) => {
  let before: number[] = [];
  return rises.map((depths, along) => {
    before = depths.map(
      (depth) =>
        1 +
        Math.max(
          0,
          ...before.filter(
            (_, at) => Math.abs(rises[along - 1][at] - depth) <= EDGE_REACH,
          ),
        ),
    );
    return before;
  });
};

/** For each place along the border, the depths of the long edges. */
const findEdges = ({ colours, isPaper }: Surface, { rowsOf }: View) => {
  const channels = colours.map(rowsOf);
  const rises = rowsOf(isPaper).map((paper, along) =>
    risesIn(
      channels.map((rows) => rows[along]),
      paper,
    ),
  );
  const behind = runLengths(rises);
  const ahead = runLengths([...rises].reverse()).reverse();
  return rises.map((depths, along) =>
    depths.filter(
      (_, at) => behind[along][at] + ahead[along][at] > SHORTEST_EDGE,
    ),
  );
};

/** A line's depth at each end of the border. */
type Depths = [number, number];

const closeness = (offset: number) => Math.max(0, 1 - Math.abs(offset) / BEND);

/** The lines that most edge lies close to, no two alike. */
const strongestLines = (edges: number[][], { length, breadth }: View) => {
  const near = edges.map((depths) => {
    const row = new Float32Array(breadth);
    for (const depth of depths)
      for (let at = Math.max(0, depth - BEND); at < depth + BEND; at++)
        row[at] = Math.max(row[at], closeness(depth - at));
    return row;
  });
  const lines: { depths: Depths; votes: number }[] = [];
  const mostDrift = Math.round((STEEPEST * length) / 2);
  for (let middle = 0; middle < breadth / 2; middle++) {
    for (let drift = -mostDrift; drift <= mostDrift; drift++) {
      let votes = 0;
      for (let along = 0; along < length; along += 4) {
        const depth = Math.round(middle + drift * ((2 * along) / length - 1));
        if (depth >= 0 && depth < breadth) votes += near[along][depth];
      }
      if (votes * 4 > SHORTEST_EDGE)
        lines.push({ depths: [middle - drift, middle + drift], votes });
    }
  }
  const chosen: Depths[] = [];
  for (const { depths } of lines.sort((a, b) => b.votes - a.votes)) {
    const isAlike = ([start, end]: Depths) =>
      Math.abs(start - depths[0]) + Math.abs(end - depths[1]) < 3 * BEND;
    if (!chosen.some(isAlike) && chosen.push(depths) === CANDIDATES) break;
  }
  return chosen;
};

/** Gives a function that tells what share of the marked pixels lies before a line. */
const measureBefore = (marks: Uint8Array[]) => {
  const rows = marks.map((row) => [...row.keys()].filter((at) => row[at]));
  const total = sum(rows, ({ length }) => length) || 1;
  return (depthAt: (along: number) => number) =>
    sum([...rows.entries()], ([along, depths]) =>
      sortedIndex(depths, depthAt(along)),
    ) / total;
};

/** The lines that may be the page's side towards a border, and that border itself. */
export const findSides = (surface: Surface, border: number): Side[] => {
  const view = viewFrom(surface, border);
  const { length, toPhoto, alongOf } = view;
  const edges = findEdges(surface, view);
  const contents = [surface.isPrint, surface.isLitPaper].map((plane) =>
    measureBefore(view.rowsOf(plane)),
  );

  const toSide = ([start, end]: Depths, isFrame = false): Side => {
    const depthAt = (along: number) => start + ((end - start) * along) / length;
    const offsets = edges.map((depths, along) =>
      depths
        .map((depth) => depth - depthAt(along))
        .reduce((a, b) => (Math.abs(b) < Math.abs(a) ? b : a), Infinity),
    );
    const offsetsBetween = (...points: [Point, Point]) =>
      offsets.slice(
        ...points
          .map((point) => Math.max(0, alongOf(point)))
          .sort((a, b) => a - b),
      );
    const endsAt = (shift: number): [Point, Point] => [
      toPhoto(0, start + shift),
      toPhoto(length, end + shift),
    ];
    return {
      ends: endsAt(0),
      isFrame,
      loss: sum(contents, (shareBefore) => shareBefore(depthAt)),
      support: (from, to) => {
        const part = offsetsBetween(from, to);
        return (
          part.reduce((sum, offset) => sum + closeness(offset), 0) /
          (part.length || 1)
        );
      },
      widened: (from, to) =>
        endsAt(
          isFrame
            ? 0
            : quantile(offsetsBetween(from, to).filter(closeness), 0.1) + TRIM,
        ),
    };
  };

  return [
    toSide([0, 0], true),
    ...strongestLines(edges, view).map((depths) => toSide(depths)),
  ];
};
