import { transpose, type Box } from "../level/levelInk";
import { groupBy, highest, lastOf, median, pairsOf, shareOf } from "../lists";
import {
  extentOf,
  lengthOf,
  middleOf,
  overlapOf,
  type Extent,
  type Piece,
} from "../piece";
import { toRows, type Row } from "../rows";
import type { Grid, GridCell } from "./grid";
import { countHeaderLines, isRecord, toHeaderCells } from "./header";
import { mergeCells, type Track } from "./mergedCells";
import {
  drawnShareOf,
  stripOf,
  toBorders,
  toStrips,
  type Border,
  type Rules,
} from "./ruling";
import { columnsUnder, cutAtColumns, findColumns } from "./tableColumns";
import { toTableLine, type TableLine } from "./tableLines";
import { isAmount, isField, isValue } from "./values";
import { findRows } from "./tableRows";

/** The share of a column, or of the table, that rules must cross to part its rows. */
const LEAST_BORDER = { column: 0.9, table: 0.4 };

const toCells = (rows: TableLine[][], firstRow: number): GridCell[] =>
  rows.flatMap((lines, index) => {
    const row = firstRow + index;
    const entries = lines.flatMap((line) => line.entries);
    return [...groupBy(entries, (entry) => entry.column)]
      .sort(([a], [b]) => a - b)
      .map(([column, stack]) => ({
        lines: stack.map((entry) => entry.piece),
        row,
        lastRow: row,
        column,
        lastColumn: highest(stack, (entry) => entry.lastColumn),
      }));
  });

/** Whether the first row looks like headings: words over figures, or bold over plain. */
const startsWithHeader = (cells: GridCell[]) => {
  const [top, rest] = [true, false].map((isTop) =>
    cells
      .filter((cell) => (cell.row === 0) === isTop && cell.column > 0)
      .flatMap((cell) => cell.lines),
  );
  const boldness = (pieces: Piece[]) =>
    shareOf(pieces, ({ spans }) => spans[0].word.isBold);
  return (
    boldness(top) - boldness(rest) > 0.5 ||
    !(top.some(isAmount) || isField(cells[0].lines[0], top[0]))
  );
};

/** The first row, and those that its merged cells reach into or stand over. */
const countHeaderRows = (cells: GridCell[]) => {
  if (!startsWithHeader(cells)) return 0;
  const rows = groupBy(cells, (cell) => cell.row);
  let count = 1;
  for (let row = 0; row < count; row++)
    for (const cell of rows.get(row) ?? []) {
      const isGroup =
        cell.lastColumn > cell.column &&
        !rows
          .get(cell.lastRow + 1)
          ?.some(({ lines, column }) => column > 0 && isAmount(lines[0]));
      count = Math.max(count, cell.lastRow + 1 + Number(isGroup));
    }
  return count < rows.size ? count : 1;
};

/** The grid of rows whose columns are parted by white, with or without rules across. */
export const toOpenGrid = (
  rows: Row[],
  columns: Extent[],
  across: Box[],
): Grid => {
  const lines = rows.map((row, index) =>
    toTableLine(cutAtColumns(rows, index, columns), columns),
  );
  const headerLines = countHeaderLines(lines, columns, across);
  const header = toHeaderCells(lines.slice(0, headerLines), columns, across);
  const headerRows = Math.max(
    0,
    highest(header, (cell) => cell.lastRow + 1),
  );
  const table = extentOf(columns);
  const borders = toBorders(
    across.filter((rule) => overlapOf(rule, table) > 0.6 * lengthOf(table)),
    rows[0].size,
  );
  const bands = toStrips(lines.slice(headerLines), borders).map(
    ([, band]) => band,
  );
  const body = toCells(findRows(bands), headerRows).map((cell) =>
    // A long label runs on under empty columns without heading them.
    cell.column === 0 ? { ...cell, lastColumn: 0 } : cell,
  );
  return {
    cells: [...header, ...body],
    headerRows: headerRows || countHeaderRows(body),
  };
};

/** The columns of figures that white parts between two rules, if there are several. */
const columnsWithin = (rows: Row[]): Extent[] => {
  const parted = rows.filter((row) => row.pieces.length > 1);
  if (parted.length < Math.max(2, rows.length / 2)) return [];
  const columns = findColumns(parted);
  const pieces = parted.flatMap(
    (_, index) => cutAtColumns(parted, index, columns).pieces,
  );
  const isClear =
    shareOf(pieces, (piece) => columnsUnder(piece, columns).length === 1) >
      0.9 &&
    shareOf(parted, (row) => row.pieces.some(isValue)) > 0.5 &&
    (shareOf(pieces, isValue) > 0.8 ||
      pairsOf(columns).every(
        ([a, b]) => b.left - a.right > 0.6 * rows[0].size,
      ));
  return isClear && columns.length > 1 ? columns : [];
};

const findRuledColumns = (
  pieces: Piece[],
  box: Box,
  borders: Border[],
): Track[] => {
  const strips = groupBy(pieces, (piece) => stripOf(borders, middleOf(piece)));
  return [undefined, ...borders].flatMap((border, index) => {
    const strip = {
      left: border?.at ?? box.left,
      right: borders[index]?.at ?? box.right,
    };
    const [first = strip, ...others] = columnsWithin(
      toRows(strips.get(index) ?? []),
    );
    return [{ left: first.left, right: first.right, border }, ...others];
  });
};

const toRowTracks = (rows: TableLine[][], borders: Border[]): Track[] =>
  rows.map((lines, index) => {
    const [{ y, size }] = lines;
    const above = rows[index - 1]?.[0].y ?? y;
    const rules = borders
      .slice(stripOf(borders, above), stripOf(borders, y))
      .flatMap((border) => border.rules);
    return {
      left: y - size / 2,
      right: lastOf(lines).y + size / 2,
      border: rules.length ? { at: rules[0].top, rules } : undefined,
    };
  });

/** The grid of the pieces in a box that rules part both ways. */
export const toRuledGrid = (
  pieces: Piece[],
  box: Box,
  { across, down }: Rules,
): Grid => {
  const size = median(pieces.map((piece) => piece.size));
  const inside = (rules: Box[], { top, bottom }: Box) =>
    toBorders(rules, size).filter(
      ({ at }) => at > top + size / 2 && at < bottom - size / 2,
    );
  const uprights = inside(down.map(transpose), transpose(box));
  const columns = findRuledColumns(pieces, box, uprights);
  const isAllRuled = columns.length === uprights.length + 1;
  const edges = [box.left, ...uprights.map(({ at }) => at), box.right];
  // An underline may touch the side of its cell, but does not cross it.
  const borders = inside(across, box).filter(
    (border) =>
      drawnShareOf(border, box) > LEAST_BORDER.table ||
      pairsOf(edges).some(
        ([left, right]) =>
          drawnShareOf(border, { left, right }) > LEAST_BORDER.column,
      ),
  );
  const bands = toStrips(pieces, borders).map(([, band]) =>
    toRows(band).map((_, index, rows) =>
      toTableLine(
        isAllRuled ? rows[index] : cutAtColumns(rows, index, columns),
        columns,
      ),
    ),
  );
  const [first, ...rest] = bands;
  const isHeaderRuledOff =
    rest.length > 0 &&
    first.filter(isRecord).length < 2 &&
    first.length < 3 + rest.flat().length;
  const rows = isHeaderRuledOff ? [first, ...findRows(rest)] : findRows(bands);
  const cells = mergeCells(
    toCells(rows, 0),
    toRowTracks(rows, borders),
    columns,
  );
  return { cells, headerRows: countHeaderRows(cells) };
};
