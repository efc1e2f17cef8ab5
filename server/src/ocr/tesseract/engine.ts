import { sum } from "@right-click/common/layout/lists";
import type { Rotation, TextRun } from "@right-click/common/page/words";
import type { Engine } from "@/ocr/engine";
import { angleOf, reversed, type Ribbon } from "@/ocr/ribbon";
import { facing, guessReading } from "@/ocr/tesseract/guess";
import {
  findLanguages,
  isLatinOrCjk,
  type Language,
  languageNamed,
} from "@/ocr/tesseract/languages";
import {
  lineReader,
  type ReadLines,
  readRuns,
} from "@/ocr/tesseract/lineReader";
import { withOtherScripts } from "@/ocr/routing/otherScripts";
import { isMostlyWellRead, sizeOf } from "@/ocr/routing/suspects";

/** Lines that read worse than this may have been chained the wrong way. */
const POOR_FIT = 0.6;

/** On a poor photo neither way fits well, but the right one fits this much better. */
const DECISIVE_LEAD = 0.3;
/** Another script, read crosswise as Latin, stays below this. */
const PASSABLE_FIT = 0.55;

/** A page that reads worse than this is mostly something other than text. */
const TEXTLESS_FIT = 0.4;

const isConvincing = (run: TextRun) =>
  isMostlyWellRead(run) && sizeOf(run.words) >= 3;

/** The lines that run as they would on a page that needs this turn. */
const linesAt = (rotation: Rotation, sets: Ribbon[][]) => {
  const alignment = (ribbon: Ribbon) =>
    Math.cos(angleOf(ribbon) + (rotation * Math.PI) / 180);
  return sets
    .flatMap((ribbons) => [ribbons, ribbons.map(reversed)])
    .map((ribbons) => ({
      ribbons,
      mean: sum(ribbons, alignment) / ribbons.length || 0,
    }))
    .reduce((best, other) => (other.mean > best.mean ? other : best)).ribbons;
};

const guessLines = async (
  sets: Ribbon[][],
  languages: Language[],
  read: ReadLines,
  rotation?: Rotation,
) => {
  const attempt = async (ribbons: Ribbon[], directions?: boolean[]) => {
    const guess = await guessReading(ribbons, languages, read, directions);
    return { ...guess, lines: facing(ribbons, guess) };
  };
  if (rotation !== undefined) return attempt(linesAt(rotation, sets), [false]);
  const [likely, crosswise] = sets;
  const first = await attempt(likely);
  if (first.fit >= POOR_FIT || !crosswise) return first;
  const second = await attempt(crosswise);
  const lead = second.fit - first.fit;
  const isBetter =
    second.fit > POOR_FIT
      ? lead > 0.15
      : second.fit > PASSABLE_FIT && lead > DECISIVE_LEAD;
  return isBetter ? second : first;
};

const readingIn =
  (languages: Language[]): Engine =>
  async (page, { rotation }, workers) => {
    const read = lineReader(page, workers);
    const sets = await workers.run("findTextLines", page);
    const { lines, language, fit } = await guessLines(
      sets,
      languages,
      read,
      rotation,
    );
    const runs = await readRuns(lines, language, read);
    return {
      lines,
      runs: fit < TEXTLESS_FIT ? runs.filter(isConvincing) : runs,
    };
  };

/** The engine that needs no download. `folder` may hold more .traineddata files. */
export const createTesseractEngine = (folder?: string): Engine => {
  const languages = findLanguages(folder);
  const untold = withOtherScripts(
    readingIn(languages.filter(({ code }) => isLatinOrCjk(code))),
    folder,
  );
  return async (page, hints, workers) => {
    const engine = hints.language
      ? readingIn([languageNamed(hints.language, languages)])
      : untold;
    return engine(page, hints, workers);
  };
};
