import { median, pairsOf, shareOf } from "@right-click/common/layout/lists";
import { around, cluster, searchByBox } from "@/ink/boxes";
import type { Entry, Ledger } from "@/ink/ledger";
import { type Mark, middleOf } from "@/ink/marks";
import { isDot, sizeOf } from "@/ink/shapes";

/** An ellipsis has fewer. */
const FEWEST_DOTS = 7;
/** In units. */
const WIDEST_GAP = 0.9;

const isEven = (dots: Mark[]) => {
  const steps = pairsOf(dots.toSorted((a, b) => a.left - b.left));
  const pitch = median(steps.map(([a, b]) => b.left - a.left));
  return (
    shareOf(
      steps,
      ([a, b]) =>
        Math.abs(b.left - a.left - pitch) <= 1.5 &&
        Math.abs(middleOf(a) - middleOf(b)) <= 1,
    ) > 0.8
  );
};

/** The rows of dots that lead to a page number or an amount. */
export const findLeaders = (marks: Mark[], unit: number) => {
  const near = searchByBox(marks, 2 * unit);
  // Shading is made of dots too, but it has more of them above and below.
  const isAlone = (dot: Mark) =>
    near({ ...dot, top: dot.top - unit / 4, bottom: dot.bottom + unit / 4 })
      .length === 1;
  return cluster(
    marks.filter((mark) => isDot(mark, unit)),
    WIDEST_GAP * unit,
    0,
  ).filter(
    (dots) =>
      dots.length >= FEWEST_DOTS &&
      isEven(dots) &&
      shareOf(dots, isAlone) > 0.8,
  );
};

/** Sets leaders aside. They throw readers off, so the words of the lines that ran into them are returned. */
export const liftLeaders = (
  ledger: Ledger,
  leaders: Mark[][],
  marks: Mark[],
): Entry[] => {
  if (leaders.length === 0) return [];
  const { unit } = ledger;
  const dots = new Set(leaders.flat());
  const touched = new Set(leaders.flatMap((row) => ledger.within(around(row))));
  for (const entry of touched) {
    const count = entry.marks.length;
    entry.marks = entry.marks.filter((mark) => !dots.has(mark));
    if (entry.marks.length === count && count > 0) touched.delete(entry);
    else if (entry.marks.every((mark) => sizeOf(mark) < unit / 4))
      ledger.strike(entry);
    else entry.word.text = entry.word.text.replace(/^[.…·]+|[.…·]+$/g, "");
    if (!entry.word.text) ledger.strike(entry);
  }
  const reaches = leaders.map((row) => {
    const box = around(row);
    return { ...box, left: box.left - unit, right: box.right + unit };
  });
  // A dot that is smeared or cut would pass for a dash.
  for (const mark of reaches.flatMap(searchByBox(marks, 2 * unit)))
    if (sizeOf(mark) < unit / 3) ledger.loose.delete(mark);
  const ends = new Set(reaches.flatMap(ledger.within));
  return ledger
    .lines()
    .filter((line) => line.some((entry) => ends.has(entry)))
    .flat();
};
