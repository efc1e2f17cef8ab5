import { prepareTests } from "./prepareTests";
import { runSideBySide, staticChecks, unitTests } from "./sideBySide";

await prepareTests();
// The longest first, so that they all end at about the same time.
await runSideBySide({
  journeys: "npm run e2e",
  server: "npm test --workspace=server",
  phones: "npm run build:native --workspace=app",
  lint: "npm run lint",
  ...unitTests,
  ...staticChecks,
});
