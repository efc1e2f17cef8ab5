import { readdirSync } from "node:fs";
import { inProject } from "./paths";
import { run } from "./run";

/** Part of a path, to run only some files. */
const [wanted = ""] = process.argv.slice(2);

// Node 20's runner takes no globs, and finds no TypeScript files by itself.
const files = readdirSync(inProject("server/tests"), { recursive: true })
  .map((path) => `server/tests/${path}`)
  .filter((path) => path.endsWith(".test.ts") && path.includes(wanted));

// One file at a time: each uses every core.
run("tsx", "--test", "--test-concurrency=1", "--test-reporter=spec", ...files);
