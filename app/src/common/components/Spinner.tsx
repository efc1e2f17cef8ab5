import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useAppTheme } from "@/context/useAppTheme";

const styles = StyleSheet.create({ centred: { flexGrow: 1, padding: 24 } });

export const Spinner = () => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={colors.primary}
      style={styles.centred}
    />
  );
};
