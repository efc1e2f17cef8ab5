import type { Worksheet, XlsxWorkbook } from "@silurus/ooxml/xlsx";

import type { Point, Size } from "../../image/geometry";
import type { Layer, Link } from "../types";
import { type Area, contentOf, intersect, reachOf, stretchesOf } from "./areas";
import { measureSheet } from "./measureSheet";
import type { AxisSetup, PageSetup } from "./pageSetup";
import {
  paginateSheet,
  POINTS_PER_PIXEL,
  roomOf,
  sizeOf,
  type Span,
  type Strip,
  turn,
  within,
} from "./paginateSheet";

type Sheet = {
  workbook: XlsxWorkbook;
  index: number;
  model: Worksheet;
  setup: PageSetup;
  hasBorder: boolean[];
};

export type SheetPage = { paper: Size; zoom: number; layers: Layer[] };

const EMU_PER_PIXEL = 9525;
/** A print area with more blank rows or columns means "to the end". */
const MOST_BLANK = 1000;
/** In pixels: the borders of the outer cells reach this far past them. */
const BORDER = 1.5;
/** Keeps those borders clear of the headings, which are cut off. */
const GAP = 2 * BORDER;

/** Draws a block of cells at a place, without the headings before `origin`. */
const cellsLayer = (
  { workbook, index, model }: Sheet,
  { rows, columns }: { rows: Span; columns: Span },
  { at, origin, zoom }: { at: Point; origin: Point; zoom: number },
): Layer => {
  const points = zoom * POINTS_PER_PIXEL;
  const [width, height] = [columns.size + GAP, rows.size + GAP];
  const range = {
    row: rows.first,
    rows: rows.last - rows.first + 1,
    col: columns.first,
    cols: columns.last - columns.first + 1,
  };
  const render: Layer["render"] = async (canvas, scale) => {
    const dpr = scale * points;
    const links: Link[] = [];
    await workbook.renderViewport(canvas, index, range, {
      width: origin.x + BORDER + width,
      height: origin.y + BORDER + height,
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
      x: model.rightToLeft ? 0 : (origin.x + BORDER) * points,
      y: (origin.y + BORDER) * points,
    },
    render,
  };
};

/** Each span of a strip, and where on its side of the paper it starts. */
const placeStrip = (
  strip: Strip,
  side: number,
  setup: AxisSetup,
  zoom: number,
  isMirrored = false,
) => {
  const points = zoom * POINTS_PER_PIXEL;
  const spare = roomOf(side, setup) - sizeOf(strip) * points;
  const share = setup.isCentred ? 0.5 : Number(isMirrored);
  const spans = strip.titles ? [strip.titles, strip.body] : [strip.body];
  if (isMirrored) spans.reverse();
  const start = setup.margins[0] + spare * share;
  return spans.map((span, order) => ({
    span,
    at: start + order * spans[0].size * points,
  }));
};

/** A chart sheet has no cells, so it is laid out as one, which its chart fills. */
const chartPage = (sheet: Sheet): SheetPage => {
  const { paper: upright, isLandscape, isUnset, ...setup } = sheet.setup;
  const paper = isLandscape || isUnset ? turn(upright) : upright;
  const [columns, rows] = [
    roomOf(paper.width, setup.columns),
    roomOf(paper.height, setup.rows),
  ].map((room) => ({ first: 1, last: 1, size: room / POINTS_PER_PIXEL }));
  for (const anchor of sheet.model.charts) {
    anchor.toColOff = columns.size * EMU_PER_PIXEL;
    anchor.toRowOff = rows.size * EMU_PER_PIXEL;
  }
  const at = { x: setup.columns.margins[0], y: setup.rows.margins[0] };
  const view = { at, origin: { x: 0, y: 0 }, zoom: 1 };
  return {
    paper,
    zoom: 1,
    layers: [cellsLayer(sheet, { rows, columns }, view)],
  };
};

/** Some programs save a formula without its result. It must not go unseen. */
const showUnsolvedFormulas = ({ rows }: Worksheet) => {
  for (const cell of rows.flatMap(({ cells }) => cells)) {
    if (cell.formula && cell.value.type === "empty") {
      cell.value = { type: "text", text: `=${cell.formula}` };
    }
  }
};

/** The pages that Excel would print of a sheet, less any that are blank. */
export const sheetPages = async (sheet: Sheet): Promise<SheetPage[]> => {
  const { workbook, index, model, setup, hasBorder } = sheet;
  showUnsolvedFormulas(model);
  const content = contentOf(model);
  if (content.length === 0) return [];
  // Excel prints neither the buttons of a filter nor the marks of notes.
  Object.assign(model, { autoFilter: null, commentRefs: [] });
  model.showGridlines = setup.hasGrid;
  if (model.isChartSheet) return [chartPage(sheet)];

  const ruled = stretchesOf(model, (cell) => hasBorder[cell.styleIndex ?? 0]);
  const filled = reachOf(content);
  const bounded = setup.areas.filter(
    ({ bottom, right }) =>
      Math.max(bottom - filled.bottom, right - filled.right) < MOST_BLANK,
  );
  const reach = reachOf([...content, ...ruled, ...bounded]);
  const { origin, textReach, ...all } = await measureSheet(
    workbook,
    index,
    model,
    reach,
  );
  const inked = content.map((area) => ({
    ...area,
    right: Math.max(area.right, textReach.get(area.top) ?? 0),
  }));
  const used = reachOf([reach, ...inked]);

  const pagesOf = ({ top, left, bottom, right }: Area) => {
    const printed = {
      rows: within(all.rows, top, bottom),
      columns: within(all.columns, left, Math.min(right, used.right)),
    };
    const { paper, zoom, parts } = paginateSheet(setup, printed, all);
    return parts
      .filter(({ rows: { body: rows }, columns: { body: columns } }) => {
        const shown = {
          top: rows.first,
          bottom: rows.last,
          left: columns.first,
          right: columns.last,
        };
        return inked.some((area) => intersect(area, shown));
      })
      .map(({ rows, columns }) => {
        const down = placeStrip(rows, paper.height, setup.rows, zoom);
        const across = placeStrip(
          columns,
          paper.width,
          setup.columns,
          zoom,
          model.rightToLeft,
        );
        const layers = down.flatMap(({ span: rows, at: y }) =>
          across.map(({ span: columns, at: x }) =>
            cellsLayer(
              sheet,
              { rows, columns },
              { at: { x, y }, origin, zoom },
            ),
          ),
        );
        return { paper, zoom, layers };
      });
  };
  return (setup.areas.length > 0 ? setup.areas : [used]).flatMap(pagesOf);
};
