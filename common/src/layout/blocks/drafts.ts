import type { TextBlock } from "../../page/layout";
import type { Column } from "../columns/columns";
import type { Piece } from "../piece";
import type { Grid } from "../tables/grid";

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
