import memoize from "lodash/memoize";

import type { Bytes } from "../bytes";
import { createPen, type Picture, redraw } from "../image/canvas";
import { opaquePng } from "../image/encode/opaquePng";
import { encodeImage } from "../image/encodeImage";

/** The files of one platform, by their paths in its folder. */
export type IconFiles = Record<string, Bytes | Promise<Bytes> | string>;

export type IconPainter = ReturnType<typeof createIconPainter>;

/** Android shows the middle 72 dp of an adaptive icon's 108. */
const ADAPTIVE_SHARE = 72 / 108;

export const toJson = (value: object) => `${JSON.stringify(value, null, 2)}\n`;

/** Draws a square picture in each of the forms that platforms ask for. */
export const createIconPainter = (source: Picture) => {
  const draw = (side: number) => redraw(source, { width: side, height: side });
  const drawInset = (side: number, share: number, isRound: boolean) => {
    const pen = createPen({ width: side, height: side });
    if (isRound) {
      pen.arc(side / 2, side / 2, side / 2, 0, 2 * Math.PI);
      pen.clip();
    }
    const margin = (side * (1 - share)) / 2;
    pen.drawImage(source, margin, margin, side * share, side * share);
    return encodeImage(pen.canvas, "png");
  };
  return {
    draw,
    png: memoize((side: number) => encodeImage(draw(side), "png")),
    /** Apple refuses an iOS icon that has an alpha channel at all. */
    opaquePng: memoize((side: number) => opaquePng(draw(side))),
    roundPng: (side: number) => drawInset(side, 1, true),
    adaptivePng: (side: number) => drawInset(side, ADAPTIVE_SHARE, false),
  };
};
