import { FlashList } from "@shopify/flash-list";
import { t } from "i18next";
import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { anchorOf } from "@/common/sheet/anchorOf";
import { attempt } from "@/common/toast/toast";
import { MAX_FORM_WIDTH } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";
import { JobCard } from "@/jobs/components/JobCard";
import { isOpen, useJob } from "@/jobs/jobs";
import { ServerProblem, ServerRemedy } from "@/remote/ServerProblem";
import { showServerError } from "@/remote/showServerError";
import { useKeptText } from "@/text/kept/keptText";
import type { Batch } from "@/text/reading/batch";
import {
  joinableIn,
  originalsIn,
  trashOriginals,
} from "@/text/reading/batchOutputs";
import {
  batchFor,
  dismissFailedJobOn,
  startBatch,
} from "@/text/reading/ocrJobs";
import { reasonOf } from "@/text/reading/report";
import { BatchRow } from "@/text/result/components/batch/BatchRow";
import { openJointExports } from "@/text/result/components/resultMenus";
import { useResultStyles } from "@/text/result/styles/useResultStyles";

const useStyles = makeStyles(({ layout }) => ({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: "center",
  },
  status: { padding: layout.padding, paddingTop: 4 },
}));

/** The list shows why a start failed. */
const start = (batch: Batch) => void Promise.allSettled([startBatch(batch)]);

const copyAll = (batch: Batch) =>
  startBatch(
    batchFor({ paths: batch.paths(), goal: "copy", trustsOwnText: true }),
  ).catch(showServerError);

const BatchActions = ({ batch }: { batch: Batch }) => {
  const styles = useResultStyles();
  const hasText = useKeptText(() => joinableIn(batch).length > 0);
  const count = useKeptText(() =>
    batch.goal === "pdf" ? originalsIn(batch).length : 0,
  );
  if (count > 0)
    return (
      <View style={styles.actions}>
        <Button
          mode="outlined"
          icon="delete-outline"
          style={styles.action}
          onPress={() => trashOriginals(batch)}
        >
          {t("ocr.batch.trashOriginals", { count })}
        </Button>
      </View>
    );
  if (!hasText) return null;
  return (
    <View style={styles.actions}>
      <Button
        mode="outlined"
        icon="content-copy"
        style={styles.action}
        onPress={() => attempt(() => copyAll(batch))}
      >
        {t("ocr.copyAll")}
      </Button>
      <Button
        mode="contained"
        icon="tray-arrow-down"
        style={styles.action}
        onPress={(event) => openJointExports(batch, anchorOf(event))}
      >
        {t("ocr.batch.saveAll")}
      </Button>
    </View>
  );
};

/** Works through several files, shows how each one is doing, and saves them as one. */
export const BatchResult = ({ batch }: { batch: Batch }) => {
  const styles = useStyles();
  const { files, jobId, isStarting, problem } = useStore(batch.state);
  const job = useJob(jobId ?? null);
  const skipped = files.filter(reasonOf).length;
  const done = files.filter(
    (file) => file.status === "done" && !file.skipped,
  ).length;
  const hasFailures = files.some(({ status }) => status === "failed");
  const progress = t("ocr.batch.progress", { done, count: files.length });
  const summary = skipped
    ? t("ocr.batch.andSkipped", { progress, count: skipped })
    : progress;
  const isAtRest = !isStarting && !(job && isOpen(job));

  useEffect(() => {
    batch.state.setState({ isOnScreen: true });
    if (!batch.state.getState().jobId) start(batch);
    return () => {
      batch.state.setState({ isOnScreen: false });
      dismissFailedJobOn(batch.paths());
    };
  }, [batch]);

  if (problem && done === 0)
    return <ServerProblem error={problem} onRetry={() => start(batch)} />;
  return (
    <View style={styles.column}>
      <View style={styles.status}>
        {job && isOpen(job) ? (
          <JobCard job={{ ...job, title: summary, show: undefined }}>
            <ServerRemedy error={job.cause} />
          </JobCard>
        ) : (
          <Notice tone={hasFailures ? "warning" : "info"} message={summary}>
            {isAtRest && batch.pathsLeft().length > 0 && (
              <Button
                onPress={() =>
                  attempt(() => startBatch(batch).catch(showServerError))
                }
              >
                {t(hasFailures ? "common.retry" : "ocr.progress.resume")}
              </Button>
            )}
          </Notice>
        )}
      </View>
      <FlashList
        data={files}
        renderItem={({ item }) => <BatchRow file={item} batchId={batch.id} />}
      />
      {isAtRest && <BatchActions batch={batch} />}
    </View>
  );
};
