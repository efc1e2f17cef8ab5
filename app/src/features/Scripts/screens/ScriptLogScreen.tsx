import i18next from "i18next";
import throttle from "lodash/throttle";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { CodeBlock } from "@/common/components/CodeBlock";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { pathsOfEntries } from "@/files/paths";
import { displayPath } from "@/files/sources";
import { JobCard } from "@/jobs/components/JobCard";
import { useJobRunner } from "@/jobs/useJobRunner";
import { backToBrowser } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { runScript } from "@/tools/scripts/runScript";

const REDRAW_MS = 200;
/** Laying out all of a long log at each redraw would slow the script. */
const LIVE_LINES = 20;

const endOf = (log: string) => log.split("\n").slice(-LIVE_LINES).join("\n");

/** Runs a script as it opens, and shows what the script prints. */
export const ScriptLogScreen = ({ route }: ScreenProps<"ScriptLog">) => {
  const { script, selection } = route.params;
  const { t } = useTranslation();
  const [log, setLog] = useState("");
  const { job, result: exitCode, start } = useJobRunner<number>();

  useEffect(() => {
    let printed = "";
    const show = throttle(setLog, REDRAW_MS);
    start({
      kind: "script",
      title: i18next.t("scripts.running", { name: script.name }),
      inputs: pathsOfEntries(selection.entries),
      run: ({ signal }) =>
        runScript(script, selection, (text) => show((printed += text)), signal),
      onDone: show.flush,
    });
  }, [script, selection, start]);

  const hasEnded = exitCode !== undefined;
  const shown = job?.status === "running" ? endOf(log) : log;
  const output = log.trim() === "" && hasEnded ? t("scripts.noOutput") : shown;

  return (
    <Screen
      title={script.name}
      subtitle={displayPath(selection.folder)}
      footer={
        <Button mode="contained" onPress={backToBrowser}>
          {t("common.close")}
        </Button>
      }
    >
      <JobCard job={job} />
      {hasEnded && (
        <Notice
          tone={exitCode === 0 ? "info" : "error"}
          message={t("scripts.ended", { exitCode })}
        />
      )}
      {output ? <CodeBlock text={output} /> : null}
    </Screen>
  );
};
