import chunk from "lodash/chunk";
import { useWindowDimensions, View } from "react-native";
import { MenuRow } from "@/common/components/MenuRow";
import { useMenuStyles } from "@/menu/components/useMenuStyles";
import { labelOf, type MenuEntry } from "@/menu/menu";

export interface MenuItemsProps {
  label: string;
  entries: MenuEntry[];
  onChoose: (entry: MenuEntry) => void;
}

const MAX_IN_ONE_COLUMN = 4;
const LARGE_TEXT_SCALE = 1.2;

/** A long run goes in two columns, so that it all stays in sight. */
export const rowsFor = ({ length }: MenuEntry[], fontScale: number) =>
  length > MAX_IN_ONE_COLUMN && fontScale < LARGE_TEXT_SCALE
    ? Math.ceil(length / 2)
    : length;

export const MenuItems = ({ label, entries, onChoose }: MenuItemsProps) => {
  const styles = useMenuStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="menu" aria-label={label} style={styles.columns}>
      {chunk(entries, rowsFor(entries, fontScale)).map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map((entry) => (
            <MenuRow
              key={entry.action.key}
              role="menuitem"
              icon={entry.action.icon}
              label={labelOf(entry)}
              tone={entry.action.isDestructive ? "destructive" : "plain"}
              onPress={() => onChoose(entry)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};
