import type { TextRun } from "@right-click/common/page/words";
import type { Engine, Reading } from "@/ocr/engine";
import { angleOf, aspectOf, pointedAt, type Ribbon } from "@/ocr/ribbon";
import { wordsIn } from "@right-click/common/page/runs";
import { facing, guessReading } from "@/ocr/tesseract/guess";
import { identify, type Verdict } from "@/ocr/routing/identify";
import {
  findLanguages,
  isLatinOrCjk,
  type Language,
  languageNamed,
} from "@/ocr/tesseract/languages";
import { lineReader, readRuns } from "@/ocr/tesseract/lineReader";
import { mergeScripts } from "@/ocr/routing/mergeScripts";
import {
  findSuspects,
  splitByLines,
  withoutJunk,
} from "@/ocr/routing/suspects";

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

/**
 * Lets Tesseract read the scripts that `engine` lacks. A page that `engine`
 * reads well costs nothing more. `folder` may hold more .traineddata files.
 */
export const withOtherScripts = (engine: Engine, folder?: string): Engine => {
  const languages = findLanguages(folder);
  const others = languages.filter(({ code }) => !isLatinOrCjk(code));
  return async (page, hints, workers): Promise<Reading> => {
    if (hints.language && isLatinOrCjk(hints.language))
      return engine(page, hints, workers);
    const told = hints.language && languageNamed(hints.language, languages);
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
    const { guess, unreadScript }: Verdict = told
      ? { guess: await guessAmong([told]) }
      : await identify(
          { page, first, suspects, languages: others, guessAmong },
          workers,
        );
    if (unreadScript && !areFew)
      return { ...first, runs: withoutJunk(first, suspects), unreadScript };
    if (!guess) return first;
    if (areFew)
      return amended(
        first,
        suspects,
        await readRuns(suspects, guess.language, read),
      );
    const lines = facing(aligned(first.lines, suspects), guess);
    return {
      lines,
      runs: mergeScripts(
        await readRuns(lines, guess.language, read),
        first.runs,
      ),
    };
  };
};
