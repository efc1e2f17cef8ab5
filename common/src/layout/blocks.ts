import { angleOf, enclose } from "../page/geometry";
import type { Block, Line } from "../page/layout";
import { lastOf, lowest, median, splitBefore, sum } from "./lists";
import { lengthOf, sizeRatio, type Piece } from "./piece";
import {
  endsSentence,
  hasLowerCase,
  isFigure,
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
  if (before.length < 2 || !after.length) return false;
  const [last, first] = [lastOf(before), after[0]];
  return (
    first.left > last.right - last.size &&
    sizeRatio(last, first) < 1.3 &&
    !endsSentence(last.text) &&
    startsInLowerCase(first.text)
  );
};

const joinAcrossColumns = (drafts: Draft[]): Draft[] =>
  splitBefore(
    drafts,
    (draft, group) => !carriesOver(linesIn(lastOf(group)), linesIn(draft)),
  ).map((group) =>
    group.length > 1 ? { lines: group.flatMap(linesIn) } : group[0],
  );

const letterWidth = (line: Piece) => lengthOf(line) / line.text.length;

/** Makes a function that gives the level of a heading, and nothing for text. */
const createHeadingTest = (drafts: Draft[]) => {
  const all = drafts.flatMap((draft) =>
    "lines" in draft ? draft.lines : draft.grid.flat(2),
  );
  const ofEachWord = (measure: (line: Piece) => number) =>
    all.flatMap((line) => line.spans.map(() => measure(line)));
  const [bodySize, bodyWidth] = [
    median(ofEachWord((line) => line.size)),
    median(ofEachWord(letterWidth)),
  ];
  return (lines: Piece[], next: Piece[]) => {
    const { text } = lastOf(lines);
    if (
      lines.length > 3 ||
      sum(lines, wordCount) > 16 ||
      isFigure(text) ||
      /[.,;。]$/.test(text)
    )
      return undefined;
    // Boxes are loose, so letters must be wider as well as taller.
    const scale = lowest(lines, (line) =>
      Math.min(line.size / bodySize, (1.15 * letterWidth(line)) / bodyWidth),
    );
    if (scale > 1.7) return 1;
    if (scale > 1.25) return 2;
    const isTitled =
      /^\d+(?:\.\d+)+\.? /.test(text) ||
      (!hasLowerCase(text) && /[A-Z]{4}/.test(text));
    return isTitled &&
      lines.length === 1 &&
      next.length > 1 &&
      hasLowerCase(next[0].text)
      ? 3
      : undefined;
  };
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
  const headingLevel = createHeadingTest(drafts);
  const boxOf = (lines: Line[]) =>
    enclose(
      lines.map((line) => line.box),
      context.angle,
    );
  return joinAcrossColumns(drafts).map((draft, index, joined): Block => {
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
