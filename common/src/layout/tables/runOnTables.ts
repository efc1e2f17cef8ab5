import { turnBy } from "../../page/geometry";
import type { Block, Cell, Line, PageLayout, Table } from "../../page/layout";
import type { Quad } from "../../page/words";
import { highest, lowest, shareOf } from "../lists";
import { overlapOf } from "../piece";

type OnPage<Kind = Block> = { block: Kind; page: PageLayout };

const CONTINUED = /\b(?:continu|cont['’.]|suite|fortsetzung|vervolg)|续|続/i;
/** Words, as in "Page 2 of 7" or "See notes at end of table". */
const LONGEST_ASIDE = 6;
/** A table that the page's end cuts short reaches this far down it. */
const LEAST_REACH = 0.6;

const wordsIn = (lines: Line[]) =>
  lines.flatMap(({ words }) => words.map((word) => word.text));

const spell = (rows: Cell[][]) =>
  rows.map((row) => row.map((cell) => wordsIn(cell.lines).join(""))).join();

const uprightCorners = (boxes: Quad[], { rotation }: PageLayout) =>
  boxes.flat().map(turnBy((rotation * Math.PI) / 180));

/** Where each column's text lies, from the table's left edge. */
const columnsOf = ({ block, page }: OnPage<Table>) => {
  const edge = lowest(uprightCorners([block.box], page), ([x]) => x);
  return block.rows[0].map((_, column) => {
    const corners = uprightCorners(
      block.rows.flatMap((row) => row[column].lines.map((line) => line.box)),
      page,
    );
    return {
      left: lowest(corners, ([x]) => x) - edge,
      right: highest(corners, ([x]) => x) - edge,
    };
  });
};

const reachesFoot = ({ block, page }: OnPage<Table>) => {
  const [[, corner]] = uprightCorners(
    [
      [
        [page.width, page.height],
        [0, 0],
        [0, 0],
        [0, 0],
      ],
    ],
    page,
  );
  const bottom = highest(uprightCorners([block.box], page), ([, y]) => y);
  return bottom - Math.min(0, corner) > LEAST_REACH * Math.abs(corner);
};

/** The rows that `next` adds to `table`, if it is the same table going on. */
const rowsAdded = (table: OnPage<Table>, next: OnPage<Table>) => {
  const [{ rows, headerRows }, later] = [table.block, next.block];
  if (rows[0].length !== later.rows[0].length) return undefined;
  const header = rows.slice(0, headerRows || 1);
  if (spell(header) === spell(later.rows.slice(0, header.length)))
    return later.rows.slice(header.length);
  if (later.headerRows || !reachesFoot(table)) return undefined;
  const columns = columnsOf(table);
  const linesUp = shareOf(
    columnsOf(next),
    (column, at) => overlapOf(column, columns[at]) > 0,
  );
  return linesUp === 1 ? later.rows : undefined;
};

/** What may stand between the parts of a table: a page's furniture, but no new title. */
const isAside = (block: Block, isAbove: boolean) => {
  if (block.type === "table") return false;
  const words = wordsIn(block.lines);
  if (block.role === "runningHead" || block.role === "footnote") return true;
  if (block.lines.length <= 2 && CONTINUED.test(words.join(" "))) return true;
  return isAbove
    ? words.length === 1 && /^\d+$/.test(words[0])
    : words.length <= LONGEST_ASIDE;
};

/**
 * Takes a document's blocks in order. A table that runs on over pages becomes
 * one, with a single header, and what stood between its parts follows it.
 */
export const joinTables = <Placed extends OnPage>(
  blocks: Placed[],
): Placed[] => {
  const joined: Placed[] = [];
  let open: { at: number; rows: Cell[][]; end: OnPage<Table> } | undefined;
  for (const placed of blocks) {
    const { block, page } = placed;
    if (block.type !== "table") {
      if (!isAside(block, page !== open?.end.page)) open = undefined;
      joined.push(placed);
      continue;
    }
    const first = open && joined[open.at].block;
    const added =
      open?.end.page.number === page.number - 1 &&
      first?.type === "table" &&
      rowsAdded(
        { ...open.end, block: { ...first, box: open.end.block.box } },
        { block, page },
      );
    if (open && added) {
      open.rows.push(...added);
      open.end = { block, page };
      continue;
    }
    open = { at: joined.length, rows: [...block.rows], end: { block, page } };
    joined.push({ ...placed, block: { ...block, rows: open.rows } });
  }
  return joined;
};
