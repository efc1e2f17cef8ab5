import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** @param {string[]} parts */
export const inProject = (...parts) =>
  join(fileURLToPath(new URL("..", import.meta.url)), ...parts);

/** Tests and benchmarks read models from here; users never do. */
export const testModelsDir =
  process.env.MODELS_DIR ?? inProject(".cache", "test-models");
