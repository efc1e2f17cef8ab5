import type { TextBlock } from "../../page/layout";
import type { Column } from "../columns/columns";
import type { Piece } from "../piece";
import { toRows, type Row } from "../rows";
import type { Setting } from "../setting";
import type { Grid } from "../tables/grid";
import { splitOffTables } from "../tables/tables";
import { splitOffCode } from "./code";
import { toParagraphs } from "./paragraphs";

export type TextDraft = {
  lines: Piece[];
  role?: TextBlock["role"];
  level?: 1 | 2 | 3;
  /** The spaces before each line of code. */
  indents?: number[];
  continuesParagraph?: boolean;
};

/** A paragraph's lines or a table's cells, and where they stand. */
export type Draft = (TextDraft | { grid: Grid }) &
  Pick<Column, "panel" | "isAside">;

export const linesIn = (draft: Draft | undefined): Piece[] =>
  draft && "lines" in draft ? draft.lines : [];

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
