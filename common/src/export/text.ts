import { joinPages } from "../layout/document/joinPages";
import { angleOf, centreOf, heightOf, turnBy } from "../page/geometry";
import type { Block, Line, PageLayout, Table } from "../page/layout";
import { meetWithoutSpace } from "../page/scripts";
import type { Word } from "../page/words";

export type TextOptions = {
  /** Keep the page's own line breaks instead of joining paragraphs. */
  keepLineBreaks?: boolean;
};

const LINE_END_HYPHEN = /[-‐¬\u00ad]$/;
const DASH_ON_A_WORD = /[^\s-][-‐–—]+$/;

export const lineText = ({ words }: { words: Word[] }): string =>
  words
    .filter((word) => word.text)
    .map((word) => (word.isJoinedToPrevious ? word.text : ` ${word.text}`))
    .join("")
    .trim();

/** The lines as running text, with broken words mended. */
export const joinLines = (lines: Line[]): string => {
  const texts = lines.map(lineText);
  return texts
    .map((text, index) => {
      const next = texts[index + 1];
      if (next === undefined || !text) return text;
      if (lines[index].endsInBrokenWord) {
        return text.replace(LINE_END_HYPHEN, "");
      }
      const isClosedUp =
        lines[index].endsInBrokenAddress ||
        DASH_ON_A_WORD.test(text) ||
        meetWithoutSpace(text, next);
      return isClosedUp ? text : `${text} `;
    })
    .join("")
    .trim();
};

export const cellTexts = (table: Table): string[][] =>
  table.rows.map((row) => row.map((cell) => joinLines(cell.lines)));

export const blockText = (block: Block, options: TextOptions = {}): string => {
  if (block.type === "table") {
    return cellTexts(block)
      .map((row) => row.join("\t").trimEnd())
      .join("\n");
  }
  return options.keepLineBreaks || block.role === "code"
    ? block.lines
        .map((line) => " ".repeat(line.indent ?? 0) + lineText(line))
        .join("\n")
    : joinLines(block.lines);
};

const loneLineOf = (block?: Block) =>
  block?.type === "paragraph" && block.lines.length === 1
    ? block.lines[0].box
    : undefined;

/** Whether two blocks are single lines with no white between, as in an address. */
export const areStacked = (above: Block | undefined, below: Block): boolean => {
  const [upper, lower] = [above, below].map(loneLineOf);
  if (!upper || !lower) return false;
  const level = turnBy(-angleOf(upper));
  const step = level(centreOf(lower))[1] - level(centreOf(upper))[1];
  return step > 0 && step < 0.8 * (heightOf(upper) + heightOf(lower));
};

/** All the words of a document, running heads included. */
export const toText = (
  pages: PageLayout[],
  options: TextOptions = {},
): string => {
  const blocks = options.keepLineBreaks
    ? pages.flatMap((page) => page.blocks)
    : joinPages(pages).map(({ block }) => block);
  return blocks
    .map((block) => ({ block, text: blockText(block, options) }))
    .filter(({ text }) => text.trim())
    .map(({ block, text }, index, written) => {
      if (index === 0) return text;
      const above = written[index - 1].block;
      const areItems = above.type === "listItem" && block.type === "listItem";
      return (areItems || areStacked(above, block) ? "\n" : "\n\n") + text;
    })
    .join("");
};
