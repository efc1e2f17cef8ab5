import { useTranslation } from "react-i18next";
import { Choices } from "@/common/components/Choices";
import { Section } from "@/common/components/Section";
import { useSetting } from "@/common/useSetting";

const THEMES = ["system", "light", "dark"] as const;
const LANGUAGES = ["system", "en", "es"] as const;

export const AppearanceSection = () => {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.appearance")} isPadded>
      <Choices
        label={t("settings.theme.title")}
        options={THEMES.map((value) => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        {...useSetting("theme")}
      />
      <Choices
        label={t("settings.language.title")}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        {...useSetting("language")}
      />
    </Section>
  );
};
