import { contours } from "d3-contour";
import simplify from "simplify-js";

import type { Pen } from "../../image/canvas";
import { NotVector } from "./operators";

/** In pixels: the size at which a character is drawn to be traced. */
export const TRACED_SIZE = 125;
/** A glyph's space has a thousand units to the em. */
export const UNITS_PER_PIXEL = 1000 / TRACED_SIZE;
/** How far an outline may stray, in those pixels. */
const TOLERANCE = 0.15;
const PADDING = 2;

/**
 * A character's outline in the pen's font, as PDF operators. A browser gives
 * out no font's file, so the outline is traced around what it draws.
 */
export const traceGlyph = (pen: Pen, character: string) => {
  const ink = pen.measureText(character);
  const [left, right, top, bottom] = [
    ink.actualBoundingBoxLeft,
    ink.actualBoundingBoxRight,
    ink.actualBoundingBoxAscent,
    ink.actualBoundingBoxDescent,
  ].map((reach) => Math.ceil(reach) + PADDING);
  const [width, height] = [left + right, top + bottom];
  pen.clearRect(0, 0, width, height);
  pen.fillText(character, left, top);

  const { data } = pen.getImageData(0, 0, width, height);
  const cover = Array<number>(width * height);
  for (let at = 0; at < data.length; at += 4) {
    // The pen is black, so any colour is an emoji's own.
    if (data[at] | data[at + 1] | data[at + 2]) throw new NotVector();
    cover[at / 4] = data[at + 3];
  }
  const { coordinates } = contours().size([width, height]).contour(cover, 128);
  const rings = coordinates.flat().map((ring) => {
    const points = ring.map(([x, y]) => ({ x: x - left, y: top - y }));
    return simplify(points, TOLERANCE, true).map(
      ({ x, y }, index) =>
        `${Math.round(x * UNITS_PER_PIXEL)} ${Math.round(y * UNITS_PER_PIXEL)} ${index ? "l" : "m"}`,
    );
  });
  return {
    advance: ink.width * UNITS_PER_PIXEL,
    box: [-left, -bottom, right, top].map((side) => side * UNITS_PER_PIXEL),
    outline: rings.length > 0 ? `${rings.flat().join(" ")} f*` : "",
  };
};
