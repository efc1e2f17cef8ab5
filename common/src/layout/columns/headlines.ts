import type { Box } from "../level/levelInk";
import { best, lastOf, lowest } from "../lists";
import { extentOf, lengthOf, overlapOf, type Extent } from "../piece";
import type { Setting } from "../setting";
import { endsSentence, startsInLowerCase } from "../wording";
import { isBodyText, isHeadline } from "./asides";
import { isRule, type Unit } from "./units";

/** All in sizes of the text. */
const WIDEST_GUTTER = 5;
const SAME_HEIGHT = 1.6;
/** More white than this does not part two paragraphs of one article. */
const WIDEST_PARAGRAPH_GAP = 2.4;

const topmost = (units: Unit[]) => best(units, ({ top }) => -top);

/** The line over an article: along its headline, and on over the columns that have none. */
const roofOf = (
  headline: Unit,
  units: Unit[],
  passages: Unit[],
  setting: Setting,
): Box => {
  const { size } = setting;
  const slack = SAME_HEIGHT * size;
  const lower = passages.filter(({ bottom }) => bottom > headline.top);
  const first = topmost(lower.filter((unit) => overlapOf(unit, headline) > 0));
  const legs: Box[] = [headline];
  const isCentred = !lower.some(
    ({ left }) => Math.abs(left - headline.left) < slack,
  );

  const belongs = (leg: Unit, way: number, start: Unit) => {
    if (leg.top < headline.top - slack) return false;
    const over = units.filter(
      (unit) =>
        unit !== headline && unit.top < leg.top && overlapOf(unit, leg) > 0,
    );
    const between = over.filter(
      ({ bottom }) => bottom > headline.top - size / 2,
    );
    if (
      between.some(
        (unit) => unit.top < headline.top - slack || isHeadline(unit, setting),
      )
    )
      return false;
    if (overlapOf(leg, headline) > 0) return true;
    if (way < 0 && (!isCentred || Math.abs(leg.top - start.top) > slack))
      return false;
    const previous = best(
      over.filter((unit) => !between.includes(unit)),
      ({ bottom }) => bottom,
    );
    if (previous && isHeadline(previous, setting)) return false;
    const hasEnded =
      !previous?.isProse || endsSentence(lastOf(previous.pieces).text);
    if (hasEnded && startsInLowerCase(leg.pieces[0].text)) return true;
    const gap =
      lowest([leg, ...between], ({ top }) => top) -
      (previous?.bottom ?? -Infinity);
    const isWide = lengthOf(headline) > 1.2 * lengthOf(start);
    return (
      gap > WIDEST_PARAGRAPH_GAP * size &&
      (hasEnded || isWide || leg.top < start.top + slack)
    );
  };

  for (const way of first ? [1, -1] : []) {
    const beyond = (leg: Extent) => (other: Extent) => {
      const gap = way > 0 ? other.left - leg.right : leg.left - other.right;
      return gap > -size && gap < WIDEST_GUTTER * size;
    };
    let leg = first;
    while (leg && first && belongs(leg, way, first)) {
      legs.push(leg);
      leg = topmost(
        lower.filter(beyond(leg)).filter((each) => !legs.includes(each)),
      );
    }
  }
  const top = lowest(legs, (leg) => leg.top) - size / 20;
  const textTop = lowest(legs.slice(1), (leg) => leg.top);
  return {
    ...extentOf(legs),
    top,
    bottom: textTop > headline.bottom ? headline.bottom : top,
  };
};

/**
 * A headline is often shorter than its article is wide. Its roof closes the
 * article's gutters, which would else run on into the article above.
 */
export const findRoofs = (units: Unit[], setting: Setting): Map<Unit, Box> => {
  const passages = units.filter((unit) => isBodyText(unit, setting));
  const texts = units.filter((unit) => !isRule(unit));
  return new Map(
    units
      .filter((unit) => isHeadline(unit, setting))
      .map((headline) => [
        headline,
        roofOf(headline, texts, passages, setting),
      ]),
  );
};
