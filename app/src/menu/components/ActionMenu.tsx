import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { listActions } from "@/actions/listActions";
import { runAction } from "@/actions/runAction";
import { MenuRow } from "@/common/components/MenuRow";
import { SearchField } from "@/common/components/SearchField";
import { closeSheet, closeSheetAnd } from "@/common/sheet/sheetStore";
import type { Selection } from "@/files/selection";
import { MenuHeader } from "@/menu/components/MenuHeader";
import { MenuItems } from "@/menu/components/MenuItems";
import { MenuSections } from "@/menu/components/MenuSections";
import { useMenuStyles } from "@/menu/components/useMenuStyles";
import { filterMenu } from "@/menu/filterMenu";
import { buildMenu, fits, type MenuEntry } from "@/menu/menu";
import { navigate } from "@/navigation/navigate";
import { menuItems } from "@/storage/menuItems";

export interface ActionMenuProps {
  selection: Selection;
  /** Offers to start a multiple selection from here. */
  onSelect?: () => void;
  onRun?: () => void;
}

const openEditor = closeSheetAnd(() => navigate("MenuEditor"));

export const ActionMenu = ({ selection, onSelect, onRun }: ActionMenuProps) => {
  const { t } = useTranslation();
  const styles = useMenuStyles();
  const [query, setQuery] = useState("");
  const [offered] = useState(() =>
    buildMenu(listActions(), menuItems.all()).filter(
      ({ action, item }) => item.enabled && fits(action, selection),
    ),
  );
  const matches = query.trim() ? filterMenu(offered, query) : null;

  const choose = ({ action }: MenuEntry) => {
    closeSheet();
    onRun?.();
    runAction(action, selection);
  };

  return (
    <>
      <MenuHeader selection={selection} onSelect={onSelect} />
      {offered.length === 0 ? (
        <MenuRow
          icon="playlist-edit"
          label={t("menu.allDisabled")}
          tone="current"
          style={styles.filter}
          onPress={openEditor}
        />
      ) : (
        <SearchField
          label={t("menu.filter")}
          value={query}
          style={styles.filter}
          onChangeText={setQuery}
          onSubmitEditing={() => matches?.[0] && choose(matches[0])}
        />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.items}
      >
        {!matches && (
          <MenuSections
            selection={selection}
            entries={offered}
            onChoose={choose}
          />
        )}
        {matches?.length === 0 && (
          <Text style={styles.message}>{t("menu.noMatch")}</Text>
        )}
        {matches?.[0] && (
          <MenuItems
            label={t("menu.title")}
            entries={matches}
            onChoose={choose}
          />
        )}
      </ScrollView>
    </>
  );
};
