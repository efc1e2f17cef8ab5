import { installSystemPrograms } from "./systemPrograms";
import { fetchTestModels } from "./testModels";

/** Gets what the tests and benchmarks need beyond npm's packages. */
export const prepareTests = async () => {
  installSystemPrograms();
  await fetchTestModels();
};
