import { availableParallelism } from "node:os";
import concurrently from "concurrently";
import { inProject } from "./paths";

export const unitTests = {
  app: "npm test --workspace=app",
  common: "npm test --workspace=common",
  workbench: "npm test --workspace=workbench",
};

export const staticChecks = {
  types: "npm run typecheck",
  layers: "npm run layers --workspace=app",
};

/** Runs named commands, a few at a time in the order given. A failure stops none of the others. */
export const runSideBySide = async (commands: Record<string, string>) => {
  const { result } = concurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command })),
    {
      cwd: inProject(),
      // Most of them keep more than one core busy.
      maxProcesses: Math.max(2, availableParallelism() - 1),
      group: true,
      timings: true,
    },
  );
  await result.catch(() => (process.exitCode = 1));
};
