import { readFileSync } from "node:fs";
import { join } from "node:path";

const build = join(
  __dirname,
  "../../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3",
);

/** The same SQLite through its classic script, loaded afresh as in a new worker. */
export default () => {
  // It would warn that Node has no OPFS.
  globalThis.sqlite3ApiConfig = { warn: () => {} };
  jest.isolateModules(() => jest.requireActual(`${build}.js`));
  return globalThis.sqlite3InitModule({
    wasmBinary: readFileSync(`${build}.wasm`),
  });
};
