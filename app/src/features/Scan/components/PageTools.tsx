import type { Quad } from "@right-click/common/page/words";
import { WHOLE_PHOTO } from "@right-click/common/scan/corners";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import { attempt } from "@/common/toast/toast";
import type { ScanPages, ShownPage } from "@/features/Scan/hooks/useScanPages";
import {
  movePage,
  removePage,
  replacePage,
} from "@/features/Scan/services/draft";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";
import { takePhoto } from "@/files/camera";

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

interface PageToolsProps {
  scan: ScanPages;
  shown: ShownPage;
  isCropping: boolean;
  setCropping: (isCropping: boolean) => void;
}

export const PageTools = ({
  scan,
  shown: { page, index },
  isCropping,
  setCropping,
}: PageToolsProps) => {
  const { t } = useTranslation();
  const styles = useScanStyles();
  const cropTo = (corners?: Quad) =>
    attempt(() => replacePage(page, { id: page.id, corners }));
  const moveTo = (place: number) => {
    scan.choose(page.id);
    attempt(() => movePage(place, page));
  };

  if (isCropping)
    return (
      <View style={styles.tools}>
        <Tool
          icon="auto-fix"
          label={t("scan.autoCrop")}
          onPress={() => cropTo()}
        />
        <Tool
          icon="crop-free"
          label={t("scan.uncrop")}
          onPress={() => cropTo(WHOLE_PHOTO)}
        />
        <Tool
          icon="check"
          label={t("scan.done")}
          onPress={() => setCropping(false)}
        />
      </View>
    );
  return (
    <View style={styles.tools}>
      <Tool
        icon="camera-retake-outline"
        label={t("scan.retake")}
        onPress={() => scan.capture({ pick: takePhoto, replaced: page })}
      />
      <Tool
        icon="crop"
        label={t("scan.crop")}
        onPress={() => setCropping(true)}
      />
      <Tool
        icon="arrow-left"
        label={t("scan.earlier")}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <Tool
        icon="arrow-right"
        label={t("scan.later")}
        disabled={index === scan.pages.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <Tool
        icon="trash-can-outline"
        label={t("scan.remove")}
        onPress={() => attempt(() => removePage(index, page))}
      />
    </View>
  );
};
