import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { create } from "zustand";
import { Icon } from "@/common/components/Icon";
import { Touchable } from "@/common/components/Touchable";
import { useAppTheme } from "@/context/ThemeContext";
import {
  MenuItems,
  type MenuItemsProps,
} from "@/features/ActionMenu/components/MenuItems";
import {
  bySection,
  type MenuSection,
} from "@/features/ActionMenu/services/menu";
import { sectionIcons } from "@/features/ActionMenu/services/sectionIcons";
import { useMenuStyles } from "@/features/ActionMenu/styles/useMenuStyles";

/** The menu reopens on the group last used. */
const useOpenGroup = create<MenuSection | null>(() => "file");

export const MenuSections = ({
  entries,
  onChoose,
}: Omit<MenuItemsProps, "label">) => {
  const { t } = useTranslation();
  const styles = useMenuStyles();
  const { colors } = useAppTheme();
  const lastOpen = useOpenGroup();
  const sections = bySection(entries);
  const openGroup =
    lastOpen && sections.every(({ section }) => section !== lastOpen)
      ? "file"
      : lastOpen;

  return sections.map(({ section, entries }) => {
    const label = t(`menu.sections.${section}`);
    const items = (
      <MenuItems label={label} entries={entries} onChoose={onChoose} />
    );
    if (section === "pinned")
      return (
        <View key={section} style={styles.pinned}>
          {items}
        </View>
      );
    const isOpen = section === openGroup;
    return (
      <View key={section} style={styles.group}>
        <Touchable
          aria-expanded={isOpen}
          style={styles.groupRow}
          onPress={() => useOpenGroup.setState(isOpen ? null : section, true)}
        >
          <Icon name={sectionIcons[section]} size={22} color={colors.primary} />
          <Text variant="labelLarge" style={styles.groupLabel}>
            {label}
          </Text>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} />
        </Touchable>
        {isOpen && items}
      </View>
    );
  });
};
