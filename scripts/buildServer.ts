import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import { dirname } from "node:path";
import { build, type BuildOptions } from "esbuild";
import manifest from "../package.json" with { type: "json" };
import { inProject } from "./paths";

/** Bundled CommonJS packages call `require`, which a module does not have. */
const defineRequire =
  'const require = (await import("node:module")).createRequire(import.meta.url);';

/** Bundles all but the packages that are installed along with the product. */
export const serverBuild = ({
  entryPoints = [
    "src/main.ts",
    "src/serverProcess.ts",
    "src/worker.ts",
    "src/cutout/maskProcess.ts",
  ],
  outdir = "dist",
} = {}): BuildOptions => ({
  absWorkingDir: inProject("server"),
  entryPoints,
  outdir,
  entryNames: "[name]",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(manifest.dependencies),
  banner: { js: defineRequire },
  loader: { ".png": "binary", ".html": "text" },
});

/** Leaves unchanged files alone, since another server may be starting from them. */
export const buildServer = async (...parts: Parameters<typeof serverBuild>) => {
  const { outputFiles } = await build({
    ...serverBuild(...parts),
    write: false,
  });
  for (const { path, text } of outputFiles) {
    if (existsSync(path) && readFileSync(path, "utf8") === text) continue;
    const draft = `${path}.${process.pid}`;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(draft, text, { mode: 0o755 });
    renameSync(draft, path);
  }
};
