import { prepareTests } from "./prepareTests";
import { run } from "./run";

const checks = [
  "run lint",
  "run typecheck",
  "run layers --workspace=app",
  "test --workspace=common",
  "test --workspace=workbench",
  "test --workspace=app",
  "test --workspace=server",
  "run build:native --workspace=app",
  "run e2e",
];

/** A failure does not stop the later checks, so one run shows all of them. */
const runCheck = (check: string) => {
  const startedAt = Date.now();
  let result = "passed";
  try {
    run("npm", ...check.split(" "));
  } catch {
    result = "FAILED";
    process.exitCode = 1;
  }
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  return { command: `npm ${check}`, result, seconds };
};

await prepareTests();
console.table(checks.map(runCheck));
