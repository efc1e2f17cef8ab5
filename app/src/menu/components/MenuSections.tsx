import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { create } from "zustand";
import { MenuGroup } from "@/menu/components/MenuGroup";
import { MenuItems, type MenuItemsProps } from "@/menu/components/MenuItems";
import { useMenuStyles } from "@/menu/components/useMenuStyles";
import { bySection, type MenuSection } from "@/menu/menu";
import { sectionIcons } from "@/menu/sectionIcons";

/** The menu reopens on the group last used. */
const useOpenGroup = create<MenuSection | null>(() => "file");

export const MenuSections = ({
  entries,
  onChoose,
}: Omit<MenuItemsProps, "label">) => {
  const { t } = useTranslation();
  const styles = useMenuStyles();
  const lastOpen = useOpenGroup();
  const sections = bySection(entries);
  const openGroup =
    lastOpen && sections.every(({ section }) => section !== lastOpen)
      ? "file"
      : lastOpen;

  return (
    <View style={styles.sections}>
      {sections.map(({ section, entries }) => {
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
          <MenuGroup
            key={section}
            label={label}
            icon={sectionIcons[section]}
            isOpen={isOpen}
            onToggle={() =>
              useOpenGroup.setState(isOpen ? null : section, true)
            }
          >
            {items}
          </MenuGroup>
        );
      })}
    </View>
  );
};
