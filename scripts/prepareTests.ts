import { testModelsDir } from "./paths";
import { findBrowser, installSystemPrograms } from "./systemPrograms";
import { fetchTestModels } from "./testModels";

/** Gets what tests and benchmarks need, and tells later commands where it is. */
export const prepareTests = async () => {
  installSystemPrograms();
  await fetchTestModels();
  process.env.MODELS_DIR = testModelsDir;
  process.env.CHROMIUM_PATH = findBrowser();
};
