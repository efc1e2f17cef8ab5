import { mapWords, wordsOf } from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import type { Quad, Word } from "@right-click/common/page/words";

const NUMBERS = Symbol("numbers");
const START = Symbol("start");
const NUMBERS_IN_A_BOX = 8;

type Packed = { [NUMBERS]: Float64Array; [START]: number };

const unpackedBox = {
  enumerable: true,
  get(this: Packed): Quad {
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
 * The same page, with its words' boxes in one array of numbers. As nested
 * arrays, those of a long document would take a gigabyte.
 */
export const packBoxes = (page: PageLayout) => {
  const numbers = new Float64Array(wordsOf(page).length * NUMBERS_IN_A_BOX);
  return mapWords(page, ({ box, ...word }, index) => {
    const start = index * NUMBERS_IN_A_BOX;
    box.forEach((corner, at) => numbers.set(corner, start + 2 * at));
    return Object.defineProperties(word, {
      box: unpackedBox,
      [NUMBERS]: { value: numbers },
      [START]: { value: start },
    }) as Word;
  });
};
