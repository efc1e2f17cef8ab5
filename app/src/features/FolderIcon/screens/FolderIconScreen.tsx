import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/common/components/Icon";
import { Screen } from "@/common/components/Screen";
import { Touchable } from "@/common/components/Touchable";
import { describeSelection } from "@/common/format";
import { attempt } from "@/common/toast/toast";
import { CARD_RADIUS } from "@/context/breakpoints";
import { setFolderIcon } from "@/files/marks";
import { makeStyles } from "@/hooks/makeStyles";
import { backToBrowser } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import {
  type FolderIconId,
  folderIconOf,
  folderIcons,
} from "@/viewing/folderIcons";

const ICON_IDS = Object.keys(folderIcons) as FolderIconId[];

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    alignItems: "center",
    minWidth: 110,
    padding: 12,
    borderRadius: CARD_RADIUS,
  },
  chosen: { backgroundColor: colors.primaryContainer },
  icon: { color: colors.tertiary },
}));

export const FolderIconScreen = ({ route }: ScreenProps<"FolderIcon">) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entries } = route.params;

  const apply = async (iconId: string | null) => {
    for (const { path } of entries) await setFolderIcon(path, iconId);
    backToBrowser();
  };

  return (
    <Screen title={t("folderIcon.title")} subtitle={describeSelection(entries)}>
      <View
        role="radiogroup"
        aria-label={t("folderIcon.choose")}
        style={styles.grid}
      >
        {[null, ...ICON_IDS].map((iconId) => (
          <Touchable
            key={iconId}
            role="radio"
            aria-checked={iconId === entries[0].iconId}
            style={[styles.tile, iconId === entries[0].iconId && styles.chosen]}
            onPress={() => attempt(() => apply(iconId))}
          >
            <Icon
              name={folderIconOf(iconId)}
              size={56}
              color={styles.icon.color}
            />
            <Text variant="bodyMedium">
              {t(`folderIcon.icons.${iconId ?? "none"}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
};
