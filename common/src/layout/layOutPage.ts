import type { Block, PageLayout } from "../page/layout";
import type { PageWords } from "../page/pageWords";
import type { Quad } from "../page/words";
import { toBlock } from "./blocks/blocks";
import { createBreakTest, type CompoundTest } from "./blocks/hyphens";
import { sharedDepth } from "./columns/units";
import { uprightBounds } from "./document/placed";
import { splitByDirection } from "./level/directions";
import { depthOf, type Box } from "./level/levelInk";
import { groupBy, lowest } from "./lists";
import { placePictures, withCharts } from "./pictures";
import { lengthOf, overlapOf, widen } from "./piece";
import { readInOrder } from "./readInOrder";
import { adoptTurnedHeadings } from "./tables/turnedHeadings";

/**
 * Text that reads another way comes first if it heads the page, after a picture
 * that it runs along, as a credit does, and else last.
 */
const arrange = (page: PageLayout, others: Block[], pictures: Quad[]) => {
  const boundsOf = ({ box }: { box: Quad }) => uprightBounds(box, page);
  const pageTop = lowest(page.blocks, (block) => boundsOf(block).top);
  const placed = placePictures(pictures, page);
  const placeOf = (block: Block) => {
    const bounds = boundsOf(block);
    if (bounds.top + bounds.bottom < 2 * pageTop) return 0;
    const runsAlong = (picture: Box) =>
      overlapOf(picture, widen(bounds, lengthOf(bounds))) > 0 &&
      sharedDepth(picture, bounds) > depthOf(bounds) / 2;
    const isCredit = block.type === "paragraph" && block.lines.length === 1;
    return (
      placed.find((picture) => isCredit && runsAlong(boundsOf(picture)))
        ?.beforeBlock ?? page.blocks.length
    );
  };
  const before = groupBy(others, placeOf);
  return [
    ...page.blocks.flatMap((block, at) => [...(before.get(at) ?? []), block]),
    ...(before.get(page.blocks.length) ?? []),
  ];
};

/** Arranges a page's words as a person would read them. */
export const layOutPage = (
  page: PageWords,
  number: number,
  isCompound?: CompoundTest,
): PageLayout => {
  const { width, height, rotation, runs, ink } = page;
  const isBroken = createBreakTest(runs, isCompound);
  const readings = adoptTurnedHeadings(splitByDirection(runs)).map(
    (direction, _, all) => ({
      angle: direction.angle,
      ...readInOrder(
        direction,
        all.filter((other) => other !== direction),
        page,
      ),
    }),
  );
  const [main = [], ...others] = readings.map(({ drafts, angle }) =>
    drafts.map((draft) => toBlock(draft, { angle, isBroken })),
  );
  const pictures = withCharts(
    ink?.pictures ?? [],
    readings.flatMap(({ charts }) => charts),
  );
  const plain = { number, width, height, rotation, blocks: main };
  const layout = {
    ...plain,
    blocks: arrange(plain, others.flat(), pictures),
    ...(ink?.unread.length && { unreadRegions: ink.unread }),
  };
  return pictures.length
    ? { ...layout, pictures: placePictures(pictures, layout) }
    : layout;
};
