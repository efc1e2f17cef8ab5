import { BULLET } from "../../page/listMarkers";
import type { Box } from "../level/levelInk";
import {
  groupBy,
  highest,
  lastOf,
  pairsOf,
  shareOf,
  splitBefore,
  sum,
} from "../lists";
import {
  middleOf,
  overlapOf,
  ratioOf,
  type Extent,
  type Piece,
} from "../piece";
import { findLineNumbers } from "../lineNumbers";
import { findProse } from "../prose";
import type { Row } from "../rows";
import { wordCount } from "../wording";
import { densityOf, isChart } from "./charts";
import { LONGEST_HEADING, type Frame } from "./frames";
import { isDrawnAt, stripOf, toBorders } from "./ruling";
import { columnsOf, piecesIn, rowsOf, type Grid, type GridCell } from "./grid";
import { toEntry } from "./tableLines";
import { isField, isValue } from "./values";

const FEWEST_CELLS_A_COLUMN = 1.6;
/** The share of a table's words that may stand in sentences across its columns. */
const MOST_PROSE = 0.4;

/** A text with more lines than this is an article, and no cell. */
export const LONGEST_TEXT = 14;
/** The share of a ruled table's words that may stand in such texts. */
const MOST_IN_ARTICLES = 0.3;
const MANY_CELLS = 40;
/** How many times larger than another the type of one row may be. */
const LIKE_ROWS = 2.5;

const INDEX_ENTRY = /\p{L}.*[\s,]\d{1,4}(?:\s?[,–-]\s?\d{1,4})*$/u;
const ADDRESS_LINE =
  /\b\d{4,5},? \p{Lu}\p{L}|\p{L},? \d{5}(?:-\d{4})?$|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\b[A-Z]\d[A-Z] \d[A-Z]\d\b|^\d+\w?,? \p{Lu}.* (?:St|Street|Rd|Road|Ave|Avenue|Lane|Way|Drive)\b/u;
