import { layOutPage } from "@right-click/common/layout/layOutPage";
import { suggestName } from "@/features/Scan/services/suggestName";

const pageOf = (...lines: string[]) => {
  const runs = lines.map((text, row) => {
    const [top, bottom] = [100 * row, 100 * row + 20];
    const box = [
      [0, top],
      [300, top],
      [300, bottom],
      [0, bottom],
    ];
    return { words: [{ text, box, confidence: 1 }] };
  });
  return layOutPage({ width: 600, height: 800, rotation: 0, runs }, 1);
};

test.each([
  [["Invoice", "Due on 03/04/2025."], "Invoice 03-04-2025"],
  [["Contrato", "Madrid, 5 de marzo de 2024"], "Contrato 5 de marzo de 2024"],
  [["Minutes of March 5, 2024"], "Minutes of March 5, 2024"],
  [['.Re: "A/B" test?', "2024-01-02"], "Re A-B test 2024-01-02"],
])("%j is named %s", (lines, name) => {
  expect(suggestName(pageOf(...lines))).toBe(name);
});

test("a page without text is named by the day", () => {
  expect(suggestName(pageOf())).toMatch(/^Scan \d{4}-\d\d-\d\d$/);
});
