import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/common/components/EmptyState";
import { useIsInFront } from "@/common/useIsInFront";
import { useIncomingFiles } from "@/features/Browser/hooks/useIncomingFiles";
import { folderTitle } from "@/features/Browser/services/selections";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";

/** Takes in files from other apps, and shows where a drag would put them. */
export const DropZone = ({
  folder,
  isGranted,
}: {
  folder: string;
  isGranted: boolean;
}) => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const isDragging = useIncomingFiles(useIsInFront() && isGranted);
  if (!isDragging) return null;
  return (
    <View pointerEvents="none" style={styles.dropZone}>
      <EmptyState
        icon="tray-arrow-down"
        title={t("browser.drop", { name: folderTitle(folder) })}
      />
    </View>
  );
};
