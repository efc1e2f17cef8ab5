import { DeviceMotion } from "expo-sensors";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { navigate } from "@/app/navigation";
import { Button } from "@/common/components/Button";
import { Choices } from "@/common/components/Choices";
import { Section } from "@/common/components/Section";
import { attempt } from "@/common/toast/toast";
import { changeSettings, type Settings, settings } from "@/storage/settings";

const chooseTrigger = async (fallbackTrigger: Settings["fallbackTrigger"]) => {
  // Only web browsers guard the accelerometer, and they ask only during a press.
  if (fallbackTrigger === "shake" && Platform.OS === "web")
    await DeviceMotion.requestPermissionsAsync();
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
