import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { buildSync } from "esbuild";
import { inProject } from "../paths";

const inBuild = (path: string) => inProject("app/dist", path);

const listBuild = () =>
  readdirSync(inBuild("."), { recursive: true, encoding: "utf8" })
    .map((path) => `/${path.replaceAll("\\", "/")}`)
    .filter((path) => /^\/[^.].*\.\w+$/.test(path));

const isTool = (path: string) => path.endsWith(".txt");

const bundleWorker = (name: string, values: Record<string, unknown> = {}) =>
  buildSync({
    entryPoints: [inProject(`app/workers/${name}.ts`)],
    outdir: inBuild("."),
    bundle: true,
    minify: true,
    target: "safari16.4",
    define: Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  });

/** A name that holds no hash needs a revision, and is fetched past the browser's cache. */
const toShellEntry = (url: string) => ({
  url,
  revision: url.startsWith("/assets/")
    ? null
    : createHash("sha256")
        .update(readFileSync(inBuild(url)))
        .digest("hex"),
});

/** Adds to the build what lets it start without its server. */
export const makeInstallable = () => {
  bundleWorker("fileWriter");
  const paths = listBuild();
  bundleWorker("serviceWorker", {
    SHELL: paths.filter((path) => !isTool(path)).map(toShellEntry),
    TOOLS: paths.filter(isTool),
  });
};
