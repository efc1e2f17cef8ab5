import type { Quad, Rotation, TextRun } from "@right-click/common/page/words";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

export type ReadingHints = {
  /** A Tesseract language code, such as "deu", in place of the guess. */
  language?: string;
  rotation?: Rotation;
  /** Places whose words are known already and need no reading. */
  known?: Quad[];
};

/** Boxes are in the raster's pixels. */
export type Reading = { rotation: Rotation; runs: TextRun[] };

/**
 * Finds the words in a picture. It runs on the main thread and only directs:
 * all heavy work goes to `workers`, in pieces, so one page uses every core.
 */
export type Engine = (
  raster: Raster,
  hints: ReadingHints,
  workers: Workers,
) => Promise<Reading>;
