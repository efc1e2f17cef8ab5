import fc from "fast-check";

import { layOutPage } from "../../src/layout/layOutPage";
import { tablesOf, wordsOf } from "../../src/page/contents";
import { turnBy } from "../../src/page/geometry";
import { magazinePage } from "../support/magazine";
import { moved, rectangle, run, turned } from "../support/pages";
import { cellsOn, drawn, tablesOn } from "../support/ruledPages";

const DEPOTS = `
+───────+────────+──────────────+
|       |        |    Fleet     |
|Region |Depot   +──────+───────+
|       |        |Vans  |Trucks |
+───────+────────+──────+───────+
|       |Alder   |4     |11     |
|North  +────────+──────+───────+
|       |Birch   |2     |       |
+───────+────────+──────+───────+
|South  |Cedar   |7     |19     |
|       |Wharf   |      |       |
+───────+────────+──────+───────+`;

const DEPOT_CELLS = [
  ["Region 2×1", "Depot 2×1", "Fleet 1×2", ""],
  ["", "", "Vans", "Trucks"],
  ["North 2×1", "Alder", "4", "11"],
  ["", "Birch", "2", ""],
  ["South", "Cedar Wharf", "7", "19"],
];

test("a missing rule merges cells, and the header is counted", () => {
  expect(cellsOn(drawn(DEPOTS))).toEqual([DEPOT_CELLS]);
  expect(tablesOn(drawn(DEPOTS))[0].headerRows).toBe(2);
});

test.each([1.5, 90])(
  "rules turn with a page that is turned by %s°",
  (degrees) => {
    const page = drawn(DEPOTS);
    const turn = turnBy((degrees * Math.PI) / 180);
    page.runs = turned(page.runs, degrees);
    for (const rule of page.ink.rules)
      Object.assign(rule, { from: turn(rule.from), to: turn(rule.to) });
    expect(cellsOn(page)).toEqual([DEPOT_CELLS]);
  },
);

test("a rule parts cells that are no further apart than words", () => {
  const page = drawn(`
+─────+──────────+
|Date |Text      |
+─────+──────────+
|7 May|Water bill|
+─────+──────────+
|9 May|Wages paid|
+─────+──────────+`);
  expect(cellsOn(page)[0][1]).toEqual(["7 May", "Water bill"]);
});

test("with rules only between columns, lines of figures are rows", () => {
  const page = drawn(`
+──────────────+──────+───────+
|Item          |Qty   |Amount |
+──────────────+──────+───────+
|Coal for the  |2     |9.40   |
|boiler        |      |       |
|Salt          |1     |1.20   |
|Lamp oil      |3     |7.50   |
+──────────────+──────+───────+`);
  expect(cellsOn(page)[0].map(([first]) => first)).toEqual([
    "Item",
    "Coal for the boiler",
    "Salt",
    "Lamp oil",
  ]);
});

test("a short rule shows how far a heading reaches, and the caption stays out", () => {
  const page = drawn(`
Table 2.   Trade by sea and by land in the two years
─────────────────────────────────────────────────────
                      Exports
             ─────────────────────────      Imports
Region         2019     2020    Change       in all
─────────────────────────────────────────────────────
North         1,200    1,480       280        3,010
South           540      680       140          975
─────────────────────────────────────────────────────
Source: the harbour office and its yearly accounts`);
  expect(cellsOn(page)).toEqual([
    [
      ["Region 2×1", "Exports 1×3", "", "", "Imports in all 2×1"],
      ["", "2019", "2020", "Change", ""],
      ["North", "1,200", "1,480", "280", "3,010"],
      ["South", "540", "680", "140", "975"],
    ],
  ]);
});

test("a boxed title and note are no cells, and tables that touch are two", () => {
  const page = drawn(`
+───────────────────────────+
|Table 1. Stock and staff   |
+────────────+──────────────+
|Tool        |Count         |
+────────────+──────────────+
|Anvil       |3             |
+───────+────+────+─────────+
|Name   |Shift    |Hours    |
+───────+─────────+─────────+
|Arden  |Night    |38       |
+───────+─────────+─────────+
|Source: the yard's books   |
+───────────────────────────+`);
  expect(cellsOn(page)).toEqual([
    [
      ["Tool", "Count"],
      ["Anvil", "3"],
    ],
    [
      ["Name", "Shift", "Hours"],
      ["Arden", "Night", "38"],
    ],
  ]);
  expect(wordsOf(layOutPage(page, 1))).toHaveLength(
    page.runs.flatMap(({ words }) => words).length,
  );
});

