import { best, sum } from "@right-click/common/layout/lists";
import { between } from "@right-click/common/page/geometry";
import type { Point } from "@right-click/common/page/words";
import {
  areaOf,
  cornersOf,
  grow,
  intersect,
  shareWithin,
} from "@/documents/rect";
import { around, centreOf, cluster, holds } from "@/ink/boxes";
import type { Plane } from "@/ink/inkMask";
import {
  type Box,
  heightOf,
  labelsOf,
  type Mark,
  marksOf,
  shapesOf,
  widthOf,
} from "@/ink/marks";
import type { Ledger } from "@/ink/ledger";

/** In grey levels: between neighbouring cells of one even tone, and between a fill and the paper. */
const GREATEST_STEP = 3;
const LEAST_SHADE = 7;
/** How much of the box around it a fill takes up, and a picture. */
const LEAST_FILL_COVER = 0.6;
const LEAST_PICTURE_COVER = 0.25;
/** More words than this in its box, and it is a frame or a ground, not a picture. */
const GREATEST_WORD_COVER = 0.15;
/** In units. */
const LEAST_PICTURE_SIDE = 3;
const LARGEST_LETTER = 2;

/** An area of one tone. Light that fades across the paper does not end it. */
type Patch = Mark & { tone: number; wordCount: number };

const evenCellsOf = ({ data, width, height }: Plane): Plane => {
  const even = new Uint8Array(data.length).fill(1);
  const compare = (a: number, b: number) => {
    if (Math.abs(data[a] - data[b]) > GREATEST_STEP) even[a] = even[b] = 0;
  };
  for (let at = 0; at < data.length; at++) {
    if (at % width > 0) compare(at, at - 1);
    if (at >= width) compare(at, at - width);
  }
  return { data: even, width, height };
};

const inPixels = (
  { left, right, top, bottom, area }: Mark,
  cell: number,
): Mark => ({
  left: left * cell,
  right: right * cell,
  top: top * cell,
  bottom: bottom * cell,
  area: area * cell * cell,
});

/** The sheet's patches, and which of them each cell of its paper is in. */
const patchesOf = ({ mask: { paper, cell }, lines }: Ledger) => {
  const shapes = shapesOf(evenCellsOf(paper));
  const labels = labelsOf(shapes, paper);
  const patches = marksOf(shapes).map((mark): Patch => ({
    ...inPixels(mark, cell),
    tone: 0,
    wordCount: 0,
  }));
  for (let at = 0; at < labels.length; at++) {
    const patch = labels[at] >= 0 && patches[labels[at]];
    if (patch) patch.tone += (paper.data[at] * cell * cell) / patch.area;
  }
  for (const word of lines().flat()) {
    const [x, y] = centreOf(word).map((place) => Math.floor(place / cell));
    const patch: Patch | undefined = patches[labels[y * paper.width + x]];
    if (
      patch &&
      patch.area > areaOf(word) / 2 &&
      widthOf(patch) > 0.9 * widthOf(word)
    )
      patch.wordCount += 1;
  }
  return { patches, labels };
};

/**
 * Finds shaded areas behind words, and pictures. `isOnPaper` is false in
 * pictures, and on whatever lies around the page, such as a desk.
 */
export const findAreas = (ledger: Ledger) => {
  const {
    unit,
    mask: { paper, cell, width, height },
    lines,
    within,
    loose,
  } = ledger;
  const { patches, labels } = patchesOf(ledger);
  const written = patches.filter(({ wordCount }) => wordCount > 0);
  const ground = best(
    written.length > 0 ? written : patches,
    ({ area }) => area,
  );
  const isPaper = ({ tone }: Patch) =>
    Math.abs(tone - (ground?.tone ?? 0)) < LEAST_SHADE;
  const fills = written
    .filter(
      (patch) =>
        !isPaper(patch) &&
        widthOf(patch) > LEAST_PICTURE_SIDE * unit &&
        patch.area > LEAST_FILL_COVER * areaOf(patch),
    )
    .map((patch) => grow(patch, cell));

  const isPlain = patches.map((patch) => patch.wordCount > 0 || isPaper(patch));
  const busy = new Uint8Array(labels.length);
  for (let at = 0; at < busy.length; at++)
    busy[at] = labels[at] >= 0 && isPlain[labels[at]] ? 0 : 1;
  for (const word of lines().flat()) {
    const { left, right, top, bottom } = intersect(grow(word, cell), {
      left: 0,
      top: 0,
      right: width,
      bottom: height,
    });
    for (let y = Math.floor(top / cell); y < bottom / cell; y++)
      busy.fill(
        0,
        y * paper.width + left / cell,
        y * paper.width + right / cell + 1,
      );
  }
  const isLarge = (mark: Mark) =>
    Math.min(widthOf(mark), heightOf(mark)) > LARGEST_LETTER * unit;
  const isAmongWords = (box: Box) =>
    sum(within(box), (word) => areaOf(intersect(word, box))) >
    GREATEST_WORD_COVER * areaOf(box);
  const blots = marksOf(shapesOf({ ...paper, data: busy }))
    .map((mark) => inPixels(mark, cell))
    .filter((blot) => blot.area > LEAST_PICTURE_COVER * areaOf(blot));
  const parts = [...blots, ...loose].filter(
    (part) => isLarge(part) && !isAmongWords(part),
  );
  const isPlainAt = ([x, y]: Point) =>
    isPlain[labels[Math.floor(y / cell) * paper.width + Math.floor(x / cell)]];
  // What lies on the desk beside a photographed page is no part of it.
  const bordersPaper = (box: Box) => {
    const corners = cornersOf(grow(box, unit / 2));
    const middles = corners.map((corner, i) =>
      between(corner, corners[(i + 1) % 4], 0.5),
    );
    return [...corners, ...middles].filter(isPlainAt).length >= 3;
  };
  const pictures = cluster(parts, unit)
    .map(around)
    .filter(
      (box) =>
        Math.min(widthOf(box), heightOf(box)) >= LEAST_PICTURE_SIDE * unit &&
        !isAmongWords(box) &&
        (written.length === 0 || bordersPaper(box)),
    );
  const isOnPaper = (mark: Box) => {
    return (
      mark.left > 0 &&
      mark.top > 0 &&
      mark.right < width &&
      mark.bottom < height &&
      !pictures.some((picture) => holds(picture, centreOf(mark))) &&
      (isPlainAt(centreOf(mark)) ||
        cornersOf(grow(mark, unit / 2)).filter(isPlainAt).length > 2)
    );
  };
  return {
    isOnPaper,
    fills: fills.filter((fill) =>
      pictures.every((picture) => shareWithin(fill, picture) < 0.9),
    ),
    pictures,
  };
};
