import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { MenuRow } from "@/common/components/MenuRow";
import { SwitchTrack } from "@/common/components/SwitchTrack";
import { Touchable } from "@/common/components/Touchable";
import { showDialog } from "@/common/dialogs/showDialog";
import { attempt } from "@/common/toast/toast";
import { useAppTheme } from "@/context/useAppTheme";
import {
  ItemDialog,
  type ItemDialogProps,
} from "@/features/MenuEditor/components/ItemDialog";
import { editItem } from "@/features/MenuEditor/services/menuEdits";
import { useMenuEditorStyles } from "@/features/MenuEditor/styles/useMenuEditorStyles";
import { labelOf } from "@/menu/menu";

export const ItemRow = ({ entry, section }: Omit<ItemDialogProps, "close">) => {
  const { t } = useTranslation();
  const styles = useMenuEditorStyles();
  const { colors } = useAppTheme();
  const { enabled, pinned } = entry.item;
  const name = labelOf(entry);

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID={`drag ${name}`} style={styles.handle}>
          <Icon name="drag-vertical" color={colors.outline} />
        </View>
      </Sortable.Handle>
      <MenuRow
        icon={entry.action.icon}
        label={name}
        aria-label={t("common.editNamed", { name })}
        style={styles.name}
        onPress={() =>
          void showDialog((close) => (
            <ItemDialog entry={entry} section={section} close={close} />
          ))
        }
      />
      <IconButton
        role="checkbox"
        aria-checked={pinned}
        icon={pinned ? "pin" : "pin-outline"}
        color={pinned ? colors.primary : undefined}
        label={t("menuEditor.pin", { name })}
        onPress={() => attempt(() => editItem(entry, { pinned: !pinned }))}
      />
      <Touchable
        role="switch"
        aria-checked={enabled}
        aria-label={t("menuEditor.enable", { name })}
        style={styles.switch}
        onPress={() => attempt(() => editItem(entry, { enabled: !enabled }))}
      >
        <SwitchTrack isOn={enabled} />
      </Touchable>
    </View>
  );
};
