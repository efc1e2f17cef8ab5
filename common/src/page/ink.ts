import type { Point, Quad } from "./words";

/** A printed line: a table's border, a frame's side, an underline. */
export type Rule = { from: Point; to: Point; thickness: number };

/** What a page shows beside its words, in the same units as their boxes. */
export type PageInk = {
  rules: Rule[];
  /** Shaded areas behind text, such as a header row or a sidebar. */
  fills: Quad[];
  /** Photographs, drawings and charts. */
  pictures: Quad[];
  /** Print that no word covers and that could not be read. */
  unread: Quad[];
};
