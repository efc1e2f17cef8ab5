import { parseAreas } from "../src/office/sheets/areas";
import { coveredArea } from "../src/office/sheets/drawings";
import { parseSections } from "../src/office/sheets/headerFooter";
import { readPageSetup } from "../src/office/sheets/pageSetup";
import { paginateSheet } from "../src/office/sheets/paginateSheet";
import { parseXml } from "../src/office/sheets/xml";

const bands = (count, size) =>
  Array.from({ length: count }, (_, at) => ({
    index: at + 1,
    start: at * size,
    size,
  }));

const paginate = (rows, columns, xml = "", names = {}) => {
  const all = { rows, columns };
  return paginateSheet(readPageSetup(parseXml(xml), names), all, all);
};

const lasts = ({ parts }) =>
  parts.map(({ rows, columns }) => `${rows.body.last}:${columns.body.last}`);

const FITTED = `<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>`;

test("a narrow sheet is cut between rows, at its own size", () => {
  const pages = paginate(bands(100, 20), bands(3, 64));
  expect(pages.paper.width).toBeCloseTo(595.3, 1);
  expect(pages.zoom).toBe(1);
  expect(lasts(pages)).toEqual(["48:3", "96:3", "100:3"]);
});

test("a wide sheet with no setup turns and shrinks, and splits only past half size", () => {
  const fitted = paginate(bands(1, 20), bands(25, 64));
  expect(fitted.paper.width).toBeGreaterThan(fitted.paper.height);
  expect(lasts(fitted)).toEqual(["1:25"]);
  expect(lasts(paginate(bands(1, 20), bands(40, 64)))).toEqual([
    "1:30",
    "1:40",
  ]);
});

test("a chosen orientation, scale and page order are kept", () => {
  const setup = `<pageSetup orientation="portrait" scale="200" pageOrder="overThenDown"/>`;
  const pages = paginate(bands(30, 20), bands(8, 64), setup);
  expect(lasts(pages)).toEqual(["24:5", "24:8", "30:5", "30:8"]);
});

test.each([
  ["", ["200:30"]],
  [`fitToHeight="0"`, ["143:30", "200:30"]],
])("a sheet fits its pages: %s", (height, expected) => {
  const setup = `${FITTED}<pageSetup ${height}/>`;
  expect(lasts(paginate(bands(200, 20), bands(30, 64), setup))).toEqual(
    expected,
  );
});

test("titles take room on the later pages", () => {
  const pages = paginate(bands(100, 20), bands(1, 64), "", {
    printTitles: "Q1!$1:$2",
  });
  expect(lasts(pages)).toEqual(["48:1", "94:1", "100:1"]);
  expect(pages.parts.map(({ rows }) => rows.titles?.last)).toEqual([
    undefined,
    2,
    2,
  ]);
});

test("a cell that is larger than the page shrinks the sheet", () => {
  const setup = `<pageSetup orientation="portrait"/>`;
  expect(paginate(bands(1, 20), bands(1, 1300), setup).zoom).toBeCloseTo(0.5);
});

test("a drawing of a given size covers the cells under it", () => {
  const cell = { fromRow: 1, fromCol: 1, toRow: 1, toCol: 1 };
  const offsets = { fromRowOff: 0, fromColOff: 0, toRowOff: 0, toColOff: 0 };
  const size = { anchorExtCx: 200 * 9525, anchorExtCy: 50 * 9525 };
  const all = { rows: bands(9, 20), columns: bands(9, 64) };
  expect(coveredArea({ ...cell, ...offsets, ...size }, all)).toEqual({
    top: 2,
    left: 2,
    bottom: 4,
    right: 5,
  });
});

test("ranges are read whatever the sheet is called", () => {
  expect(parseAreas("'Hi! a, b'!$B$2:$AA$9,'Hi! a, b'!$C$4")).toEqual([
    { top: 2, left: 2, bottom: 9, right: 27 },
    { top: 4, left: 3, bottom: 4, right: 3 },
  ]);
  expect(parseAreas("One!#REF!")).toEqual([]);
});

test("a header's codes become its text and style", () => {
  const sections = parseSections(
    `&L&"Arial,Bold"&14&KFF0000R && D&R&F, &P/&N`,
    { P: 2, N: 5, A: "One", F: "a.xlsx" },
  );
  expect(Object.fromEntries(sections)).toEqual({
    left: { text: "R & D", size: 14, styles: new Set(["bold"]) },
    right: { text: "a.xlsx, 2/5", size: 11, styles: new Set() },
  });
});
