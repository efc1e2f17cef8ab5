import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import logo from "@/assets/icons/logo.png";
import { Places } from "@/features/Browser/components/Places";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";

export const Sidebar = () => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  return (
    <SafeAreaView
      role="complementary"
      edges={["top", "bottom", "left"]}
      style={styles.sidebar}
    >
      <View style={styles.brand}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Text variant="titleMedium">{t("browser.appName")}</Text>
      </View>
      <Places />
    </SafeAreaView>
  );
};
