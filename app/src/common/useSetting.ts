import { attempt } from "@/common/toast/toast";
import { changeSettings, type Settings, settings } from "@/storage/settings";

/** The props that bind a SwitchRow or Choices to a setting. */
export const useSetting = <Name extends keyof Settings>(name: Name) => ({
  value: settings.use((all) => all[name]),
  onChange: (value: Settings[Name]) =>
    attempt(() => changeSettings({ [name]: value })),
});
