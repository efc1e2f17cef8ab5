import { heightOf, type Mark, widthOf } from "@/ink/marks";
import { inkGauge, partOf, stemsIn } from "@/ink/shapes";
import type { Sheet } from "@/ink/sheet";

/** Knows by their shapes the two signs that are too new for the readers. */
export const currencyOf = (mark: Mark, { mask, unit }: Sheet) => {
  if (heightOf(mark) < unit / 2 || widthOf(mark) > heightOf(mark)) return;
  const inkAt = inkGauge(mark, mask);
  // A stem with bars, a hook to the right, and nothing above that.
  const isLira =
    stemsIn(partOf(mark, [0.1, 0.5], [0, 1]), mask) === 1 &&
    inkAt([0.75, 1], [0, 0.08]) + inkAt([0, 0.15], [0.75, 0.85]) === 0 &&
    inkAt([0.85, 1], [0.2, 0.4]) < 0.3 &&
    inkAt([0.25, 0.55], [0.9, 1]) > 0.3 &&
    inkAt([0.88, 1], [0.93, 1]) === 0 &&
    Math.min(inkAt([0.75, 1], [0.58, 0.8]), inkAt([0, 0.15], [0.3, 0.7])) >
      0.15;
  if (isLira) return "₺";
  // Two bars at the top, and a leg that slants down to the right.
  const isRupee =
    inkAt([0, 1], [0.03, 0.08]) > 0.7 &&
    [0.2, 0.25, 0.3].some((depth) => inkAt([0, 1], [depth, depth]) > 0.8) &&
    inkAt([0, 0.15], [0.88, 1]) + inkAt([0.88, 1], [0.55, 0.75]) === 0 &&
    inkAt([0, 0.3], [0.48, 0.65]) > 0.2 &&
    inkAt([0.55, 0.9], [0.9, 1]) > 0.2;
  if (isRupee) return "₹";
};
