import { build, type Plugin } from "esbuild";
import { inProject } from "./paths";

/** Bundles our own workspaces, and leaves other packages for Node to load. */
const externalPackages: Plugin = {
  name: "external-packages",
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[\w@]/ }, ({ path, kind }) =>
      kind === "entry-point" || /^@(right-click)?\//.test(path)
        ? undefined
        : { external: true },
    ),
};

/** Paths are relative to the server's folder. */
export const buildServer = ({
  entryPoints = ["src/main.ts", "src/worker.ts", "src/cutout/maskProcess.ts"],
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
    loader: { ".png": "binary" },
    plugins: [externalPackages],
  });
