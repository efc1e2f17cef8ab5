import { readInBatches } from "@/ocr/batches";
import {
  evidenceOf,
  inkedGlyphs,
  type Lattice,
  meanChance,
} from "@/ocr/paddle/read/lattice";
import type { Excerpt, ReaderModel } from "@/ocr/paddle/read/readLines";
import { isAlong, type Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

/** One model at work on one page. Lattices come in the ribbons' order. */
export type Reader = (ribbons: Excerpt[]) => Promise<Lattice>[];

/** The quick one reads everything; the careful one, at five times the cost, what is in doubt. */
export type Readers = { quick: Reader; careful: Reader };

export const createReader =
  (model: ReaderModel, page: Raster, workers: Workers): Reader =>
  (ribbons) =>
    readInBatches(ribbons, workers.size, (batch) =>
      workers.run("readLines", { model, page, ribbons: batch }),
    );

/** In pixels: the characters of a narrower column blur into each other. */
const NARROWEST_COLUMN = 18;
const SURE_COLUMN = 0.97;

/** Reads the lines that cross `level` with their characters set upright, and if that is unsure, also as they are. */
export const withColumns =
  (read: Reader, level: number): Reader =>
  (ribbons) => {
    const excerpts = ribbons.map((ribbon) => ({
      ...ribbon,
      isColumn: !isAlong(ribbon, level) && ribbon.height >= NARROWEST_COLUMN,
    }));
    return read(excerpts).map(async (reading, i) => {
      const upright = await reading;
      const glyphs = inkedGlyphs([upright]);
      if (!excerpts[i].isColumn || meanChance(glyphs) > SURE_COLUMN)
        return upright;
      const whole = await read([ribbons[i]])[0];
      return evidenceOf(inkedGlyphs([whole])) > evidenceOf(glyphs)
        ? whole
        : upright;
    });
  };

/** Reads several sets of ribbons at once, and keeps them apart. */
export const readSets = (read: Reader, sets: Ribbon[][]) => {
  const lattices = read(sets.flat());
  return sets.map((set) => Promise.all(lattices.splice(0, set.length)));
};

/** The likeliest glyphs of each set, for comparing ways to read one place. */
export const glanceAtSets = async (read: Reader, sets: Ribbon[][]) =>
  (await Promise.all(readSets(read, sets))).map(inkedGlyphs);
