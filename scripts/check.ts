import { runSideBySide, staticChecks, unitTests } from "./sideBySide";
import { installSystemPrograms } from "./systemPrograms";

installSystemPrograms();
await runSideBySide({
  ...unitTests,
  eslint: "eslint --max-warnings 0 --cache --cache-location .cache/eslint .",
  prettier: "prettier --check --cache --cache-location .cache/prettier .",
  ...staticChecks,
});
