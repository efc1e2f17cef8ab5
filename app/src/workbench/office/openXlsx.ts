import type { Quad } from "@right-click/common/page/words";
import { XlsxWorkbook } from "@silurus/ooxml/xlsx";
import parser from "folder:@silurus/ooxml/dist?xlsx_parser_bg.wasm";

import { createPen } from "../image/canvas";
import { type Point, type Rect, scaleSize, type Size } from "../image/geometry";
import { loadOptions } from "./loadOptions";
import {
  type Area,
  contentOf,
  measureSheet,
  spreadChart,
} from "./measureSheet";
import { MARGIN, paginateSheet, type Span } from "./paginateSheet";
import { recordDrawing } from "./recordDrawing";
import type { Drawing, OfficePage, OpenOffice } from "./types";

type Part = { rows: Span; columns: Span };

const options = loadOptions(parser);

const overlaps = (area: Area, { rows, columns }: Part) =>
  area.top <= rows.last &&
  area.bottom >= rows.first &&
  area.left <= columns.last &&
  area.right >= columns.first;

/** Moves the cells onto paper, leaving the row and column headings behind. */
const layOnPaper = (
  drawing: Drawing,
  cells: Rect,
  paper: Size,
  at: Point,
): Drawing => {
  const { x, y, width, height } = cells;
  const pen = createPen(paper);
  pen.drawImage(drawing.canvas, x, y, width, height, at.x, at.y, width, height);
  const isInCells = ([[left, top], , [right, bottom]]: Quad) =>
    right > x && left < x + width && (top + bottom) / 2 > y;
  const shift = (box: Quad) =>
    box.map(([u, v]) => [u - x + at.x, v - y + at.y]) as Quad;
  const lines = drawing.lines.map(({ words }) => ({
    words: words
      .filter(({ box }) => isInCells(box))
      .map(({ text, box }) => ({ text, box: shift(box) })),
  }));
  return { canvas: pen.canvas, lines };
};

const pagesOfSheet = async (workbook: XlsxWorkbook, index: number) => {
  const sheet = await workbook.getWorksheet(index);
  const content = contentOf(sheet);
  if (content.length === 0) return [];
  // Excel prints neither the grid nor the buttons of a filter.
  Object.assign(sheet, { showGridlines: false, autoFilter: null });
  const { origin, ...bands } = sheet.isChartSheet
    ? spreadChart(sheet)
    : await measureSheet(workbook, index, sheet, content);
  const { paper, pointsPerPixel, parts } = paginateSheet(
    bands.rows,
    bands.columns,
  );

  const draw = async ({ rows, columns }: Part, scale: number) => {
    const dpr = scale * pointsPerPixel;
    const range = {
      row: rows.first,
      rows: rows.last - rows.first + 1,
      col: columns.first,
      cols: columns.last - columns.first + 1,
    };
    const view = {
      width: origin.x + columns.size + 1,
      height: origin.y + rows.size + 1,
      dpr,
    };
    const drawing = await recordDrawing((canvas) =>
      workbook.renderViewport(canvas, index, range, view),
    );
    const [x, y] = [Math.ceil(origin.x * dpr), Math.ceil(origin.y * dpr)];
    const cells = {
      x: sheet.rightToLeft ? 0 : x,
      y,
      width: drawing.canvas.width - x,
      height: drawing.canvas.height - y,
    };
    const margin = Math.round(MARGIN * scale);
    return layOnPaper(drawing, cells, scaleSize(paper, scale), {
      x: margin,
      y: margin,
    });
  };

  return parts
    .filter((part) => content.some((area) => overlaps(area, part)))
    .map<OfficePage>((part) => ({
      size: paper,
      draw: (scale) => draw(part, scale),
    }));
};

export const open: OpenOffice = async (file, password) => {
  const workbook = await XlsxWorkbook.load(file, { ...options, password });
  const pages: OfficePage[] = [];
  for (let index = 0; index < workbook.sheetCount; index++) {
    if (workbook.isHidden(index)) continue;
    pages.push(...(await pagesOfSheet(workbook, index)));
  }
  return { pages, close: () => workbook.destroy() };
};
