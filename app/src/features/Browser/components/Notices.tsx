import { t } from "i18next";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { confirm } from "@/common/dialogs/confirm";
import { attempt } from "@/common/toast/toast";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { useInterruption } from "@/files/moves/transaction";
import { settings } from "@/storage/settings";
import { setAsideUnreadable, useUnreadableKeys } from "@/storage/storedValue";
import { useSyncStatus } from "@/sync/autoSync";

const askToSetAside = async () => {
  const isSure = await confirm({
    title: t("browser.setAside.question"),
    message: t("browser.setAside.message"),
    confirmLabel: t("browser.setAside.button"),
  });
  if (isSure) await setAsideUnreadable();
};

/** What went wrong, or was put right, out of the user's sight. */
export const Notices = () => {
  const styles = useBrowserStyles();
  const hasUnreadableData = useUnreadableKeys().length > 0;
  const interruption = useInterruption();
  const isSyncOn = settings.use(({ syncEnabled }) => syncEnabled);
  const syncError = useSyncStatus(({ error }) => isSyncOn && error);
  const [seenSyncError, setSeenSyncError] = useState<string>();
  const isSyncErrorNew = syncError && syncError !== seenSyncError;
  if (!hasUnreadableData && !interruption && !isSyncErrorNew) return null;
  return (
    <View style={styles.notices}>
      {hasUnreadableData && (
        <Notice tone="warning" message={t("common.unreadableData")}>
          <Button onPress={() => attempt(askToSetAside)}>
            {t("browser.setAside.button")}
          </Button>
        </Notice>
      )}
      {interruption && (
        <Notice message={t(`files.interrupted.${interruption}`)}>
          <Button onPress={() => useInterruption.setState(null, true)}>
            {t("jobs.dismiss")}
          </Button>
        </Notice>
      )}
      {isSyncErrorNew ? (
        <Notice
          tone="warning"
          message={t("sync.failed", { reason: syncError })}
        >
          <Button onPress={() => setSeenSyncError(syncError)}>
            {t("jobs.dismiss")}
          </Button>
        </Notice>
      ) : null}
    </View>
  );
};
