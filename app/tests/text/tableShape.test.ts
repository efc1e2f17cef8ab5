import { shapeTable } from "@/text/result/services/tableShape";

test("a long label spans the empty cells after it, and widens no column", () => {
  const { rows, columns } = shapeTable([
    ["Tea", "2", "1.50", "3.00"],
    ["", "Total after discount", "", "3.00"],
  ]);
  expect(rows[1].map(({ span }) => span)).toEqual([1, 2, 1]);
  expect(columns.map(({ letters }) => letters)).toEqual([3, 1, 4, 4]);
});
