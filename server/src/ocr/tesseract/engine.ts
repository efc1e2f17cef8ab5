import { sum } from "@right-click/common/layout/lists";
import type { Rotation, TextRun } from "@right-click/common/page/words";
import partition from "lodash/partition.js";
import type { Engine } from "@/ocr/engine";
import { spellsLatinText } from "@/ocr/latinText";
import { angleOf, aspectOf, partOf, reversed, type Ribbon } from "@/ocr/ribbon";
import { facing, guessReading } from "@/ocr/tesseract/guess";
import {
  type Language,
  languageNamed,
  scriptOf,
} from "@/ocr/tesseract/languages";
import {
  lineReader,
  moreIn,
  type ReadLines,
  readRuns,
} from "@/ocr/tesseract/lineReader";
import { readInBestLanguage } from "@/ocr/tesseract/latinLanguage";
import { mendWords } from "@/ocr/tesseract/mendWords";
import { toRuns } from "@/ocr/tesseract/toRuns";
import { isMostlyWellRead, sizeOf } from "@/ocr/wellRead";

/** Lines that read worse than this may have been chained the wrong way. */
const POOR_FIT = 0.6;

/** The lines that cross them must then fit this much better. */
const CROSSWISE_LEAD = 0.15;

/** A page that reads worse than this is mostly something other than text, unless it spells words. */
const TEXTLESS_FIT = 0.4;

/** Texture reads as a sure letter or two. */
const CONVINCING_LENGTH = 3;

const isConvincing = (run: TextRun) =>
  isMostlyWellRead(run) && sizeOf(run.words) >= CONVINCING_LENGTH;

/** In heights: enough of a line to show whether it is worth reading. */
const GLIMPSE = 5;

/** Reads what is sure among lines that are mostly texture, or in another script. */
const readConvincing = async (
  lines: Ribbon[],
  language: Language,
  read: ReadLines,
) => {
  const [long, short] = partition(
    lines,
    (line) => aspectOf(line) > 2 * GLIMPSE,
  );
  const glimpses = await read(
    long.map((line) => partOf(line, 0, GLIMPSE / aspectOf(line))),
    language,
  );
  const promising = long.filter((line, index) =>
    toRuns(line, glimpses[index]).some(isConvincing),
  );
  const runs = await readRuns([...short, ...promising], language, read);
  return runs.filter(isConvincing);
};

const WITH_WORD_LISTS = ["eng", "deu", "fra", "spa", "por", "pol"];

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
  const isBetter = second.fit > Math.max(POOR_FIT, first.fit + CROSSWISE_LEAD);
  return isBetter ? second : first;
};

/** The engine that needs no download. It reads the Latin script; routing adds the others. */
export const createTesseractEngine =
  (languages: Language[]): Engine =>
  async (page, hints, workers) => {
    const candidates =
      hints.language && scriptOf(hints.language) === "Latin"
        ? [languageNamed(hints.language, languages)]
        : languages.filter(({ script }) => script === "Latin");
    const read = lineReader(page, workers);
    const sets = await workers.run("findTextLines", {
      page,
      needsBoth: hints.rotation !== undefined,
    });
    const {
      lines,
      language: guessed,
      fit,
      text,
    } = await guessLines(sets, candidates, read, hints.rotation);
    const { language, runs } =
      fit < TEXTLESS_FIT && !spellsLatinText(text.split(" "))
        ? {
            language: guessed,
            runs: await readConvincing(lines, guessed, read),
          }
        : await readInBestLanguage(guessed, candidates, (language) =>
            readRuns(lines, language, read),
          );
    return {
      lines,
      runs: WITH_WORD_LISTS.includes(language.code) ? mendWords(runs) : runs,
      readMore: moreIn(language, workers),
    };
  };
