import { sum } from "@right-click/common/layout/lists";
import type { Reading } from "@/ocr/engine";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import { wordsIn } from "@right-click/common/page/runs";
import { type Guess, probesOf, type TriedGuess } from "@/ocr/tesseract/guess";
import type { Language } from "@/ocr/tesseract/languages";
import { isWellRead, shareRead, splitByLines } from "@/ocr/routing/suspects";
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
/** On a page read this well, poor lines are likelier worn than foreign: Latin capitals pass for Cyrillic. */
const LARGELY_READ = 0.3;
/** A reading that explains less of a page than this is junk. */
const MIN_SHARE_READ = 0.12;
/** In heights of a line: less than this may be a logo or a signature. */
const MIN_UNKNOWN_LENGTH = 12;

/** Their letters are joined, or in pieces, so on a line or two the detector misses them. */
const ELUSIVE_SCRIPTS = ["Devanagari", "Korean"];
const CJK_SCRIPTS = ["Chinese", "Japanese"];

/** Most scripts that an engine lacks come out as a stray ideograph or two. */
const hasReadCjk = ({ runs }: Reading) =>
  wordsIn(runs).filter(
    (word) =>
      isWellRead(word) &&
      /[\p{Script=Han}\p{Script=Hiragana}]/u.test(word.text),
  ).length >= 4;

const detect = async ({ page, first, suspects }: Inquiry, workers: Workers) => {
  const ribbons = probesOf(suspects, 8, 16);
  const script = await workers.run("detectScript", { page, ribbons });
  // Of Latin, however worn, the first reading would have made something.
  const isMistaken =
    script.name === "Latin" &&
    splitByLines(first.runs, suspects).on.length === 0;
  return isMistaken ? { ...script, name: "", confidence: 0 } : script;
};

/** Asks Tesseract's script detector, and holds its answer against trial readings. */
export const identify = async (
  inquiry: Inquiry,
  workers: Workers,
): Promise<Verdict> => {
  const { first, suspects, languages, guessAmong } = inquiry;
  const { name, confidence, isWriting } = await detect(inquiry, workers);
  const suspectLength = sum(suspects, aspectOf);
  const pageShareRead = shareRead(first.lines, wordsIn(first.runs));
  const isJunk =
    suspectLength >= MIN_UNKNOWN_LENGTH && pageShareRead < MIN_SHARE_READ;
  const isCjk = CJK_SCRIPTS.includes(name);
  const isSure =
    confidence >=
    (isCjk || (name === "Latin" && !isJunk)
      ? SURE_OF_COMMON_SCRIPT
      : SURE_OF_SCRIPT);
  if (isSure && (name === "Latin" || (isCjk && hasReadCjk(first)))) return {};

  const isLargelyRead = pageShareRead >= LARGELY_READ;
  if (isLargelyRead && (name === "Latin" || !isWriting)) return {};

  const likelyScripts = name ? [name] : ELUSIVE_SCRIPTS;
  const likely = languages.filter(
    ({ script }) => !script || likelyScripts.includes(script),
  );
  const unlikely = languages.filter((language) => !likely.includes(language));
  const rounds = isSure ? [likely, unlikely] : [languages];
  for (const candidates of isLargelyRead ? [likely] : rounds) {
    if (candidates.length === 0) continue;
    const guess = await guessAmong(candidates);
    const isLikely = guess.language.script === name && !isLargelyRead;
    if (guess.fit >= (isLikely ? FAIR_FIT : GOOD_FIT)) return { guess };
  }

  if (!isWriting || hasReadCjk(first)) return {};
  // A few odd lines on a page that is mostly read must not cost it any words.
  const isMajor = suspectLength > sum(first.lines, aspectOf) / 2;
  const isNamed =
    isSure && (isMajor || isCjk || confidence >= 2 * SURE_OF_SCRIPT);
  if (isNamed && !likely.some(({ script }) => script))
    return { unreadScript: `what looks like the ${name} script` };
  return isJunk ? { unreadScript: "an unknown script or in handwriting" } : {};
};
