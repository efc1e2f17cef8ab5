import { sum } from "@right-click/common/layout/lists";
import { wordsIn } from "@right-click/common/page/runs";
import type { TextRun } from "@right-click/common/page/words";
import { francAll } from "franc-min";
import sortBy from "lodash/sortBy.js";
import without from "lodash/without.js";
import type { Language } from "@/ocr/tesseract/languages";
import { isWellRead } from "@/ocr/wellRead";

/** A few English words, even names and codes, score at least this beside the likeliest language. */
const MAYBE_ENGLISH = 0.8;
/** Fewer well-read words do not show a page's language. */
const TELLING_WORD_COUNT = 25;
/** Of a short page in its own language, more words than this are well read. */
const WELL_READ_SHARE = 0.85;
/** How much surer another language must be of it. */
const SHORT_PAGE_LEAD = 1.25;
/** The share of words made of letters, on a page of figures and on one of prose. */
const LETTERED_SHARE = { figures: 0.25, prose: 0.7 };
/** On those two the words are believed, even if the reading that they call for is a little less sure. */
const ALLOWANCE = 0.9;

/** Scores by runs of three letters, which show a language even when its accents are misread. */
const scoresOf = (languages: Language[], text: string) =>
  new Map(francAll(text, { only: languages.map(({ code }) => code) }));

/** The likeliest first, and last those that have no score. */
export const byLikeness = (languages: Language[], text: string) => {
  const scores = scoresOf(languages, text);
  return sortBy(languages, ({ code }) => -(scores.get(code) ?? 0));
};

export const mayBeEnglish = (languages: Language[], text: string) =>
  (scoresOf(languages, text).get("eng") ?? 1) >= MAYBE_ENGLISH;

const surenessOf = (runs: TextRun[]) =>
  sum(wordsIn(runs), ({ text, confidence }) => text.length * confidence ** 2);

/** Reads in the guessed language. Samples can mislead, so the page's words may call for another reading. */
export const readInBestLanguage = async (
  guessed: Language,
  languages: Language[],
  readIn: (language: Language) => Promise<TextRun[]>,
) => {
  const first = { language: guessed, runs: await readIn(guessed) };
  const words = wordsIn(first.runs);
  const lettered = words.filter(({ text }) => /\p{L}{2}/u.test(text));
  const telling = lettered.filter(isWellRead).map(({ text }) => text);
  const share = lettered.length / words.length;
  const isFigures = share < LETTERED_SHARE.figures;
  const isShort = !isFigures && telling.length < TELLING_WORD_COUNT;
  if (
    isShort &&
    (guessed === languages[0] ||
      telling.length > WELL_READ_SHARE * lettered.length)
  )
    return first;
  const sample = isShort ? lettered.map(({ text }) => text) : telling;
  // Figures and codes are safest in English, which adds no accents to them.
  const [language] = isFigures
    ? languages
    : byLikeness(
        isShort ? without(languages, guessed) : languages,
        sample.join(" "),
      );
  if (language === guessed) return first;
  const runs = await readIn(language);
  const usual = isFigures || share > LETTERED_SHARE.prose ? ALLOWANCE : 1;
  const allowance = isShort ? SHORT_PAGE_LEAD : usual;
  return surenessOf(runs) > allowance * surenessOf(first.runs)
    ? { language, runs }
    : first;
};