const MARKER = /^(?:[^\p{L}\p{N}]{1,3}|\[?\d+(?:\.\d+)*[^\p{L}\p{N}]?)$/u;

/** Whether a frame's rules part articles, as in a newspaper, or the numbered pages of a transcript. */
export const holdsArticles = (
  grid: Grid,
  frame: Frame,
  pieces: Piece[],
): boolean => {
  const [{ size }] = pieces;
  const rows = rowsOf(grid);
  const isLabelled = (row: GridCell[]) =>
    row.length > 1 && sum(row[0].lines, wordCount) <= LONGEST_HEADING;
  const prose = findProse(pieces);
  const borders = toBorders(frame.across, size);
  const passages = groupBy(
    pieces.filter((piece) => prose.has(piece)),
    (piece) => prose.get(piece),
  );
  const isRuledOff = (line: Piece, above: Piece) =>
    borders
      .slice(stripOf(borders, above.y), stripOf(borders, line.y))
      .some((border) => isDrawnAt(border, middleOf(line)));
  // Where few rows are ruled off, any running text is an article.
  const longest = borders.length < rows.length / 3 ? 2 : LONGEST_TEXT;
  const articles = [...passages.values()]
    .flatMap((lines) =>
      splitBefore(lines, (line, text) => isRuledOff(line, lastOf(text))),
    )
    .filter((lines) => lines.length > longest);
  return (
    (sum(articles.flat(), wordCount) >
      MOST_IN_ARTICLES * sum(pieces, wordCount) &&
      shareOf(rows, isLabelled) < 0.8) ||
    findLineNumbers(pieces, prose).length > 0
  );
};

export const isRuledTable = (grid: Grid): boolean => {
  const rows = rowsOf(grid);
  const columns = new Set(
    grid.cells.flatMap((cell) => [cell.column, cell.lastColumn]),
  );
  const fullRows = rows.filter((row) => row.length > 1);
  // The dividers of a page make many rows and columns, with few cells in any.
  const isRegular =
    highest(rows, ({ length }) => length) > 0.5 * columns.size &&
    fullRows.length > 0.3 * rows.length;
  return (
    fullRows.length > 1 &&
    isRegular &&
    // The bars of a chart are ruled too, and leave empty columns between them.
    columns.size > 0.6 * (Math.max(...columns) + 1) &&
    !isChart(grid)
  );
};

/** Bullets, note marks or section numbers, each before a sentence or a title. */
const isList = (rows: GridCell[][]) =>
  shareOf(
    rows,
    ([first, ...rest]) =>
      rest.length === 1 &&
      (BULLET.test(first.lines[0].text) || MARKER.test(first.lines[0].text)) &&
      wordCount(rest[0].lines[0]) > 4,
  ) >= 0.5;

/** Sentences that run over the columns, which a few stray signs or subscripts made. */
const isMostlyProse = ({ cells }: Grid) => {
  const wordsIn = ({ lines }: GridCell) => sum(lines, wordCount);
  const sentences = cells.filter(
    (cell) =>
      cell.lastColumn > cell.column &&
      wordCount(cell.lines[0]) > LONGEST_HEADING,
  );
  return sum(sentences, wordsIn) > MOST_PROSE * sum(cells, wordsIn);
};

export const isOpenTable = (grid: Grid, pictures: Box[]): boolean => {
  const [all, columns] = [rowsOf(grid), columnsOf(grid)];
  const rows = all.filter((row) => row.length > 1);
  const pieces = piecesIn(grid);
  const isOnPicture = (piece: Piece) =>
    pictures.some(
      (box) =>
        overlapOf(box, piece) > 0 && piece.y > box.top && piece.y < box.bottom,
    );
  // Labels on a picture line up by chance, so it takes more of them.
  if (
    shareOf(pieces, isOnPicture) > 0.5 &&
    (rows.length < 4 ||
      densityOf(grid.cells, all.length) <
        (grid.cells.length > MANY_CELLS ? 0.5 : 0.75))
  )
    return false;
  // A masthead and its dateline, or a title beside small print.
  const sizes = rows.map((row) => highest(row, ({ lines }) => lines[0].size));
  if (rows.length === 2 && ratioOf(sizes[0], sizes[1]) > LIKE_ROWS)
    return false;
  // Two pairs of words are a page's head or foot, unless they are labels with their values.
  if (
    rows.length === 2 &&
    columns.length === 2 &&
    !rows.every(
      ([label, value]) =>
        isField(label.lines[0], value.lines[0]) ||
        (!isValue(label.lines[0]) && isValue(value.lines[0])),
    )
  )
    return false;
  return (
    rows.length > 1 &&
    // Cells that line up with nothing are a form's scattered fields.
    rows.flat().length >= FEWEST_CELLS_A_COLUMN * columns.length &&
    !isList(rows) &&
    !isMostlyProse(grid) &&
    !isChart(grid)
  );
};

const isAddress = (lines: Piece[]) => {
  const share = shareOf(lines, ({ text }) => ADDRESS_LINE.test(text));
  return (
    lines.length > 2 &&
    lines.length < 10 &&
    share > 0 &&
    share < 0.7 &&
    !ADDRESS_LINE.test(lines[0].text)
  );
};

const isIndex = (lines: Piece[]) =>
  lines.length > 3 &&
  shareOf(lines, ({ text }) => INDEX_ENTRY.test(text)) > 0.6 &&
  shareOf(
    pairsOf(lines),
    ([a, b]) =>
      a.text.toLowerCase().split(/[\s,]+\d/)[0] <
      b.text.toLowerCase().split(/[\s,]+\d/)[0],
  ) > 0.6;

/** Addresses side by side, or the columns of an index, which only share their baselines. */
export const findSeparateLists = (
  rows: Row[],
  columns: Extent[],
): Piece[][] | undefined => {
  const lists = columns.map((): Piece[] => []);
  for (const piece of rows.flatMap((row) => row.pieces))
    lists[toEntry(piece, columns).column].push(piece);
  return lists.every(isAddress) || lists.every(isIndex) ? lists : undefined;
};
