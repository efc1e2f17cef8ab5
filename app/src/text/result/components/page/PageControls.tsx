import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { IconButton } from "@/common/components/IconButton";
import { ZoomButtons } from "@/common/components/ZoomButtons";
import { useToastClearance } from "@/common/toast/useToastClearance";
import { useLayout } from "@/context/breakpoints";
import { Pager } from "@/text/result/components/page/Pager";
import type { ResultView } from "@/text/result/services/resultView";
import { usePageStyles } from "@/text/result/styles/usePageStyles";

interface PageControlsProps {
  view: ResultView;
  zoom: number;
  canCopy: boolean;
  tapCopies: boolean;
  /** Whether a drag copies even though the page is zoomed. */
  isToolOn: boolean;
  onToggleTool: () => void;
  onZoom: (zoom: number) => void;
}

export const PageControls = ({
  view,
  zoom,
  canCopy,
  tapCopies,
  isToolOn,
  onToggleTool,
  onZoom,
}: PageControlsProps) => {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const isDesktop = useLayout().breakpoint === "desktop";
  const hasPager = useStore(
    view.reading.state,
    ({ summaries }) => summaries.length > 1,
  );
  const liftToasts = useToastClearance(useIsFocused());
  const isZoomed = zoom > 1;
  const showsHint =
    canCopy && (isDesktop || !hasPager) && (isToolOn || !isZoomed);

  return (
    <View style={styles.controls} onLayout={liftToasts}>
      {hasPager && <Pager view={view} />}
      <Text variant="bodySmall" numberOfLines={2} style={styles.hint}>
        {showsHint && t(tapCopies ? "ocr.page.tapHint" : "ocr.page.dragHint")}
      </Text>
      {canCopy && isZoomed && (
        <IconButton
          role="switch"
          aria-checked={isToolOn}
          icon="selection-drag"
          label={t("ocr.page.dragCopies")}
          style={isToolOn && styles.toolOn}
          onPress={onToggleTool}
        />
      )}
      <ZoomButtons zoom={zoom} onZoom={onZoom} />
    </View>
  );
};
