import max from "lodash/max";
import unzip from "lodash/unzip";

/** Cells wrap to fit the screen, but never within a word nor below this many letters. */
const LEAST_WRAP = 9;

const isAmount = (text: string) => /^\P{L}*\d\P{L}*$/u.test(text);

const longest = (texts: string[]) =>
  max(texts.map(({ length }) => length)) ?? 0;

/** A long label runs on over the empty cells after it, as in a spreadsheet. */
const placeCells = (row: string[]) => {
  const cells: { column: number; span: number; text: string }[] = [];
  row.forEach((text, column) => {
    const last = cells.at(-1);
    const isCovered =
      last && !text && last.text.length > LEAST_WRAP && !isAmount(last.text);
    if (isCovered) last.span++;
    else cells.push({ column, span: 1, text });
  });
  return cells;
};

/** How a table is shown: each row's cells, and each column's width in letters. */
export const shapeTable = (texts: string[][]) => {
  const rows = texts.map(placeCells);
  const unspanned = rows.flat().filter(({ span, text }) => span === 1 && text);
  const columns = unzip(texts).map((all, at) => {
    const own = unspanned.filter(({ column }) => column === at);
    const filled = own.length ? own.map(({ text }) => text) : all;
    const letters = Math.max(
      longest(filled.flatMap((text) => text.split(" "))),
      Math.min(longest(filled), LEAST_WRAP),
    );
    return {
      letters,
      /** Its share of the room that is left over. */
      growth: longest(filled) - letters + 1,
      holdsAmounts: filled.filter(isAmount).length * 2 > filled.length,
    };
  });
  return { rows, columns };
};
