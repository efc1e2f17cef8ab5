import { t } from "i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { JobCard } from "@/jobs/components/JobCard";
import { ServerRemedy } from "@/remote/ServerProblem";
import {
  isFinished,
  isRead,
  type Reading,
  type ReadingState,
} from "@/text/reading/reading";
import type { FileJob } from "@/text/result/hooks/useFileJob";
import { useResultStyles } from "@/text/result/styles/useResultStyles";

const describeProgress = ({
  done,
  total,
  secondsLeft,
}: NonNullable<ReadingState["progress"]>) => {
  const pages = t("ocr.progress.pages", { done, total });
  if (secondsLeft === undefined) return pages;
  const timeLeft =
    secondsLeft < 55
      ? t("ocr.progress.seconds", { seconds: Math.ceil(secondsLeft / 5) * 5 })
      : t("ocr.progress.minutes", { minutes: Math.round(secondsLeft / 60) });
  return `${pages} · ${timeLeft}`;
};

/** How far the reading has come, or why it has stopped short. */
export const ReadingStatus = ({
  reading,
  job,
  problem,
  resume,
  isBusy,
}: FileJob & { reading: Reading }) => {
  const styles = useResultStyles();
  const state = useStore(reading.state);
  const { summaries, progress } = state;

  if (job) {
    const title =
      progress && progress.total > 1 ? describeProgress(progress) : job.title;
    return (
      <View style={styles.status}>
        <JobCard job={{ ...job, title }}>
          <ServerRemedy error={job.cause} />
        </JobCard>
      </View>
    );
  }

  const done = summaries.filter(isRead).length;
  if (isBusy || isFinished(state) || done === 0) return null;
  const stopped = t("ocr.progress.stopped", { done, total: summaries.length });
  return (
    <View style={styles.status}>
      <Notice
        tone={problem ? "warning" : "info"}
        message={problem ? `${problem.message}. ${stopped}` : stopped}
      >
        <ServerRemedy error={problem} />
        <Button mode="contained" onPress={resume}>
          {t("ocr.progress.resume")}
        </Button>
      </Notice>
    </View>
  );
};
