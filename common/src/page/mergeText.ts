import { heightOf } from "./geometry";
import { keepWords, searchByPlace, wordsIn } from "./runs";
import type { TextRun, Word } from "./words";

/** The text that a PDF page holds already. */
export type TextLayer = {
  trusted: TextRun[];
  /** Hidden or odd, so believed only where the page's picture bears it out. */
  doubted: TextRun[];
};

/** A word that OCR read, and the doubted words that lie in its place. */
type Pair = { word: Word; claims: Word[] };

/** OCR is a fair judge of a text layer only where it is this sure. */
const SURE = 0.9;
const MIN_AGREEMENT = 0.93;
const MIN_SHARE_SEEN = 0.5;
/** Text this many times taller than a word, such as a watermark, only lies over it. */
const FAR_TALLER = 2.5;
/** Another tool's words may lie this many of their heights beside the ink. */
const DRIFT = 2;
/** What a font that does not name a glyph gives for it. */
export const NO_CHARACTER = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/u;

/**
 * Drops what two honest readings may differ in: case, accents and punctuation.
 * A number's sign and separators stay, since they change its value.
 */
const gistOf = (words: Word[]) =>
  words
    .map(({ text }) => text)
    .join(" ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[−–]/g, "-")
    .replaceAll(",", ".")
    .replace(/(\d[.]|-)(?=\d)|[^\p{L}\p{N}]/gu, "$1");

const agrees = ({ word, claims }: Pair) =>
  gistOf(claims).includes(gistOf([word]));

const isSure = ({ word }: Pair) => word.confidence >= SURE;

const isSpelt = ({ text }: Word) => !NO_CHARACTER.test(text);

/** Whether a doubted layer, on the whole, says what the picture shows. */
const isBorneOut = (layer: Word[], pairs: Pair[]) => {
  const seen = new Set(pairs.flatMap(({ claims }) => claims));
  const judged = pairs.filter(isSure);
  const agreed = judged.filter(agrees);
  return (
    seen.size >= layer.length * MIN_SHARE_SEEN &&
    agreed.length > 0 &&
    agreed.length >= judged.length * MIN_AGREEMENT
  );
};

/** A sound layer loses only the words that OCR is sure are wrong. An unsound one loses all. */
const believedWords = (doubted: TextRun[], read: TextRun[]) => {
  const spelt = keepWords(doubted, isSpelt);
  const layer = wordsIn(spelt);
  const claimsAt = searchByPlace(spelt);
  const pairs = wordsIn(read)
    .map((word) => ({ word, claims: claimsAt(word) }))
    .filter(({ claims }) => claims.length > 0);
  if (!isBorneOut(layer, pairs)) return new Set<Word>();
  const believed = new Set(layer);
  for (const pair of pairs.filter(isSure)) {
    const near = claimsAt(pair.word, DRIFT * heightOf(pair.word.box));
    if (agrees({ ...pair, claims: near })) continue;
    for (const claim of pair.claims) believed.delete(claim);
  }
  return believed;
};

/**
 * A page's own text and what OCR read on a picture of it, with each word once.
 * The boxes of both are in the same units.
 */
export const mergeText = (
  { trusted, doubted }: TextLayer,
  read: TextRun[],
): TextRun[] => {
  if (read.length === 0) return trusted;
  const believed = believedWords(doubted, read);
  const known = [
    ...trusted,
    ...keepWords(doubted, (word) => believed.has(word)),
  ];
  const knownAt = searchByPlace(known);
  const wrongAt = searchByPlace(
    keepWords(doubted, (word) => !believed.has(word)),
  );
  const isCovered = (word: Word) =>
    knownAt(word).some(
      ({ box }) => heightOf(box) < FAR_TALLER * heightOf(word.box),
    );
  const isRepeated = (word: Word) =>
    knownAt(word, DRIFT * heightOf(word.box)).some(
      (near) => gistOf([near]) === gistOf([word]),
    );
  // A drawn word that OCR read the same stays, but in OCR's line: two tools' boxes do not mix.
  const reconcile = (word: Word): Word => {
    const drawn = wrongAt(word).filter(({ isInvisible }) => !isInvisible);
    if (!drawn.length) return word;
    const gist = gistOf([word]);
    return drawn.length === 1 &&
      isSpelt(drawn[0]) &&
      gist &&
      gistOf(drawn) === gist
      ? {
          ...drawn[0],
          box: word.box,
          isJoinedToPrevious: word.isJoinedToPrevious,
        }
      : { ...word, replacesDrawnText: true };
  };
  const fresh = keepWords(
    read,
    (word) => !isCovered(word) && !isRepeated(word),
  );
  return [
    ...known,
    ...fresh.map((run) => ({ ...run, words: run.words.map(reconcile) })),
  ];
};
