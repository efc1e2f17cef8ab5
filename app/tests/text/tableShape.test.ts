import { typedCells } from "@right-click/common/export/cells";
import { shapeTable } from "@/text/result/services/tableShape";
import { tablePageOf } from "../support/pageLayouts";

test("a merged cell has a box in each of its rows, and a column fits its longest word", () => {
  const [table] = tablePageOf([
    ["Item", "Sales", ""],
    ["", "WOLFRAMMANUFAKTUR and sons", "7"],
  ]).blocks;
  table.rows[0][0].rowSpan = table.rows[0][1].colSpan = 2;
  const { rows, columns } = shapeTable(typedCells(table), 1);
  expect(
    rows.map((boxes) => boxes.map(({ column, goesOn }) => [column, goesOn])),
  ).toEqual([
    [
      [0, false],
      [1, false],
    ],
    [
      [0, true],
      [1, false],
      [2, false],
    ],
  ]);
  expect(columns[1].width).toBeGreaterThan(190);
  expect(columns[1].width).toBeLessThan(230);
});
