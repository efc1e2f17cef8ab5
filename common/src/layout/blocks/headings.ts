import { lastOf, lowest, median, sum } from "../lists";
import { lengthOf, type Piece } from "../piece";
import {
  hasLowerCase,
  isFigure,
  isInCapitals,
  startsInLowerCase,
  startsListItem,
  wordCount,
} from "../wording";

const SECTION_NUMBER = /^\d{1,2}(?:\.\d+)*\.? [^a-z\d]/;

const letterWidth = (line: Piece) => lengthOf(line) / line.text.length;

export type HeadingTest = ReturnType<typeof createHeadingTest>;

/**
 * Makes a function that gives the level of a heading, by its size against the
 * page's usual text, and nothing for a paragraph.
 */
export const createHeadingTest = (page: Piece[]) => {
  // The wordier half of the lines, since labels and titles are short.
  const words = median(page.map(wordCount));
  const body = page.filter((line) => wordCount(line) >= words);
  const bodySize = median(body.map((line) => line.size));
  const bodyWidth = median(body.map(letterWidth));
  return (lines: Piece[], following: Piece[] = []) => {
    const { text } = lastOf(lines);
    if (lines.length > 4 || sum(lines, wordCount) > 24) return undefined;
    if (isFigure(text) || /[.,;。]$|@/.test(text)) return undefined;
    // Boxes are loose, so letters must be wider as well as taller.
    const scale = lowest(lines, (line) =>
      Math.min(line.size / bodySize, (1.15 * letterWidth(line)) / bodyWidth),
    );
    if (scale > 1.7) return 1;
    if (scale > 1.3) return 2;
    const standsOut =
      scale > 1.15 || SECTION_NUMBER.test(text) || isInCapitals(text);
    const opening = following.length > 1 ? following[0].text : "";
    const headsText =
      hasLowerCase(opening) &&
      !startsInLowerCase(opening) &&
      !startsListItem(opening);
    return standsOut &&
      headsText &&
      lines.length === 1 &&
      wordCount(lines[0]) <= 8
      ? 3
      : undefined;
  };
};
