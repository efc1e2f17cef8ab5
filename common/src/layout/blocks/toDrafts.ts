import type { Column } from "../columns/columns";
import { toRows, type Row } from "../rows";
import type { Setting } from "../setting";
import { splitOffTables } from "../tables/tables";
import { splitOffCode } from "./code";
import type { Draft } from "./drafts";
import { toParagraphs } from "./paragraphs";

const toTablesAndText = (rows: Row[], { prose, ink }: Setting) =>
  splitOffTables(rows, prose, ink).flatMap((stretch): Draft[] =>
    "grid" in stretch
      ? [stretch]
      : toParagraphs(stretch.rows, prose).map((lines) => ({ lines })),
  );

/** Parts a column into its tables, code and paragraphs. */
export const toDrafts = (
  { pieces, table, ...place }: Column,
  setting: Setting,
): Draft[] =>
  (table
    ? [{ grid: table.grid }]
    : splitOffCode(toRows(pieces), setting).flatMap((part) =>
        "rows" in part ? toTablesAndText(part.rows, setting) : part,
      )
  ).map((draft) => ({ ...draft, ...place }));
