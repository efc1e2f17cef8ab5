import { boxAround, depthOf, transpose, type Box } from "../level/levelInk";
import { groupBy, indexBy, lastOf, pairsOf, splitBefore, sum } from "../lists";
import { lengthOf, type Piece } from "../piece";
import { startsCaptionOrNote, wordCount } from "../wording";
import {
  drawnShareOf,
  isDrawnAt,
  toBorders,
  toStrips,
  type Rules,
} from "./ruling";

/** The share of a frame's width that its top or its foot must be drawn along. */
const SHORTEST_LID = 0.35;

/** Rules that meet, and the box around them. */
export type Frame = Box & Rules;

/** In sizes: rules that end this near each other meet. */
const REACH = 0.75;
/** A longer text over all the columns is a title or a note. */
export const LONGEST_HEADING = 7;

/** A table has a rule between its columns. Boxes joined by lines, as in a diagram, have no top or foot. */
const mayHoldTable = (frame: Frame, size: number) => {
  const borders = toBorders(frame.across, size);
  return (
    frame.down.some(
      ({ left }) => left > frame.left + size && left < frame.right - size,
    ) &&
    [borders[0], lastOf(borders)].some(
      (border) => drawnShareOf(border, frame) > SHORTEST_LID,
    )
  );
};

/** Groups the rules that meet. The smallest frames come first, as they may lie in others. */
export const findFrames = ({ across, down }: Rules, size: number): Frame[] => {
  const reach = REACH * size;
  const parents = new Map<Box, Box>();
  const rootOf = (rule: Box) => {
    let root = rule;
    for (let next = parents.get(root); next; next = parents.get(root))
      root = next;
    if (root !== rule) parents.set(rule, root);
    return root;
  };
  const uprightsIn = indexBy(down, ({ left }) => left);
  for (const rule of across)
    for (const upright of uprightsIn(rule.left - reach, rule.right + reach)) {
      if (upright.top > rule.top + reach || upright.bottom < rule.top - reach)
        continue;
      const [root, other] = [rootOf(upright), rootOf(rule)];
      if (root !== other) parents.set(other, root);
    }
  const acrossOf = groupBy(across, rootOf);
  return [...groupBy(down, rootOf)]
    .map(([root, down]) => ({ down, across: acrossOf.get(root) ?? [] }))
    .filter(({ across }) => across.length > 0)
    .map((rules) => ({
      ...rules,
      ...boxAround([...rules.across, ...rules.down]),
    }))
    .filter((frame) => mayHoldTable(frame, size))
    .sort((a, b) => lengthOf(a) * depthOf(a) - lengthOf(b) * depthOf(b));
};

/**
 * The parts of a frame that may each be a table. A title and notes in boxes of
 * their own are left out, and tables that touch are parted.
 */
export const splitFrame = (frame: Frame, pieces: Piece[], size: number) => {
  const borders = toBorders(frame.across, size);
  const uprights = toBorders(frame.down.map(transpose), size).filter(
    ({ at }) => at > frame.left + size && at < frame.right - size,
  );
  const bands = toStrips(pieces, borders).map(([strip, pieces]) => {
    const top = borders[strip - 1]?.at ?? frame.top;
    const bottom = borders[strip]?.at ?? frame.bottom;
    const dividers = uprights.filter((border) =>
      isDrawnAt(border, (top + bottom) / 2),
    );
    const isOneText =
      pairsOf(pieces).filter(([a, b]) => b.y - a.y < size / 2).length <
      pieces.length / 4;
    const isProse =
      sum(pieces, wordCount) > LONGEST_HEADING ||
      startsCaptionOrNote(pieces[0].text);
    return {
      top,
      bottom,
      pieces,
      dividers,
      isText: !dividers.length && isOneText,
      isProse,
    };
  });
  type Band = (typeof bands)[number];
  const first = bands.findIndex((band) => !band.isText || !band.isProse);
  const last = bands.findLastIndex((band) => !band.isText);
  const isAside = (band: Band) =>
    band.isText &&
    (band.pieces.length > 3 || startsCaptionOrNote(band.pieces[0].text));
  const lacks = (a: Band, b: Band) =>
    a.dividers.filter((border) => !b.dividers.includes(border)).length;
  const kept = bands.slice(first, last + 1);
  const startsTable = (band: Band, table: Band[], index: number) => {
    const [previous, next] = [lastOf(table), kept.at(index + 1)];
    if (isAside(band) || isAside(previous)) return true;
    return (
      table.length > 1 &&
      next !== undefined &&
      lacks(previous, band) > 0 &&
      lacks(band, previous) > 0 &&
      !lacks(band, next) &&
      !lacks(table[table.length - 2], previous)
    );
  };
  return splitBefore(kept, startsTable).map((table) => {
    const box = {
      left: frame.left,
      right: frame.right,
      top: table[0].top,
      bottom: lastOf(table).bottom,
    };
    const down = frame.down.filter(
      (rule) =>
        rule.top < box.bottom - size / 2 && rule.bottom > box.top + size / 2,
    );
    return {
      frame: { ...box, across: frame.across, down },
      pieces: table.flatMap((band) => band.pieces),
    };
  });
};
