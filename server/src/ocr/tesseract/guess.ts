import { sum } from "@right-click/common/layout/lists";
import { aspectOf, partOf, reversed, type Ribbon } from "@/ocr/ribbon";
import type { Language } from "@/ocr/tesseract/languages";
import { byLikeness, mayBeEnglish } from "@/ocr/tesseract/latinLanguage";
import type { LineWord } from "@/ocr/tesseract/read/readWithTesseract";
import type { ReadLines } from "@/ocr/tesseract/lineReader";
import { letterCount } from "@/ocr/tesseract/toRuns";

/** A way to read some lines. */
export type Guess = { language: Language; isReversed: boolean };

/** `fit` runs from 0 for junk to 1 for sure words of the language. */
export type TriedGuess = Guess & {
  fit: number;
  text: string;
  isUnlikely: boolean;
};

/** In heights of a line. */
const PROBE_LENGTH = 12;
const FEW_PROBES = 3;
const MANY_PROBES = 8;
/** No other guess can do much better than this. */
const CONVINCING = 0.82;
/** A poorer fit does not even show which way up the lines are. */
const TELLING_FIT = 0.5;
/** One language in the Latin script reads any other better than this. */
const NOT_LATIN_FIT = 0.25;
const FINALISTS = 4;
/** A guess this far behind the best on a few lines is given up. */
const CLEAR_LEAD = 0.15;
/**
 * The share of a misfit that is forgiven to the commonest language of a script,
 * and to lines that run as they were found. So noise cannot pick an odd guess.
 */
const BENEFIT_OF_DOUBT: Partial<Record<string, number>> = {
  eng: 0.1,
  rus: 0.1,
  chi_sim: 0.2,
};
const UPRIGHT_BENEFIT = 0.1;

const SHORTLIST_LENGTH = 3;

/** What a word counts for if the dictionary lacks it. */
const UNLISTED_WORTH = 0.8;
/** The same for a letter or two, which is how an alphabet reads anything that is not its own. */
const SCRAP_WORTH = 0.5;
/** Words take up at least this share of a line, whether or not they were read. */
const LEAST_INKED = 0.6;
const ALPHABETIC = /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]/u;

export const facing = (ribbons: Ribbon[], { isReversed }: Guess) =>
  isReversed ? ribbons.map(reversed) : ribbons;

/** Stretches of the longer lines, from all over the page. Few lines give several each. */
export const probesOf = (
  ribbons: Ribbon[],
  count: number,
  length = PROBE_LENGTH,
) => {
  const longest = ribbons.toSorted((a, b) => aspectOf(b) - aspectOf(a));
  const long = longest.filter(
    (ribbon, rank) =>
      rank < count ||
      aspectOf(ribbon) > Math.min(length, aspectOf(longest[0]) / 2),
  );
  const eachCount = Math.ceil(count / long.length);
  const stretches = long.flatMap((ribbon) => {
    const share = Math.min(1, length / aspectOf(ribbon));
    const fitting = Math.min(eachCount, Math.round(1 / share));
    return Array.from({ length: fitting }, (_, index) =>
      partOf(ribbon, index * share, Math.min(1, (index + 1) * share)),
    );
  });
  const step = Math.max(1, stretches.length / count);
  return Array.from(
    { length: Math.min(count, stretches.length) },
    (_, index) => stretches[Math.floor(index * step)],
  );
};

/** Languages in the Latin script share their letters, so only dictionaries tell them apart. */
const worthOf = (word: LineWord) => {
  const count = letterCount(word);
  if (count === 0) return 0;
  if (count <= 2 && ALPHABETIC.test(word.text)) return SCRAP_WORTH;
  return word.isInDictionary || !/\p{Script=Latin}/u.test(word.text)
    ? 1
    : UNLISTED_WORTH;
};

