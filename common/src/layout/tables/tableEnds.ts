import type { Box } from "../level/levelInk";
import { lastOf, lowest, shareOf, takeWhile } from "../lists";
import { extentOf, sizeRatio, type Extent, type Piece } from "../piece";
import { LONGEST_CELL } from "../prose";
import type { Row } from "../rows";
import { startsCaptionOrNote, wordCount } from "../wording";
import { LONGEST_HEADING } from "./frames";
import { rulesAcross } from "./ruling";
import { columnsUnder, findColumns } from "./tableColumns";
import { toTableLine } from "./tableLines";
import { endsInPrice, isAmount } from "./values";
import { gatherRows } from "./tableRows";

/** Against the table's type. */
const LARGEST_HEADING = 1.4;

/** In sizes: from a line's middle to the rule that closes its cell. */
const FARTHEST_RULE = 2;
const FARTHEST_HEADING = 2.6;
/** How many rows over a header are looked at, to see if they are fields. */
export const FIELDS_SEEN = 3;

export const isCaption = ({ pieces }: Row): boolean =>
  startsCaptionOrNote(pieces[0].text);

export const hasCells = (row: Row): boolean =>
  row.pieces.length > 2 || (row.pieces.length === 2 && !isCaption(row));

/** A date or a serial number, as against a year in a heading. */
const REFERENCE = /\d{5}|\d[/.-]\d\d?[/.-]\d/;

/** Whether rows are fields over a bill's items, such as its number and date, rather than their headings. */
export const areFields = (rows: Row[], header: Row): boolean =>
  rows.length > 1 &&
  rows.every(({ pieces }) => pieces[0].left < header.pieces[0].right) &&
  shareOf(rows, ({ pieces }) => pieces.length < header.pieces.length) > 0.5 &&
  rows.some(({ pieces }) => pieces.some(({ text }) => REFERENCE.test(text))) &&
  !rows.some(({ pieces }) => endsInPrice(lastOf(pieces))) &&
  header.pieces.length > 2 &&
  !header.pieces.some(({ text }) => /\d|:$/.test(text));

const isLong = (piece: Piece) => wordCount(piece) > LONGEST_HEADING;

/** A mark with its note: two pieces, but no cells. */
export const isNote = ({ pieces }: Row, columns: Extent[]): boolean =>
  pieces.length === 2 &&
  isLong(pieces[1]) &&
  columnsUnder(pieces[1], columns).length > 1;

/** How many of the lines under a table's last row are the rest of its cells. */
export const countTail = (
  table: Row[],
  lines: Row[],
  across: Box[],
): number => {
  const columns = findColumns(table);
  const last = lastOf(table);
  const foot = lowest(
    rulesAcross(columns, across).filter(({ top }) => top > last.y),
    ({ top }) => top,
  );
  const inside = takeWhile(
    lines.slice(0, 2 * LONGEST_CELL),
    (row, index) =>
      row.pieces.length === 1 &&
      row.y < foot &&
      !isCaption(row) &&
      columnsUnder(row.pieces[0], columns).length < 2 &&
      row.y - (lines[index - 1] ?? last).y < 2 * row.size,
  );
  if (inside.length && foot - lastOf(inside).y < FARTHEST_RULE * last.size)
    return inside.length;
  const [first] = gatherRows(
    [last, ...inside].map((row) => toTableLine(row, columns)),
  );
  return first.length - 1;
};

/** How many of the lines over a table, from the nearest up, are more of its headings. */
export const countHead = (
  table: Row[],
  lines: Row[],
  across: Box[],
): number => {
  if (areFields(lines.slice(-FIELDS_SEEN), table[0])) return 0;
  const columns = findColumns(table);
  const rules = rulesAcross(columns, across);
  const above = lines.slice(-2 * LONGEST_CELL).reverse();
  const isRuledOff = (row: Row, below: Row) =>
    rules.some(({ top }) => row.y < top && top < below.y);
  const isUnderRule = (row: Row) =>
    rules.some(
      ({ top }) => top < row.y && row.y - top < FARTHEST_RULE * row.size,
    );
  const isOverColumns = (row: Row) =>
    lastOf(row.pieces).left > columns[0].right;
  const isTitle = (row: Row) =>
    isCaption(row) ||
    row.pieces.some(
      (piece) =>
        piece.left < columns[0].right &&
        piece.right > columns[1].left + row.size &&
        (row.pieces.length === 1 || isLong(piece)),
    );
  let hasHeader = !table[0].pieces.slice(1).some(isAmount);
  const near = takeWhile(above, (row, index) => {
    const [below, before] = [above[index - 1] ?? table[0], above.at(index + 1)];
    const endsTitle =
      before &&
      isTitle(before) &&
      !isRuledOff(before, row) &&
      row.pieces.length === 1 &&
      row.y - before.y < Math.min(1.5 * row.size, below.y - row.y);
    const isBeyondTop =
      hasHeader &&
      isRuledOff(row, below) &&
      !(isUnderRule(row) && isOverColumns(row));
    hasHeader ||= hasCells(row);
    return (
      below.y - row.y < FARTHEST_HEADING * row.size &&
      sizeRatio(row, table[0]) < LARGEST_HEADING &&
      lastOf(row.pieces).right < extentOf(columns).right + 3 * row.size &&
      !(isTitle(row) || endsTitle || isBeyondTop)
    );
  });
  return (
    near.findLastIndex((row) => isUnderRule(row) || isOverColumns(row)) + 1
  );
};
