import type { Block, PageLayout, Table } from "../page/layout";
import { BULLET } from "../page/listMarkers";
import { areListItems, cellTexts, joinBlocks, joinLines } from "./text";

/** Signs that would act as markup where they stand; "snake_case" is safe. */
const INLINE_MARKUP =
  /[\\`*[\]|~]|<(?!\s)|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])|\$(?=(?:.*\S)?\$)/gi;
const NUMBERED = /^(\d{1,9})([.)])(?=\s|$)/;
const BLOCK_MARKUP = /^(?:[#>]|[-+](?=[-\s]|$))/;

const escapeInline = (text: string) =>
  text.replace(/\s+/g, " ").replace(INLINE_MARKUP, "\\$&");

const escapeBlock = (text: string) =>
  escapeInline(text).replace(BLOCK_MARKUP, "\\$&").replace(NUMBERED, "$1\\$2");

const writeListItem = (text: string) => {
  const number = NUMBERED.exec(text)?.[0];
  return number
    ? `${number} ${escapeBlock(text.slice(number.length).trim())}`
    : `- ${escapeBlock(text.replace(BULLET, ""))}`;
};

const writeTable = (table: Table) => {
  const [header, ...body] = cellTexts(table).map((row) =>
    row.map(escapeInline),
  );
  return [header, header.map(() => "---"), ...body]
    .map((row) => `| ${row.join(" | ")} |`)
    .join("\n");
};

const writeBlock = (block: Block): string => {
  if (block.type === "table") return writeTable(block);
  const text = joinLines(block.lines);
  if (!text) return "";
  if (block.type === "paragraph") return escapeBlock(text);
  if (block.type === "listItem") return writeListItem(text);
  const title = escapeInline(text).replace(/#$/, "\\#");
  return `${"#".repeat(block.level)} ${title}`;
};

export const toMarkdown = (pages: PageLayout[]): string =>
  `${joinBlocks(pages, writeBlock, areListItems)}\n`;
