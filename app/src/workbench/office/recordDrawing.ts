import type { Quad } from "@right-click/common/page/words";

import { createPen, type Pen } from "../image/canvas";
import { joinIntoLines, type Piece } from "./joinIntoLines";
import type { Drawing } from "./types";

/** Where each word and space of some text falls, given the pen's state. */
const locate = (pen: Pen, text: string, x: number, y: number): Piece[] => {
  const metrics = pen.measureText(text);
  const isRightToLeft = pen.direction === "rtl";
  const start = isRightToLeft ? 1 : 0;
  const shares = { left: 0, center: 0.5, right: 1, start, end: 1 - start };
  const left = x - metrics.width * shares[pen.textAlign];
  const top = y - metrics.fontBoundingBoxAscent;
  const bottom = y + metrics.fontBoundingBoxDescent;
  const transform = pen.getTransform();

  const edgeAt = (length: number) => {
    const { width } = pen.measureText(text.slice(0, length));
    return left + (isRightToLeft ? metrics.width - width : width);
  };
  return Array.from(text.matchAll(/\s+|\S+/g), ({ 0: part, index }) => {
    const edges = [edgeAt(index), edgeAt(index + part.length)];
    const [from, to] = [Math.min(...edges), Math.max(...edges)];
    const corners = [
      { x: from, y: top },
      { x: to, y: top },
      { x: to, y: bottom },
      { x: from, y: bottom },
    ].map((corner) => transform.transformPoint(corner));
    return { text: part, box: corners.map(({ x, y }) => [x, y]) as Quad };
  });
};

/**
 * Lets a renderer draw, and notes all the text that it puts on the canvas.
 * That finds text in charts, cells and turned shapes in one way.
 */
export const recordDrawing = async (
  render: (canvas: OffscreenCanvas) => Promise<void>,
): Promise<Drawing> => {
  const pen = createPen({ width: 1, height: 1 });
  const pieces: Piece[] = [];
  const fillText = pen.fillText.bind(pen);
  pen.fillText = (text, x, y, maxWidth) => {
    pieces.push(...locate(pen, text, x, y));
    fillText(text, x, y, maxWidth);
  };
  await render(pen.canvas);
  return { canvas: pen.canvas, lines: joinIntoLines(pieces) };
};
