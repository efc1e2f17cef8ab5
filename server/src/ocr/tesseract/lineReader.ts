import type { TextRun } from "@right-click/common/page/words";
import { readInBatches } from "@/ocr/batches";
import type { Reading } from "@/ocr/engine";
import type { Ribbon } from "@/ocr/ribbon";
import { isVertical, type Language } from "@/ocr/tesseract/languages";
import type { LineWord } from "@/ocr/tesseract/read/readWithTesseract";
import { toRuns } from "@/ocr/tesseract/toRuns";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

export type ReadLines = (
  ribbons: Ribbon[],
  language: Language,
) => Promise<LineWord[][]>;

/** Reads lines of one page on all the worker threads. */
export const lineReader =
  (page: Raster, workers: Workers): ReadLines =>
  (ribbons, language) =>
    Promise.all(
      readInBatches(ribbons, workers.size, (batch) =>
        workers.run("readWithTesseract", { page, ribbons: batch, language }),
      ),
    );

export const readRuns = async (
  ribbons: Ribbon[],
  language: Language,
  read: ReadLines,
): Promise<TextRun[]> =>
  (await read(ribbons, language)).flatMap((words, index) =>
    toRuns(ribbons[index], words).map((run) =>
      isVertical(language) ? { ...run, isVertical: true } : run,
    ),
  );

export const moreIn =
  (language: Language, workers: Workers): Reading["readMore"] =>
  (picture, lines) =>
    readRuns(lines, language, lineReader(picture, workers));
