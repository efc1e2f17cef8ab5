import { best, sum } from "@right-click/common/layout/lists";
import { areaOf, grow, intersect, shareWithin } from "@/documents/rect";
import { around, centreOf, cluster } from "@/ink/boxes";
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
import type { PlacedWords } from "@/ink/placedWords";
import type { Sheet } from "@/ink/sheet";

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
const patchesOf = ({ mask: { paper, cell } }: Sheet, words: PlacedWords) => {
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
  for (const word of words.all) {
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
 * Finds shaded areas behind words, and pictures. `clutter` holds these pictures
 * and whatever else is neither paper nor print, such as the desk under a page.
 */
export const findAreas = (
  sheet: Sheet,
  words: PlacedWords,
  looseMarks: Mark[],
) => {
  const {
    unit,
    mask: { paper, cell, width, height },
  } = sheet;
  const { patches, labels } = patchesOf(sheet, words);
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
  for (const word of words.all) {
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
    sum(words.within(box), (word) => areaOf(intersect(word, box))) >
    GREATEST_WORD_COVER * areaOf(box);
  const blots = marksOf(shapesOf({ ...paper, data: busy }))
    .map((mark) => inPixels(mark, cell))
    .filter((blot) => blot.area > LEAST_PICTURE_COVER * areaOf(blot));
  const parts = [...blots, ...looseMarks].filter(
    (part) => isLarge(part) && !isAmongWords(part),
  );
  const pictures = cluster(parts, unit)
    .map(around)
    .filter(
      (box) =>
        Math.min(widthOf(box), heightOf(box)) >= LEAST_PICTURE_SIDE * unit &&
        !isAmongWords(box),
    );
  return {
    fills: fills.filter((fill) =>
      pictures.every((picture) => shareWithin(fill, picture) < 0.9),
    ),
    pictures,
  };
};
