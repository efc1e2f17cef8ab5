import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components/IconButton";
import { attempt, showUndoToast } from "@/common/toast/toast";

interface DeleteRecordButtonProps<Saved> {
  name: string;
  record: Saved;
  from: {
    save: (record: Saved) => Promise<void>;
    remove: (id: string) => Promise<void>;
  };
}

/** Deletes a stored record, with Undo. */
export const DeleteRecordButton = <Saved extends { id: string }>({
  name,
  record,
  from,
}: DeleteRecordButtonProps<Saved>) => {
  const { t } = useTranslation();
  const remove = async () => {
    await from.remove(record.id);
    showUndoToast(t("common.deletedNamed", { name }), () => from.save(record));
  };
  return (
    <IconButton
      icon="trash-can-outline"
      label={t("common.deleteNamed", { name })}
      onPress={() => attempt(remove)}
    />
  );
};
