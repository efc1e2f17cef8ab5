import { layOutPage } from "../../src/layout/layOutPage";
import { cellTexts } from "../../src/export/text";
import { tablesOf } from "../../src/page/contents";
import type { Rule } from "../../src/page/ink";
import type { PageWords } from "../../src/page/pageWords";
import type { Point } from "../../src/page/words";
import { typed } from "./pages";

const centreOf = (column: number, row: number): Point => [
  22.5 + column * 5,
  25 + row * 13,
];

/** A page drawn as text, in which "|", "+" and "─" are rules and not words. */
export const drawn = (drawing: string): PageWords => {
  const lines = drawing.split("\n");
  const rules = lines.flatMap((line, row) =>
    [...line].flatMap((sign, column): Rule[] => {
      const from = centreOf(column, row);
      const goesRight =
        "─+".includes(sign) && /[─+]/.test(line[column + 1] ?? "");
      const goesDown =
        "|+".includes(sign) && /[|+]/.test(lines[row + 1]?.[column] ?? "");
      return [
        goesRight && centreOf(column + 1, row),
        goesDown && centreOf(column, row + 1),
      ]
        .filter((to) => to !== false)
        .map((to) => ({ from, to, thickness: 0.5 }));
    }),
  );
  return {
    width: 600,
    height: 800,
    rotation: 0,
    runs: typed(drawing.replace(/[|+─]/g, " ")),
    ink: { rules, fills: [], pictures: [], unread: [] },
  };
};

export const tablesOn = (page: PageWords) => tablesOf(layOutPage(page, 1));

/** Each table's rows, with a merged cell's size after its text, as in "North 2×1". */
export const cellsOn = (page: PageWords) =>
  tablesOn(page).map((table) =>
    cellTexts(table).map((texts, row) =>
      texts.map((text, column) => {
        const { rowSpan = 1, colSpan = 1 } = table.rows[row][column];
        return rowSpan * colSpan > 1 ? `${text} ${rowSpan}×${colSpan}` : text;
      }),
    ),
  );
