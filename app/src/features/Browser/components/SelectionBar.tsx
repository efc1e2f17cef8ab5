import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet } from "@/common/sheet/sheetStore";
import { MAX_TITLE_SCALE } from "@/context/breakpoints";
import {
  browserMenu,
  findAction,
  runByKey,
  selectionAt,
} from "@/features/Browser/services/selections";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import type { FileEntry } from "@/files/types";
import { defaultLabel } from "@/menu/menu";
import { useBrowser } from "@/navigation/browserStore";

const QUICK_KEYS = ["cut", "copy", "moveTo", "delete"];

export const SelectionBar = ({ shown }: { shown: FileEntry[] }) => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const isEmpty = useBrowser(
    ({ selected }) => !shown.some(({ path }) => selected?.has(path)),
  );

  const button = (
    icon: IconName,
    label: string,
    onPress: TouchableProps["onPress"],
  ) => (
    <Touchable
      key={label}
      disabled={isEmpty}
      style={styles.selectionButton}
      onPress={onPress}
    >
      <Icon name={icon} />
      <Text
        variant="labelMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.selectionBar}>
      {QUICK_KEYS.flatMap((key) => findAction(key) ?? []).map((action) =>
        button(action.icon, defaultLabel(action), () =>
          runByKey(action.key, selectionAt(shown)),
        ),
      )}
      {button("dots-horizontal", t("menu.title"), (event) =>
        openSheet(browserMenu(selectionAt(shown), anchorOf(event))),
      )}
    </View>
  );
};
