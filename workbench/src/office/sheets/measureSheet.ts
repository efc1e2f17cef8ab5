import type {
  Cell,
  ViewportRange,
  Worksheet,
  XlsxTextRunInfo,
} from "@silurus/ooxml/xlsx";

import { createInklessPen, leftOfText } from "../print/pens";
import { type Area, LAST_COLUMN, LAST_ROW } from "./areas";
import { bandAt } from "./bands";
import type { OpenSheet } from "./cellsLayer";

/** How many more rows and columns text and drawings may run on into. */
const SPILL = 200;
/** Larger than any sheet, in pixels, and drawn at almost no resolution. */
const BOUNDLESS = { width: 1e6, height: 1e8, dpr: 1e-5 };

const probe = (row: number, col: number): Cell => ({
  row,
  col,
  value: { type: "text", text: "." },
});

/**
 * The renderer fits rows to their text, and tells sizes only of cells that it
 * draws text in. So the sheet's very last row and column get some, as rulers.
 */
const addRulers = (sheet: Worksheet, rowCount: number, columnCount: number) => {
  const rows = new Map(sheet.rows.map((row) => [row.index, row]));
  const rowAt = (index: number) => {
    const row = rows.get(index) ?? { index, height: null, cells: [] };
    rows.set(index, row);
    return row;
  };
  for (let row = 1; row <= rowCount; row++) {
    rowAt(row).cells.push(probe(row, LAST_COLUMN));
  }
  for (let col = 1; col <= columnCount; col++) {
    rowAt(LAST_ROW).cells.push(probe(LAST_ROW, col));
  }
  sheet.rows = [...rows.values()].sort((a, b) => a.index - b.index);
  delete sheet.colHidden?.[LAST_COLUMN];
  sheet.colWidths[LAST_COLUMN] = sheet.defaultColWidth;
  sheet.rowHeights[LAST_ROW] = 15;
};

/**
 * The rows and columns to somewhat past `reach`, where the renderer puts the
 * first cell, and by row, the last column that text runs on into.
 */
export const measureSheet = async (
  { workbook, index, model: sheet }: OpenSheet,
  reach: Area,
) => {
  const rows = Math.min(reach.bottom + SPILL, LAST_ROW - 1);
  const cols = Math.min(reach.right + SPILL, LAST_COLUMN - 1);
  addRulers(sheet, rows, cols);

  const survey = async (range: ViewportRange, pen = createInklessPen()) => {
    const cells: XlsxTextRunInfo[] = [];
    await workbook.renderViewport(pen.canvas, index, range, {
      ...BOUNDLESS,
      onTextRun: (cell) => cells.push(cell),
    });
    return cells;
  };
  /** How far a stretch reaches, from the edge at which the sheet starts. */
  const endOf = (x: number, width: number) =>
    sheet.rightToLeft ? BOUNDLESS.width - x : x + width;

  const down = await survey({ row: 1, rows, col: LAST_COLUMN, cols: 1 });
  const across = await survey({ row: LAST_ROW, rows: 1, col: 1, cols });
  const columns = across.map(({ col, x, width }) => ({
    index: col,
    size: width,
    start: endOf(x, width) - width,
  }));
  const beyond = columns.find((column) => column.index > reach.right);

  // The renderer clips each cell's text to the room that its neighbours leave.
  const textEnds = new Map<number, number>();
  const pen = createInklessPen();
  let room = { top: 0, end: 0 };
  pen.rect = (x, top, width) => (room = { top, end: endOf(x, width) });
  pen.fillText = (text, x) => {
    const { width } = pen.measureText(text);
    const end = endOf(leftOfText(pen, x, width), width);
    const isFree = beyond && room.end > beyond.start + 1;
    const shown = isFree ? end : Math.min(end, room.end - 1);
    textEnds.set(room.top, Math.max(shown, textEnds.get(room.top) ?? 0));
  };
  await survey({ row: 1, rows, col: 1, cols: beyond?.index ?? cols }, pen);

  return {
    origin: { x: columns[0]?.start ?? 0, y: down[0]?.y ?? 0 },
    rows: down.map(({ row, y, height }) => ({
      index: row,
      start: y,
      size: height,
    })),
    columns,
    textReach: new Map(
      down.map(({ row, y }) => [row, bandAt(columns, textEnds.get(y) ?? 0)]),
    ),
  };
};
