import { readFileSync } from "node:fs";
import path from "node:path";
import memoize from "lodash/memoize.js";
import { parse } from "yaml";
import { z } from "zod";
import { OPTIONS_PER_STEP } from "@/ocr/paddle/network/adaptReader";
import { runNetwork } from "@/ocr/paddle/network/runNetwork";
import { cropLine } from "@/ocr/paddle/read/cropLine";
import type { Lattice, Option } from "@/ocr/paddle/read/lattice";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** A model's folder, and the pixels that it is shown of each square of a line. */
export type ReaderModel = { folder: string; rows: number; columns: number };

/** A ribbon, and how many times wider than usual to show it. */
export type Excerpt = Ribbon & { widening?: number };

/** A reader answers once for every so many columns. */
const STEP_COLUMNS = 8;

/** No word list could make an option less likely than this the winner. */
const LEAST_CHANCE = 0.002;

const configSchema = z.object({
  PostProcess: z.object({ character_dict: z.array(z.string()) }),
});

/** Class 0 is the blank and the last class is a space. */
const alphabetOf = memoize((folder: string) => {
  const config = readFileSync(path.join(folder, "inference.yml"), "utf8");
  const { PostProcess } = configSchema.parse(
    parse(config, { schema: "failsafe" }),
  );
  return ["", ...PostProcess.character_dict, " "];
});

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
  { folder, rows, columns }: ReaderModel,
  page: Raster,
  ribbon: Excerpt,
): Promise<Lattice> => {
  const aspect = aspectOf(ribbon);
  const steps = Math.max(
    2,
    Math.round((aspect * columns * (ribbon.widening ?? 1)) / STEP_COLUMNS),
  );
  const width = steps * STEP_COLUMNS;
  const crop = cropLine(page, ribbon, rows, width);
  const output = await runNetwork(
    { folder, kind: "reader" },
    crop,
    rows,
    width,
  );
  const alphabet = alphabetOf(folder);
  return Array.from({ length: steps }, (_, step) => ({
    at: ((step + 0.5) / steps) * aspect,
    options: optionsAt(output, step, alphabet),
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
