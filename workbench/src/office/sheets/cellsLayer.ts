import type { Worksheet, XlsxWorkbook } from "@silurus/ooxml/xlsx";

import { penOf } from "../../image/canvas";
import type { Point } from "../../image/geometry";
import type { Layer, Link } from "../types";
import { POINTS_PER_PIXEL } from "./bands";
import type { Span } from "./paginateSheet";
import { wrapTurnedTexts } from "./turnedText";

export type OpenSheet = {
  workbook: XlsxWorkbook;
  index: number;
  model: Worksheet;
  turnedTexts: Set<string>;
};

/** In pixels: the borders of the outer cells reach this far past them. */
const BORDER = 1.5;
/** Keeps those borders clear of the headings, which are cut off. */
const GAP = 10;

/** Draws a block of cells at a place, without the headings before `origin`. */
export const cellsLayer = (
  { workbook, index, model, turnedTexts }: OpenSheet,
  { rows, columns }: { rows: Span; columns: Span },
  { at, origin, zoom }: { at: Point; origin: Point; zoom: number },
): Layer => {
  const points = zoom * POINTS_PER_PIXEL;
  const [width, height] = [columns, rows].map(({ size }) => size + 2 * BORDER);
  const cut = { x: origin.x + GAP - BORDER, y: origin.y + GAP - BORDER };
  const range = {
    row: rows.first,
    rows: rows.last - rows.first + 1,
    col: columns.first,
    cols: columns.last - columns.first + 1,
  };
  const render: Layer["render"] = async (canvas, scale) => {
    const dpr = scale * points;
    const links: Link[] = [];
    if (turnedTexts.size > 0) wrapTurnedTexts(penOf(canvas), turnedTexts);
    await workbook.renderViewport(canvas, index, range, {
      width: cut.x + width,
      height: cut.y + height,
      scrollOffsetX: -GAP,
      scrollOffsetY: -GAP,
      dpr,
      onTextRun: (cell) => {
        const target = model.hyperlinks?.find(
          ({ row, col }) => row === cell.row && col === cell.col,
        )?.url;
        const [x, y] = [cell.x * dpr, cell.y * dpr];
        const size = { width: cell.width * dpr, height: cell.height * dpr };
        if (target) links.push({ rect: { x, y, ...size }, target });
      },
    });
    return links;
  };
  return {
    place: {
      x: at.x - BORDER * points,
      y: at.y - BORDER * points,
      width: width * points,
      height: height * points,
    },
    inset: {
      x: model.rightToLeft ? 0 : cut.x * points,
      y: cut.y * points,
    },
    render,
  };
};
