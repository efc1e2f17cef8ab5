import type { Box } from "../level/levelInk";
import { lastOf, splitBefore } from "../lists";
import { lengthOf, widen, type Piece } from "../piece";
import type { Setting } from "../setting";
import type { InkTable } from "../tables/grid";
import { liftInsets, liftInterruptions } from "./asides";
import { cutAtColumnRule } from "./columnRules";
import { cutAtGutter } from "./cuts";
import { findRoofs } from "./headlines";
import { gatherPanels, gatherPlots } from "./panels";
import { byTop, isRule, toUnits, type Unit } from "./units";

/** A part of a page that reads from top to bottom, or a table that ink revealed. */
export type Column = {
  pieces: Piece[];
  table?: InkTable;
  /** The frame or shaded panel that it stands in. */
  panel?: Box;
  /** Text flows around it or past it. */
  isAside?: boolean;
};

const read = (units: Unit[], setting: Setting): Column[] => {
  if (!units.length) return [];
  const parts = (
    cutAtColumnRule(units, setting) ?? cutAtGutter(units, setting)
  )?.filter((part) => part.length);
  if (parts && parts.length > 1)
    return parts.flatMap((part) => read(part, setting));
  const standsAlone = (unit: Unit) => Boolean(unit.table ?? unit.contents);
  return splitBefore(
    units.filter((unit) => !isRule(unit)).sort(byTop),
    (unit, group) =>
      standsAlone(unit) ||
      standsAlone(group[0]) ||
      (Boolean(lastOf(group).asides) && unit.top > lastOf(group).bottom),
  ).flatMap((group): Column[] => {
    const [first] = group;
    const asides = read(
      group.flatMap((unit) => unit.asides ?? []),
      setting,
    );
    return [
      ...(first.contents
        ? read(first.contents, setting).map((column) => ({
            ...column,
            panel: first,
          }))
        : [
            {
              pieces: group.flatMap((unit) => unit.pieces),
              table: first.table,
            },
          ]),
      ...asides.map((column) => ({ ...column, isAside: true })),
    ];
  });
};

/** In sizes: a shorter rule is an underline or a dash between items. */
const SHORTEST_DIVIDER = 8;

/**
 * Puts a page's parts in the order of its columns. `roofs` holds, for each line
 * of a headline, how far its article reaches.
 */
export const splitIntoColumns = (
  pieces: Piece[],
  tables: InkTable[],
  plots: Box[],
  setting: Setting,
) => {
  const { prose, ink, size } = setting;
  const rules = ink.across
    .filter((rule) => lengthOf(rule) > SHORTEST_DIVIDER * size)
    .map((rule) => ({ ...rule, ...widen(rule, -1.5 * size), pieces: [] }));
  const texts = liftInsets(
    gatherPanels(gatherPlots(toUnits(pieces, tables, prose), plots), setting),
    setting,
  );
  const units = liftInterruptions([...texts, ...rules], setting);
  const roofs = [...findRoofs(units, setting)];
  return {
    columns: read(
      [...units, ...roofs.map(([, roof]) => ({ ...roof, pieces: [] }))],
      setting,
    ),
    roofs: new Map(
      roofs.flatMap(([{ pieces }, roof]) =>
        pieces.map((piece) => [piece, roof]),
      ),
    ),
  };
};
