import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/common/components/EmptyState";
import { makeStyles } from "@/hooks/makeStyles";

/** Browsers keep their file storage from a page that came over plain HTTP from another device. */
export const needsHttps = globalThis.isSecureContext === false;

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

export const NeedsHttps = () => {
  const { t } = useTranslation();
  return (
    <View role="main" style={useStyles().screen}>
      <EmptyState
        icon="lock-alert-outline"
        title={t("common.https.title")}
        message={t("common.https.message")}
      />
    </View>
  );
};
