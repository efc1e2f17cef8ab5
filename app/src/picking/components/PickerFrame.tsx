import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "@/common/components/Button";
import { IconButton } from "@/common/components/IconButton";
import { Title } from "@/common/components/Title";
import { DialogFooter } from "@/common/dialogs/DialogFooter";
import { Overlay } from "@/common/dialogs/Overlay";
import { isRoot, parentOf } from "@/files/paths";
import { displayPath } from "@/files/sources";
import { SourceList } from "@/picking/components/SourceList";
import { usePickerStyles } from "@/picking/components/usePickerStyles";

type PickerFrameProps = PropsWithChildren<{
  title: string;
  /** Null shows the sources in place of the children. */
  folder: string | null;
  /** Beside the folder's name. */
  tool?: ReactNode;
  /** Beside Cancel. */
  confirm?: ReactNode;
  onOpen: (folder: string | null) => void;
  onCancel: () => void;
}>;

export const PickerFrame = ({
  title,
  folder,
  tool,
  confirm,
  onOpen,
  onCancel,
  children,
}: PickerFrameProps) => {
  const { t } = useTranslation();
  const styles = usePickerStyles();
  return (
    <Overlay label={title} onDismiss={onCancel}>
      <View style={styles.card}>
        <Title numberOfLines={2} style={styles.title}>
          {title}
        </Title>
        <View style={styles.place}>
          <IconButton
            icon="arrow-up"
            label={t("picker.up")}
            disabled={!folder}
            onPress={() =>
              onOpen(folder && !isRoot(folder) ? parentOf(folder) : null)
            }
          />
          <Text
            role="status"
            variant="titleSmall"
            numberOfLines={2}
            style={styles.placeName}
          >
            {folder ? displayPath(folder) : t("picker.sources")}
          </Text>
          {tool}
        </View>
        <View style={styles.list}>
          {folder ? children : <SourceList onOpen={onOpen} />}
        </View>
        <DialogFooter>
          <Button onPress={onCancel}>{t("common.cancel")}</Button>
          {confirm}
        </DialogFooter>
      </View>
    </Overlay>
  );
};
