import {
  median,
  pairsOf,
  shareOf,
  splitBefore,
} from "@right-click/common/layout/lists";
import type { Rule } from "@right-click/common/page/ink";
import { grow, rectAround } from "@/documents/rect";
import { around, centreOf, cluster, holds, searchByBox } from "@/ink/boxes";
import type { Doubt } from "@/ink/doubts/doubt";
import type { Ledger } from "@/ink/ledger";
import { type Box, heightOf, type Mark, widthOf } from "@/ink/marks";
import { glyphsOf, isSquarish, sizeOf } from "@/ink/shapes";
import { frameOf } from "@/ink/signs/checkBoxes";
import { createRaster } from "@/pixels/raster";

/** In units: a larger cell is a table's. */
const LARGEST_CELL = 3.2;
const FEWEST_CELLS = 4;

/** Rows of like cells between short upright rules. */
const ruledCells = (rules: Rule[], unit: number): Box[][] => {
  const teeth = rules
    .map(({ from, to }) => rectAround([from, to]))
    .filter(
      (tooth) =>
        heightOf(tooth) > widthOf(tooth) &&
        heightOf(tooth) < LARGEST_CELL * unit,
    );
  return cluster(teeth, LARGEST_CELL * unit, 0).map((row) => {
    const cells = pairsOf(row.sort((a, b) => a.left - b.left)).map(
      ([a, b]) => ({ ...around([a, b]), left: a.right, right: b.left }),
    );
    return cells.filter((cell) => widthOf(cell) > unit / 2);
  });
};

const areAlike = (cells: Box[]) =>
  [widthOf, heightOf].every((sizeOf) => {
    const usual = median(cells.map(sizeOf));
    return (
      shareOf(
        cells,
        (cell) => Math.abs(sizeOf(cell) - usual) <= 0.1 * usual + 1,
      ) >= 0.8
    );
  });

/** Sets letters side by side, as a reader expects them. */
const stripOf = (letters: Box[], row: Box, { grey, unit }: Ledger) => {
  const tall = Math.max(...letters.map(heightOf));
  const [gap, margin] = [Math.ceil(tall / 7), Math.ceil(tall / 4)];
  const strip = createRaster(
    letters.reduce(
      (width, letter) => width + widthOf(letter) + gap,
      2 * margin,
    ),
    tall + 2 * margin,
    1,
  );
  const tones = letters.flatMap(
    ({ left, top }) => grey.data[(top - 2) * grey.width + left - 2],
  );
  strip.data.fill(median(tones));
  let x = margin;
  for (const letter of letters) {
    // A dash or a dot keeps its height in its cell; letters stand on one line.
    const drop =
      heightOf(letter) > unit / 3
        ? tall - heightOf(letter)
        : Math.round(
            ((letter.top - row.top) / heightOf(row)) *
              (tall - heightOf(letter)),
          );
    for (let y = -1; y <= heightOf(letter); y++) {
      const from = (letter.top + y) * grey.width + letter.left;
      strip.data.set(
        grey.data.subarray(from - 1, from + widthOf(letter) + 1),
        (margin + drop + y) * strip.width + x - 1,
      );
    }
    x += widthOf(letter) + gap;
  }
  return strip;
};

/** Finds the fields that have a box for each letter, and makes a line of each word in them. */
export const findCombs = (ledger: Ledger, rules: Rule[], marks: Mark[]) => {
  const { unit, mask } = ledger;
  const frames = marks.filter(
    (mark) =>
      heightOf(mark) > unit &&
      sizeOf(mark) < LARGEST_CELL * unit &&
      isSquarish(mark, 0.45) &&
      frameOf(mask, mark),
  );
  const near = searchByBox(marks, 2 * unit);
  const combs = [
    ...ruledCells(rules, unit),
    ...cluster(frames, unit / 2, 0),
  ].filter((cells) => cells.length >= FEWEST_CELLS && areAlike(cells));
  const boxes: Box[] = [];
  const doubts = combs.flatMap((cells) => {
    const filled = cells
      .toSorted((a, b) => a.left - b.left)
      .map((cell) => ({
        cell,
        ink: near(cell).filter(
          (mark) =>
            sizeOf(mark) > unit / 8 &&
            heightOf(mark) < 0.9 * heightOf(cell) &&
            holds(grow(cell, -unit / 5), centreOf(mark)),
        ),
      }));
    if (filled.filter(({ ink }) => glyphsOf(ink).length > 1).length > 1)
      return [];
    boxes.push(around(cells));
    const words = splitBefore(
      filled,
      (_, word) => word[word.length - 1].ink.length === 0,
    )
      .map((word) => word.filter(({ ink }) => ink.length > 0))
      .filter((word) => word.length > 0);
    for (const mark of near(around(cells))) ledger.loose.delete(mark);
    return words.map((word): Doubt => {
      const box = around(word.map(({ cell }) => cell));
      const strip = stripOf(
        word.map(({ ink }) => around(ink)),
        box,
        ledger,
      );
      const { top, bottom } = grow(
        around(word.flatMap(({ ink }) => ink)),
        unit / 5,
      );
      return {
        box: ledger.quadOnPage({ ...box, top, bottom }),
        strip,
        line: {
          spine: [
            [0, strip.height / 2],
            [strip.width, strip.height / 2],
          ],
          height: strip.height,
        },
        words: ledger
          .within(box)
          .filter((entry) => holds(box, centreOf(entry)))
          .map(({ word }) => word),
        glyphCount: word.length,
        isPrint: true,
        uncovered: ledger.quadOnPage(box),
      };
    });
  });
  return { doubts, boxes };
};
