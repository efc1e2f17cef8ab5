import { heightOf, turnBy } from "../../page/geometry";
import type { Block, Line, PageLayout, TextBlock } from "../../page/layout";
import { isRightToLeft } from "../../page/scripts";
import type { Quad } from "../../page/words";
import { boxOfPoints } from "../level/levelInk";
import { median } from "../lists";

/** A block of a document, with the page that it starts on. */
export type Placed<Kind extends Block = Block> = {
  block: Kind;
  page: PageLayout;
  /** Its place among the blocks of that page. */
  index: number;
};

export const isText = (placed: Placed): placed is Placed<TextBlock> =>
  placed.block.type !== "table";

export const wordingOf = (lines: Line[]): string =>
  lines
    .map(({ words }) => words.map((word) => word.text).join(" "))
    .join(" ")
    .trim();

/** The height of the type, as a share of the page, since scans differ in resolution. */
export const typeSizeOf = ({ block, page }: Placed<TextBlock>): number =>
  median(
    block.lines.flatMap(({ words }) => words.map(({ box }) => heightOf(box))),
  ) / Math.min(page.width, page.height);

/** Where a box lies once its page stands upright. */
export const uprightBounds = (box: Quad, { rotation }: PageLayout) =>
  boxOfPoints(box.map(turnBy((rotation * Math.PI) / 180)));

export const cornersOf = ({
  width,
  height,
}: Pick<PageLayout, "width" | "height">): Quad => [
  [0, 0],
  [width, 0],
  [width, height],
  [0, height],
];

export const sheetBounds = (page: PageLayout) =>
  uprightBounds(cornersOf(page), page);

/** The same for a line, mirrored if it reads leftwards, so that `left` is its start. */
export const lineBounds = (line: Line, page: PageLayout) => {
  const bounds = uprightBounds(line.box, page);
  return isRightToLeft(wordingOf([line]))
    ? { ...bounds, left: -bounds.right, right: -bounds.left }
    : bounds;
};
