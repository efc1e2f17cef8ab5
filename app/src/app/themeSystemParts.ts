import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { AppTheme } from "@/assets/themes";
import type { Settings } from "@/storage/settings";

/** Makes what the system draws, such as the keyboard and scroll bars, match the theme. */
export const themeSystemParts = (
  choice: Settings["theme"],
  { colors }: AppTheme,
): void => {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  void setBackgroundColorAsync(colors.background);
};
