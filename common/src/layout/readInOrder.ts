import { centreOf, enclose } from "../page/geometry";
import type { PageWords } from "../page/pageWords";
import type { Point, Quad } from "../page/words";
import { followArticles } from "./blocks/articles";
import type { Draft } from "./blocks/drafts";
import { attachKickers, markHeadings } from "./blocks/headings";
import { markNotes } from "./blocks/roles";
import { toDrafts } from "./blocks/toDrafts";
import { splitIntoColumns } from "./columns/columns";
import { cornersOf } from "./document/placed";
import type { Direction } from "./level/directions";
import { boxOfPoints, levelInk, type Box } from "./level/levelInk";
import { straighten } from "./level/straighten";
import { findLineNumbers } from "./lineNumbers";
import { median } from "./lists";
import { findFold, findRunningHeads } from "./margins";
import { attachDropCapitals } from "./phrases/dropCapitals";
import { toPhrases } from "./phrases/phrases";
import { joinTitles } from "./phrases/titles";
import { joinPieces, type Extent, type Piece } from "./piece";
import { findProse } from "./prose";
import { measureType, type Setting } from "./setting";
import { findPlots } from "./tables/charts";
import { piecesIn, type InkTable } from "./tables/grid";
import { takeInkTables } from "./tables/inkTables";

/** The drafts of one printed page, from its running head to its foot. */
const draftPage = (
  pieces: Piece[],
  tables: InkTable[],
  plots: Box[],
  sheet: Box,
  setting: Setting,
) => {
  const heads = findRunningHeads(pieces, tables, sheet, setting);
  const lineNumbers = findLineNumbers(pieces, setting.prose);
  const apart = new Set([...heads, ...lineNumbers].flat());
  const { columns, roofs } = splitIntoColumns(
    pieces.filter((piece) => !apart.has(piece)),
    tables,
    plots,
    setting,
  );
  const [head, foot] = heads.map((row): Draft[] => {
    const rest = row.filter((piece) => !lineNumbers.flat().includes(piece));
    return rest.length
      ? [{ lines: [joinPieces(rest)], role: "runningHead" }]
      : [];
  });
  const body = columns.flatMap((column) => toDrafts(column, setting));
  return {
    drafts: [
      ...head,
      ...markHeadings(markNotes(body, setting), setting),
      ...foot,
    ],
    lineNumbers,
    roofs,
  };
};

/** Arranges the text of a page that reads in one direction, and finds the charts that it labels. */
export const readInOrder = (
  direction: Direction,
  others: Direction[],
  page: PageWords,
) => {
  const flatten = straighten(
    direction.runs,
    page.ink?.rules.map(({ from, to }) => [from, to].map(direction.place)) ??
      [],
  );
  const level = (point: Point) => flatten(direction.place(point));
  const { tables, runs, ink } = takeInkTables(
    direction.runs,
    levelInk(
      page.ink,
      level,
      median(direction.runs.map(([span]) => span.size)),
    ),
    others
      .flatMap(({ runs }) => runs.flat())
      .map(({ word }) => level(centreOf(word.box))),
  );
  const phrases = attachDropCapitals(toPhrases(runs, ink.down));
  const cells = tables.flatMap(({ grid }) => piecesIn(grid));
  const type = { ...measureType([...phrases, ...cells]), ink };
  const pieces = joinTitles(phrases, type);
  const plots = findPlots(pieces, ink, type.size);
  const setting = {
    ...type,
    ink: { ...ink, pictures: [...ink.pictures, ...plots] },
    prose: findProse(pieces),
  };
  const sheet = boxOfPoints(cornersOf(page).map(direction.place));
  const fold = findFold(pieces, tables, sheet, setting) ?? Infinity;
  const sides = [true, false].map((isLeft) => {
    const isOnSide = ({ left }: Extent) => left < fold === isLeft;
    return draftPage(
      pieces.filter(isOnSide),
      tables.filter(isOnSide),
      plots,
      sheet,
      setting,
    );
  });
  const drafts: Draft[] = [
    ...followArticles(
      attachKickers(sides.flatMap((side) => side.drafts)),
      new Map(sides.flatMap((side) => [...side.roofs])),
      setting,
    ),
    ...sides.flatMap((side) => side.lineNumbers).map((lines) => ({ lines })),
  ];
  const charts = plots.map(({ left, top, right, bottom }) =>
    enclose(
      [
        (
          [
            [left, top],
            [right, top],
            [right, bottom],
            [left, bottom],
          ] as Quad
        ).map(direction.restore) as Quad,
      ],
      0,
    ),
  );
  return { drafts, charts };
};
