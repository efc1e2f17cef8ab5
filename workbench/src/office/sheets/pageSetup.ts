import type { Size } from "../../image/geometry";
import { type Area, LAST_COLUMN, LAST_ROW, parseAreas } from "./areas";
import { all, first, isOn, type XmlElement } from "./xml";

const [INCH, MM] = [72, 72 / 25.4];

const paperOf = (width: number, height: number, unit: number): Size => ({
  width: width * unit,
  height: height * unit,
});

const A4 = paperOf(210, 297, MM);

/** By their numbers in ECMA-376, part 1, 18.3.1.63. The rest are envelopes. */
const PAPERS: Partial<Record<string, Size>> = {
  1: paperOf(8.5, 11, INCH),
  3: paperOf(11, 17, INCH),
  4: paperOf(11, 17, INCH),
  5: paperOf(8.5, 14, INCH),
  6: paperOf(5.5, 8.5, INCH),
  7: paperOf(7.25, 10.5, INCH),
  8: paperOf(297, 420, MM),
  9: A4,
  11: paperOf(148, 210, MM),
  12: paperOf(257, 364, MM),
  13: paperOf(182, 257, MM),
  14: paperOf(8.5, 13, INCH),
  66: paperOf(420, 594, MM),
  70: paperOf(105, 148, MM),
};

/** What a sheet asks of its rows, or of its columns. Lengths are in points. */
export type AxisSetup = {
  margins: [start: number, end: number];
  isCentred: boolean;
  /** The most pages that they may take. */
  fit: number;
  /** Those after which a page ends. */
  breaks: number[];
  /** Those that every page repeats. */
  titles?: { first: number; last: number };
};

export type PageSetup = ReturnType<typeof readPageSetup>;

/** What other parts of the file hold for a sheet. */
type Related = {
  printArea?: string;
  printTitles?: string;
  /** Those of headers and footers. An id such as "LH" or "CFFIRST" gives the place. */
  pictures?: (Size & { id: string; file: Blob })[];
};

const isWholeRows = ({ right }: Area) => right === LAST_COLUMN;
const isWholeColumns = ({ bottom }: Area) => bottom === LAST_ROW;

/** How a sheet is to be printed, with Excel's defaults for what it leaves out. */
export const readPageSetup = (sheet: XmlElement, related: Related) => {
  const setup = first(sheet, "pageSetup").$;
  const options = first(sheet, "printOptions").$;
  const isFitted = isOn(first(sheet, "sheetPr", "pageSetUpPr").$.fitToPage);
  const margin = (side: string, inches: number) =>
    Number(first(sheet, "pageMargins").$[side] ?? inches) * INCH;
  const fit = (pages = "1") => (isFitted && Number(pages)) || Infinity;
  const breaksIn = (list: string) =>
    all(first(sheet, list), "brk").map(({ $ }) => Number($.id));
  const titles = parseAreas(related.printTitles);
  const titleRows = titles.find(isWholeRows);
  const titleColumns = titles.find(isWholeColumns);

  const rows: AxisSetup = {
    margins: [margin("top", 0.75), margin("bottom", 0.75)],
    isCentred: isOn(options.verticalCentered),
    fit: fit(setup.fitToHeight),
    breaks: breaksIn("rowBreaks"),
    titles: titleRows && { first: titleRows.top, last: titleRows.bottom },
  };
  const columns: AxisSetup = {
    margins: [margin("left", 0.7), margin("right", 0.7)],
    isCentred: isOn(options.horizontalCentered),
    fit: fit(setup.fitToWidth),
    breaks: breaksIn("colBreaks"),
    titles: titleColumns && {
      first: titleColumns.left,
      last: titleColumns.right,
    },
  };
  return {
    rows,
    columns,
    /** Nobody chose how the sheet lies on paper, so we may. */
    isUnset: !isFitted && !setup.orientation && !setup.scale,
    paper: PAPERS[setup.paperSize ?? ""] ?? A4,
    isLandscape: setup.orientation === "landscape",
    zoom: (!isFitted && Number(setup.scale) / 100) || 1,
    isAcrossFirst: setup.pageOrder === "overThenDown",
    hasGrid: isOn(options.gridLines),
    areas: parseAreas(related.printArea),
    headerMargin: margin("header", 0.3),
    footerMargin: margin("footer", 0.3),
    headerFooter: first(sheet, "headerFooter"),
    pictures: related.pictures ?? [],
  };
};
