import type { Block, PageLayout, TextBlock } from "../../page/layout";
import { highest, lowest } from "../lists";
import { sheetBounds, uprightBounds, wordingOf } from "./placed";

/** The share of a page's height, at its top and its foot, that heads stand in. */
const MARGIN = 0.13;
/** Left and right pages have heads of their own, so one returns after two pages. */
const FARTHEST_REPEAT = 2;
const LONGEST_HEAD = 3;
/** The number of an invoice or an account, which no page has. */
const REFERENCE =
  /(?:[:#º°]|\bN[or]\.?|\bnumber) ?\p{L}*-?\d|\d{5}|\b0\d\d|\p{L}-\d/iu;

type Candidate = {
  block: TextBlock;
  /** Its words and its numbers, in turn. */
  parts: string[];
  isAtTop: boolean;
  /** A title or a reference, which says something even if it returns. */
  isContent: boolean;
};

/** The short blocks in a page's margins that have no other text beyond them. */
const candidatesOf = (page: PageLayout): Candidate[] => {
  const sheet = sheetBounds(page);
  const margin = MARGIN * (sheet.bottom - sheet.top);
  const placed = page.blocks.map((block) => ({
    block,
    ...uprightBounds(block.box, page),
  }));
  const body = placed.filter(
    ({ top, bottom }) =>
      bottom > sheet.top + margin && top < sheet.bottom - margin,
  );
  const bodyTop = lowest(body, ({ top }) => top);
  const bodyBottom = highest(body, ({ bottom }) => bottom);
  if (!body.length) return [];
  return placed.flatMap(({ block, top, bottom }) => {
    if (block.type === "table" || block.lines.length > LONGEST_HEAD) return [];
    if (bottom > bodyTop && top < bodyBottom) return [];
    const text = wordingOf(block.lines);
    return {
      block,
      parts: text.replaceAll(" ", "").split(/(\d+)/),
      isAtTop: top < bodyTop,
      isContent: block.type === "heading" || REFERENCE.test(text),
    };
  });
};

/** The same words, with any number that differs counting the pages between. */
const repeats = (head: Candidate, later: Candidate, distance: number) => {
  if (head.isAtTop !== later.isAtTop) return false;
  const [before, after] = [head.parts, later.parts];
  return (
    before.length === after.length &&
    before.every(
      (part, at) =>
        part === after[at] ||
        (!head.isContent && Number(after[at]) - Number(part) === distance),
    )
  );
};

/** The blocks that return in the margin of page after page. A title or a reference stays the first time. */
export const findRepeatedHeads = (pages: PageLayout[]): Set<Block> => {
  const heads = new Set<Block>();
  const candidates = pages.map(candidatesOf);
  pages.forEach((page, at) => {
    pages.slice(at + 1, at + 1 + FARTHEST_REPEAT).forEach((later, step) => {
      for (const head of candidates[at]) {
        const again = candidates[at + 1 + step].find((other) =>
          repeats(head, other, later.number - page.number),
        );
        if (!again) continue;
        heads.add(again.block);
        if (!head.isContent) heads.add(head.block);
      }
    });
  });
  return heads;
};
