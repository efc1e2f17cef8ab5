import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { IconButton } from "@/common/components/IconButton";
import { Title } from "@/common/components/Title";
import { describeEntry } from "@/common/format";
import { closeSheet, closeSheetAnd } from "@/common/sheet/sheetStore";
import type { Selection } from "@/files/selection";
import { useMenuStyles } from "@/menu/components/useMenuStyles";
import { EntryIcon } from "@/viewing/EntryIcon";

interface MenuHeaderProps {
  selection: Selection;
  onSelect?: () => void;
}

const NAMES_SHOWN = 5;

export const MenuHeader = ({
  selection: { entries, isBackground },
  onSelect,
}: MenuHeaderProps) => {
  const { t } = useTranslation();
  const styles = useMenuStyles();
  const [first] = entries;
  const isMany = entries.length > 1;
  const summary = isMany
    ? entries
        .slice(0, NAMES_SHOWN)
        .map(({ name }) => name)
        .join(", ")
    : describeEntry(first);

  return (
    <View style={styles.header}>
      <EntryIcon entry={first} size={40} />
      <View style={styles.titles}>
        <Title variant="titleMedium" numberOfLines={1}>
          {isMany ? t("browser.items", { count: entries.length }) : first.name}
        </Title>
        <Text variant="bodySmall" numberOfLines={1} style={styles.summary}>
          {isBackground ? t("menu.thisFolder") : summary}
        </Text>
      </View>
      {onSelect && (
        <IconButton
          icon="checkbox-marked-circle-outline"
          label={t("browser.select")}
          onPress={closeSheetAnd(onSelect)}
        />
      )}
      <IconButton icon="close" label={t("common.close")} onPress={closeSheet} />
    </View>
  );
};
