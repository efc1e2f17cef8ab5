import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { LinkedAppRow } from "@/features/AppCleanup/components/LinkedAppRow";
import { canUninstallApps } from "@/features/AppCleanup/services/uninstall";
import { navigate } from "@/navigation/navigate";
import { linkedApps } from "@/storage/linkedApps";

export const AppCleanupScreen = () => {
  const { t } = useTranslation();
  const apps = linkedApps.useAll();
  return (
    <Screen
      title={t("appCleanup.title")}
      footer={
        <Button
          mode="contained"
          icon="plus"
          onPress={() => navigate("LinkedApp", {})}
        >
          {t("appCleanup.link")}
        </Button>
      }
    >
      {apps.length === 0 ? (
        <EmptyState
          icon="broom"
          title={t("appCleanup.empty")}
          message={t("appCleanup.emptyHint")}
        />
      ) : (
        <Section>
          {apps.map((app) => (
            <LinkedAppRow key={app.id} app={app} />
          ))}
        </Section>
      )}
      {!canUninstallApps && <Notice message={t("appCleanup.filesOnly")} />}
    </Screen>
  );
};
