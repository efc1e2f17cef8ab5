import { cellTexts } from "../../src/export/text";
import { wholeTablesOf } from "../../src/layout/document/joinTables";
import { pageOf, typed } from "../support/pages";

const HEADER = "Tool      Count     Price\n";
const FIRST = "Anvil         3      4.50\nBarrel       10      7.75";
const SECOND = "Chisel       17     11.00\nDowel         4     14.25";

const labelsOf = (top: number, first: string, second: string) =>
  wholeTablesOf([
    pageOf(typed(first, 20, top)),
    { ...pageOf(typed(second, 20, 120)), number: 2 },
  ]).map(({ block }) =>
    cellTexts(block)
      .map(([label]) => label)
      .join(" "),
  );

test.each([
  ["a repeated header", HEADER + SECOND],
  ["no header", SECOND],
  ["a title that says so", `Table 1 (continued)\n\n${HEADER}${SECOND}`],
])("a table goes on overleaf with %s", (_, second) => {
  expect(labelsOf(650, HEADER + FIRST, second)).toEqual([
    "Tool Anvil Barrel Chisel Dowel",
  ]);
});

test.each([
  ["a title of its own", 650, `Table 2. The other yard\n\n${HEADER}${SECOND}`],
  ["other headings", 650, `Part      Stock     Value\n${SECOND}`],
  ["no header, after one that ended high on its page", 120, SECOND],
])("a table with %s is another", (_, top, second) => {
  expect(labelsOf(top, HEADER + FIRST, second)).toHaveLength(2);
});

test("a row that returns overleaf is kept if it is no header", () => {
  expect(labelsOf(650, FIRST, FIRST)).toEqual(["Anvil Barrel Anvil Barrel"]);
});
