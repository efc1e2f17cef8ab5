import type { TextRun } from "@right-click/common/page/words";

export const LETTER = [
  "Dear tenant, the boiler in your building will be",
  "serviced on Monday 14 March between nine and noon.",
  "Please leave the cellar door open and move any",
  "bicycles away from the stairs before that morning.",
];

export const textOfRuns = (runs: TextRun[]) =>
  runs.map(({ words }) => words.map(({ text }) => text).join(" ")).join("\n");

/** The text with each stretch of white space made one space. */
export const squeeze = (text: string | string[]) =>
  [text].flat().join(" ").replace(/\s+/g, " ").trim();

/** The share of the expected words that were found, in any order. */
export const shareFound = (expected: string | string[], found: string) => {
  const wordsIn = (text: string) => text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const wanted = wordsIn(squeeze(expected));
  const present = new Set(wordsIn(found));
  return wanted.filter((word) => present.has(word)).length / wanted.length;
};
