import { layOutPage } from "../../src/layout/layOutPage";
import { turnBy } from "../../src/page/geometry";
import type { Point, Quad, TextRun, Word } from "../../src/page/words";

export const rectangle = (
  x: number,
  y: number,
  width: number,
  height: number,
): Quad => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

/** A run in a typewriter face whose characters are half as wide as tall. */
export const run = (
  text: string,
  x: number,
  y: number,
  size = 10,
  extra: Partial<Word> = {},
): TextRun => ({
  words: [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    box: rectangle(x + (index * size) / 2, y, (word.length * size) / 2, size),
    confidence: 1,
    ...extra,
  })),
});

/** The runs of a page drawn as text: two spaces or more end a run. */
export const typed = (drawing: string, x = 20, y = 20): TextRun[] =>
  drawing
    .split("\n")
    .flatMap((line, row) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) =>
        run(text, x + index * 5, y + row * 13),
      ),
    );

export const moved = (
  runs: TextRun[],
  move: (point: Point) => Point,
): TextRun[] =>
  runs.map((each) => ({
    ...each,
    words: each.words.map((word) => ({
      ...word,
      box: word.box.map(move) as Quad,
    })),
  }));

export const turned = (runs: TextRun[], degrees: number) =>
  moved(runs, turnBy((degrees * Math.PI) / 180));

export const pageOf = (runs: TextRun[], width = 600, height = 800) =>
  layOutPage({ width, height, rotation: 0, runs }, 1);
