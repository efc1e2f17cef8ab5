import type { PageInk } from "../../page/ink";
import type { Point } from "../../page/words";
import { highest, lastOf, lowest, splitBefore, sum } from "../lists";
import { byLeft, lengthOf, type Extent } from "../piece";

/** An upright rectangle on the levelled page. */
export type Box = Extent & { top: number; bottom: number };

/** A page's ink where its levelled words lie. Rules are whole, and have no thickness. */
export type LevelInk = Record<"across" | "down" | "fills" | "pictures", Box[]>;

/** In sizes of the text. */
const SAME_LINE = 0.2;
const SHORTEST_RULE = 0.6;
const WIDEST_BREAK = { solid: 0.15, dashed: 0.5 };
/** A line that climbs more steeply than this is part of a drawing. */
const STEEPEST_RULE = 0.1;

export const depthOf = ({ top, bottom }: Box): number => bottom - top;

/** Swaps across and down, so that what is written for one serves for both. */
export const transpose = ({ left, right, top, bottom }: Box): Box => ({
  left: top,
  right: bottom,
  top: left,
  bottom: right,
});

export const boxAround = (boxes: Box[]): Box => ({
  left: lowest(boxes, ({ left }) => left),
  right: highest(boxes, ({ right }) => right),
  top: lowest(boxes, ({ top }) => top),
  bottom: highest(boxes, ({ bottom }) => bottom),
});

export const boxOfPoints = (points: Point[]): Box =>
  boxAround(points.map(([x, y]) => ({ left: x, right: x, top: y, bottom: y })));

const middleOf = ({ top, bottom }: Box) => (top + bottom) / 2;

/** Joins the pieces of rules that run across: dashes, and the borders of single cells. */
export const joinRules = (parts: Box[], size: number): Box[] =>
  splitBefore(
    [...parts].sort((a, b) => middleOf(a) - middleOf(b)),
    (part, line) => middleOf(part) - middleOf(lastOf(line)) > SAME_LINE * size,
  )
    .flatMap((line) => {
      let reach = -Infinity;
      return splitBefore(line.sort(byLeft), (part, rule) => {
        const previous = lastOf(rule);
        const isDashed = Math.max(lengthOf(part), lengthOf(previous)) < size;
        reach = Math.max(reach, previous.right);
        return (
          part.left - reach > WIDEST_BREAK[isDashed ? "dashed" : "solid"] * size
        );
      });
    })
    .map((rule) => {
      const y =
        sum(rule, (part) => lengthOf(part) * middleOf(part)) /
        sum(rule, lengthOf);
      return { ...boxAround(rule), top: y, bottom: y };
    })
    .filter((rule) => lengthOf(rule) >= SHORTEST_RULE * size);

/** `place` takes a point of the page to the levelled page, whose text has `size`. */
export const levelInk = (
  ink: PageInk | undefined,
  place: (point: Point) => Point,
  size: number,
): LevelInk => {
  const toBox = (points: Point[]) => boxOfPoints(points.map(place));
  const rules = ink?.rules.map(({ from, to }) => toBox([from, to])) ?? [];
  const join = (boxes: Box[]) =>
    joinRules(
      boxes.filter((box) => depthOf(box) < STEEPEST_RULE * lengthOf(box)),
      size,
    );
  return {
    across: join(rules),
    down: join(rules.map(transpose)).map(transpose),
    fills: ink?.fills.map(toBox) ?? [],
    pictures: ink?.pictures.map(toBox) ?? [],
  };
};
