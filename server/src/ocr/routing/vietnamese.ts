import { shareOf } from "@right-click/common/layout/lists";
import type { Engine, Reading } from "@/ocr/engine";
import { wordsIn } from "@right-click/common/page/runs";
import { type Language, languageNamed } from "@/ocr/tesseract/languages";
import { lineReader, readRuns } from "@/ocr/tesseract/lineReader";
import { mergeScripts } from "@/ocr/routing/mergeScripts";

/** No other language has these, and about one Vietnamese word in eight does. */
const HORNED_VOWEL = /[a-zđ][ơư]/i;
const LEAST_HORNED_SHARE = 0.02;
/** A word read less surely than this may be in any script. */
const JUNK = 0.2;

const looksVietnamese = ({ runs }: Reading) =>
  shareOf(
    wordsIn(runs),
    ({ text, confidence }) => confidence > JUNK && HORNED_VOWEL.test(text),
  ) >= LEAST_HORNED_SHARE;

/**
 * PP-OCRv6 lacks most of Vietnamese's accented vowels, and leaves them out
 * without any sign of doubt. So Tesseract reads such a page again.
 */
export const withVietnamese = (
  engine: Engine,
  languages: Language[],
): Engine => {
  const vietnamese = languageNamed("vie", languages);
  return async (page, hints, workers) => {
    const first = await engine(page, hints, workers);
    const isVietnamese = hints.language
      ? hints.language === vietnamese.code
      : looksVietnamese(first);
    if (!isVietnamese) return first;
    const runs = await readRuns(
      first.lines,
      vietnamese,
      lineReader(page, workers),
    );
    return { ...first, runs: mergeScripts(runs, first.runs) };
  };
};
