import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { useHasDialog } from "@/common/dialogs/showDialog";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { useWebApp } from "@/install/webApp";
import { isOpen, useJobs } from "@/jobs/jobs";

/** Offers a new version only where loading it loses nothing: here, with no job open. */
export const UpdateNotice = () => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const hasJobs = useJobs(({ jobs }) => jobs.some(isOpen));
  const hasDialog = useHasDialog();
  const update = useWebApp((app) => (hasJobs ? undefined : app.update));

  // Until the first touch there is nothing to ask about.
  useEffect(() => {
    if (!update || hasDialog) return;
    if (navigator.userActivation?.hasBeenActive === false) update();
  }, [update, hasDialog]);

  if (!update) return null;
  return (
    <View style={styles.notices}>
      <Notice message={t("install.updateReady")}>
        <Button onPress={update}>{t("install.update")}</Button>
      </Notice>
    </View>
  );
};
