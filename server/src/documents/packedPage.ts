import { mapWords, wordsOf } from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import type { Quad, Word } from "@right-click/common/page/words";

const NUMBERS = Symbol("numbers");
const START = Symbol("start");
const NUMBERS_IN_A_BOX = 8;

type PackedWord = { [NUMBERS]: Float64Array; [START]: number };

const unpackedBox = {
  enumerable: true,
  get(this: PackedWord): Quad {
    const { [NUMBERS]: numbers, [START]: at } = this;
    return [
      [numbers[at], numbers[at + 1]],
      [numbers[at + 2], numbers[at + 3]],
      [numbers[at + 4], numbers[at + 5]],
      [numbers[at + 6], numbers[at + 7]],
    ];
  },
};

/**
 * A page in a form that is small, and passes between threads at no cost. As
 * nested arrays, the boxes of a long document's words would take a gigabyte.
 */
export type PackedPage = Pick<PageLayout, "number" | "failure"> & {
  hasText: boolean;
  /** JSON of all but the words' boxes. */
  outline: string;
  boxes: Float64Array;
};

export const packPage = ({ failure, ...page }: PageLayout): PackedPage => {
  const numbers: number[] = [];
  const outline = mapWords(page, ({ box, ...word }) => {
    for (const corner of box) numbers.push(corner[0], corner[1]);
    return word as Word;
  });
  return {
    number: page.number,
    failure,
    hasText: page.blocks.length > 0,
    outline: JSON.stringify(outline),
    boxes: new Float64Array(numbers),
  };
};

export const unpackPage = ({ outline, boxes, failure }: PackedPage) => {
  const page = JSON.parse(outline) as PageLayout;
  wordsOf(page).forEach((word, index) => {
    const packed = word as Word & PackedWord;
    packed[NUMBERS] = boxes;
    packed[START] = index * NUMBERS_IN_A_BOX;
    Object.defineProperty(word, "box", unpackedBox);
  });
  return failure ? { ...page, failure } : page;
};
