import type { Table } from "../page/layout";
import type { DecimalMark } from "./amounts";
import { type TypedCell, typedCells } from "./cells";

const ACTS_AS_SYNTAX = /^(?!-+$)[-+=@'"]|^(?:true|false)$/i;
/** Digits among signs, month names and the like, which become a date, a time or a number. */
const LOOKS_NUMERIC =
  /^(?=.*\d)(?:[^\p{L}]|[et]|[ap]\.?m|(?:jan|ene|feb|mar|a[pb]r|ma[iy]|ju[nl]|aug|ago|sep|o[ck]t|nov|d[ei][cz])\p{L}*(?!\p{L}))+$/iu;
/** A formula's strings hold at most 255 characters each. */
const STRING_PIECE = /.{1,120}/gu;

/** Every spreadsheet takes `="007"` for the text 007. */
const asText = (text: string) => {
  if (!ACTS_AS_SYNTAX.test(text) && !LOOKS_NUMERIC.test(text)) return text;
  const pieces = text.match(STRING_PIECE) ?? [];
  return `=${pieces.map((piece) => `"${piece.replaceAll('"', '""')}"`).join("&")}`;
};

const currencyOf = (cell: TypedCell | null) =>
  cell?.amount && (cell.amount.before + cell.amount.after).replace(/[ %]/g, "");

/**
 * For the clipboard: a spreadsheet pastes this as cells. Amounts become bare
 * numbers with the reader's decimal mark, unless their column mixes currencies.
 */
export const toTabSeparated = (
  table: Table,
  marks: { page?: DecimalMark; reader: string },
) => {
  const rows = typedCells(table, marks.page);
  const mixesCurrencies = rows[0].map(
    (_, column) =>
      new Set(rows.map((row) => currencyOf(row[column])).filter(Boolean)).size >
      1,
  );
  const write = (cell: TypedCell | null, column: number) => {
    if (!cell?.amount || mixesCurrencies[column])
      return asText(cell?.text.replace(/\s+/g, " ") ?? "");
    const { digits, after } = cell.amount;
    return digits.replace(".", marks.reader) + (after.endsWith("%") ? "%" : "");
  };
  return rows.map((row) => row.map(write).join("\t")).join("\n");
};
