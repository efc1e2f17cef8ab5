import type { Box } from "./level/levelInk";
import { lastOf, lowest, pairsOf, splitBefore } from "./lists";
import { byLeft, lengthOf, toPiece, type Piece } from "./piece";
import { SUBHEAD_SCALE, type Setting } from "./setting";

const PAGE_NUMBER = /^(?:[-–—] ?)?(?:\d{1,4}|[ivx]{1,5})(?: ?[-–—])?$/;
const PAGE_COUNT =
  /^(?:page|p[aá]gina|seite|pág\.?) \d+(?: ?(?:of|de|von|sur|\/) ?\d+)?$/i;
/** A page with fewer lines of running text, such as a receipt, has no running head. */
const FEWEST_LINES = 6;
/** In sizes: from a head's middle to the text's, and between a number and a title. */
const LEAST_STEP = 1.7;
const WIDE_GAP = 4;
/** The share of the sheet's height that a foot with words in it lies within. */
const FOOT = 0.12;

const splitAtWideSpaces = ({ spans, size }: Piece) =>
  splitBefore(spans, (span, part) => span.left - lastOf(part).right > size).map(
    toPiece,
  );

const isRunningHead = (
  row: Piece[],
  step: number,
  isInMargin: boolean,
  setting: Setting,
) => {
  const { size, scaleOf } = setting;
  if (step < LEAST_STEP * size || row.length > 4) return false;
  if (row.some(({ text }) => PAGE_COUNT.test(text))) return true;
  const number = [row[0], lastOf(row)].find(({ text }) =>
    PAGE_NUMBER.test(text),
  );
  if (!number) return false;
  const titles = row.filter((piece) => piece !== number);
  if (!titles.length) return scaleOf(row) < 1.3 * SUBHEAD_SCALE;
  if (
    !isInMargin ||
    scaleOf(titles) > SUBHEAD_SCALE ||
    titles.some(({ text }) => /[:#]$/.test(text))
  )
    return false;
  // "2  Methods" is a section's number and name.
  return (
    number.text.length > 1 ||
    pairsOf(row).every(([a, b]) => b.left - a.right > WIDE_GAP * size)
  );
};

/** The first and last rows of a page, if they stand apart and hold its number. */
export const findRunningHeads = (
  pieces: Piece[],
  others: Box[],
  sheet: Box,
  setting: Setting,
) => {
  if (pieces.filter((piece) => setting.prose.has(piece)).length < FEWEST_LINES)
    return [[], []];
  return [1, -1].map((way) => {
    const depth = (piece: Piece) => way * piece.y;
    const edge = lowest(pieces, depth);
    const row = pieces
      .filter((piece) => depth(piece) < edge + 0.7 * setting.size)
      .sort(byLeft);
    const next = Math.min(
      lowest(
        pieces.filter((piece) => !row.includes(piece)),
        depth,
      ),
      lowest(others, (box) => way * (way > 0 ? box.top : box.bottom)),
    );
    const isInMargin =
      way > 0 || sheet.bottom + edge < FOOT * (sheet.bottom - sheet.top);
    return isRunningHead(
      row.flatMap(splitAtWideSpaces),
      next - edge,
      isInMargin,
      setting,
    )
      ? row
      : [];
  });
};

/** In sizes: two inner margins side by side. */
const NARROWEST_FOLD = 3;

/** Where a sheet that is two pages side by side is folded; nothing if it is one page. */
export const findFold = (
  pieces: Piece[],
  others: Box[],
  sheet: Box,
  { prose, size }: Setting,
) => {
  if (lengthOf(sheet) < 1.15 * (sheet.bottom - sheet.top)) return undefined;
  const text = [
    ...pieces.filter((piece) => piece.text.length > 1),
    ...others,
  ].sort(byLeft);
  const middle = (sheet.left + sheet.right) / 2;
  let reach = -Infinity;
  for (const [before, after] of pairsOf(text)) {
    reach = Math.max(reach, before.right);
    const fold = (reach + after.left) / 2;
    const slack = (after.left - reach) / 2 + lengthOf(sheet) / 20;
    if (
      after.left - reach < NARROWEST_FOLD * size ||
      Math.abs(fold - middle) > slack
    )
      continue;
    const lines = pieces.filter((piece) => prose.has(piece));
    const onLeft = lines.filter((line) => line.left < fold);
    const isLong = (line: Piece) =>
      (prose.get(line)?.lineCount ?? 0) >= FEWEST_LINES;
    if (onLeft.some(isLong) && lines.length > onLeft.length) return fold;
  }
  return undefined;
};
