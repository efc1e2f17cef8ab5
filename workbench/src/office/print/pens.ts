import { createPen, type Pen } from "../../image/canvas";

/** A pen that measures and keeps state, on a canvas of any size but no pixels. */
export const createInklessPen = () => {
  const pen = createPen({ width: 1, height: 1 });
  const side = { value: 1, writable: true };
  Object.defineProperties(pen.canvas, { width: side, height: side });
  return pen;
};

/** Where text that is drawn at `x` begins, given the pen's alignment. */
export const leftOfText = (pen: Pen, x: number, width: number) => {
  const start = pen.direction === "rtl" ? 1 : 0;
  const shares = { left: 0, center: 0.5, right: 1, start, end: 1 - start };
  return x - width * shares[pen.textAlign];
};
