import { centreOf, turnBy } from "../page/geometry";
import type { PageInk } from "../page/ink";
import type { Block, PageLayout } from "../page/layout";
import type { PageWords } from "../page/words";
import { toBlocks } from "./blocks/blocks";
import type { Draft } from "./blocks/drafts";
import { createBreakTest } from "./blocks/hyphens";
import { toParagraphs } from "./blocks/paragraphs";
import { splitIntoColumns } from "./columns/columns";
import { splitByDirection, type Direction } from "./level/directions";
import { levelInk } from "./level/levelInk";
import { straighten } from "./level/straighten";
import { findLineNumbers } from "./lineNumbers";
import { lowest, median } from "./lists";
import { attachDropCapitals } from "./phrases/dropCapitals";
import { toPhrases } from "./phrases/phrases";
import { overlapOf } from "./piece";
import { findProse } from "./prose";
import { toRows } from "./rows";
import { piecesIn } from "./tables/grid";
import { takeInkTables } from "./tables/inkTables";
import { splitOffTables } from "./tables/tables";
import { adoptTurnedHeadings } from "./tables/turnedHeadings";

const toDrafts = (direction: Direction, pageInk?: PageInk): Draft[] => {
  const flatten = straighten(direction.runs);
  const { tables, runs, ink } = takeInkTables(
    direction.runs,
    levelInk(
      pageInk,
      (point) => flatten(direction.place(point)),
      median(direction.runs.map(([span]) => span.size)),
    ),
  );
  const pieces = attachDropCapitals(toPhrases(runs));
  const prose = findProse(pieces);
  const margins = findLineNumbers(pieces, prose);
  const numbers = new Set(margins.flat());
  const body = pieces.filter((piece) => !numbers.has(piece));
  const drafts = splitIntoColumns(body, prose)
    .flatMap((column) => splitOffTables(toRows(column), prose, ink))
    .flatMap((stretch): Draft[] =>
      "grid" in stretch
        ? [stretch]
        : toParagraphs(stretch.rows, prose).map((lines) => ({ lines })),
    )
    .concat(margins.map((lines) => ({ lines })));
  for (const table of tables) {
    const next = drafts.findIndex((draft) =>
      ("grid" in draft ? piecesIn(draft.grid) : draft.lines).some(
        (piece) => piece.y > table.top && overlapOf(piece, table) > 0,
      ),
    );
    drafts.splice(next < 0 ? drafts.length : next, 0, table);
  }
  return drafts;
};

/** Text that reads another way comes first if it heads the page, else last. */
const arrange = ([main = [], ...others]: Block[][], rotation: number) => {
  const upright = turnBy((rotation * Math.PI) / 180);
  const top = lowest(
    main.flatMap((block) => block.box),
    (corner) => upright(corner)[1],
  );
  const isAbove = (block: Block) => upright(centreOf(block.box))[1] < top;
  const rest = others.flat();
  return [
    ...rest.filter(isAbove),
    ...main,
    ...rest.filter((block) => !isAbove(block)),
  ];
};

/** Arranges a page's words as a person would read them. */
export const layOutPage = (
  { width, height, rotation, runs, ink }: PageWords,
  number: number,
): PageLayout => {
  const isBroken = createBreakTest(runs);
  const blocks = adoptTurnedHeadings(splitByDirection(runs)).map((direction) =>
    toBlocks(toDrafts(direction, ink), { angle: direction.angle, isBroken }),
  );
  return {
    number,
    width,
    height,
    rotation,
    blocks: arrange(blocks, rotation),
    ...(ink?.unread.length && { unreadRegions: ink.unread }),
  };
};
