import { sum } from "@right-click/common/layout/lists";
import { between, heightOf } from "@right-click/common/page/geometry";
import { changeWords, wordsIn } from "@right-click/common/page/runs";
import type { TextRun, Word } from "@right-click/common/page/words";
import { inLikelyCase } from "@/ocr/likelyCase";
import { lengthened, type Ribbon } from "@/ocr/ribbon";
import type { LineWord } from "@/ocr/tesseract/read/readWithTesseract";
import { LETTERS_SHARE_OF_HEIGHT } from "@/ocr/tesseract/toRuns";

/** A language's data is rarely this sure of a Latin word that it misreads. */
const SETTLED = 0.9;
/** What the English reading needs to displace junk, a word, and a word with one so short that Arabic may spell it by chance. */
const LEAST_CONFIDENCE = { overJunk: 0.35, overWord: 0.5, ifShort: 0.85 };
const SHORT_LENGTH = 4;
/** How much surer the English reading must be, by what it is. */
const LEADS = { known: -0.1, unknown: 0.15, lookAlike: 0.3 };
/** In heights of a line: shown on each side, and less than a space. */
const MARGIN = 0.16;

/** Letters of one script, with the punctuation that words have around them. */
const PLAIN_WORD =
  /^[("«„“]*[^\P{L}\p{Script=Latin}][\p{Ll}\p{Lo}\p{M}-]*[)"»”]*[.,:;?]?$/u;
const ADDRESS = /^[a-z\d.-]+[@.][a-z\d./-]+\.?[a-z]{2}/i;
/** Cyrillic and Greek have these shapes too, so English reads them into any word. */
const ONLY_LOOK_ALIKES = /^[ABCEHKMOPTXabcekmnoprtuvxy\P{L}]*$/u;

const isUnsettled = ({ text, confidence, isJoinedToPrevious }: Word) =>
  !isJoinedToPrevious &&
  text.length > 1 &&
  /\p{L}/u.test(text) &&
  (confidence < SETTLED || !PLAIN_WORD.test(text));

const ribbonAround = ({ box }: Word) =>
  lengthened(
    {
      spine: [between(box[0], box[3], 0.5), between(box[1], box[2], 0.5)],
      height: heightOf(box) / LETTERS_SHARE_OF_HEIGHT,
    },
    MARGIN,
  );

const neededFor = (text: string, word: Word) => {
  if (!PLAIN_WORD.test(word.text)) return LEAST_CONFIDENCE.overJunk;
  return LEAST_CONFIDENCE[text.length <= SHORT_LENGTH ? "ifShort" : "overWord"];
};

const likelierOf = (word: Word, latin: LineWord[]): Word => {
  const text = latin.map(inLikelyCase).join(" ");
  const confidence = sum(latin, (part) => part.confidence) / latin.length;
  if (!(confidence >= neededFor(text, word)) || !/[a-z]/i.test(text))
    return word;
  const isKnown =
    latin.every((part) => part.isInDictionary) || ADDRESS.test(text);
  const kind = isKnown ? "known" : "unknown";
  const lead = LEADS[ONLY_LOOK_ALIKES.test(text) ? "lookAlike" : kind];
  return confidence > word.confidence + lead
    ? { ...word, text, confidence }
    : word;
};

/**
 * Data for another script has no Latin letters, and spells names, addresses and
 * codes with its own. So each odd or doubtful word is also read as English.
 */
export const withLatinWords = async (
  runs: TextRun[],
  readEnglish: (ribbons: Ribbon[]) => Promise<LineWord[][]>,
): Promise<TextRun[]> => {
  const unsettled = wordsIn(runs.filter((run) => !run.isVertical)).filter(
    isUnsettled,
  );
  const readings = await readEnglish(unsettled.map(ribbonAround));
  const chosen = new Map(
    unsettled.map((word, index) => [word, likelierOf(word, readings[index])]),
  );
  return changeWords(runs, (word) => chosen.get(word) ?? word);
};
