import { centreOf, turnBy } from "../page/geometry";
import type { Block, PageLayout } from "../page/layout";
import type { PageWords } from "../page/words";
import { toBlocks } from "./blocks/blocks";
import type { Draft } from "./blocks/drafts";
import { createBreakTest } from "./blocks/hyphens";
import { toParagraphs } from "./blocks/paragraphs";
import { splitIntoColumns } from "./columns/columns";
import { splitByDirection } from "./level/directions";
import { straighten } from "./level/straighten";
import { findLineNumbers } from "./lineNumbers";
import { lowest } from "./lists";
import { attachDropCapitals } from "./phrases/dropCapitals";
import { toPhrases } from "./phrases/phrases";
import type { Span } from "./piece";
import { findProse } from "./prose";
import { toRows } from "./rows";
import { splitOffTables } from "./tables/tables";

const toDrafts = (runs: Span[][]): Draft[] => {
  straighten(runs);
  const pieces = attachDropCapitals(toPhrases(runs));
  const prose = findProse(pieces);
  const margins = findLineNumbers(pieces, prose);
  const numbers = new Set(margins.flat());
  const body = pieces.filter((piece) => !numbers.has(piece));
  return splitIntoColumns(body, prose)
    .flatMap((column) => splitOffTables(toRows(column), prose))
    .flatMap((stretch): Draft[] =>
      "grid" in stretch
        ? [stretch]
        : toParagraphs(stretch.rows, prose).map((lines) => ({ lines })),
    )
    .concat(margins.map((lines) => ({ lines })));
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
  { width, height, rotation, runs }: PageWords,
  number: number,
): PageLayout => {
  const isBroken = createBreakTest(runs);
  const blocks = splitByDirection(runs).map((direction) =>
    toBlocks(toDrafts(direction.runs), { angle: direction.angle, isBroken }),
  );
  return { number, width, height, rotation, blocks: arrange(blocks, rotation) };
};
