import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { type Run, Stepper } from "@/common/components/Stepper";
import { attempt } from "@/common/toast/toast";
import { useStore } from "zustand";
import { anchorOf } from "@/common/sheet/anchorOf";
import { copyAndQuote } from "@/text/reading/clipboard";
import { plainText } from "@/text/reading/outputs";
import { hasText, type Reading } from "@/text/reading/reading";
import { openExports } from "@/text/result/components/resultMenus";
import { useResultStyles } from "@/text/result/styles/useResultStyles";

export const ResultActions = ({
  reading,
  run,
}: {
  reading: Reading;
  run?: Run;
}) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const canAct = useStore(reading.state, hasText);
  const isOneOfMany = run !== undefined && run.count > 1;
  const copyAll = async () =>
    copyAndQuote(plainText(await reading.loadPages()));

  const buttons = canAct && (
    <View style={isOneOfMany ? styles.actionsInRun : styles.actions}>
      <Button
        mode="outlined"
        compact={isOneOfMany}
        icon={isOneOfMany ? undefined : "tray-arrow-down"}
        style={styles.action}
        onPress={(event) => openExports(reading, anchorOf(event))}
      >
        {t("ocr.export")}
      </Button>
      <Button
        mode="contained"
        compact={isOneOfMany}
        icon={isOneOfMany ? undefined : "content-copy"}
        style={styles.action}
        onPress={() => attempt(copyAll)}
      >
        {t("ocr.copyAll")}
      </Button>
    </View>
  );
  return isOneOfMany ? <Stepper {...run}>{buttons}</Stepper> : buttons;
};
