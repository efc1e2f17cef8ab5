import {
  angleOf,
  centreOf,
  heightOf,
  widthOf,
} from "@right-click/common/page/geometry";
import { keepWords } from "@right-click/common/page/runs";
import type { PageWords } from "@right-click/common/page/pageWords";
import type { Point, Quad, TextRun } from "@right-click/common/page/words";
import type { Mapping } from "@/clean/guides";
import { cornersOf } from "@/documents/rect";
import type { Size } from "@/documents/source";

const mapBoxesOf = (runs: TextRun[], mapBox: (box: Quad) => Quad) =>
  runs.map((run) => ({
    ...run,
    words: run.words.map((word) => ({ ...word, box: mapBox(word.box) })),
  }));

/** What was found on a page, carried over to another of `size`. What falls outside that is left behind. */
export const mapWords = (
  { runs, ink, rotation }: PageWords,
  mapping: Mapping,
  size: Size,
): PageWords => {
  const isInside = ([x, y]: Point) =>
    x >= 0 && y >= 0 && x <= size.width && y <= size.height;
  const mapBox = (box: Quad) => box.map(mapping) as Quad;
  const mapBoxes = (boxes: Quad[]) =>
    boxes.map(mapBox).filter((box) => isInside(centreOf(box)));
  return {
    width: size.width,
    height: size.height,
    rotation,
    runs: keepWords(mapBoxesOf(runs, mapBox), ({ box }) =>
      isInside(centreOf(box)),
    ),
    ink: ink && {
      rules: ink.rules
        .map((rule) => ({
          ...rule,
          from: mapping(rule.from),
          to: mapping(rule.to),
        }))
        .filter(({ from, to }) => isInside(from) || isInside(to)),
      fills: mapBoxes(ink.fills),
      pictures: mapBoxes(ink.pictures),
      unread: mapBoxes(ink.unread),
    },
  };
};

/** In radians: on a flat page, a word that slants by less is level. */
const LEVEL = 0.15;

const levelBox = (box: Quad) => {
  if (Math.abs(angleOf(box)) > LEVEL) return box;
  const [x, y] = centreOf(box);
  const [across, down] = [widthOf(box), heightOf(box)];
  return cornersOf({
    left: Math.floor(2 * x - across) / 2,
    top: Math.floor(2 * y - down) / 2,
    right: Math.ceil(2 * x + across) / 2,
    bottom: Math.ceil(2 * y + down) / 2,
  });
};

/** Sets the words of a flat page level, on half points. Viewers then select whole lines, and the text takes a third of the bytes. */
export const setLevel = (page: PageWords): PageWords => ({
  ...page,
  runs: mapBoxesOf(page.runs, levelBox),
});
