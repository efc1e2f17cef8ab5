import { BULLET } from "../../page/listMarkers";
import { isUnspaced } from "../../page/scripts";
import { lastOf, pairsOf, quantile, splitBefore } from "../lists";
import {
  areCentred,
  extentOf,
  joinPieces,
  lengthOf,
  overlapOf,
  sizeRatio,
  type Piece,
} from "../piece";
import type { Prose } from "../prose";
import type { Row } from "../rows";
import { isBold } from "../setting";
import {
  endsSentence,
  hasLowerCase,
  isInCapitals,
  startsInLowerCase,
  startsListItem,
  startsWithLabel,
  wordCount,
} from "../wording";

/** How many times the usual step, or size, a line may have and still go on. */
const LEEWAY_IN_SENTENCE = 1.7;
const LEEWAY = 1.3;
const LEEWAY_AFTER_TITLE = 1.15;
/** In sizes. */
const LEAST_INDENT = 0.6;
const FARTHEST_INDENT = 6;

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
    const isTitle = isInCapitals(previous.text) && hasLowerCase(line.text);
    const isMidSentence =
      startsInLowerCase(line.text) && !endsSentence(previous.text) && !isTitle;
    const leeway = isMidSentence ? LEEWAY_IN_SENTENCE : LEEWAY;
    return (
      step >
        Math.min((isTitle ? LEEWAY_AFTER_TITLE : leeway) * usual, 3 * size) ||
      sizeRatio(line, previous) > leeway ||
      (isBold(line) !== isBold(previous) &&
        !isMidSentence &&
        (isBold(line) ? endsSentence(previous.text) : passage.every(isBold))) ||
      overlapOf(line, previous) < -size ||
      (!isMidSentence &&
        [index - 1, index].some((at) => rows[at].pieces.length > 1))
    );
  });
};

const firstWordWidth = (line: Piece) =>
  isUnspaced(line.text) ? line.size : lengthOf(line.spans[0]);

/** A dash or an "o" that starts a line within a sentence is no bullet. */
const startsBullet = (line: Piece, paragraph: Piece[]) =>
  BULLET.test(line.text) &&
  (!/^[-–o]/.test(line.text) ||
    startsListItem(paragraph[0].text) ||
    endsSentence(lastOf(paragraph).text));

/** Two centred lines of one width look justified, until the lines around them are seen. */
const isAmongCentred = (line: Piece, around: Piece[]) =>
  around.every((other) => areCentred(line, other)) &&
  around.some((other) => Math.abs(other.left - line.left) > 2 * line.size);

const startsParagraph = (
  line: Piece,
  paragraph: Piece[],
  around: Piece[],
  prose: Prose,
): boolean => {
  if (startsBullet(line, paragraph)) return true;
  const previous = lastOf(paragraph);
  const hasEnded = endsSentence(previous.text);
  const shift = (line.left - previous.left) / line.size;
  const isCentred =
    areCentred(line, previous) &&
    ((Math.abs(shift) > 1 &&
      Math.abs(line.right - previous.right) > line.size / 2) ||
      isAmongCentred(line, around));
  const margins = extentOf(around);
  const room = isCentred
    ? lengthOf(margins) - lengthOf(previous)
    : margins.right - previous.right;
  // A typesetter would have put the word there, if it were the same paragraph.
  const wouldFit = room > firstWordWidth(line) + line.size;
  if (startsListItem(line.text))
    return wouldFit || hasEnded || startsListItem(paragraph[0].text);
  if (/[^\s-][-¬]$/.test(previous.text)) return false;
  const isAfterField =
    startsWithLabel(previous.text) || !hasLowerCase(previous.text);
  if (isAfterField && startsWithLabel(line.text)) return true;
  if (prose.get(line)?.isCallout && prose.get(line) === prose.get(previous))
    return hasEnded;
  if (startsInLowerCase(line.text) && !hasEnded && wordCount(previous) > 2) {
    return room > lengthOf(margins) / 2 + firstWordWidth(line);
  }
  // Short lines, as of an address, were broken on purpose.
  const isRunning =
    (prose.has(previous) && !isCentred) ||
    (!hasEnded &&
      wordCount(previous) >= (/ \p{Ll}{1,4}$/u.test(previous.text) ? 5 : 8));
  if (wouldFit || !isRunning || shift > FARTHEST_INDENT) return true;
  if (!hasEnded || isCentred) return false;
  // A first line may be indented, or may hang out as a list item's does.
  return paragraph.length > 1
    ? Math.abs(shift) > LEAST_INDENT
    : shift > LEAST_INDENT && !startsListItem(previous.text);
};

/** Groups the rows of a column into paragraphs of lines. */
export const toParagraphs = (rows: Row[], prose: Prose): Piece[][] =>
  toPassages(rows).flatMap((lines) =>
    splitBefore(lines, (line, paragraph, index) =>
      startsParagraph(
        line,
        paragraph,
        lines.slice(Math.max(0, index - 4), index + 3),
        prose,
      ),
    ),
  );
