import { angleOf, enclose } from "../../page/geometry";
import type { Block, Line } from "../../page/layout";
import { lastOf, sum } from "../lists";
import type { Piece } from "../piece";
import { piecesIn, toTable } from "../tables/grid";
import { startsListItem } from "../wording";
import { joinDrafts, linesIn, type Draft } from "./drafts";
import { createHeadingTest } from "./headings";

type Context = {
  angle: number;
  isBroken: (before: string, after: string) => boolean;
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
      "grid" in draft ? piecesIn(draft.grid) : draft.lines,
    ),
  );
  const boxOf = (lines: Line[]) =>
    enclose(
      lines.map((line) => line.box),
      context.angle,
    );
  return joinDrafts(drafts, headingLevel).map((draft, index, joined): Block => {
    if ("grid" in draft) {
      const table = toTable(draft.grid, (cell) => toLines(cell, context));
      return {
        type: "table",
        box: boxOf(table.rows.flat().flatMap((cell) => cell.lines)),
        ...table,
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
