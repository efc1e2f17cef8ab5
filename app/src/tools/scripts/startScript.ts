import { t } from "i18next";
import throttle from "lodash/throttle";
import { create } from "zustand";
import { pathsOfEntries } from "@/files/paths";
import type { Selection } from "@/files/selection";
import { startJob } from "@/jobs/jobs";
import { navigate } from "@/navigation/navigate";
import type { Script } from "@/storage/scripts";
import { runScript } from "@/tools/scripts/runScript";

const REDRAW_MS = 200;

type Run = { log: string; exitCode?: number };

/** By the id of each run's job, so that a log outlasts its screen. */
export const useScriptRuns = create<Partial<Record<string, Run>>>(() => ({}));

/** Runs a script as a job, and opens its log. */
export const startScript = (script: Script, selection: Selection) => {
  const { name } = script;
  const openLog = () =>
    navigate("ScriptLog", { jobId, name, folder: selection.folder });
  const run: Run = { log: "" };
  const redraw = throttle(
    () => useScriptRuns.setState({ [jobId]: { ...run } }),
    REDRAW_MS,
    { leading: false },
  );
  const print = (text: string) => {
    run.log += text;
    redraw();
  };
  const jobId: string = startJob({
    kind: "script",
    title: t("scripts.jobTitle", { name }),
    inputs: pathsOfEntries(selection.entries),
    run: ({ signal }) => runScript(script, selection, print, signal),
    show: openLog,
    report: (exitCode) => t("scripts.ended", { exitCode }),
    onDone: (exitCode) => {
      run.exitCode = exitCode;
      redraw();
      redraw.flush();
    },
  });
  openLog();
};
