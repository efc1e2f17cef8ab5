import writeExcelFile, { type Cell } from "write-excel-file/universal";

import type { Block, PageLayout } from "../page/layout";
import type { Amount } from "./amounts";
import { decimalMarkOn, type TypedCell, typedCells } from "./cells";
import { toFlow } from "./flow";
import { blockText } from "./text";

type Sheet = { name: string; blocks: Block[]; pages: PageLayout[] };

const MAX_NAME_LENGTH = 31;
/** In letters. Longer text wraps. */
const COLUMN_WIDTH = { least: 8, most: 60 };
const FONT = { fontFamily: "Calibri", fontSize: 11 };
const AS_TEXT = { type: String, format: "@" };

/** Excel refuses some signs in a sheet's name, and two names that differ only in case. */
const createNamer = () => {
  const taken = new Set(["history"]);
  const freeName = (wanted: string, count = 1): string => {
    const ending = count > 1 ? ` (${count})` : "";
    const name =
      wanted
        .slice(0, MAX_NAME_LENGTH - ending.length)
        .replace(/[[\]/\\:*?]|^'|'$|\p{Surrogate}/gu, "_") + ending;
    if (taken.has(name.toLowerCase())) return freeName(wanted, count + 1);
    taken.add(name.toLowerCase());
    return name;
  };
  return freeName;
};

const quoted = (unit: string) => unit && `"${unit}"`;

/** The number, shown with the decimals, unit and brackets that the page gave it. */
const toNumberCell = (amount: Amount) => {
  const { digits, isGrouped, isBracketed, before, after } = amount;
  const isShare = after.endsWith("%");
  const decimals = /\.\d+/.exec(digits)?.[0].replace(/\d/g, "0") ?? "";
  const format = `${quoted(before)}${isGrouped ? "#,##0" : "0"}${decimals}${isShare ? "%" : quoted(after)}`;
  return {
    type: Number,
    value: Number(isShare ? `${digits}e-2` : digits),
    format: isBracketed ? `${format};(${format})` : format,
  };
};

const toCell = (cell: TypedCell | null): Cell => {
  if (!cell) return null;
  const { text, amount, isHeader, rowSpan, colSpan } = cell;
  return {
    ...(amount ? toNumberCell(amount) : { ...AS_TEXT, value: text }),
    ...(isHeader && { fontWeight: "bold" }),
    wrap: text.length > COLUMN_WIDTH.most,
    alignVertical: "top",
    rowSpan,
    columnSpan: colSpan,
  };
};

const columnsFor = (rows: (TypedCell | null)[][]) => {
  const widths: number[] = [];
  for (const row of rows)
    for (const [column, cell] of row.entries()) {
      const length = cell?.colSpan === 1 ? cell.text.length + 3 : 0;
      widths[column] = Math.max(widths[column] ?? COLUMN_WIDTH.least, length);
    }
  return widths.map((width) => ({ width: Math.min(width, COLUMN_WIDTH.most) }));
};

/**
 * One file gives a sheet for each table, or one of its text if it has none.
 * Several give a sheet each, with all of their text and tables.
 */
const planSheets = (files: { name?: string; pages: PageLayout[] }[]): Sheet[] =>
  files.flatMap(({ name = "Text", pages }) => {
    const tables = toFlow(pages).flatMap((item) =>
      item.type === "table" ? item.table : [],
    );
    if (files.length > 1 || tables.length === 0)
      return { name, pages, blocks: pages.flatMap((page) => page.blocks) };
    return tables.map((table, at) => ({
      name: `Table ${at + 1}`,
      pages,
      blocks: [table],
    }));
  });

export const toXlsx = async (
  files: { name?: string; pages: PageLayout[] }[],
) => {
  const freeName = createNamer();
  const marks = new Map(
    files.map(({ pages }) => [pages, decimalMarkOn(pages)]),
  );
  const sheets = planSheets(files).map(({ name, blocks, pages }) => {
    const rows = blocks.flatMap((block) =>
      block.type === "table"
        ? typedCells(block, marks.get(pages))
        : [
            [
              {
                text: blockText(block),
                isHeader: false,
                rowSpan: 1,
                colSpan: 1,
              },
            ],
          ],
    );
    const [first] = blocks;
    return {
      sheet: freeName(name),
      data: rows.map((row) => row.map(toCell)),
      columns: columnsFor(rows),
      stickyRowsCount:
        blocks.length === 1 && first.type === "table" ? first.headerRows : 0,
    };
  });
  const workbook = await writeExcelFile(sheets, FONT).toBlob();
  return new Uint8Array(await workbook.arrayBuffer());
};
