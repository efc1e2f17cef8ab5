import { Bash, MountableFs } from "just-bash/browser";

import { limitLog } from "../scripts/limitLog";
import { liveLog, LOG, LoggingFs } from "../scripts/liveLog";
import {
  decodeRead,
  READ_AS_TEXT,
  watchTextCommands,
} from "../scripts/readAsText";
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
  const log = limitLog(print);
  const { commands, wantsText } = watchTextCommands();
  const fs = new MountableFs({
    base: new LoggingFs(log),
    mounts: [
      { mountPoint: FOLDER, filesystem: shellFileSystem(folder, wantsText) },
    ],
  });
  await fs.mkdir("/tmp");
  const shell = new Bash({
    fs,
    cwd: FOLDER,
    executionLimits,
    customCommands: [decodeRead, ...commands],
  });
  const script = READ_AS_TEXT + body.replaceAll("\r\n", "\n");
  shell.registerTransformPlugin(liveLog(script));
  const { stdout, stderr, exitCode } = await shell.exec("bash", {
    args: ["-c", script, "script", ...selection.map(asOperand)],
  });
  await fs.appendFile(LOG, stdout + stderr);
  return exitCode;
};
