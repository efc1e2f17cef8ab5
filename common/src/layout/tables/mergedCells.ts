import { transpose } from "../level/levelInk";
import { groupBy, lastOf, splitBefore } from "../lists";
import { byY, middleOf, type Extent } from "../piece";
import { boxOf, rowsOf, type GridCell } from "./grid";
import { drawnShareOf, type Border } from "./ruling";
import { isAmount, isValue } from "./values";
import { carriesOn } from "./tableRows";

/** In sizes. */
const WIDEST_LEADING = 1.7;

/** A row or a column, with the border before it, if that is ruled anywhere. */
export type Track = Extent & { border?: Border };

/** A scan may lose much of a thin rule, so a part of one counts. */
const LEAST_COVER = 0.25;

const isOpen = ({ border }: Track, crossing: Track) =>
  border !== undefined && drawnShareOf(border, crossing) < LEAST_COVER;

/** The stretches of tracks that a missing rule leaves open to each other: the first of each, by track. */
const stretchesOf = (tracks: Track[], crossing: Track) => {
  let first = 0;
  return tracks.map((track, index) =>
    isOpen(track, crossing) ? first : (first = index),
  );
};

const joinCells = (cells: GridCell[]): GridCell => ({
  ...cells[0],
  lines: cells.flatMap((cell) => cell.lines).sort(byY),
  lastRow: lastOf(cells).lastRow,
});

const mergeAcross = (cells: GridCell[], columns: Track[]) =>
  cells.map((cell) => {
    const stretches = stretchesOf(columns, transpose(boxOf(cell.lines)));
    const column = stretches[cell.column];
    if (
      cells.some(
        (other) => other !== cell && stretches[other.column] === column,
      )
    )
      return cell;
    return {
      ...cell,
      column,
      lastColumn: Math.max(cell.lastColumn, stretches.lastIndexOf(column)),
    };
  });

const readsOn = (above: GridCell, below: GridCell, rows: Track[]) => {
  const [last, first] = [lastOf(above.lines), below.lines[0]];
  const step = first.y - last.y;
  const rowStep = middleOf(rows[below.row]) - middleOf(rows[above.row]);
  if (
    isValue(first) &&
    (isValue(last) || (isAmount(first) && !carriesOn(last, first)))
  )
    return false;
  return (
    step < WIDEST_LEADING * first.size &&
    (carriesOn(last, first) ||
      step < 0.9 * rowStep ||
      above.lines.length + below.lines.length > 2)
  );
};

const mergeDown = (cells: GridCell[], rows: Track[], columns: Track[]) => {
  const { column } = cells[0];
  const stretches = stretchesOf(rows, columns[column]);
  return [...groupBy(cells, (cell) => stretches[cell.row])].flatMap(
    ([row, group]) => {
      const texts = splitBefore(
        group,
        (cell, text) => !readsOn(lastOf(text), cell, rows),
      ).map(joinCells);
      const lastRow = stretches.lastIndexOf(row);
      if (texts.length === 1) return { ...texts[0], row, lastRow };
      return texts.map((text, index) =>
        isValue(text.lines[0]) && column > 0
          ? text
          : { ...text, lastRow: (texts[index + 1]?.row ?? lastRow + 1) - 1 },
      );
    },
  );
};

/** Lets each cell of a ruled table fill the box that its rules draw. Takes them row by row. */
export const mergeCells = (
  cells: GridCell[],
  rows: Track[],
  columns: Track[],
): GridCell[] => {
  const wide = rowsOf({ cells }).flatMap((row) => mergeAcross(row, columns));
  return [
    ...groupBy(wide, (cell) => `${cell.column} ${cell.lastColumn}`).values(),
  ].flatMap((group) => mergeDown(group, rows, columns));
};
