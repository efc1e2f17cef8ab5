import type { Rotation, TextRun } from "@right-click/common/page/words";
import type { Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

export type ReadingHints = {
  /** A Tesseract language code, such as "deu", in place of the guess. */
  language?: string;
  rotation?: Rotation;
};

/** Boxes are in the raster's pixels. */
export type Reading = {
  runs: TextRun[];
  /** Every line that was found, read or not, facing the way it was read. */
  lines: Ribbon[];
  /** Reads further lines, of any picture, with care and in this page's language. */
  readMore?: (picture: Raster, lines: Ribbon[]) => Promise<TextRun[]>;
  /** Writing on the page that nothing here can read, such as "the Thai script". */
  unreadScript?: string;
};

/**
 * Finds the words in a picture. It runs on the main thread and only directs:
 * all heavy work goes to `workers`, in pieces, so one page uses every core.
 */
export type Engine = (
  raster: Raster,
  hints: ReadingHints,
  workers: Workers,
) => Promise<Reading>;
