import { sum } from "@right-click/common/layout/lists";
import { inkedGlyphs, type Lattice } from "@/ocr/paddle/read/lattice";
import type { ReaderModel } from "@/ocr/paddle/read/readLines";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

/** One model at work on one page. Lattices come in the ribbons' order. */
export type Reader = (ribbons: Ribbon[]) => Promise<Lattice[]>;

/** The quick one reads everything; the careful one, at five times the cost, what is in doubt. */
export type Readers = { quick: Reader; careful: Reader };

/** In line heights: long enough to be worth a message to a thread. */
const BATCH_LENGTH = 40;

export const createReader =
  (model: ReaderModel, page: Raster, workers: Workers): Reader =>
  async (ribbons) => {
    const batches: Ribbon[][] = [];
    let left = sum(ribbons, aspectOf);
    let room = 0;
    for (const ribbon of ribbons) {
      if (room <= 0) {
        batches.push([]);
        // Batches shrink towards the end, so that the threads finish together.
        room = Math.min(BATCH_LENGTH, left / workers.size / 2);
      }
      batches[batches.length - 1].push(ribbon);
      room -= aspectOf(ribbon);
      left -= aspectOf(ribbon);
    }
    const read = (batch: Ribbon[]) =>
      workers.run("readLines", { model, page, ribbons: batch });
    return (await Promise.all(batches.map(read))).flat();
  };

/** Reads several sets of ribbons at once, and keeps them apart. */
export const readSets = async (read: Reader, sets: Ribbon[][]) => {
  const lattices = await read(sets.flat());
  return sets.map((set) => lattices.splice(0, set.length));
};

/** The likeliest glyphs of each set, for comparing ways to read one place. */
export const glanceAtSets = async (read: Reader, sets: Ribbon[][]) =>
  (await readSets(read, sets)).map(inkedGlyphs);
