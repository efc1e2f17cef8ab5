import { highest } from "../layout/lists";
import type { PageLayout, Table } from "../page/layout";
import { toFlow, type FlowItem } from "./flow";
import { cellTexts } from "./text";

/** Signs that would act as markup where they stand; "snake_case" is safe. */
const INLINE_MARKUP =
  /[\\`*[\]|~]|<(?!\s)|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])|\$(?=(?:.*\S)?\$)/gi;
const NUMBERED = /^(\d{1,9})([.)])(?=\s|$)/;
const BLOCK_MARKUP = /^(?:[#>]|[-+](?=[-\s]|$))/;

const escapeInline = (text: string) =>
  text.replace(/\s{2,}|[^\S ]/g, " ").replace(INLINE_MARKUP, "\\$&");

const escapeBlock = (text: string) =>
  escapeInline(text).replace(BLOCK_MARKUP, "\\$&").replace(NUMBERED, "$1\\$2");

/** Markdown counts only in figures, so "(b)" stays in the text of a bullet. */
const writeListItem = (text: string, depth: number, ordinal = "") =>
  "    ".repeat(depth) +
  (NUMBERED.test(ordinal)
    ? `${ordinal} ${escapeBlock(text)}`
    : `- ${escapeBlock(`${ordinal} ${text}`.trim())}`);

const writeCode = (text: string) => {
  const ticks = highest(text.match(/`+/g) ?? [], (run) => run.length);
  const fence = "`".repeat(Math.max(3, ticks + 1));
  return `${fence}\n${text}\n${fence}`;
};

const writeTable = (table: Table) => {
  const [header, ...body] = cellTexts(table).map((row) =>
    row.map(escapeInline),
  );
  return [header, header.map(() => "---"), ...body]
    .map((row) => `| ${row.join(" | ")} |`)
    .join("\n");
};

const writeItem = (item: Exclude<FlowItem, { type: "picture" }>): string => {
  if (item.type === "table") return writeTable(item.table);
  if (item.type === "paragraph") return escapeBlock(item.text);
  if (item.type === "code") return writeCode(item.text);
  if (item.type === "listItem")
    return writeListItem(item.text, item.depth, item.ordinal);
  const title = escapeInline(item.text).replace(/#$/, "\\#");
  return `${"#".repeat(item.rank)} ${title}`;
};

export const toMarkdown = (pages: PageLayout[]): string =>
  toFlow(pages)
    .filter((item) => item.type !== "picture")
    .map((item, index, items) => {
      const next = items.at(index + 1);
      const isInList = item.type === "listItem" && next?.type === "listItem";
      return writeItem(item) + (isInList || !next ? "\n" : "\n\n");
    })
    .join("");
