import { FlashList } from "@shopify/flash-list";
import range from "lodash/range";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Notice } from "@/common/components/Notice";
import { PageText } from "@/text/result/components/text/PageText";
import { useTextScroll } from "@/text/result/hooks/useTextScroll";
import type { ResultView } from "@/text/result/services/resultView";
import { useTextStyles } from "@/text/result/styles/useTextStyles";

/** Every page's text in one list. Only the pages near the screen are loaded. */
export const TextPane = ({ view }: { view: ResultView }) => {
  const { t } = useTranslation();
  const styles = useTextStyles();
  const pageCount = useStore(
    view.reading.state,
    ({ summaries }) => summaries.length || 1,
  );
  const isBuiltIn = useStore(
    view.reading.state,
    ({ engine }) => engine === "tesseract",
  );
  const numbers = useMemo(() => range(1, pageCount + 1), [pageCount]);
  const { touches, list, frame, reveal, listEvents } = useTextScroll(view);

  return (
    <View
      {...touches}
      ref={frame}
      collapsable={false}
      role="region"
      aria-label={t("ocr.text")}
      style={styles.pane}
    >
      <FlashList
        ref={list}
        data={numbers}
        keyExtractor={String}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <PageText view={view} number={item} reveal={reveal} />
        )}
        ListHeaderComponent={
          isBuiltIn ? (
            <View style={styles.notice}>
              <Notice message={t("ocr.builtInEngine")} />
            </View>
          ) : null
        }
        ListFooterComponent={<View style={styles.end} />}
        {...listEvents}
      />
    </View>
  );
};
