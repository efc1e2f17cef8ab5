import range from "lodash/range.js";
import { around } from "@/ink/boxes";
import type { Plane } from "@/ink/inkMask";
import { type Box, heightOf, type Mark, widthOf } from "@/ink/marks";
import type { Sheet } from "@/ink/sheet";

/** The share of a box that is ink, rules aside. */
export const inkShare = (
  { data, width }: Plane,
  { left, right, top, bottom }: Box,
) => {
  let [ink, all] = [0, 0];
  for (
    let y = Math.round(top);
    y < Math.max(Math.round(bottom), Math.round(top) + 1);
    y++
  )
    for (
      let x = Math.round(left);
      x < Math.max(Math.round(right), Math.round(left) + 1);
      x++, all++
    )
      ink += data[y * width + x] & 1;
  return ink / all;
};

/** A part of a box, by shares of its width and height. */
export const partOf = (box: Box, across: number[], down = across): Box => ({
  left: box.left + across[0] * widthOf(box),
  right: box.left + across[1] * widthOf(box),
  top: box.top + down[0] * heightOf(box),
  bottom: box.top + down[1] * heightOf(box),
});

/** Makes a gauge of the ink in parts of a box. */
export const inkGauge =
  (box: Box, mask: Plane) => (across: number[], down: number[]) =>
    inkShare(mask, partOf(box, across, down));

export const sizeOf = (box: Box) => Math.max(widthOf(box), heightOf(box));

export const solidityOf = (mark: Mark) =>
  mark.area / (widthOf(mark) * heightOf(mark));

export const isSquarish = (box: Box, tolerance = 0.25) =>
  Math.abs(widthOf(box) - heightOf(box)) <=
  Math.max(1, tolerance * sizeOf(box));

/** How far, in grey levels, a mark stands out from the paper behind it. */
export const contrastOf = (
  { grey, mask: { paper, cell } }: Sheet,
  { left, right, top, bottom }: Mark,
) => {
  const tone =
    paper.data[Math.floor(top / cell) * paper.width + Math.floor(left / cell)];
  let contrast = 0;
  for (let y = top; y < bottom; y++)
    for (let x = left; x < right; x++)
      contrast = Math.max(
        contrast,
        Math.abs(grey.data[y * grey.width + x] - tone),
      );
  return contrast;
};

export const isDash = (mark: Mark, unit: number) =>
  widthOf(mark) >= Math.max(0.17 * unit, 1.6 * heightOf(mark)) &&
  widthOf(mark) < 1.2 * unit &&
  heightOf(mark) < 0.2 * unit &&
  solidityOf(mark) > 0.6;

export const isDot = (mark: Mark, unit: number) =>
  sizeOf(mark) < 0.24 * unit && isSquarish(mark, 0.45);

const ENDS = [
  [0, 0.25],
  [0.75, 1],
];

const cornerInk = (mask: Plane, box: Box, ends = ENDS) =>
  ends.flatMap((across) =>
    ends.map((down) => inkShare(mask, partOf(box, across, down))),
  );

export const isPlus = (mark: Mark, { mask, unit }: Sheet) => {
  const arm = inkGauge(mark, mask);
  return (
    sizeOf(mark) > 0.3 * unit &&
    sizeOf(mark) < 0.8 * unit &&
    isSquarish(mark, 0.2) &&
    solidityOf(mark) < 0.5 &&
    Math.max(...cornerInk(mask, mark)) === 0 &&
    Math.min(arm([0, 1], [0.45, 0.55]), arm([0.45, 0.55], [0, 1])) > 0.6
  );
};

/** Ink all the way round a circle, and none of its own within. */
export const isRing = (mark: Mark, mask: Plane) => {
  const isInkAt = (turn: number, radius: number) => {
    const [x, y] = [Math.cos, Math.sin].map(
      (wave) => 0.5 + radius * wave(2 * Math.PI * turn),
    );
    const spot = partOf(mark, [x, x], [y, y]);
    return (
      mask.data[Math.floor(spot.top) * mask.width + Math.floor(spot.left)] === 1
    );
  };
  const turns = Array.from({ length: 16 }, (_, i) => i / 16);
  return (
    isSquarish(mark, 0.1) &&
    solidityOf(mark) < 0.68 &&
    turns.every((turn) =>
      range(0.38, 0.5, 0.02).some((radius) => isInkAt(turn, radius)),
    )
  );
};

/** Joins marks that lie above one another, as an i and its dot do. They come from left to right. */
export const glyphsOf = (marks: Mark[]): Mark[] => {
  const glyphs: Mark[] = [];
  for (const mark of marks.toSorted((a, b) => a.left - b.left)) {
    const last = glyphs.at(-1);
    const shared = last ? Math.min(last.right, mark.right) - mark.left : 0;
    if (last && shared > 0.6 * Math.min(widthOf(last), widthOf(mark)))
      glyphs[glyphs.length - 1] = {
        ...around([last, mark]),
        area: last.area + mark.area,
      };
    else glyphs.push(mark);
  }
  return glyphs;
};

/** How many upright strokes a box has. Serifs may touch, but stems do not. */
export const stemsIn = (box: Box, mask: Plane) => {
  const band = partOf(box, [0, 1], [0.45, 0.85]);
  const isStem = (x: number) =>
    inkShare(mask, { ...band, left: x, right: x + 1 }) > 0.8;
  return range(Math.round(box.left), box.right).filter(
    (x) => isStem(x) && (x < box.left + 0.5 || !isStem(x - 1)),
  ).length;
};

/** A "<": ink at its point and the ends of its arms, and none in its mouth or behind it. */
export const isChevron = (mark: Mark, mask: Plane) => {
  const inkAt = inkGauge(mark, mask);
  return (
    ENDS.every(
      (down) => inkAt([0, 0.2], down) < 0.1 && inkAt([0.7, 1], down),
    ) && inkAt([0.7, 1], [0.42, 0.58]) === 0
  );
};

/** A "}": tips to the left, a stem down the middle, and a point to the right. */
export const isClosingBrace = (mark: Mark, { mask, unit }: Sheet) => {
  const inkAt = inkGauge(mark, mask);
  const isHalf = (from: (depths: number[]) => number[]) =>
    inkAt([0, 0.3], from([0, 0.08])) > 0.3 &&
    inkAt([0.35, 0.65], from([0.2, 0.35])) > 0.4 &&
    inkAt([0.85, 1], from([0, 0.36])) + inkAt([0, 0.2], from([0.2, 0.5])) === 0;
  return (
    heightOf(mark) > Math.max(0.7 * unit, 1.5 * widthOf(mark)) &&
    isHalf((depths) => depths) &&
    isHalf(([near, far]) => [1 - far, 1 - near])
  );
};
