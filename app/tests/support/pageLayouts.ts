import type { Line, PageLayout } from "@right-click/common/page/layout";
import type { Quad } from "@right-click/common/page/words";

const boxAt = (left: number, top: number, width: number): Quad => [
  [left, top],
  [left + width, top],
  [left + width, top + 20],
  [left, top + 20],
];

/** Each word takes 100 units, and a line 30. One that ends in "?" is doubtful. */
export const lineOf = (text: string, row = 0, column = 0): Line => {
  const words = text.split(" ").map((word, at) => ({
    text: word.replace(/\?$/, ""),
    confidence: word.endsWith("?") ? 0.4 : 1,
    box: boxAt((column + at) * 100, row * 30, 90),
  }));
  const box = boxAt(column * 100, row * 30, words.length * 100);
  return { words, box, confidence: 1, endsInBrokenWord: text.endsWith("-") };
};

export const pageOf = (text: string, number = 1): PageLayout => ({
  number,
  width: 1000,
  height: 1400,
  rotation: 0,
  blocks: text
    ? [
        {
          type: "paragraph",
          box: boxAt(0, 0, 1000),
          lines: text.split("\n").map((line, row) => lineOf(line, row)),
        },
      ]
    : [],
});

export const tablePageOf = (rows: string[][]): PageLayout => ({
  ...pageOf(""),
  blocks: [
    {
      type: "table",
      box: boxAt(0, 0, 1000),
      rows: rows.map((cells, row) =>
        cells.map((text, column) => ({
          lines: text ? [lineOf(text, row, column)] : [],
        })),
      ),
    },
  ],
});
