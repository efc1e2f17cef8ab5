import { prepareTests } from "./prepareTests";
import { runSideBySide, staticChecks, unitTests } from "./sideBySide";

/** It is published for every system but Linux on Arm. */
const hasHermesCompiler =
  process.platform !== "linux" || process.arch === "x64";

await prepareTests();
// The longest first, so that they all end at about the same time.
await runSideBySide({
  journeys: "npm run e2e",
  server: "npm test --workspace=server",
  phones: `npm run build:native --workspace=app${hasHermesCompiler ? "" : " -- --no-bytecode"}`,
  lint: "npm run lint",
  ...unitTests,
  ...staticChecks,
});
