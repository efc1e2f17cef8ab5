import sumBy from "lodash/sumBy";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { IconButton } from "@/common/components/IconButton";
import { SearchField } from "@/common/components/SearchField";
import { attempt } from "@/common/toast/toast";
import { countHits } from "@/text/result/services/find";
import type { ResultView } from "@/text/result/services/resultView";
import { useResultStyles } from "@/text/result/styles/useResultStyles";

export const FindBar = ({
  view,
  query,
}: {
  view: ResultView;
  query: string;
}) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const summaries = useStore(view.reading.state, (state) => state.summaries);
  const hitIndex = useStore(view.state, (state) => state.hitIndex);
  const total = useMemo(
    () => sumBy(summaries, (summary) => countHits(summary?.text ?? "", query)),
    [summaries, query],
  );
  const step = (by: number) => () => attempt(() => view.stepHits(by));

  return (
    <View style={styles.toolbar}>
      <SearchField
        autoFocus={!query}
        label={t("ocr.find.title")}
        value={query}
        blurOnSubmit={false}
        style={styles.findField}
        onChangeText={(typed) => attempt(() => view.find(typed))}
        onSubmitEditing={step(1)}
      />
      <Text role="status" variant="bodySmall" style={styles.quiet}>
        {query.trim() &&
          (total
            ? t("ocr.placeOf", { number: Math.min(hitIndex + 1, total), total })
            : t("ocr.find.none"))}
      </Text>
      <IconButton
        icon="chevron-up"
        label={t("ocr.find.previous")}
        disabled={!total}
        onPress={step(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t("ocr.find.next")}
        disabled={!total}
        onPress={step(1)}
      />
    </View>
  );
};
