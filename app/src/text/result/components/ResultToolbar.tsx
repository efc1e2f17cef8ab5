import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { Tabs } from "@/common/components/Tabs";
import { Touchable } from "@/common/components/Touchable";
import { anchorOf } from "@/common/sheet/anchorOf";
import { attempt } from "@/common/toast/toast";
import { useLayout } from "@/context/breakpoints";
import { countDoubts, hasText } from "@/text/reading/reading";
import { FindBar } from "@/text/result/components/FindBar";
import { openOptions } from "@/text/result/components/resultMenus";
import type { ResultView, Side } from "@/text/result/services/resultView";
import { useResultStyles } from "@/text/result/styles/useResultStyles";

const DoubtsButton = ({ view }: { view: ResultView }) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const { isWide } = useLayout();
  const count = useStore(view.reading.state, countDoubts);
  if (count === 0) return null;
  const label = t("ocr.doubts", { count });
  return (
    <Touchable
      aria-label={label}
      style={styles.doubts}
      onPress={() => attempt(view.focusNextDoubt)}
    >
      <Icon name="spellcheck" size={18} color={styles.doubtLabel.color} />
      <Text variant="labelLarge" style={styles.doubtLabel}>
        {isWide ? label : count}
      </Text>
    </Touchable>
  );
};

export const ResultToolbar = ({
  view,
  side,
}: {
  view: ResultView;
  side: Side;
}) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const { isWide } = useLayout();
  const query = useStore(view.state, (state) => state.query);
  const canFind = useStore(view.reading.state, hasText);
  const isOpened = useStore(
    view.reading.state,
    ({ summaries }) => summaries.length > 0,
  );
  const isFinding = query !== null;

  return (
    <>
      <View style={styles.toolbar}>
        {isWide ? (
          <Text variant="titleMedium" style={styles.toolbarTitle}>
            {t("ocr.text")}
          </Text>
        ) : (
          <Tabs
            isCompact
            label={t("ocr.side")}
            options={[
              { value: "page", label: t("ocr.page.title") },
              { value: "text", label: t("ocr.text") },
            ]}
            value={side}
            onChange={(chosen) => view.state.setState({ side: chosen })}
          />
        )}
        <View style={styles.tools}>
          <DoubtsButton view={view} />
          <IconButton
            icon={isFinding ? "close" : "magnify"}
            label={t(isFinding ? "ocr.find.close" : "ocr.find.title")}
            disabled={!canFind}
            onPress={() =>
              view.state.setState({ query: isFinding ? null : "", focus: null })
            }
          />
          <IconButton
            icon="dots-vertical"
            label={t("ocr.options")}
            disabled={!isOpened}
            onPress={(event) => openOptions(view, anchorOf(event))}
          />
        </View>
      </View>
      {isFinding && <FindBar view={view} query={query} />}
    </>
  );
};
