import { readInBatches } from "@/ocr/batches";
import { inkedGlyphs, type Lattice } from "@/ocr/paddle/read/lattice";
import type { ReaderModel } from "@/ocr/paddle/read/readLines";
import type { Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

/** One model at work on one page. Lattices come in the ribbons' order. */
export type Reader = (ribbons: Ribbon[]) => Promise<Lattice>[];

/** The quick one reads everything; the careful one, at five times the cost, what is in doubt. */
export type Readers = { quick: Reader; careful: Reader };

export const createReader =
  (model: ReaderModel, page: Raster, workers: Workers): Reader =>
  (ribbons) =>
    readInBatches(ribbons, workers.size, (batch) =>
      workers.run("readLines", { model, page, ribbons: batch }),
    );

/** Reads several sets of ribbons at once, and keeps them apart. */
export const readSets = (read: Reader, sets: Ribbon[][]) => {
  const lattices = read(sets.flat());
  return sets.map((set) => Promise.all(lattices.splice(0, set.length)));
};

/** The likeliest glyphs of each set, for comparing ways to read one place. */
export const glanceAtSets = async (read: Reader, sets: Ribbon[][]) =>
  (await Promise.all(readSets(read, sets))).map(inkedGlyphs);
