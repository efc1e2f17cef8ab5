import { joinIntoLines } from "@/workbench/office/joinIntoLines";
import { paginateSheet } from "@/workbench/office/paginateSheet";

const bands = (count, size) =>
  Array.from({ length: count }, (_, at) => ({ index: at + 1, size }));

const piece = (text, left, right, top = 0) => ({
  text,
  box: [
    [left, top],
    [right, top],
    [right, top + 10],
    [left, top + 10],
  ],
});

test("pieces join into words, and words into lines", () => {
  const lines = joinIntoLines([
    piece("Un", 0, 10),
    piece("broken", 10.5, 40),
    piece(" ", 40, 40.5),
    piece("tight", 40.5, 60),
    piece("gap", 63, 80),
    piece("column", 200, 240),
    piece("below", 0, 30, 12),
  ]);
  expect(lines.map(({ words }) => words.map(({ text }) => text))).toEqual([
    ["Unbroken", "tight", "gap"],
    ["column"],
    ["below"],
  ]);
});

test("a narrow sheet is cut between rows, at its own size", () => {
  const { paper, pointsPerPixel, parts } = paginateSheet(
    bands(120, 20),
    bands(3, 64),
  );
  expect(paper.width).toBeLessThan(paper.height);
  expect(pointsPerPixel).toBe(0.75);
  expect(parts.map(({ rows }) => [rows.first, rows.last])).toEqual([
    [1, 51],
    [52, 102],
    [103, 120],
  ]);
});

test("a wide sheet turns and shrinks to fit, and splits only past half size", () => {
  const fitted = paginateSheet(bands(1, 20), bands(25, 64));
  expect(fitted.paper.width).toBeGreaterThan(fitted.paper.height);
  expect(fitted.parts).toHaveLength(1);

  const split = paginateSheet(bands(1, 20), bands(40, 64));
  expect(split.pointsPerPixel).toBe(0.375);
  expect(split.parts.map(({ columns }) => columns.last)).toEqual([32, 40]);
});
