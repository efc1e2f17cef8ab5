import { OPTIONS_PER_STEP } from "@/ocr/paddle/network/adaptReader";
import type { Lattice, Option } from "@/ocr/paddle/read/lattice";
import { loadReader } from "@/ocr/paddle/read/loadReader";
import { withPriors } from "@/ocr/paddle/read/priors";
import { setUpright } from "@/ocr/paddle/read/setUpright";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import { sampleRibbon } from "@/ocr/sampleRibbon";
import type { Raster } from "@/pixels/raster";

/** A model's folder, and the pixels that it is shown of each square of a line. */
export type ReaderModel = {
  folder: string;
  rows: number;
  columns: number;
  isJapanese?: boolean;
};

export type Excerpt = Ribbon & {
  /** How many times wider than usual to show it. */
  widening?: number;
  hasNoIdeographs?: boolean;
  /** Its characters stand one above the other. */
  isColumn?: boolean;
};

/** A reader answers once for every so many columns. */
const STEP_COLUMNS = 8;

/** No word list could make an option less likely than this the winner. */
const LEAST_CHANCE = 0.002;

const optionsAt = (output: Float32Array, step: number, alphabet: string[]) => {
  const options: Option[] = [];
  for (let rank = 0; rank < OPTIONS_PER_STEP; rank++) {
    const at = 2 * OPTIONS_PER_STEP * step + rank;
    if (rank > 0 && output[at] < LEAST_CHANCE) break;
    options.push({
      text: alphabet[output[at + OPTIONS_PER_STEP]],
      chance: output[at],
    });
  }
  return options;
};

const readLine = async (
  { folder, rows, columns, isJapanese }: ReaderModel,
  page: Raster,
  { widening = 1, hasNoIdeographs = false, isColumn, ...ribbon }: Excerpt,
): Promise<Lattice> => {
  const { read, alphabet } = await loadReader(folder, hasNoIdeographs);
  const aspect = aspectOf(ribbon);
  const steps = Math.max(
    2,
    Math.round((aspect * columns * widening) / STEP_COLUMNS),
  );
  const width = steps * STEP_COLUMNS;
  const crop = sampleRibbon(page, ribbon, rows, width);
  const output = await read(
    isColumn
      ? setUpright({ data: crop, width, height: rows }, width / aspect / rows)
      : crop,
    [page.channels, rows, width],
  );
  return Array.from({ length: steps }, (_, step) => ({
    at: ((step + 0.5) / steps) * aspect,
    options: withPriors(optionsAt(output, step, alphabet), isJapanese),
  }));
};

export const readLines = async (job: {
  model: ReaderModel;
  page: Raster;
  ribbons: Excerpt[];
}) => {
  const lattices: Lattice[] = [];
  for (const ribbon of job.ribbons)
    lattices.push(await readLine(job.model, job.page, ribbon));
  return lattices;
};
