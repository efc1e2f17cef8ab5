import sortedIndex from "lodash/sortedIndex.js";
import { highest } from "../layout/lists";
import { angleOf, centreOf, heightOf, turnBy, widthOf } from "./geometry";
import type { Rotation, TextRun, Word } from "./words";

export const wordsIn = (runs: TextRun[]) => runs.flatMap(({ words }) => words);

/** Makes a search for the words of `runs` that lie where a given word does, or within `reach` along its line. */
export const searchByPlace = (runs: TextRun[]) => {
  const placed = wordsIn(runs)
    .map((word, order) => ({
      word,
      order,
      centre: centreOf(word.box),
      width: widthOf(word.box),
      height: heightOf(word.box),
    }))
    .sort((a, b) => a.centre[1] - b.centre[1]);
  const depths = placed.map(({ centre }) => centre[1]);
  const widest = highest(placed, ({ width }) => width);
  const tallest = highest(placed, ({ height }) => height);
  return ({ box }: Pick<Word, "box">, reach = 0): Word[] => {
    const [x, y] = centreOf(box);
    const [width, height] = [widthOf(box) + 2 * reach, heightOf(box)];
    const angle = angleOf(box);
    const level = turnBy(-angle);
    const radius =
      (Math.abs(Math.sin(angle)) * (width + widest) +
        Math.max(height, tallest)) /
      2;
    return placed
      .slice(sortedIndex(depths, y - radius), sortedIndex(depths, y + radius))
      .filter((other) => {
        const [along, across] = level([
          other.centre[0] - x,
          other.centre[1] - y,
        ]);
        const sharedWidth = (width + other.width) / 2 - Math.abs(along);
        return (
          Math.abs(across) < Math.max(height, other.height) / 2 &&
          sharedWidth > 0.4 * Math.min(width, other.width)
        );
      })
      .sort((a, b) => a.order - b.order)
      .map(({ word }) => word);
  };
};

export const changeWords = (
  runs: TextRun[],
  change: (word: Word) => Word,
): TextRun[] => runs.map((run) => ({ ...run, words: run.words.map(change) }));

/** Splits runs around the words that fail the test. */
export const keepWords = (
  runs: TextRun[],
  shouldKeep: (word: Word) => boolean,
): TextRun[] =>
  runs.flatMap((run) => {
    const pieces: Word[][] = [[]];
    for (const word of run.words) {
      if (shouldKeep(word)) pieces[pieces.length - 1].push(word);
      else pieces.push([]);
    }
    return pieces
      .filter((words) => words.length > 0)
      .map((words) => ({ ...run, words }));
  });

const rotations: Rotation[] = [0, 90, 180, 270];

/** The turn that sets most of the text upright. */
export const prevailingRotation = (runs: TextRun[]): Rotation => {
  const letters = [0, 0, 0, 0];
  for (const { words, isVertical } of runs)
    for (const {
      box: [start, end],
      text,
    } of words) {
      const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
      const quarterTurns =
        Math.round(angle / (Math.PI / 2)) - (isVertical ? 1 : 0);
      letters[(4 - quarterTurns) % 4] += text.length;
    }
  return rotations[letters.indexOf(Math.max(...letters))];
};
