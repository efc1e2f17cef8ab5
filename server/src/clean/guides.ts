import {
  best,
  lastOf,
  quantile,
  splitBefore,
} from "@right-click/common/layout/lists";
import { distance } from "@right-click/common/page/geometry";
import type { Rule } from "@right-click/common/page/ink";
import type { Point } from "@right-click/common/page/words";
import { isSeen, type Outline } from "@right-click/common/scan/outline";
import type { Phrase } from "@/clean/baselines";

export type Mapping = (point: Point) => Point;

/** Points of the photo that lie on one straight line of the paper. */
export type Guide = {
  points: Point[];
  /** The coordinate that stays the same along it: 1 for a level line, 0 for an upright one. */
  axis: 0 | 1;
  weight: number;
};

const WEIGHT = { text: 1, row: 0.4, margin: 2, rule: 3, edge: 12 };

/** In line heights: how far away, and how far out of line, the next in a row or a margin may be. */
const ROW = { reach: 14, leeway: 0.4 };
const MARGIN = { reach: 3, leeway: 0.45 };
/** In line heights: two phrases this long are columns of prose, whose lines need not be level. */
const PROSE_LENGTH = 10;
/** Fewer lines than this may start or end together by chance. */
const LEAST_MARGIN_LINES = 5;
/** In line heights: a shorter line may be a stroke or a crease. */
const LEAST_RULE_LENGTH = 4;
/** One in this many points of an edge is kept, which evens out its steps. */
const EDGE_STRIDE = 6;

const axisOf = (
  { start, end }: Pick<Phrase, "start" | "end">,
  flatten: Mapping,
) => {
  const [from, to] = [flatten(start), flatten(end)];
  return Math.abs(to[0] - from[0]) > Math.abs(to[1] - from[1]) ? 1 : 0;
};

export const textGuides = (phrases: Phrase[], flatten: Mapping): Guide[] =>
  phrases
    .filter(({ baseline }) => baseline.length > 1)
    .map((phrase) => ({
      points: phrase.baseline,
      axis: axisOf(phrase, flatten),
      weight: WEIGHT.text,
    }));

export const ruleGuides = (
  rules: Rule[],
  flatten: Mapping,
  height: number,
): Guide[] =>
  rules
    .filter(({ from, to }) => distance(from, to) > LEAST_RULE_LENGTH * height)
    .map(({ from, to }) => ({
      points: [from, to],
      axis: axisOf({ start: from, end: to }, flatten),
      weight: WEIGHT.rule,
    }));

export const edgeGuides = ({ sides }: Outline): Guide[] =>
  sides.flatMap((side, at) =>
    splitBefore(
      side.filter((_, step) => step % EDGE_STRIDE === EDGE_STRIDE / 2),
      (place, group) => isSeen(place) !== isSeen(lastOf(group)),
    )
      .filter((stretch) => isSeen(stretch[0]) && stretch.length > 3)
      .map((stretch) => ({
        points: stretch.map(({ point }) => point),
        axis: at % 2 ? 0 : 1,
        // An edge that is clear all along is surely the paper's, and no shadow's.
        weight:
          WEIGHT.edge *
          quantile(
            stretch.map(({ clarity }) => clarity),
            0.2,
          ) **
            3,
      })),
  );

/** For each of `from`, the index of the nearest of `to` that follows it in line, or -1. */
const followers = (
  from: Point[],
  to: Point[],
  axis: Guide["axis"],
  { reach, leeway }: typeof ROW,
  height: number,
) => {
  const indices = [...to.keys()];
  return from.map(
    (point) =>
      best(indices, (at) => {
        const ahead = (to[at][1 - axis] - point[1 - axis]) / height;
        const aside = Math.abs(to[at][axis] - point[axis]) / height;
        return ahead > 0.5 && ahead < reach && aside < leeway
          ? -ahead
          : -Infinity;
      }) ?? -1,
  );
};

/**
 * What shows only once the page is roughly flat: the cells of a table's row,
 * and the lines that start or end at one margin. `height` is the text's.
 */
export const alignmentGuides = (
  phrases: Phrase[],
  flatten: Mapping,
  height: number,
): Guide[] => {
  const level = phrases.filter((phrase) => axisOf(phrase, flatten) === 1);
  const firsts = level.map(({ baseline }) => baseline[0]);
  const lasts = level.map(({ baseline }) => lastOf(baseline));
  const isProse = (at: number) => level[at].baseline.length > PROSE_LENGTH;
  const rows = followers(
    lasts.map(flatten),
    firsts.map(flatten),
    1,
    ROW,
    height,
  ).flatMap((next, at): Guide[] =>
    next < 0 || (isProse(at) && isProse(next))
      ? []
      : [{ points: [lasts[at], firsts[next]], axis: 1, weight: WEIGHT.row }],
  );

  const margins = (["start", "end"] as const).flatMap((tip) => {
    const tips = level.map((phrase) => phrase[tip]);
    const flat = tips.map(flatten);
    const below = followers(flat, flat, 0, MARGIN, height);
    const [followed, used] = [new Set(below), new Set([-1])];
    return tips.flatMap((_, first): Guide[] => {
      if (followed.has(first)) return [];
      const points: Point[] = [];
      for (let at = first; !used.has(at); at = below[at]) {
        used.add(at);
        points.push(tips[at]);
      }
      return points.length < LEAST_MARGIN_LINES
        ? []
        : [{ points, axis: 0, weight: WEIGHT.margin }];
    });
  });
  return [...rows, ...margins];
};
