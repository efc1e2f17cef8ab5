import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** An empty folder that goes when the process ends. */
export const temporaryFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), "right-click-"));
  process.once("exit", () => rmSync(folder, { recursive: true }));
  return folder;
};

/** Variables that point the server's cache and token at a new, empty home. */
export const emptyHome = () => {
  const home = temporaryFolder();
  return { HOME: home, XDG_CACHE_HOME: home, XDG_CONFIG_HOME: home };
};
