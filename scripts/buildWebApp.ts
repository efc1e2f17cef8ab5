import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  renameSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { gzipSync } from "node:zlib";
import { makeInstallable } from "./makeInstallable";
import { inProject } from "./paths";
import { run } from "./run";

const stampFile = inProject("app/dist/.sources");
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
    ...["app", "common", "workbench"].flatMap(sourcesIn),
  ];
  for (const path of paths)
    hash.update(path).update(readFileSync(inProject(path)));
  return hash.digest("hex");
};

/** Packs the build's code once, so that the server need not for each browser. */
const writeGzipCopies = () => {
  const draft = inProject("app/dist/.gzip-draft");
  const paths = readdirSync(inProject("app/dist"), {
    recursive: true,
    encoding: "utf8",
  });
  for (const path of paths.filter((name) => /\.(js|txt|ttf)$/.test(name))) {
    const copy = join(draft, path);
    mkdirSync(dirname(copy), { recursive: true });
    writeFileSync(
      copy,
      gzipSync(readFileSync(inProject(join("app/dist", path)))),
    );
  }
  // A running server must never send half a file.
  renameSync(draft, inProject("app/dist/.gzip"));
};

/** The export is slow, so it is skipped while its sources stay the same. */
export const buildWebApp = () => {
  const sources = hashSources();
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === sources)
    return;
  run("npm", "run", "build", "--workspace=app");
  makeInstallable();
  writeGzipCopies();
  writeFileSync(stampFile, sources);
};
