import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "@/common/components/Button";
import { Icon } from "@/common/components/Icon";
import { CARD_RADIUS } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";
import { makeStyles } from "@/hooks/makeStyles";
import { ProgressFill } from "@/jobs/components/ProgressFill";
import {
  cancelJob,
  dismissJob,
  isActive,
  type Job,
  retryJob,
} from "@/jobs/jobs";

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
    padding: 12,
    paddingStart: 16,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.elevation.level2,
  },
  failedCard: { backgroundColor: colors.errorContainer },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  status: { color: colors.onSurfaceVariant, fontVariant: ["tabular-nums"] },
  track: {
    height: 4,
    borderRadius: 2,
    overflow: "hidden",
    backgroundColor: colors.surfaceVariant,
  },
}));

const ActiveJob = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(job.progress * 100);
  // Work that goes on at 100%, such as waiting for the server, has no known length.
  const isMeasured = percent > 0 && percent < 100;
  const isQueued = job.status === "queued";
  return (
    <View style={styles.card}>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="labelLarge" numberOfLines={2} style={styles.title}>
            {job.title}
          </Text>
          <Text variant="bodyMedium" style={styles.status}>
            {isQueued && t("jobs.queued")}
            {isMeasured && t("jobs.percent", { percent })}
          </Text>
        </View>
        <View
          role="progressbar"
          aria-label={job.title}
          aria-valuenow={percent}
          style={styles.track}
        >
          <ProgressFill percent={isQueued || isMeasured ? percent : null} />
        </View>
      </View>
      {job.show && <Button onPress={job.show}>{t("jobs.show")}</Button>}
      <Button onPress={() => cancelJob(job.id)}>{t("common.cancel")}</Button>
    </View>
  );
};

/** A job that failed, or that is done and has something to tell. */
const EndedJob = ({ job, children }: PropsWithChildren<{ job: Job }>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { report } = job;
  const color = report ? colors.onSurface : colors.onErrorContainer;
  return (
    <View role="alert" style={[styles.card, !report && styles.failedCard]}>
      <View style={styles.body}>
        <View style={styles.line}>
          <Icon
            name={report ? "information-outline" : "alert-circle-outline"}
            size={20}
            color={color}
          />
          <Text variant="labelLarge" style={[styles.title, { color }]}>
            {job.title}
          </Text>
        </View>
        <Text variant="bodyMedium" style={{ color }}>
          {report ?? job.error}
        </Text>
      </View>
      {children}
      <View style={styles.line}>
        {job.show && (
          <Button textColor={color} onPress={job.show}>
            {t("jobs.show")}
          </Button>
        )}
        <Button textColor={color} onPress={() => dismissJob(job.id)}>
          {t("jobs.dismiss")}
        </Button>
        {!report && (
          <Button mode="contained" onPress={() => retryJob(job.id)}>
            {t("common.retry")}
          </Button>
        )}
      </View>
    </View>
  );
};

/** Progress with Cancel, a report, or the error with Retry and any remedies given as children. */
export const JobView = ({ job, children }: PropsWithChildren<{ job: Job }>) =>
  isActive(job) ? (
    <ActiveJob job={job} />
  ) : (
    <EndedJob job={job}>{children}</EndedJob>
  );
