import type { TextBlock } from "../../page/layout";
import { lowest, median, shareOf, splitBefore } from "../lists";
import { isInCapitals, sectionDepth } from "../wording";
import { typeSizeOf, wordingOf, type Placed } from "./placed";

export type Rank = 1 | 2 | 3 | 4 | 5 | 6;

const LOWEST_RANK = 6;
/** Type that differs by less than this is of one size. OCR's boxes are looser than a font's. */
const SAME_SIZE = { drawn: 1.06, read: 1.2 };

const styleOf = (heading: Placed<TextBlock>) => {
  const words = heading.block.lines.flatMap((line) => line.words);
  const text = wordingOf(heading.block.lines);
  const isDrawn = words.every(
    (word) => word.isFromTextLayer && !word.isInvisible,
  );
  const isBold = shareOf(words, (word) => word.isBold) > 0.5;
  return {
    heading,
    size: typeSizeOf(heading),
    tolerance: isDrawn ? SAME_SIZE.drawn : SAME_SIZE.read,
    depth: sectionDepth(text),
    emphasis: 2 * Number(isInCapitals(text)) + Number(isBold),
  };
};

/** Ranks a document's headings: by size, then by numbering, then by capitals and weight. */
export const rankHeadings = (
  headings: Placed<TextBlock>[],
): Map<Placed, Rank> => {
  const styles = headings.map(styleOf);
  // Sections numbered alike are of one rank, whatever their boxes measure.
  for (const depth of new Set(styles.map((style) => style.depth))) {
    const alike = styles.filter((style) => depth && style.depth === depth);
    const size = median(alike.map((style) => style.size));
    const emphasis = median(alike.map((style) => style.emphasis));
    for (const style of alike) Object.assign(style, { size, emphasis });
  }
  const ranks = splitBefore(
    styles.sort((a, b) => b.size - a.size),
    (style, [largest]) => largest.size > style.tolerance * style.size,
  ).flatMap((sized) => {
    const numbered = sized.filter((style) => style.depth);
    const topDepth = numbered.length && lowest(numbered, ({ depth }) => depth);
    type Style = (typeof sized)[number];
    const compare = (a: Style, b: Style) =>
      (a.depth || topDepth) - (b.depth || topDepth) || b.emphasis - a.emphasis;
    return splitBefore(
      sized.sort(compare),
      (style, [first]) => compare(style, first) !== 0,
    );
  });
  return new Map(
    ranks.flatMap((alike, index) =>
      alike.map(({ heading }) => [
        heading,
        Math.min(index + 1, LOWEST_RANK) as Rank,
      ]),
    ),
  );
};
