import { boxAround, depthOf, transpose, type Box } from "../level/levelInk";
import { best } from "../lists";
import { middleOf, overlapOf, widen, type Extent } from "../piece";
import { LONGEST_CELL } from "../prose";
import type { Setting } from "../setting";
import { isRule, sharedDepth, type Unit } from "./units";

/** In sizes. Tables have been taken out, so a rule this long beside prose parts columns. */
export const SHORTEST_COLUMN_RULE = 25;

/** The share of its part of the page that a rule must run down, to be cut at before any gutter. */
const NEARLY_ALL = 0.8;

const partsColumns = (rule: Box, units: Unit[], size: number) =>
  depthOf(rule) > SHORTEST_COLUMN_RULE * size &&
  units.some(
    (unit) =>
      unit.isProse &&
      unit.pieces.length > LONGEST_CELL &&
      sharedDepth(rule, unit) > 0,
  );

export const hasColumnRule = (
  units: Unit[],
  channel: Extent,
  { ink, size }: Setting,
): boolean =>
  ink.down.some(
    (rule) =>
      overlapOf(rule, widen(channel, size / 2)) >= 0 &&
      partsColumns(rule, units, size),
  );

/** Cuts units into what is above, left of, right of and below a rule that runs down them, however narrow the white beside it. */
export const cutAtColumnRule = (
  units: Unit[],
  { ink, size }: Setting,
): Unit[][] | undefined => {
  const texts = units.filter((unit) => !isRule(unit));
  const whole = boxAround(texts);
  const sidesOf = (rule: Box, among: Unit[]) => {
    const sides: Unit[][] = [[], [], [], []];
    for (const unit of among) {
      const y = middleOf(transpose(unit));
      const beside = middleOf(unit) < rule.left ? 1 : 2;
      sides[y < rule.top ? 0 : y > rule.bottom ? 3 : beside].push(unit);
    }
    return sides;
  };
  const rules = ink.down.filter(
    (rule) =>
      sharedDepth(rule, whole) > NEARLY_ALL * depthOf(whole) &&
      sidesOf(rule, texts)
        .slice(1, 3)
        .every((side) => partsColumns(rule, side, size)),
  );
  const longest = best(rules, depthOf);
  return longest && sidesOf(longest, units);
};
