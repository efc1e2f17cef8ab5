import type { Point, Rect, Size } from "../image/geometry";

/** Leads to an address, or to the page of this index. */
export type Link = { rect: Rect; target: string | number };

/** A drawing on a page, such as a slide or a block of cells. */
export type Layer = {
  /** The part of the page that shows it, in points. */
  place: Rect;
  /** How much of the drawing's left and top is cut off, in points. */
  inset?: Point;
  /** Sizes the canvas and draws. Gives the links, in the canvas's pixels. */
  render: (canvas: OffscreenCanvas, pixelsPerPoint: number) => Promise<Link[]>;
};

/** Its size is in points. */
export type OfficePage = { size: Size; layers: Layer[] };

export type OpenedOffice = {
  pages: OfficePage[];
  /** Whether a part could not be read. Some are tried only when drawn. */
  isDamaged: () => boolean;
  close: () => void;
};

export type OpenOffice = (
  file: ArrayBuffer,
  options: { name: string; password?: string },
) => Promise<OpenedOffice>;
