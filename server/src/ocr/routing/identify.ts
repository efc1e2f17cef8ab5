import { best, sum } from "@right-click/common/layout/lists";
import { wordsIn } from "@right-click/common/page/runs";
import partition from "lodash/partition.js";
import type { Reading } from "@/ocr/engine";
import { spellsLatinText } from "@/ocr/latinText";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import { shareCovered, shareRead, splitByLines } from "@/ocr/routing/suspects";
import { type Guess, probesOf, type TriedGuess } from "@/ocr/tesseract/guess";
import { CJK_SCRIPTS, type Language } from "@/ocr/tesseract/languages";
import { isWellRead } from "@/ocr/wellRead";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

/** Lines are readable in some language, in a script that has no data, barely legible, or just worn. */
export type Verdict = {
  guess?: Guess;
  unreadScript?: string;
  isBarelyLegible?: boolean;
};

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
/** Enough if the detector leans to the same script. */
const FAIR_FIT = 0.45;
/** On a page read this well, poor lines are likelier worn than foreign: Latin capitals pass for Cyrillic. */
const LARGELY_READ = 0.3;
const HALF_READ = 0.5;
/** Worn Latin letters stay well below this when they are read as Cyrillic. */
const ITALICS_FIT = 0.6;
/** A reading that explains less of a page than this is junk. */
const MIN_SHARE_READ = 0.12;
/** In heights of a line: less than this may be a logo or a signature. */
const MIN_UNKNOWN_LENGTH = 12;
/** Of Latin letters, however they are written, a reading makes words along most of each line. */
const LATIN_COVER = 0.7;
const SCANT_COVER = 0.3;
/** So many well-read words of a script do not come by chance. */
const TELLING_WORD_COUNT = 4;

/** What the detector is shown. The length is in heights of a line. */
const SAMPLES = { count: 8, length: 16 };

/** Their letters are joined, or in pieces, so on a line or two the detector misses them. */
const ELUSIVE_SCRIPTS = ["Devanagari", "Korean"];

const IDEOGRAPH = /[\p{Script=Han}\p{Script=Hiragana}]/u;
const LATIN_WORD = /^[A-Za-z][a-z]+\b/;

const hasRead = ({ runs }: Reading, pattern: RegExp) =>
  wordsIn(runs).filter((word) => isWellRead(word) && pattern.test(word.text))
    .length >= TELLING_WORD_COUNT;

const detect = async ({ page, first, suspects }: Inquiry, workers: Workers) => {
  const ribbons = probesOf(suspects, SAMPLES.count, SAMPLES.length);
  const script = await workers.run("detectScript", { page, ribbons });
  // Of Latin, however worn, the first reading would have made something.
  const isMistaken =
    script.name === "Latin" &&
    splitByLines(first.runs, suspects).on.length === 0;
  return isMistaken ? { ...script, name: "", confidence: 0 } : script;
};

const scriptsLike = (name: string) => {
  if (CJK_SCRIPTS.includes(name)) return CJK_SCRIPTS;
  return name ? [name] : ELUSIVE_SCRIPTS;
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
  const hasReadCjk = hasRead(first, IDEOGRAPH);
  const isSure =
    confidence >=
    (isCjk || (name === "Latin" && !isJunk)
      ? SURE_OF_COMMON_SCRIPT
      : SURE_OF_SCRIPT);
  // Cyrillic italics have the shapes of Latin ones, and fool the detector.
  if (name === "Latin" && pageShareRead < HALF_READ) {
    const guess = await guessAmong(
      languages.filter(({ script }) => script === "Cyrillic"),
    );
    if (guess.fit >= ITALICS_FIT) return { guess };
  }
  if (isSure && (name === "Latin" || (isCjk && hasReadCjk)))
    return { isBarelyLegible: isJunk };

  const isLargelyRead = pageShareRead >= LARGELY_READ;
  if (isLargelyRead && (name === "Latin" || !isWriting)) return {};

  // The detector takes handwriting and passport lines for all sorts of scripts.
  const { on } = splitByLines(first.runs, suspects);
  const cover = shareCovered(suspects, wordsIn(on));
  const spellsWords = spellsLatinText(wordsIn(on).map(({ text }) => text));
  const asLatin = { isBarelyLegible: !isLargelyRead };
  if (spellsWords && cover >= LATIN_COVER && !isSure) return asLatin;

  const [likely, unlikely] = partition(
    languages,
    ({ script }) => !script || scriptsLike(name).includes(script),
  );
  const fits = ({ fit, language: { script = "" } }: TriedGuess) => {
    // The detector often misses Chinese and Japanese, but little else fits their data.
    const isBacked =
      CJK_SCRIPTS.includes(script) ||
      (script === name && (confidence >= 1 || cover < SCANT_COVER));
    return fit >= (isBacked && !isLargelyRead ? FAIR_FIT : GOOD_FIT);
  };
  const guesses: TriedGuess[] = [];
  for (const candidates of isLargelyRead ? [likely] : [likely, unlikely]) {
    if (candidates.length > 0) guesses.push(await guessAmong(candidates));
    if (guesses.some((guess) => (isSure ? fits(guess) : guess.fit >= GOOD_FIT)))
      break;
  }
  const guess = best(guesses.filter(fits), ({ fit }) => fit);
  if (guess) return { guess };

  if (!isWriting || hasReadCjk) return {};
  if (
    spellsWords ||
    cover >= LATIN_COVER ||
    hasRead({ ...first, runs: on }, LATIN_WORD)
  )
    return asLatin;
  // A few odd lines on a page that is mostly read must not cost it any words.
  const isMajor = suspectLength > sum(first.lines, aspectOf) / 2;
  const isNamed =
    isSure && (isMajor || isCjk || confidence >= 2 * SURE_OF_SCRIPT);
  if (isNamed && !likely.some(({ script }) => script))
    return { unreadScript: `what looks like the ${name} script` };
  return isJunk ? { unreadScript: "an unknown script or in handwriting" } : {};
};
