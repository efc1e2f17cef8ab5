import { heightOf } from "../../page/geometry";
import type { Direction } from "../level/directions";
import { boxOfPoints } from "../level/levelInk";
import { highest, indexBy, lastOf, shareOf, splitBefore } from "../lists";
import { chainsOf, findNeighbours } from "../neighbours";
import { extentOf, lengthOf, overlapOf, toPiece, type Span } from "../piece";

/** In words. */
const LONGEST_HEADING = 8;
/** In sizes: how far under its heading a column has shown two of its cells. */
const FARTHEST_CELL = 8;
const WIDEST_CELL = 10;

/** Joins the runs that are one line. */
const toLines = (runs: Span[][]) => {
  const { sorted, after } = findNeighbours(runs.map(toPiece));
  return chainsOf(sorted, (piece) => {
    const next = after(piece);
    return next && next.left - piece.right < piece.size ? next : undefined;
  }).map((line) => line.flatMap(({ spans }) => spans));
};

/** Each line of `guest` that is one of a row of headings over columns of `host`, as if written level there. */
const findTurnedHeadings = (
  host: Direction,
  guest: Direction,
): Map<Span[], Span[]> => {
  const runsBetween = indexBy(host.runs, ([span]) => span.leftY);
  const candidates = toLines(guest.runs)
    .filter((run) => run.length <= LONGEST_HEADING)
    .map((run) => ({
      run,
      size: heightOf(run[0].word.box),
      ...boxOfPoints(run.flatMap(({ word }) => word.box.map(host.place))),
    }))
    .sort((a, b) => a.bottom - b.bottom);
  const rows = splitBefore(
    candidates,
    (each, row) => each.top > lastOf(row).bottom,
  );
  return new Map(
    rows.flatMap((row) => {
      const [foot, { size }] = [highest(row, ({ bottom }) => bottom), row[0]];
      const cells = runsBetween(foot, foot + FARTHEST_CELL * size)
        .map(extentOf)
        .filter((cell) => lengthOf(cell) < WIDEST_CELL * size);
      const headed = shareOf(
        row,
        (heading) =>
          cells.filter((cell) => overlapOf(cell, heading) > -size).length > 1,
      );
      if (row.length < 2 || headed <= 0.5) return [];
      const y = foot - size / 2;
      return row.map(({ run, left, right }): [Span[], Span[]] => [
        run,
        run.map(({ word }) => ({
          word,
          left,
          right,
          leftY: y,
          rightY: y,
          size,
        })),
      ]);
    }),
  );
};

/** Moves the headings that are turned to fit a table's narrow columns to the direction of its cells. */
export const adoptTurnedHeadings = (directions: Direction[]): Direction[] => {
  const all = directions.map((direction) => ({ ...direction }));
  for (const host of all)
    for (const guest of all.filter((other) => other !== host)) {
      const headings = findTurnedHeadings(host, guest);
      host.runs = [...host.runs, ...headings.values()];
      const moved = new Set([...headings.keys()].flat());
      guest.runs = guest.runs.filter(([span]) => !moved.has(span));
    }
  return all.filter(({ runs }) => runs.length);
};
