import { heightOf } from "@right-click/common/page/geometry";
import type { TextRun, Word } from "@right-click/common/page/words";
import type { TextLayer } from "@/documents/source";
import { keepWords, searchByPlace, wordsIn } from "@/ocr/runs";

/** OCR is a fair judge of a text layer only where it is this sure. */
const SURE = 0.9;
const MIN_AGREEMENT = 0.93;
const MIN_SHARE_SEEN = 0.5;

/** Drops what two honest readings may differ in: case, accents, punctuation. */
const lettersOf = (words: Word[]) =>
  words
    .map(({ text }) => text)
    .join("")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

/** Whether a doubted layer says what the picture shows, where it shows it. */
const isBorneOut = (layer: TextRun[], read: TextRun[]) => {
  const claimsAt = searchByPlace(layer);
  const pairs = wordsIn(read)
    .map((word) => ({ word, claims: claimsAt(word) }))
    .filter(({ claims }) => claims.length > 0);
  const seen = new Set(pairs.flatMap(({ claims }) => claims));
  const judged = pairs.filter(({ word }) => word.confidence >= SURE);
  const agreed = judged.filter(({ word, claims }) =>
    lettersOf(claims).includes(lettersOf([word])),
  );
  return (
    seen.size >= wordsIn(layer).length * MIN_SHARE_SEEN &&
    agreed.length > 0 &&
    agreed.length >= judged.length * MIN_AGREEMENT
  );
};

/** A page's own text and what OCR read on it, with each word once. */
export const mergeText = (
  { trusted, doubted }: TextLayer,
  read: TextRun[],
): TextRun[] => {
  if (read.length === 0) return trusted;
  const known = isBorneOut(doubted, read) ? [...trusted, ...doubted] : trusted;
  const knownAt = searchByPlace(known);
  // Far larger text, such as a watermark, lies over other words than its own.
  const isCovered = (word: Word) =>
    knownAt(word).some(({ box }) => heightOf(box) < 2.5 * heightOf(word.box));
  // Another tool's words may lie a little beside the ink.
  const isRepeated = (word: Word) =>
    knownAt(word, 2 * heightOf(word.box)).some(
      (near) => lettersOf([near]) === lettersOf([word]),
    );
  const isNew = (word: Word) => !isCovered(word) && !isRepeated(word);
  return [...known, ...keepWords(read, isNew)];
};
