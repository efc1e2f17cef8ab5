import type {
  Cell,
  Worksheet,
  XlsxTextRunInfo,
  XlsxWorkbook,
} from "@silurus/ooxml/xlsx";

import type { Point } from "../image/geometry";
import type { Band } from "./paginateSheet";
import { recordDrawing } from "./recordDrawing";

/** A cell range, from 1, both ends included. */
export type Area = { top: number; left: number; bottom: number; right: number };

const [LAST_ROW, LAST_COLUMN] = [1_048_576, 16_384];
/** How many empty columns the text of the last cells may run on into. */
const SPILL_COLUMNS = 12;
/** Larger than any sheet, in pixels, and drawn at almost no resolution. */
const BOUNDLESS = { width: 1e6, height: 1e8, dpr: 1e-5 };

const CHART_SIZE = { width: 1020, height: 690 };
const EMU_PER_PIXEL = 9525;

/** The cells and drawings that a sheet holds. Formatting alone is not content. */
export const contentOf = (sheet: Worksheet): Area[] => {
  const cells = sheet.rows
    .flatMap((row) => row.cells)
    .filter(({ value }) => value.type !== "empty")
    .map(({ row, col }) => ({ top: row, bottom: row, left: col, right: col }));
  const drawings = [
    ...sheet.images,
    ...sheet.charts,
    ...(sheet.shapeGroups ?? []),
  ].map((anchor) => ({
    top: anchor.fromRow + 1,
    left: anchor.fromCol + 1,
    bottom: Math.max(anchor.fromRow, anchor.toRow) + 1,
    right: Math.max(anchor.fromCol, anchor.toCol) + 1,
  }));
  return [...cells, ...drawings, ...sheet.mergeCells];
};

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

/** The rows and columns to print, and where the renderer puts the first cell. */
export const measureSheet = async (
  workbook: XlsxWorkbook,
  index: number,
  sheet: Worksheet,
  content: Area[],
) => {
  const rows = content.reduce((last, area) => Math.max(last, area.bottom), 1);
  const usedColumns = content.reduce(
    (last, area) => Math.max(last, area.right),
    1,
  );
  const cols = usedColumns + SPILL_COLUMNS;
  addRulers(sheet, rows, cols);

  const survey = async (
    range: Parameters<typeof workbook.renderViewport>[2],
  ) => {
    const cells: XlsxTextRunInfo[] = [];
    const onTextRun = (cell: XlsxTextRunInfo) => cells.push(cell);
    const { lines } = await recordDrawing((canvas) =>
      workbook.renderViewport(canvas, index, range, {
        ...BOUNDLESS,
        onTextRun,
      }),
    );
    return { cells, lines };
  };
  const down = await survey({ row: 1, rows, col: LAST_COLUMN, cols: 1 });
  const across = await survey({ row: LAST_ROW, rows: 1, col: 1, cols });
  const whole = await survey({ row: 1, rows, col: 1, cols });
  // A right-to-left sheet starts at the right edge.
  const fromStart = (x: number) =>
    sheet.rightToLeft ? BOUNDLESS.width - x : x;
  const startOf = ({ x, width }: XlsxTextRunInfo) =>
    Math.min(fromStart(x), fromStart(x + width));
  const origin: Point = { x: startOf(across.cells[0]), y: down.cells[0].y };
  const textEnd = whole.lines
    .flatMap(({ words }) => words.flatMap(({ box }) => box.slice(2)))
    .map((corner) => corner.map((at) => at / BOUNDLESS.dpr))
    .reduce(
      (end, [x, y]) => (y > origin.y ? Math.max(end, fromStart(x)) : end),
      0,
    );

  return {
    origin,
    rows: down.cells.map<Band>(({ row, height }) => ({
      index: row,
      size: height,
    })),
    columns: across.cells
      .filter((cell) => cell.col <= usedColumns || startOf(cell) < textEnd)
      .map<Band>(({ col, width }) => ({ index: col, size: width })),
  };
};

/** A chart sheet has no cells, so it is laid out as one, which its chart fills. */
export const spreadChart = ({ charts }: Worksheet) => {
  const { width, height } = CHART_SIZE;
  for (const anchor of charts) {
    anchor.toColOff = width * EMU_PER_PIXEL;
    anchor.toRowOff = height * EMU_PER_PIXEL;
  }
  return {
    origin: { x: 0, y: 0 },
    rows: [{ index: 1, size: height }],
    columns: [{ index: 1, size: width }],
  };
};
