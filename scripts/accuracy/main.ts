import { mkdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import attempt from "lodash/attempt.js";
import { z } from "zod";
import { toText } from "../../common/src/export/text";
import { sum } from "../../common/src/layout/lists";
import { engines } from "@/ocr/engines";
import { readConfig } from "@/startup/config";
import { createPool } from "@/workers/pool";
import { buildServer } from "../buildServer";
import { inProject, testModelsDir } from "../paths";
import { prepareTests } from "../prepareTests";
import { drawStages } from "./drawStages";
import { folderPages } from "./folderPages";
import { compare, errorsOf, type Tally } from "./score";
import { seededPages } from "./seededPages";
import { traceReading } from "./trace";

const USAGE = `npm run accuracy -- [options] [FOLDER]

Scores OCR on pages that it renders, or on each file in FOLDER that has its
text beside it as NAME.gt.txt.

  --engine NAME     pp-ocrv6 (the default) or tesseract
  --pages N         how many pages to render (96)
  --seed N          another seed gives other pages (1)
  --languages A,B   render only these, such as tur,ces
  --match TEXT      only the pages whose name holds this
  --mistakes        list each page's missed and invented words
  --draw FOLDER     draw each page's ink, lines, words and blocks there
  --max-error N     fail if the word error is above N percent`;

const text = { type: "string" } as const;
const flag = { type: "boolean" } as const;
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    engine: text,
    pages: text,
    seed: text,
    languages: text,
    match: text,
    mistakes: flag,
    draw: text,
    "max-error": text,
    help: flag,
  },
});
const { data: options, error } = z
  .object({
    engine: z.enum(["pp-ocrv6", "tesseract"]).default("pp-ocrv6"),
    pages: z.coerce.number().int().positive().default(96),
    seed: z.coerce.number().int().nonnegative().default(1),
    "max-error": z.coerce.number().default(100),
  })
  .safeParse(values);
if (error || values.help) {
  console.error(error ? z.prettifyError(error) : USAGE);
  process.exit(error ? 2 : 0);
}

/** npm runs scripts in the project's root, wherever it was called from. */
const fromCaller = (folder: string) =>
  path.resolve(process.env.INIT_CWD ?? "", folder);

const chooseSamples = () => {
  const samples = (
    positionals[0]
      ? folderPages(fromCaller(positionals[0]))
      : seededPages(options.pages, options.seed, values.languages?.split(","))
  ).filter(({ name }) => name.includes(values.match ?? ""));
  if (samples.length === 0)
    throw new Error(`No page's name holds "${values.match}".`);
  return samples;
};

const samples = attempt(chooseSamples);
if (samples instanceof Error) {
  console.error(samples.message);
  process.exit(2);
}
const drawings = values.draw && fromCaller(values.draw);
if (drawings) mkdirSync(drawings, { recursive: true });

await prepareTests();
await buildServer({ entryPoints: ["src/worker.ts"] });
const pool = createPool({
  workerFile: inProject("server/dist/worker.js"),
  size: readConfig(process.env).workerCount,
});
const workers = pool.share(new AbortController().signal);
const engine = engines[options.engine](testModelsDir);

const scored: { kinds: string[]; tally: Tally; seconds: number }[] = [];
for (const { name, kinds, truth, load } of samples) {
  const bytes = await load();
  const before = process.cpuUsage();
  const traces = await traceReading(bytes, engine, workers);
  const { user, system } = process.cpuUsage(before);
  if (traces.length === 0) console.log(`${name}: refused`);
  const tally = compare(truth, toText(traces.map(({ layout }) => layout)));
  scored.push({
    kinds: [...kinds, "total"],
    tally,
    seconds: (user + system) / 1e6,
  });
  const { words } = errorsOf([tally]);
  if (values.mistakes && words > 0)
    console.log(
      `${name}: ${words} %\n  - ${tally.missed.join(" ")}\n  + ${tally.invented.join(" ")}`,
    );
  if (!drawings) continue;
  for (const trace of traces)
    await drawStages(
      trace,
      path.join(drawings, `${name}-${trace.layout.number}`),
    );
}
await pool.close();

const rowOf = (kind: string) => {
  const pages = scored.filter(({ kinds }) => kinds.includes(kind));
  const { words, characters, amounts } = errorsOf(
    pages.map(({ tally }) => tally),
  );
  return {
    pages: pages.length,
    "word error, %": words,
    "character error, %": characters,
    "wrong amounts, %": amounts,
    "CPU s a page": Number(
      (sum(pages, ({ seconds }) => seconds) / pages.length).toFixed(2),
    ),
  };
};
const kinds = [...new Set(samples.flatMap(({ kinds }) => kinds))].sort();
console.table(
  Object.fromEntries([...kinds, "total"].map((kind) => [kind, rowOf(kind)])),
);
if (rowOf("total")["word error, %"] > options["max-error"]) {
  console.error(`The word error is above ${options["max-error"]} %.`);
  process.exitCode = 1;
}
