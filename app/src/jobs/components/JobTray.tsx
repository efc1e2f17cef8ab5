import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { create } from "zustand";
import { useToastClearance } from "@/common/toast/useToastClearance";
import { MAX_FORM_WIDTH } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";
import { JobView } from "@/jobs/components/JobView";
import { isOpen, useJobs } from "@/jobs/jobs";

/** Work that ends sooner than this would only make the tray flicker. */
const GRACE_MS = 400;

/** The jobs that a `JobCard` is showing, by id. */
export const useJobsOnScreen = create<Record<string, boolean>>(() => ({}));

const useStyles = makeStyles(({ colors, layout }) => ({
  tray: {
    maxHeight: "35%",
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  jobs: {
    width: "100%",
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: "center",
    gap: 8,
    padding: layout.padding,
  },
}));

/** Every open job that no screen is showing. */
export const JobTray = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const onScreen = useJobsOnScreen();
  const jobs = useJobs().jobs.filter((job) => isOpen(job) && !onScreen[job.id]);
  const hasJobs = jobs.length > 0;
  const [isDue, setDue] = useState(false);
  const liftToasts = useToastClearance(hasJobs);

  useEffect(() => {
    if (!hasJobs) return setDue(false);
    const timer = setTimeout(() => setDue(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, [hasJobs]);

  if (!hasJobs || !isDue) return null;
  return (
    <SafeAreaView
      role="region"
      aria-label={t("jobs.tray")}
      edges={["bottom", "left", "right"]}
      style={styles.tray}
      onLayout={liftToasts}
    >
      <ScrollView contentContainerStyle={styles.jobs}>
        {jobs.map((job) => (
          <JobView key={job.id} job={job} />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
};
