import { type PropsWithChildren, useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { themeSystemParts } from "@/app/themeSystemParts";
import { darkTheme, lightTheme } from "@/assets/themes";
import { Icon, type IconName } from "@/common/components/Icon";
import { settings } from "@/storage/settings";

/** Paper's own icons would be read aloud as part of their button's name. */
const paperSettings = {
  icon: (icon: { name: string; size: number; color?: string }) => (
    <Icon name={icon.name as IconName} size={icon.size} color={icon.color} />
  ),
};

export const ColourScheme = ({ children }: PropsWithChildren) => {
  const systemScheme = useColorScheme();
  const choice = settings.use(({ theme }) => theme);
  const isDark = (choice === "system" ? systemScheme : choice) === "dark";

  const theme = isDark ? darkTheme : lightTheme;
  useEffect(() => themeSystemParts(choice, theme), [choice, theme]);

  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
};
