import { useTranslation } from "react-i18next";
import { Screen } from "@/common/components/Screen";
import { sections } from "@/features/Settings/components/sections";

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      {Object.entries(sections).map(([name, SettingsSection]) => (
        <SettingsSection key={name} />
      ))}
    </Screen>
  );
};
