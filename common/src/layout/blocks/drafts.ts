import { lastOf } from "../lists";
import { lengthOf, overlapOf, sizeRatio, type Piece } from "../piece";
import type { Grid } from "../tables/grid";
import {
  endsSentence,
  startsInLowerCase,
  startsListItem,
  wordCount,
} from "../wording";
import type { HeadingTest } from "./headings";

/** A paragraph's lines, or a table's cells. */
export type Draft = { lines: Piece[] } | { grid: Grid };

export const linesIn = (draft: Draft | undefined) =>
  draft && "lines" in draft ? draft.lines : [];

/** A sentence that a column's foot cuts short goes on at the head of the next. */
const carriesOver = (before: Piece[], after: Piece[]) => {
  const [last, first] = [lastOf(before), after[0]];
  if (
    before.length < 2 ||
    first.left < last.right - last.size ||
    endsSentence(last.text)
  )
    return false;
  const isFull =
    wordCount(last) > 3 &&
    lengthOf(last) > 0.95 * lengthOf(before[before.length - 2]);
  return (
    startsInLowerCase(first.text) ||
    (isFull && after.length > 1 && !startsListItem(first.text))
  );
};

const continues = (
  before: Piece[],
  after: Piece[],
  headingLevel: HeadingTest,
) => {
  if (!before.length || !after.length) return false;
  const [last, first] = [lastOf(before), after[0]];
  if (sizeRatio(last, first) > 1.25) return false;
  const isNextLine =
    overlapOf(last, first) > 0 && first.y - last.y < 1.5 * last.size;
  return isNextLine
    ? sizeRatio(last, first) < 1.15 &&
        Boolean(headingLevel([...before, ...after]))
    : carriesOver(before, after);
};

/** How many lone lines a sentence may pass on its way to the next column. */
const MOST_ASIDES = 3;

/** Joins paragraphs across columns, and the lines of a title. */
export const joinDrafts = (
  drafts: Draft[],
  headingLevel: HeadingTest,
): Draft[] => {
  const joined: Draft[] = [];
  for (const draft of drafts) {
    const lines = linesIn(draft);
    const candidates = joined.slice(-1).map(linesIn);
    if (lines.length > 1 && startsInLowerCase(lines[0].text)) {
      const recent = joined.slice(-1 - MOST_ASIDES).map(linesIn);
      candidates.push(recent.findLast((each) => each.length !== 1) ?? []);
    }
    const target = candidates.find((each) =>
      continues(each, lines, headingLevel),
    );
    if (target) target.push(...lines);
    else joined.push("lines" in draft ? { lines: [...lines] } : draft);
  }
  return joined;
};
