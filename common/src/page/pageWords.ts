import type { PageInk } from "./ink";
import type { Rotation, TextRun } from "./words";

/** What was found on a page, in no order, before it is laid out. */
export type PageWords = {
  width: number;
  height: number;
  rotation: Rotation;
  runs: TextRun[];
  ink?: PageInk;
};
