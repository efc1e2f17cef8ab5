import { BULLET } from "../page/listMarkers";
import { isUnspaced } from "../page/scripts";
import { highest, lastOf, pairsOf, quantile, splitBefore } from "./lists";
import {
  extentOf,
  joinPieces,
  lengthOf,
  overlapOf,
  sizeRatio,
  type Piece,
} from "./piece";
import type { Row } from "./rows";
import {
  endsSentence,
  startsInLowerCase,
  startsListItem,
  wordCount,
} from "./wording";

/** Parts lines at extra white, at a change of size, and around far-off cells. */
const toPassages = (rows: Row[]): Piece[][] => {
  const lines = rows.map((row) => joinPieces(row.pieces));
  const steps = pairsOf(lines).map(([a, b]) => b.y - a.y);
  return splitBefore(lines, (line, passage, index) => {
    const previous = lastOf(passage);
    const size = Math.max(line.size, previous.size);
    const step = steps[index - 1];
    // The spacing close by, since leading changes with the type down a page.
    const usual = Math.max(
      size,
      quantile(steps.slice(Math.max(0, index - 4), index + 3), 0.25),
    );
    const isMidSentence =
      startsInLowerCase(line.text) && !endsSentence(previous.text);
    return (
      step > Math.min((isMidSentence ? 1.7 : 1.3) * usual, 3 * size) ||
      sizeRatio(line, previous) > (isMidSentence ? 1.7 : 1.3) ||
      overlapOf(line, previous) < -size ||
      (!isMidSentence &&
        [index - 1, index].some((at) => rows[at].pieces.length > 1))
    );
  });
};

const firstWordWidth = (line: Piece) =>
  isUnspaced(line.text) ? line.size : lengthOf(line.spans[0]);

const startsParagraph = (
  line: Piece,
  paragraph: Piece[],
  around: Piece[],
): boolean => {
  const previous = lastOf(paragraph);
  if (
    BULLET.test(line.text) &&
    !(
      /^[-–]/.test(line.text) &&
      !startsListItem(paragraph[0].text) &&
      !endsSentence(previous.text)
    )
  )
    return true;
  const margins = extentOf(around);
  const isCentred =
    Math.abs(line.left + line.right - previous.left - previous.right) <
      line.size && Math.abs(line.left - previous.left) > line.size;
  const room = isCentred
    ? lengthOf(margins) - lengthOf(previous)
    : margins.right - previous.right;
  // A typesetter would have put the word there, if it were the same paragraph.
  const wouldFit = room > firstWordWidth(line) + line.size;
  const hasEnded = endsSentence(previous.text);
  if (startsListItem(line.text))
    return wouldFit || hasEnded || startsListItem(paragraph[0].text);
  if (/\S[-¬]$/.test(previous.text)) return false;
  if (startsInLowerCase(line.text) && !hasEnded && wordCount(previous) > 2) {
    return room > lengthOf(margins) / 2 + firstWordWidth(line);
  }
  // Short lines, as of an address, were broken on purpose.
  if (wouldFit || highest(around, wordCount) < 4) return true;
  const isIndented = line.left - previous.left > 0.6 * line.size && !isCentred;
  const isOutdented = previous.left - line.left > 0.6 * line.size && !isCentred;
  if (paragraph.length > 1) return hasEnded && (isIndented || isOutdented);
  return hasEnded && isIndented && !startsListItem(previous.text);
};

/** Groups the rows of a column into paragraphs of lines. */
export const toParagraphs = (rows: Row[]): Piece[][] =>
  toPassages(rows).flatMap((lines) =>
    splitBefore(lines, (line, paragraph, index) =>
      startsParagraph(
        line,
        paragraph,
        lines.slice(Math.max(0, index - 4), index + 3),
      ),
    ),
  );
