import { weightedQuantile } from "@right-click/common/layout/lists";
import { distance } from "@right-click/common/page/geometry";
import type { Point, Quad } from "@right-click/common/page/words";

/** A line of text, straight or bent: a band around evenly spaced points. */
export type Ribbon = {
  spine: Point[];
  height: number;
  /** How many glyphs its ink has, if they were counted. */
  glyphCount?: number;
};

export const lengthOf = ({ spine }: Ribbon) =>
  spine.slice(1).reduce((sum, point, i) => sum + distance(spine[i], point), 0);

/** Length in line heights, which is also what a ribbon costs to read. */
export const aspectOf = (ribbon: Ribbon) => lengthOf(ribbon) / ribbon.height;

/** Radians clockwise from "to the right", from its start to its end. */
export const angleOf = ({ spine }: Ribbon) => {
  const [startX, startY] = spine[0];
  const [endX, endY] = spine[spine.length - 1];
  return Math.atan2(endY - startY, endX - startX);
};

export const reversed = (ribbon: Ribbon): Ribbon => ({
  ...ribbon,
  spine: [...ribbon.spine].reverse(),
});

export const scaled = ({ spine, height }: Ribbon, factor: number): Ribbon => ({
  spine: spine.map(([x, y]) => [x * factor, y * factor]),
  height: height * factor,
});

/** The point at `share` (0 to 1) of the way along, extended past the ends. */
export const pointAt = ({ spine }: Ribbon, share: number): Point => {
  const position = share * (spine.length - 1);
  const index = Math.max(0, Math.min(spine.length - 2, Math.floor(position)));
  const [[ax, ay], [bx, by]] = [spine[index], spine[index + 1]];
  const rest = position - index;
  return [ax + (bx - ax) * rest, ay + (by - ay) * rest];
};

/** The top and bottom of the band at `share` of the way along. */
export const crossSectionAt = (
  ribbon: Ribbon,
  share: number,
): [top: Point, bottom: Point] => {
  const reach = 0.5 / (ribbon.spine.length - 1);
  const behind = pointAt(ribbon, share - reach);
  const ahead = pointAt(ribbon, share + reach);
  const toHalfHeight = ribbon.height / 2 / distance(behind, ahead);
  const downX = (behind[1] - ahead[1]) * toHalfHeight;
  const downY = (ahead[0] - behind[0]) * toHalfHeight;
  const [x, y] = pointAt(ribbon, share);
  return [
    [x - downX, y - downY],
    [x + downX, y + downY],
  ];
};

export const boxBetween = (ribbon: Ribbon, from: number, to: number): Quad => {
  const [topLeft, bottomLeft] = crossSectionAt(ribbon, from);
  const [topRight, bottomRight] = crossSectionAt(ribbon, to);
  return [topLeft, topRight, bottomRight, bottomLeft];
};

export const partOf = (ribbon: Ribbon, from: number, to: number): Ribbon => {
  const steps = Math.max(1, Math.ceil((to - from) * (ribbon.spine.length - 1)));
  return {
    height: ribbon.height,
    spine: Array.from({ length: steps + 1 }, (_, step) =>
      pointAt(ribbon, from + ((to - from) * step) / steps),
    ),
  };
};

/** With `margin` more at each end, in line heights. */
export const lengthened = (ribbon: Ribbon, margin: number) =>
  partOf(ribbon, -margin / aspectOf(ribbon), 1 + margin / aspectOf(ribbon));

/** Whether it lies nearer to `angle`, either way round, than across it. */
export const isAlong = (ribbon: Ribbon, angle: number) =>
  Math.abs(Math.cos(angleOf(ribbon) - angle)) >= Math.SQRT1_2;

/** The ribbon or its reverse, whichever runs nearer to `angle`. */
export const pointedAt = (ribbon: Ribbon, angle: number) =>
  Math.cos(angleOf(ribbon) - angle) < 0 ? reversed(ribbon) : ribbon;

/** The height that `share` (0 to 1) of all the text is no taller than. */
export const heightAtShare = (ribbons: Ribbon[], share: number) =>
  weightedQuantile(ribbons, ({ height }) => height, aspectOf, share);

/** The same patch of the page, as a ribbon from its top to its bottom. */
export const crosswise = (line: Ribbon): Ribbon => ({
  spine: crossSectionAt(line, 0.5),
  height: lengthOf(line),
});
