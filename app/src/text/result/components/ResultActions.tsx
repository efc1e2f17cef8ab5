import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/common/components/Button";
import { anchorOf } from "@/common/sheet/anchorOf";
import { attempt } from "@/common/toast/toast";
import { copyAndQuote } from "@/text/reading/clipboard";
import { plainText } from "@/text/reading/outputs";
import { hasText, type Reading } from "@/text/reading/reading";
import { openExports } from "@/text/result/components/resultMenus";
import { useResultStyles } from "@/text/result/styles/useResultStyles";

export const ResultActions = ({ reading }: { reading: Reading }) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  if (!useStore(reading.state, hasText)) return null;
  const copyAll = async () =>
    copyAndQuote(plainText(await reading.loadPages()));

  return (
    <View style={styles.actions}>
      <Button
        mode="outlined"
        icon="tray-arrow-down"
        style={styles.action}
        onPress={(event) => openExports(reading, anchorOf(event))}
      >
        {t("ocr.export")}
      </Button>
      <Button
        mode="contained"
        icon="content-copy"
        style={styles.action}
        onPress={() => attempt(copyAll)}
      >
        {t("ocr.copyAll")}
      </Button>
    </View>
  );
};
