import fc from "fast-check";

import { toText } from "../../src/export/text";
import { tablesOf, wordsOf } from "../../src/page/contents";
import { pageLayoutSchema } from "../../src/page/layout";
import { pageOf, run, turned } from "../support/pages";

const SETTINGS = { seed: 4, numRuns: 60 };

const text = fc
  .array(
    fc.constantFrom(
      "the",
      "River",
      "ex-",
      "A",
      "•",
      "1.",
      "$",
      "12.50",
      "end.",
      "日",
      "ولد",
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map((words) => words.join(" "));
const scatteredRun = fc
  .tuple(
    text,
    fc.nat(20),
    fc.nat(20),
    fc.constantFrom(10, 10, 10, 30, 0),
    fc.constantFrom(0, 0, 0, 0, 7, 90, 180),
  )
  .map(
    ([words, column, row, size, angle]) =>
      turned([run(words, column * 15, row * 6, size)], angle)[0],
  );

const identify = (words) =>
  words.map((word) => JSON.stringify([word.text, word.box])).sort();

test("no word is lost, doubled or moved, however the runs lie", () => {
  fc.assert(
    fc.property(
      fc.array(scatteredRun, { maxLength: 60, size: "max" }),
      (runs) => {
        const page = pageLayoutSchema.parse(pageOf(runs));
        expect(identify(wordsOf(page))).toEqual(
          identify(runs.flatMap(({ words }) => words)),
        );
        for (const { rows } of tablesOf(page)) {
          expect(new Set(rows.map((row) => row.length)).size).toBe(1);
        }
      },
    ),
    SETTINGS,
  );
});

test("columns of prose read in order, shuffled and at any angle", () => {
  const columns = fc.array(fc.integer({ min: 3, max: 12 }), {
    minLength: 2,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      columns,
      fc.integer({ min: 10, max: 60 }),
      fc.nat(359),
      fc.gen(),
      (depths, gutter, angle, pick) => {
        const lines = depths.flatMap((depth, column) =>
          Array.from({ length: depth }, (_, row) => {
            const words = `line ${10 + row} of the column ${column} here`;
            return {
              words,
              run: run(words, column * (words.length * 5 + gutter), row * 13),
            };
          }),
        );
        const shuffled = pick(fc.shuffledSubarray, lines, {
          minLength: lines.length,
        });
        const page = pageOf(
          turned(
            shuffled.map((line) => line.run),
            angle,
          ),
        );
        expect(toText([page])).toBe(lines.map((line) => line.words).join(" "));
      },
    ),
    SETTINGS,
  );
});
