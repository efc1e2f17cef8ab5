import { shareOf } from "@right-click/common/layout/lists";
import { wordsIn } from "@right-click/common/page/runs";
import { isUnspaced } from "@right-click/common/page/scripts";
import type { TextRun } from "@right-click/common/page/words";
import { markForChecking, type Entry, type Ledger } from "@/ink/ledger";
import { signOf } from "@/ink/signs/loneSigns";

/** Of the words on a page in Chinese or Japanese, more than this are ideographs. */
const STRAY_SHARE = 0.2;
/** What an ideograph needs to be believed, alone and beside others. */
const SURE = { alone: 0.98, inCompany: 0.9 };

/** The forms that Latin letters and signs take in Chinese and Japanese type. */
const EASTERN_FORMS = /[！-～℃℉Ⅰ-ⅻ]/g;
/** Strokes that are more likely a dash, a bar or a cross. */
const MERE_STROKES = /^[\P{L}一二三十丨]/u;

export const hasFewIdeographs = (runs: TextRun[]) =>
  shareOf(wordsIn(runs), ({ text }) => isUnspaced(text)) < STRAY_SHARE;

const hasCompany = (line: Entry[]) => {
  const sure = line.filter(
    ({ word }) =>
      isUnspaced(word.text[0]) &&
      !MERE_STROKES.test(word.text) &&
      word.confidence > SURE.inCompany,
  );
  return new Set(sure.map(({ word }) => word.text)).size >= 2;
};

/** Readers take a sign, a star or a stain for an ideograph. Its ink is left to be looked at again. */
export const removeStrayIdeographs = (ledger: Ledger) => {
  for (const entry of ledger
    .lines()
    .filter((line) => !hasCompany(line))
    .flat()) {
    const { word } = entry;
    word.text = word.text
      .replace(EASTERN_FORMS, (form) => form.normalize("NFKC"))
      .replace("°°", "°");
    const rest = [...word.text]
      .filter((letter) => !isUnspaced(letter))
      .join("");
    const isBeyondDoubt =
      word.confidence >= SURE.alone &&
      !MERE_STROKES.test(word.text) &&
      !signOf(entry.marks, ledger);
    if (rest === word.text || isBeyondDoubt) continue;
    if (!rest) ledger.strike(entry);
    word.text = rest;
    markForChecking(word);
    delete word.isJoinedToPrevious;
  }
};
