import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { create } from "zustand";
import { IconTile } from "@/common/components/IconTile";
import { TOUCH_TARGET } from "@/context/breakpoints";
import { kindOf } from "@/files/fileKinds";
import type { Selection } from "@/files/selection";
import {
  MenuItems,
  type MenuItemsProps,
  rowsFor,
} from "@/menu/components/MenuItems";
import { useMenuStyles } from "@/menu/components/useMenuStyles";
import { bySection, fittingSection, type MenuSection } from "@/menu/menu";
import { sectionIcons } from "@/menu/sectionIcons";

/** For each kind of selection, the group that the user last opened. */
const useChosenGroups = create<Record<string, MenuSection | undefined>>(
  () => ({}),
);

/** The pinned items, a row of groups, and the items of the group that is open. */
export const MenuSections = ({
  entries,
  selection,
  onChoose,
}: Omit<MenuItemsProps, "label"> & { selection: Selection }) => {
  const { t } = useTranslation();
  const styles = useMenuStyles();
  const { fontScale } = useWindowDimensions();
  const kind = selection.isBackground
    ? "background"
    : kindOf(selection.entries[0]);
  const chosen = useChosenGroups((groups) => groups[kind]);
  const sections = bySection(entries);
  const pinned = sections.find(({ section }) => section === "pinned");
  const groups = sections.filter((group) => group !== pinned);
  const open =
    groups.find(({ section }) => section === chosen) ??
    groups.find(
      ({ section }) => section === fittingSection(entries, selection),
    ) ??
    groups.at(0);
  // As tall as the longest group, so that the buttons stay where they are.
  const rows = Math.max(
    0,
    ...groups.map(({ entries }) => rowsFor(entries, fontScale)),
  );
  const itemsOf = ({ section, entries }: (typeof sections)[number]) => (
    <MenuItems
      label={t(`menu.sections.${section}`)}
      entries={entries}
      onChoose={onChoose}
    />
  );

  return (
    <>
      {pinned && <View style={styles.pinned}>{itemsOf(pinned)}</View>}
      <View style={styles.groups}>
        {groups.map(({ section }) => (
          <IconTile
            key={section}
            aria-expanded={section === open?.section}
            isChosen={section === open?.section}
            icon={sectionIcons[section]}
            label={t(`menu.sections.${section}`)}
            style={styles.group}
            onPress={() => useChosenGroups.setState({ [kind]: section })}
          />
        ))}
      </View>
      <View style={{ minHeight: rows * TOUCH_TARGET }}>
        {open && itemsOf(open)}
      </View>
    </>
  );
};
