import { prepareTests } from "./prepareTests";
import { runSideBySide, staticChecks, unitTests } from "./sideBySide";

/** It is published for every system but Linux on Arm. */
const hasHermesCompiler =
  process.platform !== "linux" || process.arch === "x64";

const guardAccuracy = (engine: string, maxError: number) =>
  `npm run accuracy -- --engine ${engine} --max-error ${maxError} --pages 8 --languages eng,tur,eng,mixed,eng,jpn,eng,names`;

await prepareTests();
// The longest first, so that they all end at about the same time.
await runSideBySide({
  journeys: "npm run e2e",
  server: "npm test --workspace=server",
  phones: `npm run build:native --workspace=app${hasHermesCompiler ? "" : " -- --no-bytecode"}`,
  accuracy: guardAccuracy("pp-ocrv6", 3),
  builtInAccuracy: guardAccuracy("tesseract", 6),
  lint: "npm run lint",
  ...unitTests,
  ...staticChecks,
});
