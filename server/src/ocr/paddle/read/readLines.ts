import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "yaml";
import { runNetwork } from "@/ocr/paddle/network";
import { cropLine } from "@/ocr/paddle/read/cropLine";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** `at` is the share of the way along the ribbon. */
export type Glyph = { text: string; at: number; confidence: number };

const alphabets = new Map<string, string[]>();
const alphabetOf = (model: string) => {
  if (!alphabets.has(model)) {
    const config = parse(
      readFileSync(path.join(model, "inference.yml"), "utf8"),
      { schema: "failsafe" },
    ) as { PostProcess: { character_dict: string[] } };
    alphabets.set(model, ["", ...config.PostProcess.character_dict, " "]);
  }
  return alphabets.get(model)!;
};

const readLine = async (model: string, page: Raster, ribbon: Ribbon) => {
  const height = 48;
  const width = Math.max(16, Math.round((aspectOf(ribbon) * 48) / 8) * 8);
  const { values, dims } = await runNetwork(
    model,
    cropLine(page, ribbon, height, width),
    height,
    width,
  );
  const [, steps, classes] = dims;
  const alphabet = alphabetOf(model);
  const glyphs: Glyph[] = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const row = step * classes;
    let best = classes - 1;
    for (let c = 0; c < classes && values[row + best] <= 0.5; c++)
      if (values[row + c] > values[row + best]) best = c;
    const confidence = values[row + best];
    if (best && best === previous)
      glyphs[glyphs.length - 1].confidence = Math.max(
        glyphs[glyphs.length - 1].confidence,
        confidence,
      );
    else if (best)
      glyphs.push({
        text: alphabet[best],
        at: (step + 0.5) / steps,
        confidence,
      });
    previous = best;
  }
  return glyphs;
};

export const readLines = async (job: {
  model: string;
  page: Raster;
  ribbons: Ribbon[];
}) => {
  const lines: Glyph[][] = [];
  for (const ribbon of job.ribbons)
    lines.push(await readLine(job.model, job.page, ribbon));
  return lines;
};
