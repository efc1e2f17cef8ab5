import { quantile } from "@right-click/common/layout/lists";
import { applyToPoint, type Matrix } from "transformation-matrix";
import type { Plane } from "@/ink/inkMask";
import type { Raster } from "@/pixels/raster";

/** What fills the corners that turning a page leaves. */
const usualToneOf = ({ data }: Raster, count = 499) =>
  quantile(
    Array.from(
      { length: count },
      (_, i) => data[Math.floor((i * data.length) / count)],
    ),
    0.5,
  );

/** Places are in fractions of a pixel, since integers are faster here. */
const BITS = 14;

/** Blends the four page pixels around each place along a row. `line` is its start, its step and their spread. */
const drawRow = (page: Raster, line: Int32Array, row: Uint8Array) => {
  const { data } = page;
  const channels = page.channels | 0;
  const rowLength = Math.imul(page.width, channels);
  const stepX = line[2];
  const stepY = line[3];
  const right = Math.imul(line[4], channels);
  const below = Math.imul(line[4], rowLength);
  const lastX = (page.width - line[4]) | 0;
  const lastY = (page.height - line[4]) | 0;
  for (
    let at = 0, x = line[0], y = line[1];
    at < row.length;
    at++, x = (x + stepX) | 0, y = (y + stepY) | 0
  ) {
    const left = x >> BITS;
    const top = y >> BITS;
    if ((left | top) < 0 || left >= lastX || top >= lastY) continue;
    const from =
      (Math.imul(top, rowLength) +
        Math.imul(left, channels) +
        (channels >> 1)) |
      0;
    const topLeft = data[from];
    const bottomRight = data[from + below + right];
    const across = (x >> (BITS - 8)) & 255;
    const bottomLeft = data[from + below];
    const upper =
      (topLeft << 8) + Math.imul(data[from + right] - topLeft, across);
    const lower =
      (bottomLeft << 8) + Math.imul(bottomRight - bottomLeft, across);
    row[at] =
      ((upper << 8) + Math.imul(lower - upper, (y >> (BITS - 8)) & 255)) >> 16;
  }
};

/**
 * Draws a page's green, which is most of its brightness, scaled and turned.
 * One pass for both takes a fraction of the time that sharp needs for them.
 */
export const redraw = (
  page: Raster,
  toPage: Matrix,
  width: number,
  height: number,
): Plane => {
  const data = new Uint8Array(width * height).fill(usualToneOf(page));
  // When shrinking, the four pixels lie apart, or thin strokes would fall between them.
  const spread = Math.max(1, Math.round(Math.hypot(toPage.a, toPage.b) / 2));
  for (let y = 0; y < height; y++) {
    const start = applyToPoint(toPage, [0.5, y + 0.5]).map(
      (place) => place - spread / 2,
    );
    const line = Int32Array.of(
      ...[...start, toPage.a, toPage.b].map((value) =>
        Math.round(value * 2 ** BITS),
      ),
      spread,
    );
    drawRow(page, line, data.subarray(y * width, (y + 1) * width));
  }
  return { data, width, height };
};
