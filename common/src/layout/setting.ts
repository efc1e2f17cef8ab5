import type { LevelInk } from "./level/levelInk";
import { lowest, median, shareOf, sum } from "./lists";
import { lengthOf, type Piece } from "./piece";
import type { Prose } from "./prose";
import { wordCount } from "./wording";

/** How much narrower than the text a title may be set. */
const CONDENSED = 1.15;
/** The area of its letters, against the usual. */
const SMALL_PRINT = 0.83;

/** Against the page's usual type. */
export const HEADLINE_SCALE = 1.3;
export const SUBHEAD_SCALE = 1.15;
/** More lines than this in large type are an article, and no title or quotation. */
export const LONGEST_DISPLAY = 8;

const letterWidth = ({ spans }: Piece) =>
  sum(spans, lengthOf) / sum(spans, (span) => span.word.text.length);

export const isBold = ({ spans }: Piece): boolean =>
  shareOf(spans, (span) => span.word.isBold) > 0.8;

export const isFixedWidth = ({ spans }: Piece): boolean =>
  spans.every((span) => span.word.isFixedWidth);

/** Finds the type that most of a page is set in, to compare lines with. */
export const measureType = (page: Piece[]) => {
  // The wordier half of the lines, since labels and titles are short.
  const words = median(page.map(wordCount));
  const body = page.filter((line) => wordCount(line) >= words);
  const size = median(body.map((line) => line.size));
  const width = median(body.map(letterWidth));
  const isAllBold = shareOf(body, isBold) > 0.5;
  return {
    size,
    isAllTyped: shareOf(body, isFixedWidth) > 0.7,
    /** Boxes are loose, so larger letters must be wider as well as taller. */
    scaleOf: (lines: Piece[]) =>
      lowest(lines, (line) =>
        Math.min(line.size / size, (CONDENSED * letterWidth(line)) / width),
      ),
    isSmaller: (lines: Piece[]) =>
      (median(lines.map((line) => line.size)) / size) *
        (median(lines.map(letterWidth)) / width) <
      SMALL_PRINT,
    isBolder: (lines: Piece[]) => !isAllBold && lines.every(isBold),
  };
};

/** What is known of a whole page, by which its parts are judged. */
export type Setting = ReturnType<typeof measureType> & {
  prose: Prose;
  ink: LevelInk;
};
