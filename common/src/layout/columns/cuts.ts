import { boxAround, depthOf, type Box } from "../level/levelInk";
import { best, countBelow, groupBy, lastOf, splitBefore, sum } from "../lists";
import { byLeft, byY, middleOf, type Extent } from "../piece";
import { SUBHEAD_SCALE, type Setting } from "../setting";
import { wordCount } from "../wording";
import {
  clustersBeside,
  findChannels,
  toClusters,
  type Channel,
  type Cluster,
} from "./channels";
import { hasColumnRule } from "./columnRules";
import {
  banksOf,
  cutsTable,
  formsRows,
  gutterStrength,
  isLeftOf,
} from "./gutters";
import {
  byTop,
  isRule,
  piecesOf,
  sharedDepth,
  toBands,
  type Unit,
} from "./units";

/** White across the whole width, in sizes, that can end a set of columns. */
const SECTION_GAP = 1.05;

type Band = Box & { units: Unit[]; clusters: Cluster[] };

/** Bands with little white between them, and their units that border on a channel. */
type Section = { first: number; last: number; units: Unit[]; strength: number };

const linesOf = (units: Unit[]) => piecesOf(units).sort(byY);

const strengthOf = (units: Unit[], channel: Channel, setting: Setting) => {
  const isLeft = isLeftOf(channel);
  // A panel or a ruled table is whole, so nothing beside it shares its rows.
  const isBesideWhole = units.some(
    (whole) =>
      (whole.table ?? whole.contents) &&
      units.some(
        (unit) =>
          !isRule(unit) &&
          isLeft(unit) !== isLeft(whole) &&
          sharedDepth(unit, whole) > 0,
      ),
  );
  return isBesideWhole || hasColumnRule(units, channel, setting)
    ? Infinity
    : gutterStrength(linesOf(units), channel, setting);
};

/**
 * A channel runs on past its columns into whatever happens to leave it free: a
 * running head, a paragraph's short last line, or a table as wide as the page.
 */
const isOutside = ({ units, strength }: Section, channel: Channel) => {
  if (strength || units.some((unit) => unit.table ?? unit.contents))
    return false;
  const banks = banksOf(linesOf(units), channel);
  return Math.max(banks[0].length, banks[1].length) <= 1 || cutsTable(banks);
};

/** The bands in which a channel parts columns, if it does. */
const toGutter = (
  channel: Channel,
  bands: Band[],
  setting: Setting,
): Channel | undefined => {
  const { prose, size, scaleOf, isBolder } = setting;
  const places = Array.from(
    { length: channel.last - channel.first + 1 },
    (_, at) => channel.first + at,
  );
  const sections = splitBefore(
    places,
    (at) => at > 0 && bands[at].top - bands[at - 1].bottom > SECTION_GAP * size,
  ).map((group): Section => {
    const units = group
      .flatMap((at) => clustersBeside(bands[at].clusters, channel))
      .flatMap((cluster) => cluster.units);
    return {
      first: group[0],
      last: lastOf(group),
      units,
      strength: strengthOf(units, channel, setting),
    };
  });
  const headsRightColumn = ({ units }: Section) =>
    piecesOf(units).some(
      (piece) =>
        !isLeftOf(channel)(piece) &&
        (scaleOf([piece]) > SUBHEAD_SCALE || isBolder([piece])),
    );
  const start = sections.findIndex(
    (section) =>
      !isOutside(section, channel) ||
      (headsRightColumn(section) &&
        !cutsTable(banksOf(linesOf(section.units), channel))),
  );
  const end = sections.findLastIndex((section) => !isOutside(section, channel));
  if (end < 0) return undefined;
  const inner = sections.slice(start, end + 1);
  // Only running text carries on below a gap; labels are read band by band.
  const wordyLines = piecesOf(inner.flatMap(({ units }) => units)).filter(
    (piece) => prose.get(piece)?.isCallout === false && wordCount(piece) >= 4,
  );
  const strongest = best(inner, ({ strength }) => strength);
  const kept = inner.filter(
    (each) => wordyLines.length > 3 || each === strongest,
  );
  const units = kept.flatMap((section) => section.units);
  const strength =
    sum(kept, (section) => section.strength) ||
    (kept.length > 1 ? strengthOf(units, channel, setting) : 0);
  if (
    !strength ||
    (strength < Infinity && formsRows(linesOf(units), channel, prose))
  )
    return undefined;
  return { ...channel, first: kept[0].first, last: lastOf(kept).last };
};

const toColumns = (units: Unit[], gutters: Extent[]) => {
  const sorted = [...gutters].sort(byLeft);
  return [
    ...groupBy(units, (unit) => countBelow(sorted, middleOf(unit), middleOf)),
  ]
    .sort(([a], [b]) => a - b)
    .map(([, column]) => column);
};

/**
 * Where passages stand side by side with no white all the way down, as around a
 * slanted picture: the gap between two of them that the least text crosses.
 */
const leastCrossedGap = ({ units, clusters }: Band, { size }: Setting) => {
  const gaps = clusters.flatMap((cluster) => {
    const passages = cluster.units.filter(
      (unit) => unit.isProse || unit.contents,
    );
    return passages.flatMap((a) =>
      passages
        .filter(
          (b) =>
            middleOf(a) < b.left &&
            a.right < middleOf(b) &&
            sharedDepth(a, b) > 1.5 * size,
        )
        .map((b) => ({
          left: (a.right + b.left) / 2,
          right: (a.right + b.left) / 2,
        })),
    );
  });
  return best(
    gaps,
    (gap) =>
      -sum(
        units,
        (unit) =>
          depthOf(unit) *
          Math.max(0, Math.min(gap.left - unit.left, unit.right - gap.left)),
      ),
  );
};

/**
 * Cuts units at their deepest gutter into what is above, its columns and what
 * is below. There is nothing to cut if they read from top to bottom.
 */
export const cutAtGutter = (
  units: Unit[],
  setting: Setting,
): Unit[][] | undefined => {
  const bands = toBands([...units].sort(byTop)).map((band): Band => ({
    ...boxAround(band),
    units: band,
    clusters: toClusters(band),
  }));
  const unitsIn = (from: number, to?: number) =>
    bands.slice(from, to).flatMap((band) => band.units);
  const cut = (first: number, last: number, gutters: Extent[]) => [
    unitsIn(0, first),
    ...toColumns(unitsIn(first, last + 1), gutters),
    unitsIn(last + 1),
  ];
  const gutters = findChannels(
    bands.map((band) => band.clusters),
    setting.size,
  ).flatMap((channel) => toGutter(channel, bands, setting) ?? []);
  // A cut at the top of such a gutter would part the other's columns from their headlines.
  const startsWithinOther = ({ first }: Channel) =>
    gutters.some((other) => other.first < first && first <= other.last);
  const deepest = best(
    gutters.filter((gutter) => !startsWithinOther(gutter)),
    ({ first, last }) => bands[last].bottom - bands[first].top,
  );
  if (deepest) {
    const { first, last } = deepest;
    return cut(
      first,
      last,
      gutters.filter((each) => each.first === first && each.last === last),
    );
  }
  for (const [at, band] of bands.entries()) {
    const gap = leastCrossedGap(band, setting);
    if (gap) return cut(at, at, [gap]);
  }
  return undefined;
};
