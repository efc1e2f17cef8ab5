import type { PlacedLine } from "@right-click/common/export/pdf/invisibleText";

import type { Size } from "../image/geometry";

/** A picture, and where on it the text lies. */
export type Drawing = { canvas: OffscreenCanvas; lines: PlacedLine[] };

export type OfficePage = {
  /** In points. */
  size: Size;
  draw: (pixelsPerPoint: number) => Promise<Drawing>;
};

export type OpenedOffice = { pages: OfficePage[]; close: () => void };

export type OpenOffice = (
  file: ArrayBuffer,
  password?: string,
) => Promise<OpenedOffice>;
