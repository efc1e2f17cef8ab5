import type { ImageAnchor, Worksheet } from "@silurus/ooxml/xlsx";

import type { Area } from "./areas";
import { bandAt, type Bands } from "./bands";

/** Its cells count from 0, and its offsets into them are in EMU. */
type Anchor = Pick<
  ImageAnchor,
  `${"from" | "to"}${"Row" | "Col"}${"" | "Off"}` | `anchorExtC${"x" | "y"}`
>;

export const EMU_PER_PIXEL = 9525;

export const drawingsOf = (sheet: Worksheet): Anchor[] => [
  ...sheet.images,
  ...sheet.charts,
  ...(sheet.shapeGroups ?? []),
];

export const anchoredArea = (anchor: Anchor): Area => ({
  top: anchor.fromRow + 1,
  left: anchor.fromCol + 1,
  bottom: Math.max(anchor.fromRow, anchor.toRow) + 1,
  right: Math.max(anchor.fromCol, anchor.toCol) + 1,
});

/** A drawing that has a size of its own reaches past the cells that hold it. */
export const coveredArea = (anchor: Anchor, bands: Bands): Area => {
  const last = (axis: keyof Bands, cell: number, offset: number) => {
    const start = bands[axis].find(({ index }) => index > cell)?.start ?? 0;
    return bandAt(bands[axis], start + offset / EMU_PER_PIXEL);
  };
  const { anchorExtCx: width = 0, anchorExtCy: height = 0 } = anchor;
  return {
    ...anchoredArea(anchor),
    bottom: Math.max(
      last("rows", anchor.toRow, anchor.toRowOff),
      last("rows", anchor.fromRow, anchor.fromRowOff + height),
    ),
    right: Math.max(
      last("columns", anchor.toCol, anchor.toColOff),
      last("columns", anchor.fromCol, anchor.fromColOff + width),
    ),
  };
};
