import { t } from "i18next";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { Choices } from "@/common/components/Choices";
import { Section } from "@/common/components/Section";
import { attempt } from "@/common/toast/toast";
import { mayWatchMotion } from "@/hooks/motion";
import { navigate } from "@/navigation/navigate";
import { changeSettings, type Settings, settings } from "@/storage/settings";

const chooseTrigger = async (fallbackTrigger: Settings["fallbackTrigger"]) => {
  if (fallbackTrigger === "shake" && !(await mayWatchMotion()))
    throw new Error(t("settings.trigger.noMotion"));
  await changeSettings({ fallbackTrigger });
};

export const MenuSection = () => {
  const { t } = useTranslation();
  const trigger = settings.use(({ fallbackTrigger }) => fallbackTrigger);
  return (
    <Section title={t("settings.menu")} isPadded>
      <Choices
        label={t("settings.trigger.title")}
        hint={t(`settings.trigger.${trigger}Hint`)}
        options={[
          {
            value: "twoFingerTap",
            label: t("settings.trigger.twoFingerTap"),
            icon: "gesture-two-double-tap",
          },
          {
            value: "shake",
            label: t("settings.trigger.shake"),
            icon: "vibrate",
          },
        ]}
        value={trigger}
        onChange={(chosen) => attempt(() => chooseTrigger(chosen))}
      />
      <Button
        mode="contained-tonal"
        icon="playlist-edit"
        onPress={() => navigate("MenuEditor")}
      >
        {t("menuEditor.title")}
      </Button>
    </Section>
  );
};
