import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const root = mkdtempSync(join(tmpdir(), "right-click-"));
process.once("exit", () => rmSync(root, { recursive: true }));

/** An empty folder that goes when the process ends. */
export const temporaryFolder = () => mkdtempSync(join(root, "test-"));

/** Variables that point the server's cache and token at a new, empty home. */
export const emptyHome = () => {
  const home = temporaryFolder();
  return { HOME: home, XDG_CACHE_HOME: home, XDG_CONFIG_HOME: home };
};
