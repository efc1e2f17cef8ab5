import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { FAB } from "react-native-paper";
import { MenuRow } from "@/common/components/MenuRow";
import { oncePerTap } from "@/common/doubleTap";
import { anchorOf } from "@/common/sheet/anchorOf";
import { closeSheetAnd, openSheet } from "@/common/sheet/sheetStore";
import { useAppTheme } from "@/context/useAppTheme";
import {
  background,
  findAction,
  runByKey,
} from "@/features/Browser/services/selections";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { defaultLabel } from "@/menu/menu";

const ADDING_KEYS = [
  "newFolder",
  "newFile",
  "importFiles",
  "importPhotos",
  "scan",
];

const AddMenu = () => (
  <ScrollView contentContainerStyle={useBrowserStyles().sheetContent}>
    {ADDING_KEYS.flatMap((key) => findAction(key) ?? []).map((action) => (
      <MenuRow
        key={action.key}
        icon={action.icon}
        label={defaultLabel(action)}
        onPress={closeSheetAnd(() => runByKey(action.key, background()))}
      />
    ))}
  </ScrollView>
);

/** The floating button, with each way to put something new in the open folder. */
export const AddButton = () => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const { colors } = useAppTheme();
  const label = t("common.add");
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={colors.onPrimary}
      style={styles.addButton}
      onPress={oncePerTap((event) =>
        openSheet({ label, content: <AddMenu />, anchor: anchorOf(event) }),
      )}
    />
  );
};
