import type { TextRun } from "@right-click/common/page/words";
import type { Engine, Reading } from "@/ocr/engine";
import { angleOf, aspectOf, pointedAt, type Ribbon } from "@/ocr/ribbon";
import { changeWords, wordsIn } from "@right-click/common/page/runs";
import { facing, guessReading } from "@/ocr/tesseract/guess";
import { identify, type Verdict } from "@/ocr/routing/identify";
import {
  type Language,
  languageNamed,
  scriptOf,
} from "@/ocr/tesseract/languages";
import { lineReader, moreIn, readRuns } from "@/ocr/tesseract/lineReader";
import { withLatinWords } from "@/ocr/routing/latinWords";
import { mergeScripts } from "@/ocr/routing/mergeScripts";
import {
  findSuspects,
  splitByLines,
  withoutJunk,
} from "@/ocr/routing/suspects";
import { DOUBTFUL } from "@/ocr/wellRead";

/** Makes all lines run the way the longest does; a misreading may have turned some. */
const aligned = (lines: Ribbon[], all: Ribbon[]) => {
  const longest = all.reduce((best, line) =>
    aspectOf(line) > aspectOf(best) ? line : best,
  );
  return lines.map((line) => pointedAt(line, angleOf(longest)));
};

/** Takes another reading of a few lines, unless it is only lone letters, which any script has. */
const amended = (first: Reading, lines: Ribbon[], other: TextRun[]) => {
  if (!wordsIn(other).some(({ text }) => /[\p{L}\p{M}]{3}/u.test(text)))
    return first;
  const { on, off } = splitByLines(first.runs, lines);
  return { ...first, runs: [...off, ...mergeScripts(other, on)] };
};

/** Where nearly every word is misread, a reader's sureness of the rest means little. */
const allDoubted = (reading: Reading): Reading => ({
  ...reading,
  runs: changeWords(reading.runs, (word) => ({
    ...word,
    confidence: Math.min(DOUBTFUL, word.confidence),
  })),
});

/**
 * Lets Tesseract read the scripts that are not among `engine`'s own. A page
 * that `engine` reads well costs nothing more.
 */
export const withOtherScripts = (
  engine: Engine,
  ownScripts: string[],
  languages: Language[],
): Engine => {
  const isOwn = (code: string) => ownScripts.includes(scriptOf(code) ?? "");
  const others = languages.filter(({ code }) => !isOwn(code));
  const english = languageNamed("eng", languages);
  /** A language is read in columns too, if there is data for that. */
  const formsOf = (code: string) => [
    languageNamed(code, languages),
    ...languages.filter((language) => language.code === `${code}_vert`),
  ];
  return async (page, hints, workers): Promise<Reading> => {
    if (hints.language && isOwn(hints.language))
      return engine(page, hints, workers);
    const told = hints.language && formsOf(hints.language);
    const first = await engine(page, hints, workers);
    const { lines: doubted, areFew } = told
      ? { lines: first.lines, areFew: false }
      : findSuspects(first);
    if (doubted.length === 0) return first;
    const suspects = aligned(doubted, doubted);
    const read = lineReader(page, workers);
    const isUpKnown = areFew || hints.rotation !== undefined;
    const directions = isUpKnown ? [false] : undefined;
    const guessAmong = (languages: Language[]) =>
      guessReading(suspects, languages, read, directions);
    const { guess, unreadScript, isBarelyLegible }: Verdict = told
      ? { guess: await guessAmong(told) }
      : await identify(
          { page, first, suspects, languages: others, guessAmong },
          workers,
        );
    if (unreadScript && !areFew)
      return { ...first, runs: withoutJunk(first, suspects), unreadScript };
    if (!guess) return isBarelyLegible ? allDoubted(first) : first;
    const readOther = async (lines: Ribbon[]) =>
      withLatinWords(await readRuns(lines, guess.language, read), (ribbons) =>
        read(ribbons, english),
      );
    if (areFew) return amended(first, suspects, await readOther(suspects));
    const lines = facing(aligned(first.lines, suspects), guess);
    return {
      lines,
      readMore: moreIn(guess.language, workers),
      runs: mergeScripts(await readOther(lines), first.runs),
    };
  };
};
