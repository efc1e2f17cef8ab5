import type { Size } from "../../image/geometry";
import type { Layer } from "../types";
import {
  type Area,
  filledAreasOf,
  intersect,
  reachOf,
  stretchesOf,
} from "./areas";
import { POINTS_PER_PIXEL, within } from "./bands";
import { cellsLayer, type OpenSheet } from "./cellsLayer";
import {
  anchoredArea,
  coveredArea,
  drawingsOf,
  EMU_PER_PIXEL,
} from "./drawings";
import { measureSheet } from "./measureSheet";
import type { AxisSetup, PageSetup } from "./pageSetup";
import {
  paginateSheet,
  roomOf,
  sizeOf,
  type Strip,
  turn,
} from "./paginateSheet";

type Sheet = OpenSheet & { setup: PageSetup; hasBorder: boolean[] };

export type SheetPage = { paper: Size; zoom: number; layers: Layer[] };

/** A print area with more blank rows or columns means "to the end". */
const MOST_BLANK = 1000;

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

/** The sheet's rows and columns, the areas with ink, and all that is in use. */
const survey = async (
  { hasBorder, setup, ...sheet }: Sheet,
  content: Area[],
) => {
  const { model } = sheet;
  const filled = reachOf(content);
  const reach = reachOf([
    filled,
    ...stretchesOf(model, (cell) => hasBorder[cell.styleIndex ?? 0]),
    ...setup.areas.filter(
      ({ bottom, right }) =>
        Math.max(bottom - filled.bottom, right - filled.right) < MOST_BLANK,
    ),
  ]);
  const { origin, textReach, ...bands } = await measureSheet(sheet, reach);
  const inked = [
    ...drawingsOf(model).map((anchor) => coveredArea(anchor, bands)),
    ...content.map((area) => ({
      ...area,
      right: Math.max(area.right, textReach.get(area.top) ?? 0),
    })),
  ];
  return { origin, bands, inked, used: reachOf([reach, ...inked]) };
};

const areaOf = ({
  rows,
  columns,
}: Record<"rows" | "columns", Strip>): Area => ({
  top: rows.body.first,
  bottom: rows.body.last,
  left: columns.body.first,
  right: columns.body.last,
});

/** The pages that Excel would print of a sheet, less any that are blank. */
export const sheetPages = async (sheet: Sheet): Promise<SheetPage[]> => {
  const { model, setup } = sheet;
  const content = [
    ...filledAreasOf(model),
    ...drawingsOf(model).map(anchoredArea),
  ];
  if (content.length === 0) return [];
  // Excel prints neither the buttons of a filter nor the marks of notes.
  Object.assign(model, { autoFilter: null, commentRefs: [] });
  model.showGridlines = setup.hasGrid;
  if (model.isChartSheet) return [chartPage(sheet)];
  const { origin, bands, inked, used } = await survey(sheet, content);

  const pagesOf = ({ top, left, bottom, right }: Area) => {
    const printed = {
      rows: within(bands.rows, top, Math.min(bottom, used.bottom)),
      columns: within(bands.columns, left, Math.min(right, used.right)),
    };
    const { paper, zoom, parts } = paginateSheet(setup, printed, bands);
    return parts
      .filter((part) => inked.some((area) => intersect(area, areaOf(part))))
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
