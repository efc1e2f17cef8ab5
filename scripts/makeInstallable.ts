import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { buildSync } from "esbuild";
import { inProject } from "./paths";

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

/** The first screen waits for its fonts, so they load while the code starts. */
const preloadFonts = () => {
  const links = listBuild()
    .filter((path) => path.endsWith(".ttf"))
    .map((path) => `<link rel="preload" as="font" crossorigin href="${path}">`);
  const page = readFileSync(inBuild("index.html"), "utf8");
  writeFileSync(
    inBuild("index.html"),
    page.replace("</head>", `${links.join("")}</head>`),
  );
};

/** A name that holds no hash needs a revision, and is fetched past the browser's cache. */
const toShellEntry = (url: string) => ({
  url,
  revision: /[0-9a-f]{32}/.test(url)
    ? null
    : createHash("sha256")
        .update(readFileSync(inBuild(url)))
        .digest("hex"),
});

/** Adds to Expo's export what lets it start without its server. */
export const makeInstallable = () => {
  preloadFonts();
  bundleWorker("fileWriter");
  const paths = listBuild();
  bundleWorker("serviceWorker", {
    SHELL: paths.filter((path) => !isTool(path)).map(toShellEntry),
    TOOLS: paths.filter(isTool),
  });
};
