import { Bash, MountableFs } from "just-bash/browser";

import { limitLog } from "../scripts/limitLog";
import { shellFileSystem } from "../scripts/shellFileSystem";
import type { ScriptInput } from "../scripts/types";

/** The rest of the shell's tree, such as /tmp, is in memory. */
const FOLDER = "/folder";

/** The app stops a script by the clock, so long loops need no count. */
const executionLimits = {
  maxCommandCount: Number.MAX_SAFE_INTEGER,
  maxLoopIterations: Number.MAX_SAFE_INTEGER,
};

/** A leading dash would make a name an option. */
const asOperand = (path: string) => (path.startsWith("-") ? `./${path}` : path);

/** Runs a script with the selection as its arguments. Gives its exit code. */
export const runShell = async ({
  body,
  selection,
  folder,
  print,
}: ScriptInput) => {
  const fs = new MountableFs({
    mounts: [{ mountPoint: FOLDER, filesystem: shellFileSystem(folder) }],
  });
  await fs.mkdir("/tmp");
  const shell = new Bash({ fs, cwd: FOLDER, executionLimits });
  const script = body.replaceAll("\r\n", "\n");
  const { stdout, stderr, exitCode } = await shell.exec("bash", {
    args: ["-c", script, "script", ...selection.map(asOperand)],
  });
  limitLog(print)(stdout + stderr);
  return exitCode;
};
