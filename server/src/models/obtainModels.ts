import { existsSync } from "node:fs";
import { join } from "node:path";
import { SingleBar } from "cli-progress";
import sumBy from "lodash/sumBy.js";
import type { Model } from "@/models/catalogue";
import {
  bytesObtained,
  type Download,
  download,
  hasHash,
} from "@/models/download";
import { whyModelsCannotRun } from "@/models/runtime";

/** Where models are kept. Without a hub, the folder is used as it is. */
export type ModelSource = { folder: string; hubUrl?: string };

const toMegabytes = (bytes: number) => Math.ceil(bytes / 1e6);

const downloadAll = async (files: Download[]) => {
  const bar = new SingleBar({
    format: "Downloading models {bar} {value} of {total} MB",
    formatValue: (bytes) => String(toMegabytes(bytes)),
    noTTYOutput: true,
  });
  const advance = () => {
    if (!bar.isActive) bar.start(sumBy(files, "bytes"), 0);
    bar.update(sumBy(files, bytesObtained));
  };
  const results = await Promise.allSettled(
    files.map((file) => download(file, advance)),
  );
  bar.stop();
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
};

/** Resolves once every file of `models` is in the source's folder. */
export const obtainModels = async (
  models: Model[],
  { folder, hubUrl }: ModelSource,
) => {
  const obstacle = whyModelsCannotRun();
  if (obstacle) throw new Error(obstacle);
  const missing = [];
  for (const { owner, name, revision, files } of models) {
    for (const file of files) {
      const target = join(folder, name, file.path);
      if (hubUrl ? await hasHash(target, file.sha256) : existsSync(target)) {
        continue;
      }
      if (!hubUrl) throw new Error(`MODELS_DIR has no ${name}/${file.path}`);
      const url = `${hubUrl}/${owner}/${name}/resolve/${revision}/${file.path}`;
      missing.push({ ...file, url, target });
    }
  }
  if (missing.length > 0) await downloadAll(missing);
};

/** Tells a person why `models` are missing and how to supply them. */
export const explainMissing = (models: Model[], error: unknown) => {
  const cause = error instanceof Error ? error.message : String(error);
  if (whyModelsCannotRun()) return cause;
  const repositories = models.map(({ owner, name }) => `${owner}/${name}`);
  return (
    `${cause}. With MODELS_DIR unset, the server tries huggingface.co ` +
    `again by itself. Or set MODELS_DIR to a folder that holds a copy of ` +
    `${repositories.join(", ")} from there (folders named without the owner).`
  );
};
