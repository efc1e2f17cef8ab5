import { highest, median, sum } from "@right-click/common/layout/lists";
import { grow } from "@/documents/rect";
import { around, cluster, searchByBox } from "@/ink/boxes";
import { type Doubt, LETTER, lineThrough, ROOM } from "@/ink/doubts/doubt";
import type { Ledger } from "@/ink/ledger";
import { heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";
import { partOf, sizeOf } from "@/ink/shapes";

/** In heights of a turned letter. */
const TURNED_GAP = 0.8;
/** A word that is this sure, and this long, is not questioned. */
const SURE = { confidence: 0.9, length: 4 };

/** Width over height of a letter on its side. A dash has more. */
const ASPECT = { least: 1.05, most: 3.5 };

const looksTurned = (stack: Mark[], unit: number) => {
  if (stack.length < 2) return false;
  const box = around(stack);
  const aspect = median(stack.map((mark) => widthOf(mark) / heightOf(mark)));
  const isInLine = widthOf(box) < 1.5 * highest(stack, widthOf);
  const isClose = sum(stack, heightOf) > heightOf(box) / 2;
  return (
    aspect > ASPECT.least &&
    aspect < ASPECT.most &&
    isInLine &&
    isClose &&
    heightOf(box) > 2 * LETTER.least * unit
  );
};

/** Letters on their sides are wider than tall, and nearer to those above than to any beside them. */
export const turnedDoubts = (ledger: Ledger): Doubt[] => {
  const { unit, loose } = ledger;
  const shaky = ledger
    .lines()
    .flat()
    .filter(
      ({ word }) =>
        word.confidence < SURE.confidence || word.text.length < SURE.length,
    );
  const owners = new Map(
    shaky.flatMap((entry) => entry.marks.map((mark) => [mark, entry])),
  );
  const marks = [...loose, ...owners.keys()].filter(
    (mark) =>
      widthOf(mark) >= LETTER.least * unit && sizeOf(mark) < LETTER.most * unit,
  );
  const near = searchByBox(marks, 2 * unit);
  const isUnflanked = (mark: Mark) =>
    near({
      left: mark.left - unit / 5,
      right: mark.right + unit / 5,
      top: middleOf(mark),
      bottom: middleOf(mark),
    }).length === 1;
  const reaches = marks.filter(isUnflanked).map((mark) => ({
    ...partOf(mark, [0.25, 0.75], [0, 1]),
    bottom: mark.bottom + TURNED_GAP * widthOf(mark),
    mark,
  }));
  return cluster(reaches, 0).flatMap((chain) => {
    const stack = chain.map(({ mark }) => mark);
    if (!looksTurned(stack, unit)) return [];
    const box = around(stack);
    const entries = [
      ...new Set(stack.flatMap((mark) => owners.get(mark) ?? [])),
    ];
    const isReadWhole =
      stack.length >= SURE.length &&
      entries.length === 1 &&
      !entries[0].isLevel &&
      stack.every((mark) => owners.has(mark));
    const isInLine = entries.some(
      (entry) =>
        entry.isLevel && widthOf(around(entry.marks)) > 1.3 * widthOf(box),
    );
    // Signs such as = and ≤ are stacks of wide marks too.
    const isSign =
      entries.length === 1 &&
      /^\p{S}$/u.test(entries[0].word.text) &&
      stack.every((mark) => owners.has(mark));
    if (isSign || isReadWhole || isInLine) return [];
    for (const mark of stack) loose.delete(mark);
    const whole = around([
      box,
      ...entries
        .filter(({ isLevel }) => !isLevel)
        .flatMap((entry) => entry.marks),
    ]);
    return {
      box: ledger.quadOnPage(grow(whole, unit / 8)),
      line: lineThrough(whole, ROOM * widthOf(box), true, ledger),
      isTurned: true,
      words: entries.map(({ word }) => word),
      glyphCount: stack.length,
      isPrint: stack.length >= SURE.length,
      uncovered:
        stack.length >= SURE.length && entries.length === 0
          ? ledger.quadOnPage(box)
          : undefined,
    };
  });
};
