import { joinIntoLines } from "../src/office/print/joinIntoLines";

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
