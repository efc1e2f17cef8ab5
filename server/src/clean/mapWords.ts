import { centreOf } from "@right-click/common/page/geometry";
import { keepWords } from "@right-click/common/page/runs";
import type { PageWords } from "@right-click/common/page/pageWords";
import type { Point, Quad } from "@right-click/common/page/words";
import type { Mapping } from "@/clean/guides";
import type { Size } from "@/documents/source";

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
  const mapped = runs.map((run) => ({
    ...run,
    words: run.words.map((word) => ({ ...word, box: mapBox(word.box) })),
  }));
  return {
    width: size.width,
    height: size.height,
    rotation,
    runs: keepWords(mapped, ({ box }) => isInside(centreOf(box))),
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
