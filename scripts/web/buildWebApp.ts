import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { cp, mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { buildWorkbench } from "@right-click/workbench/build";
import { inProject } from "../paths";
import { bundleApp } from "./bundleApp";
import { makeInstallable } from "./makeInstallable";

const inBuild = (...path: string[]) => inProject("app/dist", ...path);

const stampFile = inBuild(".sources");
const notSource = /^(\..*|node_modules|dist|tests|ios|android)$/;

const sourcesIn = (folder: string): string[] =>
  readdirSync(inProject(folder), { withFileTypes: true })
    .filter(({ name }) => !notSource.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : [path];
    });

const hashSources = () => {
  const hash = createHash("sha256");
  const paths = [
    "package-lock.json",
    ...["app", "common", "scripts/web", "workbench"].flatMap(sourcesIn),
  ];
  for (const path of paths)
    hash.update(path).update(readFileSync(inProject(path)));
  return hash.digest("hex");
};

const assetsLike = (pattern: RegExp) =>
  readdirSync(inBuild("assets")).flatMap((name) =>
    pattern.test(name) ? `/assets/${name}` : [],
  );

const writePage = async () => {
  await cp(inProject("app/public"), inBuild(), { recursive: true });
  const [script] = assetsLike(/\.js$/);
  const page = await readFile(inBuild("index.html"), "utf8");
  await writeFile(
    inBuild("index.html"),
    page.replace("</head>", `<script defer src="${script}"></script></head>`),
  );
};

/** Packs the build's code once, so that the server need not for each browser. */
const writeGzipCopies = async () => {
  const draft = inBuild(".gzip-draft");
  await mkdir(join(draft, "assets"), { recursive: true });
  const pack = async (path: string) =>
    writeFile(
      join(draft, path),
      await promisify(gzip)(await readFile(inBuild(path))),
    );
  await Promise.all(assetsLike(/\.(js|txt)$/).map(pack));
  // A running server must never send half a file.
  await rename(draft, inBuild(".gzip"));
};

/** Does nothing while the sources stay the same. */
export const buildWebApp = async () => {
  const sources = hashSources();
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === sources)
    return;
  console.log("Building the app...");
  await rm(inBuild(), { recursive: true, force: true });
  await buildWorkbench({
    outdir: inProject("app/src/workbench/dist"),
    page: inProject("app/src/workbench/host/page.ts"),
    shouldWatch: false,
  });
  await bundleApp(inBuild());
  await writePage();
  makeInstallable();
  await writeGzipCopies();
  await writeFile(stampFile, sources);
};
