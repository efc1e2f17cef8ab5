import { angleOf, enclose } from "../page/geometry";
import type { Block, Line } from "../page/layout";
import { createHeadingTest, type HeadingTest } from "./headings";
import { lastOf, sum } from "./lists";
import { lengthOf, overlapOf, sizeRatio, type Piece } from "./piece";
import {
  endsSentence,
  startsInLowerCase,
  startsListItem,
  wordCount,
} from "./wording";

/** A paragraph's lines, or a table's cells. */
export type Draft = { lines: Piece[] } | { grid: Piece[][][] };

type Context = {
  angle: number;
  isBroken: (before: string, after: string) => boolean;
};

const linesIn = (draft: Draft | undefined) =>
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
const joinDrafts = (drafts: Draft[], headingLevel: HeadingTest): Draft[] => {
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

const toLines = (pieces: Piece[], { angle, isBroken }: Context): Line[] =>
  pieces.map(({ spans }, index) => {
    const words = spans.map((span) => span.word);
    const longest = words.reduce((a, b) =>
      b.text.length > a.text.length ? b : a,
    );
    const line: Line = {
      box: enclose(
        words.map((word) => word.box),
        longest.text.length > 1 ? angleOf(longest.box) : angle,
      ),
      confidence: sum(words, (word) => word.confidence) / words.length,
      words,
    };
    const next = pieces.at(index + 1)?.spans[0].word;
    return next && isBroken(lastOf(words).text, next.text)
      ? { ...line, endsInBrokenWord: true }
      : line;
  });

/** Names each draft's kind and gives it its boxes on the page. */
export const toBlocks = (drafts: Draft[], context: Context): Block[] => {
  const headingLevel = createHeadingTest(
    drafts.flatMap((draft) =>
      "grid" in draft ? draft.grid.flat(2) : draft.lines,
    ),
  );
  const boxOf = (lines: Line[]) =>
    enclose(
      lines.map((line) => line.box),
      context.angle,
    );
  return joinDrafts(drafts, headingLevel).map((draft, index, joined): Block => {
    if ("grid" in draft) {
      const rows = draft.grid.map((cells) =>
        cells.map((cell) => ({ lines: toLines(cell, context) })),
      );
      return {
        type: "table",
        box: boxOf(rows.flat().flatMap((cell) => cell.lines)),
        rows,
      };
    }
    const lines = toLines(draft.lines, context);
    const level = headingLevel(draft.lines, linesIn(joined[index + 1]));
    if (level) return { type: "heading", level, box: boxOf(lines), lines };
    return {
      type: startsListItem(draft.lines[0].text) ? "listItem" : "paragraph",
      box: boxOf(lines),
      lines,
    };
  });
};
