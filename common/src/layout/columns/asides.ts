import { isCaption } from "../captions";
import { best, highest, lastOf, lowest, shareOf, sum } from "../lists";
import {
  areLevel,
  byLeft,
  byY,
  overlapOf,
  sizeRatio,
  type Piece,
} from "../piece";
import { HEADLINE_SCALE, LONGEST_DISPLAY, type Setting } from "../setting";
import { endsSentence, startsInLowerCase, startsWithoutCase } from "../wording";
import { areaOf, byTop, coverOf, isRule, type Unit } from "./units";

const follow = (host: Unit, aside: Unit) => {
  if (!isRule(aside)) (host.asides ??= []).push(aside);
};

/** Wide spaces in a few justified lines may line up, and make a passage of their ends. */
const isSplitOff = (line: Piece, piece: Piece) =>
  areLevel(line, piece, 0.25) &&
  sizeRatio(line, piece) < 1.15 &&
  overlapOf(line, piece) > -2.5 * line.size;

/** An inset stands beside the passage's lines, with white around it and type of its own. */
const isPartOf = (host: Unit, { pieces, isProse }: Unit) => {
  const isOnLine = (piece: Piece) => {
    const level = host.pieces.filter((line) => areLevel(line, piece, 0.7));
    return level.some(
      (line) =>
        overlapOf(line, piece) > -line.size / 2 ||
        (isProse
          ? isSplitOff(line, piece)
          : sizeRatio(line, piece) < HEADLINE_SCALE),
    );
  };
  return (
    pieces.length > 0 &&
    (startsInLowerCase(pieces[0].text) || shareOf(pieces, isOnLine) > 0.5)
  );
};

/** Lifts out what a passage flows around. A loose end of one of its lines rejoins it. */
export const liftInsets = (units: Unit[], setting: Setting): Unit[] => {
  const passages = units.filter((unit) => unit.isProse);
  return units.filter((unit) => {
    const hosts = passages.filter(
      (other) => coverOf(unit, other) > 0 && areaOf(other) > 2 * areaOf(unit),
    );
    const host = best(hosts, (other) => -other.left);
    if (!host || sum(hosts, (other) => coverOf(unit, other)) < 0.6) return true;
    if (isPartOf(host, unit) && !isCaption(unit.pieces, setting))
      host.pieces = [...host.pieces, ...unit.pieces].sort(byY);
    else follow(host, unit);
    return false;
  });
};

/** Running text in the page's usual type. */
export const isBodyText = (unit: Unit, setting: Setting): boolean =>
  Boolean(unit.isProse) &&
  !isHeadline(unit, setting) &&
  !isCaption(unit.pieces, setting);

export const isHeadline = (unit: Unit, { scaleOf }: Setting): boolean =>
  unit.pieces.length > 0 &&
  unit.pieces.length <= LONGEST_DISPLAY &&
  scaleOf(unit.pieces) >= HEADLINE_SCALE &&
  unit.pieces.some(({ text }) => /\p{L}{2}/u.test(text));

/** Of passages given nearest first, the nearest in each column, from the left. */
const nearestOfColumns = (passages: Unit[]) => {
  const nearest: Unit[] = [];
  for (const passage of passages)
    if (nearest.every((other) => overlapOf(passage, other) <= 0))
      nearest.push(passage);
  return nearest.sort(byLeft);
};

const isDisplayedSentence = (lines: Piece[]) =>
  lines.length > 1 && /[.”"»。]$/.test(lastOf(lines).text);

/**
 * Lifts out the captions, quotations, panels and rules that lie across columns
 * whose text goes on beneath them, so that each column is read to its foot.
 */
export const liftInterruptions = (units: Unit[], setting: Setting): Unit[] => {
  const passages = units
    .filter((unit) => isBodyText(unit, setting))
    .sort(byTop);
  const titles = units.filter(
    (unit) => isHeadline(unit, setting) && !isDisplayedSentence(unit.pieces),
  );
  return units.filter((unit) => {
    const crossed = passages.filter(
      (other) => other !== unit && overlapOf(unit, other) > 0,
    );
    const above = nearestOfColumns(
      crossed.filter(({ bottom }) => bottom < unit.top).reverse(),
    );
    const below = nearestOfColumns(
      crossed.filter(({ top }) => top > unit.bottom),
    );
    if (above.length < 2 || below.length < 2) return true;
    const [ending, opening] = [
      lastOf(above[0].pieces).text,
      below[0].pieces[0].text,
    ];
    const [top, bottom] = [
      highest(above, (each) => each.bottom),
      lowest(below, (each) => each.top),
    ];
    const isBetween = (other: Unit) =>
      other.top > top &&
      other.bottom < bottom &&
      [unit, ...below].some((each) => overlapOf(other, each) > 0);
    const isAside = () =>
      (unit.contents ||
        isCaption(unit.pieces, setting) ||
        (unit.isProse && setting.isSmaller(unit.pieces)) ||
        isHeadline(unit, setting)) &&
      !titles.some(isBetween);
    const goesOn = endsSentence(ending)
      ? !startsInLowerCase(opening) && isAside()
      : startsInLowerCase(opening) || (startsWithoutCase(opening) && isAside());
    if (goesOn) follow(above[0], unit);
    return !goesOn;
  });
};
