import type { Block, Line, PageLayout, Table } from "./layout";
import type { Word } from "./words";

const linesOfBlock = (block: Block): Line[] =>
  block.type === "table"
    ? block.rows.flat().flatMap((cell) => cell.lines)
    : block.lines;

/** Every line in reading order, those in table cells included. */
export const linesOf = (page: PageLayout): Line[] =>
  page.blocks.flatMap(linesOfBlock);

export const wordsOf = (page: PageLayout): Word[] =>
  linesOf(page).flatMap((line) => line.words);

export const tablesOf = (page: PageLayout): Table[] =>
  page.blocks.filter((block) => block.type === "table");

/** A copy of the page with each word replaced; `index` follows `wordsOf`. */
export const mapWords = (
  page: PageLayout,
  replace: (word: Word, index: number) => Word,
): PageLayout => {
  let index = 0;
  const mapLines = <Holder extends { lines: Line[] }>(holder: Holder) => ({
    ...holder,
    lines: holder.lines.map((line) => ({
      ...line,
      words: line.words.map((word) => replace(word, index++)),
    })),
  });
  return {
    ...page,
    blocks: page.blocks.map((block) =>
      block.type === "table"
        ? { ...block, rows: block.rows.map((row) => row.map(mapLines)) }
        : mapLines(block),
    ),
  };
};

/**
 * The page with its `index`th word retyped; empty text removes the word from
 * every export. The source does not hold the new text, so a searchable PDF
 * writes it.
 */
export const correctWord = (
  page: PageLayout,
  index: number,
  text: string,
): PageLayout =>
  mapWords(page, (word, at) =>
    at === index
      ? {
          ...word,
          text,
          confidence: 1,
          isFromTextLayer: false,
          ...(word.isFromTextLayer &&
            !word.isInvisible && { replacesDrawnText: true }),
        }
      : word,
  );

/** Stands for a page that was not read, and so has no size. */
export const emptyPage = (number: number): PageLayout => ({
  number,
  width: 0,
  height: 0,
  rotation: 0,
  blocks: [],
});
