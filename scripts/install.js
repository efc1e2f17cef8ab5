// Plain JavaScript, like the files it imports: it runs before tsx is there.
import { statSync } from "node:fs";
import { inProject } from "./paths.js";
import { run } from "./run.js";

/** @param {string} path */
const modifiedAt = (path) =>
  statSync(inProject(path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (
  modifiedAt("node_modules/.package-lock.json") <
  modifiedAt("package-lock.json")
) {
  run(
    "npm",
    "install",
    "--no-save",
    "--include=dev",
    "--ignore-scripts",
    "--no-audit",
    "--no-fund",
  );
}
