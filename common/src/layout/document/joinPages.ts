import { linesOf } from "../../page/contents";
import { widthOf } from "../../page/geometry";
import type { Line, PageLayout, TextBlock } from "../../page/layout";
import { createBreakTest } from "../blocks/hyphens";
import { lastOf } from "../lists";
import { ratioOf } from "../piece";
import { endsSentence, startsInLowerCase } from "../wording";
import { isText, typeSizeOf, wordingOf, type Placed } from "./placed";
import { findRepeatedHeads } from "./repeatedHeads";

/** Fewer words than this are a label or a field, and no sentence. */
const SHORTEST_SENTENCE = 5;
/** How many times larger the type of a paragraph's rest may measure. */
const SAME_TYPE = 1.25;
/** Against the line before it. */
const FULL_LINE = 0.95;

const isProse = (placed: Placed): placed is Placed<TextBlock> =>
  isText(placed) && !placed.block.role;

const goesOn = (before: Placed<TextBlock>, after: Placed<TextBlock>) => {
  if (before.block.type === "heading" || after.block.type !== "paragraph")
    return false;
  const [last, previous] = before.block.lines.slice(-2).reverse();
  const [ending, opening] = [[last], after.block.lines].map(wordingOf);
  if (!ending || !opening || endsSentence(ending)) return false;
  if (ratioOf(typeSizeOf(before), typeSizeOf(after)) > SAME_TYPE) return false;
  if (last.words.length < SHORTEST_SENTENCE && !previous) return false;
  if (startsInLowerCase(opening)) return true;
  return (
    previous !== undefined &&
    widthOf(last.box) > FULL_LINE * widthOf(previous.box) &&
    (after.block.lines.length > 1 || endsSentence(opening))
  );
};

/** Adds the lines from overleaf. How the two pages spell a word says if a hyphen breaks it. */
const carryOver = (lines: Line[], more: Line[], pages: PageLayout[]) => {
  const last = lastOf(lines);
  const isBroken = createBreakTest(pages.flatMap(linesOf));
  const endsInBrokenWord = isBroken(
    lastOf(last.words).text,
    more[0].words[0].text,
  );
  return lines.slice(0, -1).concat({ ...last, endsInBrokenWord }, more);
};

/**
 * A document's blocks in order, with running heads marked. A paragraph that
 * goes on overleaf is whole, and what stood in its way follows it.
 */
export const joinPages = (pages: PageLayout[]): Placed[] => {
  const heads = findRepeatedHeads(pages);

  let open: { start: Placed<TextBlock>; end: Placed<TextBlock> } | undefined;
  return pages.flatMap((page) => {
    const placed = page.blocks.map((block, index): Placed => ({
      block:
        block.type !== "table" && heads.has(block)
          ? { ...block, role: "runningHead" }
          : block,
      page,
      index,
    }));
    const prose = placed.filter(isProse);
    const [first, last] = [prose.at(0), prose.at(-1)];
    const earlier = open;
    open = last && { start: last, end: last };
    if (!first || earlier?.end.page.number !== page.number - 1) return placed;
    if (!goesOn(earlier.end, first)) return placed;
    const { start } = earlier;
    start.block = {
      ...start.block,
      lines: carryOver(start.block.lines, first.block.lines, [
        earlier.end.page,
        page,
      ]),
    };
    if (first === last) open = { start, end: last };
    return placed.filter((each) => each !== first);
  });
};

/** Puts the rest of each paragraph back before the footnotes that part it. */
export const joinPastFootnotes = (blocks: Placed[]): Placed[] => {
  let start: Placed<TextBlock> | undefined;
  return blocks.flatMap((placed) => {
    if (!isProse(placed)) return placed;
    const { block } = placed;
    if (!start || block.type !== "paragraph" || !block.continuesParagraph)
      return (start = { ...placed });
    start.block = {
      ...start.block,
      lines: [...start.block.lines, ...block.lines],
    };
    return [];
  });
};
