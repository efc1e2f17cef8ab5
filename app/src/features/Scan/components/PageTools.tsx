import { WHOLE_PHOTO } from "@right-click/workbench/scan/corners";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import type { ScanPages } from "@/features/Scan/hooks/useScanPages";
import type { ScanPage } from "@/features/Scan/services/photos";
import { takePhoto } from "@/files/camera";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";

const Tool = ({
  icon,
  label,
  ...press
}: Omit<TouchableProps, "children"> & { icon: IconName; label: string }) => {
  const styles = useScanStyles();
  return (
    <Touchable style={styles.tool} {...press}>
      <Icon name={icon} />
      <Text variant="labelSmall" style={styles.toolLabel}>
        {label}
      </Text>
    </Touchable>
  );
};

export const PageTools = ({
  scan,
  page,
}: {
  scan: ScanPages;
  page: ScanPage;
}) => {
  const { t } = useTranslation();
  const styles = useScanStyles();
  return (
    <View style={styles.tools}>
      <Tool
        icon="camera-retake-outline"
        label={t("scan.retake")}
        onPress={() => scan.capture({ pick: takePhoto, replaced: page })}
      />
      <Tool
        icon="crop-free"
        label={t("scan.uncrop")}
        onPress={() => scan.setCorners(page, WHOLE_PHOTO)}
      />
      <Tool
        icon="arrow-left"
        label={t("scan.earlier")}
        disabled={scan.index === 0}
        onPress={() => scan.move(page, -1)}
      />
      <Tool
        icon="arrow-right"
        label={t("scan.later")}
        disabled={page === scan.pages.at(-1)}
        onPress={() => scan.move(page, 1)}
      />
      <Tool
        icon="trash-can-outline"
        label={t("scan.remove")}
        onPress={() => scan.remove(page)}
      />
    </View>
  );
};
