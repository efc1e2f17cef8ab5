import { FlashList } from "@shopify/flash-list";
import { t } from "i18next";
import { useEffect, useMemo } from "react";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { Icon } from "@/common/components/Icon";
import { Notice } from "@/common/components/Notice";
import { Row } from "@/common/components/Row";
import { describeSaved } from "@/common/format";
import { attempt } from "@/common/toast/toast";
import { MAX_FORM_WIDTH } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";
import { nameOf } from "@/files/paths";
import { statEntry } from "@/files/read";
import { makeStyles } from "@/hooks/makeStyles";
import { messageOf } from "@/i18n/messageOf";
import { JobCard } from "@/jobs/components/JobCard";
import { ServerProblem, ServerRemedy } from "@/remote/ServerProblem";
import type { Goal } from "@/storage/unfinishedJobs";
import { type Batch, createBatch, type FileState } from "@/text/reading/batch";
import { openResult } from "@/text/reading/selection";
import { useBatchJob } from "@/text/result/hooks/useBatchJob";

const useStyles = makeStyles(({ layout }) => ({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: "center",
  },
  status: { padding: layout.padding },
}));

const describe = (state: FileState, goal: Goal) => {
  if (state.status === "waiting") return t("jobs.queued");
  if (state.status === "failed") return messageOf(state.error);
  if (state.status === "reading")
    return t("ocr.batch.reading", {
      percent: Math.round(state.progress * 100),
    });
  const { pageCount, unreadCount, output } = state.outcome;
  const message =
    output && goal !== "copy"
      ? describeSaved([output])
      : t("ocr.batch.read", { count: pageCount });
  return unreadCount
    ? t("ocr.butUnread", { message, count: unreadCount })
    : message;
};

const StatusIcon = ({ status }: Pick<FileState, "status">) => {
  const { colors } = useAppTheme();
  if (status === "reading")
    return <ActivityIndicator aria-hidden color={colors.primary} />;
  if (status === "done")
    return <Icon name="check-circle" color={colors.success} />;
  return status === "failed" ? (
    <Icon name="alert-circle" color={colors.error} />
  ) : (
    <Icon name="clock-outline" />
  );
};

const FileRow = ({ batch, path }: { batch: Batch; path: string }) => {
  const state = useStore(batch.files, (files) => files[path]);
  return (
    <Row
      icon="file-document-outline"
      title={nameOf(path)}
      description={describe(state, batch.goal)}
      accessory={<StatusIcon status={state.status} />}
      onPress={() => attempt(async () => openResult(await statEntry(path)))}
    />
  );
};

/** Works through several files, and shows how each one is doing. */
export const BatchResult = ({
  paths,
  goal,
}: {
  paths: string[];
  goal: Goal;
}) => {
  const styles = useStyles();
  const batch = useMemo(() => createBatch({ paths, goal }), [paths, goal]);
  const { job, start, problem, isStarting } = useBatchJob(paths);
  const done = useStore(
    batch.files,
    () => paths.length - batch.pathsLeft().length,
  );
  const summary = t("ocr.batch.progress", { done, count: paths.length });

  useEffect(() => start(batch), [start, batch]);

  if (problem)
    return <ServerProblem error={problem} onRetry={() => start(batch)} />;
  return (
    <View style={styles.column}>
      <View style={styles.status}>
        {job ? (
          <JobCard job={{ ...job, title: summary }}>
            <ServerRemedy error={job.cause} />
          </JobCard>
        ) : (
          <Notice message={summary}>
            {done < paths.length && !isStarting && (
              <Button mode="contained" onPress={() => start(batch)}>
                {t("ocr.progress.resume")}
              </Button>
            )}
          </Notice>
        )}
      </View>
      <FlashList
        data={paths}
        renderItem={({ item }) => <FileRow batch={batch} path={item} />}
      />
    </View>
  );
};
