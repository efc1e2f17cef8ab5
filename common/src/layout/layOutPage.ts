import { centreOf, turnBy } from "../page/geometry";
import type { Block, PageLayout } from "../page/layout";
import type { PageWords } from "../page/words";
import { toBlock } from "./blocks/blocks";
import { createBreakTest, type CompoundTest } from "./blocks/hyphens";
import { splitByDirection } from "./level/directions";
import { lowest } from "./lists";
import { placePictures } from "./pictures";
import { readInOrder } from "./readInOrder";
import { adoptTurnedHeadings } from "./tables/turnedHeadings";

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
  page: PageWords,
  number: number,
  isCompound?: CompoundTest,
): PageLayout => {
  const { width, height, rotation, runs, ink } = page;
  const isBroken = createBreakTest(runs, isCompound);
  const blocks = adoptTurnedHeadings(splitByDirection(runs)).map((direction) =>
    readInOrder(direction, page).map((draft) =>
      toBlock(draft, { angle: direction.angle, isBroken }),
    ),
  );
  const layout = {
    number,
    width,
    height,
    rotation,
    blocks: arrange(blocks, rotation),
    ...(ink?.unread.length && { unreadRegions: ink.unread }),
  };
  return ink?.pictures.length
    ? { ...layout, pictures: placePictures(ink.pictures, layout) }
    : layout;
};
