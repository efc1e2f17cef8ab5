import Papa from "papaparse";

import { wholeTablesOf } from "../layout/document/joinTables";
import { linesOf } from "../page/contents";
import type { PageLayout } from "../page/layout";
import { cellTexts, lineText } from "./text";

/** Without it Excel opens UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = "\ufeff";

/**
 * What a spreadsheet would calculate: any cell that starts with one of its
 * signs, except a signed amount such as "-1,234.50" or a dash that means nil.
 */
const FORMULA =
  /^(?![-+] ?[$€£¥]? ?[.,]?\d(?:[\d.,]| \d{3})* ?[%$€£¥]?$|-+$)\s*[-+=@]/;

const writeRows = (rows: string[][]) =>
  Papa.unparse(rows, { newline: "\r\n", escapeFormulae: FORMULA });

/**
 * The pages' tables, with an empty row between them. Pages without any table
 * give a row for each line.
 */
export const toCsv = (pages: PageLayout[]): string => {
  const tables = wholeTablesOf(pages).map(({ block }) => cellTexts(block));
  const sheets = tables.length
    ? tables
    : [pages.flatMap(linesOf).map((line) => [lineText(line)])];
  const parts = sheets.map((rows) => `${writeRows(rows)}\r\n`);
  return BYTE_ORDER_MARK + parts.join("\r\n");
};
