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
        DASH_ON_A_WORD.test(text) || meetWithoutSpace(text, next);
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
  return options.keepLineBreaks
    ? block.lines.map(lineText).join("\n")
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

export const areListItems = (above: Block, below: Block): boolean =>
  above.type === "listItem" && below.type === "listItem";

/** Writes each block, with an empty line between those that are not close. */
export const joinBlocks = (
  pages: PageLayout[],
  write: (block: Block) => string,
  areClose: (above: Block, below: Block) => boolean,
): string =>
  pages
    .flatMap((page) => page.blocks)
    .map((block) => ({ block, text: write(block) }))
    .filter(({ text }) => text.trim())
    .map(({ block, text }, index, written) => {
      if (index === 0) return text;
      return (areClose(written[index - 1].block, block) ? "\n" : "\n\n") + text;
    })
    .join("");

export const toText = (pages: PageLayout[], options?: TextOptions): string =>
  joinBlocks(
    pages,
    (block) => blockText(block, options),
    (above, below) => areListItems(above, below) || areStacked(above, below),
  );
