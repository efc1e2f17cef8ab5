import { initSync, Model } from "@ironcalc/wasm";
import wasm from "@ironcalc/wasm/wasm_bg.wasm";
import type { Cell, CellValue, Worksheet } from "@silurus/ooxml/xlsx";
import attempt from "lodash/attempt";
import memoize from "lodash/memoize";

initSync({ module: wasm });

/** As Excel's TYPE() numbers them. */
const [NUMBER, LOGICAL, ERROR] = [1, 4, 16];
/** What comes of a formula that the library does not know, though Excel may. */
const UNKNOWN = [
  "#NAME?",
  "#ERROR!",
  "#N/IMPL!",
  "#N/IMPL",
  "#CIRC!",
  "#REF!",
  "#SPILL!",
];
/** The library gives a result only as formatted text. */
const ALL_DIGITS = "0.00000000000000E+00";
/** The library lacks HYPERLINK, of which a page shows only the text. */
const LINK_TEXT = "LAMBDA(link,[label],IF(ISOMITTED(label),link,label))";
const QUOTED = /"[^"]*"|'[^']*'/g;

const newBook = () =>
  new Model("", "en", Intl.DateTimeFormat().resolvedOptions().timeZone, "en");

const formulaOf = ({ formula = "" }: Cell) =>
  `=${formula.replace(/\bHYPERLINK(?=\()/gi, LINK_TEXT)}`;

const valueOf = ({ value }: Cell) => {
  if (value.type === "number") return String(value.number);
  if (value.type === "bool") return String(value.bool);
  if (value.type === "error") return value.error;
  return value.type === "text" ? `'${value.text}` : "";
};

const resultOf = (
  book: Model,
  sheet: number,
  { row, col }: Cell,
): CellValue => {
  const area = { sheet, row, column: col, width: 1, height: 1 };
  book.updateRangeStyle(area, "num_fmt", ALL_DIGITS);
  const text = book.getFormattedCellValue(sheet, row, col);
  const type = book.getCellType(sheet, row, col);
  if (type === NUMBER) return { type: "number", number: Number(text) };
  if (type === LOGICAL) return { type: "bool", bool: text === "TRUE" };
  return type === ERROR
    ? { type: "error", error: text }
    : { type: "text", text };
};

const isKnownFunction = memoize((name: string) => {
  const book = newBook();
  book.setUserInput(0, 1, 1, `=${name}()`);
  const result = book.getFormattedCellValue(0, 1, 1);
  book.free();
  return result !== "#NAME?";
});

/** IFERROR would hide a function that the library lacks, so each is tried alone. */
const hasFailed = (cell: Cell) => {
  const { value } = cell;
  const calls = formulaOf(cell)
    .replace(QUOTED, "")
    .match(/[\w.]+(?=\()/g);
  return (
    (value.type === "error" && UNKNOWN.includes(value.error)) ||
    !(calls ?? []).every(isKnownFunction)
  );
};

/** Gives the unsolved cells their results. Returns the first formula that it cannot work out, if any. */
export const calculate = (sheets: Worksheet[], unsolved: Set<Cell>) => {
  const book = newBook();
  const cells = sheets.flatMap(({ rows }, sheet) =>
    rows.flatMap((row) => row.cells.map((cell) => ({ sheet, cell }))),
  );
  book.pauseEvaluation();
  for (const [sheet, { name }] of sheets.entries()) {
    if (sheet > 0) book.newSheet();
    book.renameSheet(sheet, name);
  }
  for (const [sheet, { definedNames = [] }] of sheets.entries()) {
    // A name that it refuses matters only if a formula uses it, which then fails.
    for (const { name, formula } of definedNames)
      attempt(() => book.newDefinedName(name, sheet, formula));
  }
  for (const { sheet, cell } of cells) {
    const input = unsolved.has(cell) ? formulaOf(cell) : valueOf(cell);
    book.setUserInput(sheet, cell.row, cell.col, input);
  }
  book.evaluate();
  for (const { sheet, cell } of cells)
    if (unsolved.has(cell)) cell.value = resultOf(book, sheet, cell);
  book.free();
  return [...unsolved].find(hasFailed)?.formula;
};
