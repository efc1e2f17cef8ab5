import { lastOf, lowest, median, shareOf, splitBefore, sum } from "../lists";
import { joinPieces, lengthOf, type Piece } from "../piece";
import type { Row } from "../rows";
import { isFixedWidth, type Setting } from "../setting";
import type { TextDraft } from "./drafts";

/** In sizes. */
const BLANK_LINE = 1.9;

/** Calls, assignments, braces, tags and comments, which prose and receipts do not have. */
const SYNTAX =
  /^[})\]]+[;,]?$|[{}];?$|\) ?[;:]$|[a-z_]\w\((?!s\))|[a-z\]] [-+*/:=!<>]?= |[a-z]_[a-z]|=>|^(?:\/\/|#include|#!|<\/?[a-z]+[ >]|(?:else|try) ?:$|import [a-z{*]|return\b)/;
/** In sizes: two empty lines. */
const WIDEST_STEP = 4.5;
const FEWEST_LINES = 3;
/** How far the width of a letter may differ between lines that OCR measured. */
const SAME_PITCH = 0.07;
/** In widths of a letter. */
const NARROWEST_SPACE = 0.5;

const pitchOf = (line: Piece) => lengthOf(line) / line.text.length;

const isTyped = ({ pieces }: Row) => pieces.every(isFixedWidth);
const hasSyntax = ({ pieces }: Row) =>
  pieces.some(({ text }) => SYNTAX.test(text));

/** A scan does not name its fonts, but code has one pitch whatever its letters. */
const readsAsCode = (rows: Row[]) => {
  if (rows.length < FEWEST_LINES || shareOf(rows, hasSyntax) < 0.5)
    return false;
  const pitches = rows.map(({ pieces }) => pitchOf(pieces[0]));
  const pitch = median(pitches);
  return (
    shareOf(pitches, (each) => Math.abs(each / pitch - 1) < SAME_PITCH) >= 0.6
  );
};

/** On a page that is all typed, only indented lines that are not prose stand out. */
const isListing = (rows: Row[], { prose, isAllTyped }: Setting) => {
  if (
    !rows.every(isTyped) ||
    shareOf(rows, ({ pieces }) => pieces.length > 1) > 0.5
  )
    return false;
  if (!isAllTyped) return rows.length > 1 || hasSyntax(rows[0]);
  const lines = rows.map(({ pieces }) => pieces[0]);
  const isIndented = (line: Piece) => line.left > lines[0].left + line.size;
  return (
    rows.length >= FEWEST_LINES &&
    lines.some(isIndented) &&
    shareOf(lines, (line) => prose.has(line)) < 0.3
  );
};

/** OCR takes the white around a narrow sign for a space, though no letter would fit there. */
const closeUpSigns = (line: Piece, pitch: number): Piece => ({
  ...line,
  spans: line.spans.map((span, at) => {
    const before = line.spans[at - 1];
    const isClosedUp =
      before &&
      !span.word.isFromTextLayer &&
      span.left - before.right < NARROWEST_SPACE * pitch &&
      (/[([{.]$/.test(before.word.text) ||
        /^[()[\]{}.,:;]/.test(span.word.text));
    return isClosedUp
      ? { ...span, word: { ...span.word, isJoinedToPrevious: true } }
      : span;
  }),
});

const toListing = (rows: Row[]): TextDraft[] => {
  const lines = rows.map((row) => joinPieces(row.pieces));
  const firsts = rows.map((row) => row.pieces[0]);
  const pitch = sum(firsts, lengthOf) / sum(firsts, ({ text }) => text.length);
  const margin = lowest(lines, ({ left }) => left);
  const step = median(lines.slice(1).map(({ y }, at) => y - lines[at].y));
  return splitBefore(
    lines,
    (line, part) => line.y - lastOf(part).y > 1.5 * step,
  ).map((part) => ({
    lines: part.map((line) => closeUpSigns(line, pitch)),
    role: "code",
    indents: part.map(({ left }) => Math.round((left - margin) / (pitch || 1))),
  }));
};

/** Takes code and other fixed-width listings out of a column's rows. */
export const splitOffCode = (
  rows: Row[],
  setting: Setting,
): (TextDraft | { rows: Row[] })[] => {
  const blocks = splitBefore(
    rows,
    (row, block) =>
      isTyped(row) !== isTyped(block[0]) ||
      row.y - lastOf(block).y > BLANK_LINE * row.size,
  );
  const parts: { rows: Row[]; isCode: boolean }[] = [];
  for (const block of blocks) {
    const previous = parts.at(-1);
    const goesOn =
      previous?.isCode &&
      block[0].y - lastOf(previous.rows).y < WIDEST_STEP * block[0].size &&
      shareOf(block, hasSyntax) >= 0.5;
    const isCode = goesOn || readsAsCode(block) || isListing(block, setting);
    if (previous?.isCode === isCode) previous.rows.push(...block);
    else parts.push({ rows: block, isCode });
  }
  return parts.flatMap<TextDraft | { rows: Row[] }>(({ rows, isCode }) =>
    isCode ? toListing(rows) : { rows },
  );
};
