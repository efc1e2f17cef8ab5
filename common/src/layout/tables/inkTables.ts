import type { Point, Quad } from "../../page/words";
import { SHORTEST_COLUMN_RULE } from "../columns/columnRules";
import { sharedDepth } from "../columns/units";
import {
  boxAround,
  depthOf,
  joinRules,
  type Box,
  type LevelInk,
} from "../level/levelInk";
import { indexBy, median } from "../lists";
import { toPhrases } from "../phrases/phrases";
import {
  byY,
  lengthOf,
  middleOf,
  overlapOf,
  toPiece,
  widen,
  type Span,
} from "../piece";
import { findBarCharts } from "./charts";
import { findFrames, splitFrame, type Frame } from "./frames";
import { boxOf, piecesIn, type InkTable } from "./grid";
import { edgesOf, findLadders, tablesOnLadder } from "./ladders";
import { holdsArticles, isRuledTable } from "./lookalikes";
import { cutAtRules, withoutStems } from "./ruling";
import {
  cutsThroughText,
  findOuterHeadings,
  findOuterLabels,
  goesOnBelow,
  type RunsBetween,
} from "./surroundings";
import { toRuledGrid } from "./toGrid";

const tablesInFrame = (
  whole: Frame,
  runsBetween: RunsBetween,
  size: number,
): InkTable[] => {
  const piecesWithin = (box: Box) => {
    const runs = runsBetween(box.top, box.bottom).filter(
      (run) => middleOf(run) > box.left && middleOf(run) < box.right,
    );
    return cutAtRules(toPhrases(runs.map((run) => run.spans)), whole.down).sort(
      byY,
    );
  };
  const all = piecesWithin(whole);

  return splitFrame(whole, all, size).flatMap(({ frame, pieces }) => {
    const grid = toRuledGrid(pieces, frame, frame);
    if (
      !isRuledTable(grid) ||
      holdsArticles(grid, frame, pieces) ||
      [goesOnBelow, cutsThroughText].some((test) =>
        test(grid, frame, runsBetween),
      )
    )
      return [];
    const outer = [
      ...findOuterLabels(grid, frame, runsBetween),
      ...(pieces[0] === all[0]
        ? findOuterHeadings(grid, frame, runsBetween)
        : []),
    ];
    const { left, top } = boxOf(outer);
    const box = boxAround([
      frame,
      { ...frame, left, top: pieces[0] === all[0] ? top : frame.top },
    ]);
    return {
      ...box,
      grid: outer.length ? toRuledGrid(piecesWithin(box), box, frame) : grid,
    };
  });
};

/** Takes the tables that rules and shading reveal out of a page, and leaves the other runs and ink. `crosswise` are the words that read another way. */
export const takeInkTables = (
  runs: Span[][],
  ink: LevelInk,
  crosswise: Point[],
) => {
  const tables: InkTable[] = [];
  if (!ink.across.length && !ink.fills.length) return { tables, runs, ink };
  const size = median(runs.map(([span]) => span.size));
  const allBetween = indexBy(
    cutAtRules(runs.map(toPiece), ink.down),
    ({ y }) => y,
  );
  // Words are copied as they are joined, but keep their boxes.
  const taken = new Set<Quad>();
  const isFree = ({ word }: Span) => !taken.has(word.box);
  const runsBetween: RunsBetween = (top, bottom) =>
    allBetween(top, bottom).flatMap((run) => {
      const spans = run.spans.filter(isFree);
      if (spans.length === run.spans.length) return run;
      return spans.length ? toPiece(spans) : [];
    });
  const runsPast = (rule: Box, table: Box) =>
    depthOf(rule) - depthOf(table) > SHORTEST_COLUMN_RULE * size;
  // Dividers in neighbouring columns may line up, and pass for one rung.
  const isInOneColumn = (table: Box) =>
    !ink.down.some(
      (rule) =>
        runsPast(rule, table) &&
        sharedDepth(rule, table) > 0 &&
        overlapOf(rule, widen(table, -size)) >= 0,
    );
  const take = (table: InkTable) => {
    const spans = piecesIn(table.grid).flatMap((piece) => piece.spans);
    const strangers = crosswise.filter(
      ([x, y]) =>
        x > table.left && x < table.right && y > table.top && y < table.bottom,
    );
    if (strangers.length > spans.length / 2) return;
    tables.push(table);
    for (const { word } of spans) taken.add(word.box);
  };
  const isOutside = (box: Box) =>
    !tables.some(
      (table) =>
        !runsPast(box, table) &&
        box.top < table.bottom + size / 2 &&
        box.bottom > table.top - size / 2 &&
        overlapOf(table, box) > Math.max(-size / 2, lengthOf(box) - size),
    );

  for (const frame of findFrames(
    { ...ink, down: withoutStems(ink.down, runs, size) },
    size,
  ))
    tablesInFrame(frame, runsBetween, size).forEach(take);
  const rest = {
    ...ink,
    across: joinRules(
      [...ink.across, ...edgesOf(ink.fills, size)],
      size,
    ).filter(isOutside),
    pictures: [...ink.pictures, ...findBarCharts(ink.fills, size)],
  };
  for (const ladder of findLadders(rest.across, size))
    tablesOnLadder(ladder, runsBetween, rest, size)
      .filter(isInOneColumn)
      .forEach(take);
  return {
    tables,
    runs: runs.map((run) => run.filter(isFree)).filter(({ length }) => length),
    ink: {
      across: ink.across.filter(isOutside),
      down: ink.down.filter(isOutside),
      fills: ink.fills.filter(isOutside),
      pictures: rest.pictures,
    },
  };
};
