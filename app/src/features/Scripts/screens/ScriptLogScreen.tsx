import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { CodeBlock } from "@/common/components/CodeBlock";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { displayPath } from "@/files/sources";
import { JobCard } from "@/jobs/components/JobCard";
import { dismissJob, useJob } from "@/jobs/jobs";
import { backToBrowser } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { useScriptRuns } from "@/tools/scripts/startScript";

/** Laying out all of a long log at each redraw would slow the script. */
const LIVE_LINES = 20;

const endOf = (log: string) => log.split("\n").slice(-LIVE_LINES).join("\n");

/** What a script prints, and how it ended. */
export const ScriptLogScreen = ({ route }: ScreenProps<"ScriptLog">) => {
  const { jobId, name, folder } = route.params;
  const { t } = useTranslation();
  const job = useJob(jobId);
  const { log = "", exitCode } = useScriptRuns((runs) => runs[jobId]) ?? {};
  const hasEnded = exitCode !== undefined;

  // An end that was seen here needs no report in the tray, not even for a frame.
  useLayoutEffect(() => {
    if (hasEnded) dismissJob(jobId);
  }, [hasEnded, jobId]);

  const shown = job?.status === "running" ? endOf(log) : log;
  const output = log.trim() === "" && hasEnded ? t("scripts.noOutput") : shown;

  return (
    <Screen
      title={name}
      subtitle={displayPath(folder)}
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
