import { t } from "i18next";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { confirm } from "@/common/dialogs/confirm";
import { attempt } from "@/common/toast/toast";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { setAsideUnreadable, useUnreadableKeys } from "@/storage/storedValue";

const askToSetAside = async () => {
  const isSure = await confirm({
    title: t("browser.setAside.question"),
    message: t("browser.setAside.message"),
    confirmLabel: t("browser.setAside.button"),
  });
  if (isSure) await setAsideUnreadable();
};

export const UnreadableDataNotice = () => {
  const styles = useBrowserStyles();
  if (useUnreadableKeys().length === 0) return null;
  return (
    <View style={styles.notices}>
      <Notice tone="warning" message={t("common.unreadableData")}>
        <Button onPress={() => attempt(askToSetAside)}>
          {t("browser.setAside.button")}
        </Button>
      </Notice>
    </View>
  );
};
