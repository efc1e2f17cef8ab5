import { enclose } from "../../page/geometry";
import type { Block, Cell, PageLayout, Table } from "../../page/layout";
import { overlapOf } from "../piece";
import { joinPages } from "./joinPages";
import { sheetBounds, uprightBounds, wordingOf, type Placed } from "./placed";

const CONTINUED = /\b(?:continu|cont['’.]|suite|fortsetzung|vervolg)|续|続/i;
/** In words, as "Page 2 of 7" or "See notes at end of table". */
const LONGEST_ASIDE = 6;
/** A table that the page's end cuts short reaches this far down it. */
const LEAST_REACH = 0.6;

const isTable = (placed: Placed): placed is Placed<Table> =>
  placed.block.type === "table";

const spell = (rows: Cell[][]) =>
  rows.map((row) => row.map((cell) => wordingOf(cell.lines))).join();

/** Where each column's text lies, from the table's left edge. */
const columnsOf = ({ block, page }: Placed<Table>) => {
  const edge = uprightBounds(block.box, page).left;
  return block.rows[0].map((_, column) => {
    const lines = block.rows.flatMap((row) => row[column].lines);
    const { left, right } = uprightBounds(
      enclose(
        lines.map((line) => line.box),
        0,
      ),
      page,
    );
    return { left: left - edge, right: right - edge };
  });
};

const reachesFoot = ({ block, page }: Placed<Table>) => {
  const { top, bottom } = sheetBounds(page);
  return (
    uprightBounds(block.box, page).bottom - top > LEAST_REACH * (bottom - top)
  );
};

/** The rows that `next` adds to a table whose latest part is `end`, if it goes on there. */
const rowsAdded = (
  { rows, headerRows }: Table,
  end: Placed<Table>,
  next: Placed<Table>,
) => {
  const later = next.block;
  if (
    next.page.number !== end.page.number + 1 ||
    rows[0].length !== later.rows[0].length
  )
    return undefined;
  // Pages kept by release 1.0.0 do not count their header rows.
  const header = rows.slice(0, headerRows ?? 1);
  if (
    header.length &&
    spell(header) === spell(later.rows.slice(0, header.length))
  )
    return later.rows.slice(header.length);
  if (later.headerRows || !reachesFoot(end)) return undefined;
  const columns = columnsOf(end);
  const linesUp = columnsOf(next).every(
    (column, at) => overlapOf(column, columns[at]) > 0,
  );
  return linesUp ? later.rows : undefined;
};

/** What may stand between the parts of a table: a page's furniture, but no new title. */
const isAside = (block: Block, isOverleaf: boolean) => {
  if (block.type === "table") return false;
  if (block.role === "runningHead" || block.role === "footnote") return true;
  const text = wordingOf(block.lines);
  if (block.lines.length <= 2 && CONTINUED.test(text)) return true;
  return !isOverleaf && text.split(" ").length <= LONGEST_ASIDE;
};

/**
 * A table that runs on over pages becomes one, with a single header. What
 * stood between its parts follows it.
 */
export const joinTables = (blocks: Placed[]): Placed[] => {
  let open: { whole: Table; end: Placed<Table> } | undefined;
  return blocks.flatMap((placed) => {
    if (!isTable(placed)) {
      if (open && !isAside(placed.block, placed.page !== open.end.page))
        open = undefined;
      return placed;
    }
    const added = open && rowsAdded(open.whole, open.end, placed);
    if (open && added) {
      open.whole.rows.push(...added);
      open.end = placed;
      return [];
    }
    open = {
      whole: { ...placed.block, rows: [...placed.block.rows] },
      end: placed,
    };
    return { ...placed, block: open.whole };
  });
};

/** A document's tables, each whole, with the page that it starts on. */
export const wholeTablesOf = (pages: PageLayout[]): Placed<Table>[] =>
  joinTables(joinPages(pages)).filter(isTable);
