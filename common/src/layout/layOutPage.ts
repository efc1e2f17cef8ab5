import type { Block, PageLayout } from "../page/layout";
import type { PageWords, Quad, TextRun } from "../page/words";

const toParagraph = ({ words }: TextRun): Block => {
  const [first, last] = [words[0].box, words[words.length - 1].box];
  const box: Quad = [first[0], last[1], last[2], first[3]];
  const confidence = Math.min(...words.map((word) => word.confidence));
  return { type: "paragraph", box, lines: [{ box, confidence, words }] };
};

/** Arranges a page's words as a person would read them. */
export const layOutPage = (
  { runs, ...page }: PageWords,
  number: number,
): PageLayout => ({
  number,
  ...page,
  blocks: runs
    .filter((run) => run.words.length)
    .map(toParagraph)
    .sort((a, b) => a.box[0][1] - b.box[0][1]),
});
