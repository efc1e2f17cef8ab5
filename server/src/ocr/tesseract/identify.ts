import type { Reading } from "@/ocr/engine";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import { wordsIn } from "@/ocr/runs";
import { type Guess, probesOf, type TriedGuess } from "@/ocr/tesseract/guess";
import type { Language } from "@/ocr/tesseract/languages";
import { quantile, sumOf } from "@/ocr/tesseract/statistics";
import { isWellRead, shareRead } from "@/ocr/tesseract/suspects";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

/** Lines are readable in some language, in a script that has no data, or just poor. */
export type Verdict = { guess?: Guess; unreadScript?: string };

type Inquiry = {
  page: Raster;
  first: Reading;
  suspects: Ribbon[];
  languages: Language[];
  guessAmong: (languages: Language[]) => Promise<TriedGuess>;
};

/** The detector's scale: 1 is a clear lead, but it is rash below this. */
const SURE_OF_SCRIPT = 4;
/** Latin is likely from the start, and ideographs never score high. */
const SURE_OF_COMMON_SCRIPT = 0.65;
const GOOD_FIT = 0.68;
/** Enough if the detector names the same script. */
const FAIR_FIT = 0.4;

const CJK_SCRIPTS = ["Chinese", "Japanese"];

const hasReadCjk = ({ runs }: Reading) =>
  wordsIn(runs).some(
    (word) =>
      isWellRead(word) &&
      /[\p{Script=Han}\p{Script=Hiragana}]/u.test(word.text),
  );

/** Whether nearly all of the page is long, even lines that nothing could read. */
const isUnreadPrint = (suspects: Ribbon[], { lines, runs }: Reading) => {
  const isLong = (line: Ribbon) => aspectOf(line) >= 7;
  const long = suspects.filter(isLong);
  const height = quantile(
    long.map((line) => line.height),
    0.5,
  );
  const even = long.filter(
    (line) => Math.abs(line.height - height) < 0.25 * height,
  );
  return (
    even.length >= 2 &&
    shareRead(lines, wordsIn(runs)) < 0.2 &&
    sumOf(even, aspectOf) > 0.7 * sumOf(lines.filter(isLong), aspectOf)
  );
};

/** Asks Tesseract's script detector, and holds its answer against trial readings. */
export const identify = async (
  { page, first, suspects, languages, guessAmong }: Inquiry,
  workers: Workers,
): Promise<Verdict> => {
  const { name, confidence, isWriting } = await workers.run("detectScript", {
    page,
    ribbons: probesOf(suspects, 8, 16),
  });
  const isCjk = CJK_SCRIPTS.includes(name);
  const isSure =
    confidence >=
    (isCjk || name === "Latin" ? SURE_OF_COMMON_SCRIPT : SURE_OF_SCRIPT);
  if (isSure && (name === "Latin" || (isCjk && hasReadCjk(first)))) return {};

  const likely = languages.filter(({ script = name }) => script === name);
  const unlikely = languages.filter((language) => !likely.includes(language));
  for (const candidates of isSure ? [likely, unlikely] : [languages]) {
    if (candidates.length === 0) continue;
    const guess = await guessAmong(candidates);
    if (guess.fit >= (guess.language.script === name ? FAIR_FIT : GOOD_FIT))
      return { guess };
  }

  if (!isWriting || hasReadCjk(first)) return {};
  // Stray texture on a page that is mostly read must not cost it any words.
  const isMajor = sumOf(suspects, aspectOf) > sumOf(first.lines, aspectOf) / 2;
  const isUnknown = !likely.some(({ script }) => script);
  if (
    isUnknown &&
    isSure &&
    (isMajor || isCjk || confidence >= 2 * SURE_OF_SCRIPT)
  )
    return { unreadScript: `what looks like the ${name} script` };
  return isUnreadPrint(suspects, first)
    ? { unreadScript: "an unknown script or in handwriting" }
    : {};
};