/** How well the words account for the length of their lines. */
const fitOf = (ribbons: Ribbon[], lines: LineWord[][]) => {
  let explained = 0;
  // Starting above zero keeps one lucky letter from looking like a fit.
  let inked = 1;
  lines.forEach((words, index) => {
    const aspect = aspectOf(ribbons[index]);
    const lengthOf = ({ from, to }: LineWord) => (to - from) * aspect;
    explained += sum(
      words,
      (word) => lengthOf(word) * word.confidence * worthOf(word),
    );
    inked += Math.max(sum(words, lengthOf), LEAST_INKED * (aspect - 1));
  });
  return explained / inked;
};

/** Ukrainian's data reads most Russian words well too, but seldom finds its own letters in them. */
const lacksOwnLetters = ({ code }: Language, words: LineWord[]) =>
  code === "ukr" &&
  !words.some((word) => word.isInDictionary && /^[^ь]+[іїє]/.test(word.text));

const standingOf = ({ fit, language, isReversed, isUnlikely }: TriedGuess) =>
  fit -
  (isUnlikely ? CLEAR_LEAD : 0) +
  (1 - fit) *
    ((BENEFIT_OF_DOUBT[language.code] ?? 0) +
      (isReversed ? 0 : UPRIGHT_BENEFIT));

const leadersOf = (tried: TriedGuess[]) =>
  tried
    .toSorted((a, b) => standingOf(b) - standingOf(a))
    .filter(
      (guess, _, [best]) => standingOf(guess) > standingOf(best) - CLEAR_LEAD,
    );

/** Read as English, text in the Latin script still shows which languages are worth a try. */
const shortlist = (languages: Language[], text: string) =>
  languages[0]?.script === "Latin"
    ? byLikeness(languages, text).filter(
        ({ isAdded }, rank) => isAdded || rank < SHORTLIST_LENGTH,
      )
    : languages;

/**
 * Finds the language of some lines, and which way round they run, by reading
 * samples in each way: a few for every guess, more for those that lead.
 */
export const guessReading = async (
  ribbons: Ribbon[],
  languages: Language[],
  read: ReadLines,
  directions = [false, true],
): Promise<TriedGuess> => {
  const [few, many] = [FEW_PROBES, MANY_PROBES].map((count) =>
    probesOf(ribbons, count),
  );
  const attempt = async (
    guess: Guess,
    probes: Ribbon[],
  ): Promise<TriedGuess> => {
    const lines = await read(facing(probes, guess), guess.language);
    const fit = fitOf(probes, lines);
    return {
      ...guess,
      text: lines
        .flat()
        .map(({ text }) => text)
        .join(" "),
      fit,
      isUnlikely: lacksOwnLetters(guess.language, lines.flat()),
    };
  };
  const race = async (guesses: Guess[], probes: Ribbon[]) =>
    Promise.all(guesses.map((guess) => attempt(guess, probes)));

  const [language, ...others] = languages;
  const firsts = await race(
    directions.map((isReversed) => ({ language, isReversed })),
    few,
  );
  const ways = leadersOf(firsts);
  // English's data is sure of many a language's words, less their accents.
  const isForeign =
    ways[0].fit > TELLING_FIT && !mayBeEnglish(languages, ways[0].text);
  if (ways.length === 1 && ways[0].fit > CONVINCING && !isForeign)
    return ways[0];

  if (language.script === "Latin" && ways[0].fit < NOT_LATIN_FIT)
    return ways[0];

  const likelyWays = ways[0].fit > TELLING_FIT ? ways : firsts;
  const rest = await race(
    likelyWays.flatMap(({ isReversed }) =>
      shortlist(others, ways[0].text).map((other) => ({
        language: other,
        isReversed,
      })),
    ),
    few,
  );
  const leaders = leadersOf(isForeign ? rest : [...firsts, ...rest]).slice(
    0,
    FINALISTS,
  );
  return leaders.length > 1 && many.length > few.length
    ? leadersOf(await race(leaders, many))[0]
    : leaders[0];
};
