import { angleOf, enclose } from "../../page/geometry";
import type { Block, Line } from "../../page/layout";
import { lastOf, sum } from "../lists";
import type { Piece } from "../piece";
import { toTable } from "../tables/grid";
import { startsListItem } from "../wording";
import { findBrokenAddresses } from "./addresses";
import type { Draft } from "./drafts";
import type { BreakTest } from "./hyphens";

type Context = {
  angle: number;
  isBroken: BreakTest;
};

const toLine = ({ spans }: Piece, angle: number): Line => {
  const words = spans.map((span) => span.word);
  const longest = words.reduce((a, b) =>
    b.text.length > a.text.length ? b : a,
  );
  return {
    box: enclose(
      words.map((word) => word.box),
      longest.text.length > 1 ? angleOf(longest.box) : angle,
    ),
    confidence: sum(words, (word) => word.confidence) / words.length,
    words,
  };
};

const toLines = (pieces: Piece[], { angle, isBroken }: Context): Line[] => {
  const addresses = findBrokenAddresses(pieces);
  return pieces.map((piece, index) => {
    const line = toLine(piece, angle);
    if (addresses[index]) return { ...line, endsInBrokenAddress: true };
    const next = pieces.at(index + 1)?.spans[0].word;
    return next && isBroken(lastOf(line.words).text, next.text)
      ? { ...line, endsInBrokenWord: true }
      : line;
  });
};

/** Names a draft's kind and gives it its boxes on the page. */
export const toBlock = (draft: Draft, context: Context): Block => {
  const boxOf = (lines: Line[]) =>
    enclose(
      lines.map((line) => line.box),
      context.angle,
    );
  if ("grid" in draft) {
    const table = toTable(draft.grid, (cell) => toLines(cell, context));
    const box = boxOf(table.rows.flat().flatMap((cell) => cell.lines));
    return { type: "table", box, ...table };
  }
  const { level, role, indents, continuesParagraph } = draft;
  const lines = indents
    ? draft.lines.map((piece, at) => ({
        ...toLine(piece, context.angle),
        ...(indents[at] > 0 && { indent: indents[at] }),
      }))
    : toLines(draft.lines, context);
  const text = { box: boxOf(lines), lines, ...(role && { role }) };
  if (level) return { type: "heading", level, ...text };
  if (continuesParagraph)
    return { type: "paragraph", ...text, continuesParagraph };
  const isItem = !role && startsListItem(draft.lines[0].text);
  return { type: isItem ? "listItem" : "paragraph", ...text };
};
