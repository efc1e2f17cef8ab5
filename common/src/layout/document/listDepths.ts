import type { TextBlock } from "../../page/layout";
import { lastOf, splitBefore } from "../lists";
import { isText, lineBounds, wordingOf, type Placed } from "./placed";

/** In heights of a line: markers nearer than this stand under one another. */
const LEAST_INDENT = 0.7;

/** "2." and "14." are of one kind; "b)" and "•" are of two others. */
const kindOf = ({ block }: Placed<TextBlock>) =>
  wordingOf(block.lines)
    .replace(/^(\(?)\d+/, "$11")
    .replace(/^(\(?)[a-z]+/, "$1a")
    .slice(0, 2);

const depthsOf = (list: Placed<TextBlock>[]) => {
  let levels: { left: number; kind: string }[] = [];
  return list.map((item, index): [Placed, number] => {
    const { left, top, bottom } = lineBounds(item.block.lines[0], item.page);
    const [kind, slack] = [kindOf(item), LEAST_INDENT * (bottom - top)];
    const previous = list[index - 1];
    const isInNewColumn =
      previous &&
      (previous.page !== item.page ||
        top <= lineBounds(previous.block.lines[0], previous.page).top);
    if (isInNewColumn) {
      // Margins say nothing across columns, so the kind of marker carries over.
      const like = levels.findLast((level) => level.kind === kind);
      const shift = left - (like ?? lastOf(levels)).left;
      for (const level of levels) level.left += shift;
    }
    levels = levels.filter((level) => level.left < left - slack);
    levels.push({ left, kind });
    return [item, levels.length - 1];
  });
};

/** How many lists each list item lies within, from 0, by its indent. */
export const findListDepths = (blocks: Placed[]): Map<Placed, number> => {
  const isItem = ({ block }: Placed<TextBlock>) =>
    block.type === "listItem" && !block.role;
  const prose = blocks
    .filter(isText)
    .filter(({ block }) => block.role !== "runningHead");
  return new Map(
    splitBefore(prose, (each, [first]) => isItem(each) !== isItem(first))
      .filter(([first]) => isItem(first))
      .flatMap(depthsOf),
  );
};
