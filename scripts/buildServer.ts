import { build } from "esbuild";
import { dependencies } from "../package.json";
import { inProject } from "./paths";

/** Bundled CommonJS packages call `require`, which a module does not have. */
const defineRequire =
  'const require = (await import("node:module")).createRequire(import.meta.url);';

/** Bundles all but the packages that are installed along with the product. */
export const buildServer = ({
  entryPoints = [
    "src/main.ts",
    "src/serverProcess.ts",
    "src/worker.ts",
    "src/cutout/maskProcess.ts",
  ],
  outdir = "dist",
} = {}) =>
  build({
    absWorkingDir: inProject("server"),
    entryPoints,
    outdir,
    entryNames: "[name]",
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    external: Object.keys(dependencies),
    banner: { js: defineRequire },
    loader: { ".png": "binary", ".html": "text" },
  });
