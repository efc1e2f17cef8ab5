import { joinLines, lineText } from "../export/text";
import { wordsOf } from "../page/contents";
import type { Block, Line, PageLayout } from "../page/layout";
import type { Word } from "../page/words";

/** As much of a page as stays in memory. Its layout is loaded when needed. */
export interface PageSummary {
  text: string;
  doubtCount: number;
  hasFailed: boolean;
  /** Its text lies sideways or upside down. */
  isTurned?: boolean;
  /** Taken from the file on the device, with no OCR. */
  isOwnText?: boolean;
  /** The page may show more than that own text. */
  needsReading?: boolean;
  /** What its QR codes and barcodes hold. */
  codes?: string[];
}

export const textAndCodes = (summary?: PageSummary) =>
  [summary?.text, ...(summary?.codes ?? [])].join("\n");

/** Words of one page by their places in `wordsOf`, both ends included. */
export interface WordRange {
  first: number;
  last: number;
}

/** A wrong letter shows in its word, but a wrong digit does not. */
const DOUBT_BELOW = { word: 0.6, figure: 0.8 };

/** Stands for print that could not be read, until the user types or dismisses it. */
export const isGap = ({ text, confidence }: Word) => !text && confidence === 0;

export const isDoubtfulFigure = ({ text, confidence }: Word) =>
  /\p{N}/u.test(text) && confidence < DOUBT_BELOW.figure;

export const isDoubtful = (word: Word) =>
  isGap(word) ||
  isDoubtfulFigure(word) ||
  (word.confidence < DOUBT_BELOW.word && /\p{L}/u.test(word.text));

export const isInRange = (index: number, { first, last }: WordRange) =>
  index >= first && index <= last;

/** Each word's text with the space that follows it. Joined, they are the line. */
export const piecesOfWords = (words: Word[]) =>
  words.map(({ text }, at) => {
    const next = words.find((word, later) => later > at && word.text);
    return text && next && !next.isJoinedToPrevious ? `${text} ` : text;
  });

const withEnding = (pieces: string[], end: (piece: string) => string) => {
  const last = pieces.findLastIndex(Boolean);
  return pieces.map((piece, at) => (at === last ? end(piece) : piece));
};

const endedBy = (pieces: string[], ending: string) =>
  withEnding(pieces, (piece) => piece + ending);

/** For each line, its words' pieces as running text, with `gap` between lines. */
export const runningPieces = (lines: Line[], gap: string) =>
  lines.map((line, at) => {
    const pieces = piecesOfWords(line.words);
    const next = lines.find((other, later) => later > at && lineText(other));
    if (!next) return pieces;
    // The exporter decides whether lines meet at a space or mend a broken word.
    const added =
      joinLines([line, next]).length -
      lineText(line).length -
      lineText(next).length;
    return withEnding(pieces, (piece) =>
      added < 0 ? piece.slice(0, added) : piece + gap.repeat(added),
    );
  });

/** For each line, its words' pieces with the page's own line breaks. */
export const printedPieces = (lines: Line[]) =>
  lines.map(({ words }, at) =>
    endedBy(piecesOfWords(words), at < lines.length - 1 ? "\n" : ""),
  );

const piecesOfBlock = (block: Block) => {
  if (block.type !== "table")
    return endedBy(runningPieces(block.lines, "\n").flat(), "\n");
  return block.rows.flatMap((row) =>
    withEnding(
      row.flatMap(({ lines }) =>
        endedBy(runningPieces(lines, " ").flat(), " "),
      ),
      (piece) => `${piece.trimEnd()}\n`,
    ),
  );
};

/** The text that searches read, as one piece for each of `wordsOf`. */
export const piecesOfPage = (page: PageLayout) =>
  page.blocks.flatMap(piecesOfBlock);

/** The pieces that hold any of the joined text from `start` up to `end`. */
export const rangeOfText = (
  pieces: string[],
  start: number,
  end: number,
): WordRange => {
  let offset = 0;
  const ends = pieces.map((piece) => (offset += piece.length));
  return {
    first: ends.findIndex((pieceEnd) => pieceEnd > start),
    last: ends.findIndex((pieceEnd) => pieceEnd >= end),
  };
};

export const summarise = (page: PageLayout): PageSummary => ({
  text: piecesOfPage(page).join(""),
  doubtCount: wordsOf(page).filter(isDoubtful).length,
  hasFailed: page.failure !== undefined,
  isTurned: page.rotation !== 0,
});
