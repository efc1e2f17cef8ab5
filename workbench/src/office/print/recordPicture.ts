import type { Quad } from "@right-click/common/page/words";

import { createPen, type Pen } from "../../image/canvas";
import type { Piece } from "./joinIntoLines";
import { leftOfText } from "./pens";

/** Where each word and space of some text falls, given the pen's state. */
const locate = (pen: Pen, text: string, x: number, y: number): Piece[] => {
  const metrics = pen.measureText(text);
  const isRightToLeft = pen.direction === "rtl";
  const left = leftOfText(pen, x, metrics.width);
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

/** A canvas that notes where each word falls, in charts and turned shapes too. */
export const recordPicture = () => {
  const pen = createPen({ width: 1, height: 1 });
  const pieces: Piece[] = [];
  const fillText = pen.fillText.bind(pen);
  pen.fillText = (text, x, y, maxWidth) => {
    pieces.push(...locate(pen, text, x, y));
    fillText(text, x, y, maxWidth);
  };
  return { canvas: pen.canvas, pieces };
};
