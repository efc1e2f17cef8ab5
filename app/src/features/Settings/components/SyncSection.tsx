import { useTranslation } from "react-i18next";
import { Notice } from "@/common/components/Notice";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { SwitchRow } from "@/common/components/SwitchRow";
import { formatTime } from "@/common/format";
import { attempt } from "@/common/toast/toast";
import { displayPath } from "@/files/sources";
import { pickFolder } from "@/picking/pick";
import { changeSettings, settings } from "@/storage/settings";
import { syncNow, useSyncStatus } from "@/sync/autoSync";

export const SyncSection = () => {
  const { t } = useTranslation();
  const { syncEnabled, syncFolder, lastSyncAt } = settings.use((all) => all);
  const { isRunning, error } = useSyncStatus();

  const syncTo = async (known: string | null) => {
    const folder = known ?? (await pickFolder({ title: t("sync.folder") }));
    if (!folder) return;
    await changeSettings({ syncEnabled: true, syncFolder: folder });
    await syncNow();
  };

  const toggle = (isOn: boolean) =>
    isOn ? syncTo(syncFolder) : changeSettings({ syncEnabled: false });

  const lastRun = lastSyncAt
    ? t("sync.lastAt", { time: formatTime(lastSyncAt) })
    : t("sync.never");

  return (
    <>
      <Section title={t("sync.title")}>
        <SwitchRow
          icon="cloud-sync-outline"
          title={t("sync.toggle")}
          description={t("sync.contents")}
          value={syncEnabled}
          onChange={(isOn) => attempt(() => toggle(isOn))}
        />
        {syncEnabled && syncFolder ? (
          <>
            <Row
              icon="folder-outline"
              title={t("sync.folder")}
              description={displayPath(syncFolder)}
              onPress={() => attempt(() => syncTo(null))}
            />
            <Row
              icon="sync"
              title={t("sync.now")}
              description={isRunning ? t("sync.running") : lastRun}
              onPress={() => attempt(syncNow)}
            />
          </>
        ) : null}
      </Section>
      {syncEnabled && error ? (
        <Notice tone="error" message={t("sync.failed", { reason: error })} />
      ) : null}
    </>
  );
};
