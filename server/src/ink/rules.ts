import { median, shareOf } from "@right-click/common/layout/lists";
import type { Rule } from "@right-click/common/page/ink";
import type { Point } from "@right-click/common/page/words";
import { grow } from "@/documents/rect";
import { holds } from "@/ink/boxes";
import type { Plane } from "@/ink/inkMask";
import { heightOf, type Mark } from "@/ink/marks";
import type { Ledger } from "@/ink/ledger";

/** In units. */
const LEAST_LENGTH = { level: 2, upright: 1 };
const GREATEST_THICKNESS = 0.3;
const GREATEST_BREAK = 0.12;
const GREATEST_SAG = 0.15;
/** The rest of a rule may be broken, or touched by letters and other rules. */
const LEAST_CLEAR_SHARE = 0.65;
/** Among words, only a line with this much of its ink is taken for a rule. */
const WHOLE_SHARE = 0.98;
const GREATEST_SLOPE = 0.15;
/** Of a word's height: a line between these is a part of its letters. */
const CORE = { top: 0.12, bottom: 0.75 };

/** What a rule's pixels hold in the mask, in place of 1. */
const RULE = 2;

/** The mask, seen along one of its axes. */
type View = {
  axis: keyof typeof LEAST_LENGTH;
  data: Uint8Array;
  length: number;
  breadth: number;
  alongStep: number;
  acrossStep: number;
  pointAt: (along: number, across: number) => Point;
};

/** Where a line passes at one step along it. It is clear if nothing else touches it there. */
type Section = {
  along: number;
  middle: number;
  thickness: number;
  isClear: boolean;
};

const viewsOf = ({ data, width, height }: Plane): View[] => [
  {
    axis: "level",
    data,
    length: width,
    breadth: height,
    alongStep: 1,
    acrossStep: width,
    pointAt: (x, y) => [x, y],
  },
  {
    axis: "upright",
    data,
    length: height,
    breadth: width,
    alongStep: width,
    acrossStep: 1,
    pointAt: (y, x) => [x, y],
  },
];

const isInk = (view: View, along: number, across: number) =>
  across >= 0 &&
  across < view.breadth &&
  view.data[along * view.alongStep + across * view.acrossStep] > 0;

/** Follows thin ink one way from a section, across small breaks and what crosses it. */
const follow = (view: View, start: Section, step: 1 | -1, unit: number) => {
  const widest =
    Math.min(GREATEST_THICKNESS * unit, 1.5 * start.thickness + 1) + 1;
  const sections: Section[] = [];
  let { middle } = start;
  let [kept, sinceInk, sinceClear] = [0, 0, 0];
  for (
    let along = start.along + step;
    along >= 0 && along < view.length;
    along += step
  ) {
    let first = Math.floor(middle);
    if (!isInk(view, along, first))
      first += isInk(view, along, first - 1) ? -1 : 1;
    let end = first;
    while (end - first <= widest && isInk(view, along, end)) end++;
    if (end > first)
      while (end - first <= widest && isInk(view, along, first - 1)) first--;
    const thickness = end - first;
    const isClear = thickness > 0 && thickness <= widest;
    sinceInk = thickness > 0 ? 0 : sinceInk + 1;
    sinceClear = isClear ? 0 : sinceClear + 1;
    if (sinceInk > GREATEST_BREAK * unit || sinceClear > unit) break;
    if (isClear) middle += ((first + end) / 2 - middle) / 3;
    sections.push({ along, middle, thickness, isClear });
    if (thickness > 0 && sinceClear <= GREATEST_THICKNESS * unit)
      kept = sections.length;
  }
  return sections.slice(0, kept);
};

/** Cuts a bent line into pieces that are as good as straight. */
const straightPieces = (
  sections: Section[],
  sag: number,
): [Section, Section][] => {
  const [first, last] = [sections[0], sections[sections.length - 1]];
  const slope = (last.middle - first.middle) / (last.along - first.along);
  const isStraight = sections.every(
    ({ along, middle }) =>
      Math.abs(first.middle + slope * (along - first.along) - middle) <= sag,
  );
  if (isStraight || sections.length < 3) return [[first, last]];
  const half = sections.length >> 1;
  return [
    ...straightPieces(sections.slice(0, half + 1), sag),
    ...straightPieces(sections.slice(half), sag),
  ];
};

const erase = (
  { data, breadth, alongStep, acrossStep }: View,
  sections: Section[],
  usual: number,
) => {
  for (const { along, middle, thickness, isClear } of sections) {
    const half = isClear ? thickness / 2 + 1 : usual / 2 + 0.5;
    const end = Math.min(breadth, Math.round(middle + half));
    for (
      let across = Math.max(0, Math.round(middle - half));
      across < end;
      across++
    )
      if (data[along * alongStep + across * acrossStep])
        data[along * alongStep + across * acrossStep] = RULE;
  }
};

