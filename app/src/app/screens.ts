import { BrowserScreen } from "@/features/Browser/screens/BrowserScreen";
import { ConvertToolkitScreen } from "@/features/ConvertToolkit/screens/ConvertToolkitScreen";
import { ServerScreen } from "@/features/Server/screens/ServerScreen";
import { SettingsScreen } from "@/features/Settings/screens/SettingsScreen";

/** Every screen, by the name that `navigate` takes. */
export const screens = {
  Browser: BrowserScreen,
  ConvertToolkit: ConvertToolkitScreen,
  Server: ServerScreen,
  Settings: SettingsScreen,
};
