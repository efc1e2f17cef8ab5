import { pairsOf, shareOf } from "./lists";
import { chainsOf, findNeighbours } from "./neighbours";
import type { Piece } from "./piece";
import type { Prose } from "./prose";

const FEWEST_NUMBERS = 5;
/** In sizes: double spacing, with one number in between that was not read. */
const FARTHEST_NEXT_NUMBER = 6;

/** Each margin of numbers that count the lines of running text, as in a transcript. */
export const findLineNumbers = (pieces: Piece[], prose: Prose): Piece[][] => {
  const { after, under } = findNeighbours(pieces);
  const { sorted, within } = findNeighbours(
    pieces.filter(({ text }) => /^\d{1,4}$/.test(text)),
  );
  const nextOf = (number: Piece) =>
    within(number, 0.5, FARTHEST_NEXT_NUMBER, number).find((other) =>
      [1, 2].includes(Number(other.text) - Number(number.text)),
    );
  // Numbered paragraphs and rows have lines that no number stands beside.
  const countsLine = ([number, next]: [Piece, Piece]) => {
    const line = after(number);
    return line && prose.has(line) && under(line) === after(next);
  };
  return chainsOf(sorted, nextOf).filter(
    (numbers) =>
      numbers.length >= FEWEST_NUMBERS &&
      shareOf(pairsOf(numbers), countsLine) > 0.5,
  );
};