/** How many of a line's two ends lie on rules. */
const endsOnRules = (
  { data, alongStep, acrossStep }: View,
  sections: Section[],
) =>
  [sections.slice(0, 3), sections.slice(-3)].filter((end) =>
    end.some(
      ({ along, middle }) =>
        data[along * alongStep + Math.floor(middle) * acrossStep] === RULE,
    ),
  ).length;

/** Each place where thin ink, not yet known as a rule, crosses the view at `along`. */
const seedsAt = (
  { data, breadth, alongStep, acrossStep }: View,
  along: number,
  unit: number,
) => {
  const seeds: Section[] = [];
  for (
    let across = 0, thickness = 0, at = along * alongStep;
    across <= breadth;
    across++, at += acrossStep
  ) {
    if (across < breadth && data[at] === 1) {
      thickness++;
      continue;
    }
    if (thickness > 0 && thickness <= GREATEST_THICKNESS * unit)
      seeds.push({
        along,
        middle: across - thickness / 2,
        thickness,
        isClear: true,
      });
    thickness = 0;
  }
  return seeds;
};

/** A large letter's stem, a row of serifs, a dash within a line, or the bar that joins Hindi letters. */
const isLettering = (
  points: Point[],
  isLevel: boolean,
  isWhole: boolean,
  words: Ledger,
) => {
  const holders = points.map((point) => words.at(point, words.unit / 4));
  if (shareOf(holders, Boolean) < 0.6) return false;
  if (!isLevel) {
    const word = holders[holders.length >> 1];
    return (
      !isWhole ||
      (word &&
        points.every((point) => holds(grow(word, heightOf(word) / 6), point)))
    );
  }
  const depths = holders.flatMap((word, i) =>
    word ? [(points[i][1] - word.top) / heightOf(word)] : [],
  );
  const depth = median(depths);
  return (
    depth > 0 &&
    depth < 1 &&
    (!isWhole || (depth > CORE.top && depth < CORE.bottom))
  );
};

/** The rules that a line makes, if it is long, clear and straight enough, and no part of the text. */
const rulesAlong = (
  sections: Section[],
  view: View,
  ledger: Ledger,
): Rule[] => {
  const { unit } = ledger;
  const pointOf = ({ along, middle }: Section) =>
    view.pointAt(along + 0.5, middle);
  const clear = sections.filter(({ isClear }) => isClear);
  const rise = sections[sections.length - 1].middle - sections[0].middle;
  if (
    clear.length < LEAST_CLEAR_SHARE * sections.length ||
    Math.abs(rise) > GREATEST_SLOPE * sections.length
  )
    return [];
  const pieces = straightPieces(sections, GREATEST_SAG * unit);
  if (sections.length < pieces.length * LEAST_LENGTH[view.axis] * unit)
    return [];
  // A short line must end on a rule. One that joins two is the side of a cell, even within a word.
  const anchors = endsOnRules(view, sections);
  if (anchors === 0 && sections.length < LEAST_LENGTH.level * unit) return [];
  const probes = sections.filter((_, i) => i % 8 === 0).map(pointOf);
  const isWhole = shareOf(sections, ({ thickness }) => thickness) > WHOLE_SHARE;
  if (
    !(anchors === 2 && isWhole) &&
    isLettering(probes, view.axis === "level", isWhole, ledger)
  )
    return [];
  const thickness = median(clear.map((section) => section.thickness));
  return pieces.map(([from, to]) => ({
    from: pointOf(from),
    to: pointOf(to),
    thickness,
  }));
};

/** Finds the sheet's rules, and takes them out of its mask, so that letters come free of them. */
export const liftRules = (ledger: Ledger): Rule[] => {
  const { mask, unit } = ledger;
  const rules: Rule[] = [];
  for (const view of viewsOf(mask)) {
    const leastLength = LEAST_LENGTH[view.axis] * unit;
    for (
      let along = 0;
      along < view.length;
      along += Math.ceil(0.8 * leastLength)
    )
      for (const seed of seedsAt(view, along, unit)) {
        const back = follow(view, seed, -1, unit);
        const ahead = follow(view, seed, 1, unit);
        if (back.length + ahead.length < leastLength) continue;
        const sections = [...back.reverse(), seed, ...ahead];
        const found = rulesAlong(sections, view, ledger);
        if (found.length > 0) erase(view, sections, found[0].thickness);
        rules.push(...found);
      }
  }
  return rules;
};

/** Whether a mark is only a rough edge or a corner that a lifted rule left behind. */
export const isScrapOfRule = (mark: Mark, { data, width }: Plane) => {
  let contact = 0;
  for (let y = mark.top - 1; y <= mark.bottom; y++)
    for (let x = mark.left - 1; x <= mark.right; x++)
      if (data[y * width + x] === RULE) contact += 1;
  return contact > mark.area / 5;
};
