import { indexBy } from "@right-click/common/layout/lists";
import type { TextRun } from "@right-click/common/page/words";
import {
  cornersOf,
  heightOf,
  type Rect,
  rectAround,
  widthOf,
} from "@/documents/rect";

/** In heights of the text. */
const BULLET = { smallest: 0.18, largest: 0.45, farthest: 1.6 };

const middleOf = ({ top, bottom }: Rect) => (top + bottom) / 2;

/** Browsers draw a list's bullets as shapes. A lone dot before a run becomes its first word. */
export const withDrawnBullets = (runs: TextRun[], marks: Rect[]) => {
  const dots = marks.filter(
    (mark) => Math.abs(widthOf(mark) / heightOf(mark) - 1) < 0.15,
  );
  if (dots.length === 0) return runs;
  const dotsBetween = indexBy(dots, middleOf);
  return runs.map((run): TextRun => {
    const start = rectAround(run.words[0].box);
    const size = heightOf(start);
    const before = dotsBetween(
      middleOf(start) - size / 4,
      middleOf(start) + size / 4,
    ).filter(
      ({ right }) =>
        right < start.left && right > start.left - BULLET.farthest * size,
    );
    // Dots in a row, as of a leader, together are too wide.
    const dot = rectAround(before.flatMap(cornersOf));
    const share = widthOf(dot) / size;
    if (!(share > BULLET.smallest && share < BULLET.largest)) return run;
    const box = cornersOf({ ...start, left: dot.left, right: dot.right });
    return {
      ...run,
      words: [
        { text: "•", box, confidence: 1, isFromTextLayer: true },
        ...run.words,
      ],
    };
  });
};
