import { useTranslation } from "react-i18next";
import { Image, ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { Touchable } from "@/common/components/Touchable";
import type { ScanPages } from "@/features/Scan/hooks/useScanPages";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";

export const PageStrip = ({ scan }: { scan: ScanPages }) => {
  const { t } = useTranslation();
  const styles = useScanStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("ocr.again.pages")}
      style={styles.strip}
      contentContainerStyle={styles.thumbnails}
    >
      {scan.pages.map(({ page, index, photo, result }) => (
        <Touchable
          key={page.id}
          role="radio"
          aria-checked={index === scan.current?.index}
          aria-label={t("workbench.page", { number: index + 1 })}
          style={[
            styles.thumbnail,
            index === scan.current?.index && styles.chosen,
          ]}
          onPress={() => scan.choose(page.id)}
        >
          <Image
            aria-hidden
            source={{ uri: (result.data?.previews[0] ?? photo?.preview)?.uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
          <Text variant="labelSmall" style={styles.number}>
            {index + 1}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
};
