import { readFile } from "node:fs/promises";
import path from "node:path";
import memoize from "lodash/memoize.js";
import { parse } from "yaml";
import { z } from "zod";
import { adaptReader } from "@/ocr/paddle/network/adaptReader";
import { openNetwork } from "@/ocr/paddle/network/openNetwork";
import { isIdeograph } from "@/ocr/paddle/read/lattice";

const configSchema = z.object({
  PostProcess: z.object({ character_dict: z.array(z.string()) }),
});

/** Class 0 is the blank and the last class is a space. */
const alphabetIn = memoize(async (folder: string) => {
  const config = await readFile(path.join(folder, "inference.yml"), "utf8");
  const { PostProcess } = configSchema.parse(
    parse(config, { schema: "failsafe" }),
  );
  return ["", ...PostProcess.character_dict, " "];
});

/** A thread loads each reader once. Without ideographs it does an eighth less work. */
export const loadReader = memoize(
  async (folder: string, hasNoIdeographs: boolean) => {
    const all = await alphabetIn(folder);
    const classes = [...all.keys()].filter(
      (at) => !(hasNoIdeographs && isIdeograph({ text: all[at] })),
    );
    return {
      alphabet: classes.map((at) => all[at]),
      read: await openNetwork<Float32Array>(folder, (published) =>
        adaptReader(published, classes),
      ),
    };
  },
  (...key) => key.join(),
);

/** Loads a reader in both its forms, so that no page waits for one. */
export const preloadReader = async (folder: string) => {
  await Promise.all([loadReader(folder, false), loadReader(folder, true)]);
};
