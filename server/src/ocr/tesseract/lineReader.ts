import type { TextRun } from "@right-click/common/page/words";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import type { Language } from "@/ocr/tesseract/languages";
import type { LineWord } from "@/ocr/tesseract/read/readWithTesseract";
import { toRuns } from "@/ocr/tesseract/toRuns";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

export type ReadLines = (
  ribbons: Ribbon[],
  language: Language,
) => Promise<LineWord[][]>;

/** In heights of a line: enough to be worth a task, and little enough to share out. */
const BATCH_LENGTH = 40;

const inBatches = (ribbons: Ribbon[]) => {
  const batches: Ribbon[][] = [];
  let length = Infinity;
  for (const ribbon of ribbons) {
    if (length >= BATCH_LENGTH) {
      batches.push([]);
      length = 0;
    }
    batches[batches.length - 1].push(ribbon);
    length += aspectOf(ribbon);
  }
  return batches;
};

/** Reads lines of one page on all the worker threads. */
export const lineReader =
  (page: Raster, workers: Workers): ReadLines =>
  async (ribbons, language) => {
    const batches = inBatches(ribbons).map((batch) =>
      workers.run("readWithTesseract", { page, ribbons: batch, language }),
    );
    return (await Promise.all(batches)).flat();
  };

export const readRuns = async (
  ribbons: Ribbon[],
  language: Language,
  read: ReadLines,
): Promise<TextRun[]> =>
  (await read(ribbons, language)).flatMap((words, index) =>
    toRuns(ribbons[index], words),
  );
