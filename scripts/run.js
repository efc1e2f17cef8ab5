import { spawnSync } from "node:child_process";
import { inProject } from "./paths.js";

/**
 * Runs a program in the project's root, and throws unless it succeeds.
 * @param {string} program
 * @param {string[]} args
 */
export const run = (program, ...args) => {
  const { status, error } = spawnSync(program, args, {
    cwd: inProject(),
    stdio: "inherit",
    // On Windows npm is a batch file, which only a shell can start.
    shell: process.platform === "win32",
  });
  if (status === 0) return;
  throw new Error(`Failed: ${program} ${args.join(" ")}`, { cause: error });
};
