import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Choices } from "@/common/components/Choices";
import { IconButton } from "@/common/components/IconButton";
import { TextField } from "@/common/components/TextField";
import { Dialog } from "@/common/dialogs/Dialog";
import { DialogButtons } from "@/common/dialogs/DialogButtons";
import { attempt } from "@/common/toast/toast";
import { editItem, moveTo } from "@/features/MenuEditor/services/menuEdits";
import { useMenuEditorStyles } from "@/features/MenuEditor/styles/useMenuEditorStyles";
import { defaultLabel, labelOf, type MenuEntry } from "@/menu/menu";
import { menuGroups } from "@/storage/menuItems";

export interface ItemDialogProps {
  entry: MenuEntry;
  /** The entries of its section, itself included. */
  section: MenuEntry[];
  close: () => void;
}

/** An item's label and group, and a way to move it that needs no drag. */
export const ItemDialog = ({ entry, section, close }: ItemDialogProps) => {
  const { t } = useTranslation();
  const styles = useMenuEditorStyles();
  const [label, setLabel] = useState(labelOf(entry));
  const [group, setGroup] = useState(entry.item.group);
  const [position, setPosition] = useState(section.indexOf(entry));
  const original = defaultLabel(entry.action);
  const staysInSection = entry.item.pinned || group === entry.item.group;

  const save = () =>
    attempt(async () => {
      const typed = label.trim();
      const hasMoved = staysInSection && section[position] !== entry;
      if (hasMoved) await moveTo(section, entry, position);
      await editItem(entry, {
        label: typed === original ? "" : typed,
        group,
        order: hasMoved ? position : entry.item.order,
      });
      close();
    });

  return (
    <Dialog
      title={original}
      onDismiss={close}
      buttons={
        <DialogButtons
          confirmLabel={t("common.save")}
          onCancel={close}
          onConfirm={save}
        />
      }
    >
      <TextField
        label={t("menuEditor.label")}
        placeholder={original}
        value={label}
        autoCapitalize="words"
        onChangeText={setLabel}
        onSubmitEditing={save}
      />
      <Choices
        label={t("menuEditor.group")}
        options={menuGroups.map((value) => ({
          value,
          label: t(`menu.sections.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      {staysInSection && (
        <View style={styles.position}>
          <Text aria-live="polite" variant="titleSmall" style={styles.name}>
            {t("menuEditor.position", {
              position: position + 1,
              total: section.length,
            })}
          </Text>
          <IconButton
            icon="arrow-up"
            label={t("menuEditor.moveUp")}
            disabled={position === 0}
            onPress={() => setPosition(position - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t("menuEditor.moveDown")}
            disabled={position === section.length - 1}
            onPress={() => setPosition(position + 1)}
          />
        </View>
      )}
    </Dialog>
  );
};
