import { lastOf, median, pairsOf, quantile, splitBefore } from "../lists";
import { joinPieces, type Extent, type Piece } from "../piece";
import type { Row } from "../rows";
import { isFigure, startsInLowerCase, wordCount } from "../wording";
import type { Grid } from "./grid";
import { columnsUnder, cutAtColumns, toCells } from "./tableColumns";

/** One baseline of a table: what each column has on it. */
type TableLine = {
  row: Row;
  cells: (Piece | undefined)[];
  isSpanning: boolean;
};

const HEADER_LINES = 2;

const countFigures = (row?: Row) =>
  row?.pieces.filter(({ text }) => isFigure(text)).length ?? 0;

/** A header stands at the top, or further down where the figures start. */
const mayBeHeader = (rows: Row[], index: number) =>
  index < HEADER_LINES ||
  (!/\d/.test(joinPieces(rows[index].pieces).text) &&
    countFigures(rows[index + 1]) > 1);

const carriesOn = (above: Piece, below: Piece) =>
  startsInLowerCase(below.text) ||
  /^[(&]/.test(below.text) ||
  /[a-z]-$|[,&/]$/i.test(above.text);

/**
 * Whether a line holds the rest of the cells above it. `tightness` is its
 * distance from the last line against the usual distance between rows.
 */
const isWrapped = (
  line: TableLine,
  above: TableLine[],
  tightness: number,
): boolean => {
  if (line.isSpanning || lastOf(above).isSpanning) return false;
  const tops = line.cells.map(
    (_, column) => above.findLast(({ cells }) => cells[column])?.cells[column],
  );
  const stacks = line.cells.flatMap((below, column) => {
    const top = tops[column];
    return below && top ? [[top, below]] : [];
  });
  if (stacks.some((stack) => stack.every((piece) => isFigure(piece.text))))
    return false;
  const [filled, filledAbove] = [line.cells, tops].map(
    (cells) => cells.filter(Boolean).length,
  );
  const goesOn =
    stacks.length > 0 && stacks.every(([top, below]) => carriesOn(top, below));
  const oneGoesOn = stacks.some(([top, below]) => carriesOn(top, below));
  const isNewLabel =
    line.cells[0] && tops[0] && (stacks.length > 1 || tightness > 0.78);
  if (tightness < 0.85)
    return (
      oneGoesOn ||
      (!isNewLabel && stacks.length < Math.max(filled, filledAbove))
    );
  // A label that wraps has its figures on its last line.
  if (stacks.length < filled) return goesOn && filledAbove === 1;
  if (filled < filledAbove)
    return goesOn || (!line.cells[0] && filled <= filledAbove / 2);
  // Every cell wraps, if each is a phrase that began with a capital.
  return (
    oneGoesOn &&
    stacks.every(([top]) => wordCount(top) > 1) &&
    above[0].cells.every((first) => !first || !startsInLowerCase(first.text)) &&
    stacks.some(([top]) => wordCount(top) > 3)
  );
};

/** Lines with figures start rows; without any, the wider steps do. */
const measureRowPitch = (rows: Row[]) => {
  const steps = pairsOf(rows);
  const pitchOf = ([a, b]: [Row, Row]) => b.y - a.y;
  const toFigures = steps.filter(([, row]) => countFigures(row));
  return toFigures.length > 1
    ? median(toFigures.map(pitchOf))
    : quantile(steps.map(pitchOf), 0.8);
};

/** The table's rows, each with its cells, each with its lines. */
export const toGrid = (rows: Row[], columns: Extent[]): Grid => {
  const lines = rows
    .map((row, index) => cutAtColumns(row, columns, mayBeHeader(rows, index)))
    .map((row): TableLine => ({
      row,
      cells: toCells(row, columns).map((pieces) =>
        pieces.length ? joinPieces(pieces) : undefined,
      ),
      isSpanning: row.pieces.some(
        (piece) => columnsUnder(piece, columns).length > 1,
      ),
    }));
  const rowPitch = measureRowPitch(rows);
  const cells = splitBefore(lines, (line, above) => {
    const pitch = line.row.y - lastOf(above).row.y;
    if (pitch > Math.min(1.2 * rowPitch, 2.2 * line.row.size)) return true;
    return !isWrapped(line, above, pitch / rowPitch);
  }).flatMap((group, row) =>
    columns.map((_, column) => ({
      lines: group.flatMap(({ cells }) => cells[column] ?? []),
      row,
      lastRow: row,
      column,
      lastColumn: column,
    })),
  );
  return { cells: cells.filter((cell) => cell.lines.length), headerRows: 1 };
};
