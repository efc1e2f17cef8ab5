import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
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
  const paths = ["package-lock.json", ...["app", "common"].flatMap(sourcesIn)];
  for (const path of paths)
    hash.update(path).update(readFileSync(inProject(path)));
  return hash.digest("hex");
};

/** The export is slow, so it is skipped while its sources stay the same. */
export const buildWebApp = () => {
  const sources = hashSources();
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === sources)
    return;
  run("npm", "run", "build", "--workspace=app");
  writeFileSync(stampFile, sources);
};
