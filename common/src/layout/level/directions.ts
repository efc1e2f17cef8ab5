import {
  angleOf,
  centreOf,
  distance,
  heightOf,
  turnBy,
  widthOf,
} from "../../page/geometry";
import { isRightToLeft, isUnspaced } from "../../page/scripts";
import type { Point, TextRun, Word } from "../../page/words";
import { best, lowest, sum } from "../lists";
import type { Span } from "../piece";

const QUARTER = Math.PI / 2;
/** Curl bends a page's lines this far from its main direction, and no more. */
const WIDEST_BEND = Math.PI / 3.5;

type Heading = {
  words: Word[];
  angle: number;
  length: number;
  isStub: boolean;
};

/** Runs that read the same way, turned so that they read towards greater x. */
export type Direction = {
  angle: number;
  runs: Span[][];
  /** From the page to where the runs now lie. */
  place: (point: Point) => Point;
  restore: (point: Point) => Point;
};

const toHeading = (words: Word[]): Heading => {
  const along = (axis: number) =>
    sum(words, ({ box }) => box[1][axis] - box[0][axis]);
  const [x, y] = [along(0), along(1)];
  return {
    words,
    angle: Math.atan2(y, x),
    length: Math.sqrt(x * x + y * y),
    // A lone character has no direction that can be trusted.
    isStub: words.length === 1 && words[0].text.length === 1,
  };
};

const agreement = (heading: Heading, angle: number) =>
  Math.cos(heading.angle - angle);

const follows = (heading: Heading, angle: number) =>
  agreement(heading, angle) > Math.cos(WIDEST_BEND);

/** The mean direction of the text that runs the most common way. */
const mainAngle = (headings: Heading[]): number => {
  const support = (angle: number) =>
    sum(
      headings,
      (each) => each.length * Math.max(0, agreement(each, angle)) ** 4,
    );
  const rough =
    best(
      [0, 0.5, -0.5, 1, -1, 1.5, -1.5, 2].map((turns) => turns * QUARTER),
      support,
    ) ?? 0;
  const near = headings.filter((heading) => follows(heading, rough));
  return Math.atan2(
    sum(near, ({ angle, length }) => length * Math.sin(angle)),
    sum(near, ({ angle, length }) => length * Math.cos(angle)),
  );
};

const nearestTo = (stub: Heading, lines: Heading[]) =>
  best(
    lines,
    ({ words }) =>
      -lowest(words, ({ box }) => distance(box[0], stub.words[0].box[0])),
  ) ?? stub;

const level = (headings: Heading[], angle: number): Direction => {
  const turn = turnBy(-angle);
  const rightToLeft = sum(headings, ({ words, length }) =>
    words.some((word) => isRightToLeft(word.text)) ? length : -length,
  );
  // A mirror makes right-to-left columns, indents and tables like any others.
  const mirror = rightToLeft > 0 ? -1 : 1;
  const place = (point: Point): Point => {
    const [x, y] = turn(point);
    return [mirror * x, y];
  };
  const toSpan = (word: Word): Span => {
    const [x, y] = place(centreOf(word.box));
    const slant = angleOf(word.box) - angle;
    const [half, size] = [widthOf(word.box) / 2, heightOf(word.box)];
    const isAlong = Math.cos(slant) > Math.cos(WIDEST_BEND);
    const reach = isAlong ? half * Math.cos(slant) : size / 2;
    const rise = isAlong ? mirror * half * Math.sin(slant) : 0;
    return {
      word,
      left: x - reach,
      right: x + reach,
      leftY: y - rise,
      rightY: y + rise,
      size: Math.max(isAlong ? size : 2 * half, Number.EPSILON),
    };
  };
  const restore = ([x, y]: Point) => turnBy(angle)([mirror * x, y]);
  return {
    angle,
    place,
    restore,
    runs: headings.map(({ words }) => words.map(toSpan)),
  };
};

/**
 * Sorts runs by the way they read, the most common first. A turned page and
 * vertical Japanese then need no rules of their own.
 */
export const splitByDirection = (runs: TextRun[]): Direction[] => {
  let rest = runs
    .map((run) => run.words.filter((word) => word.text.trim()))
    .filter((words) => words.length)
    .map(toHeading);
  const hasVertical = runs.some(({ isVertical }) => isVertical);
  const directions: Direction[] = [];
  while (rest.length) {
    const main = mainAngle(rest);
    const angle = rest.some((heading) => follows(heading, main))
      ? main
      : rest[0].angle;
    const others = rest.filter(
      (heading) => !heading.isStub && !follows(heading, angle),
    );
    const lines = rest.filter(({ isStub }) => !isStub);
    const belongs = (heading: Heading): boolean => {
      if (!heading.isStub) return follows(heading, angle);
      // Among upright letters, only its neighbours tell which way a lone one reads.
      if (hasVertical && others.length < lines.length)
        return follows(nearestTo(heading, lines), angle);
      return (
        follows(heading, angle) ||
        isUnspaced(heading.words[0].text) ||
        !others.some((other) => follows(heading, other.angle))
      );
    };
    directions.push(level(rest.filter(belongs), angle));
    rest = rest.filter((heading) => !belongs(heading));
  }
  return directions;
};
