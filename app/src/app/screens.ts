import { BrowserScreen } from "@/features/Browser/screens/BrowserScreen";
import { SettingsScreen } from "@/features/Settings/screens/SettingsScreen";

/** Every screen, by the name that `navigate` takes. */
export const screens = {
  Browser: BrowserScreen,
  Settings: SettingsScreen,
};