test.each([
  `
          Net      Tax
        +───────+───────+
Coal    | 9.40  | 1.88  |
        +───────+───────+
Salt    | 1.20  | 0.24  |
        +───────+───────+`,
  `
          Net      Tax
        ──────────────────────
Coal      9.40     1.88
        ──────────────────────
Salt      1.20     0.24
        ──────────────────────`,
])(
  "labels and headings outside the rules stay with their figures %#",
  (drawing) => {
    expect(cellsOn(drawn(drawing))).toEqual([
      [
        ["", "Net", "Tax"],
        ["Coal", "9.40", "1.88"],
        ["Salt", "1.20", "0.24"],
      ],
    ]);
  },
);

test("turned headings stand over their columns", () => {
  const page = drawn(
    "\n\n\n\nPupil\nGwen      61    74\nHugo      85    69\nIris      77    81",
  );
  const upwards = (text, x) =>
    moved([run(text, 0, 0)], ([along, across]) => [x + across, 82 - along]);
  page.runs.push(...upwards("Art history", 70), ...upwards("Music", 100));
  expect(cellsOn(page)[0].slice(0, 2)).toEqual([
    ["Pupil", "Art history", "Music"],
    ["Gwen", "61", "74"],
  ]);
});

test("a turned heading that was read in two parts is whole", () => {
  const page = drawn("\n\n\n\nPupil\nGwen      61    74\nHugo      85    69");
  const parts = [run("First", 0, 70), run("aid", 30, 70), run("Art", 0, 100)];
  page.runs.push(...moved(parts, ([along, across]) => [across, 82 - along]));
  expect(cellsOn(page)[0][0]).toEqual(["Pupil", "First aid", "Art"]);
});

test("a chart beside a table stays out of it, and is a picture", () => {
  const page = drawn(`
Depot   Vans  Trucks     30 |
Alder      4      11     20 |
Birch      2      16     10 |
Cedar      7      19      0 +────────────────────
Total     13      46          May    June   July`);
  expect(cellsOn(page)).toEqual([
    [
      ["Depot", "Vans", "Trucks"],
      ["Alder", "4", "11"],
      ["Birch", "2", "16"],
      ["Cedar", "7", "19"],
      ["Total", "13", "46"],
    ],
  ]);
  expect(layOutPage(page, 1).pictures).toHaveLength(1);
});

test("so does a pie chart", () => {
  const page = drawn(`
Depot   Vans
Alder      4       Vans 25%        Carts 15%
Birch      2
Cedar      7       Trucks 60%`);
  page.ink.pictures = [rectangle(150, 30, 55, 55)];
  expect(cellsOn(page)).toEqual([
    [
      ["Depot", "Vans"],
      ["Alder", "4"],
      ["Birch", "2"],
      ["Cedar", "7"],
    ],
  ]);
});

test("the labels of a bar chart are no table", () => {
  const page = drawn("\n\n31      45      28\nMay     June    July");
  expect(tablesOn(page)).toHaveLength(1);
  page.ink.fills = [31, 45, 28].map((height, at) =>
    rectangle(20 + 40 * at, 57 - height, 20, height),
  );
  expect(tablesOn(page)).toHaveLength(0);
});

test("the rules between a magazine's articles make no table", () => {
  for (let seed = 0; seed < 3; seed++)
    expect(tablesOn(magazinePage(seed).page)).toEqual([]);
});

test("however rules lie, no word is lost and no merged cell covers another", () => {
  const place = fc.tuple(fc.nat(6), fc.nat(8));
  const rule = fc
    .tuple(place, fc.nat(8), fc.boolean())
    .map(([[x, y], length, isDown]) => ({
      from: [40 * x, 16 * y],
      to: isDown ? [40 * x, 16 * (y + length)] : [40 * (x + length), 16 * y],
      thickness: 1,
    }));
  const cell = fc
    .tuple(place, fc.constantFrom("12.50", "2019", "Name", "and the rest", "-"))
    .map(([[x, y], text]) => run(text, 40 * x + 3, 16 * y + 3));
  const many = (item) => fc.array(item, { maxLength: 50, size: "max" });
  fc.assert(
    fc.property(many(cell), many(rule), (runs, rules) => {
      const page = drawn("");
      const layout = layOutPage(
        { ...page, runs, ink: { ...page.ink, rules } },
        1,
      );
      expect(wordsOf(layout)).toHaveLength(
        runs.flatMap(({ words }) => words).length,
      );
      for (const { rows } of tablesOf(layout)) {
        const places = rows.flatMap((cells, row) =>
          cells.flatMap(({ lines, rowSpan = 1, colSpan = 1 }, column) =>
            Array.from(
              { length: lines.length && rowSpan * colSpan },
              (_, at) =>
                rows[row + Math.floor(at / colSpan)][column + (at % colSpan)],
            ),
          ),
        );
        expect(new Set([undefined, ...places]).size).toBe(places.length + 1);
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});
