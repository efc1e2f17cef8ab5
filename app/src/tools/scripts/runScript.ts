import type { ScriptInput } from "@right-click/workbench/scripts/types";
import { t } from "i18next";
import { isWithin } from "@/files/paths";
import type { Selection } from "@/files/selection";
import { messageOf } from "@/i18n/messageOf";
import { changeScriptState, type Script } from "@/storage/scripts";
import { openScriptFolder } from "@/tools/scripts/scriptFolder";
import { runTask } from "@/workbench/runTask";

const TIME_LIMIT_SECONDS = 60;

/** As `timeout` and Ctrl-C end a command. */
const TIMED_OUT = 124;
const CANCELLED = 130;
const FAILED = 1;

/** Search results can lie outside the one folder that a script sees. */
export const isInOneFolder = ({ entries, folder }: Selection) =>
  entries.every(({ path }) => isWithin(path, folder));

/** Runs a script to its end, its time limit or its cancelling. Records and gives its exit code. */
export const runScript = async (
  script: Script,
  { entries, folder, isBackground }: Selection,
  log: (text: string) => void,
  cancelled: AbortSignal,
) => {
  const lastRunAt = new Date().toISOString();
  const stopper = new AbortController();
  const { signal } = stopper;
  const stop = () => stopper.abort();
  const timer = setTimeout(stop, TIME_LIMIT_SECONDS * 1000);
  cancelled.addEventListener("abort", stop);

  const note = (text: string) => log(`\n${text}\n`);

  const exitCodeAfter = (error: unknown) => {
    if (cancelled.aborted) return CANCELLED;
    if (signal.aborted) {
      note(t("scripts.timedOut", { seconds: TIME_LIMIT_SECONDS }));
      return TIMED_OUT;
    }
    note(messageOf(error));
    return FAILED;
  };

  const input: ScriptInput = {
    body: script.body,
    selection: isBackground
      ? []
      : entries.map(({ path }) => path.slice(folder.length + 1)),
    folder: openScriptFolder(folder, signal),
    print: (text) => (text === null ? note(t("scripts.logFull")) : log(text)),
  };
  const running =
    script.language === "shell"
      ? runTask("runShell", input, signal)
      : runTask("runAutomation", input, signal);
  const lastExitCode = await running.catch(exitCodeAfter);

  clearTimeout(timer);
  await changeScriptState(script.id, { lastRunAt, lastExitCode });
  return lastExitCode;
};
