import type { TextRun, Word } from "@right-click/common/page/words";
import {
  areaOf,
  heightOf,
  intersect,
  type Rect,
  rectAround,
  widthOf,
} from "@/documents/rect";
import type { TextLayer } from "@/documents/source";

type Placed = { word: Word; rect: Rect; letters: string };

/** OCR is a fair judge of a text layer only where it is this sure. */
const SURE = 0.9;
const MIN_AGREEMENT = 0.93;
const MIN_SHARE_SEEN = 0.5;

/** Drops what two honest readings may differ in: case, accents, punctuation. */
const lettersOf = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

const place = (word: Word): Placed => ({
  word,
  rect: rectAround(word.box),
  letters: lettersOf(word.text),
});

const placeAll = (runs: TextRun[]) =>
  runs.flatMap(({ words }) => words.map(place));

const thicknessOf = ({ rect }: Placed) =>
  Math.min(widthOf(rect), heightOf(rect));

const overlap = (a: Placed, b: Placed) =>
  areaOf(intersect(a.rect, b.rect)) >
  0.4 * Math.min(areaOf(a.rect), areaOf(b.rect));

/** Whether a doubted layer says what the picture shows, where it shows it. */
const isBorneOut = (layer: Placed[], read: Placed[]) => {
  const seen = new Set<Placed>();
  let judged = 0;
  let agreed = 0;
  for (const found of read) {
    const there = layer.filter((claim) => overlap(claim, found));
    for (const claim of there) seen.add(claim);
    if (there.length === 0 || found.word.confidence < SURE || !found.letters)
      continue;
    judged += 1;
    if (
      there
        .map(({ letters }) => letters)
        .join("")
        .includes(found.letters)
    )
      agreed += 1;
  }
  return (
    seen.size >= layer.length * MIN_SHARE_SEEN &&
    agreed >= judged * MIN_AGREEMENT
  );
};

/** Splits a run around the words that fail the test. */
const keepWords = (
  run: TextRun,
  shouldKeep: (word: Word) => boolean,
): TextRun[] => {
  const pieces: Word[][] = [[]];
  for (const word of run.words) {
    if (shouldKeep(word)) pieces.at(-1)?.push(word);
    else pieces.push([]);
  }
  return pieces
    .filter((words) => words.length > 0)
    .map((words) => ({ ...run, words }));
};

/** A page's own text and what OCR read on it, with each word once. */
export const mergeText = (
  { trusted, doubted }: TextLayer,
  read: TextRun[],
): TextRun[] => {
  const isBelieved =
    doubted.length > 0 && isBorneOut(placeAll(doubted), placeAll(read));
  const believed = isBelieved ? doubted : [];
  if (read.length === 0) return trusted;
  const claims = placeAll(believed);
  // Far larger text, such as a watermark, lies over other words than its own.
  const known = placeAll(trusted);
  const isNew = (word: Word) => {
    const found = place(word);
    return (
      !claims.some((claim) => overlap(claim, found)) &&
      !known.some(
        (other) =>
          overlap(other, found) && thicknessOf(other) < 2 * thicknessOf(found),
      )
    );
  };
  return [
    ...trusted,
    ...believed,
    ...read.flatMap((run) => keepWords(run, isNew)),
  ];
};
