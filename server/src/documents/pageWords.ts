import type {
  PageWords,
  Quad,
  Rotation,
  TextRun,
} from "@right-click/common/page/words";
import { applyToPoints, type Matrix } from "transformation-matrix";
import { mergeText } from "@right-click/common/page/mergeText";
import type { SourcePage } from "@/documents/source";

const rotations: Rotation[] = [0, 90, 180, 270];

export const transformRuns = (runs: TextRun[], matrix: Matrix): TextRun[] =>
  runs.map((run) => ({
    ...run,
    words: run.words.map((word) => ({
      ...word,
      box: applyToPoints(matrix, word.box) as Quad,
    })),
  }));

/** The turn that sets most of the text upright. */
const prevailingRotation = (runs: TextRun[]): Rotation => {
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

/** Puts a page's own text together with the runs that OCR found on it. */
export const toPageWords = (
  { width, height, layer, ink }: SourcePage,
  read: TextRun[],
  rotation?: Rotation,
): PageWords => {
  const runs = layer ? mergeText(layer, read) : read;
  return {
    width,
    height,
    runs,
    ink,
    rotation: rotation ?? prevailingRotation(runs),
  };
};
